import { type CalendarDate, calendarDateSchema, createDate } from '../dates/calendarDate';
import { parseAmount } from '../money/amounts';
import { redactCardNumbers } from '../text/cardNumbers';
import { buildRows } from './buildRows';
import { MAX_MERCHANT_LENGTH, type ReceiptProposal } from './receiptProposal';
import type { TextLine } from './textLine';

const HEADER_ROW_COUNT = 5;
const US_DATE_PATTERN = /(?<!\d)(\d{1,2})[/-](\d{1,2})[/-](?:20)?(\d\d)/g;
const AMOUNT_PATTERN = /\d[\d,]*\.\d\d(?!\d)/g;
const TOTAL_LABEL_PATTERN = /total|balance|amount due/i;
const PARTIAL_TOTAL_PATTERN = /sub\W*total|tax|sav(ed|ing)|discount|tender/i;

function findMerchant(rows: string[]): string | null {
  const names = rows.slice(0, HEADER_ROW_COUNT).map((row) => row.replace(/^welcome( to)?|#\s*\d+$/gi, '').trim());
  return names.find((name) => /^\D*\p{L}{3}/u.test(name)) ?? null;
}

function findDate(rows: string[], today: CalendarDate): CalendarDate | null {
  const dates = [...rows.join('\n').matchAll(US_DATE_PATTERN)].map(([, month, day, year]) =>
    createDate(2000 + Number(year), Number(month), Number(day)),
  );
  return dates.find((date) => calendarDateSchema.safeParse(date).success && date <= today) ?? null;
}

function findTotalCents(rows: string[]): number | null {
  const amounts = rows
    .filter((row) => TOTAL_LABEL_PATTERN.test(row) && !PARTIAL_TOTAL_PATTERN.test(row))
    .map((row) => parseAmount(row.match(AMOUNT_PATTERN)?.at(-1) ?? ''))
    .flatMap((result) => (result.isValid ? [result.value] : []));
  return amounts.length > 0 ? Math.max(...amounts) : null;
}

/** Proposes the merchant, date and total of the receipt whose OCR lines are `pages`. */
export function parseReceipt(pages: TextLine[][], today: CalendarDate): ReceiptProposal {
  const rows = pages.flatMap(buildRows);
  const text = rows.join('\n');
  const foreignCurrency = /€|\bEUR\b/.test(text) ? 'EUR' : null;
  return {
    merchant: findMerchant(rows)?.slice(0, MAX_MERCHANT_LENGTH) ?? null,
    date: findDate(rows, today),
    totalCents: foreignCurrency ? null : findTotalCents(rows),
    otherMerchants: [],
    otherDates: [],
    otherTotalsCents: [],
    cardLastFour: /[*X]{4} ?(\d{4})/.exec(text)?.[1] ?? null,
    isReturn: /refund total|total refund/i.test(text),
    foreignCurrency,
    showsCardNumber: redactCardNumbers(text) !== text,
  };
}
