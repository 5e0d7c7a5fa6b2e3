import { type CalendarDate, getYear } from '../dates/calendarDate';

const YEAR_PATTERN = /(?<![$\d.,])\b20\d\d\b(?! ?(?:dollars|bucks|miles))/g;
const MAX_YEARS_BACK = 10;
const YEAR_OFFSETS = { 'last year': -1, 'this year': 0, 'next year': 1 };

/** Returns the year that `question` names, in digits or as "last year", "this year" or "next year". */
export function findAskedYear(question: string, today: CalendarDate): number | null {
  const currentYear = getYear(today);
  const namedYear = (question.match(YEAR_PATTERN) ?? [])
    .map(Number)
    .find((year) => year >= currentYear - MAX_YEARS_BACK && year <= currentYear + 1);
  if (namedYear !== undefined) return namedYear;
  const [, offset] = Object.entries(YEAR_OFFSETS).find(([phrase]) => question.toLowerCase().includes(phrase)) ?? [];
  return offset === undefined ? null : currentYear + offset;
}
