import {
  buildChaseCardLines,
  buildOfxLines,
  CHASE_CARD_HEADER,
  readLines,
  STATEMENT_FILES,
} from '../../../test/importFixtures';
import {
  buildExpense,
  buildSplit,
  createTestContext,
  insertBusiness,
  insertExpense,
  insertIncome,
  insertReceipt,
  insertRecord,
} from '../../../test/records';
import { findRecord, listLiveRecords } from '../../database/recordStore';
import { buildStatement } from '../../domain/imports/statements/statement';
import { BusinessLockedError } from '../businesses/businessAccess';
import { deleteRecord } from '../records/deleteRecord';
import { undoChanges } from '../records/undoChanges';
import { findStatementItemForReceipt } from './findStatementItemForReceipt';
import { loadReconciliation } from './loadReconciliation';
import { confirmMatches, confirmTip, recordRows, removeMatch, setMerchantPersonal } from './statementActions';
import { suggestRowFilings } from './suggestRowFilings';

const HARDWARE_CHARGE = ['03/04/2026', 'HARBOR HARDWARE 0012 OAKLAND CA', '-42.00'];
const COFFEE_CHARGE = ['03/20/2026', 'STARBUCKS STORE 00123', '-6.00'];

let services;
let business;
let card;

beforeEach(async () => {
  ({ services, business } = await createTestContext());
  card = await insertRecord(services, 'payment_label', { name: 'Visa', accountType: 'card', lastFour: '4242' });
});

async function openStatement(lines, paymentLabel = card) {
  const { file, moneyRows } = await readLines(lines);
  return buildStatement(moneyRows, { paymentLabel, file });
}

const openCharges = (...charges) => openStatement(buildChaseCardLines(charges));
const listItems = () => listLiveRecords(services.database, 'item');

async function recordMissingRows(statement, feeCents = 0) {
  const filings = await suggestRowFilings(services, (await loadReconciliation(services, statement)).missingRows);
  return recordRows(
    services,
    statement,
    filings.map((filing) => ({ ...filing, feeCents })),
  );
}

async function confirmProposedMatches(statement) {
  return confirmMatches(services, statement, (await loadReconciliation(services, statement)).proposedMatches);
}

describe('comparing', () => {
  test('sorts rows and items into matched, missing and extra', async () => {
    const matchedItem = await insertExpense(services, { business });
    const extraItem = await insertExpense(services, {
      business,
      paymentLabelId: card.id,
      date: '2026-03-10',
      amountCents: 999,
    });
    await insertExpense(services, { business, date: '2026-03-10', amountCents: 777 });

    expect(await loadReconciliation(services, await openCharges(HARDWARE_CHARGE, COFFEE_CHARGE))).toMatchObject({
      proposedMatches: [{ item: matchedItem }],
      missingRows: [{ merchant: 'Starbucks' }],
      missingExpenseCents: 600,
      extraItems: [extraItem],
    });
  });

  test('matches a split item by its whole amount', async () => {
    await insertExpense(services, buildSplit({ business, amountCents: 3_000 }, { business, amountCents: 1_200 }));

    expect((await loadReconciliation(services, await openCharges(HARDWARE_CHARGE))).proposedMatches).toHaveLength(1);
  });

  test("matches an item that has the label of the account's debit card", async () => {
    await insertExpense(services, { business, paymentLabelId: 'debit-card' });

    expect((await loadReconciliation(services, await openCharges(HARDWARE_CHARGE))).proposedMatches).toHaveLength(1);
  });

  test('neither offers a card payment nor matches it to income', async () => {
    await insertIncome(services, { business, amountCents: 50_000 });
    const statement = await openCharges(['03/04/2026', 'Payment Thank You', '500.00', 'Payment']);

    expect(await loadReconciliation(services, statement)).toMatchObject({
      missingRows: [],
      proposedMatches: [],
      transferRows: statement.rows,
    });
  });

  test('lists a row as missing once its match is removed and declined', async () => {
    await insertExpense(services, { business });
    const statement = await openCharges(HARDWARE_CHARGE);
    await confirmProposedMatches(statement);
    await removeMatch(services, statement, statement.rows[0].id);

    expect((await loadReconciliation(services, statement, [statement.rows[0].id])).missingRows).toHaveLength(1);
  });

  test('offers a tip for an uncategorized receipt when the description shows a restaurant', async () => {
    await insertExpense(services, { business, merchant: 'Juniper', categoryId: 'uncategorized', amountCents: 4_400 });
    const statement = await openCharges(['03/04/2026', 'TST* JUNIPER SEATTLE WA', '-52.80']);

    expect((await loadReconciliation(services, statement)).proposedTips).toHaveLength(1);
  });

  test('remembers a personal merchant for later statements', async () => {
    const statement = await openCharges(COFFEE_CHARGE);
    await setMerchantPersonal(services, statement, { row: statement.rows[0], isPersonal: true });
    const laterStatement = await openCharges(['04/18/2026', 'STARBUCKS 800-782-7282 WA', '-9.00']);

    expect(await loadReconciliation(services, laterStatement)).toMatchObject({
      missingExpenseCents: 0,
      personalRows: laterStatement.rows,
    });
  });
});

