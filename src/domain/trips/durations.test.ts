import { formatDuration, formatElapsedTime } from './durations';

test.each([
  [0, '0:00'],
  [3_599, '59:59'],
  [3_600, '1:00:00'],
  [90_061, '25:01:01'],
])('formatElapsedTime(%i) is %s', (seconds, expectedText) => {
  expect(formatElapsedTime(seconds)).toBe(expectedText);
});

test.each([
  [5, '1 min'],
  [3_599, '1 hr'],
  [7_500, '2 hr 5 min'],
])('formatDuration(%i) is %s', (seconds, expectedText) => {
  expect(formatDuration(seconds)).toBe(expectedText);
});
