import { redactCardNumbers } from './cardNumbers';

test.each([
  ['4111111111111111', '•••• 1111'],
  ['paid with 5555 5555 5555 4444 today', 'paid with •••• 4444 today'],
  ['3782-822463-10005', '•••• 0005'],
  ['VISA6011111111111117', 'VISA•••• 1117'],
  ['4111 1111 1111 1111 12 28', '•••• 1111 12 28'],
  ['7 4111 - 1111 - 1111 - 1111', '7 •••• 1111'],
  ['4111111111111111 5555555555554444', '•••• 1111 •••• 4444'],
  ['4111.1111.1111.1111', '•••• 1111'],
  ['visa_4111_1111_1111_1111.pdf', 'visa_•••• 1111.pdf'],
  ['4111\t1111\t1111\t1111', '•••• 1111'],
  ['4111\u20091111\u20091111\u20091111', '•••• 1111'],
  ['4111 1111\n1111 1111', '•••• 1111'],
  ['4111 11111111 1111', '•••• 1111'],
  ['3782 8224 6310 005', '•••• 0005'],
  ['4111111111111111.00', '•••• 1111.00'],
  ['12.50 4111 1111 1111 1111 125.00', '12.50 •••• 1111 125.00'],
])('reduces the card number in %j to its last four digits', (text, expected) => {
  expect(redactCardNumbers(text)).toBe(expected);
});

test.each([
  ['a failed Luhn check', '4111 1111 1111 1112'],
  ['an unknown issuer', '9111 1111 1111 1110'],
  ['adjacent phone numbers', '411-111-1111 111-111-2222'],
  ['an Amazon order number', '112-3056930-9025904'],
  ['a phone number before an extension', '4222222222 222'],
  ['a product code before an amount', '411111111111 1111.00'],
  ['an invoice number before a date', '411111111113 2026-03-04'],
])('leaves digits unchanged for %s', (_reason, text) => {
  expect(redactCardNumbers(text)).toBe(text);
});
