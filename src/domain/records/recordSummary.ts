import type { SFSymbol } from 'expo-symbols';
import { getAttachmentTitle } from '../attachments/describeAttachment';
import { formatDate } from '../dates/calendarDate';
import { formatItemAmount } from '../items/formatItemAmount';
import { getItemTitle, ITEM_KIND_NAMES } from '../items/item';
import { formatDistance } from '../mileage/miles';
import { formatPaymentLabel } from '../paymentLabels/paymentLabel';
import { joinCaption } from '../text/formatting';
import { getTripTitle } from '../trips/trip';
import type { RecordOf } from './recordTypes';

type Description = { title: string; caption: string; symbol: SFSymbol; value?: string; isIncome?: boolean };

/** The record types that an owner can delete. Each precedes the types that it depends on. */
export const LISTED_RECORD_TYPES = [
  'attachment',
  'item',
  'trip',
  'event',
  'contact',
  'recurring_template',
  'payment_label',
  'business',
] as const;
export type ListedRecordType = (typeof LISTED_RECORD_TYPES)[number];

/** One row of a list that mixes record types. */
export type RecordSummary = Description & { recordType: ListedRecordType; id: string };

const DESCRIBERS: { [Type in ListedRecordType]: (record: RecordOf<Type>) => Description } = {
  item: (item) => ({
    title: getItemTitle(item),
    caption: joinCaption(ITEM_KIND_NAMES[item.kind], formatDate(item.date)),
    symbol: 'doc.text',
    value: formatItemAmount(item),
    isIncome: item.kind === 'income',
  }),
  trip: (trip) => ({
    title: getTripTitle(trip),
    caption: joinCaption('Trip', formatDate(trip.date), trip.purpose),
    symbol: 'car',
    value: formatDistance(trip.distanceTenths),
  }),
  business: ({ name }) => ({ title: name, caption: 'Business, with its records', symbol: 'briefcase' }),
  event: ({ name, year }) => ({ title: name, caption: joinCaption('Event', String(year)), symbol: 'calendar' }),
  contact: ({ name, company }) => ({ title: name, caption: joinCaption('Contact', company), symbol: 'person' }),
  attachment: (attachment) => ({
    title: getAttachmentTitle(attachment),
    caption: attachment.itemId === null ? 'From the Inbox' : 'Attachment',
    symbol: attachment.type === 'audio' ? 'waveform' : 'paperclip',
  }),
  recurring_template: (template) => ({
    title: getItemTitle(template),
    caption: template.kind === 'income' ? 'Recurring income' : 'Recurring bill',
    symbol: 'repeat',
    value: formatItemAmount(template),
    isIncome: template.kind === 'income',
  }),
  payment_label: (label) => ({ title: formatPaymentLabel(label), caption: 'Card or account', symbol: 'creditcard' }),
};

export function summarizeRecord<Type extends ListedRecordType>(
  recordType: Type,
  record: RecordOf<Type>,
): RecordSummary {
  return { ...DESCRIBERS[recordType](record), recordType, id: record.id };
}

export function getSummaryKey({ recordType, id }: RecordSummary): string {
  return `${recordType}/${id}`;
}
