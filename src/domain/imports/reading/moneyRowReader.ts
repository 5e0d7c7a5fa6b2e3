import type { CalendarDate } from '../../dates/calendarDate';
import { redactCardNumbers } from '../../text/cardNumbers';
import { type ColumnIndexes, type ColumnMapping, type DateOrder, listQuantityColumns } from './columns';
import { parseDateCell } from './dateCells';
import { getMajoritySign, getTypeDirection } from './direction';
import { describeInvalidCell, type MoneyRow, omitReadableRow, type OmittedRow, omitUnreadableRow } from './importRows';
import type { Layout } from './layouts';
import {
  detectDecimalSeparator,
  findForeignCurrency,
  formatCurrencyName,
  isBlankNumberCell,
  parseCentsCell,
  parseForeignCurrencyCell,
} from './numberCells';
import { getCell, normalizeKeyword, type TableRow } from './table';

const OMISSION_REASONS = new Map([
  ['pending', 'Still pending.'],
  ['declined', 'Declined.'],
  ['personal', 'Marked personal.'],
  ['unreviewed', 'Not marked business or personal.'],
]);

/** Returns the currency of the amount of `row`, or null for US dollars. */
export function findRowCurrency(row: TableRow, columns: ColumnIndexes): string | null {
  const amountText = `${getCell(row, columns.amount)} ${getCell(row, columns.debit)} ${getCell(row, columns.credit)}`;
  const isUnconverted = getCell(row, columns.originalAmount) === amountText.trim();
  const currencyCell = getCell(row, columns.currency) || (isUnconverted ? getCell(row, columns.originalCurrency) : '');
  return parseForeignCurrencyCell(currencyCell) ?? findForeignCurrency(amountText);
}

/** Returns a function that gives the cents of a row, negative for money out. `rows` are all the rows of the table. */
function createAmountReader(
  rows: TableRow[],
  { contentType, columnIndexes: columns, outflowMarker }: ColumnMapping,
  layout: Layout | null,
): (row: TableRow) => number | OmittedRow {
  const listCells = (columnIndex?: number): string[] => rows.map((row) => getCell(row, columnIndex)).filter(Boolean);
  const amountColumns = listQuantityColumns(contentType, columns);
  const decimalSeparator = detectDecimalSeparator(amountColumns.flatMap(listCells));
  const parseCents = (cell: string): number | null =>
    isBlankNumberCell(cell) ? 0 : parseCentsCell(cell, decimalSeparator);

  // Banks write either sign in these columns. A value against its column's usual sign is a reversal.
  const debitSign = getMajoritySign(listCells(columns.debit).map(parseCents)) || 1;
  const creditSign =
    getMajoritySign(listCells(columns.credit).map(parseCents)) || (layout?.hasNegativeCredits ? -1 : 1);

  return (row) => {
    const cells = [columns.amount, columns.debit, columns.credit].map((columnIndex) => getCell(row, columnIndex));
    const values = cells.map(parseCents);
    if (values.includes(null) || !cells.some(Boolean)) {
      return omitUnreadableRow(row, describeInvalidCell('amount', cells[values.indexOf(null)] ?? ''));
    }

    const [amountCents, debitCents, creditCents] = values;
    if (debitCents && creditCents) return omitUnreadableRow(row, 'It has both money out and money in.');
    if (debitCents) return -debitCents * debitSign;
    if (creditCents) return creditCents * creditSign;
    if (!amountCents) return omitReadableRow(row, 'The amount is zero.');
    if (outflowMarker !== 'typeColumn') return outflowMarker === 'positive' ? -amountCents : amountCents;

    const typeCell = getCell(row, columns.type);
    const direction = getTypeDirection(typeCell);
    if (!direction) return omitUnreadableRow(row, describeInvalidCell('type', typeCell));
    if (amountCents < 0) return omitUnreadableRow(row, 'It has both a minus sign and a type.');
    return direction * amountCents;
  };
}

/** Returns a function that reads one of `rows`, whose date is already known. */
export function createMoneyRowReader(
  rows: TableRow[],
  mapping: ColumnMapping & { dateOrder: DateOrder },
  layout: Layout | null,
): (row: TableRow, date: CalendarDate) => MoneyRow | OmittedRow {
  const columns = mapping.columnIndexes;
  const readAmount = createAmountReader(rows, mapping, layout);

  return (row, date) => {
    const type = normalizeKeyword(getCell(row, columns.type));
    const status = normalizeKeyword(getCell(row, columns.status));
    const omissionReason = OMISSION_REASONS.get(status) ?? OMISSION_REASONS.get(type);
    if (omissionReason) return omitReadableRow(row, omissionReason);

    const currency = findRowCurrency(row, columns);
    if (currency) return omitUnreadableRow(row, `The amount is in ${formatCurrencyName(currency)}.`);
    const amount = readAmount(row);
    if (typeof amount !== 'number') return amount;

    return {
      lineNumber: row.lineNumber,
      date,
      postDate: parseDateCell(getCell(row, columns.postDate), mapping.dateOrder),
      description: redactCardNumbers(getCell(row, columns.description)),
      amountCents: amount,
      type,
      category: getCell(row, columns.category),
      note: getCell(row, columns.note),
    };
  };
}
