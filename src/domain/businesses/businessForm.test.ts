import { businessFormSchema, getBusinessFormValues } from './businessForm';

function parseForm(values) {
  return businessFormSchema.safeParse({ ...getBusinessFormValues(null), name: 'Bakery', ...values });
}

test.each(['12-3456789', '123 45 6789', '6789', '•••••6789'])(
  'keeps only the last four digits of tax ID %j',
  (text) => {
    expect(parseForm({ taxIdLastFour: text }).data.taxIdLastFour).toBe('6789');
  },
);

test.each([
  [{ name: '   ' }, 'Enter the name of your business.'],
  [{ name: 'x'.repeat(81) }, 'Use 80 characters or fewer.'],
  [{ taxIdLastFour: '123' }, 'Enter the last four digits of your EIN or SSN.'],
])('rejects %j', (values, expectedMessage) => {
  expect(parseForm(values).error.issues[0].message).toBe(expectedMessage);
});
