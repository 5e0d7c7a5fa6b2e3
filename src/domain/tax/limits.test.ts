import { getTaxLimits, listEstimatedTaxPeriods } from './limits';

test.each([
  [2025, 60_000],
  [2026, 200_000],
])('the 1099-NEC threshold of %d is %d cents', (taxYear, expectedCents) => {
  expect(getTaxLimits(taxYear).form1099NecThresholdCents).toBe(expectedCents);
});

test.each([
  [2022, ['2022-04-18', '2022-06-15', '2022-09-15', '2023-01-17']],
  [2023, ['2023-04-18', '2023-06-15', '2023-09-15', '2024-01-16']],
  [2024, ['2024-04-15', '2024-06-17', '2024-09-16', '2025-01-15']],
  [2026, ['2026-04-15', '2026-06-15', '2026-09-15', '2027-01-15']],
])('estimated tax for %d is due on %j', (year, expectedDates) => {
  expect(listEstimatedTaxPeriods(year).map(({ dueDate }) => dueDate)).toEqual(expectedDates);
});
