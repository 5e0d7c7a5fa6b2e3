import { z } from 'zod';
import { calendarDateSchema } from '../dates/calendarDate';
import { ITEM_CONTENT_SHAPE } from '../items/item';
import { idSchema, recordMetadataSchema } from '../records/recordMetadata';

export const recurringTemplateSchema = recordMetadataSchema.extend({
  ...ITEM_CONTENT_SHAPE,
  frequency: z.enum(['monthly', 'quarterly', 'yearly']),
  startDate: calendarDateSchema,
  endDate: calendarDateSchema.nullable(),
  /** Null means no reminder. */
  reminderDaysBefore: z.int().min(0).max(14).nullable(),
});

/** One due date that was recorded or, with a null `itemId`, skipped. */
export const recurringOccurrenceSchema = recordMetadataSchema.extend({
  templateId: idSchema,
  dueDate: calendarDateSchema,
  itemId: idSchema.nullable(),
});
