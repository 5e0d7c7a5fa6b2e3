import { distance } from 'fastest-levenshtein';
import { restoreLetters } from '../ocrConfusions';

export type LabelKind =
  | 'finalTotal'
  | 'total'
  | 'amountDue'
  | 'payment'
  | 'orderType'
  | 'subtotal'
  | 'tax'
  | 'tip'
  | 'fee'
  | 'discount'
  | 'cash'
  | 'change'
  | 'cashBack'
  | 'informational'
  | 'unknown';

export const TOTAL_KINDS: LabelKind[] = ['finalTotal', 'total', 'amountDue', 'payment'];

// prettier-ignore
const KEYWORDS = [
  'total', 'subtotal', 'balance', 'amount', 'change', 'charge', 'payment', 'gratuity', 'savings', 'credit', 'debit',
];

/** Each pattern is tested against the label without spaces. The first match decides. */
const LABEL_RULES: [LabelKind, RegExp][] = [
  ['informational', /suggest|tipguide|ifyou|points|yeartodate|ytd|(refund|declared)value|minimum|credit(limit|line)/],
  ['informational', /(remaining|available|beg|beginning|end|ending|card|rewards?)bal|balanceforward/],
  ['informational', /(previous|prior|last)(bal|payment|bill|statement)|previous(amount|total|charges)/],
  ['informational', /pastdue|(due|paid)after($|due|jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)/],
  ['informational', /numberof|itemssold|pergal|total(gallons|weight$|miles$)|taxable|eligible/],
  ['cashBack', /cashback/],
  ['change', /^(your|cash|total)?change|changedue|change$|^chng|^cg$/],
  ['finalTotal', /total(incl|taxincl|with|wtax|wtip|(due)?after)|grandtotal|finaltotal|total(amount)?(paid|charged)/],
  ['total', /^totalcharges/],
  ['discount', /saving|saved|yousave|discount|coupon|promo/],
  [
    'subtotal',
    /su?b.?to?t|beforetax|pretax|(items?|merchandise|mdse|food|bar|beverage|parts|labor)total|total(items?|parts|labor)|netsales?/,
  ],
  ['tip', /^(add|added|total|plus|card)?tips?(amount|amt|added|paid|total)?$|gratuit/],
  ['tax', /tax(?!i)|^(vat|gst|hst|tx)$/],
  ['fee', /(?<!cof)fees?$|surcharge|(service|svc|delivery)(charge|chg)|shipping|freight/],
  ['cash', /cash(?!less|ier|ew|mere)|^(total|amount|amt)?tender/],
  [
    'amountDue',
    /(amount|amt|total|balance|bal|payment)due|balance|^bal$|^due$|pleasepay|paythis|(?<!ways)topay|youowe/,
  ],
  ['total', /total|^(tot|tl)$|^totl|ttl$/],
  [
    'payment',
    /visa|master|amex|americanexpress|discover|credit|debit|^mc|card$|tend$|cashless|(apple|google)pay|paypal/,
  ],
  [
    'payment',
    /amount|^amt|amt$|payment|paid|purchase|sale$|^charged?$|^(net|new|current)charges?$|^usd$|approved|^refund/,
  ],
  ['orderType', /^(dinein|eatin|takeout|carryout|togo|drivethru|forhere)$/],
];

function correctWord(word: string): string {
  if (word.length < 4 || KEYWORDS.includes(word)) return word;
  return KEYWORDS.find((keyword) => distance(word, keyword) <= (keyword.length >= 8 ? 2 : 1)) ?? word;
}

function findKind(label: string): LabelKind | undefined {
  return LABEL_RULES.find(([, pattern]) => pattern.test(label))?.[0];
}

/** Classifies the text beside an amount. It tolerates misread characters and missing or extra spaces. */
export function classifyLabel(text: string): LabelKind {
  const words = (text.toLowerCase().match(/[a-z\d]+/g) ?? [])
    .map((word) => word.replace(/\d{3,}|x{3,}/g, ''))
    .filter((word) => /[a-z]/.test(word))
    .map(restoreLetters);
  if (words.length === 0) return 'unknown';
  return findKind(words.map(correctWord).join('')) ?? findKind(correctWord(words.join(''))) ?? 'unknown';
}
