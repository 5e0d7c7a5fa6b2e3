import { parseMiles } from './miles';

test.each([
  ['10', 100],
  [' 0.1 ', 1],
  ['12.35', 124],
  ['1,500', 15_000],
])('parses %j as %d tenths of a mile', (text, expectedTenths) => {
  expect(parseMiles(text)).toEqual({ isValid: true, value: expectedTenths });
});

test.each(['0', '0.09', '-3', '1500.1'])('rejects %j as out of range', (text) => {
  expect(parseMiles(text)).toEqual({ isValid: false, message: 'Enter between 0.1 and 1,500 miles.' });
});

test.each(['', 'ten', '12,5'])('rejects %j as not a number', (text) => {
  expect(parseMiles(text)).toEqual({ isValid: false, message: 'Enter the miles as a number, like 12.5.' });
});
