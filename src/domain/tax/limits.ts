import { addToDate, type CalendarDate, type DateRange } from '../dates/calendarDate';
import { getEstimatedTaxRange, type Quarter, QUARTERS } from '../dates/periods';

/** docs/tax-rules.md gives the source of each value. */
export type TaxLimits = {
  /** The most that gifts to one recipient deduct in a year. */
  giftCapCents: number;
  /** Equipment that costs more is capitalized. */
  deMinimisCents: number;
  homeOfficeCentsPerSquareFoot: number;
  homeOfficeMaxSquareFeet: number;
  /** An expense of this amount or more needs a receipt. */
  receiptThresholdCents: number;
  /** A contractor who is paid this amount or more in a calendar year gets a Form 1099-NEC. */
  form1099NecThresholdCents: number;
};

const BASE_LIMITS: TaxLimits = {
  giftCapCents: 2_500,
  deMinimisCents: 250_000,
  homeOfficeCentsPerSquareFoot: 500,
  homeOfficeMaxSquareFeet: 300,
  receiptThresholdCents: 7_500,
  form1099NecThresholdCents: 60_000,
};

/** Oldest first. */
const LIMIT_CHANGES: { fromYear: number; changes: Partial<TaxLimits> }[] = [
  { fromYear: 2026, changes: { form1099NecThresholdCents: 200_000 } },
];

export function getTaxLimits(taxYear: number): TaxLimits {
  return LIMIT_CHANGES.filter(({ fromYear }) => fromYear <= taxYear).reduce(
    (limits, { changes }) => ({ ...limits, ...changes }),
    BASE_LIMITS,
  );
}

export type EstimatedTaxPeriod = { number: Quarter; range: DateRange; dueDate: CalendarDate };

const SUNDAY = 0;
const MONDAY = 1;
const FRIDAY = 5;
const SATURDAY = 6;

/** Only two legal holidays can delay a payment: Martin Luther King Jr. Day and, in D.C., Emancipation Day (April 16). */
function isBusinessDay(date: CalendarDate): boolean {
  const weekday = new Date(date).getUTCDay();
  const monthDay = date.slice(5);
  const isKingDay = weekday === MONDAY && monthDay >= '01-15' && monthDay <= '01-21';
  const isEmancipationDay =
    monthDay === '04-16' ||
    (monthDay === '04-15' && weekday === FRIDAY) ||
    (monthDay === '04-17' && weekday === MONDAY);
  return weekday !== SATURDAY && weekday !== SUNDAY && !isKingDay && !isEmancipationDay;
}

function getDueDate(periodRange: DateRange): CalendarDate {
  let dueDate = addToDate(periodRange.endDate, { days: 15 });
  while (!isBusinessDay(dueDate)) dueDate = addToDate(dueDate, { days: 1 });
  return dueDate;
}

/** The four periods of a calendar-year taxpayer, which are 3, 2, 3 and 4 months long. */
export function listEstimatedTaxPeriods(year: number): EstimatedTaxPeriod[] {
  return QUARTERS.map((number) => {
    const range = getEstimatedTaxRange(year, number, 1);
    return { number, range, dueDate: getDueDate(range) };
  });
}
