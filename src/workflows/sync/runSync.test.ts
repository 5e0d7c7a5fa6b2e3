import { createHash } from 'node:crypto';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { insertExpense, insertReceipt, insertTrip } from '../../../test/records';
import {
  createSyncedPhones,
  createSyncingPhone,
  deleteAndPurgeRecord,
  editRecord,
  readAllRecords,
  readFileTree,
  readStoredFiles,
  syncInTurn,
} from '../../../test/sync/phones';
import { findRecord } from '../../database/recordStore';
import { getShardIndex } from '../../domain/sync/shardFormat';
import { loadSyncState } from './configureSync';
import { getStoredFileStatus } from './getStoredFileStatus';
import { runSync } from './runSync';

function writeForeignFile(containerDirectory, name, content) {
  mkdirSync(join(containerDirectory, 'other-phone'), { recursive: true });
  writeFileSync(join(containerDirectory, 'other-phone', name), content);
}

function writeForeignShard(containerDirectory, content, formatVersion = 1) {
  const sha256 = createHash('sha256').update(content).digest('hex');
  writeForeignFile(containerDirectory, `shard.v${formatVersion}.00.${sha256}.json`, content);
}

function listContainerPaths(containerDirectory, pattern) {
  return Object.keys(readFileTree(containerDirectory)).filter((path) => pattern.test(path));
}

test('a second phone receives equal records and identical files', async () => {
  const { first, second, business, item } = await createSyncedPhones();
  await insertTrip(first, { business });
  await insertReceipt(first, { item });

  await syncInTurn(first, second);

  expect(await readAllRecords(second)).toEqual(await readAllRecords(first));
  expect(readStoredFiles(second)).toEqual(readStoredFiles(first));
});

test('one edit uploads one shard, and the other phone downloads only that shard', async () => {
  const { first, second, business, item } = await createSyncedPhones();
  for (let count = 0; count < 10; count++) await insertExpense(first, { business });
  await insertReceipt(first, { item });
  await syncInTurn(first, second, first);
  const uploadFile = jest.spyOn(first.cloudContainer, 'uploadFile');
  const downloadFile = jest.spyOn(second.cloudContainer, 'downloadFile');

  await editRecord(first, 'item', item.id, { note: 'Edited' });
  await syncInTurn(first, second, first);

  const expectedPath = expect.stringContaining(`/shard.v1.${getShardIndex(item.id).toString(16).padStart(2, '0')}.`);
  expect(uploadFile.mock.calls.map(([, path]) => path)).toEqual([expectedPath]);
  expect(downloadFile.mock.calls.map(([path]) => path)).toEqual([expectedPath]);
});

test('a shard’s new file replaces its old one', async () => {
  const { containerDirectory, first, item } = await createSyncedPhones();
  const fileCount = listContainerPaths(containerDirectory, /shard/).length;

  await editRecord(first, 'item', item.id, { note: 'Edited' });
  await syncInTurn(first);

  expect(listContainerPaths(containerDirectory, /shard/)).toHaveLength(fileCount);
});

test('a shard’s old file stays until the upload of the new one is confirmed', async () => {
  const { first, item } = await createSyncedPhones();
  first.cloudContainer.faults = { delayedUploadStatus: 'uploading' };
  const deleteFile = jest.spyOn(first.cloudContainer, 'deleteFile');

  await editRecord(first, 'item', item.id, { note: 'Edited' });
  await syncInTurn(first);

  expect(deleteFile).not.toHaveBeenCalled();
});

test('a missing file never deletes a record', async () => {
  const { containerDirectory, second, item } = await createSyncedPhones();
  rmSync(containerDirectory, { recursive: true });

  await syncInTurn(second);

  expect(await findRecord(second.database, 'item', item.id)).toEqual(item);
});

test('uploads again the shards and attachments that the container has lost', async () => {
  const { containerDirectory, first, item } = await createSyncedPhones();
  await insertReceipt(first, { item });
  await syncInTurn(first);
  rmSync(containerDirectory, { recursive: true });
  const third = await createSyncingPhone(containerDirectory);

  await syncInTurn(first, third);

  expect(readStoredFiles(third)).toEqual(readStoredFiles(first));
});

