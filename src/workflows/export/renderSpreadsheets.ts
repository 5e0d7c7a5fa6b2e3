import { unparse } from 'papaparse';
import writeXlsxFile, { type Row } from 'write-excel-file/universal-single-thread';
import { ITEM_KIND_NAMES } from '../../domain/items/item';
import { formatDecimalCents } from '../../domain/money/amounts';
import { formatLine } from '../../domain/tax/scheduleC';
import type { BusinessContent } from './loadPackageContent';

const BYTE_ORDER_MARK = '\ufeff';

export async function renderWorkbook(contents: BusinessContent[]): Promise<Uint8Array> {
  const header = ['Business', 'Date', 'Kind', 'Merchant', 'Category', 'Schedule C', 'Amount', 'Receipts'];
  const rows = contents.flatMap(({ business, report, entries }) =>
    entries.map((entry): Row => [
      business.name,
      { value: new Date(`${entry.date}T00:00:00Z`), format: 'mm/dd/yyyy' },
      ITEM_KIND_NAMES[entry.kind],
      entry.merchant,
      entry.category.name,
      formatLine(entry.category.lineId, report.taxYear),
      { value: entry.amountCents / 100, format: '$#,##0.00' },
      entry.receipts.map((receipt) => receipt.packagePath).join(', '),
    ]),
  );
  const options = { sheet: 'Ledger', stickyRowsCount: 1, columns: header.map(() => ({ width: 24 })) };
  return new Uint8Array(await writeXlsxFile([header, ...rows], options).toArrayBuffer());
}

export function renderMileageLog(contents: BusinessContent[]): string {
  const header = ['Business', 'Date', 'From', 'To', 'Purpose', 'Miles', 'Value'];
  const rows = contents.flatMap(({ business, trips }) =>
    trips.map((trip) => [
      business.name,
      trip.date,
      trip.startLabel,
      trip.endLabel,
      trip.purpose,
      trip.distanceTenths / 10,
      trip.valueCents === null ? 'Rate needed' : formatDecimalCents(trip.valueCents),
    ]),
  );
  return BYTE_ORDER_MARK + unparse([header, ...rows], { escapeFormulae: true });
}
