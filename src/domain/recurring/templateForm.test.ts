import { createItemFormValues } from '../items/itemForm';
import { createTemplateFormValues, templateFormSchema } from './templateForm';

const VALID_VALUES = {
  ...createTemplateFormValues(createItemFormValues({ kind: 'expense', date: '2026-08-01', businessId: 'bakery' })),
  merchant: 'Eastside Kitchens',
  amountCents: '850',
};

test('accepts an end date on the first due date', () => {
  expect(templateFormSchema.safeParse({ ...VALID_VALUES, endDate: '2026-08-01' }).success).toBe(true);
});

test.each([
  ['endDate', { endDate: '2026-07-31' }],
  ['merchant', { merchant: '  ' }],
  ['reminderDaysBefore', { reminderDaysBefore: 15 }],
  ['splitShare', { isSplit: true, splitMode: 'amount', splitShare: '900' }],
])('rejects the %s of %j', (expectedField, values) => {
  const { error } = templateFormSchema.safeParse({ ...VALID_VALUES, ...values });

  expect(error.issues.map(({ path }) => path)).toEqual([[expectedField]]);
});
