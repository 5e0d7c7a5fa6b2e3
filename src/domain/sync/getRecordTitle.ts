import { type CalendarDate, formatDate } from '../dates/calendarDate';
import { getItemTitle } from '../items/item';
import { formatCents } from '../money/amounts';
import type { NamesById } from '../records/describeDifferences';
import type { RecordType } from '../records/recordTypes';
import { joinCaption } from '../text/formatting';
import { getTripTitle } from '../trips/trip';
import type { AnyRecord } from './recordVersions';

const RECORD_TYPE_NAMES: Partial<Record<RecordType, string>> = {
  business: 'Business',
  business_year: 'Year-end figures',
  category: 'Category',
  contact: 'Contact',
  event: 'Event',
  payment_label: 'Card or account',
  recurring_template: 'Recurring',
  trip: 'Trip',
  vehicle: 'Vehicle',
  vehicle_year: 'Vehicle details',
};

export function getRecordDate(record: AnyRecord): CalendarDate | null {
  return 'date' in record ? record.date : null;
}

export function getRecordTitle(record: AnyRecord, names: NamesById): string {
  if ('allocations' in record) return getItemTitle(record);
  if ('endLabel' in record) return getTripTitle(record);
  if ('filePath' in record) return record.type === 'audio' ? 'Voice memo' : 'Receipt';
  if ('effectiveFrom' in record) return `Mileage rate from ${formatDate(record.effectiveFrom)}`;
  if ('name' in record) return record.name ?? names.get(record.id) ?? 'Category';
  if (!('year' in record)) return 'Record';
  return joinCaption(names.get('vehicleId' in record ? record.vehicleId : record.businessId), String(record.year));
}

/** "Trip · Mar 3, 2026" */
export function getRecordCaption(recordType: RecordType, record: AnyRecord): string {
  const date = getRecordDate(record);
  return joinCaption(
    RECORD_TYPE_NAMES[recordType],
    date && formatDate(date),
    'amountCents' in record && formatCents(record.amountCents),
  );
}