describe('recording', () => {
  test('fills in the merchant, category and card', async () => {
    await recordMissingRows(await openCharges(COFFEE_CHARGE));

    expect(await listItems()).toMatchObject([
      {
        kind: 'expense',
        merchant: 'Starbucks',
        date: '2026-03-20',
        amountCents: 600,
        paymentLabelId: card.id,
        allocations: [{ categoryId: 'meals' }],
      },
    ]);
  });

  test('files and spells a merchant as the owner did before', async () => {
    const studio = await insertBusiness(services, { name: 'Studio' });
    await insertExpense(services, { business: studio, merchant: "Joe's Lumber", categoryId: 'materials' });
    const { rows } = await openCharges(['05/14/2026', 'JOES LUMBER 0042', '-9.00']);

    expect(await suggestRowFilings(services, rows)).toMatchObject([
      { merchant: "Joe's Lumber", businessId: studio.id, categoryId: 'materials' },
    ]);
  });

  test('records a credit on a card as a refund', async () => {
    await recordMissingRows(await openCharges(['03/04/2026', 'PAPER MILL', '20.00', 'Adjustment']));

    expect(await listItems()).toMatchObject([{ kind: 'refund', amountCents: 2_000 }]);
  });

  test.each([
    ['its layout', STATEMENT_FILES['Chase checking']],
    ['its rows', ['Date,Description,Debit,Credit', '2026-03-04,MOBILE DEPOSIT,,20.00']],
  ])('takes a deposit under a card label as income when %s show a bank account', async (_, lines) => {
    expect((await openStatement(lines)).rows[0]).toMatchObject({ amountCents: 2_000, kind: 'income' });
  });

  test.each([
    ['Food & Drink', 'meals'],
    ['Gas', 'fuel'],
    ['Personal', 'uncategorized'],
  ])('suggests for an unknown merchant that the bank calls %s the category %s', async (bankCategory, categoryId) => {
    const { rows } = await openStatement([CHASE_CARD_HEADER, `03/04/2026,,FERNWORKS,${bankCategory},Sale,-6.00,`]);

    expect(await suggestRowFilings(services, rows)).toMatchObject([{ categoryId }]);
  });

  test('records a payout as gross income and a fee', async () => {
    const lines = ['Date,Description,Debit,Credit', '2026-03-04,STRIPE TRANSFER,,970.70'];
    await recordMissingRows(await openStatement(lines, { ...card, accountType: 'bank' }), 2_930);

    expect(
      (await listItems()).map((item) => [item.kind, item.allocations[0].categoryId, item.amountCents]).sort(),
    ).toEqual([
      ['expense', 'fees', 2_930],
      ['income', 'sales', 100_000],
    ]);
  });

  test('spreads a tip over the parts of a split', async () => {
    const parts = [3_000, 1_000].map((amountCents) => ({ business, amountCents, categoryId: 'meals' }));
    await insertExpense(services, { merchant: 'Luna', ...buildSplit(...parts) });
    const statement = await openCharges(['03/04/2026', 'TST* LUNA 0001', '-48.00']);
    await confirmTip(services, statement, (await loadReconciliation(services, statement)).proposedTips[0]);

    expect(await listItems()).toMatchObject([
      { amountCents: 4_800, allocations: [{ amountCents: 3_600 }, { amountCents: 1_200 }] },
    ]);
  });

  test('stores no account number from a description', async () => {
    const { changes } = await recordMissingRows(
      await openCharges(['03/04/2026', 'BAY WATER ACCT 987654321', '-80.00']),
    );

    expect(JSON.stringify(changes)).not.toContain('54321');
  });
});

