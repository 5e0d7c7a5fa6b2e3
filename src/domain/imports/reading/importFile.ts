import type { ProgressListener } from '../../collections/batchProgress';
import { UserFacingError } from '../../errors/userFacingError';
import type { PaymentLabel } from '../../paymentLabels/paymentLabel';
import { deriveId } from '../../records/deriveId';
import { isKnownHeaderName, matchColumns } from './columns';
import { isDateCell } from './dateCells';
import { findLayout, type Layout, OFX_HEADER, OFX_LAYOUT, WELLS_FARGO_IMPLIED_HEADER } from './layouts';
import { parseNumberCell } from './numberCells';
import { parseCsvTable } from './parseCsvTable';
import { isOfxText, parseOfxTable } from './parseOfxTable';
import {
  assertFileSize,
  createRowLimitError,
  HEADER_SEARCH_ROW_COUNT,
  MAX_ROW_COUNT,
  normalizeKeyword,
  type TableRow,
} from './table';

/** A file split into cells. It is held in memory only, because cells can contain account numbers. */
export type ImportFile = {
  /** One title per column. The titles are empty when the file has no header. */
  header: string[];
  /** The non-blank rows beneath the header. */
  rows: TableRow[];
  layout: Layout | null;
  /** The same for all files with this header. */
  formatId: string;
  accountLastFour: string | null;
  /** Null when the file does not say. */
  accountType: PaymentLabel['accountType'] | null;
};

const CARD_NUMBER_HEADER_NAMES = ['card', 'card no', 'card number', 'account', 'account number'];

function getLastFour(accountNumber: string): string | null {
  return /\d{4}$/.exec(accountNumber)?.[0] ?? null;
}

function isNumberCell(cell: string): boolean {
  return (parseNumberCell(cell, '.') ?? parseNumberCell(cell, ',')) !== null;
}

function isDataRow({ cells }: TableRow): boolean {
  const dateIndex = cells.findIndex(isDateCell);
  return dateIndex >= 0 && cells.some((cell, index) => index !== dateIndex && isNumberCell(cell));
}

function isCompleteHeader({ cells }: TableRow): boolean {
  const { date, amount, debit, credit, miles } = matchColumns(cells.map(normalizeKeyword));
  return date !== undefined && (amount ?? debit ?? credit ?? miles) !== undefined && !cells.some(isDateCell);
}

function isPartialHeader({ cells }: TableRow): boolean {
  return cells.map(normalizeKeyword).filter(isKnownHeaderName).length >= 3 && !cells.some(isDateCell);
}

function splitAtHeader(rows: TableRow[]): Pick<ImportFile, 'header' | 'rows'> {
  const leadingRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const headerRow = leadingRows.find(isCompleteHeader) ?? leadingRows.find(isPartialHeader);
  if (headerRow) return { header: headerRow.cells, rows: rows.slice(rows.indexOf(headerRow) + 1) };

  const firstDataRow = leadingRows.find(isDataRow);
  if (!firstDataRow) {
    throw new UserFacingError(
      'No table of dates and amounts was found in this file. Download a CSV, OFX or QFX file, not a PDF, or save your spreadsheet as “CSV UTF-8”.',
    );
  }
  const dataIndex = rows.indexOf(firstDataRow);
  const { cells } = firstDataRow;
  const isHeaderCandidate = (row: TableRow): boolean =>
    row.cells.filter(Boolean).length >= cells.filter(Boolean).length &&
    !row.cells.some((cell) => isDateCell(cell) || isNumberCell(cell));
  const unknownHeaderRow = rows.slice(0, dataIndex).findLast(isHeaderCandidate);
  if (unknownHeaderRow) return { header: unknownHeaderRow.cells, rows: rows.slice(rows.indexOf(unknownHeaderRow) + 1) };

  // Without a header, a full row above the first readable one is data with a fault, and is reported as such.
  const startIndex = rows.findIndex((row) => row === firstDataRow || row.cells.filter(Boolean).length >= 3);
  return { header: cells[2] === '*' ? WELLS_FARGO_IMPLIED_HEADER : cells.map(() => ''), rows: rows.slice(startIndex) };
}

function openCsvFile(text: string): ImportFile {
  const { header, rows } = splitAtHeader(parseCsvTable(text));
  // Totals and footers do not count toward the limit.
  if (rows.slice(MAX_ROW_COUNT).some(isDataRow)) throw createRowLimitError();

  const headerNames = header.map(normalizeKeyword);
  const firstCells = rows[0]?.cells ?? [];
  // The position of the date tells apart files without a header.
  const headerlessDateIndex = header.some(Boolean) ? -1 : firstCells.findIndex(isDateCell);
  const cardNumberIndex = headerNames.findIndex((name) => CARD_NUMBER_HEADER_NAMES.includes(name));
  const layout = findLayout(headerNames);
  return {
    header,
    rows,
    layout,
    accountType: layout?.accountType ?? null,
    formatId: deriveId('import_mapping', header.join('\n').toLowerCase(), headerlessDateIndex),
    accountLastFour: getLastFour(firstCells[cardNumberIndex] ?? ''),
  };
}

/** Splits a CSV, OFX or QFX file into its header and rows. Throws a `UserFacingError` to refuse it. */
export async function openImportFile(bytes: Uint8Array, onProgress?: ProgressListener): Promise<ImportFile> {
  assertFileSize(bytes.length);
  const text = new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
  if (text.trim() === '') throw new UserFacingError('This file is empty. Export it again.');
  if (!isOfxText(text)) return openCsvFile(text);

  const { rows, accountNumber } = await parseOfxTable(text, onProgress);
  return {
    header: OFX_HEADER,
    rows,
    layout: OFX_LAYOUT,
    formatId: 'ofx',
    accountType: /<CCSTMTRS>|<ACCTTYPE>\s*CREDITLINE/i.test(text) ? 'card' : 'bank',
    accountLastFour: getLastFour(accountNumber),
  };
}
