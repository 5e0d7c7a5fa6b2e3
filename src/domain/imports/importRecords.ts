import { z } from 'zod';
import { idSchema, recordMetadataSchema } from '../records/recordMetadata';

/** Ties a statement row, from which the id derives, to its item. An item with a live link is reconciled. */
export const statementLinkSchema = recordMetadataSchema.extend({ itemId: idSchema, paymentLabelId: idSchema });

/** A merchant, from whose name the id derives, that the owner dismissed as personal. */
export const personalMerchantSchema = recordMetadataSchema;

/** The owner's column mapping for the header from which the id derives. */
export const importMappingSchema = recordMetadataSchema.extend({
  columnIndexes: z.record(z.string(), z.int().nonnegative()),
});