describe('importing again', () => {
  test('keeps two identical charges on one day as two', async () => {
    await recordMissingRows(await openCharges(COFFEE_CHARGE, COFFEE_CHARGE));
    await recordMissingRows(await openCharges(COFFEE_CHARGE, COFFEE_CHARGE));

    expect(await listItems()).toHaveLength(2);
  });

  test('keeps two identical charges that post in different statements as two', async () => {
    await recordMissingRows(await openStatement([CHASE_CARD_HEADER, '03/30/2026,03/31/2026,CAFE,,Sale,-6.00,']));
    await recordMissingRows(await openStatement([CHASE_CARD_HEADER, '03/30/2026,04/01/2026,CAFE,,Sale,-6.00,']));

    expect(await listItems()).toHaveLength(2);
  });

  test('offers only the new rows of an overlapping statement', async () => {
    await recordMissingRows(await openCharges(HARDWARE_CHARGE, COFFEE_CHARGE));
    const statement = await openCharges(COFFEE_CHARGE, ['03/21/2026', ...COFFEE_CHARGE.slice(1)]);

    expect((await loadReconciliation(services, statement)).missingRows).toMatchObject([{ date: '2026-03-21' }]);
  });

  test('does not match a reconciled item to a charge of the next statement', async () => {
    await recordMissingRows(await openCharges(COFFEE_CHARGE));
    const statement = await openCharges(['03/21/2026', ...COFFEE_CHARGE.slice(1)]);

    expect((await loadReconciliation(services, statement)).missingRows).toHaveLength(1);
  });

  test('recognizes the rows of a CSV file in the OFX file of the same card', async () => {
    await recordMissingRows(await openCharges(COFFEE_CHARGE));
    const statement = await openStatement(
      buildOfxLines(['<STMTTRN><DTPOSTED>20260322<TRNAMT>-6.00<NAME>STARBUCKS ST</STMTTRN>']),
    );

    expect((await loadReconciliation(services, statement)).confirmedMatches).toHaveLength(1);
  });

  test('keeps a match after the owner edits the date of its item', async () => {
    const item = await insertExpense(services, { business });
    await confirmProposedMatches(await openCharges(HARDWARE_CHARGE));
    await insertRecord(services, 'item', { ...item, date: '2026-01-05' });

    expect((await loadReconciliation(services, await openCharges(HARDWARE_CHARGE))).confirmedMatches).toHaveLength(1);
  });

  test('records a row again after Undo', async () => {
    const statement = await openCharges(COFFEE_CHARGE);
    await undoChanges(services, (await recordMissingRows(statement)).changes);
    await recordMissingRows(statement);

    expect(await listItems()).toHaveLength(1);
  });

  test('offers the row of a deleted item', async () => {
    const statement = await openCharges(COFFEE_CHARGE);
    await recordMissingRows(statement);
    await deleteRecord(services, 'item', statement.rows[0].id);

    expect((await loadReconciliation(services, statement)).missingRows).toHaveLength(1);
  });

  test('keeps the edits of an item that was undone and then restored', async () => {
    const statement = await openCharges(COFFEE_CHARGE);
    await undoChanges(services, (await recordMissingRows(statement)).changes);
    const item = await findRecord(services.database, 'item', statement.rows[0].id);
    await insertRecord(services, 'item', { ...item, deletedAt: null, date: '2026-01-05' });
    await recordMissingRows(statement);

    expect(await listItems()).toMatchObject([{ date: '2026-01-05' }]);
  });
});

describe('a locked business', () => {
  let lockedBusiness;
  beforeEach(async () => {
    lockedBusiness = await insertBusiness(services, { name: 'Studio', isLocked: true });
  });

  test('must be unlocked when it uses the card', async () => {
    await insertExpense(services, { business: lockedBusiness, paymentLabelId: card.id, date: '2025-01-01' });

    await expect(loadReconciliation(services, await openCharges(COFFEE_CHARGE))).rejects.toThrow(BusinessLockedError);
  });

  test('lends no item to the matches', async () => {
    await insertExpense(
      services,
      buildSplit({ business, amountCents: 3_000 }, { business: lockedBusiness, amountCents: 1_200 }),
    );

    expect((await loadReconciliation(services, await openCharges(HARDWARE_CHARGE))).proposedMatches).toEqual([]);
  });

  test('lends no spelling or category to the suggestions', async () => {
    await insertExpense(services, { business: lockedBusiness, merchant: 'HarborHardware' });

    expect(await suggestRowFilings(services, (await openCharges(HARDWARE_CHARGE)).rows)).toMatchObject([
      { merchant: 'Harbor Hardware', categoryId: 'uncategorized' },
    ]);
  });
});

describe('a receipt that is scanned later', () => {
  const findItem = (fields = {}) =>
    findStatementItemForReceipt(
      services,
      buildExpense(services, { business, merchant: 'Starbucks', date: '2026-03-18', amountCents: 600, ...fields }),
    );

  test.each([
    ['the same amount', {}],
    ['the amount before the tip', { amountCents: 500 }],
  ])('finds the statement item with %s', async (_, fields) => {
    await recordMissingRows(await openCharges(COFFEE_CHARGE));

    expect(await findItem(fields)).toMatchObject({ date: '2026-03-20', amountCents: 600 });
  });

  test('skips an item that has a receipt', async () => {
    await recordMissingRows(await openCharges(COFFEE_CHARGE));
    await insertReceipt(services, { item: (await listItems())[0] });

    expect(await findItem()).toBeNull();
  });

  test('skips a reconciled item that the owner typed', async () => {
    await insertExpense(services, { business, merchant: 'Starbucks', date: '2026-03-20', amountCents: 600 });
    await confirmProposedMatches(await openCharges(COFFEE_CHARGE));

    expect(await findItem()).toBeNull();
  });

  test('skips an item of a locked business', async () => {
    await recordMissingRows(await openCharges(COFFEE_CHARGE));
    await insertBusiness(services, { ...business, isLocked: true });

    expect(await findItem()).toBeNull();
  });
});
