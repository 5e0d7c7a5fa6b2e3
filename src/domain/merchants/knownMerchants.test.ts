import { BUNDLED_CATEGORIES } from '../categories/bundledCategories';
import { findKnownMerchant } from './knownMerchants';
import { createNameKey, MERCHANT_GROUPS } from './merchantIndex';
import { AMBIGUOUS_NAMES, MERCHANT_ALIASES } from './nameExceptions';

describe('findKnownMerchant', () => {
  test.each([
    ['COSTCO WHSE', 'Costco Wholesale', null],
    ['mcdonalds', "McDonald's", 'meals'],
    ['Lowe’s', "Lowe's", 'supplies'],
    ['WAL-MART #1234', 'Walmart', null],
    ['Home Depot', 'The Home Depot', 'supplies'],
    ['Barnes and Noble', 'Barnes & Noble', null],
    ['STARBUCKS OLYMPIA WA', 'Starbucks', 'meals'],
    ['AMZN Mktp US', 'Amazon', null],
    ['Shell 5744', 'Shell', 'fuel'],
    ['ZOOM.US', 'Zoom', 'software'],
  ])('resolves %s to %s', (text, name, categoryId) => {
    expect(findKnownMerchant(text)).toEqual({ name, categoryId });
  });

  test('prefers the longest matching name', () => {
    expect(findKnownMerchant('Amazon web services')).toEqual({ name: 'Amazon Web Services', categoryId: 'software' });
  });

  test.each(['Shell Beach Cafe', 'Apple Valley Plumbing', 'Upstairs Bistro', 'constructor', ''])(
    'returns null for "%s"',
    (text) => {
      expect(findKnownMerchant(text)).toBeNull();
    },
  );
});

describe('the merchant list', () => {
  const tradeNames = MERCHANT_GROUPS.flatMap((group) => group.entries).flatMap((entry) => entry.split('|'));

  test('uses only bundled category ids', () => {
    const categoryIds = [null, ...BUNDLED_CATEGORIES.map((category) => category.id)];
    expect(MERCHANT_GROUPS.filter((group) => !categoryIds.includes(group.categoryId))).toEqual([]);
  });

  test('has no duplicate key', () => {
    const keys = [...tradeNames, ...Object.values(MERCHANT_ALIASES).flat()].map(createNameKey);
    expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
  });

  test('contains every name that has an exception', () => {
    const names = [...AMBIGUOUS_NAMES, ...Object.keys(MERCHANT_ALIASES)];
    expect(names.filter((name) => !tradeNames.includes(name))).toEqual([]);
  });
});
