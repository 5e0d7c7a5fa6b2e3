import type { CalendarDate } from '../dates/calendarDate';
import { redactCardNumbers } from '../text/cardNumbers';
import { findDate } from './date/findDate';
import { groupRows, type Row } from './layout/groupRows';
import { prependHeadings } from './layout/prependHeadings';
import { findMerchant } from './merchant/findMerchant';
import { findCardLastFour } from './payment/findCardLastFour';
import { findForeignCurrency } from './payment/findForeignCurrency';
import { isReturnReceipt } from './payment/isReturnReceipt';
import { showsCardNumber } from './payment/showsCardNumber';
import type { ReceiptProposal } from './receiptProposal';
import type { TextLine } from './textLine';
import { findTotal } from './total/findTotal';
import { listAmounts } from './total/listAmounts';

/** Longer than any printed row. It bounds the time that a pattern can take. */
const MAX_ROW_LENGTH = 200;

function normalizeRowText(text: string): string {
  return redactCardNumbers(text)
    .replace(/(?:\s|[._]{3,})+/g, ' ')
    .slice(0, MAX_ROW_LENGTH);
}

function normalizeRow({ text, lines }: Row): Row {
  return { text: normalizeRowText(text), lines: lines.map((line) => ({ ...line, text: normalizeRowText(line.text) })) };
}

/** Reads the receipt whose OCR lines are `pages`. docs/receipt-reading.md describes each step. */
export function parseReceipt(pages: TextLine[][], today: CalendarDate): ReceiptProposal {
  const printedRows = pages.flatMap(groupRows);
  const rows = prependHeadings(printedRows).map(normalizeRow);
  const rowTexts = rows.map((row) => row.text);

  const foreignCurrency = findForeignCurrency(rowTexts);
  const isForeign = foreignCurrency !== null;
  const merchant = findMerchant(rows);
  const amounts = listAmounts(rowTexts);
  const total = findTotal(amounts);
  const isReturn = isReturnReceipt(rowTexts, amounts, total.proposed);
  const date = findDate(rowTexts, today, { isForeign, isReturn });

  return {
    merchant: merchant.proposed,
    date: date.proposed,
    totalCents: isForeign ? null : total.proposed,
    otherMerchants: merchant.runnerUps,
    otherDates: date.runnerUps,
    otherTotalsCents: isForeign ? [] : total.runnerUps,
    cardLastFour: findCardLastFour(rowTexts),
    isReturn,
    foreignCurrency,
    showsCardNumber: showsCardNumber(printedRows.map((row) => row.text)),
  };
}
