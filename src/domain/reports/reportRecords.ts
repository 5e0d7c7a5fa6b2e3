import { z } from 'zod';
import { idSchema, instantSchema, recordMetadataSchema, yearSchema } from '../records/recordMetadata';

const businessYearMetadataSchema = recordMetadataSchema.extend({ businessId: idSchema, year: yearSchema });

/** The id of a business's `business_year` and `export_record`, which two phones could both create. */
export function getBusinessYearId(businessId: string, year: number): string {
  return `${businessId}:${year}`;
}

/** The optional whole-year figures of a business. */
export const businessYearSchema = businessYearMetadataSchema.extend({
  openingInventoryCents: z.int().nonnegative().nullable(),
  closingInventoryCents: z.int().nonnegative().nullable(),
  homeOfficeSquareFeet: z.int().nonnegative().nullable(),
  homeOfficeMonthCount: z.int().min(1).max(12).default(12),
});
export type BusinessYear = z.infer<typeof businessYearSchema>;

/** The owner's reason for leaving a row of the accountant checklist as it is. */
export const checklistAnswerSchema = businessYearMetadataSchema.extend({
  rowType: z.string(),
  /** The record that the row is about. Purging that record purges the answer. */
  subjectId: idSchema,
  reason: z.string(),
});

/** The last export of a business's year. */
export const exportRecordSchema = businessYearMetadataSchema.extend({
  /** When the export read the records. */
  exportedAt: instantSchema,
  // The exported figures reveal a later change that no item or trip shows, such as a new mileage rate.
  incomeCents: z.int(),
  estimatedDeductionCents: z.int(),
});
export type ExportRecord = z.infer<typeof exportRecordSchema>;
