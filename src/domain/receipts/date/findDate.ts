import { type CalendarDate, getYear } from '../../dates/calendarDate';
import { type Candidate, selectCandidate, type Selection, sumWeights } from '../candidates';
import { classifyDateLabel } from './classifyDateLabel';
import { type DateMatch, matchDates } from './matchDates';

const MIN_SCORE = 2;
const REPETITION_WEIGHT = 1;

const WEIGHTS = {
  hasPaymentLabel: 6,
  hasIssueLabel: 3.5,
  hasReliableFormat: 3,
  hasTime: 2,
  endsService: 2,
  hasDateLabel: 1.5,
  isRecent: 1.5,
  followsUnrelatedLabel: -1,
  isSecondary: -1,
  isPrintTime: -3.5,
  hasUnrelatedLabel: -5,
};

const TIME_PATTERN = /\d ?: ?[0-5]\d|\d ?[ap]m\b/i;
const RANGE_CONTINUATION_PATTERN = /^ ?(-|–|to) ?(\d\d?\/|[a-z]{3,9} \d)/i;
const PRECEDING_FIELD_PATTERN = /^.*\d (?=[a-z ]*date)/i;
const MAX_LABEL_LENGTH = 28;
const CARD_PAYMENT_PATTERN = /^(?!.*deposit).*(visa|mastercard|amex|discover|credit card).*\d\.\d\d\)?$/i;
const PREVIOUS_BALANCE_PATTERN =
  /(previous|prior|last|beginning|opening) (balance|bill|statement|amount|charges)|balance forward/i;
/** A browser prints the time in this format before the page's title, or after its title, address or number. */
const BROWSER_TIME = String.raw`\d\d?/\d\d?/\d{2,4}, \d\d?:\d\d ?[AP]M`;
const BROWSER_MARGIN_PATTERN = new RegExp(String.raw`^${BROWSER_TIME} \S|[^:] ${BROWSER_TIME}$`);

type MatchContext = { text: string; previousText: string; today: CalendarDate; citesEarlierPayment: boolean };

/** Returns the text before `match`. The label of a sentence that ends in "on" can begin in `previousText`. */
function getLabel({ startIndex }: DateMatch, text: string, previousText: string): string {
  const precedingText = text.slice(0, startIndex);
  if (/^[a-z].* on $/.test(precedingText)) return `${previousText} ${precedingText}`;
  return precedingText.slice(-MAX_LABEL_LENGTH).replace(PRECEDING_FIELD_PATTERN, '');
}

function scoreMatch(match: DateMatch, { text, previousText, today, citesEarlierPayment }: MatchContext): number {
  const kind = classifyDateLabel(getLabel(match, text, previousText));
  const isPayment = kind === 'payment' || (kind === 'unknown' && CARD_PAYMENT_PATTERN.test(text));
  return sumWeights(WEIGHTS, {
    // On a return, or beside a previous balance, the payment belongs to an earlier transaction.
    hasPaymentLabel: isPayment && !citesEarlierPayment,
    hasIssueLabel: kind === 'issue',
    hasReliableFormat: match.isReliable,
    hasTime: TIME_PATTERN.test(text),
    endsService: kind === 'serviceEnd',
    hasDateLabel: kind === 'date',
    isRecent: getYear(today) - getYear(match.date) <= 1,
    followsUnrelatedLabel: kind === 'unknown' && classifyDateLabel(previousText) === 'unrelated',
    isSecondary: kind === 'secondary' || RANGE_CONTINUATION_PATTERN.test(text.slice(match.endIndex)),
    isPrintTime: BROWSER_MARGIN_PATTERN.test(text),
    hasUnrelatedLabel: kind === 'unrelated',
  });
}

function swapMonthAndDay(date: CalendarDate): string {
  return `${date.slice(0, 4)}-${date.slice(8)}-${date.slice(5, 7)}`;
}

/** Selects the transaction date, which is never after `today`. */
export function findDate(
  rows: string[],
  today: CalendarDate,
  { isForeign = false, isReturn = false }: { isForeign?: boolean; isReturn?: boolean } = {},
): Selection<CalendarDate> {
  const citesEarlierPayment = isReturn || rows.some((text) => PREVIOUS_BALANCE_PATTERN.test(text));
  const scoresByDate = new Map<CalendarDate, number[]>();
  rows.forEach((text, rowIndex) => {
    for (const match of matchDates(text, isForeign).filter(({ date }) => date <= today)) {
      const scores = scoresByDate.get(match.date) ?? [];
      scores.push(scoreMatch(match, { text, previousText: rows[rowIndex - 1] ?? '', today, citesEarlierPayment }));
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
