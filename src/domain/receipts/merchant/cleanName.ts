import { PHONE_PATTERN, STREET_SUFFIX_PATTERN } from './addresses';
import { correctTypeWords } from './correctTypeWords';

const VISIT_VERB =
  'shopping|dining|choosing|visiting|eating|coming|stopping|staying|supporting|ordering(?= (from|at|with))';
const WELCOME = String.raw`[wuvh]?e[l1i] ?c[o0](rn|[mnh])[ec] ?(t[o0]|fo\b)`;
const THANKS = String.raw`thanks? ?(you)? ?f[o0]r ?(${VISIT_VERB})(?![.!])( ?(at|with|to|by|from)\b)?`;
const DOING_BUSINESS_AS = String.raw`\bd[/.]?b[/.]?a\b`;
/** The phrases that introduce a trade name. */
const GREETING_PATTERN = new RegExp(
  `^.{0,12}?(${WELCOME}|${THANKS})|^(for )?((${VISIT_VERB}) at|choosing) |^.*(${DOING_BUSINESS_AS}|all of us at )`,
  'i',
);
/** "Store" before a number is a label, except in a name such as "The UPS Store" or "Fernwood General Store". */
const STORE_LABEL = String.raw`(?<!^the \w+ |(general|country|corner|drug|liquor|dollar|thrift) )store`;
const MIN_NAME_LENGTH = 4;

const PREFIX_PATTERNS = [
  GREETING_PATTERN,
  /^(thank you|welcome)[!,.]+ (?=[A-Z])|^(your )?(receipt|invoice) from/i,
  /^(sold by|received by|paid to|from|vendor|seller|(merchant|store|business) name) ?:/i,
  /^(store ?#? ?|# ?|0|\d{5})\d+[ -]+(?=[a-z]{3})/i,
  /^[^\p{L}\d#]+/u,
];
const SUFFIX_PATTERNS = [
  new RegExp(String.raw`(\b(tel|ph|phone)\W*)?${PHONE_PATTERN.source}.*$`, 'i'),
  STREET_SUFFIX_PATTERN,
  / sales (receipt|invoice)$/i,
  /(?<=.{4}) restaurant ?# ?\d{3}.*$/i,
  new RegExp(String.raw`(\b(${STORE_LABEL}|unit|no\.?|location) ?)?#.*$| (${STORE_LABEL}|unit|no\.) ?\d+.*$`, 'i'),
  /[ ,.]+(inc|p?llc|l\.l\.c|llp|ltd|corp)\W*$/i,
];
/** A branch or a number is part of a short name, as in "Pho 888". */
const BRANCH_SUFFIX_PATTERNS = [/( [-–|@] ?|- | \().*$/, /( |(?<=[a-z]))\d{3,}$/i];

export function hasGreeting(text: string): boolean {
  return GREETING_PATTERN.test(text);
}

/** Restores a letter that OCR read as a similar glyph inside a word: "Gri11", "C0FFEE", "DlNER", "BREVV". */
function restoreWord(word: string): string {
  if (/[2-9]/.test(word) || word.replace(/[^a-z]/gi, '').length < 3) return word;
  const isUpperCase = /^[A-Z01l]*[A-Z]{2}[A-Z01l]*$|^[A-Z01]+$/.test(word);
  if (isUpperCase)
    return word
      .replaceAll('0', 'O')
      .replace(/l|(?!^)1/g, 'I')
      .replace(/VV(?![YI])/g, 'W');
  return word
    .replace(/^0/, 'O')
    .replaceAll('0', 'o')
    .replace(/(?!^)1/g, 'l');
}

function removeBranchSuffix(name: string, pattern: RegExp): string {
  const head = name.replace(pattern, '');
  return head.length >= MIN_NAME_LENGTH ? head : name;
}

/** Removes the greeting, store number, phone number, branch, legal form and decoration from a printed name. */
export function cleanName(text: string): string {
  const name = [...PREFIX_PATTERNS, ...SUFFIX_PATTERNS].reduce((result, pattern) => result.replace(pattern, ''), text);
  const restoredName = BRANCH_SUFFIX_PATTERNS.reduce(removeBranchSuffix, name)
    .replace(/[^\p{L}\d]+$/u, '')
    .replace(/^(?:[A-Z] ){3,}[A-Z]$/, (spacedLetters) => spacedLetters.replaceAll(' ', ''))
    .replace(/ ?(['’]) ?(s)\b/gi, '$1$2')
    .replace(/ & ?|& /g, ' & ')
    .replace(/[a-z\d]+/gi, restoreWord);
  return correctTypeWords(restoredName);
}
