import { getQuarterRange, getYearRange, type Quarter } from '../dates/periods';
import type { LedgerFilter } from '../items/ledger';

/** The value of each filter chip. `quarter` applies only with a `year`. */
export type RecordFilters = { year: number | null; quarter: Quarter | null } & Required<
  Pick<
    LedgerFilter,
    'kind' | 'categoryId' | 'minAmountCents' | 'maxAmountCents' | 'hasReceipt' | 'paymentLabelId' | 'isReconciled'
  >
>;

export const EMPTY_RECORD_FILTERS: RecordFilters = {
  year: null,
  quarter: null,
  kind: null,
  categoryId: null,
  minAmountCents: null,
  maxAmountCents: null,
  hasReceipt: null,
  paymentLabelId: null,
  isReconciled: null,
};

export function hasActiveFilter(filters: RecordFilters): boolean {
  return Object.values(filters).some((value) => value !== null);
}

export function buildLedgerFilter({ year, quarter, ...fields }: RecordFilters, fiscalStartMonth: number): LedgerFilter {
  if (year === null) return fields;
  const range =
    quarter === null ? getYearRange(year, fiscalStartMonth) : getQuarterRange({ year, quarter }, fiscalStartMonth);
  return { ...fields, range };
}
