import { type LabelKind, TOTAL_KINDS } from './classifyLabel';
import { filterByKind, type PrintedAmount } from './listAmounts';

const MAX_ADDEND_COUNT = 6;
const MAX_SURCHARGE_RATIO = 0.5;
const SURCHARGE_KINDS: LabelKind[] = ['tax', 'tip', 'fee'];
const TENDER_KINDS: LabelKind[] = ['cash', 'change', 'cashBack'];

/** `result` equals `base` plus `addends`, the amounts printed between them. */
export type PrintedSum = { base: PrintedAmount; addends: PrintedAmount[]; result: PrintedAmount };

function getSignedCents({ cents, isNegative, kind }: PrintedAmount): number {
  return isNegative || kind === 'discount' ? -cents : cents;
}

/** Finds runs such as subtotal, tax, total. One label in a run is enough, because OCR can destroy the others. */
export function listPrintedSums(amounts: PrintedAmount[]): PrintedSum[] {
  return amounts.flatMap((result, resultIndex) => {
    if (result.kind === 'subtotal' || result.kind === 'discount') return [];
    let addendCents = 0;
    let hasSurcharge = false;
    const precedingAmounts = amounts.slice(Math.max(0, resultIndex - MAX_ADDEND_COUNT), resultIndex).reverse();
    for (const base of precedingAmounts) {
      if (TENDER_KINDS.includes(base.kind)) break;
      const isLabelled = hasSurcharge || base.kind === 'subtotal' || base.kind === 'total';
      const isSum = addendCents !== 0 && base.cents + addendCents === result.cents;
      // A total that is printed twice is not an addend of itself, and a sum of taxes is not a total.
      if (isLabelled && isSum && addendCents !== base.cents && base.kind !== 'tax') {
        return [{ base, addends: precedingAmounts.slice(0, precedingAmounts.indexOf(base)), result }];
      }
      addendCents += getSignedCents(base);
      hasSurcharge ||= SURCHARGE_KINDS.includes(base.kind);
    }
    return [];
  });
}

/** Returns the last subtotal plus the taxes, tips and fees after it, or null when they are missing or implausible. */
export function computeTotalFromSubtotal(amounts: PrintedAmount[]): number | null {
  const subtotal = filterByKind(amounts, 'subtotal').at(-1);
  if (!subtotal) return null;
  const laterAmounts = amounts.slice(amounts.indexOf(subtotal));
  const totalIndex = laterAmounts.findIndex(({ kind }) => TOTAL_KINDS.includes(kind));
  const surcharges = filterByKind(
    totalIndex < 0 ? laterAmounts : laterAmounts.slice(0, totalIndex),
    ...SURCHARGE_KINDS,
  );
  const surchargeCents = surcharges.reduce((sum, { cents }) => sum + cents, 0);
  const isPlausible = surcharges.length > 0 && surchargeCents <= subtotal.cents * MAX_SURCHARGE_RATIO;
  return isPlausible ? subtotal.cents + surchargeCents : null;
}

/** Returns the last total if it is the sum of the earlier ones, as on a check with a total for each seat. */
export function computeSumOfPartialTotals(amounts: PrintedAmount[]): number | null {
  const totals = filterByKind(amounts, 'finalTotal', 'total', 'amountDue').map(({ cents }) => cents);
  const lastTotal = totals.at(-1);
  const partialSum = totals.filter((cents) => cents !== lastTotal).reduce((sum, cents) => sum + cents, 0);
  return partialSum === lastTotal ? lastTotal : null;
}

/** Finds runs of total, amount tendered and change, which also hold where a label slipped to a neighboring row. */
export function listTotalsBeforeTender(amounts: PrintedAmount[]): number[] {
  return amounts.flatMap(({ cents }, index) => {
    const [tendered, change] = amounts.slice(index + 1, index + 3);
    if (!tendered || !change || filterByKind([tendered, change], ...TENDER_KINDS).length === 0) return [];
    return tendered.cents - change.cents === cents ? [cents] : [];
  });
}

/** Returns the amount tendered minus the change, or null when either is missing. */
export function computeTotalFromChange(amounts: PrintedAmount[]): number | null {
  const [change] = filterByKind(amounts, 'change');
  const tendered = filterByKind(amounts, 'cash')[0] ?? filterByKind(amounts, 'payment')[0];
  return change && tendered && tendered.cents > change.cents ? tendered.cents - change.cents : null;
}
