import { buildRateTable } from './rates';
import { computeMileageTotal, computeTripValueCents } from './valuation';

const rateTable = buildRateTable([]);

test.each([
  ['2025-05-01', 100, 700],
  ['2026-03-01', 30, 218],
  ['2026-06-30', 1_000, 7_250],
  ['2026-07-01', 1_000, 7_600],
  ['2027-01-04', 1_000, null],
  ['2018-12-31', 1_000, null],
])('on %s, %d tenths of a mile are worth %p cents', (date, distanceTenths, expectedCents) => {
  expect(computeTripValueCents(rateTable, { date, distanceTenths })).toBe(expectedCents);
});

test('an owner’s rate replaces the bundled rate of the same date', () => {
  const editedTable = buildRateTable([{ effectiveFrom: '2025-01-01', millsPerMile: 500 }]);

  expect(computeTripValueCents(editedTable, { date: '2025-05-01', distanceTenths: 100 })).toBe(500);
});

test('a total rounds once per rate period', () => {
  const trips = Array(1_000).fill({ date: '2026-03-02', distanceTenths: 10 });

  expect(computeMileageTotal(rateTable, trips).valueCents).toBe(72_500);
});

test('a total keeps the distance that has no rate', () => {
  const total = computeMileageTotal(rateTable, [
    { date: '2026-12-31', distanceTenths: 100 },
    { date: '2027-01-01', distanceTenths: 50 },
  ]);

  expect(total).toMatchObject({ distanceTenths: 150, valueCents: 760, unratedDistanceTenths: 50 });
});
