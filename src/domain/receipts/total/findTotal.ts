import { MAX_AMOUNT_CENTS } from '../../money/amounts';
import { type Candidate, selectCandidate, type Selection, sumWeights } from '../candidates';
import {
  computeTotalFromChange,
  computeTotalFromSubtotal,
  listPrintedSums,
  listTotalsBeforeTender,
  type PrintedSum,
} from './arithmeticChecks';
import type { LabelKind } from './classifyLabel';
import { filterByKind, type PrintedAmount } from './listAmounts';
import { realignLabels } from './realignLabels';

const MIN_SCORE = 2;
const TOTAL_KINDS: LabelKind[] = ['finalTotal', 'total', 'amountDue', 'payment'];
const COMPONENT_KINDS: LabelKind[] = ['tax', 'tip', 'fee', 'discount', 'change', 'cashBack'];

const WEIGHTS = {
  hasFinalTotalLabel: 6,
  hasTotalLabel: 5,
  hasAmountDueLabel: 4.5,
  hasPaymentLabel: 3.5,
  hasOrderTypeLabel: 2,
  hasSubtotalLabel: 0.5,
  isExactCash: 1.5,
  isPrintedSum: 4,
  equalsSubtotalPlusSurcharges: 3,
  equalsTenderedMinusChange: 4,
  isRepeated: 0.75,
  isRepeatedPayment: 1.5,
  isLargest: 1,
  isOnlyAmount: 3,
  isAlsoDiscount: -2,
  isAddend: -4,
  isOnlyComponent: -2,
  isUnprinted: -0.5,
};

function groupKindsByCents(amounts: PrintedAmount[]): Map<number, LabelKind[]> {
  const kindsByCents = new Map<number, LabelKind[]>();
  for (const { cents, kind } of amounts) {
    const kinds = kindsByCents.get(cents) ?? [];
    kinds.push(kind);
    kindsByCents.set(cents, kinds);
  }
  return kindsByCents;
}

function scoreAmounts(amounts: PrintedAmount[], sums: PrintedSum[]): Candidate<number>[] {
  const kindsByCents = groupKindsByCents(amounts);
  const sumResults = new Set(sums.map(({ result }) => result.cents));
  const addends = new Set(
    sums.flatMap((sum) => sum.addends.map(({ cents }) => cents).filter((cents) => cents < sum.base.cents)),
  );
  const totalsBeforeTender = new Set(listTotalsBeforeTender(amounts));
  const totalFromSubtotal = computeTotalFromSubtotal(amounts);
  const totalFromChange = computeTotalFromChange(amounts);
  const largestCents = amounts.reduce(
    (max, { cents, kind }) => (kind === 'cash' && cents % 100 === 0 ? max : Math.max(max, cents)),
    0,
  );

  return [...new Set([...kindsByCents.keys(), totalFromSubtotal, totalFromChange])]
    .filter((cents): cents is number => cents !== null && cents <= MAX_AMOUNT_CENTS)
    .map((cents) => {
      const kinds = kindsByCents.get(cents) ?? [];
      const score = sumWeights(WEIGHTS, {
        hasFinalTotalLabel: kinds.includes('finalTotal'),
        hasTotalLabel: kinds.includes('total'),
        hasAmountDueLabel: kinds.includes('amountDue'),
        hasPaymentLabel: kinds.includes('payment'),
        hasOrderTypeLabel: kinds.includes('orderType'),
        hasSubtotalLabel: kinds.includes('subtotal'),
        isExactCash: kinds.includes('cash') && totalFromChange === null,
        isPrintedSum: sumResults.has(cents),
        equalsSubtotalPlusSurcharges: cents === totalFromSubtotal,
        equalsTenderedMinusChange: cents === totalFromChange || totalsBeforeTender.has(cents),
        isRepeated: kinds.length > 1,
        isRepeatedPayment: kinds.length > 2 && kinds.includes('payment'),
        isOnlyAmount: kindsByCents.size === 1 && !kinds.includes('tax') && !kinds.includes('subtotal'),
        isLargest: cents === largestCents,
        isAlsoDiscount: kinds.includes('discount'),
        isAddend: addends.has(cents) && !sumResults.has(cents),
        isOnlyComponent:
          !sumResults.has(cents) && kinds.length > 0 && kinds.every((kind) => COMPONENT_KINDS.includes(kind)),
        isUnprinted: kinds.length === 0,
      });
      return { value: cents, score };
    });
}

/** Adds a tip or a fee to `cents`, or subtracts cash back, if the receipt confirms the result. */
function findFinalCents(cents: number, amounts: PrintedAmount[], sums: PrintedSum[]): number {
  const [cashBack] = filterByKind(amounts, 'cashBack');
  if (cashBack && cents - cashBack.cents === computeTotalFromSubtotal(amounts)) return cents - cashBack.cents;

  const printedTotals = new Set(filterByKind(amounts, ...TOTAL_KINDS).map((amount) => amount.cents));
  const adjustedTotals = [
    ...(cashBack ? [cents - cashBack.cents] : []),
    ...filterByKind(amounts, 'tip').map((tip) => cents + tip.cents),
    ...sums
      .filter(({ base, result }) => base.cents === cents && result.cents > cents)
      .map(({ result }) => result.cents),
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
