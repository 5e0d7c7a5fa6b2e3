import { unparse } from 'papaparse';
import { formatDecimalCents } from '../money/amounts';
import type { CellValue, ColumnType, SpreadsheetTable } from './spreadsheetTables';

// Without it, Excel reads the file in the system's legacy code page.
const BYTE_ORDER_MARK = '\ufeff';

/** Matches text that a spreadsheet would evaluate. A negative amount is left as a number. */
const FORMULA_PATTERN = /^(?!-\d+\.\d+$)[=+\-@\t\r]/;

function formatCell(value: CellValue, type: ColumnType | undefined): string {
  if (value === null) return '';
  if (typeof value === 'object') return value.packagePath;
  if (typeof value === 'string') return value;
  if (type === 'money') return formatDecimalCents(value);
  return type === 'miles' ? (value / 10).toFixed(1) : (value / 1_000).toFixed(3);
}

export function renderCsv({ columns, rows }: SpreadsheetTable): string {
  const textRows = rows.map((row) => row.map((value, index) => formatCell(value, columns[index]?.type)));
  const csv = unparse([columns.map(({ header }) => header), ...textRows], { escapeFormulae: FORMULA_PATTERN });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
