import { selectCandidate, type Selection } from '../candidates';
import { computeTotalFromSubtotal, listPrintedSums, type PrintedSum } from './arithmeticChecks';
import { TOTAL_KINDS } from './classifyLabel';
import { filterByKind, type PrintedAmount } from './listAmounts';
import { realignLabels } from './realignLabels';
import { scoreAmounts } from './scoreAmounts';

const MIN_SCORE = 2;
const MIN_TIPPED_RATIO = 1.1;
const MAX_TIPPED_RATIO = 1.35;

/** Adds a tip or a fee to `cents`, or subtracts cash back, if the receipt confirms the result. */
function findFinalCents(cents: number, amounts: PrintedAmount[], sums: PrintedSum[]): number {
  const [cashBack] = filterByKind(amounts, 'cashBack');
  if (cashBack && cents - cashBack.cents === computeTotalFromSubtotal(amounts)) return cents - cashBack.cents;

  const printedTotals = new Set(filterByKind(amounts, ...TOTAL_KINDS).map((amount) => amount.cents));
  const adjustedTotals = [
    ...(cashBack ? [cents - cashBack.cents] : []),
    ...filterByKind(amounts, 'tip', 'fee').map((surcharge) => cents + surcharge.cents),
    ...sums
      .filter(({ base, result }) => base.cents === cents && result.cents > cents)
      .map(({ result }) => result.cents),
    // A grand total that is larger by a usual tip, when the tip itself is unreadable
    ...filterByKind(amounts, 'finalTotal')
      .map((amount) => amount.cents)
      .filter((total) => total >= cents * MIN_TIPPED_RATIO && total <= cents * MAX_TIPPED_RATIO),
  ];
  const [finalCents = cents, ...alternatives] = new Set(adjustedTotals.filter((total) => printedTotals.has(total)));
  // Several tipped totals are suggestions.
  return alternatives.length === 0 ? finalCents : cents;
}

/** Selects the amount that was paid, in cents: with any printed tip, and without cash back. */
export function findTotal(printedAmounts: PrintedAmount[]): Selection<number> {
  const amounts = realignLabels(printedAmounts).filter(({ cents, kind }) => cents > 0 && kind !== 'informational');
  const sums = listPrintedSums(amounts);
  const candidates = scoreAmounts(amounts, sums).filter(({ score }) => score > 0);
  const { proposed } = selectCandidate(candidates, MIN_SCORE);
  if (proposed !== null) candidates.push({ value: findFinalCents(proposed, amounts, sums), score: Infinity });
  return selectCandidate(candidates, MIN_SCORE);
}