test('an older version from a long-idle phone never replaces its successor', async () => {
  const { first, second, item } = await createSyncedPhones();
  await editRecord(first, 'item', item.id, { note: 'Newer' });
  await syncInTurn(first);
  second.setNow('2028-01-01T00:00:00Z');

  await syncInTurn(second, first);

  expect((await findRecord(first.database, 'item', item.id)).note).toBe('Newer');
});

test.each(['1970-01-02T00:00:00Z', '2099-01-01T00:00:00Z'])(
  'accepts an edit made with the clock at %s',
  async (now) => {
    const { first, second, item } = await createSyncedPhones();
    first.setNow(now);

    await editRecord(first, 'item', item.id, { note: 'Wrong clock' });
    await syncInTurn(first, second);

    expect((await findRecord(second.database, 'item', item.id)).note).toBe('Wrong clock');
  },
);

test('a leftover file does not revive a purged record', async () => {
  const { containerDirectory, first, item } = await createSyncedPhones();
  const leftoverShard = Object.values(readFileTree(containerDirectory)).find((text) => text.includes(item.id));
  await deleteAndPurgeRecord(first, 'item', item.id);
  await syncInTurn(first);

  writeForeignShard(containerDirectory, leftoverShard);
  await syncInTurn(first);

  expect(await findRecord(first.database, 'item', item.id)).toBeNull();
});

test('a purged record and its files leave the container, also from the directory of a phone that is offline', async () => {
  const { containerDirectory, first, second, item } = await createSyncedPhones();
  await insertReceipt(second, { item });
  await syncInTurn(second, first);

  await deleteAndPurgeRecord(first, 'item', item.id);
  await syncInTurn(first);

  expect(Object.values(readFileTree(containerDirectory)).join()).not.toContain(item.merchant);
  expect(listContainerPaths(containerDirectory, /attachments/)).toEqual([]);
});

test('a purge deletes the receipt’s files on the other phone', async () => {
  const { first, second, item } = await createSyncedPhones();
  await insertReceipt(first, { item });
  await syncInTurn(first, second);

  await deleteAndPurgeRecord(first, 'item', item.id);
  await syncInTurn(first, second);

  expect(readStoredFiles(second)).toEqual({});
});

test('a malformed file is skipped and reported, and the rest is merged', async () => {
  const { containerDirectory, item } = await createSyncedPhones();
  writeForeignShard(containerDirectory, '{"formatVersion":1,"entries":[{"recordType":"item"}]}');
  const third = await createSyncingPhone(containerDirectory);

  await syncInTurn(third);

  expect((await loadSyncState(third)).unreadableFileCount).toBe(1);
  expect(await findRecord(third.database, 'item', item.id)).toEqual(item);
});

test.each(['isHidden', 'isDownloadPending', 'isTruncated'])(
  'a receipt is downloading while %s holds for its file',
  async (fault) => {
    const { first, second, item } = await createSyncedPhones();
    const { filePath } = await insertReceipt(first, { item });
    second.cloudContainer.faults = { [fault]: (path) => path.includes('/attachments/') };

    await syncInTurn(first, second);
    const statusDuringFault = await getStoredFileStatus(second, filePath);
    second.cloudContainer.faults = {};
    await runSync(second);

    expect([statusDuringFault, await getStoredFileStatus(second, filePath)]).toEqual(['downloading', 'present']);
  },
);

test('a file of a newer format asks for an update and is left alone', async () => {
  const { containerDirectory, first } = await createSyncedPhones();
  writeForeignShard(containerDirectory, 'future content', 2);

  await syncInTurn(first);
  first.setNow('2028-01-01T00:00:00Z');
  const { status } = await runSync(first);

  expect(status).toBe('newerFormat');
  expect(listContainerPaths(containerDirectory, /shard\.v2/)).toHaveLength(1);
});

test.each([
  ['2027-01-12T12:00:00Z', 2],
  ['2027-01-14T12:00:00Z', 1],
])(
  'with the other phone inactive since October 15, the container at %s has shards of %i',
  async (now, expectedCount) => {
    const { containerDirectory, first } = await createSyncedPhones();
    first.setNow(now);

    await runSync(first);

    const installationIds = listContainerPaths(containerDirectory, /shard/).map((path) => path.split('/')[0]);
    expect(new Set(installationIds).size).toBe(expectedCount);
  },
);
