import { businessYearFormSchema, getBusinessYearFormValues } from './businessYearForm';

function parseField(field, text) {
  return businessYearFormSchema.safeParse({ ...getBusinessYearFormValues(null), [field]: text });
}

test.each([
  ['', null],
  ['0', 0],
  ['$0.00', 0],
  ['$1,240.5', 1_240_50],
])('reads the inventory %j as %p cents', (text, expectedCents) => {
  expect(parseField('closingInventoryCents', text).data.closingInventoryCents).toBe(expectedCents);
});

test.each(['12.5', '-1', '10x12'])('rejects %j square feet', (text) => {
  expect(parseField('homeOfficeSquareFeet', text).error.issues).toMatchObject([
    { message: 'Enter whole square feet, like 120.' },
  ]);
});
