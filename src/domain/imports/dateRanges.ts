import { addToDate, type CalendarDate, type DateRange } from '../dates/calendarDate';

/** Returns the range from the earliest to the latest of `rows`. */
export function getDateRange(rows: { date: CalendarDate }[]): DateRange {
  const dates = [...new Set(rows.map(({ date }) => date))].sort();
  const [startDate, endDate] = [dates[0], dates.at(-1)];
  if (!startDate || !endDate) throw new RangeError('rows must not be empty');
  return { startDate, endDate };
}

export function widenDateRange({ startDate, endDate }: DateRange, days: number): DateRange {
  return { startDate: addToDate(startDate, { days: -days }), endDate: addToDate(endDate, { days }) };
}
