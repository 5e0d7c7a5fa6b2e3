import fc from 'fast-check';
import { addToDate } from './calendarDate';
import { getFilingYear, getFiscalQuarter, getQuarterRange, getYearRange } from './periods';

test.each([
  ['2026-03-31', 1, { year: 2026, quarter: 1 }],
  ['2026-04-01', 1, { year: 2026, quarter: 2 }],
  ['2026-07-01', 7, { year: 2026, quarter: 1 }],
  ['2026-06-30', 7, { year: 2025, quarter: 4 }],
])('%s with fiscal start month %d is in %j', (date, fiscalStartMonth, expected) => {
  expect(getFiscalQuarter(date, fiscalStartMonth)).toEqual(expected);
});

test('a fiscal year that starts in March ends on the leap day', () => {
  expect(getYearRange(2023, 3)).toEqual({ startDate: '2023-03-01', endDate: '2024-02-29' });
});

test('the range of a date’s quarter contains the date', () => {
  fc.assert(
    fc.property(fc.nat(3_000), fc.integer({ min: 1, max: 12 }), (days, fiscalStartMonth) => {
      const date = addToDate('2020-01-01', { days });
      const { startDate, endDate } = getQuarterRange(getFiscalQuarter(date, fiscalStartMonth), fiscalStartMonth);
      expect(startDate <= date && date <= endDate).toBe(true);
    }),
    { seed: 1 },
  );
});

test.each([
  ['2027-04-15', 2026],
  ['2027-04-16', 2027],
])('on %s the filing year is %d', (today, expectedYear) => {
  expect(getFilingYear(today, 1)).toBe(expectedYear);
});
