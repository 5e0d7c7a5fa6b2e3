const ISSUER_PATTERNS = [
  /^4(\d{12}|\d{15}|\d{18})$/, // Visa
  /^(5[1-5]\d\d|222[1-9]|22[3-9]\d|2[3-6]\d\d|27[01]\d|2720)\d{12}$/, // Mastercard
  /^3[47]\d{13}$/, // American Express
  /^(6011|64[4-9]\d|6[25]\d\d)\d{12,15}$/, // Discover, UnionPay
  /^35(2[89]|[3-8]\d)\d{12,15}$/, // JCB
  /^3(0[0-5]|[689]\d)\d{11}$/, // Diners Club
];
const MAX_GROUP_COUNT = 5;
/** The group lengths of a printed card number. An 8 is two groups whose space OCR has missed. */
const GROUP_LAYOUT_PATTERN = /^(\d+|[48](-[48])+|(4-){3,4}[1-3]|4-6-[45])$/;
/** At least 13 digits with short separators. A run ends before an amount or an ISO date. */
const DIGIT_RUN_PATTERN = /\d(?:(?:[\s._\u2010-\u2014-]{1,3}(?!\d{1,8}\.\d\d\b|\d{4}-\d\d-\d\d\b))?\d){12,}/g;

/** Returns "•••• 1234". It is never longer than `numberText`, so a redacted field stays within its length limit. */
export function maskNumber(numberText: string): string {
  return `•••• ${numberText.replace(/\D/g, '').slice(-4)}`.slice(-numberText.length);
}

function passesLuhnCheck(digits: string): boolean {
  const checksum = [...digits].reverse().reduce((sum, digit, index) => {
    const weighted = Number(digit) * (index % 2 === 0 ? 1 : 2);
    return sum + (weighted > 9 ? weighted - 9 : weighted);
  }, 0);
  return checksum % 10 === 0;
}

function isCardNumber(groups: string[]): boolean {
  // One in ten numbers passes the Luhn check, so the layout is what excludes order numbers and adjacent phone numbers.
  if (!GROUP_LAYOUT_PATTERN.test(groups.map((group) => group.length).join('-'))) return false;
  const digits = groups.join('');
  return ISSUER_PATTERNS.some((pattern) => pattern.test(digits)) && passesLuhnCheck(digits);
}

/** Returns how many of the leading `groups` form a card number, or 0. */
function countCardNumberGroups(groups: string[]): number {
  return groups.findLastIndex((_, index) => isCardNumber(groups.slice(0, index + 1))) + 1;
}

// A run can hold other numbers beside the card number, such as an expiry date.
function redactDigitRun(run: string): string {
  const groups = run.split(/\D+/);
  const separators = run.match(/\D+/g) ?? [];
  let output = '';
  let index = 0;
  while (index < groups.length) {
    const groupCount = countCardNumberGroups(groups.slice(index, index + MAX_GROUP_COUNT));
    const cardDigits = groups.slice(index, index + groupCount).join('');
    output += groupCount > 0 ? maskNumber(cardDigits) : groups[index];
    index += Math.max(groupCount, 1);
    output += separators[index - 1] ?? '';
  }
  return output;
}

/** Reduces every card number in `text` to its last four digits. */
export function redactCardNumbers(text: string): string {
  return text.replace(DIGIT_RUN_PATTERN, redactDigitRun);
}
