import { getCategoryKind } from '../../categories/categoryCatalog';
import { getRowItemKind, type RowEntry, type RowFiling } from './rowItems';
import type { StatementRow } from './statement';

/** The owner's changes to the suggested filings of missing rows. */
export type ReviewChoices = {
  /** Null keeps the suggested business of each row. */
  businessId: string | null;
  /** By `getMerchantGroupKey`, so that one change applies to every row of a merchant. */
  categoryIds: Record<string, string>;
  /** By row id. */
  feesCents: Record<string, number>;
  /** By row id. A row without an entry follows `isSelectedByDefault`. */
  selections: Record<string, boolean>;
  isSelectedByDefault: boolean;
};

export const INITIAL_REVIEW_CHOICES: ReviewChoices = {
  businessId: null,
  categoryIds: {},
  feesCents: {},
  selections: {},
  isSelectedByDefault: true,
};

export type ReviewEntry = RowEntry & { row: StatementRow; isSelected: boolean; needsFee: boolean };

export function getMerchantGroupKey(row: StatementRow): string {
  return `${getCategoryKind(getRowItemKind(row))} ${row.merchant}`;
}

/** A payout cannot be selected until its fee is known, so that income is never recorded net. */
export function applyReviewChoices(suggestion: RowFiling & { row: StatementRow }, choices: ReviewChoices): ReviewEntry {
  const { row } = suggestion;
  const feeCents = choices.feesCents[row.id];
  const needsFee = row.kind === 'payout' && feeCents === undefined;
  return {
    ...suggestion,
    businessId: choices.businessId ?? suggestion.businessId,
    categoryId: choices.categoryIds[getMerchantGroupKey(row)] ?? suggestion.categoryId,
    feeCents: feeCents ?? 0,
    needsFee,
    isSelected: !needsFee && (choices.selections[row.id] ?? choices.isSelectedByDefault),
  };
}
