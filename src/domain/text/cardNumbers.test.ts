import { redactCardNumbers, redactCardNumbersDeep } from './cardNumbers';

test.each([
  ['4111111111111111', '•••• 1111'],
  ['paid with 5555 5555 5555 4444 today', 'paid with •••• 4444 today'],
  ['3782-822463-10005', '•••• 0005'],
  ['VISA6011111111111117', 'VISA•••• 1117'],
  ['4111 1111 1111 1111 12 28', '•••• 1111 12 28'],
  ['7 4111 - 1111 - 1111 - 1111', '7 •••• 1111'],
  ['4111111111111111 5555555555554444', '•••• 1111 •••• 4444'],
])('reduces the card number in %j to its last four digits', (text, expected) => {
  expect(redactCardNumbers(text)).toBe(expected);
});

test.each([
  ['a failed Luhn check', '4111 1111 1111 1112'],
  ['an unknown issuer', '9111 1111 1111 1110'],
  ['adjacent phone numbers', '411-111-1111 111-111-2222'],
])('leaves digits unchanged for %s', (_reason, text) => {
  expect(redactCardNumbers(text)).toBe(text);
});

test('redacts nested text', () => {
  expect(redactCardNumbersDeep({ lines: [{ text: '4111111111111111' }] })).toEqual({ lines: [{ text: '•••• 1111' }] });
});

test('never alters an identifier that resembles a card number', () => {
  const record = { id: '41111111-1111-1111-abcd', contactIds: ['4111111111111111'] };

  expect(redactCardNumbersDeep(record)).toEqual(record);
});
