import type { ColumnIndexes, OutflowMarker } from './columns';
import { detectDecimalSeparator, parseNumberCell } from './numberCells';
import { getCell, normalizeKeyword, type TableRow } from './table';

/** -1 is money out, and 1 is money in. */
export type Direction = -1 | 1;

const DIRECTION_BY_TYPE = new Map<string, Direction>([
  ...['debit', 'dr', 'withdrawal', 'purchase', 'charge', 'fee', 'expense'].map((type) => [type, -1] as const),
  ...['credit', 'cr', 'deposit', 'refund', 'return', 'income'].map((type) => [type, 1] as const),
]);

/** Only a card's own statement thanks the owner for a payment, and there the payment is money in. */
const PAYMENT_RECEIVED_PATTERN = /\b(payment|pymt|autopay)\b\W{0,5}thank/i;

export function getTypeDirection(typeCell: string): Direction | undefined {
  return DIRECTION_BY_TYPE.get(normalizeKeyword(typeCell));
}

/** Returns the sign of most of `values`, or 0 for a tie. */
export function getMajoritySign(values: (number | null)[]): number {
  return Math.sign(values.reduce((sum: number, value) => sum + Math.sign(value ?? 0), 0));
}

type SignedRow = { sign: number; type: string; isPaymentReceived: boolean };

function listSignedRows(rows: TableRow[], columns: ColumnIndexes): SignedRow[] {
  const decimalSeparator = detectDecimalSeparator(rows.map((row) => getCell(row, columns.amount)));
  return rows
    .filter((row) => /\d/.test(getCell(row, columns.date)))
    .map((row) => ({
      sign: Math.sign(parseNumberCell(getCell(row, columns.amount), decimalSeparator) ?? 0),
      type: getCell(row, columns.type),
      isPaymentReceived: PAYMENT_RECEIVED_PATTERN.test(getCell(row, columns.description)),
    }))
    .filter(({ sign }) => sign !== 0);
}

/** Returns the sign that money out has if this row is right, or 0 when the row does not state its direction. */
function getImpliedOutflowSign({ sign, type, isPaymentReceived }: SignedRow): number {
  return -sign * (isPaymentReceived ? 1 : (getTypeDirection(type) ?? 0));
}

/** Returns the marker that the rows prove by themselves, or null. */
function findProvenMarker(rows: SignedRow[]): OutflowMarker | null {
  if (new Set(rows.map(({ sign }) => sign)).size < 2) return null;
  // In an owner's spreadsheet, "Credit" beside "Cash" is a way to pay. So types count only if all are directions.
  const hasDirectionColumn = rows.every(({ type }) => getTypeDirection(type) !== undefined);
  const witnesses = hasDirectionColumn ? rows : rows.filter(({ isPaymentReceived }) => isPaymentReceived);
  const impliedSigns = new Set(witnesses.map(getImpliedOutflowSign));
  if (impliedSigns.size !== 1) return null;
  return impliedSigns.has(-1) ? 'negative' : 'positive';
}

function isMarkerContradicted(rows: SignedRow[], marker: OutflowMarker): boolean {
  if (marker === 'typeColumn') return false;
  // On a statement, a sale is the merchant's, so it is the owner's purchase.
  const impliedSigns = rows.map((row) => (/^sale$/i.test(row.type) ? row.sign : getImpliedOutflowSign(row)));
  return impliedSigns.some(Boolean) && getMajoritySign(impliedSigns) !== (marker === 'negative' ? -1 : 1);
}

/**
 * Returns what marks money out in the amount column, or null when the owner has to say. The marker of the layout or
 * of the remembered mapping holds unless the rows contradict it.
 */
export function detectOutflowMarker(
  tableRows: TableRow[],
  columns: ColumnIndexes,
  { layoutMarker, rememberedMarker }: { layoutMarker?: OutflowMarker; rememberedMarker?: OutflowMarker | null },
): OutflowMarker | null {
  if (columns.amount === undefined) return null;
  const rows = listSignedRows(tableRows, columns);

  // Two banks can share a header and differ in sign, so a remembered sign must not turn most rows into money in.
  const majoritySign = getMajoritySign(rows.map(({ sign }) => sign));
  const isMostlyInflow = rememberedMarker === (majoritySign > 0 ? 'negative' : 'positive') && majoritySign !== 0;
  if (rememberedMarker && !isMostlyInflow && !isMarkerContradicted(rows, rememberedMarker)) return rememberedMarker;

  if (layoutMarker) return isMarkerContradicted(rows, layoutMarker) ? null : layoutMarker;
  return findProvenMarker(rows);
}
