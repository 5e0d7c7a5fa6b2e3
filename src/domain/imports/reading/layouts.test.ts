import { buildOfxLines, ITEM_FILES, readLines, STATEMENT_FILES, TRIP_FILES } from '../../../../test/importFixtures';

const EXPECTED_MONEY_ROWS = [
  { date: '2026-03-04', description: 'HARBOR HARDWARE', amountCents: -123_456 },
  { date: '2026-03-05', description: 'PAPER MILL', amountCents: 2_000 },
];

test.each(Object.entries(STATEMENT_FILES))('reads %s as a statement', async (_, lines) => {
  expect(await readLines(lines)).toMatchObject({
    mapping: { contentType: 'statement' },
    moneyRows: EXPECTED_MONEY_ROWS,
  });
});

test.each(Object.entries(ITEM_FILES))('reads %s as items', async (_, lines) => {
  expect(await readLines(lines)).toMatchObject({ mapping: { contentType: 'items' }, moneyRows: EXPECTED_MONEY_ROWS });
});

test.each(Object.entries(ITEM_FILES))('reads the note of %s', async (_, lines) => {
  expect((await readLines(lines)).moneyRows[0].note).toBe('Shelving');
});

test.each(Object.entries(TRIP_FILES))('reads %s as trips', async (_, lines) => {
  expect((await readLines(lines)).tripRows).toMatchObject([
    {
      date: '2026-03-04',
      distanceTenths: 125,
      startLabel: 'Shop',
      endLabel: 'Market',
      purpose: 'Delivery',
      vehicle: 'Van',
    },
    { date: '2026-03-05', distanceTenths: 30, category: 'Personal', purpose: '' },
  ]);
});

test.each(Object.entries({ ...STATEMENT_FILES, ...ITEM_FILES, ...TRIP_FILES }))(
  'finds no unreadable row in %s',
  async (_, lines) => {
    expect((await readLines(lines)).omittedRows.filter((row) => row.isUnreadable)).toEqual([]);
  },
);

test('reads the short American Express layout by the sign of its card payment', async () => {
  const { moneyRows } = await readLines([
    'Date,Description,Amount',
    '03/14/2026,HARBOR HARDWARE,42.00',
    '03/15/2026,AUTOPAY PAYMENT - THANK YOU,-500.00',
  ]);

  expect(moneyRows.map((row) => row.amountCents)).toEqual([-4_200, 50_000]);
});

test('lists a pending row as left out', async () => {
  expect((await readLines(STATEMENT_FILES['Wells Fargo with a header'])).omittedRows).toEqual([
    { lineNumber: 2, reason: 'Still pending.', isUnreadable: false },
  ]);
});

test('does not read the per-category tables of Smart Receipts as further rows', async () => {
  const [header, firstRow] = ITEM_FILES['Smart Receipts'];

  expect((await readLines([header, firstRow, '', 'Materials', header, firstRow])).moneyRows).toHaveLength(1);
});

test('refuses an Expensify report whose amounts were not converted to dollars', async () => {
  const lines = [ITEM_FILES.Expensify[0], '2026-03-04 12:00:00,Cafe,5.00,0,Meals,,,yes,GBP,5.00,'];

  await expect(readLines(lines)).rejects.toThrow('British pounds (GBP)');
});

describe('OFX', () => {
  const buildTransaction = (fields) => `<STMTTRN><TRNTYPE>DEBIT<DTPOSTED>20260304<TRNAMT>-5.00${fields}</STMTTRN>`;

  test('keeps only the last four digits of the account', async () => {
    const { file } = await readLines(STATEMENT_FILES['OFX 1']);

    expect(file.accountLastFour).toBe('1111');
    expect(JSON.stringify(file)).not.toContain('41111');
  });

  test('decodes entities', async () => {
    const { moneyRows } = await readLines(buildOfxLines([buildTransaction('<NAME>B&amp;B JOE&apos;S')]));

    expect(moneyRows[0].description).toBe("B&B JOE'S");
  });

  test('reads a charge that the bank has converted to dollars', async () => {
    const transaction = buildTransaction('<NAME>CAFE<ORIGCURRENCY><CURRATE>1.1<CURSYM>EUR</ORIGCURRENCY>');

    expect((await readLines(buildOfxLines([transaction]))).moneyRows).toMatchObject([{ amountCents: -500 }]);
  });

  test('lists a transaction without an amount by its line number', async () => {
    const lines = buildOfxLines([buildTransaction('<NAME>CAFE'), '<STMTTRN><DTPOSTED>20260305<NAME>MILL</STMTTRN>']);

    expect((await readLines(lines)).omittedRows).toEqual([
      { lineNumber: 8, reason: 'The amount is missing.', isUnreadable: true },
    ]);
  });

  test.each([
    ['another currency', buildOfxLines([buildTransaction('')], { currency: 'CAD' }), 'Canadian dollars (CAD)'],
    ['a truncated file', STATEMENT_FILES['OFX 1'].slice(0, -1), 'cut off'],
    ['two accounts', buildOfxLines(['<BANKACCTFROM><ACCTID>2222</BANKACCTFROM>']), '2 accounts'],
  ])('refuses %s', async (_, lines, message) => {
    await expect(readLines(lines)).rejects.toThrow(message);
  });
});
