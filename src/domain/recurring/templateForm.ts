import { z } from 'zod';
import { buildItemFields, getItemFormValues, itemFormSchema, type ItemFormValues } from '../items/itemForm';
import {
  frequencySchema,
  type RecurringTemplate,
  type RecurringTemplateFields,
  reminderDaysBeforeSchema,
} from './recurringTemplate';

/** The item form's `date` is the template's `startDate`. */
export const templateFormSchema = itemFormSchema
  .safeExtend({
    merchant: itemFormSchema.shape.merchant.min(1, 'Enter a name for this bill.'),
    frequency: frequencySchema,
    endDate: z.iso.date('Choose a date.').nullable(),
    reminderDaysBefore: reminderDaysBeforeSchema,
  })
  .refine(({ date, endDate }) => endDate === null || endDate >= date, {
    path: ['endDate'],
    error: 'Choose a date on or after the first due date.',
  });
export type TemplateFormValues = z.input<typeof templateFormSchema>;
export type TemplateFormOutput = z.output<typeof templateFormSchema>;

export function createTemplateFormValues(itemValues: ItemFormValues): TemplateFormValues {
  return { ...itemValues, frequency: 'monthly', endDate: null, reminderDaysBefore: null };
}

/** Returns the form of the item that records `template` on `dueDate`. */
export function getDueItemValues(template: RecurringTemplate, dueDate: string): ItemFormValues {
  return getItemFormValues({ ...template, date: dueDate, linkedPurchaseId: null });
}

export function getTemplateFormValues(template: RecurringTemplate): TemplateFormValues {
  const { startDate, frequency, endDate, reminderDaysBefore } = template;
  return { ...getDueItemValues(template, startDate), frequency, endDate, reminderDaysBefore };
}

export function buildTemplateFields(id: string, form: TemplateFormOutput): RecurringTemplateFields {
  const { date, linkedPurchaseId: _linkedPurchaseId, ...content } = buildItemFields(id, form);
  const { frequency, endDate, reminderDaysBefore } = form;
  return { ...content, startDate: date, frequency, endDate, reminderDaysBefore };
}
