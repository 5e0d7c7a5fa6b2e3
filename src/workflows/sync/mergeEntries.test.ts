import { createTestContext, insertExpense, insertReceipt, insertRefund } from '../../../test/records';
import {
  createSyncedPhones,
  deleteAndPurgeRecord,
  editRecord,
  readStoredFiles,
  syncInTurn,
} from '../../../test/sync/phones';
import { listItemAttachments } from '../../database/attachmentRepository';
import { listReplacedVersions } from '../../database/historyRepository';
import { listLiveRefunds } from '../../database/itemRepository';
import { findRecord } from '../../database/recordStore';
import { formatShardIndex, getShardIndex } from '../../domain/sync/shardFormat';
import { attachCaptures } from '../items/saveItem';
import { MERGE_BATCH_SIZE, mergeEntries } from './mergeEntries';

async function createPhonesWithReceipt() {
  const phones = await createSyncedPhones();
  const receipt = await insertReceipt(phones.first, { item: phones.item });
  await syncInTurn(phones.first, phones.second, phones.first);
  return { ...phones, receipt, receiptFiles: readStoredFiles(phones.first) };
}

test('an item that is edited on one phone and purged on another keeps its receipt', async () => {
  const { first, second, item, receiptFiles } = await createPhonesWithReceipt();
  await editRecord(second, 'item', item.id, { note: 'Still needed' });
  await deleteAndPurgeRecord(first, 'item', item.id);

  await syncInTurn(first, second, first);

  expect(await listItemAttachments(first.database, item.id)).toHaveLength(1);
  expect(readStoredFiles(first)).toEqual(receiptFiles);
});

test('the phone that purged the item recovers the receipt even if the editing phone never syncs again', async () => {
  const { first, second, item, receiptFiles } = await createPhonesWithReceipt();
  await editRecord(second, 'item', item.id, { note: 'Still needed' });
  await deleteAndPurgeRecord(first, 'item', item.id);

  await syncInTurn(second, first);

  expect(await listItemAttachments(first.database, item.id)).toHaveLength(1);
  expect(readStoredFiles(first)).toEqual(receiptFiles);
});

test('an item is purged as soon as the purge of its receipt arrives, so that it is never edited without it', async () => {
  const { first, second, item } = await createPhonesWithReceipt();
  await deleteAndPurgeRecord(first, 'item', item.id);
  second.cloudContainer.faults = {
    isHidden: (path) => path.includes(`.v1.${formatShardIndex(getShardIndex(item.id))}.`),
  };

  await syncInTurn(first, second);

  expect(await findRecord(second.database, 'item', item.id)).toBeNull();
});

test('a purged receipt’s files stay in the container until the upload of its tombstone is confirmed', async () => {
  const { first, item } = await createPhonesWithReceipt();
  first.cloudContainer.faults = { delayedUploadStatus: 'uploading' };
  const deleteFile = jest.spyOn(first.cloudContainer, 'deleteFile');

  await deleteAndPurgeRecord(first, 'item', item.id);
  await syncInTurn(first);

  expect(deleteFile).not.toHaveBeenCalled();
});

test('a receipt that was purged by itself stays purged when its item is edited elsewhere', async () => {
  const { first, second, item, receipt } = await createPhonesWithReceipt();
  await editRecord(second, 'item', item.id, { note: 'Edited' });
  await deleteAndPurgeRecord(first, 'attachment', receipt.id);

  await syncInTurn(first, second, first);

  expect(await findRecord(second.database, 'attachment', receipt.id)).toBeNull();
});

test('adding a receipt to an item outlasts the item’s purge on another phone', async () => {
  const { first, second, item } = await createSyncedPhones();
  await attachCaptures(second, [(await insertReceipt(second)).captureId], item.id);
  await deleteAndPurgeRecord(first, 'item', item.id);

  await syncInTurn(first, second, first);

  expect(await findRecord(first.database, 'item', item.id)).toMatchObject({ deletedAt: null });
});

test('later text recognition on one phone does not undo the filing of that receipt on another', async () => {
  const { first, second, item } = await createSyncedPhones();
  const receipt = await insertReceipt(first);
  await syncInTurn(first, second);
  await attachCaptures(first, [receipt.captureId], item.id);
  await editRecord(second, 'attachment', receipt.id, { recognizedText: 'TOTAL 42.00' });

  await syncInTurn(first, second);

  expect((await findRecord(second.database, 'attachment', receipt.id)).itemId).toBe(item.id);
});

test('keeps two offline refunds that together exceed their purchase', async () => {
  const { first, second, item } = await createSyncedPhones();
  await insertRefund(first, { purchase: item, amountCents: item.amountCents });
  await insertRefund(second, { purchase: item, amountCents: item.amountCents });

  await syncInTurn(first, second);

  expect(await listLiveRefunds(second.database, item.id)).toHaveLength(2);
});

test('a business is locked if either concurrent version is', async () => {
  const { first, second, business } = await createSyncedPhones();
  await editRecord(first, 'business', business.id, { isLocked: true });
  await editRecord(second, 'business', business.id, { name: 'Cafe' });

  await syncInTurn(first, second);

  expect(await findRecord(second.database, 'business', business.id)).toMatchObject({ name: 'Cafe', isLocked: true });
});

test('a version that the merge replaces is kept as history', async () => {
  const { first, second, item } = await createSyncedPhones();
  await editRecord(first, 'item', item.id, { note: 'Edited' });

  await syncInTurn(first, second);

  expect(await listReplacedVersions(second.database, 'item', item.id)).toEqual([item]);
});

test('commits after each batch of MERGE_BATCH_SIZE records', async () => {
  const { services, business } = await createTestContext();
  const item = await insertExpense(services, { business });
  const ids = Array.from({ length: MERGE_BATCH_SIZE + 1 }, (_, index) => `item-${index}`);
  const commitListener = jest.fn();
  services.databaseChanges.addListener(commitListener);

  await mergeEntries(
    services,
    ids.map((id) => ({ recordType: 'item', id, versions: [{ ...item, id }] })),
  );

  expect(commitListener).toHaveBeenCalledTimes(2);
});
