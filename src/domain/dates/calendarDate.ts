import { DateTime } from 'luxon';
import { z } from 'zod';

/** `YYYY-MM-DD`. It has no time zone, and compares correctly as text. */
export type CalendarDate = string;

/** Both ends are inclusive. */
export type DateRange = { startDate: CalendarDate; endDate: CalendarDate };

export const calendarDateSchema = z.iso.date();

/** A form field that holds null until the owner chooses a date. */
export const dateFieldSchema = z
  .string()
  .nullable()
  .pipe(z.iso.date('Choose a date.').startsWith('20', 'Choose a year from 2000 to 2099.'));

export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

export function createDate(year: number, month: number, day: number): CalendarDate {
  return `${String(year).padStart(4, '0')}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

export function getMonth(date: CalendarDate): number {
  return Number(date.slice(5, 7));
}

export const MS_PER_DAY = 86_400_000;

/** Adding months or years clamps the day to the end of a shorter month, and is too slow for a per-row loop on the phone. */
export function addToDate(
  date: CalendarDate,
  { years = 0, months = 0, days = 0 }: { years?: number; months?: number; days?: number },
): CalendarDate {
  const epochMs =
    years === 0 && months === 0
      ? Date.parse(date)
      : DateTime.fromISO(date, { zone: 'utc' }).plus({ years, months }).toMillis();
  if (Number.isNaN(epochMs)) throw new RangeError(`date must be a valid YYYY-MM-DD date, got ${date}`);
  return new Date(epochMs + days * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Negative when `endDate` is the earlier one. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}

export function getMonthName(month: number): string {
  const name = MONTH_NAMES[month - 1];
  if (name === undefined) throw new RangeError(`month must be 1 to 12, got ${month}`);
  return name;
}

/** "Mar 3" */
export function formatMonthDay(date: CalendarDate): string {
  return `${getMonthName(getMonth(date)).slice(0, 3)} ${Number(date.slice(8))}`;
}

/** "Mar 3, 2026" */
export function formatDate(date: CalendarDate): string {
  return `${formatMonthDay(date)}, ${getYear(date)}`;
}

/** "Jan 1 – Mar 31, 2026" */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  const start = getYear(startDate) === getYear(endDate) ? formatMonthDay(startDate) : formatDate(startDate);
  return `${start} – ${formatDate(endDate)}`;
}
