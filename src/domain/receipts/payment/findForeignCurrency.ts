const CODES_BY_SYMBOL = {
  '€': 'EUR',
  '£': 'GBP',
  '¥': 'JPY',
  '₹': 'INR',
  '₩': 'KRW',
  '₱': 'PHP',
  '₪': 'ILS',
  '฿': 'THB',
};
const CODES_BY_DOLLAR_PREFIX: Record<string, string> = {
  C: 'CAD',
  CA: 'CAD',
  CDN: 'CAD',
  A: 'AUD',
  AU: 'AUD',
  NZ: 'NZD',
  MX: 'MXN',
  HK: 'HKD',
  R: 'BRL',
};

const CODE =
  '(EUR|GBP|CAD|MXN|AUD|NZD|JPY|CNY|CHF|INR|KRW|SGD|HKD|TWD|SEK|NOK|DKK|PLN|CZK|HUF|BRL|ZAR|AED|ILS|THB|PHP)';
const CODE_PATTERN = new RegExp(`(?<![A-Za-z])${CODE}(?![A-Za-z])`);
const DOLLAR_PREFIX_PATTERN = /(?:^| )([A-Z]{1,3})\$ ?\d/;
const TOTAL_ROW_PATTERN =
  /total|amount|balance|paid|charged|currency|prices|visa|mastercard|summe|betrag|montant|importe/i;
const BARE_AMOUNT_ROW_PATTERN = /^\D{0,5}[\d,.]+[.,]\d\d\D{0,4}$/;
const US_DOLLAR_AMOUNT_PATTERN = /(USD|US\$) ?\$? ?\d|\d ?USD/;

/** Countries whose receipts print a plain "$" or no symbol. Both patterns must match. */
const COUNTRY_RULES: [code: string, taxPattern: RegExp, identifierPattern: RegExp][] = [
  ['CAD', /\b(GST|HST|PST|QST|TPS|TVQ)\b/, /\b[A-Z]\d[A-Z] ?\d[A-Z]\d\b|\d ?RT ?000\d|, ?(ON|BC|AB|QC|MB|SK|NS|NB)\b/],
  ['MXN', /\bI\.?V\.?A\b/, /\bR\.?F\.?C\b|\bpesos\b/i],
  ['AUD', /\bGST\b/, /\bABN\b/],
];

function canBeTotalRow(text: string): boolean {
  return TOTAL_ROW_PATTERN.test(text) || BARE_AMOUNT_ROW_PATTERN.test(text);
}

function findCodeOnTotalRow(text: string): string | undefined {
  return CODE_PATTERN.exec(text)?.[1] ?? CODES_BY_DOLLAR_PREFIX[DOLLAR_PREFIX_PATTERN.exec(text)?.[1] ?? ''];
}

/** OCR sometimes misreads a character as "£" or "€", so a symbol must outnumber "$" and be on a total or repeat. */
function findCodeBySymbol(rows: string[]): string | undefined {
  const listPricedRows = (symbol: string): string[] =>
    rows.filter((text) => text.includes(symbol) && new RegExp(`[${symbol}] ?\\d|\\d ?[${symbol}]`).test(text));
  const dollarRowCount = listPricedRows('$').length;
  return Object.entries(CODES_BY_SYMBOL).find(([symbol]) => {
    const pricedRows = listPricedRows(symbol);
    const isConfirmed = pricedRows.length > 2 || pricedRows.some(canBeTotalRow);
    return isConfirmed && pricedRows.length > dollarRowCount;
  })?.[1];
}

/** Returns the ISO 4217 code of the receipt's currency, or null when it was charged in US dollars. */
export function findForeignCurrency(rows: string[]): string | null {
  const totalRows = rows.filter(canBeTotalRow);
  const explicitCode = totalRows.map(findCodeOnTotalRow).find(Boolean) ?? findCodeBySymbol(rows);
  if (explicitCode) return explicitCode;
  if (totalRows.some((text) => US_DOLLAR_AMOUNT_PATTERN.test(text))) return null;
  const text = rows.join('\n');
  return COUNTRY_RULES.find(([, ...patterns]) => patterns.every((pattern) => pattern.test(text)))?.[0] ?? null;
}
