import { redactCardNumbers } from '../../text/cardNumbers';

/** The digits under a barcode can pass the Luhn check by chance, but they continue after 16 digits. */
const BARCODE_PATTERN = /(?<!\d)\d{4}(?: \d{4}){3} \d{2,}(?![\d/.,-])/g;

/** True when `rows` contain a full payment card number. */
export function showsCardNumber(rows: string[]): boolean {
  return rows.map((text) => text.replace(BARCODE_PATTERN, '')).some((text) => redactCardNumbers(text) !== text);
}
