import { z } from 'zod';
import { getDefaultCategoryId } from '../categories/categoryCatalog';
import { dateFieldSchema } from '../dates/calendarDate';
import { formatDecimalCents, parseAmount } from '../money/amounts';
import type { ReceiptProposal } from '../receipts/receiptProposal';
import { createLimitedTextSchema, MAX_LINE_LENGTH, MAX_NOTE_LENGTH } from '../records/recordMetadata';
import { createTextFieldSchema } from '../text/parseResult';
import { type Item, ITEM_DEFAULTS, type ItemFields, itemKindSchema } from './item';

export const itemFormSchema = z.object({
  kind: itemKindSchema,
  amountCents: createTextFieldSchema(parseAmount),
  merchant: createLimitedTextSchema(MAX_LINE_LENGTH),
  date: dateFieldSchema,
  businessId: z.string().min(1, 'Choose a business.'),
  categoryId: z.string(),
  note: createLimitedTextSchema(MAX_NOTE_LENGTH),
  captureIds: z.array(z.string()),
});
export type ItemFormValues = z.input<typeof itemFormSchema>;
export type ItemFormOutput = z.output<typeof itemFormSchema>;

export function createItemFormValues(
  values: Pick<ItemFormValues, 'kind' | 'date' | 'businessId' | 'captureIds'>,
): ItemFormValues {
  return { amountCents: '', merchant: '', categoryId: getDefaultCategoryId(values.kind), note: '', ...values };
}

export function getItemFormValues({ kind, amountCents, merchant, date, note, allocations }: Item): ItemFormValues {
  const { businessId, categoryId } = allocations[0];
  return {
    kind,
    amountCents: formatDecimalCents(amountCents),
    merchant,
    date,
    businessId,
    categoryId,
    note,
    captureIds: [],
  };
}

export function getProposedFormValues({ merchant, date, totalCents }: ReceiptProposal): Partial<ItemFormValues> {
  return {
    ...(merchant !== null && { merchant }),
    ...(date !== null && { date }),
    ...(totalCents !== null && { amountCents: formatDecimalCents(totalCents) }),
  };
}

export function buildItemFields(id: string, previous: Item | null, form: ItemFormOutput): ItemFields {
  const { kind, amountCents, merchant, date, note, businessId, categoryId } = form;
  const allocation = { businessId, categoryId, eventId: null, amountCents };
  return { ...ITEM_DEFAULTS, ...previous, id, kind, amountCents, merchant, date, note, allocations: [allocation] };
}
