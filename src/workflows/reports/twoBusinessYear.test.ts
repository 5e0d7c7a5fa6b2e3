import { loadScheduleCLines } from '../../../test/reportRecords';
import { createTwoBusinessYear } from '../../../test/twoBusinessYear';
import { loadPackageContent } from '../export/loadPackageContent';

// Every expected value is derived from docs/tax-rules.md, not from the output of the code.

test('the calendar-year business has the expected Schedule C', async () => {
  const { services, bakery } = await createTwoBusinessYear();

  expect(await loadScheduleCLines(services, bakery)).toMatchObject({
    1: 3_100_000, // 30,000 + the payout of 970 + its fee of 30
    2: 25_000,
    4: 750_000, // 1,000 + 8,000 − 1,500
    7: 2_325_000,
    9: 226_998, // 1,500.5 × 0.725 + 1,499.5 × 0.76 + tolls of 42.50
    10: 3_000,
    '16b': 11_700, // 15% × 780
    '16c': 31_000,
    22: 24_001, // 300.01 − 60
    '24b': 11_851, // 50% × (101.01 − 20 + 96 + 60)
    25: 12_600,
    '27b': 244_500, // 2,400 + gifts of 20 and 25
    28: 565_650,
    30: 75_000, // Half of 300 square feet × 5
    31: 1_684_350,
  });
});

test('the July business has the expected Schedule C for the year that ends in June 2026', async () => {
  const { services, studio } = await createTwoBusinessYear();

  expect(await loadScheduleCLines(services, studio, { year: 2025 })).toMatchObject({
    9: 29_000, // 400 × 0.725
    '16b': 2_000, // 5% × 400
    22: 20_000, // The refund in July belongs to the next year
    31: -51_000,
  });
});

test('the July business has the expected Schedule C for the year that begins in July 2026', async () => {
  const { services, studio } = await createTwoBusinessYear();

  expect(await loadScheduleCLines(services, studio)).toMatchObject({
    1: 90_000,
    6: 4_000, // 40% of the refund of June's supplies
    9: 45_600, // 600 × 0.76; the miles of 2027 have no rate
    '16b': 1_900, // 5% × 380
    '27b': 500, // What the bakery's gift left of the cap
    30: 46_000, // Limited to line 29
    31: 0,
  });
});

test('Part IV of the July business has the business miles of its own tax year', async () => {
  const { services, studio } = await createTwoBusinessYear();

  const { businesses } = await loadPackageContent(services, { businessIds: [studio.id], year: 2026 });

  expect(businesses[0].vehicles.map((vehicle) => vehicle.claimedDistanceTenths)).toEqual([6_000, 500]);
});
