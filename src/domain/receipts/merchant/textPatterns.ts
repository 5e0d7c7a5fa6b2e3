const STATE =
  'A[LKZR]|C[AOT]|D[EC]|FL|GA|HI|I[DLNA]|K[SY]|LA|M[EDAINSOT]|N[EVHJMYCD]|[O0][HKR]|P[AR]|RI|S[CD]|T[NX]|UT|V[TA]|W[AVIY]';
const STREET_TYPE =
  'st|street|ave?|avenue|blvd|boulevard|rd|road|dr|drive|hwy|highway|pkwy|parkway|ln|lane|way|pike|plaza|plz|pl|sq|ct|court|route|rte|broadway|circle|trail';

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

/** Sites and services that other merchants' receipts advertise. */
export const THIRD_PARTY_PATTERN =
  /^(facebook|instagram|twitter|linkedin|yelp|google|apple$|gmail|yahoo|hotmail|outlook|aol|doordash|grubhub|postmates|uber|toasttab|clover|squareup|stripe|paypal|shopify|quickbooks|intuit)/i;

/** Words that say what kind of business a name belongs to. The longer ones may be joined to another word. */
export const BUSINESS_TYPE_PATTERN = new RegExp(
  [
    'restaurant|ristorante|trattoria|pizz(a|eria)|taqueria|cantina|bistro|brasserie|steakhouse|seafood|cuisine|kitchen',
    'gril+|tavern|brew(ery|ing)|bakery|coffee|caf+[eé]|sushi|burger|buffet|lounge|eatery|noodle|donut|bagel|catering',
    'market|grocery|foods|pharmacy|hardware|lumber|supply|supplies|liquor|boutique|nursery|florist|outlet',
    'car ?wash|automotive|motors|cleaners|printing|plumbing|electric|roofing|landscap|construction|rental|storage',
    'hotel|motel|resort|suites|parking|garage|company|studio|services|associates|consulting|insurance|realty',
    String.raw`\b(bar|gas|pub|deli|diner|bbq|tacos?|inn|mart|shop|shoppe|salon|spa|auto|tires?|house|club|taxi|inc|llc|llp|ltd|corp|co|group)\b`,
  ].join('|'),
  'i',
);

const FIELD_LABEL = [
  'table|tab|store|station|seat|lane|pump|unit|room|location|terminal|register|reg|merchant|host|associate|guests?',
  'bill|check|ticket|trans|date|time|phone|ph|account|member|page|item|sale|purchase|return|refund',
  'paid|cash|visa|debit|credit|total|tax',
].join('|');

/** Field labels and document titles that are printed near the name. */
export const TRANSACTION_TEXT_PATTERN = new RegExp(
  [
    String.raw`^\W*(your )?(date|server|mgr|clerk|operator|employee|order(ed)?|chk|tbl|transaction|tel|telephone|fax|customer|qty|description|amount|sub ?total)(?![a-z])`,
    String.raw`^\W*(${FIELD_LABEL})( ?(no|id|number|name|count|type|date|due|paid|card|sale))*[^a-z\d]*(\d|$)`,
    'receipt|invoice|statement|duplicate|reprint|(customer|merchant|guest) ?copy|(bill(ed)?|ship|sold) ?to|a[nh]ager|cashier',
    String.raw`^\W*(dine.?in|take.?out|carry.?out|drive.?thru|to.?go|for here|eat.?in|pick.?up|delivery|(guest )?folio|welcome( ?to)?)[^a-z]*$`,
    String.raw`\b(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}\.? \d\d?\b`,
    String.raw`\d:\d\d|\d/\d\d?/\d|\d[.,]\d\d\b|[a-z] ?: ?\w`,
  ].join('|'),
  'i',
);

const PROMOTIONAL_WORD_PATTERN =
  /thank|survey|feedback|chance|sweepstake|coupon|please|purchase|shopping$|prices|\b(you|your|we|visit|again|hours)\b/i;
const FUNCTION_WORD_PATTERN =
  /\b(our|us|win|free|save|get|will|with|for|or|is|are|to|this|open|back|see|have|within)\b/i;
const MAX_SHORT_PHRASE_WORD_COUNT = 3;
const MAX_NAME_WORD_COUNT = 7;

const DESCRIPTOR_PATTERN = new RegExp(
  String.raw`${BUSINESS_TYPE_PATTERN.source}|\b(and|the|italian|mexican|chinese|japanese|thai|indian|korean|vietnamese|asian|greek|mediterranean|american|authentic|family|fine|steak|food)\b`,
  'gi',
);

/** True for "Mexican Restaurant" or "Bar & Grill", which describe a business without naming it. */
export function isOnlyBusinessType(text: string): boolean {
  return !/[a-z\d]{2}/i.test(text.replace(DESCRIPTOR_PATTERN, ' '));
}

export function isAddressOrPhone(text: string): boolean {
  return isAddress(text) || PHONE_PATTERN.test(text);
}

function endsWithBusinessType(text: string): boolean {
  return BUSINESS_TYPE_PATTERN.test(/ ([a-z]{3,})$/i.exec(text)?.[1] ?? '');
}

/** True for a street or a city line, but not for a name such as "5th Street Grill". */
export function isAddress(text: string): boolean {
  return ADDRESS_PATTERNS.some((pattern) => pattern.test(text)) && !endsWithBusinessType(text);
}

/** True for the text of a survey, an offer or a slogan. */
export function isSentence(text: string): boolean {
  const wordCount = text.split(' ').length;
  if (wordCount > MAX_NAME_WORD_COUNT || PROMOTIONAL_WORD_PATTERN.test(text)) return true;
  return wordCount > MAX_SHORT_PHRASE_WORD_COUNT && FUNCTION_WORD_PATTERN.test(text) && !endsWithBusinessType(text);
}
