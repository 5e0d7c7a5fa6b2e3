import { type Business, ENTITY_TYPES } from '../businesses/business';
import type { CategoryRecord } from '../categories/category';
import { formatDate, getMonthName } from '../dates/calendarDate';
import { type Allocation, ITEM_KIND_NAMES, type ItemKind } from '../items/item';
import { formatMiles } from '../mileage/miles';
import { formatRate } from '../mileage/rates';
import { formatCents } from '../money/amounts';
import { getLineName } from '../tax/scheduleC';
import { formatCount, groupThousands, joinCaption } from '../text/formatting';
import { TRIP_TYPE_NAMES } from '../trips/trip';
import { METHOD_NAMES } from '../vehicles/vehicleYear';

type Names = ReadonlyMap<string, string>;

type FieldFormat = { label: string; formatValue?(value: never, names: Names): string };

function formatName(id: string, names: Names): string {
  return names.get(id) ?? 'Removed';
}

function formatBoolean(value: boolean): string {
  return value ? 'Yes' : 'No';
}

function capitalizeWord(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

function formatAllocations(allocations: Allocation[], names: Names): string {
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

function formatPercentChanges(changes: CategoryRecord['percentChanges']): string {
  return changes.map(({ fromYear, percent }) => `${percent}% from ${fromYear}`).join(', ');
}

/** The fields that the owner sees, by name across record types. `isLocked` is absent because the merge decides it. */
export const FIELD_FORMATS: Record<string, FieldFormat> = {
  name: { label: 'Name' },
  kind: { label: 'Type', formatValue: (kind: ItemKind) => ITEM_KIND_NAMES[kind] },
  merchant: { label: 'Merchant' },
  date: { label: 'Date', formatValue: formatDate },
  year: { label: 'Year' },
  amountCents: { label: 'Amount', formatValue: formatCents },
  allocations: { label: 'Filed under', formatValue: formatAllocations },
  paymentLabelId: { label: 'Paid with', formatValue: formatName },
  linkedPurchaseId: { label: 'Linked purchase', formatValue: (id: string, names) => names.get(id) ?? 'Yes' },
  contactIds: {
    label: 'Contacts',
    formatValue: (ids: string[], names) => ids.map((id) => formatName(id, names)).join(', '),
  },
  attendees: { label: 'Who' },
  businessPurpose: { label: 'Why' },
  note: { label: 'Note' },
  itemId: { label: 'Attached to', formatValue: formatName },

  businessId: { label: 'Business', formatValue: formatName },
  vehicleId: { label: 'Vehicle', formatValue: formatName },
  distanceTenths: { label: 'Miles', formatValue: formatMiles },
  isRoundTrip: { label: 'Round trip', formatValue: formatBoolean },
  startLabel: { label: 'From' },
  endLabel: { label: 'To' },
  purpose: { label: 'Purpose' },
  tripType: { label: 'Trip type', formatValue: (tripType: keyof typeof TRIP_TYPE_NAMES) => TRIP_TYPE_NAMES[tripType] },
  status: { label: 'Reviewed', formatValue: (status: string) => formatBoolean(status === 'saved') },

  frequency: { label: 'Repeats', formatValue: capitalizeWord },
  startDate: { label: 'First due', formatValue: formatDate },
  endDate: { label: 'Ends', formatValue: formatDate },
  reminderDaysBefore: {
    label: 'Reminder',
    formatValue: (dayCount: number) => `${formatCount(dayCount, 'day')} before`,
  },

  entityType: { label: 'Business type', formatValue: (type: Business['entityType']) => ENTITY_TYPES[type].name },
  fiscalStartMonth: { label: 'Year starts in', formatValue: getMonthName },
  ownerName: { label: 'Owner' },
  lineOfBusiness: { label: 'Line of business' },
  taxIdLastFour: { label: 'Tax ID ends in' },
  openingInventoryCents: { label: 'Opening inventory', formatValue: formatCents },
  closingInventoryCents: { label: 'Closing inventory', formatValue: formatCents },
  homeOfficeMonthCount: { label: 'Home office months' },
  homeOfficeSquareFeet: { label: 'Home office square feet', formatValue: groupThousands },

  lineId: { label: 'Schedule C line', formatValue: getLineName },
  percentChanges: { label: 'Deductible', formatValue: formatPercentChanges },
  isArchived: { label: 'Archived', formatValue: formatBoolean },
  company: { label: 'Company' },
  phone: { label: 'Phone' },
  email: { label: 'Email' },
  accountType: { label: 'Account type', formatValue: capitalizeWord },
  lastFour: { label: 'Last four digits' },
  effectiveFrom: { label: 'Applies from', formatValue: formatDate },
  millsPerMile: { label: 'Rate per mile', formatValue: formatRate },

  inServiceDate: { label: 'First used for business', formatValue: formatDate },
  method: { label: 'Deduction method', formatValue: (method: keyof typeof METHOD_NAMES) => METHOD_NAMES[method] },
  startOdometerMiles: { label: 'Odometer at start of year', formatValue: groupThousands },
  endOdometerMiles: { label: 'Odometer at end of year', formatValue: groupThousands },
  isAvailableOffDuty: { label: 'Available for personal use', formatValue: formatBoolean },
  hasOtherPersonalVehicle: { label: 'Another personal vehicle', formatValue: formatBoolean },
  hasEvidence: { label: 'Evidence for the deduction', formatValue: formatBoolean },
  isEvidenceWritten: { label: 'Evidence is written', formatValue: formatBoolean },
};
