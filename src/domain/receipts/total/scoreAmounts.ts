import { MAX_AMOUNT_CENTS } from '../../money/amounts';
import { type Candidate, sumWeights } from '../candidates';
import {
  computeSumOfPartialTotals,
  computeTotalFromChange,
  computeTotalFromSubtotal,
  listTotalsBeforeTender,
  type PrintedSum,
} from './arithmeticChecks';
import type { LabelKind } from './classifyLabel';
import type { PrintedAmount } from './listAmounts';

const COMPONENT_KINDS: LabelKind[] = ['tax', 'tip', 'fee', 'discount', 'change', 'cashBack'];

const WEIGHTS = {
  hasFinalTotalLabel: 6,
  hasTotalLabel: 5,
  hasAmountDueLabel: 4.5,
  hasPaymentLabel: 3.5,
  hasOrderTypeLabel: 2,
  hasSubtotalLabel: 0.5,
  isExactCash: 1.5,
  isSumOfPartialTotals: 8,
  isPrintedSum: 4,
  equalsSubtotalPlusSurcharges: 3,
  equalsTenderedMinusChange: 4,
  isRepeated: 0.75,
  isRepeatedPayment: 1.5,
  isLargest: 1,
  isOnlyAmount: 3,
  isAlsoDiscount: -2,
  isAddend: -4,
  hasMisreadDollarSign: -5,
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

/** Scores each distinct amount by its labels and by the arithmetic that confirms it. */
export function scoreAmounts(amounts: PrintedAmount[], sums: PrintedSum[]): Candidate<number>[] {
  const kindsByCents = groupKindsByCents(amounts);
  const sumResults = new Set(sums.map(({ result }) => result.cents));
  const addends = new Set(
    sums.flatMap((sum) => sum.addends.map(({ cents }) => cents).filter((cents) => cents < sum.base.cents)),
  );
  const totalsBeforeTender = new Set(listTotalsBeforeTender(amounts));
  const totalFromSubtotal = computeTotalFromSubtotal(amounts);
  const sumOfPartialTotals = computeSumOfPartialTotals(amounts);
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
        isSumOfPartialTotals: cents === sumOfPartialTotals,
        isPrintedSum: sumResults.has(cents),
        equalsSubtotalPlusSurcharges: cents === totalFromSubtotal,
        equalsTenderedMinusChange: cents === totalFromChange || totalsBeforeTender.has(cents),
        isRepeated: kinds.length > 1,
        isRepeatedPayment: kinds.length > 2 && kinds.includes('payment'),
        isOnlyAmount: kindsByCents.size === 1 && !kinds.includes('tax') && !kinds.includes('subtotal'),
        isLargest: cents === largestCents,
        isAlsoDiscount: kinds.includes('discount'),
        hasMisreadDollarSign:
          kinds.length === 1 && /^[358]/.test(`${cents}`) && `${cents}`.slice(1) === `${totalFromSubtotal}`,
        isAddend: addends.has(cents) && !sumResults.has(cents),
        isOnlyComponent:
          !sumResults.has(cents) && kinds.length > 0 && kinds.every((kind) => COMPONENT_KINDS.includes(kind)),
        isUnprinted: kinds.length === 0,
      });
      return { value: cents, score };
    });
}
