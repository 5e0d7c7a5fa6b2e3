import { z } from 'zod';
import { getDefaultCategoryId } from '../categories/categoryCatalog';
import { dateFieldSchema } from '../dates/calendarDate';
import { formatDecimalCents, parseAmount } from '../money/amounts';
import { createLimitedTextSchema, MAX_LINE_LENGTH, MAX_NOTE_LENGTH } from '../records/recordMetadata';
import { createTextFieldSchema } from '../text/parseResult';
import {
  type Allocation,
  type Allocations,
  allocationsSchema,
  getItemBusinessIds,
  ITEM_DEFAULTS,
  type ItemFields,
  itemKindSchema,
} from './item';
import { apportionRefund } from './refunds';
import { formatSplitShare, parseSplitShare } from './splits';

/** The fields named `split…` describe the second part, and count only while `isSplit` is true. */
export const itemFormSchema = z
  .object({
    kind: itemKindSchema,
    amountCents: createTextFieldSchema(parseAmount),
    merchant: createLimitedTextSchema(MAX_LINE_LENGTH),
    date: dateFieldSchema,
    businessId: z.string().min(1, 'Choose a business.'),
    categoryId: z.string(),
    eventId: z.string().nullable(),
    isSplit: z.boolean(),
    splitMode: z.enum(['percent', 'amount']),
    splitShare: z.string(),
    splitBusinessId: z.string(),
    splitCategoryId: z.string(),
    splitEventId: z.string().nullable(),
    paymentLabelId: z.string().nullable(),
    linkedPurchaseId: z.string().nullable(),
    /** The parts whose proportions a linked refund follows, also after its purchase is deleted. */
    linkedAllocations: allocationsSchema.nullable(),
    vehicleId: z.string().nullable(),
    attendees: createLimitedTextSchema(MAX_LINE_LENGTH),
    businessPurpose: createLimitedTextSchema(MAX_LINE_LENGTH),
    note: createLimitedTextSchema(MAX_NOTE_LENGTH),
    contactIds: z.array(z.string()),
    /** The captures that saving moves from the Inbox to the item. */
    captureIds: z.array(z.string()),
  })
  .superRefine(({ isSplit, splitMode, splitShare, amountCents }, context) => {
    const share = isSplit ? parseSplitShare(splitMode, splitShare, amountCents) : null;
    if (share?.isValid === false) context.addIssue({ code: 'custom', path: ['splitShare'], message: share.message });
  });
export type ItemFormValues = z.input<typeof itemFormSchema>;
export type ItemFormOutput = z.output<typeof itemFormSchema>;

export function createItemFormValues(values: Pick<ItemFormValues, 'kind' | 'date' | 'businessId'>): ItemFormValues {
  const categoryId = getDefaultCategoryId(values.kind);
  return {
    ...ITEM_DEFAULTS,
    ...values,
    amountCents: '',
    merchant: '',
    categoryId,
    eventId: null,
    isSplit: false,
    splitMode: 'percent',
    splitShare: '50',
    splitBusinessId: values.businessId,
    splitCategoryId: categoryId,
    splitEventId: null,
    linkedAllocations: null,
    captureIds: [],
  };
}

type SharedFields = Omit<ItemFields, 'id' | 'amountCents' | 'allocations' | 'linkedPurchaseId'>;

/** Returns the fields that are the same in an item and in its form. */
function pickSharedFields(fields: SharedFields): SharedFields {
  const { kind, date, merchant, note, attendees, businessPurpose, paymentLabelId, vehicleId, contactIds } = fields;
  return { kind, date, merchant, note, attendees, businessPurpose, paymentLabelId, vehicleId, contactIds };
}

function getUnsplitValues({ businessId, categoryId, eventId }: Allocation): Partial<ItemFormValues> {
  return { businessId, categoryId, eventId, isSplit: false };
}

/** Omits a part of zero cents, which a small refund can have and the form rejects. */
export function getAllocationValues([firstPart, secondPart]: Allocations): Partial<ItemFormValues> {
  if (!secondPart || secondPart.amountCents === 0) return getUnsplitValues(firstPart);
  if (firstPart.amountCents === 0) return getUnsplitValues(secondPart);
  return {
    ...getUnsplitValues(firstPart),
    isSplit: true,
    ...formatSplitShare(secondPart.amountCents, firstPart.amountCents + secondPart.amountCents),
    splitBusinessId: secondPart.businessId,
    splitCategoryId: secondPart.categoryId,
    splitEventId: secondPart.eventId,
  };
}

/** The split of a linked refund is its purchase's, and is not editable. */
export function getLinkedAllocationValues(linkedAllocations: Allocations): Partial<ItemFormValues> {
  return { ...getUnsplitValues(linkedAllocations[0]), linkedAllocations };
}

export function getItemFormValues(item: Omit<ItemFields, 'id'>): ItemFormValues {
  const { kind, date, allocations, linkedPurchaseId } = item;
  return {
    ...createItemFormValues({ kind, date, businessId: allocations[0].businessId }),
    ...pickSharedFields(item),
    ...(linkedPurchaseId === null ? getAllocationValues(allocations) : getLinkedAllocationValues(allocations)),
    linkedPurchaseId,
    amountCents: formatDecimalCents(item.amountCents),
  };
}

/** Returns null unless the form holds a linked refund. */
export function getLinkedAllocations(
  form: Pick<ItemFormValues, 'linkedPurchaseId' | 'linkedAllocations'>,
): Allocations | null {
  return form.linkedPurchaseId === null ? null : form.linkedAllocations;
}

export function getFormBusinessIds(values: ItemFormValues): string[] {
  const { businessId, isSplit, splitBusinessId } = values;
  const linkedAllocations = getLinkedAllocations(values);
  if (linkedAllocations) return getItemBusinessIds({ allocations: linkedAllocations });
  return isSplit ? [businessId, splitBusinessId] : [businessId];
}

function buildAllocations(form: ItemFormOutput): Allocations {
  const { businessId, categoryId, eventId, amountCents } = form;
  const linkedAllocations = getLinkedAllocations(form);
  if (linkedAllocations) return apportionRefund({ allocations: linkedAllocations }, 0, amountCents);
  const share = parseSplitShare(form.splitMode, form.splitShare, amountCents);
  if (!form.isSplit || !share.isValid) return [{ businessId, categoryId, eventId, amountCents }];
  return [
    { businessId, categoryId, eventId, amountCents: amountCents - share.value },
    {
      businessId: form.splitBusinessId,
      categoryId: form.splitCategoryId,
      eventId: form.splitEventId,
      amountCents: share.value,
    },
  ];
}

export function buildItemFields(id: string, form: ItemFormOutput): ItemFields {
  return {
    ...pickSharedFields(form),
    id,
    amountCents: form.amountCents,
    allocations: buildAllocations(form),
    linkedPurchaseId: form.kind === 'refund' ? form.linkedPurchaseId : null,
  };
}
