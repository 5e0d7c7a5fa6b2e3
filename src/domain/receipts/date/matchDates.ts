import { type CalendarDate, calendarDateSchema, createDate, MONTH_NAMES } from '../../dates/calendarDate';
import { foldSimilarGlyphs, restoreDigits } from '../ocrConfusions';

/** `isReliable` is false for a format that other numbers also have. */
export type DateMatch = { date: CalendarDate; isReliable: boolean; startIndex: number; endIndex: number };

/** `order` names the pattern's three groups: year, month and day. */
type DateFormat = { pattern: RegExp; order: 'mdy' | 'dmy' | 'ymd'; isReliable: boolean };

const MONTH_KEYS = MONTH_NAMES.map((name) => foldSimilarGlyphs(name.slice(0, 3).toLowerCase()));
const MONTH = `(${MONTH_NAMES.join('|')}|jan|feb|mar|apr|jun|ju[l1i]|aug|sept?|[o0]ct|n[o0][vu]|dec)`;
const DAY = String.raw`([0-3o]?\d)(?:st|nd|rd|th)?`;
const TIME = String.raw`\d\d?:\d\d`;
// A year ends at a non-digit, or where a time follows without a space.
const YEAR = String.raw`(20\d\d(?!:\d\d(?!\d))|\d\d(?=${TIME}|[^\d:]|:(?!\d\d\b)|$))`;

function createFormat(source: string, order: DateFormat['order'], isReliable = true): DateFormat {
  return { pattern: new RegExp(source, 'gi'), order, isReliable };
}

const US_FORMATS = [
  // 3/14/26, 03-14-2026, 03.14.2026
  createFormat(String.raw`(?<![\d/])(\d\d?) ?/ ?(\d\d?) ?/ ?${YEAR}`, 'mdy'),
  createFormat(String.raw`(?<!\d|\d-)(\d\d?) ?- ?(\d\d?) ?- ?${YEAR}(?!-\d)`, 'mdy'),
  createFormat(String.raw`(?<![\d.$])(\d\d?)\.(\d\d?)\.${YEAR}(?!\.\d)`, 'mdy'),
  // 2026-03-14
  createFormat(String.raw`(?<!\d)(20\d\d)[/.-](\d\d?)[/.-](\d\d?)(?=${TIME}|\D|$)`, 'ymd'),
  // March 14, 2026 and Mar14'26
  createFormat(String.raw`${MONTH}[ ./-]{0,2}${DAY}[ ,.'’"/-]{1,3}${YEAR}(?!\.\d)`, 'mdy'),
  // Mar1426 and Mar 142026, whose separator OCR dropped
  createFormat(String.raw`${MONTH}(?!20\d\d\b(?! ${TIME}))([0-3]\d)${YEAR}`, 'mdy'),
  createFormat(String.raw`${MONTH} ([0-3]?\d)(20\d\d)`, 'mdy'),
  // Mar 14 09:30:00 2026
  createFormat(String.raw`${MONTH} ?${DAY} ?${TIME}(?::\d\d)? ?(?:[a-z]{2,3} )?(20\d\d)`, 'mdy'),
  // 14-Mar-2026
  createFormat(String.raw`(?<![\d:])${DAY}[ /-]?${MONTH}[ ,.'/-]{0,2}${YEAR}(?![,'/] ?\d| 20\d\d)`, 'dmy'),
  // 03/14/26 joined to a preceding number, and with one slash misread
  createFormat(String.raw`(?<=\d)([01]\d)/(\d\d)/${YEAR}`, 'mdy', false),
  createFormat(String.raw`(?<![\d/])(\d\d?)[17 .,]?(\d\d)/${YEAR}(?!/)`, 'mdy', false),
  createFormat(String.raw`(?<![\d/])(\d\d?)/(?!20\d\d\b)(\d\d)[17 .,]?${YEAR}(?!/)`, 'mdy', false),
];
const DAY_FIRST_FORMAT = createFormat(String.raw`(?<![\d/.-])(\d\d?)[/.-](\d\d?)[/.-]${YEAR}`, 'dmy');
const NOISY_DATE_PATTERN = /[\dOoIl]{1,2}\/[\dOoDQIilZSB]{1,2}\/[\dOoIilZSB]{2}(?:[\dOoIilZSB]{2}(?![a-z]))?/g;
const NOISY_NUMBER_PATTERN = /\b(?=[OoIlSB]{0,3}\d)[\dOoIlSB]{2,6}\b/g;

function parseMonth(text: string): number {
  return /^\d+$/.test(text) ? Number(text) : MONTH_KEYS.indexOf(foldSimilarGlyphs(text.slice(0, 3).toLowerCase())) + 1;
}

function matchFormat(text: string, { pattern, order, isReliable }: DateFormat): DateMatch[] {
  // `matchAll` copies the pattern, which is slow, and most rows have no date.
  if (text.search(pattern) < 0) return [];
  return [...text.matchAll(pattern)].flatMap((match) => {
    const [year = '', month = '', day = ''] = ['y', 'm', 'd'].map((part) => match[order.indexOf(part) + 1]);
    const date = createDate(2000 + Number(year.slice(-2)), parseMonth(month), Number(restoreDigits(day)));
    if (!calendarDateSchema.safeParse(date).success) return [];
    return [{ date, isReliable, startIndex: match.index, endIndex: match.index + match[0].length }];
  });
}

/** Lists the complete dates in `text`. A numeric date is month first, and also day first if `allowsDayFirst`. */
export function matchDates(text: string, allowsDayFirst: boolean): DateMatch[] {
  if (!/\d/.test(text)) return [];
  const restoredText = text.replace(NOISY_DATE_PATTERN, restoreDigits).replace(NOISY_NUMBER_PATTERN, restoreDigits);
  const formats = allowsDayFirst ? [...US_FORMATS, DAY_FIRST_FORMAT] : US_FORMATS;
  return formats.flatMap((format) => matchFormat(restoredText, format));
}
