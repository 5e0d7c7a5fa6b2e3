import { maskNumber, redactCardNumbers } from './cardNumbers';

// A tax ID or an account number has no checksum, so only its label distinguishes it from an invoice number.
const TAX_ID_LABEL = /ssn|f?ein|i?tin|social security|tax(?:payer)?[ _-]?id|(?:employer|taxpayer) identification/;
const TAX_ID = /\d{2}[ -]?\d{7}|\d{3}[ -]\d{2}[ -]\d{4}/;
const ACCOUNT_LABEL = /account|acct|a\/c|checking|chk|savings/;
const ACCOUNT_NUMBER = /\d{4}(?: \d{4}){1,3}(?: \d{1,3})?|\d(?:-?\d){7,}/;

const LABEL_SUFFIX = /(?:[\s.:#_-]|number|num|no|is){0,8}/;
/** Fails where the digits continue, as those of an amount or a date do. */
const NUMBER_END = /(?![.,/-]?\d)/;

/** The pattern captures the label with its suffix, then the number. */
function buildLabelledPattern(label: RegExp, number: RegExp): RegExp {
  return new RegExp(
    `(?<![a-z])((?:${label.source})${LABEL_SUFFIX.source})(${number.source})${NUMBER_END.source}`,
    'gi',
  );
}

const LABELLED_TAX_ID_PATTERN = buildLabelledPattern(TAX_ID_LABEL, TAX_ID);
const LABELLED_ACCOUNT_PATTERN = buildLabelledPattern(ACCOUNT_LABEL, ACCOUNT_NUMBER);
const DATE_OR_PHONE_PATTERN = /^(\d{4}-\d\d-\d\d|\d\d-\d\d-\d{4}|20\d\d[ -]20\d\d|(1-)?\d{3}-\d{3}-\d{4})$/;

/** The layout of a Social Security number needs no label. The first group is a label that says otherwise. */
const SSN_PATTERN =
  /(\b(?:invoice|inv|order|po|ref|receipt|part|item|sku)\b\D{0,10})?(?<![\d-])\d{3}-\d\d-\d{4}(?!-?\d)/gi;

/** Every number that is redacted has four adjacent digits. */
const CANDIDATE_PATTERN = /\d{4}/;

// Identifiers, paths and hashes can pass the Luhn check by chance, and must never be altered.
const MACHINE_FIELD_PATTERN = /^id$|Ids?$|Path$|Uri$|[sS]ha256$/;

function maskLabelledNumber(match: string, label: string, numberText: string): string {
  return DATE_OR_PHONE_PATTERN.test(numberText) ? match : label + maskNumber(numberText);
}

function redactText(text: string): string {
  if (!CANDIDATE_PATTERN.test(text)) return text;
  return redactCardNumbers(text)
    .replace(LABELLED_TAX_ID_PATTERN, maskLabelledNumber)
    .replace(LABELLED_ACCOUNT_PATTERN, maskLabelledNumber)
    .replace(SSN_PATTERN, (match, otherLabel?: string) => (otherLabel ? match : maskNumber(match)));
}

/**
 * Reduces the card numbers, tax IDs and account numbers in every free-text string of the JSON-compatible `value` to
 * their last four digits.
 */
export function redactSensitiveNumbers<Value>(value: Value): Value {
  if (typeof value === 'string') return redactText(value) as Value;
  if (Array.isArray(value)) return value.map(redactSensitiveNumbers) as Value;
  if (typeof value !== 'object' || value === null) return value;
  const entries = Object.entries(value).map(([field, fieldValue]) => [
    field,
    MACHINE_FIELD_PATTERN.test(field) ? fieldValue : redactSensitiveNumbers(fieldValue),
  ]);
  return Object.fromEntries(entries) as Value;
}
