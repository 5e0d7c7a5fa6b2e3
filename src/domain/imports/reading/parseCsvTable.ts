import Papa from 'papaparse';
import { isKnownHeaderName } from './columns';
import { isDateCell } from './dateCells';
import {
  cleanCell,
  createRowLimitError,
  HEADER_SEARCH_ROW_COUNT,
  MAX_ROW_COUNT,
  normalizeKeyword,
  type TableRow,
} from './table';

const DELIMITERS = [',', ';', '\t', '|'];
const DELIMITER_SAMPLE_LENGTH = 20_000;
const QUOTE_ERROR = 'A quotation mark is out of place.';

// Title rows and decimal commas mislead Papa Parse's own guess, which compares the cell counts of the first rows.
function detectDelimiter(text: string): string {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const recognizedCellCounts = DELIMITERS.map((delimiter) => {
    const rows = Papa.parse<string[]>(sample, { delimiter, newline: '\n' }).data.filter((cells) => cells.length > 1);
    const cells = rows.flat().map(cleanCell);
    return cells.filter((cell) => isDateCell(cell) || isKnownHeaderName(normalizeKeyword(cell))).length;
  });
  return DELIMITERS[recognizedCellCounts.indexOf(Math.max(...recognizedCellCounts))] ?? ',';
}

// Papa Parse treats a quote as special only directly after the delimiter.
function removeSpacesBeforeQuotedCells(text: string): string {
  return text.replace(/([,;\t|]) +(?="[^"]|""[,;\t|\n])/g, '$1');
}

/** Splits CSV text into rows of cleaned cells, without the blank rows. Throws for a file far past the row limit. */
export function parseCsvTable(fileText: string): TableRow[] {
  const text = removeSpacesBeforeQuotedCells(fileText);
  const options = { delimiter: detectDelimiter(text), newline: '\n' } as const;
  const rows: TableRow[] = [];

  function addRow(lineNumber: number, rawCells: string[], syntaxError?: string): void {
    const cells = rawCells.map(cleanCell);
    if (cells.some(Boolean)) rows.push({ lineNumber, cells, syntaxError });
    if (rows.length > MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT) throw createRowLimitError();
  }

  let rowOffset = 0;
  let lineNumber = 1;
  Papa.parse<string[]>(text, {
    ...options,
    step({ data, errors, meta }) {
      const lines = text.slice(rowOffset, meta.cursor).split('\n');
      if (errors.length === 0) addRow(lineNumber, data);
      else {
        // A stray quote joins the following lines to its cell. Parsing each line by itself recovers them.
        lines.forEach((line, index) => {
          const result = Papa.parse<string[]>(line, options);
          addRow(lineNumber + index, result.data[0] ?? [], result.errors.length > 0 ? QUOTE_ERROR : undefined);
        });
      }
      rowOffset = meta.cursor;
      lineNumber += lines.length - 1;
    },
  });
  return rows;
}
