import { ENTITY_TYPES } from '../businesses/business';
import { groupBy } from '../collections/groupBy';
import type { DateRange } from '../dates/calendarDate';
import { isInRange } from '../dates/periods';
import { EXCLUSIONS } from '../tax/exclusions';
import { compareText } from '../text/compareText';
import type { VehicleYearKey } from '../vehicles/vehicleYear';
import { type Amounts, sumAmounts, sumFigure } from './amounts';
import type { Journal } from './journal';
import { computeJournalMileage, type ReportMileage, sumMileage } from './journalMileage';
import { getSection, type ReportCategory, type Section } from './reportCategories';
import { listSubtotals, type Subtotal } from './subtotals';

export type CategoryTotal = Amounts & { categoryId: string; category: ReportCategory };

type ExclusionTotal = { category: ReportCategory; reason: string; excludedCents: number };

export type Report = {
  taxYear: number;
  range: DateRange;
  /** False when any of the businesses files a form other than Schedule C. */
  hasScheduleCLines: boolean;
  /** Ranked, largest first, as are `expenses` and `excluded`. */
  income: CategoryTotal[];
  expenses: CategoryTotal[];
  /** Inventory and home office. Empty unless `range` is a whole fiscal year. */
  adjustments: CategoryTotal[];
  /** Amounts that are neither income nor expense. */
  excluded: CategoryTotal[];
  /** Every amount that the estimate leaves out. */
  exclusions: ExclusionTotal[];
  mileage: ReportMileage;
  /** The vehicles whose costs are left out until their odometer readings are entered. */
  missingOdometers: VehicleYearKey[];
  incomeCents: number;
  expenseCents: number;
  /** `incomeCents − expenseCents − mileage.valueCents` */
  profitCents: number;
  /** Includes the cost of goods sold, so `incomeCents − estimatedDeductionCents` is line 31 of Schedule C. */
  estimatedDeductionCents: number;
};

function listCategoryTotals(subtotals: Subtotal[], section: Section): CategoryTotal[] {
  const sectionSubtotals = subtotals.filter(({ category }) => getSection(category) === section);
  const totals = [...groupBy(sectionSubtotals, ({ category }) => category)].map(([category, parts]) => ({
    categoryId: category.id,
    category,
    ...sumAmounts(parts),
  }));
  if (section === 'adjustments') return totals;
  return totals.sort(
    (first, second) => second.netCents - first.netCents || compareText(first.categoryId, second.categoryId),
  );
}

function listExclusionTotals(subtotals: Subtotal[]): ExclusionTotal[] {
  const totals = new Map<string, ExclusionTotal>();
  for (const { category, exclusion, excludedCents } of subtotals) {
    if (exclusion === null) continue;
    const key = `${category.id}/${exclusion.reason}`;
    const previousCents = totals.get(key)?.excludedCents ?? 0;
    totals.set(key, { category, reason: exclusion.reason, excludedCents: previousCents + excludedCents });
  }
  return [...totals]
    .sort(
      ([firstKey, first], [secondKey, second]) =>
        second.excludedCents - first.excludedCents || compareText(firstKey, secondKey),
    )
    .map(([, total]) => total)
    .filter(({ excludedCents }) => excludedCents !== 0);
}

export function listMissingOdometers(journals: Journal[], range: DateRange): VehicleYearKey[] {
  const keys = new Map<string, VehicleYearKey>();
  for (const { postings } of journals) {
    for (const { date, allowance, vehicleYearKey } of postings) {
      if (vehicleYearKey && allowance.exclusion === EXCLUSIONS.odometerNeeded && isInRange(date, range)) {
        keys.set(`${vehicleYearKey.vehicleId}/${vehicleYearKey.year}`, vehicleYearKey);
      }
    }
  }
  return [...keys.values()];
}

/** `range` is the range for which `journals` were loaded or, if they were loaded by month, any whole months of it. */
export function computeReport(journals: Journal[], taxYear: number, range: DateRange): Report {
  const subtotals = journals.flatMap((journal) => listSubtotals(journal, range));
  return {
    taxYear,
    range,
    hasScheduleCLines: journals.every(({ business }) => ENTITY_TYPES[business.entityType].filesScheduleC),
    income: listCategoryTotals(subtotals, 'income'),
    expenses: listCategoryTotals(subtotals, 'expenses'),
    adjustments: listCategoryTotals(subtotals, 'adjustments'),
    excluded: listCategoryTotals(subtotals, 'excluded'),
    exclusions: listExclusionTotals(subtotals),
    mileage: sumMileage(journals.map((journal) => computeJournalMileage(journal, range))),
    missingOdometers: listMissingOdometers(journals, range),
    incomeCents: sumFigure('income', subtotals),
    expenseCents: sumFigure('expenses', subtotals),
    profitCents: sumFigure('profit', subtotals),
    estimatedDeductionCents: sumFigure('deduction', subtotals),
  };
}
