import { parseSplitShare } from './splits';

test.each([
  ['percent', '40', 10_000, 4_000],
  ['percent', '33.33%', 10_000, 3_333],
  ['percent', '50', 1_001, 500],
  ['amount', '$40', 10_000, 4_000],
])('%s %j of %d cents gives the second part %d cents', (mode, text, totalCents, expectedCents) => {
  expect(parseSplitShare(mode, text, totalCents)).toEqual({ isValid: true, value: expectedCents });
});

test.each([
  ['percent', '100', 10_000, 'Enter a percent between 0 and 100.'],
  ['percent', '', 10_000, 'Enter a percent between 0 and 100.'],
  ['percent', '50', 1, 'Each part needs at least $0.01.'],
  ['amount', '100', 10_000, 'Enter less than the total of $100.00.'],
])('rejects %s %j of %d cents', (mode, text, totalCents, expectedMessage) => {
  expect(parseSplitShare(mode, text, totalCents)).toEqual({ isValid: false, message: expectedMessage });
});
