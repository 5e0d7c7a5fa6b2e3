import { multiplyByRatio } from '../money/arithmetic';
import type { Posting } from './journal';
import { getSection, type ReportCategory, type Section } from './reportCategories';

/**
 * `grossCents − refundedCents − excludedCents = deductibleCents`. Refunds to customers and closing inventory are
 * negative, because they reduce their section.
 */
export type Amounts = {
  grossCents: number;
  refundedCents: number;
  excludedCents: number;
  /** What reaches the tax return. For income, the taxable amount. */
  deductibleCents: number;
  /** What counts in profit. */
  netCents: number;
};

export function sumAmounts(parts: readonly Amounts[]): Amounts {
  const sum = { grossCents: 0, refundedCents: 0, excludedCents: 0, deductibleCents: 0, netCents: 0 };
  for (const part of parts) {
    sum.grossCents += part.grossCents;
    sum.refundedCents += part.refundedCents;
    sum.excludedCents += part.excludedCents;
    sum.deductibleCents += part.deductibleCents;
    sum.netCents += part.netCents;
  }
  return sum;
}

// Subtracting from 0 avoids the negative zero that unary minus gives.
export function negateAmounts(amounts: Amounts): Amounts {
  return {
    grossCents: 0 - amounts.grossCents,
    refundedCents: 0 - amounts.refundedCents,
    excludedCents: 0 - amounts.excludedCents,
    deductibleCents: 0 - amounts.deductibleCents,
    netCents: 0 - amounts.netCents,
  };
}

/** Returns the amounts of `cents` that count in full. */
export function createFullAmounts(cents: number): Amounts {
  return { grossCents: cents, refundedCents: 0, excludedCents: 0, deductibleCents: cents, netCents: cents };
}

/** Sums `postings`, which share a category, a ratio, an exclusion and a payer, and rounds once. */
export function computeAmounts(postings: Posting[]): Amounts {
  const [first] = postings;
  if (!first) return createFullAmounts(0);

  let grossCents = 0;
  let refundedCents = 0;
  let baseCents = 0;
  for (const { amountCents, isRefund, allowance } of postings) {
    if (isRefund) refundedCents += amountCents ?? 0;
    else grossCents += amountCents ?? 0;
    baseCents += isRefund ? -allowance.baseCents : allowance.baseCents;
  }
  const { ratio, exclusion } = first.allowance;
  const deductibleCents = multiplyByRatio(baseCents, ratio.numerator, ratio.denominator);
  if (first.amountCents === null) return createFullAmounts(deductibleCents);

  const excludedCents = grossCents - refundedCents - deductibleCents;
  const netCents = exclusion?.isInProfit ? deductibleCents + excludedCents : deductibleCents;
  const amounts = { grossCents, refundedCents, excludedCents, deductibleCents, netCents };
  return first.category.taxTreatment === 'customerRefund' ? negateAmounts(amounts) : amounts;
}

export const FIGURE_NAMES = {
  income: 'Income',
  expenses: 'Expenses',
  mileage: 'Mileage',
  profit: 'Profit or loss',
  deduction: 'Estimated deduction',
};
export type Figure = keyof typeof FIGURE_NAMES;

/** The sign with which each section enters each figure. */
const FIGURE_SIGNS: Record<Figure, Partial<Record<Section, 1 | -1>>> = {
  income: { income: 1 },
  expenses: { expenses: 1, adjustments: 1 },
  mileage: { mileage: 1 },
  profit: { income: 1, expenses: -1, adjustments: -1, mileage: -1 },
  deduction: { expenses: 1, adjustments: 1, mileage: 1 },
};

/** Returns what `part` contributes to `figure`. */
export function getFigureCents(figure: Figure, part: Amounts & { category: ReportCategory }): number {
  const sign = FIGURE_SIGNS[figure][getSection(part.category)] ?? 0;
  return sign * (figure === 'deduction' ? part.deductibleCents : part.netCents);
}

export function sumFigure(figure: Figure, parts: (Amounts & { category: ReportCategory })[]): number {
  return parts.reduce((sum, part) => sum + getFigureCents(figure, part), 0);
}
