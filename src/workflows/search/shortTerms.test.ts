import { createTestContext, insertExpense, insertTrip } from '../../../test/records';
import { foldCharacter } from '../../domain/search/searchTerms';
import { searchRecords } from './searchRecords';

const PRINTABLE_ASCII_CHARACTERS = Array.from({ length: 94 }, (_, index) => String.fromCodePoint(0x21 + index));

/** The first and the last searchable code point of each range of the character mask. */
const RANGE_BOUNDARY_CHARACTERS = [
  0x80, 0xbf, 0xc0, 0xff, 0x100, 0x1fff, 0x200b, 0x209f, 0x20a0, 0x20cf, 0x20d0, 0xfffd, 0x10000, 0x10ffff,
].map((codePoint) => String.fromCodePoint(codePoint));

let services;
let business;

beforeEach(async () => {
  ({ services, business } = await createTestContext());
});

async function searchPurposes(searchText) {
  const page = await searchRecords(services, { searchText }, null, { event: 0, contact: 0, trip: 100 });
  return page.trips.map(({ purpose }) => purpose);
}

test.each([
  ['printable ASCII character', PRINTABLE_ASCII_CHARACTERS],
  ['character at the boundary of a masked range', RANGE_BOUNDARY_CHARACTERS],
])('each %s finds the trips that have a form of it', async (_description, characters) => {
  for (const purpose of characters) await insertTrip(services, { business, endLabel: '', purpose });

  for (const character of characters) {
    const expectedPurposes = characters.filter((other) => foldCharacter(other) === foldCharacter(character));
    expect((await searchPurposes(character)).sort()).toEqual(expectedPurposes);
  }
});

test('a letter finds its accented forms in every range', async () => {
  for (const purpose of ['Ö', 'ő', 'ở', 'é']) await insertTrip(services, { business, endLabel: '', purpose });

  expect((await searchPurposes('o')).sort()).toEqual(['Ö', 'ő', 'ở']);
});

test('a character narrows the matches of a longer term', async () => {
  for (const purpose of ['Booth #4', 'Booth 5']) await insertTrip(services, { business, purpose });

  expect(await searchPurposes('booth #')).toEqual(['Booth #4']);
});

test('a character that an edit removed is not found', async () => {
  const { id } = await insertExpense(services, { business, note: '~' });

  await insertExpense(services, { business, id, note: '' });

  expect((await searchRecords(services, { searchText: '~' })).entries).toEqual([]);
});
