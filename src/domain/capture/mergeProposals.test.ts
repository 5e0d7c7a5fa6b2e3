import { parseReceipt } from '../receipts/parseReceipt';
import { mergeProposals } from './mergeProposals';

const EMPTY_PROPOSAL = parseReceipt([], '2026-10-15');

test('an unreadable second attachment changes nothing', () => {
  const receipt = { ...EMPTY_PROPOSAL, totalCents: 4_200, otherTotalsCents: [3_889], cardLastFour: '4242' };

  expect(mergeProposals(receipt, EMPTY_PROPOSAL)).toEqual(receipt);
});

test.each([
  ['the second fills a field that the first lacks', {}, { date: '2026-03-03' }, { date: '2026-03-03' }],
  [
    'the total of the second is the first runner-up',
    { totalCents: 4_200, otherTotalsCents: [3_889] },
    { totalCents: 5_000, otherTotalsCents: [4_200] },
    { totalCents: 4_200, otherTotalsCents: [5_000, 3_889] },
  ],
  [
    'a foreign receipt takes no total from the second',
    { foreignCurrency: 'EUR' },
    { totalCents: 12_000 },
    { foreignCurrency: 'EUR', totalCents: null },
  ],
  [
    'a return does not make the total of a purchase a refund',
    { totalCents: 4_200 },
    { totalCents: 900, isReturn: true },
    { totalCents: 4_200, isReturn: false },
  ],
])('%s', (_description, first, second, expected) => {
  expect(mergeProposals({ ...EMPTY_PROPOSAL, ...first }, { ...EMPTY_PROPOSAL, ...second })).toMatchObject(expected);
});
