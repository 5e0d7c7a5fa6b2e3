import { buildExpense, createTestContext, insertExpense, insertRecord } from '../../test/records';
import { findRecord, purgeRecords, writeRecord, writeRecords } from './recordStore';
import { runWriteTransaction } from './writeTransaction';

test('reads back the record that was written', async () => {
  const { services, business } = await createTestContext();
  const item = await insertExpense(services, { business, contactIds: ['contact'] });

  expect(await findRecord(services.database, 'item', item.id)).toEqual(item);
});

test('an edit advances the version vector', async () => {
  const { services, business } = await createTestContext();

  const edited = await insertRecord(services, 'business', { ...business, name: 'Cafe' });

  expect(Object.values(edited.versionVector)).toEqual([2]);
});

test('an edit keeps the replaced version as history', async () => {
  const { services, business } = await createTestContext();

  await insertRecord(services, 'business', { ...business, name: 'Cafe' });

  const rows = await services.database.selectFrom('record_history').select('content').execute();
  expect(rows.map((row) => JSON.parse(row.content))).toEqual([business]);
});

test('stores only the last four digits of a card number in a note', async () => {
  const { services, business } = await createTestContext();

  const { id } = await insertExpense(services, { business, note: 'Card 4111 1111 1111 1111' });

  expect((await findRecord(services.database, 'item', id)).note).toBe('Card •••• 1111');
});

test('rejects allocations that do not sum to the item', async () => {
  const { services, business } = await createTestContext();
  const item = await insertExpense(services, { business, amountCents: 100 });

  await expect(insertRecord(services, 'item', { ...item, amountCents: 101 })).rejects.toThrow(
    'allocations must sum to amountCents',
  );
});

test('a record created again continues the version vector of its tombstone', async () => {
  const { services, business } = await createTestContext();
  await runWriteTransaction(services, (transaction) => purgeRecords(transaction, 'business', [business]));

  const recreated = await insertRecord(services, 'business', business);

  expect(Object.values(recreated.versionVector)).toEqual([3]);
});

test('a batch continues the own version vector of each new, stored and purged record', async () => {
  const { services, business } = await createTestContext();
  const stored = await insertExpense(services, { business });
  const purged = await insertExpense(services, { business });
  await runWriteTransaction(services, (transaction) => purgeRecords(transaction, 'item', [purged]));
  const batch = [buildExpense(services, { business }), stored, purged];

  await runWriteTransaction(services, (transaction) => writeRecords(transaction, 'item', batch));

  const records = await Promise.all(batch.map(({ id }) => findRecord(services.database, 'item', id)));
  expect(records.flatMap(({ versionVector }) => Object.values(versionVector))).toEqual([1, 2, 3]);
});

test('a failed transaction stores nothing and notifies no listener', async () => {
  const { services, business } = await createTestContext();
  const listener = jest.fn();
  services.databaseChanges.addListener(listener);

  const failedWrite = runWriteTransaction(services, async (transaction) => {
    await writeRecord(transaction, 'business', { ...business, name: 'Cafe' });
    throw new Error('injected failure');
  });

  await expect(failedWrite).rejects.toThrow('injected failure');
  expect(await findRecord(services.database, 'business', business.id)).toEqual(business);
  expect(listener).not.toHaveBeenCalled();
});

test('a full disk surfaces as SQLite’s own error, not as a failed rollback', async () => {
  const { services, business } = await createTestContext();
  await services.storage.connection.executeScript('PRAGMA max_page_count = 1');

  await expect(insertExpense(services, { business, note: 'x'.repeat(100_000) })).rejects.toThrow(
    'database or disk is full',
  );
});
