import { createTestServices } from '../../../test/createTestServices';
import { insertExpense, insertReceipt, insertRefund, insertTrip } from '../../../test/records';
import {
  createBackupBytes,
  createPhoneWithReceipt,
  openBackupBytes,
  restoreBackupBytes,
} from '../../../test/sync/backups';
import { deleteAndPurgeRecord, editRecord, readAllRecords, readStoredFiles } from '../../../test/sync/phones';
import { findLiveRecord, findRecord } from '../../database/recordStore';
import { listVisibleBusinessIds } from '../businesses/businessAccess';
import { getStoredFileUri } from '../files/storedFiles';
import { deleteRecord } from '../records/deleteRecord';
import { buildReport } from '../reports/buildReport';
import { restoreBackup } from './restoreBackup';
import { summarizeBackup } from './summarizeBackup';

async function createLockedBackup() {
  const phone = await createPhoneWithReceipt();
  const { services, business } = phone;
  await insertTrip(services, { business });
  await editRecord(services, 'business', business.id, { isLocked: true });
  services.unlockedBusinessIds.add(business.id);
  return { ...phone, bytes: await createBackupBytes(services) };
}

test('an empty install gets equal records, identical files and the same year-end figures', async () => {
  const { services, business, item } = await createPhoneWithReceipt();
  await insertRefund(services, { purchase: item, amountCents: 1_000 });
  await insertTrip(services, { business });
  await insertReceipt(services);
  await deleteRecord(services, 'item', (await insertExpense(services, { business, merchant: 'Café 東京' })).id);
  const emptyPhone = createTestServices();

  await restoreBackupBytes(emptyPhone, await createBackupBytes(services));

  const request = { businessIds: [business.id], year: 2026 };
  expect(await readAllRecords(emptyPhone)).toEqual(await readAllRecords(services));
  expect(readStoredFiles(emptyPhone)).toEqual(readStoredFiles(services));
  expect(await buildReport(emptyPhone, request)).toEqual(await buildReport(services, request));
});

test('restoring twice changes nothing', async () => {
  const { services } = await createPhoneWithReceipt();
  const bytes = await createBackupBytes(services);
  const emptyPhone = createTestServices();

  const changedCounts = [await restoreBackupBytes(emptyPhone, bytes), await restoreBackupBytes(emptyPhone, bytes)];

  expect(changedCounts).toEqual([3, 0]);
  expect(readStoredFiles(emptyPhone)).toEqual(readStoredFiles(services));
});

test('a newer edit stays', async () => {
  const { services, item } = await createPhoneWithReceipt();
  const bytes = await createBackupBytes(services);
  await editRecord(services, 'item', item.id, { note: 'Newer' });

  await restoreBackupBytes(services, bytes);

  expect((await findRecord(services.database, 'item', item.id)).note).toBe('Newer');
});

test('repairs a damaged receipt file', async () => {
  const { services, receipt } = await createPhoneWithReceipt();
  const expectedFiles = readStoredFiles(services);
  const bytes = await createBackupBytes(services);
  await services.fileStorage.writeFile(getStoredFileUri(services.fileStorage, receipt.filePath), 'damaged');

  await restoreBackupBytes(services, bytes);

  expect(readStoredFiles(services)).toEqual(expectedFiles);
});

test.each(['moveFile', 'readFile'])(
  'a restore interrupted at the second %s is completed by running it again',
  async (method) => {
    const { services } = await createPhoneWithReceipt();
    const emptyPhone = createTestServices();
    const backup = await openBackupBytes(emptyPhone, await createBackupBytes(services));
    const original = emptyPhone.fileStorage[method];
    jest
      .spyOn(emptyPhone.fileStorage, method)
      .mockImplementationOnce(original)
      .mockRejectedValueOnce(new Error('injected failure'));
    await expect(restoreBackup(emptyPhone, backup)).rejects.toThrow('injected failure');

    await restoreBackup(emptyPhone, backup);

    expect(await readAllRecords(emptyPhone)).toEqual(await readAllRecords(services));
    expect(readStoredFiles(emptyPhone)).toEqual(readStoredFiles(services));
  },
);

