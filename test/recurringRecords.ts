import { buildExpense, insertRecord } from './records';

/** Inserts a monthly rent of $850.00, due on the 1st from August 2026, without a reminder. */
export function insertTemplate(services, fields) {
  return insertRecord(
    services,
    'recurring_template',
    buildExpense(services, {
      merchant: 'Eastside Kitchens',
      categoryId: 'rent',
      amountCents: 85_000,
      frequency: 'monthly',
      startDate: '2026-08-01',
      endDate: null,
      reminderDaysBefore: null,
      ...fields,
    }),
  );
}
