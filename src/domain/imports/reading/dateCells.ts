import { type CalendarDate, createDate, MONTH_NAMES } from '../../dates/calendarDate';
import type { DateOrder } from './columns';

const MIN_YEAR = 1970;
const MAX_YEAR = 2069;

const WEEKDAY_PREFIX_PATTERN = /^(sun|mon|tue|wed|thu|fri|sat)[a-z]*\.?,? /i;
const TIME_SUFFIX_PATTERN = /(T|,? (at )?)\d{1,2}:\d\d[\d:.]* ?([ap]\.?m\.?)? ?([a-z]{1,4})?([+-][\d:]+)?$/i;
const YEAR_FIRST_PATTERN = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$/;
const COMPACT_PATTERN = /^(\d{4})(\d\d)(\d\d)$/;
const YEAR_LAST_PATTERN = /^(\d{1,2})[-/.](\d{1,2})[-/.](\d{4}|\d\d)$/;
const MONTH_NAME_FIRST_PATTERN = /^([a-z]{3,9})\.?[ /-](\d{1,2})(?:st|nd|rd|th)?(?:, ?|[ /-])(\d{4}|\d\d)$/i;
const MONTH_NAME_SECOND_PATTERN = /^(\d{1,2})(?:st|nd|rd|th)?[ /-]([a-z]{3,9})\.?,?[ /-](\d{4}|\d\d)$/i;

function removeWeekdayAndTime(cell: string): string {
  return cell.replace(WEEKDAY_PREFIX_PATTERN, '').replace(TIME_SUFFIX_PATTERN, '');
}

/** Returns 0 for text that is neither a number nor the start of a month's name. */
function parseMonth(text: string): number {
  return Number(text) || MONTH_NAMES.findIndex((name) => name.toLowerCase().startsWith(text.toLowerCase())) + 1;
}

function buildDate(yearText = '', monthText = '', dayText = ''): CalendarDate | null {
  const century = Number(yearText) < MIN_YEAR % 100 ? 2000 : 1900;
  const year = Number(yearText) + (yearText.length === 2 ? century : 0);
  const month = parseMonth(monthText);
  const day = Number(dayText);
  const daysInMonth = new Date(Date.UTC(year, month, 0)).getUTCDate();
  const isValid = year >= MIN_YEAR && year <= MAX_YEAR && month >= 1 && month <= 12 && day >= 1 && day <= daysInMonth;
  return isValid ? createDate(year, month, day) : null;
}

/** Parses the date as it is written, ignoring any time and zone. Returns null for anything else. */
export function parseDateCell(cell: string, dateOrder: DateOrder): CalendarDate | null {
  const text = removeWeekdayAndTime(cell);
  let match = YEAR_LAST_PATTERN.exec(text);
  if (match) {
    const [, first, second, year] = match;
    return dateOrder === 'monthFirst' ? buildDate(year, first, second) : buildDate(year, second, first);
  }
  match = YEAR_FIRST_PATTERN.exec(text) ?? COMPACT_PATTERN.exec(text);
  if (match) return buildDate(match[1], match[2], match[3]);
  match = MONTH_NAME_FIRST_PATTERN.exec(text);
  if (match) return buildDate(match[3], match[1], match[2]);
  match = MONTH_NAME_SECOND_PATTERN.exec(text);
  return match && buildDate(match[3], match[2], match[1]);
}

export function isDateCell(cell: string): boolean {
  return (parseDateCell(cell, 'monthFirst') ?? parseDateCell(cell, 'dayFirst')) !== null;
}

/** True when `cell` is a different date in each order, as 03/04/2026 is. */
export function isAmbiguousDateCell(cell: string): boolean {
  const monthFirstDate = parseDateCell(cell, 'monthFirst');
  const dayFirstDate = parseDateCell(cell, 'dayFirst');
  return monthFirstDate !== null && dayFirstDate !== null && monthFirstDate !== dayFirstDate;
}

/** True for March 4, May 4 and June 4, which is how the days of one month look when they are read in the wrong order. */
function isOneDayOfSeveralMonths(dateTexts: string[], dateOrder: DateOrder): boolean {
  const dates = new Set(dateTexts.map((text) => parseDateCell(text, dateOrder)));
  return dates.size >= 3 && new Set([...dates].map((date) => date?.slice(-2))).size === 1;
}

/**
 * Returns the order of day and month in `cells`, or null when the owner has to say. `expectedOrder` is that of the
 * layout or of the remembered mapping, and holds unless the dates contradict it.
 */
export function detectDateOrder(cells: string[], expectedOrder: DateOrder | null): DateOrder | null {
  const allTexts = cells.map(removeWeekdayAndTime);
  const dateTexts = [...new Set(allTexts)].filter(isDateCell);
  const monthFirstTexts = dateTexts.filter((text) => parseDateCell(text, 'dayFirst') === null);
  const dayFirstTexts = dateTexts.filter((text) => parseDateCell(text, 'monthFirst') === null);
  const hasAmbiguousDate = dateTexts.some(isAmbiguousDateCell);

  if (monthFirstTexts.length > 0 && dayFirstTexts.length > 0) {
    const majorityOrder = monthFirstTexts.length >= dayFirstTexts.length ? 'monthFirst' : 'dayFirst';
    return majorityOrder === expectedOrder ? expectedOrder : null;
  }
  if (monthFirstTexts.length > 0) return 'monthFirst';
  if (dayFirstTexts.length > 0) {
    // One mistyped date must not swap all the others, and 26/03/04 may also have its year first.
    const proofTexts = new Set(dayFirstTexts.filter((text) => /\d{4}$/.test(text)));
    const proofCount = allTexts.filter((text) => proofTexts.has(text)).length;
    return expectedOrder === 'dayFirst' || proofCount >= (hasAmbiguousDate ? 2 : 1) ? 'dayFirst' : null;
  }
  if (!hasAmbiguousDate) return expectedOrder ?? 'monthFirst';
  return expectedOrder && !isOneDayOfSeveralMonths(dateTexts, expectedOrder) ? expectedOrder : null;
}
