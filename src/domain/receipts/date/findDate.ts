import { type CalendarDate, getYear } from '../../dates/calendarDate';
import { type Candidate, selectCandidate, type Selection, sumWeights } from '../candidates';
import { type DateMatch, matchDates } from './matchDates';

const MIN_SCORE = 2;
const REPETITION_WEIGHT = 1;

const WEIGHTS = {
  hasReliableFormat: 3,
  hasTime: 2,
  hasDateLabel: 1.5,
  hasPaymentLabel: 2,
  isRecent: 1.5,
  hasUnrelatedLabel: -5,
  followsUnrelatedLabel: -1,
  isServiceDate: -2,
};

const TIME_PATTERN = /\d ?: ?[0-5]\d|\d ?[ap]m\b/i;
const DATE_LABEL_PATTERN = /date|ordered|placed|issued/i;
const PAYMENT_LABEL_PATTERN = /paid|payment date|charged|depart|check.?out/i;
const UNRELATED_LABEL_PATTERN =
  /\bexp\b|expir|valid|until|through|(?<!drive.?)thru|before|\bby\W*$|\bdue\b|\bends?\b|birth|\bdob\b|since|next|renew|policy|redeem/i;
const SERVICE_LABEL_PATTERN = /arriv|check.?in|period|deliver|ship|orig|\d ?(-|–|to) ?$/i;
const RANGE_CONTINUATION_PATTERN = /^ ?(-|–|to) ?(\d\d?\/|[a-z]{3,9} \d)/i;
const PRECEDING_FIELD_PATTERN = /^.*\d (?=[a-z ]*date)/i;
const MAX_LABEL_LENGTH = 28;

function scoreMatch(match: DateMatch, text: string, previousText: string, today: CalendarDate): number {
  const label = text
    .slice(Math.max(0, match.startIndex - MAX_LABEL_LENGTH), match.startIndex)
    .replace(PRECEDING_FIELD_PATTERN, '');
  return sumWeights(WEIGHTS, {
    hasReliableFormat: match.isReliable,
    hasTime: TIME_PATTERN.test(text),
    hasDateLabel: DATE_LABEL_PATTERN.test(label),
    hasPaymentLabel: PAYMENT_LABEL_PATTERN.test(label),
    isRecent: getYear(today) - getYear(match.date) <= 1,
    hasUnrelatedLabel: UNRELATED_LABEL_PATTERN.test(label),
    followsUnrelatedLabel: UNRELATED_LABEL_PATTERN.test(previousText),
    isServiceDate: SERVICE_LABEL_PATTERN.test(label) || RANGE_CONTINUATION_PATTERN.test(text.slice(match.endIndex)),
  });
}

function swapMonthAndDay(date: CalendarDate): string {
  return `${date.slice(0, 4)}-${date.slice(8)}-${date.slice(5, 7)}`;
}

/** Selects the transaction date, which is never after `today`. */
export function findDate(rows: string[], today: CalendarDate, isForeign: boolean): Selection<CalendarDate> {
  const scoresByDate = new Map<CalendarDate, number[]>();
  rows.forEach((text, rowIndex) => {
    for (const match of matchDates(text, isForeign).filter(({ date }) => date <= today)) {
      const scores = scoresByDate.get(match.date) ?? [];
      scores.push(scoreMatch(match, text, rows[rowIndex - 1] ?? '', today));
      scoresByDate.set(match.date, scores);
    }
  });
  const candidates = [...scoresByDate].map(([value, scores]): Candidate<CalendarDate> => ({
    value,
    score: Math.max(...new Set(scores)) + (scores.length > 1 ? REPETITION_WEIGHT : 0),
  }));

  const selection = selectCandidate(candidates, MIN_SCORE);
  // Abroad, 03/04 can be either March 4 or April 3, so both are only offered.
  const isAmbiguous = isForeign && selection.runnerUps.some((date) => swapMonthAndDay(date) === selection.proposed);
  return isAmbiguous ? selectCandidate(candidates, Infinity) : selection;
}
