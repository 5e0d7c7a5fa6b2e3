import { z } from 'zod';
import { calendarDateSchema } from '../dates/calendarDate';
import { amountCentsSchema } from '../money/amounts';
import { sumBy } from '../money/arithmetic';
import { idSchema, type RecordFields, recordMetadataSchema } from '../records/recordMetadata';

export const itemKindSchema = z.enum(['expense', 'income', 'refund']);
export type ItemKind = z.infer<typeof itemKindSchema>;

export const ITEM_KIND_NAMES: Record<ItemKind, string> = { expense: 'Expense', income: 'Income', refund: 'Refund' };

/** The part of an item that belongs to one business and category. A split item has two. */
const allocationSchema = z.object({
  businessId: idSchema,
  categoryId: idSchema,
  eventId: idSchema.nullable(),
  // Zero occurs when a refund of a few cents is apportioned over a split purchase.
  amountCents: z.int().nonnegative(),
});
export type Allocation = z.infer<typeof allocationSchema>;

export const allocationsSchema = z.tuple([allocationSchema], allocationSchema).check(z.maxLength(2));
export type Allocations = z.infer<typeof allocationsSchema>;

/** The fields that an item shares with a recurring template. */
export const ITEM_CONTENT_SHAPE = {
  kind: itemKindSchema,
  merchant: z.string(),
  amountCents: amountCentsSchema,
  allocations: allocationsSchema,
  note: z.string(),
  attendees: z.string(),
  businessPurpose: z.string(),
  paymentLabelId: idSchema.nullable(),
  vehicleId: idSchema.nullable(),
  contactIds: z.array(idSchema),
};

export const itemSchema = recordMetadataSchema
  .extend({ ...ITEM_CONTENT_SHAPE, date: calendarDateSchema, linkedPurchaseId: idSchema.nullable() })
  .refine((item) => sumBy(item.allocations, (allocation) => allocation.amountCents) === item.amountCents, {
    error: 'allocations must sum to amountCents',
  });
export type Item = z.infer<typeof itemSchema>;
export type ItemFields = RecordFields<Item>;

/** The values of the optional fields of a new item. */
export const ITEM_DEFAULTS = {
  note: '',
  attendees: '',
  businessPurpose: '',
  paymentLabelId: null,
  linkedPurchaseId: null,
  vehicleId: null,
  contactIds: [],
} satisfies Partial<ItemFields>;

export function getItemBusinessIds(item: Pick<Item, 'allocations'>): string[] {
  return item.allocations.map((allocation) => allocation.businessId);
}

/** The merchant is optional, so an item without one is titled by its kind. */
export function getItemTitle(item: Pick<Item, 'kind' | 'merchant'>): string {
  return item.merchant || ITEM_KIND_NAMES[item.kind];
}
