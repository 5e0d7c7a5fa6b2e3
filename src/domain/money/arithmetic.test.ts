import { multiplyByRatio } from './arithmetic';

test.each([
  [101, 50, 100, 51],
  [-101, 50, 100, -51],
  [100, 1, 3, 33],
  [9_999_999_999, 9_999_999_998, 9_999_999_999, 9_999_999_998],
])('%d × %d ÷ %d rounds to %d', (value, numerator, denominator, expected) => {
  expect(multiplyByRatio(value, numerator, denominator)).toBe(expected);
});
