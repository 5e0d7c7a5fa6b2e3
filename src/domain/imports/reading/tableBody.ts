import { type ColumnMapping, isKnownHeaderName, listQuantityColumns } from './columns';
import { isDateCell } from './dateCells';
import type { ImportFile } from './importFile';
import { omitReadableRow, type OmittedRow } from './importRows';
import { getCell, normalizeKeyword, type TableRow } from './table';

const TOTAL_PATTERN =
  /^(([\w-]+ ){0,2}((sub)?totals?|sum)|(beginning |opening |ending |closing )?balance)(:|$| (for|as of|on|debits|credits|expenses|income)\b)/i;
const DATED_SUMMARY_PATTERN =
  /^((beginning|opening|starting|previous|ending|closing) balance\b|(grand |sub)?totals?:?$)/i;

function isRepeatedHeader({ cells }: TableRow, header: string[]): boolean {
  return header.some(Boolean) && header.every((title, index) => title === (cells[index] ?? ''));
}

function isOtherHeader({ cells }: TableRow): boolean {
  return !cells.some((cell) => /\d/.test(cell)) && cells.map(normalizeKeyword).filter(isKnownHeaderName).length >= 2;
}

/** A sentence beneath the table. A row that was cut short or has another delimiter still shows a date or an amount. */
function isFooterText({ cells }: TableRow): boolean {
  const [text = '', ...otherTexts] = cells.filter(Boolean);
  return otherTexts.length === 0 && !/^\W*\d|\d[.,]\d\d\b/.test(text);
}

/**
 * Returns the rows of `file` that should hold a transaction or a trip: no totals, balances, repeated headers or footers.
 * `laterTable` reports the start of a second table, which is not read.
 */
export function selectTableBody(
  { header, rows, layout }: ImportFile,
  { columnIndexes: columns }: ColumnMapping,
): { bodyRows: TableRow[]; laterTable: OmittedRow | null } {
  const undatedRows = new Set(rows.filter((row) => !row.syntaxError && !/^\d/.test(getCell(row, columns.date))));
  for (const row of undatedRows) if (isDateCell(getCell(row, columns.date))) undatedRows.delete(row);

  const laterHeader = [...undatedRows].find((row) =>
    isRepeatedHeader(row, header) ? layout?.repeatsRows : isOtherHeader(row),
  );
  const tableRows = laterHeader ? rows.slice(0, rows.indexOf(laterHeader)) : rows;
  const lastDatedIndex = tableRows.findLastIndex((row) => !undatedRows.has(row));

  const bodyRows = tableRows.filter((row, index) => {
    if (!undatedRows.has(row)) return true;
    const isTotal = row.cells.some((cell) => TOTAL_PATTERN.test(cell));
    return !isTotal && !isRepeatedHeader(row, header) && !(index > lastDatedIndex && isFooterText(row));
  });
  const reason = 'Another table starts here. Only the first table is read.';
  return { bodyRows, laterTable: laterHeader ? omitReadableRow(laterHeader, reason) : null };
}

/** True for a row such as "Beginning balance as of 03/01/2026". */
export function isDatedSummaryRow(row: TableRow, { columnIndexes }: ColumnMapping): boolean {
  return DATED_SUMMARY_PATTERN.test(getCell(row, columnIndexes.description));
}

/** True when an unquoted delimiter has split a cell of `row`, so that 1,234.56 would be read as 1. */
export function hasShiftedCells(row: TableRow, header: string[], mapping: ColumnMapping): boolean {
  const { contentType, columnIndexes: columns } = mapping;
  const isTooWide = row.cells.length > header.length;

  function isSplitNumber(columnIndex: number): boolean {
    if (!/^\D*\d+$/.test(getCell(row, columnIndex))) return false;
    const nextCell = getCell(row, columnIndex + 1);
    if (isTooWide) return /^\d/.test(nextCell);
    // A row that omits its empty last cell has the width of the header even when it is split.
    const isTextColumn = [columns.description, columns.category, columns.note].includes(columnIndex + 1);
    return isTextColumn && /^\d{3}\.\d\d$/.test(nextCell);
  }
  return listQuantityColumns(contentType, columns).some(isSplitNumber) || row.cells.slice(header.length).some(Boolean);
}