describe.each([
  ['deleted', deleteRecord],
  ['purged', deleteAndPurgeRecord],
])('an item %s since the backup', (_name, removeRecord) => {
  async function createBackupThenRemoveItem() {
    const { services, item } = await createPhoneWithReceipt();
    const receiptFiles = readStoredFiles(services);
    const bytes = await createBackupBytes(services);
    await removeRecord(services, 'item', item.id);
    return { services, item, receiptFiles, backup: await openBackupBytes(services, bytes) };
  }

  test('is listed', async () => {
    const { services, backup } = await createBackupThenRemoveItem();

    const { deletedSince } = await summarizeBackup(services, backup);

    expect(deletedSince).toMatchObject([{ title: 'Harbor Hardware', caption: 'Mar 3, 2026 · $42.00' }]);
  });

  test('does not come back by default', async () => {
    const { services, item, backup } = await createBackupThenRemoveItem();

    await restoreBackup(services, backup);

    expect(await findLiveRecord(services.database, 'item', item.id)).toBeNull();
  });

  test('comes back with its receipt, as a new edit, if the owner chooses', async () => {
    const { services, item, receiptFiles, backup } = await createBackupThenRemoveItem();

    await restoreBackup(services, backup, { includesDeleted: true });

    const { versionVector } = await findLiveRecord(services.database, 'item', item.id);
    expect(Object.values(versionVector)[0]).toBeGreaterThan(2);
    expect(readStoredFiles(services)).toEqual(receiptFiles);
  });
});

test('the files of a receipt that stays purged do not come back', async () => {
  const { services, item } = await createPhoneWithReceipt();
  const bytes = await createBackupBytes(services);
  await deleteAndPurgeRecord(services, 'item', item.id);

  await restoreBackupBytes(services, bytes);

  expect(readStoredFiles(services)).toEqual({});
});

test('the summary counts what the backup holds', async () => {
  const { services, bytes } = await createLockedBackup();

  const summary = await summarizeBackup(services, await openBackupBytes(services, bytes));

  expect(summary).toMatchObject({ businesses: [{ name: 'Bakery' }], itemCount: 1, tripCount: 1, captureCount: 1 });
});

test('the summary shows only the name of a business that is locked in the backup', async () => {
  const { services, business, bytes } = await createLockedBackup();
  await deleteAndPurgeRecord(services, 'business', business.id);
  services.unlockedBusinessIds.clear();

  const summary = await summarizeBackup(services, await openBackupBytes(services, bytes));

  const businesses = [{ id: business.id, name: 'Bakery' }];
  expect(summary).toEqual({
    businesses,
    hiddenBusinesses: businesses,
    itemCount: 0,
    tripCount: 0,
    captureCount: 0,
    deletedSince: [],
  });
});

test('a business that was unlocked for the summary is locked after the restore', async () => {
  const { business, bytes } = await createLockedBackup();
  const emptyPhone = createTestServices();
  emptyPhone.unlockedBusinessIds.add(business.id);

  await restoreBackupBytes(emptyPhone, bytes);

  expect(await findLiveRecord(emptyPhone.database, 'business', business.id)).not.toBeNull();
  expect(await listVisibleBusinessIds(emptyPhone)).toEqual([]);
});

test('backup and restore read no receipt into JavaScript', async () => {
  const { services } = await createPhoneWithReceipt();
  const readFile = jest.fn(services.fileStorage.readFile);
  const observedServices = { ...services, fileStorage: { ...services.fileStorage, readFile } };

  await restoreBackupBytes(observedServices, await createBackupBytes(observedServices));

  expect(new Set(readFile.mock.calls.map(([uri]) => uri.split('.').at(-1)))).toEqual(new Set(['json']));
});
