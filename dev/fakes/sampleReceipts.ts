import type { CalendarDate } from '../../src/domain/dates/calendarDate';
import { formatDecimalCents } from '../../src/domain/money/amounts';
import { drawReceiptImage } from './receiptImage';

type SampleReceipt = { merchant: string; product: string; totalCents: number };

export const SAMPLE_RECEIPTS: SampleReceipt[] = [
  { merchant: 'Harbor Hardware', product: 'Shelf brackets', totalCents: 4_200 },
  { merchant: 'Juniper Cafe', product: '2 lunch specials', totalCents: 3_675 },
  { merchant: 'Paper Trail Supply', product: 'Toner cartridge', totalCents: 11_849 },
];

function formatPrintedDate(date: CalendarDate): string {
  return `${date.slice(5, 7)}/${date.slice(8)}/${date.slice(0, 4)}`;
}

export function drawSampleReceipt({ merchant, product, totalCents }: SampleReceipt, date: CalendarDate): Uint8Array {
  const subtotalCents = Math.round(totalCents / 1.08);
  return drawReceiptImage([
    merchant,
    '214 Alder Street',
    'Olympia, WA 98501',
    '',
    [formatPrintedDate(date), '10:42 AM'],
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

/** The total is on the second page. */
export function drawTwoPageInvoice(date: CalendarDate): Uint8Array[] {
  return [
    drawReceiptImage([
      'Summit Print Shop',
      '88 Cedar Avenue',
      'Olympia, WA 98501',
      '',
      ['Date', formatPrintedDate(date)],
      '',
      ['500 flyers', '140.00'],
      ['2 banners', '110.00'],
      '',
      'Page 1 of 2',
    ]),
    drawReceiptImage([
      '',
      ['Subtotal', '250.00'],
      ['Sales tax', '20.00'],
      ['Total', '$270.00'],
      ['Visa ****4242', '270.00'],
      '',
      '',
      'Thank you',
      '',
      'Page 2 of 2',
    ]),
  ];
}

export function drawSampleBusinessCard(): Uint8Array {
  return drawReceiptImage([
    'Dana Whitfield',
    'Account Manager',
    'Evergreen Mills LLC',
    '',
    '360-555-0142',
    'dana@evergreenmills.example',
  ]);
}
