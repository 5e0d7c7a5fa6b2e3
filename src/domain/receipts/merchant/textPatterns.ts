import { MONTH_NAMES } from '../../dates/calendarDate';
import { endsWithBusinessType } from './businessTypes';

const LEADING_LABEL = 'date|server|mgr|clerk|operator|employee|order(ed)?|chk|tbl|transaction|tel(ephone)?|fax|qty';
/** These also begin names, such as "Phone Repair", so they count only before a number or alone. */
const AMBIGUOUS_LABEL = [
  'table|tab|store|station|seat|lane|pump|unit|room|location|terminal|register|reg|merchant|host|associate|guests?',
  'bill|check|ticket|trans|time|phone|ph|account|member|customer|page|item|description|sale|purchase|return|refund',
  'paid|cash|visa|debit|credit|amount|(sub ?)?total|tax',
].join('|');
const HEADING = [
  'dine.?in|take.?out|carry.?out|drive.?thru|to.?go|(for )?here|eat.?in|walk.?in|pick.?up|delivery|self.?checkout',
  '(online|phone|mobile) order|(guest )?(folio|check)|sales? (draft|slip)|(credit card )?voucher|(store )?copy',
  'signature|approved|hello|bienvenidos( a)?|claim (check|ticket)|status|(payment|shipping) method',
  String.raw`(\w+ ){1,2}(details|summary|confirmation|info(rmation)?)|\w+ history|original|inbox|\d messages?`,
  'good (morning|afternoon|evening)',
].join('|');
const MONTH = MONTH_NAMES.map((name) => `${name.slice(0, 3)}(${name.slice(3)})?`).join('|');

const LABEL_PATTERNS = [
  new RegExp(String.raw`^\W*(your )?(${LEADING_LABEL})(?![a-z])|(\b|[mhn])a[nh]ager(?!'s)|cashier|statement`, 'i'),
  new RegExp(String.raw`^\W*(${AMBIGUOUS_LABEL})( ?(no|id|number|name|count|type|date|card|sale))*[\W_]*(\d|$)`, 'i'),
];
const TRANSACTION_PATTERNS = [
  new RegExp(String.raw`^\W*(${HEADING}|welcome( ?to)?)[^a-z]*$`, 'i'),
  /receipt|invoice|duplicate|reprint|(customer|merchant|guest) ?copy|(bill(ed)?|ship|sold) ?to/i,
  new RegExp(String.raw`\b(${MONTH})\.? \d\d?\b(?! [a-z])`, 'i'),
  // A time, a date, an amount, or any "label: value"
  /\d:\d\d|\d\/\d\d?\/\d|\d[.,]\d\d\b|[a-z] ?: ?\w/i,
];

const PROMOTIONAL_WORD_PATTERN =
  /thank|survey|feedback|chance|sweepstake|coupon|please|purchase|shopping$| us$|prices|to win|details|refund|sales final|\b(you|your|we|visit|again|hours)\b/i;
const FUNCTION_WORD_PATTERN = /\b(our|us|win|free|save|get|will|with|for|or|is|are|to|this|open|back|see|have)\b/i;
const TAGLINE_PATTERNS = [
  /^(since|est(ablished)?)\b\W*(\d+)?$|^(home of|voted|serving|featuring|specializing|celebrating|our) /i,
  /\b(owned|operated|managed by|division of)\b|\bbest\b.* in |^an? \w+ (company|tradition)$|\w \w+ daily$/i,
];
const MAX_SHORT_PHRASE_WORD_COUNT = 3;
const MAX_NAME_WORD_COUNT = 7;

/** True for the field labels, values and document titles that are printed near the name. */
export function isTransactionText(text: string): boolean {
  if (LABEL_PATTERNS.some((pattern) => pattern.test(text)) && !endsWithBusinessType(text)) return true;
  return TRANSACTION_PATTERNS.some((pattern) => pattern.test(text));
}

/** True for the text of a survey, an offer or a slogan. */
export function isSentence(text: string): boolean {
  const wordCount = text.split(' ').length;
  if (wordCount > MAX_NAME_WORD_COUNT || TAGLINE_PATTERNS.some((pattern) => pattern.test(text))) return true;
  const isPromotional = PROMOTIONAL_WORD_PATTERN.test(text);
  if (wordCount <= MAX_SHORT_PHRASE_WORD_COUNT) return isPromotional && !endsWithBusinessType(text);
  return isPromotional || (FUNCTION_WORD_PATTERN.test(text) && !endsWithBusinessType(text));
}
