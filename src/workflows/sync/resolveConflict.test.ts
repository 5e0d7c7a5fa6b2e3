import { insertBusiness, insertExpense, insertReceipt } from '../../../test/records';
import { createSyncedPhones, editRecord, syncInTurn } from '../../../test/sync/phones';
import { findRecord } from '../../database/recordStore';
import { BusinessLockedError } from '../businesses/businessAccess';
import { deleteRecord } from '../records/deleteRecord';
import { listConflicts } from './listConflicts';
import { resolveConflict } from './resolveConflict';

async function createNoteConflict() {
  const phones = await createSyncedPhones();
  const { first, second, item } = phones;
  await editRecord(first, 'item', item.id, { note: 'Earlier' });
  await editRecord(second, 'item', item.id, { note: 'Later' });
  await syncInTurn(first, second, first);
  return { ...phones, conflict: (await listConflicts(first))[0] };
}

test('lists the differing values of a record changed on two phones, the later one first', async () => {
  const { conflict } = await createNoteConflict();

  expect(conflict).toMatchObject({
    title: 'Harbor Hardware',
    dates: ['2026-03-03', '2026-03-03'],
    options: [{ fields: [{ label: 'Note', value: 'Later' }] }, { fields: [{ label: 'Note', value: 'Earlier' }] }],
  });
});

test('a choice on one phone resolves the conflict on the other', async () => {
  const { first, second, item, conflict } = await createNoteConflict();

  await resolveConflict(first, conflict, conflict.options[1].version);
  await syncInTurn(first, second);

  expect((await findRecord(second.database, 'item', item.id)).note).toBe('Earlier');
  expect(await listConflicts(second)).toEqual([]);
});

test('an ordinary edit supersedes both versions', async () => {
  const { first, second, item } = await createNoteConflict();

  await editRecord(first, 'item', item.id, { note: 'Third' });
  await syncInTurn(first, second);

  expect(await listConflicts(second)).toEqual([]);
});

test('refuses a choice among versions that have changed since they were listed', async () => {
  const { first, item, conflict } = await createNoteConflict();
  await editRecord(first, 'item', item.id, { note: 'Third' });

  await expect(resolveConflict(first, conflict, conflict.options[1].version)).rejects.toThrow('changed again');
});

test('a record created with the same id and content on two phones is no conflict', async () => {
  const { first, second, business } = await createSyncedPhones();
  await insertExpense(first, { business, id: 'derived-id' });
  await insertExpense(second, { business, id: 'derived-id' });

  await syncInTurn(first, second);

  expect(await listConflicts(second)).toEqual([]);
});

test('an edit is displayed in preference to a later deletion, which the owner can still choose', async () => {
  const { first, second, item } = await createSyncedPhones();
  await editRecord(first, 'item', item.id, { note: 'Edited' });
  await deleteRecord(second, 'item', item.id);
  await syncInTurn(first, second);
  const displayedItem = await findRecord(second.database, 'item', item.id);
  const [conflict] = await listConflicts(second);

  await resolveConflict(second, conflict, conflict.options[1].version);

  expect(displayedItem.deletedAt).toBeNull();
  expect((await findRecord(second.database, 'item', item.id)).deletedAt).not.toBeNull();
});

test('a receipt filed under two items names both', async () => {
  const { first, second, business, item } = await createSyncedPhones();
  const receipt = await insertReceipt(first);
  await syncInTurn(first, second);
  const otherItem = await insertExpense(second, { business, merchant: 'Mill' });
  await editRecord(first, 'attachment', receipt.id, { itemId: item.id });
  await editRecord(second, 'attachment', receipt.id, { itemId: otherItem.id });

  await syncInTurn(first, second);

  const [conflict] = await listConflicts(second);
  expect(conflict.options.map(({ fields }) => fields[0].value)).toEqual([
    'Mill · Mar 3, 2026 · $42.00',
    'Harbor Hardware · Mar 3, 2026 · $42.00',
  ]);
});

test('omits the conflicts of businesses that were not requested', async () => {
  const { first } = await createNoteConflict();
  const otherBusiness = await insertBusiness(first, { name: 'Cafe' });

  expect(await listConflicts(first, [otherBusiness.id])).toEqual([]);
});

test('omits the conflicts of a locked business', async () => {
  const { first, business } = await createNoteConflict();

  await editRecord(first, 'business', business.id, { isLocked: true });

  expect(await listConflicts(first)).toEqual([]);
});

test('refuses a choice in a locked business', async () => {
  const { first, business, conflict } = await createNoteConflict();
  await editRecord(first, 'business', business.id, { isLocked: true });

  await expect(resolveConflict(first, conflict, conflict.options[1].version)).rejects.toThrow(BusinessLockedError);
});

test('choosing the version of a business that has no lock keeps the lock', async () => {
  const { first, second, business } = await createSyncedPhones();
  await editRecord(first, 'business', business.id, { isLocked: true });
  await editRecord(second, 'business', business.id, { name: 'Cafe' });
  await syncInTurn(first, second);
  second.unlockedBusinessIds.add(business.id);
  const [conflict] = await listConflicts(second);

  await resolveConflict(second, conflict, conflict.options[0].version);

  expect(await findRecord(second.database, 'business', business.id)).toMatchObject({ name: 'Cafe', isLocked: true });
});
