import fc from 'fast-check';
import { redactSensitiveNumbers } from './sensitiveNumbers';

test.each([
  ['SSN 123-45-6789', 'SSN •••• 6789'],
  ['Pat Lee, 123-45-6789', 'Pat Lee, •••• 6789'],
  ['ssn: 123456789', 'ssn: •••• 6789'],
  ['Social Security number is 123 45 6789', 'Social Security number is •••• 6789'],
  ['EIN 12-3456789', 'EIN •••• 6789'],
  ['Federal Tax ID #12-3456789.', 'Federal Tax ID #•••• 6789.'],
  ['Employer identification number\n12-3456789', 'Employer identification number\n•••• 6789'],
  ['W9_EIN_12-3456789.pdf', 'W9_EIN_•••• 6789.pdf'],
])('reduces the tax ID in %j to its last four digits', (text, expected) => {
  expect(redactSensitiveNumbers(text)).toBe(expected);
});

test.each([
  ['Account number: 000123456789', 'Account number: •••• 6789'],
  ['TRANSFER TO ACCT#9876543210 03/04', 'TRANSFER TO ACCT#•••• 3210 03/04'],
  ['Checking 0001 2345 6789', 'Checking •••• 6789'],
  ['Account 12345678901234567890', 'Account •••• 7890'],
  ['A/C No. 123-456789-0', 'A/C No. •••• 7890'],
  ['Account 9876543210 1250.00', 'Account •••• 3210 1250.00'],
  ['Account 0001 2345 6789 2026-03-04', 'Account •••• 6789 2026-03-04'],
])('reduces the account number in %j to its last four digits', (text, expected) => {
  expect(redactSensitiveNumbers(text)).toBe(expected);
});

test('never lengthens a text, which could exceed the limit of its field', () => {
  expect(redactSensitiveNumbers('Account 12345678')).toBe('Account ••• 5678');
});

test.each([
  'Invoice 123-45-6789',
  'Order #12-3456789',
  'INV-123-45-6789',
  'Martin 415555012',
  'Accountant 4155550123',
  'account 415-555-0123',
  'On account 2026-03-04',
  'Account 03-04-2026',
  'Savings 2025-2026',
  'Account 12345678.90',
  'Oakland CA 94607-1234',
])('leaves %j unchanged', (text) => {
  expect(redactSensitiveNumbers(text)).toBe(text);
});

test('leaves any sequence of phone numbers, order numbers, dates and amounts unchanged', () => {
  const tokenPatterns = [
    /^[3-6]\d{9}$/,
    /^[3-6]\d\d-\d{3}-\d{4}$/,
    /^11\d-3[068]\d{5}-\d{7}$/,
    /^4\d{11}$/,
    /^202\d-0[1-9]-1\d$/,
    /^[1-9]\d{0,5}\.\d\d$/,
  ];
  const tokens = fc.array(fc.oneof(...tokenPatterns.map((pattern) => fc.stringMatching(pattern))), { minLength: 2 });

  fc.assert(
    fc.property(tokens, (values) => redactSensitiveNumbers(values.join(' ')) === values.join(' ')),
    { seed: 1, numRuns: 2_000 },
  );
});

test('redacts nested text', () => {
  expect(redactSensitiveNumbers({ lines: [{ text: '4111111111111111' }] })).toEqual({ lines: [{ text: '•••• 1111' }] });
});

test('never alters an identifier that resembles a card number', () => {
  const record = { id: '41111111-1111-1111-abcd', contactIds: ['4111111111111111'] };

  expect(redactSensitiveNumbers(record)).toEqual(record);
});
