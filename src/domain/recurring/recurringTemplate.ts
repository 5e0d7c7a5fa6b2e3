import { z } from 'zod';
import { type CalendarDate, calendarDateSchema } from '../dates/calendarDate';
import { ITEM_CONTENT_SHAPE } from '../items/item';
import { sumBy } from '../money/arithmetic';
import { idSchema, type RecordFields, recordMetadataSchema } from '../records/recordMetadata';

export const frequencySchema = z.enum(['monthly', 'quarterly', 'yearly']);
export type Frequency = z.infer<typeof frequencySchema>;

export const FREQUENCY_NAMES: Record<Frequency, string> = {
  monthly: 'Monthly',
  quarterly: 'Quarterly',
  yearly: 'Yearly',
};

export const MAX_REMINDER_DAYS_BEFORE = 14;

/** Null means no reminder. */
export const reminderDaysBeforeSchema = z.int().min(0).max(MAX_REMINDER_DAYS_BEFORE).nullable();

export const recurringTemplateSchema = recordMetadataSchema
  .extend({
    ...ITEM_CONTENT_SHAPE,
    frequency: frequencySchema,
    startDate: calendarDateSchema,
    endDate: calendarDateSchema.nullable(),
    reminderDaysBefore: reminderDaysBeforeSchema,
  })
  .refine(({ allocations, amountCents }) => sumBy(allocations, (part) => part.amountCents) === amountCents, {
    error: 'allocations must sum to amountCents',
  });
export type RecurringTemplate = z.infer<typeof recurringTemplateSchema>;
export type RecurringTemplateFields = RecordFields<RecurringTemplate>;

/** One due date that was recorded or, with a null `itemId`, skipped. */
export const recurringOccurrenceSchema = recordMetadataSchema.extend({
  templateId: idSchema,
  dueDate: calendarDateSchema,
  itemId: idSchema.nullable(),
  /** The template's `startDate` and `frequency` at the time, which relate `dueDate` to a schedule edited since. */
  startDate: calendarDateSchema,
  frequency: frequencySchema,
});
export type RecurringOccurrence = z.infer<typeof recurringOccurrenceSchema>;

/** Returns the route that records one due date. */
export function buildDueDateHref(templateId: string, dueDate: CalendarDate): string {
  return `/recurring-due?${new URLSearchParams({ templateId, dueDate })}`;
}
