import { type CalendarDate, createDate, type DateRange, getMonth, getYear } from './calendarDate';

export const QUARTERS = [1, 2, 3, 4] as const;
export type Quarter = (typeof QUARTERS)[number];

/** `year` is the calendar year in which the fiscal year begins, which is also the year of its tax form. */
export type FiscalQuarter = { year: number; quarter: Quarter };

export function getFiscalYear(date: CalendarDate, fiscalStartMonth: number): number {
  return getMonth(date) >= fiscalStartMonth ? getYear(date) : getYear(date) - 1;
}

export function getFiscalQuarter(date: CalendarDate, fiscalStartMonth: number): FiscalQuarter {
  const monthIndex = (getMonth(date) - fiscalStartMonth + 12) % 12;
  return { year: getFiscalYear(date, fiscalStartMonth), quarter: (Math.floor(monthIndex / 3) + 1) as Quarter };
}

/** A `month` above 12 continues into the following years. */
function getMonthRange(year: number, month: number): DateRange {
  const lastDay = new Date(0);
  lastDay.setUTCFullYear(year, month, 0);
  const endDate = createDate(lastDay.getUTCFullYear(), lastDay.getUTCMonth() + 1, lastDay.getUTCDate());
  return { startDate: `${endDate.slice(0, -2)}01`, endDate };
}

/** Returns `monthCount` whole months. A `firstMonth` above 12 continues into the following year. */
export function getMonthsRange(year: number, firstMonth: number, monthCount: number): DateRange {
  return {
    startDate: getMonthRange(year, firstMonth).startDate,
    endDate: getMonthRange(year, firstMonth + monthCount - 1).endDate,
  };
}

export function getYearRange(year: number, fiscalStartMonth: number): DateRange {
  return getMonthsRange(year, fiscalStartMonth, 12);
}

export function getQuarterRange({ year, quarter }: FiscalQuarter, fiscalStartMonth: number): DateRange {
  return getMonthsRange(year, fiscalStartMonth + 3 * (quarter - 1), 3);
}

const ESTIMATED_TAX_MONTHS: Record<Quarter, { monthOffset: number; monthCount: number }> = {
  1: { monthOffset: 0, monthCount: 3 },
  2: { monthOffset: 3, monthCount: 2 },
  3: { monthOffset: 5, monthCount: 3 },
  4: { monthOffset: 8, monthCount: 4 },
};

export function getEstimatedTaxRange(year: number, periodNumber: Quarter, fiscalStartMonth: number): DateRange {
  const { monthOffset, monthCount } = ESTIMATED_TAX_MONTHS[periodNumber];
  return getMonthsRange(year, fiscalStartMonth + monthOffset, monthCount);
}

/** A fiscal year or, with one of the optional fields, a part of it. `fiscalMonth` 1 is the year's first month. */
export type Period = {
  year: number;
  quarter?: Quarter | null;
  estimatedTaxPeriod?: Quarter;
  fiscalMonth?: number;
};

export function getPeriodRange(period: Period, fiscalStartMonth: number): DateRange {
  const { year, quarter, estimatedTaxPeriod, fiscalMonth } = period;
  if (quarter) return getQuarterRange({ year, quarter }, fiscalStartMonth);
  if (estimatedTaxPeriod) return getEstimatedTaxRange(year, estimatedTaxPeriod, fiscalStartMonth);
  if (fiscalMonth) return getMonthsRange(year, fiscalStartMonth + fiscalMonth - 1, 1);
  return getYearRange(year, fiscalStartMonth);
}

export function isInRange(date: CalendarDate, { startDate, endDate }: DateRange): boolean {
  return startDate <= date && date <= endDate;
}

/** The result ends before it starts when the ranges do not overlap. */
export function intersectRanges(first: DateRange, second: DateRange): DateRange {
  return {
    startDate: first.startDate > second.startDate ? first.startDate : second.startDate,
    endDate: first.endDate < second.endDate ? first.endDate : second.endDate,
  };
}

export function listCalendarYears({ startDate, endDate }: DateRange): number[] {
  const firstYear = getYear(startDate);
  return Array.from({ length: getYear(endDate) - firstYear + 1 }, (_, index) => firstYear + index);
}

/** "2026", or "2026–27" for a fiscal year that spans two calendar years. */
export function formatFiscalYear(year: number, fiscalStartMonth: number): string {
  return fiscalStartMonth === 1 ? String(year) : `${year}–${String(year + 1).slice(2)}`;
}

/** "Q3 2026" */
export function formatQuarter({ year, quarter }: FiscalQuarter, fiscalStartMonth: number): string {
  return `Q${quarter} ${formatFiscalYear(year, fiscalStartMonth)}`;
}

/**
 * Returns the previous fiscal year until its return is due, on the 15th day of the fourth month (April 15 for a
 * calendar year), and the current fiscal year afterwards.
 */
export function getFilingYear(today: CalendarDate, fiscalStartMonth: number): number {
  const currentYear = getFiscalYear(today, fiscalStartMonth);
  const filingDeadline = `${getMonthRange(currentYear, fiscalStartMonth + 3).startDate.slice(0, -2)}15`;
  return today <= filingDeadline ? currentYear - 1 : currentYear;
}
