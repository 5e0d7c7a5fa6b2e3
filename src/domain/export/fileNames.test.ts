import { createSafeName, reserveUniqueName } from './fileNames';

test.each([
  ['Café "A/B" #1', 'Cafe-A-B-1'],
  ['Lowe’s', 'Lowes'],
  ['../..', 'Business'],
  ['🥐', 'Business'],
  ['CON', 'CON-Business'],
])('converts %j to the file name %j', (text, expectedName) => {
  expect(createSafeName(text, 'Business')).toBe(expectedName);
});

test('names that differ only in case get distinct suffixes', () => {
  const usedNames = new Set();

  expect(['Shop', 'SHOP', 'shop'].map((name) => reserveUniqueName(usedNames, name))).toEqual([
    'Shop',
    'SHOP-2',
    'shop-3',
  ]);
});
