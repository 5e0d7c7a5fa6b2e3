import { isMerchantMatch, scoreReceipts } from './receiptScoring';

const LABELS = { merchant: 'Harbor Hardware', date: '2026-03-04', totalCents: 4200 };
const NO_VALUES = { merchant: null, date: null, totalCents: null };

describe('isMerchantMatch', () => {
  test.each([
    ['HARBOR-HARDWARE', true],
    ['Harbor Hardvare', true],
    ['Harbor H', true],
    ['Harbor', false],
    ['Harbor Hardware and Garden', false],
    ['', false],
  ])('compares "%s" with "Harbor Hardware" as %s', (predicted, expected) => {
    expect(isMerchantMatch(predicted, 'Harbor Hardware')).toBe(expected);
  });
});

describe('scoreReceipts', () => {
  test('counts a missing total as neither correct nor wrong', () => {
    const results = [4200, 4200, 999, null].map((totalCents) => ({
      expected: LABELS,
      predicted: { ...LABELS, totalCents },
    }));
    expect(scoreReceipts(results)).toEqual({ allFields: 50, total: 50, wrongTotal: 25, date: 100, merchant: 100 });
  });

  test('does not score a null label', () => {
    const scores = scoreReceipts([{ expected: { ...LABELS, date: null }, predicted: LABELS }]);
    expect(scores).toMatchObject({ allFields: 100, date: null });
  });

  test('returns null scores when every label is null', () => {
    const scores = scoreReceipts([{ expected: NO_VALUES, predicted: LABELS }]);
    expect(Object.values(scores)).toEqual([null, null, null, null, null]);
  });
});
