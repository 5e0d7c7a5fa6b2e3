import { z } from 'zod';
import { idSchema, recordMetadataSchema, yearSchema } from '../records/recordMetadata';

const businessYearMetadataSchema = recordMetadataSchema.extend({ businessId: idSchema, year: yearSchema });

/** The optional whole-year figures of a business. */
export const businessYearSchema = businessYearMetadataSchema.extend({
  openingInventoryCents: z.int().nonnegative().nullable(),
  closingInventoryCents: z.int().nonnegative().nullable(),
  homeOfficeSquareFeet: z.int().nonnegative().nullable(),
});

/** The owner's reason for leaving a row of the accountant checklist as it is. */
export const checklistAnswerSchema = businessYearMetadataSchema.extend({
  rowType: z.string(),
  /** The record that the row is about. Purging that record purges the answer. */
  subjectId: idSchema,
  reason: z.string(),
});

/** The last export of a business's year. */
export const exportRecordSchema = businessYearMetadataSchema;
