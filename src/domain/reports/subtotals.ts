import { groupBy } from '../collections/groupBy';
import type { DateRange } from '../dates/calendarDate';
import { getYearRange, isInRange } from '../dates/periods';
import { formatMiles } from '../mileage/miles';
import { formatRate } from '../mileage/rates';
import { type Exclusion, EXCLUSIONS } from '../tax/exclusions';
import { type Amounts, computeAmounts, createFullAmounts, sumFigure } from './amounts';
import type { Journal, Posting } from './journal';
import { computeJournalMileage } from './journalMileage';
import { COMPUTED_CATEGORIES, type ReportCategory } from './reportCategories';

/** The unit of rounding. Every figure of a report is a sum of subtotals. */
export type Subtotal = Amounts & {
  category: ReportCategory;
  exclusion: Exclusion | null;
  /** The business's own postings. Empty for a computed amount, which `description` explains. */
  postings: Posting[];
  description: string;
};

const SHARED_COST_DESCRIPTION = 'Share of vehicle costs that another business paid';

function createComputedSubtotal(
  category: ReportCategory,
  cents: number,
  description: string = category.name,
): Subtotal {
  return { ...createFullAmounts(cents), category, exclusion: null, postings: [], description };
}

function getRoundingKey({ category, amountCents, allowance: { ratio, exclusion } }: Posting): string {
  return `${category.id}/${ratio.numerator}/${ratio.denominator}/${exclusion?.reason}/${amountCents === null}`;
}

function listPostingSubtotals(allPostings: Posting[]): Subtotal[] {
  const subtotals: Subtotal[] = [];
  for (const postings of groupBy(allPostings, getRoundingKey).values()) {
    const [first] = postings;
    if (!first) continue;
    const { category, allowance } = first;
    const amounts = computeAmounts(postings);
    if (first.amountCents !== null) {
      subtotals.push({ category, exclusion: allowance.exclusion, postings, description: category.name, ...amounts });
    } else if (amounts.deductibleCents !== 0) {
      subtotals.push(createComputedSubtotal(category, amounts.deductibleCents, SHARED_COST_DESCRIPTION));
    }
  }
  return subtotals;
}

function listMileageSubtotals(journal: Journal, range: DateRange): Subtotal[] {
  return computeJournalMileage(journal, range).ratePeriods.map(({ rate, distanceTenths, valueCents }) => {
    const description = `${formatMiles(distanceTenths)} miles at ${formatRate(rate.millsPerMile)}`;
    return createComputedSubtotal(COMPUTED_CATEGORIES.standardMileage, valueCents, description);
  });
}

function listInventorySubtotals({ adjustments }: Journal): Subtotal[] {
  if (adjustments.closingInventoryCents === null) return [];
  return [
    createComputedSubtotal(COMPUTED_CATEGORIES.openingInventory, adjustments.openingInventoryCents),
    createComputedSubtotal(COMPUTED_CATEGORIES.closingInventory, 0 - adjustments.closingInventoryCents),
  ];
}

/** The deduction cannot make a loss. It is no payment, so it does not count in profit. */
function listHomeOfficeSubtotals(
  { adjustments: { homeOfficeCents } }: Journal,
  otherSubtotals: Subtotal[],
): Subtotal[] {
  if (homeOfficeCents === 0) return [];
  const tentativeProfitCents = sumFigure('income', otherSubtotals) - sumFigure('deduction', otherSubtotals);
  const deductibleCents = Math.min(homeOfficeCents, Math.max(tentativeProfitCents, 0));
  return [
    {
      ...createComputedSubtotal(COMPUTED_CATEGORIES.homeOffice, homeOfficeCents, 'Home office, simplified method'),
      deductibleCents,
      excludedCents: homeOfficeCents - deductibleCents,
      netCents: 0,
      exclusion: EXCLUSIONS.homeOfficeOverProfit,
    },
  ];
}

/** The whole-year adjustments are included only when `range` is exactly the business's fiscal year. */
export function listSubtotals(journal: Journal, range: DateRange): Subtotal[] {
  const periodSubtotals = [
    ...listPostingSubtotals(journal.postings.filter(({ date }) => isInRange(date, range))),
    ...listMileageSubtotals(journal, range),
  ];
  const yearRange = getYearRange(journal.year, journal.business.fiscalStartMonth);
  if (range.startDate !== yearRange.startDate || range.endDate !== yearRange.endDate) return periodSubtotals;

  const subtotals = [...periodSubtotals, ...listInventorySubtotals(journal)];
  return [...subtotals, ...listHomeOfficeSubtotals(journal, subtotals)];
}
