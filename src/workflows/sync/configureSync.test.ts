import { createTestContext, insertReceipt } from '../../../test/records';
import { createSyncedPhones, editRecord, readFileTree, syncInTurn } from '../../../test/sync/phones';
import { findRecord } from '../../database/recordStore';
import { approveCurrentAccount, disableSync, disableSyncAndRemoveCopy, loadSyncState } from './configureSync';
import { runSync } from './runSync';

afterEach(() => jest.restoreAllMocks());

test('sync is off by default and uploads nothing', async () => {
  const { services } = await createTestContext();

  const { status } = await runSync(services);

  expect(status).toBe('off');
  expect(await services.cloudContainer.listFiles([''])).toEqual([]);
});

test.each([
  ['signedOut', { accountToken: null }],
  ['unreachable', { isFailing: () => true }],
  ['unreachable', { delayedUploadStatus: 'unreachable' }],
  ['quotaExceeded', { delayedUploadStatus: 'quotaExceeded' }],
  ['transferring', { delayedUploadStatus: 'uploading' }],
])('reports %s and keeps the time of the last success under %o', async (status, faults) => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { first, item } = await createSyncedPhones();
  first.setNow('2026-10-16T00:00:00Z');
  first.cloudContainer.faults = faults;

  await editRecord(first, 'item', item.id, { note: 'Offline' });
  await syncInTurn(first);

  expect(await loadSyncState(first)).toMatchObject({ status, lastSuccessAt: Date.parse('2026-10-15T12:00:00Z') });
});

test('a different account pauses sync before anything is uploaded', async () => {
  const { containerDirectory, first, item } = await createSyncedPhones();
  const filesBefore = readFileTree(containerDirectory);
  first.cloudContainer.faults = { accountToken: 'other-account' };
  await editRecord(first, 'item', item.id, { note: 'Private' });

  const { status } = await runSync(first);

  expect(status).toBe('accountChanged');
  expect(readFileTree(containerDirectory)).toEqual(filesBefore);
});

test('sync resumes once the owner approves the different account', async () => {
  const { first } = await createSyncedPhones();
  first.cloudContainer.faults = { accountToken: 'other-account' };

  await approveCurrentAccount(first);

  expect((await runSync(first)).status).toBe('upToDate');
});

test('turning sync off stops a running pass before its next upload', async () => {
  const { first, item } = await createSyncedPhones();
  await insertReceipt(first, { item });
  const uploadFile = jest.spyOn(first.cloudContainer, 'uploadFile').mockImplementation(() => disableSync(first));

  await runSync(first);

  expect(uploadFile).toHaveBeenCalledTimes(1);
});

test('removing the iCloud copy empties the container and keeps its latest records on this phone', async () => {
  const { containerDirectory, first, second, item } = await createSyncedPhones();
  await editRecord(second, 'item', item.id, { note: 'Latest' });
  await insertReceipt(second, { item });
  await syncInTurn(second);

  await disableSyncAndRemoveCopy(first);
  await runSync(first);

  expect(readFileTree(containerDirectory)).toEqual({});
  expect((await findRecord(first.database, 'item', item.id)).note).toBe('Latest');
});

test('refuses to remove the iCloud copy while a receipt has not been downloaded', async () => {
  const { first, second, item } = await createSyncedPhones();
  await insertReceipt(second, { item });
  await syncInTurn(second);
  first.cloudContainer.faults = { isDownloadPending: (path) => path.includes('/attachments/') };

  await expect(disableSyncAndRemoveCopy(first)).rejects.toThrow('aren’t on this iPhone yet');
});

test('refuses to remove the copy in a different account', async () => {
  const { first } = await createSyncedPhones();
  first.cloudContainer.faults = { accountToken: 'other-account' };

  await expect(disableSyncAndRemoveCopy(first)).rejects.toThrow('different iCloud account');
});
