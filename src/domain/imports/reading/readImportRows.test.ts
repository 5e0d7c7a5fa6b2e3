import { buildChaseCardLines, CHASE_CARD_HEADER, readLines, STATEMENT_FILES } from '../../../../test/importFixtures';
import { openImportFile } from './importFile';
import { MAX_FILE_SIZE_BYTES, MAX_ROW_COUNT } from './table';

const CLEAN_LINES = STATEMENT_FILES['Chase card'];
const [, PURCHASE_LINE, CREDIT_LINE] = CLEAN_LINES;

const mapCells = (mapCell, delimiter = ',') => CLEAN_LINES.map((line) => line.split(',').map(mapCell).join(delimiter));
const replaceText = (pattern, text) => CLEAN_LINES.map((line) => line.replace(pattern, text));

describe('a file as people save it', () => {
  test.each([
    ['semicolons', mapCells(String, ';')],
    ['tabs', mapCells(String, '\t')],
    ['semicolons and decimal commas', mapCells((cell) => cell.replace('.', ','), ';')],
    ['a space before each quoted cell', mapCells((cell) => `"${cell}"`, ', ')],
    ['a header in capitals', [CHASE_CARD_HEADER.toUpperCase(), PURCHASE_LINE, CREDIT_LINE]],
    ['a byte-order mark', replaceText('Transaction', '\ufeffTransaction')],
    ['mixed line endings', [`${CHASE_CARD_HEADER}\r${PURCHASE_LINE}\r`, CREDIT_LINE]],
    ['title rows', ['sep=,', 'Card activity; March', 'Exported,04/01/2026', '', ...CLEAN_LINES]],
    ['blank rows', [CHASE_CARD_HEADER, ' ', PURCHASE_LINE, ',,,,,,', CREDIT_LINE]],
    ['a totals row', [...CLEAN_LINES, ',,Grand total,,,-1214.56,']],
    ['a repeated header', [CHASE_CARD_HEADER, PURCHASE_LINE, CHASE_CARD_HEADER, CREDIT_LINE]],
    ['reversed columns', CLEAN_LINES.map((line) => line.split(',').reverse().join(','))],
    ...['"-$1,234.56"', '"($1,234.56)"', '$-1234.56', '1234.56-', '−1234.56 USD', '-1234.5600000000001'].map(
      (amount) => [`the amount ${amount}`, replaceText('-1234.56', amount)],
    ),
    ...['3/4/26', '03-04-2026', '2026-03-04T23:30:00-08:00', '"Mar 4, 2026"', '4-Mar-26', '3/4/2026 1:05 PM'].map(
      (date) => [`the date ${date}`, replaceText('03/04/2026', date)],
    ),
  ])('gives the rows of the clean file with %s', async (_, lines) => {
    expect(await readLines(lines)).toMatchObject({
      moneyRows: [
        { date: '2026-03-04', description: 'HARBOR HARDWARE', amountCents: -123_456 },
        { date: '2026-03-05', description: 'PAPER MILL', amountCents: 2_000 },
      ],
      omittedRows: [],
    });
  });

  test('keeps merchants whose names look like summary rows', async () => {
    const lines = buildChaseCardLines([
      ['03/04/2026', 'TOTAL WINE', '-9.00'],
      ['03/04/2026', 'NEW BALANCE', '-80.00'],
    ]);

    expect((await readLines(lines)).moneyRows).toHaveLength(2);
  });

  test('takes the description of a mileage log as its purpose', async () => {
    const { tripRows } = await readLines(['Date,Description,Miles', '2026-03-04,Bank run,8.25 mi']);

    expect(tripRows).toMatchObject([{ purpose: 'Bank run', distanceTenths: 83 }]);
  });
});

describe('an unreadable row', () => {
  test.each([
    ['02/30/2026,,CAFE,,Sale,-5.00,', 'The date “02/30/2026” can’t be read.'],
    [',,CAFE,,Sale,-5.00,', 'The date is missing.'],
    [',,TOTAL WINE,,Sale,-5.00,', 'The date is missing.'],
    [',,NEW BALANCE,Shopping,Sale,-5.00,', 'The date is missing.'],
    ['03/04/2026,,CAFE,,Sale,n/a,', 'The amount “n/a” can’t be read.'],
    ['03/04/2026,,CAFE,,Sale,-1.234,', 'The amount “-1.234” can’t be read.'],
    ['03/04/2026,,CAFE,,Sale,"-12,50",', 'The amount “-12,50” can’t be read.'],
    ['03/04/2026,,CAFE,,Sale,-€5.00,', 'The amount is in euros (EUR).'],
    ['03/04/2026,,CAFE', 'The amount is missing.'],
    ['03/04/2026,,CAFE,,Sale,-1,234.56,', 'It has too many columns.'],
    ['03/04/2026,,CAFE,,Sale,-1,234.56', 'It has too many columns.'],
    ['03/04/2026,,"CAFE,,Sale,-5.00,', 'A quotation mark is out of place.'],
  ])('%s is listed, and its neighbors are read', async (line, reason) => {
    const { moneyRows, omittedRows } = await readLines([CHASE_CARD_HEADER, PURCHASE_LINE, line, CREDIT_LINE]);

    expect(omittedRows).toEqual([{ lineNumber: 3, reason, isUnreadable: true }]);
    expect(moneyRows.map((row) => row.lineNumber)).toEqual([2, 4]);
  });

  test('has the line number of the file after a cell with a line break', async () => {
    const lines = [CHASE_CARD_HEADER, '03/04/2026,,"CORNER\nCAFE",,Sale,-5.00,', '', '03/05/2026,,MILL,,Sale,x,'];

    expect((await readLines(lines)).omittedRows).toMatchObject([{ lineNumber: 5 }]);
  });
});

describe('refusals', () => {
  test.each([
    ['an empty file', [''], 'This file is empty.'],
    ['a header without rows', [CHASE_CARD_HEADER], 'no rows'],
    ['a PDF', ['%PDF-1.7', '1 0 obj'], 'not a PDF'],
    ['a currency in the header', ['Date,Description,Amount (EUR)', '2026-03-04,CAFE,5.00'], 'euros (EUR)'],
    ['a currency column', ['Date,Description,Amount,Currency', '2026-03-04,CAFE,5.00,sek'], 'This file is in SEK.'],
    ['a currency symbol', ['Date,Description,Debit,Credit', '2026-03-04,CAFE,£5.00,'], 'British pounds (GBP)'],
    ['kilometers', ['Date,Distance (km)', '2026-03-04,12'], 'kilometers'],
    ['one row too many', [CHASE_CARD_HEADER, ...Array(MAX_ROW_COUNT + 1).fill('3/4/26,,A,,,-1')], 'over 50,000 rows'],
  ])('names the cause for %s', async (_, lines, message) => {
    await expect(readLines(lines)).rejects.toThrow(message);
  });

  test('refuses a file over the size limit', async () => {
    await expect(openImportFile(new Uint8Array(MAX_FILE_SIZE_BYTES + 1))).rejects.toThrow('over 10 MB');
  });
});
