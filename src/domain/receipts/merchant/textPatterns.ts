const STATE =
  'A[LKZR]|C[AOT]|D[EC]|FL|GA|HI|I[DLNA]|K[SY]|LA|M[EDAINSOT]|N[EVHJMYCD]|[O0][HKR]|P[AR]|RI|S[CD]|T[NX]|UT|V[TA]|W[AVIY]';
const STREET_TYPE =
  'st|street|ave?|avenue|blvd|boulevard|rd|road|dr|drive|hwy|highway|pkwy|parkway|ln|lane|way|pike|plaza|pl|ct|court|route|rte|broadway|circle|trail';

const ADDRESS_PATTERNS = [
  new RegExp(String.raw`^\W?\d.*\b(${STREET_TYPE})\b`, 'i'),
  /^\d{2,}.*(street|ave|avenue|blvd|road|rd|drive|hwy|pkwy|st|dr)\.?$|^\d{3,5} ?[a-z]+\.? [a-z\d]/i,
  /\b(suite|ste)\b\W*\w|\bp\.? ?o\.? box\b|\b(blvd|pkwy|hwy|ave|rd)\.?$/i,
  new RegExp(
    String.raw`(${STATE})[ .,]{0,3}\d{5}(-\d{4})?$|\b(${STATE})[ .,]{1,3}\d{5}|[a-z]{3} ?, ?(${STATE})\.?$`,
    'i',
  ),
  /[a-z], ?[a-z ]{2,14}[ ,.]{1,2}\d{5}\b/i,
];

export const PHONE_PATTERN = /(?<!\d)\(? ?\d{3} ?[)/.-]{0,2} ?\d{3} ?[.-]? ?\d{4}(?!\d)/;
export const WEB_ADDRESS_PATTERN = /www|https?:|@\w|\. ?(com|net|org|biz)\b/i;

/** Words that say what kind of business a name belongs to. The longer ones may be joined to another word. */
export const BUSINESS_TYPE_PATTERN = new RegExp(
  [
    'restaurant|ristorante|trattoria|pizz(a|eria)|taqueria|cantina|bistro|brasserie|steakhouse|seafood|cuisine|kitchen',
    'gril+|tavern|brew(ery|ing)|bakery|coffee|caf+[eé]|sushi|burger|buffet|lounge|eatery|noodle|donut|bagel|catering',
    'market|grocery|foods|pharmacy|hardware|lumber|supply|supplies|liquor|boutique|nursery|florist|outlet',
    'car ?wash|automotive|motors|cleaners|printing|plumbing|electric|roofing|landscap|construction|rental|storage',
    'hotel|motel|resort|suites|parking|garage|company|studio|services|associates|consulting|insurance|realty',
    String.raw`\b(bar|pub|deli|diner|bbq|tacos?|inn|mart|shop|shoppe|salon|spa|auto|tires?|house|club|taxi|inc|llc|llp|ltd|corp|co|group)\b`,
  ].join('|'),
  'i',
);

/** Field labels and document titles that are printed near the name. */
export const TRANSACTION_TEXT_PATTERN = new RegExp(
  [
    String.raw`^\W*(your )?(server|cashier|manager|mgr|host|clerk|operator|employee|associate|guests?|order(ed)?|check|chk|tbl|ticket|trans(action)?|terminal|merchant|register|reg|date|time|tel|telephone|phone|ph|fax|customer|account|member|page|qty|item|description|amount|sale|purchase|return|refund|paid|cash|visa|debit|credit|sub ?total|total|tax)(?![a-z])`,
    String.raw`^\W*(table|tab|store|station|seat|lane|pump|unit|room|location|bill)\W*(no|id|number)?\W*(\d|$)`,
    'receipt|invoice|statement|folio|duplicate|reprint|(customer|merchant|guest) ?copy|(bill(ed)?|ship|sold) ?to|manager|cashier',
    String.raw`dine.?in\b|take.?out|carry.?out|drive.?thru|^\W*(to.?go|for here|eat.?in|pick.?up|delivery|welcome( ?to)?)\W*$`,
    String.raw`\d:\d\d|\d/\d\d?/\d|\d[.,]\d\d\b|[a-z] ?: ?\w`,
  ].join('|'),
  'i',
);

/** Words of surveys, offers and greetings, which are rare in a name. */
export const SENTENCE_PATTERN =
  /thank|survey|feedback|chance|sweepstake|coupon|please|purchase|experience|everyday|prices|\b(you|your|our|we|us|win|visit|free|save|get|will|with|for|is|are|to|this|open|hours|back|see|code|days|within)\b/i;

export function isAddress(text: string): boolean {
  return ADDRESS_PATTERNS.some((pattern) => pattern.test(text));
}
