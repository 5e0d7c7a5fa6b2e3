import type { CalendarDate } from '../../src/domain/dates/calendarDate';
import { formatDecimalCents } from '../../src/domain/money/amounts';
import { drawReceiptImage } from './receiptImage';

type SampleReceipt = { merchant: string; product: string; totalCents: number };

export const SAMPLE_RECEIPTS: SampleReceipt[] = [
  { merchant: 'Harbor Hardware', product: 'Shelf brackets', totalCents: 4_200 },
  { merchant: 'Juniper Cafe', product: '2 lunch specials', totalCents: 3_675 },
  { merchant: 'Paper Trail Supply', product: 'Toner cartridge', totalCents: 11_849 },
];

export function drawSampleReceipt({ merchant, product, totalCents }: SampleReceipt, date: CalendarDate): Uint8Array {
  const subtotalCents = Math.round(totalCents / 1.08);
  return drawReceiptImage([
    merchant,
    '214 Alder Street',
    'Olympia, WA 98501',
    '',
    [`${date.slice(5, 7)}/${date.slice(8)}/${date.slice(0, 4)}`, '10:42 AM'],
    '',
    [product, formatDecimalCents(subtotalCents)],
    '',
    ['Subtotal', formatDecimalCents(subtotalCents)],
    ['Sales tax', formatDecimalCents(totalCents - subtotalCents)],
    ['Total', `$${formatDecimalCents(totalCents)}`],
    ['Visa ****4242', formatDecimalCents(totalCents)],
    '',
    'Thank you',
  ]);
}
