import { buildChaseCardLines, readLines, STATEMENT_FILES } from '../../../../test/importFixtures';
import { assignColumn } from './columns';
import { changeColumns, proposeMapping } from './proposeMapping';

const buildDatedLines = (...dates) => ['Date,Payee,Withdrawal,Deposit', ...dates.map((date) => `${date},CAFE,5.00,`)];
const buildSignedLines = (...amounts) => [
  'Date,Description,Amount',
  ...amounts.map((amount) => `2026-03-04,CAFE,${amount}`),
];
const readDates = async (...args) => (await readLines(...args)).moneyRows.map((row) => row.date);
const readAmounts = async (...args) => (await readLines(...args)).moneyRows.map((row) => row.amountCents);

describe('the order of day and month', () => {
  test.each([
    ['an unknown layout whose dates fit both orders', buildDatedLines('03/04/2026', '05/06/2026')],
    ['dates that prove both orders', buildDatedLines('03/14/2026', '14/03/2026', '05/06/2026')],
    ['a single day-first date among ambiguous ones', buildDatedLines('13/04/2026', '05/06/2026')],
    ['dates that may have a two-digit year first', buildDatedLines('26/03/04', '26/03/05')],
    [
      'a known layout whose dates are one month when read day first',
      buildChaseCardLines(['01/04/2026', '02/04/2026', '09/04/2026'].map((date) => [date, 'CAFE', '-5.00'])),
    ],
    ['a known layout with dotted dates', buildChaseCardLines([['04.03.2026', 'CAFE', '-5.00']])],
    [
      'an ISO layout that was saved with slashes',
      [STATEMENT_FILES['Capital One card'][0], '04/03/2026,,4242,CAFE,,5.00,'],
    ],
  ])('is asked for %s', async (_, lines) => {
    expect((await readLines(lines)).question.topic).toBe('dateOrder');
  });

  test('is month first when one date proves it', async () => {
    expect(await readDates(buildDatedLines('03/04/2026', '03/14/2026'))).toEqual(['2026-03-04', '2026-03-14']);
  });

  test('is day first when two dates prove it', async () => {
    expect((await readDates(buildDatedLines('04/03/2026', '14/03/2026', '15/03/2026')))[0]).toBe('2026-03-04');
  });

  test('follows the answer', async () => {
    expect(await readDates(buildDatedLines('04/03/2026'), { dateOrder: 'dayFirst' })).toEqual(['2026-03-04']);
  });

  test('is asked again when the owner maps the date column', async () => {
    const { file, mapping } = await readLines(['When,Who,Sum', '03/04/2026,CAFE,5.00']);

    expect(changeColumns(file, mapping, { date: 0 }).dateOrder).toBeNull();
  });

  test('ignores a remembered order that the dates disprove', async () => {
    const { file } = await readLines(buildDatedLines('03/04/2026', '03/14/2026'));

    expect(proposeMapping(file, { dateOrder: 'dayFirst' }).dateOrder).toBe('monthFirst');
  });
});

describe('the sign of money out', () => {
  test.each([
    ['positive amounts under a generic header', buildSignedLines('5.00', '6.00')],
    ['both signs under a generic header', buildSignedLines('-5.00', '-6.00', '7.00')],
    ['a known layout whose signs were flipped', buildChaseCardLines([['03/04/2026', 'CAFE', '5.00']])],
    [
      'a type column that may name payment methods',
      ['Date,Vendor,Amount,Type', '2026-03-04,A,5,Credit', '2026-03-04,B,-6,Cash'],
    ],
  ])('is asked for %s', async (_, lines) => {
    expect((await readLines(lines)).question.topic).toBe('outflowMarker');
  });

  test('follows the answer', async () => {
    expect(await readAmounts(buildSignedLines('5.00', '-6.00'), { outflowMarker: 'positive' })).toEqual([-500, 600]);
  });

  test('can come from the type column', async () => {
    const lines = ['Date,Description,Amount,Type', '2026-03-04,CAFE,5.00,Debit', '2026-03-05,CLIENT,6.00,Credit'];

    expect(await readAmounts(lines, { outflowMarker: 'typeColumn' })).toEqual([-500, 600]);
  });

  test('is that of the debit column when all debits are negative', async () => {
    expect(await readAmounts(['Date,Payee,Debit,Credit', '2026-03-04,A,-5.00,', '2026-03-04,B,0.00,6.00'])).toEqual([
      -500, 600,
    ]);
  });

  test('is reversed for a negative debit among positive ones', async () => {
    const lines = ['Date,Payee,Debit,Credit', '2026-03-04,A,5.00,', '2026-03-04,B,6.00,', '2026-03-05,A,-5.00,'];

    expect(await readAmounts(lines)).toEqual([-500, -600, 500]);
  });

  test('is asked again when another bank shares the remembered header', async () => {
    const { file } = await readLines(buildSignedLines('-5.00', '-6.00', '7.00'));

    expect(proposeMapping(file, { outflowMarker: 'positive' }).outflowMarker).toBeNull();
  });
});

describe('columns', () => {
  test.each([
    ['unknown header names', ['When,Who,Sum', '2026-03-04,CAFE,5.00']],
    ['no header', ['2026-03-04,CAFE,5.00']],
  ])('are asked for with %s, and no row is lost', async (_, lines) => {
    expect(await readLines(lines)).toMatchObject({ question: { topic: 'columns' }, file: { rows: { length: 1 } } });
  });

  test('mapping the debit column unmaps the amount column', () => {
    expect(assignColumn({ date: 0, amount: 2 }, 'debit', 3)).toEqual({ date: 0, debit: 3 });
  });
});
