const GREETING_PATTERN =
  /^.{0,12}?([wuvh]e[l1i] ?c[o0][mn]e ?t[o0]|thanks? ?(you)? ?f[o0]r ?(shopping|dining|choosing|visiting|eating|coming|stopping|staying)( ?(at|with|to|by)\b)?)/i;
const STORE_NUMBER_PATTERN =
  /(\b(store|unit|no\.?|location) ?)?#.*$|\b(store|unit|no\.) ?\d+.*$|( |(?<=[a-z]{4}))\d{3,}$/i;
const LOCATION_SUFFIX_PATTERN = / [-–|@] .*$| \(.*$/;
const LEGAL_SUFFIX_PATTERN = /[ ,.]+(inc|llc|l\.l\.c|ltd|corp)\W*$/i;

export function hasGreeting(text: string): boolean {
  return GREETING_PATTERN.test(text);
}

/** Restores a letter that OCR read as 0 or 1 inside a word: "Gri11", "C0FFEE". */
function restoreWord(word: string): string {
  if (/[2-9]/.test(word) || word.replace(/[^a-z]/gi, '').length < 3) return word;
  const isUpperCase = word === word.toUpperCase();
  return word
    .replace(/^0/, 'O')
    .replace(/0/g, isUpperCase ? 'O' : 'o')
    .replace(/(?!^)1/g, isUpperCase ? 'I' : 'l');
}

/** Removes the greeting, store number, location, legal form and decoration from a printed name. */
export function cleanName(text: string): string {
  return text
    .replace(GREETING_PATTERN, '')
    .replace(/^(your )?(receipt|invoice) from|^(sold by|from|vendor|seller) ?:/i, '')
    .replace(/^[^\p{L}\d]+/u, '')
    .replace(STORE_NUMBER_PATTERN, '')
    .replace(LOCATION_SUFFIX_PATTERN, '')
    .replace(LEGAL_SUFFIX_PATTERN, '')
    .replace(/[^\p{L}\d]+$/u, '')
    .replace(/ ?(['’]) ?(s)\b/gi, '$1$2')
    .replace(/ & ?|& /g, ' & ')
    .replace(/[a-z\d]+/gi, restoreWord);
}
