import { applyRoundTrip } from './tripForm';

test.each([
  ['12.5', true, '25.0'],
  ['25.0', false, '12.5'],
  ['800', true, '1,600.0'],
  ['1,600.0', false, '800.0'],
  ['far', true, 'far'],
])('applyRoundTrip(%j, %j) is %j', (milesText, isRoundTrip, expectedText) => {
  expect(applyRoundTrip(milesText, isRoundTrip)).toBe(expectedText);
});
