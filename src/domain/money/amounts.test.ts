import fc from 'fast-check';
import { formatCents, MAX_AMOUNT_CENTS, parseAmount } from './amounts';

test.each([
  ['42', 4_200],
  ['42.5', 4_250],
  ['$1,234.56', 123_456],
  ['  19.99 ', 1_999],
  ['.5', 50],
  ['7.', 700],
])('parses %j as %d cents', (text, expectedCents) => {
  expect(parseAmount(text)).toEqual({ isValid: true, value: expectedCents });
});

test.each([
  ['', 'Enter an amount.'],
  ['0', 'Enter an amount greater than $0.'],
  ['-5', 'Enter an amount greater than $0.'],
  ['$-5', 'Enter an amount greater than $0.'],
  ['1.234', 'Use at most two digits after the period.'],
  ['12,34', 'Use a period before the cents, like 12.34.'],
  ['0,500', 'Use a period before the cents, like 12.34.'],
  ['1e3', 'Enter an amount in dollars, like 42.50.'],
  ['$', 'Enter an amount in dollars, like 42.50.'],
  ['100000000', 'Enter an amount up to $99,999,999.99.'],
])('rejects %j with %j', (text, expectedMessage) => {
  expect(parseAmount(text)).toEqual({ isValid: false, message: expectedMessage });
});

test('parses every formatted amount back to the same cents', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: MAX_AMOUNT_CENTS }), (cents) => {
      expect(parseAmount(formatCents(cents))).toEqual({ isValid: true, value: cents });
    }),
    { seed: 1 },
  );
});

test('formats a negative amount with the sign before the dollar symbol', () => {
  expect(formatCents(-123_405)).toBe('−$1,234.05');
});
