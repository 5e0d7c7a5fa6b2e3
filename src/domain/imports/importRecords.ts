import { z } from 'zod';
import { idSchema, recordMetadataSchema } from '../records/recordMetadata';

/**
 * Ties a statement row, from which the id derives, to its item. An item with a live link is reconciled. An item that was
 * recorded from a row has the id of its link.
 */
export const statementLinkSchema = recordMetadataSchema.extend({
  itemId: idSchema,
  paymentLabelId: idSchema,
  /** The `formatId` of the statement. A bank's CSV and OFX files describe one charge differently. */
  formatId: idSchema,
});

/** A merchant, from whose name the id derives, that the owner dismissed as personal. */
export const personalMerchantSchema = recordMetadataSchema;

/** How the owner last read a file of this format. The id is the `formatId`. */
export const importMappingSchema = recordMetadataSchema.extend({
  contentType: z.enum(['statement', 'items', 'trips']),
  columnIndexes: z.record(z.string(), z.int().nonnegative()),
  /** What marks money out in a single amount column. */
  outflowMarker: z.enum(['negative', 'positive', 'typeColumn']).nullable(),
  dateOrder: z.enum(['monthFirst', 'dayFirst']).nullable(),
});
