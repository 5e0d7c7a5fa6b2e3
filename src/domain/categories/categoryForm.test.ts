import { buildCategoryCatalog, getCategory } from './categoryCatalog';
import {
  buildCategoryRecord,
  categoryFormSchema,
  getCategoryFormValues,
  getLinePercent,
  listAllowedLineIds,
} from './categoryForm';

const meals = getCategory(buildCategoryCatalog([]), 'meals');

function editMeals(values) {
  const form = categoryFormSchema.parse({ ...getCategoryFormValues(meals, 2027), ...values });
  return buildCategoryRecord('meals', { category: meals, record: null }, form, 2027);
}

test('renaming a bundled category overrides nothing else', () => {
  expect(editMeals({ name: 'Lunches' })).toEqual({
    id: 'meals',
    name: 'Lunches',
    lineId: null,
    percentChanges: [],
    isArchived: false,
  });
});

test('a changed percent is stored with its first year', () => {
  expect(editMeals({ percent: '80', fromYear: '2026' }).percentChanges).toEqual([{ fromYear: 2026, percent: 80 }]);
});

test('an expense category cannot move to an income line', () => {
  expect(listAllowedLineIds(meals)).not.toContain('grossReceipts');
});

test('a bundled category can return to its own line', () => {
  const parking = getCategory(buildCategoryCatalog([]), 'parkingAndTolls');

  expect(listAllowedLineIds({ ...parking, lineId: 'travel' })).toContain('carAndTruck');
});

test.each([
  ['meals', 50],
  ['supplies', 100],
])('a new category on the %s line starts at %i percent', (lineId, expectedPercent) => {
  expect(getLinePercent(lineId, 2027)).toBe(expectedPercent);
});
