import { BUNDLED_RATES } from '../mileage/rates';
import { buildMessages, MAX_INPUT_LENGTH, MAX_QUESTION_LENGTH } from './buildMessages';
import { findAskedYear } from './findAskedYear';
import { buildNote, NOTE_DEFINITIONS } from './referenceNotes';

const TODAY = '2027-01-08';

function buildNotes(year) {
  return NOTE_DEFINITIONS.map((definition) => buildNote(definition, { year, today: TODAY, rateTable: BUNDLED_RATES }));
}

test.each([
  ['mileageRate', 2026, 'The rate for 2026 is 72.5¢ a mile from Jan 1, then 76¢ a mile from Jul 1.'],
  ['mileageRate', 2026, 'The rate for 2027 is not in this app'],
  ['mileageRate', 2021, 'The rate for 2021 is 56¢'],
  ['meals', 2026, 'is 50% deductible'],
  ['staffMeals', 2025, 'are 50% deductible in 2025'],
  ['staffMeals', 2026, 'are 0% deductible in 2026'],
  ['equipment', 2024, '(line 27a)'],
  ['equipment', 2025, '(line 27b)'],
  ['loans', 2025, 'deductible on line 16b'],
  ['loans', 2026, 'deductible on line 16c'],
  ['contractors', 2025, '$600 or more'],
  ['contractors', 2026, '$2,000 or more'],
  ['estimatedTax', 2027, 'Jan 15, 2027'],
])('the %s note for %i says "%s"', (noteId, year, expectedText) => {
  expect(buildNotes(year).find(({ id }) => id === noteId).text).toContain(expectedText);
});

test('a note does not claim a tax year for which it was not checked', () => {
  expect(buildNotes(2027)[0].taxYear).toBe(2026);
});

test('the longest question fits in the input limit with the three longest notes', () => {
  const notes = buildNotes(2026).sort((first, second) => second.text.length - first.text.length);
  const exchange = { question: 'x'.repeat(MAX_QUESTION_LENGTH), notes: notes.slice(0, 3) };

  const contents = buildMessages(exchange, [], TODAY).map(({ content }) => content);

  expect(contents.join('').length).toBeLessThan(MAX_INPUT_LENGTH);
});

test.each([
  ['What was the rate in 2025?', 2025],
  ['And Last year?', 2026],
  ['this year', 2027],
  ['I paid $2025 for a laptop', null],
  ['I drove 2020 miles', null],
  ['I paid him 2000', null],
])('the year that "%s" asks about is %s', (question, expectedYear) => {
  expect(findAskedYear(question, TODAY)).toBe(expectedYear);
});
