import { type Category, getDeductiblePercent, type TaxTreatment } from '../categories/category';
import { type CategoryCatalog, getCategory } from '../categories/categoryCatalog';
import type { DateRange } from '../dates/calendarDate';
import type { MileageTotal } from '../mileage/valuation';
import { multiplyByRatio, sumBy } from '../money/arithmetic';

export type CategorySum = { categoryId: string; grossCents: number; refundedCents: number };

export type CategoryTotal = CategorySum & { category: Category; netCents: number; deductibleCents: number };

export type Report = {
  taxYear: number;
  range: DateRange;
  income: CategoryTotal[];
  expenses: CategoryTotal[];
  /** Amounts that are in neither `incomeCents` nor `expenseCents`. */
  excluded: CategoryTotal[];
  mileage: MileageTotal;
  incomeCents: number;
  expenseCents: number;
  /** `incomeCents − expenseCents − mileage.valueCents` */
  profitCents: number;
  estimatedDeductionCents: number;
};

type ReportInput = Pick<Report, 'taxYear' | 'range' | 'mileage'> & { catalog: CategoryCatalog; sums: CategorySum[] };
type Section = 'income' | 'expenses' | 'excluded';

const TREATMENT_RULES: Record<TaxTreatment, { section: Section; isInEstimate: boolean }> = {
  income: { section: 'income', isInEstimate: false },
  customerRefund: { section: 'income', isInEstimate: false },
  costOfGoods: { section: 'expenses', isInEstimate: true },
  expense: { section: 'expenses', isInEstimate: true },
  gift: { section: 'expenses', isInEstimate: false },
  equipment: { section: 'expenses', isInEstimate: false },
  vehicleRunningCost: { section: 'excluded', isInEstimate: false },
  vehicleOwnershipCost: { section: 'excluded', isInEstimate: false },
  nonBusiness: { section: 'excluded', isInEstimate: false },
};

function computeCategoryTotal(sum: CategorySum, category: Category, taxYear: number): CategoryTotal {
  const sign = category.taxTreatment === 'customerRefund' ? -1 : 1;
  const netCents = sign * (sum.grossCents - sum.refundedCents);
  const percent = TREATMENT_RULES[category.taxTreatment].isInEstimate ? getDeductiblePercent(category, taxYear) : 0;
  return { ...sum, category, netCents, deductibleCents: multiplyByRatio(netCents, percent, 100) };
}

export function computeReport({ taxYear, range, catalog, sums, mileage }: ReportInput): Report {
  const sections: Record<Section, CategoryTotal[]> = { income: [], expenses: [], excluded: [] };
  const totals = sums.map((sum) => computeCategoryTotal(sum, getCategory(catalog, sum.categoryId), taxYear));
  for (const total of totals.sort((first, second) => second.netCents - first.netCents)) {
    sections[TREATMENT_RULES[total.category.taxTreatment].section].push(total);
  }
  const incomeCents = sumBy(sections.income, (total) => total.netCents);
  const expenseCents = sumBy(sections.expenses, (total) => total.netCents);
  return {
    taxYear,
    range,
    ...sections,
    mileage,
    incomeCents,
    expenseCents,
    profitCents: incomeCents - expenseCents - mileage.valueCents,
    estimatedDeductionCents: sumBy(totals, (total) => total.deductibleCents) + mileage.valueCents,
  };
}
