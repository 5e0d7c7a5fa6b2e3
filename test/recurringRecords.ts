import { buildItemFields, itemFormSchema } from '../src/domain/items/itemForm';
import { getDueItemValues } from '../src/domain/recurring/templateForm';
import { saveItem } from '../src/workflows/items/saveItem';
import { loadDueDate } from '../src/workflows/recurring/loadDueDate';
import { writeOccurrence } from '../src/workflows/recurring/settleDueDate';
import { buildExpense, insertRecord } from './records';

/** Builds the fields of a monthly rent of $850.00, due on the 1st from August 2026, without a reminder. */
export function buildTemplate(services, fields) {
  return buildExpense(services, {
    merchant: 'Eastside Kitchens',
    categoryId: 'rent',
    amountCents: 85_000,
    frequency: 'monthly',
    startDate: '2026-08-01',
    endDate: null,
    reminderDaysBefore: null,
    ...fields,
  });
}

export function insertTemplate(services, fields) {
  return insertRecord(services, 'recurring_template', buildTemplate(services, fields));
}

/** Records `dueDate` as the editor does when the owner changes nothing. */
export async function recordDueDate(services, template, dueDate) {
  const { newItemId } = await loadDueDate(services, template.id, dueDate);
  const fields = buildItemFields(newItemId, itemFormSchema.parse(getDueItemValues(template, dueDate)));
  const { changes } = await saveItem(services, fields, {
    writeLinkedRecords: (transaction, item) => writeOccurrence(transaction, template, dueDate, item.id),
  });
  return { itemId: newItemId, changes };
}
