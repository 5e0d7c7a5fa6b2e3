import { findKnownMerchant } from '../../merchants/knownMerchants';
import { MAX_LINE_LENGTH } from '../../records/recordMetadata';

/** What banks and payment processors put before the name. They are removed in this order. */
const PREFIX_PATTERNS = [
  /^[a-z ]{0,30}authorized on \d\d\/\d\d /i,
  /^((pos|ach|debit|dbt|crd|card|checkcard|check card|visa|recurring|purchase|electronic withdrawal)[ :-]+)+(\d\d\/?\d\d )?/i,
  /^orig co name: ?/i,
  /^zelle (payment |transfer )?(to|from) /i,
  /^(aplpay|gglpay) /i,
  /^(sq|squ|tst|pp|paypal|sp|py|in|dd|ic|wpy|clv|fs|ckc|bt|spo|par) ?\* ?/i,
  /^sp /i,
];

/** Where the name ends: an asterisk, a store, phone or reference number, or a field of an ACH entry. */
const NAME_END_PATTERN =
  / ?\*| ?•| (store |no\.? ?)?#| (store )?\S*\d\S*\d|\d{4}| (des|id|indn|(orig|ppd|ccd|web|co) id):/i;

const STATE_SUFFIX_PATTERN =
  / (A[KLRZ]|C[AT]|D[CE]|FL|GA|HI|I[ADLN]|K[SY]|LA|M[ADEINOST]|N[CDEHJMVY]|O[HKR]|PA|RI|S[CD]|T[NX]|UT|V[AT]|W[AIVY])$/;
// CO is absent above, because it is more often "Company".
const CITY_SUFFIX_PATTERN =
  / ((san|santa|los|las|new|fort|ft|saint|st|el|palo|salt lake) \S+|\S+ (city|beach|view)|\S+)$/i;
const LEGAL_SUFFIX_PATTERN = /,? (inc|llc|ltd|corp)\.?$/i;
const CHECK_PATTERN = /^check (no\.? ?|# ?)?(\d{1,6})\b/i;

function removeCityAndState(name: string): string {
  if (!STATE_SUFFIX_PATTERN.test(name) || name.split(' ').length < 3) return name;
  return name.replace(STATE_SUFFIX_PATTERN, '').replace(CITY_SUFFIX_PATTERN, '');
}

/** A word without a vowel, such as "BBQ", stays in capitals. */
function convertToTitleCase(name: string): string {
  return name.replace(/[^\s/&-]+/g, (word) =>
    /[AEIOUY]/.test(word) && word !== 'ATM' ? word.charAt(0) + word.slice(1).toLowerCase() : word,
  );
}

/**
 * Reduces a bank's description to the merchant: "SQ *BLUE BOTTLE 0423 OAKLAND CA" is "Blue Bottle". The result holds no
 * account or reference number.
 */
export function cleanMerchantName(description: string): string {
  const checkNumber = CHECK_PATTERN.exec(description)?.[2];
  if (checkNumber) return `Check ${checkNumber}`;

  const text = PREFIX_PATTERNS.reduce(
    (remainder, pattern) => remainder.replace(pattern, '') || remainder,
    description.slice(0, MAX_LINE_LENGTH),
  ).replace(/^(\d[\d-]{4,}( |$))+/, '');

  // The search starts at the second character, so that "7-Eleven" and "1800 Flowers" keep their first word.
  const nameLength = text.slice(1).search(NAME_END_PATTERN) + 1;
  const name = removeCityAndState(nameLength > 0 ? text.slice(0, nameLength) : text)
    .replace(LEGAL_SUFFIX_PATTERN, '')
    .replace(/[\s,:;-]+$/, '');
  return findKnownMerchant(text)?.name ?? (name === name.toUpperCase() ? convertToTitleCase(name) : name);
}
