import { addToDate, type CalendarDate, createDate, type DateRange, getMonth, getYear } from './calendarDate';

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

export function getYearRange(year: number, fiscalStartMonth: number): DateRange {
  const startDate = createDate(year, fiscalStartMonth, 1);
  return { startDate, endDate: addToDate(startDate, { years: 1, days: -1 }) };
}

export function getQuarterRange({ year, quarter }: FiscalQuarter, fiscalStartMonth: number): DateRange {
  const startDate = addToDate(createDate(year, fiscalStartMonth, 1), { months: 3 * (quarter - 1) });
  return { startDate, endDate: addToDate(startDate, { months: 3, days: -1 }) };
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
  const filingDeadline = addToDate(createDate(currentYear, fiscalStartMonth, 15), { months: 3 });
  return today <= filingDeadline ? currentYear - 1 : currentYear;
}
