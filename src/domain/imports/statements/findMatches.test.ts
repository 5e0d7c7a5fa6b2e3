import fc from 'fast-check';
import { countDaysBetween, createDate } from '../../dates/calendarDate';
import { findMatches } from './findMatches';

const matchRows = (rows, items) => findMatches(rows, items, 'card');
const buildRow = (fields = {}) => ({
  date: '2026-03-10',
  merchant: 'Luna Grill',
  amountCents: -5_000,
  isRestaurant: false,
  ...fields,
});
const buildItem = ({ categoryId = 'meals', ...fields } = {}) => ({
  kind: 'expense',
  paymentLabelId: null,
  date: '2026-03-10',
  merchant: 'Luna Grill',
  amountCents: 5_000,
  allocations: [{ categoryId }],
  ...fields,
});

test.each([
  ['2026-03-02', 0],
  ['2026-03-03', 1],
  ['2026-03-17', 1],
  ['2026-03-18', 0],
])('an item of %s gives %i matches for a row of March 10', async (date, expectedCount) => {
  expect((await matchRows([buildRow()], [buildItem({ date })])).matches).toHaveLength(expectedCount);
});

test('prefers the closer name to the closer date', async () => {
  const similarItem = buildItem({ merchant: 'The Luna Restaurant', date: '2026-03-05' });

  expect((await matchRows([buildRow()], [buildItem({ merchant: 'Paper Mill' }), similarItem])).matches[0].item).toBe(
    similarItem,
  );
});

test('gives an item to the closer of two rows', async () => {
  const closerRow = buildRow({ date: '2026-03-11' });

  expect((await matchRows([buildRow({ date: '2026-03-13' }), closerRow], [buildItem()])).matches).toMatchObject([
    { row: closerRow },
  ]);
});

test.each([
  ['Luna Grill', 1],
  ['Paper Mill', 0],
])('an item of %s on another card gives %i matches', async (merchant, expectedCount) => {
  expect((await matchRows([buildRow()], [buildItem({ merchant, paymentLabelId: 'debit-card' })])).matches).toHaveLength(
    expectedCount,
  );
});

test('prefers the item of this card to that of another', async () => {
  const items = [
    buildItem({ paymentLabelId: 'debit-card' }),
    buildItem({ paymentLabelId: 'card', date: '2026-03-08' }),
  ];

  expect((await matchRows([buildRow()], items)).matches[0].item).toBe(items[1]);
});

test('matches a payout to income that was recorded gross beside its fee', async () => {
  const income = buildItem({ kind: 'income', categoryId: 'sales', amountCents: 10_000 });
  const fee = buildItem({ categoryId: 'fees', amountCents: 300 });

  expect((await matchRows([buildRow({ kind: 'payout', amountCents: 9_700 })], [income, fee])).matches[0].item).toBe(
    income,
  );
});

test('does not match a charge to a refund of the same amount', async () => {
  expect((await matchRows([buildRow()], [buildItem({ kind: 'refund' })])).matches).toEqual([]);
});

test.each([
  ['30% above its receipt', { amountCents: -6_500 }, {}, 1],
  ['over 30% above its receipt', { amountCents: -6_501 }, {}, 0],
  ['below its receipt', { amountCents: -4_900 }, {}, 0],
  ['of another restaurant', { amountCents: -6_000, merchant: 'Harbor Grill' }, {}, 0],
  ['that is not for a meal', { amountCents: -6_000 }, { categoryId: 'supplies' }, 0],
  ['that the bank calls dining', { amountCents: -6_000, isRestaurant: true }, { categoryId: 'uncategorized' }, 1],
])('decides on a tip for a charge %s', async (_, rowFields, itemFields, expectedCount) => {
  expect((await matchRows([buildRow(rowFields)], [buildItem(itemFields)])).tips).toHaveLength(expectedCount);
});

describe('for any rows and items', () => {
  const entries = fc.array(
    fc.record({
      date: fc.integer({ min: 1, max: 28 }).map((day) => createDate(2026, 3, day)),
      merchant: fc.constantFrom('Luna Grill', 'Luna Paper', 'Paper Mill', ''),
      amountCents: fc.constantFrom(500, 600, 900),
    }),
  );

  function assertProperty(checkResult) {
    const property = fc.asyncProperty(entries, entries, async (rowEntries, itemEntries) => {
      const rows = rowEntries.map((entry) => buildRow({ ...entry, amountCents: -entry.amountCents }));
      const items = itemEntries.map(buildItem);
      checkResult({ rows, items, ...(await matchRows(rows, items)) });
    });
    return fc.assert(property, { seed: 9, numRuns: 200 });
  }

  test('no row or item is used twice', async () => {
    await assertProperty(({ matches, tips }) => {
      const members = [...matches, ...tips].flatMap(({ row, item }) => [row, item]);
      expect(new Set(members).size).toBe(members.length);
    });
  });

  test('no equal amounts within a week are left unmatched', async () => {
    await assertProperty(({ rows, items, matches }) => {
      const members = new Set(matches.flatMap(({ row, item }) => [row, item]));
      const canMatch = (row, item) =>
        item.amountCents === -row.amountCents && Math.abs(countDaysBetween(row.date, item.date)) <= 7;
      const openItems = items.filter((item) => !members.has(item));
      expect(rows.filter((row) => !members.has(row) && openItems.some((item) => canMatch(row, item)))).toEqual([]);
    });
  });
});

test('reports rising progress', async () => {
  const rows = Array.from({ length: 2_500 }, () => buildRow());
  const fractions = [];

  await findMatches(rows, [buildItem()], 'card', async (fraction) => void fractions.push(fraction));

  expect(fractions.length).toBeGreaterThan(3);
  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
});
