import { MAX_AMOUNT_CENTS } from '../../money/amounts';

export type DecimalSeparator = '.' | ',';

const UNIT_PATTERN = /US ?\$|USD|\$|dollars?|\bmi(les?)?\b/gi;
const UNSIGNED_NUMBER_PATTERNS = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[,' ]\d{3})+)(?:\.(\d*))?(e[+-]?\d+)?$/i,
  ',': /^(\d*|[1-9]\d{0,2}(?:[.' ]\d{3})+)(?:,(\d*))?(e[+-]?\d+)?$/i,
};

/** Spreadsheets save 12.34 as 12.3400000000001. A larger remainder is a fraction of a cent. */
const CENT_TOLERANCE = 1e-4;

const CURRENCY_BY_SYMBOL: Record<string, string> = {
  '€': 'EUR',
  '£': 'GBP',
  '¥': 'JPY',
  '₹': 'INR',
  C$: 'CAD',
  CA$: 'CAD',
  A$: 'AUD',
  AU$: 'AUD',
  MX$: 'MXN',
};

const CURRENCY_NAMES: Record<string, string> = {
  AUD: 'Australian dollars',
  CAD: 'Canadian dollars',
  CHF: 'Swiss francs',
  CNY: 'Chinese yuan',
  EUR: 'euros',
  GBP: 'British pounds',
  INR: 'Indian rupees',
  JPY: 'Japanese yen',
  MXN: 'Mexican pesos',
  NZD: 'New Zealand dollars',
};

/** A comma is the decimal separator only when no cell has a period in that position. */
export function detectDecimalSeparator(cells: string[]): DecimalSeparator {
  const hasDecimalComma = cells.some((cell) => /\d,\d{1,2}\D*$/.test(cell));
  return hasDecimalComma && !cells.some((cell) => /\.\d{1,2}\D*$/.test(cell)) ? ',' : '.';
}

/** Parses "$1,234.56", "(12.00)", "12.00-" or "8.5 mi". Returns null for anything else. */
export function parseNumberCell(cell: string, decimalSeparator: DecimalSeparator): number | null {
  const text = cell.normalize('NFKC').replace(UNIT_PATTERN, '').replace(/[−–—]/g, '-').trim();
  const negativeMatch = /^\((.*)\)$/.exec(text) ?? /^-(.*)$/.exec(text) ?? /^(.*)-$/.exec(text);
  const unsignedText = (negativeMatch?.[1] ?? text.replace(/^\+/, '')).trim();

  const [, whole = '', fraction = '', exponent = ''] =
    UNSIGNED_NUMBER_PATTERNS[decimalSeparator].exec(unsignedText) ?? [];
  if (whole === '' && fraction === '') return null;
  const magnitude = Number(`${whole.replace(/\D/g, '')}.${fraction}${exponent}`);
  return negativeMatch && magnitude !== 0 ? -magnitude : magnitude;
}

/** Parses a signed amount to cents. Returns null unless it is a whole number of cents within the app's limit. */
export function parseCentsCell(cell: string, decimalSeparator: DecimalSeparator): number | null {
  const dollars = parseNumberCell(cell, decimalSeparator);
  if (dollars === null) return null;
  const cents = Math.round(dollars * 100);
  return Math.abs(dollars * 100 - cents) < CENT_TOLERANCE && Math.abs(cents) <= MAX_AMOUNT_CENTS ? cents : null;
}

/** True for an empty cell, and for the dash that accounting formats print for zero. */
export function isBlankNumberCell(cell: string): boolean {
  return /^[$ –—-]*$/.test(cell);
}

/** Returns the code of a currency other than US dollars that an amount or its header names, or null. */
export function findForeignCurrency(text: string): string | null {
  const tokens = text.toUpperCase().match(/[A-Z]+\$?|[€£¥₹]/g) ?? [];
  return tokens.map((token) => CURRENCY_BY_SYMBOL[token] ?? token).find((code) => code in CURRENCY_NAMES) ?? null;
}

/** Returns the currency in the cell of a currency column, or null when it is empty or US dollars. */
export function parseForeignCurrencyCell(cell: string): string | null {
  if (/^(USD?)?(DOLLARS?)?$/.test(cell.normalize('NFKC').toUpperCase().replace(/[$. ]/g, ''))) return null;
  return findForeignCurrency(cell) ?? cell.toUpperCase();
}

/** "Canadian dollars (CAD)" */
export function formatCurrencyName(currencyCode: string): string {
  const name = CURRENCY_NAMES[currencyCode];
  return name ? `${name} (${currencyCode})` : currencyCode;
}
