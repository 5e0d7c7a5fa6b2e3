import { EVERYDAY_QUESTIONS } from '../../../test/everydayTaxQuestions';
import { DEVELOPMENT_QUESTIONS, HOLDOUT_QUESTIONS } from '../../../test/taxQuestions';
import { selectNotes } from './selectNotes';

function selectNoteIds(question, previousNoteId) {
  return selectNotes(question, { previousNoteId }).map(({ id }) => id);
}

test.each([...DEVELOPMENT_QUESTIONS, ...EVERYDAY_QUESTIONS])('"%s" selects %s first', (question, expectedId) => {
  expect(selectNoteIds(question)[0]).toBe(expectedId);
});

test('keywords alone select the expected note for at least 18 of the 20 holdout questions', () => {
  const matches = HOLDOUT_QUESTIONS.filter(([question, expectedId]) => selectNoteIds(question).includes(expectedId));

  expect(matches.length).toBeGreaterThanOrEqual(18);
});

test.each([
  ['scanned', 'scannedReceipts'],
  ['commuting', 'commuting'],
  ['lunches', 'meals'],
  ['penalties', 'notDeductible'],
])('matches the inflected keyword "%s"', (question, expectedId) => {
  expect(selectNoteIds(question)).toEqual([expectedId]);
});

test('selects a note for each topic of a question', () => {
  expect(selectNoteIds('Can I deduct the hotel and the tolls?').sort()).toEqual(['parkingAndTolls', 'travel']);
});

test('a list of everyday terms does not outrank what is asked about them', () => {
  expect(selectNoteIds('I lost the receipt for flour, sugar and eggs')).toEqual(['receipts', 'inventory']);
});

test('a note with a keyword is selected beside one with several', () => {
  expect(selectNoteIds('Can I deduct the flight, the hotel, a taxi and lunch?')).toEqual(['travel', 'meals']);
});

test.each(['What is the capital of France?', 'carpet', 'I added it up', 'I plan to take care and save', '🙂', ''])(
  'selects nothing for "%s"',
  (question) => {
    expect(selectNoteIds(question)).toEqual([]);
  },
);

test('a follow-up that names no topic keeps the previous note', () => {
  expect(selectNoteIds('And in 2025?', 'meals')).toEqual(['meals']);
});

test('a follow-up that refers back keeps the previous note beside its own', () => {
  expect(selectNoteIds('What if it was at a golf outing?', 'meals')).toEqual(['entertainment', 'meals']);
});

test('a question on a new topic drops the previous note', () => {
  expect(selectNoteIds('When are quarterly taxes due?', 'meals')).toEqual(['estimatedTax']);
});
