import type { DateRange } from '../dates/calendarDate';
import { getItemTitle } from '../items/item';
import { compareText } from '../text/compareText';
import { type Amounts, computeAmounts, negateAmounts, sumAmounts } from './amounts';
import type { Journal, PostedItem } from './journal';
import type { ReportCategory } from './reportCategories';
import { listSubtotals, type Subtotal } from './subtotals';

/** One part of an item or, with a null `item`, a computed amount or a rounding difference. */
export type ReportRow = Amounts & {
  category: ReportCategory;
  description: string;
  /** Null when `excludedCents` is zero. */
  exclusionReason: string | null;
  item: PostedItem | null;
};

export const ROUNDING_DESCRIPTION = 'Rounding';

function listSubtotalRows(subtotal: Subtotal): ReportRow[] {
  const { category, exclusion, postings, description, ...totalAmounts } = subtotal;
  function createRow(amounts: Amounts, rowDescription: string, item: PostedItem | null = null): ReportRow {
    const exclusionReason = exclusion && amounts.excludedCents !== 0 ? exclusion.reason : null;
    return { category, description: rowDescription, exclusionReason, item, ...amounts };
  }
  if (postings.length === 0) return [createRow(totalAmounts, description)];

  const rows = postings.map((posting) =>
    createRow(computeAmounts([posting]), posting.item ? getItemTitle(posting.item) : description, posting.item),
  );
  const rounding = sumAmounts([totalAmounts, negateAmounts(sumAmounts(rows))]);
  return rounding.deductibleCents === 0 ? rows : [...rows, createRow(rounding, ROUNDING_DESCRIPTION)];
}

function compareRows({ item: first }: ReportRow, { item: second }: ReportRow): number {
  if (first === null || second === null) return Number(first === null) - Number(second === null);
  return compareText(first.date, second.date) || compareText(first.itemId, second.itemId);
}

/** Lists rows that sum to every figure of the report exactly: items by date, then the computed amounts. */
export function listReportRows(journal: Journal, range: DateRange): ReportRow[] {
  return listSubtotals(journal, range).flatMap(listSubtotalRows).sort(compareRows);
}
