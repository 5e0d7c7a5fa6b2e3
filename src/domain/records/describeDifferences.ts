import { formatDate } from '../dates/calendarDate';
import { type Allocation, ITEM_KIND_NAMES, type ItemKind } from '../items/item';
import { formatMiles } from '../mileage/miles';
import { formatCents } from '../money/amounts';
import { joinCaption } from '../text/formatting';
import type { RecordOf, RecordType } from './recordTypes';

/** The display name of each business, category, event, payment label, vehicle and contact, by id. */
export type NamesById = ReadonlyMap<string, string>;

export type FieldDifference = { label: string; firstValue: string; secondValue: string };

type FieldFormat = { label: string; formatValue?(value: never, names: NamesById): string };

function formatName(id: string, names: NamesById): string {
  return names.get(id) ?? 'Removed';
}

function formatAllocations(allocations: Allocation[], names: NamesById): string {
  return allocations
    .map(({ businessId, categoryId, eventId, amountCents }) =>
      joinCaption(
        names.get(businessId),
        names.get(categoryId),
        eventId && names.get(eventId),
        allocations.length > 1 && formatCents(amountCents),
      ),
    )
    .join('; ');
}

/** The fields that the owner sees, by name across record types. */
const FIELD_FORMATS: Record<string, FieldFormat> = {
  kind: { label: 'Kind', formatValue: (kind: ItemKind) => ITEM_KIND_NAMES[kind] },
  merchant: { label: 'Merchant' },
  date: { label: 'Date', formatValue: formatDate },
  amountCents: { label: 'Amount', formatValue: formatCents },
  allocations: { label: 'Filed under', formatValue: formatAllocations },
  paymentLabelId: { label: 'Paid with', formatValue: formatName },
  linkedPurchaseId: { label: 'Linked purchase', formatValue: () => 'Yes' },
  contactIds: {
    label: 'Contacts',
    formatValue: (ids: string[], names) => ids.map((id) => formatName(id, names)).join(', '),
  },
  attendees: { label: 'Who' },
  businessPurpose: { label: 'Why' },
  note: { label: 'Note' },
  businessId: { label: 'Business', formatValue: formatName },
  vehicleId: { label: 'Vehicle', formatValue: formatName },
  distanceTenths: { label: 'Miles', formatValue: formatMiles },
  startLabel: { label: 'From' },
  endLabel: { label: 'To' },
  purpose: { label: 'Purpose' },
  tripType: { label: 'Trip type' },
};

function formatField(record: Record<string, unknown>, field: string, names: NamesById): string {
  const value = record[field] ?? null;
  const formatValue = FIELD_FORMATS[field]?.formatValue ?? String;
  return (value !== null && formatValue(value as never, names)) || 'None';
}

/** Lists, in the owner's words, the fields in which two versions of one record differ. */
export function describeDifferences(
  first: RecordOf<RecordType>,
  second: RecordOf<RecordType>,
  names: NamesById,
): FieldDifference[] {
  return Object.entries(FIELD_FORMATS)
    .map(([field, { label }]) => ({
      label,
      firstValue: formatField(first, field, names),
      secondValue: formatField(second, field, names),
    }))
    .filter(({ firstValue, secondValue }) => firstValue !== secondValue);
}
