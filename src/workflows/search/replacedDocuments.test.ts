import { sql } from 'kysely';
import { createTestContext, insertBusiness, insertExpense, insertReceipt, insertRecord } from '../../../test/records';
import { purgeDeletedRecord } from '../recentlyDeleted/purgeDeletedRecords';
import { deleteRecord } from '../records/deleteRecord';
import { sumSearchResults } from './searchRecords';

const SECRET = 'zqj';

let services;
let business;

beforeEach(async () => {
  ({ services, business } = await createTestContext());
});

async function isSecretIndexed() {
  const { rows } = await sql`SELECT 1 FROM item_document WHERE instr(text, ${SECRET})
    UNION ALL SELECT 1 FROM item_search_data WHERE instr(block, CAST(${SECRET} AS BLOB))`.execute(services.database);
  return rows.length > 0;
}

async function deleteAndPurge(recordType, { id }) {
  await deleteRecord(services, recordType, id);
  await purgeDeletedRecord(services, recordType, id);
}

async function insertItemWithReplacedSecret(fields = {}) {
  const item = await insertExpense(services, { business, note: SECRET, ...fields });
  return insertRecord(services, 'item', { ...item, note: 'ladder' });
}

describe('text that an edit replaced', () => {
  test('is not found', async () => {
    await insertItemWithReplacedSecret();

    expect((await sumSearchResults(services, { searchText: SECRET })).items.entryCount).toBe(0);
  });

  test('does not make the item count twice', async () => {
    const { merchant } = await insertItemWithReplacedSecret();

    expect((await sumSearchResults(services, { searchText: merchant })).items.entryCount).toBe(1);
  });

  test('leaves the index when the item is purged', async () => {
    const item = await insertItemWithReplacedSecret();
    expect(await isSecretIndexed()).toBe(true);

    await deleteAndPurge('item', item);

    expect(await isSecretIndexed()).toBe(false);
  });

  test('leaves the index when a business purge keeps the item as a pooled cost', async () => {
    await insertItemWithReplacedSecret({ categoryId: 'gifts' });
    await insertExpense(services, { business: await insertBusiness(services), categoryId: 'gifts' });

    await deleteAndPurge('business', business);

    expect(await isSecretIndexed()).toBe(false);
  });
});

test('the text of a purged receipt leaves the earlier documents of the item that held it', async () => {
  const item = await insertExpense(services, { business });
  const receipt = await insertReceipt(services, { item, recognizedText: SECRET });
  await insertRecord(services, 'item', { ...item, note: 'ladder' });
  await insertRecord(services, 'attachment', { ...receipt, itemId: null });

  await deleteAndPurge('attachment', receipt);

  expect(await isSecretIndexed()).toBe(false);
});
