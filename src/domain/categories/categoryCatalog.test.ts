import { LINE_IDS } from '../tax/scheduleC';
import { BUNDLED_CATEGORIES } from './bundledCategories';
import { getDeductiblePercent } from './category';
import { buildCategoryCatalog, getCategory } from './categoryCatalog';

const EMPTY_OVERRIDE = { name: null, lineId: null, percentChanges: [], isArchived: false };

test('every Schedule C line has a bundled category', () => {
  expect(BUNDLED_CATEGORIES.map((category) => category.lineId)).toEqual(expect.arrayContaining(LINE_IDS));
});

test('bundled category ids are unique', () => {
  expect(buildCategoryCatalog([]).size).toBe(BUNDLED_CATEGORIES.length);
});

test('a renamed bundled category keeps its line and treatment', () => {
  const catalog = buildCategoryCatalog([{ ...EMPTY_OVERRIDE, id: 'gifts', name: 'Presents' }]);

  expect(getCategory(catalog, 'gifts')).toMatchObject({
    name: 'Presents',
    lineId: 'otherExpenses',
    taxTreatment: 'gift',
  });
});

test('a changed percentage leaves earlier years unchanged', () => {
  const override = { ...EMPTY_OVERRIDE, id: 'meals', percentChanges: [{ fromYear: 2026, percent: 80 }] };
  const meals = getCategory(buildCategoryCatalog([override]), 'meals');

  expect([2025, 2026, 2027].map((taxYear) => getDeductiblePercent(meals, taxYear))).toEqual([50, 80, 80]);
});

test('a custom category on the car and truck line is a vehicle running cost', () => {
  const catalog = buildCategoryCatalog([{ ...EMPTY_OVERRIDE, id: 'custom', name: 'Diesel', lineId: 'carAndTruck' }]);

  expect(getCategory(catalog, 'custom').taxTreatment).toBe('vehicleRunningCost');
});
