import { layOutTextLines } from '../../../test/layOutTextLines';
import { parseBusinessCard } from './parseBusinessCard';

function parseRows(rows) {
  return parseBusinessCard(layOutTextLines(rows));
}

test('reads all four fields', () => {
  const card = parseRows([
    'BLUE HERON',
    'DANA REYES',
    'Senior Designer',
    '12 Alder St',
    'Olympia, WA 98501',
    '(360) 555-0142',
    'dana@blueheron.com',
  ]);
  expect(card).toEqual({
    name: 'Dana Reyes',
    company: 'Blue Heron',
    phone: '(360) 555-0142',
    email: 'dana@blueheron.com',
  });
});

test('returns empty strings for a blank card', () => {
  expect(parseRows([])).toEqual({ name: '', company: '', phone: '', email: '' });
});

test.each([
  ['skips a job title', ['General Manager', 'Dana Reyes'], 'Dana Reyes'],
  ['removes a credential', ['Dana Reyes CPA'], 'Dana Reyes'],
  ['removes a job title on the same line', ['Dana Reyes | Insurance Agent'], 'Dana Reyes'],
  ['skips a company named after the person', ['Reyes Plumbing', 'Dana Reyes', 'reyes@gmail.com'], 'Dana Reyes'],
  ['keeps accents and name prefixes', ["JOSÉ O'NEIL-MCKAY"], "José O'Neil-McKay"],
  ['is empty when only a company is printed', ['Harbor Hardware', '360-555-0142'], ''],
])('name %s', (_, rows, expected) => {
  expect(parseRows(rows).name).toBe(expected);
});

test.each([
  ['joins a two-line logo', ['REYES', 'PLUMBING', 'Dana Reyes', 'Owner'], 'Reyes Plumbing'],
  ['keeps the legal form', ['Dana Reyes', 'Northwind, LLC'], 'Northwind, LLC'],
  ['skips a slogan', ['Dana Reyes', 'We fix it right the first time'], ''],
])('company %s', (_, rows, expected) => {
  expect(parseRows(rows).company).toBe(expected);
});

test.each([
  [['Fax: 360-555-0100', 'Tel: 360-555-0142'], '360-555-0142'],
  [['F 360.555.0100 | P 360.555.0142'], '360.555.0142'],
  [['T 360.555.0142 F 360.555.0100'], '360.555.0142'],
  [['360-555-0100 (fax)', '+1 360 555 0142 cell'], '+1 360 555 0142'],
  [['+44 20 7946 0958'], '+44 20 7946 0958'],
  [['Fax (360) 555-0100'], ''],
  [['Olympia, WA 98501-1234'], ''],
])('phone of %j is "%s"', (rows, expected) => {
  expect(parseRows(rows).phone).toBe(expected);
});

test('removes the spaces that OCR inserted in an email address', () => {
  expect(parseRows(['E: Dana.Reyes @blueheron. com']).email).toBe('dana.reyes@blueheron.com');
});
