import { unzipSync } from 'fflate';
import { createTestContext, insertExpense } from '../../../test/records';
import { createBackupBytes, createPhoneWithReceipt } from '../../../test/sync/backups';
import { editRecord } from '../../../test/sync/phones';
import { readSetting } from '../../database/settingRepository';
import { getFileName } from '../../domain/files/uris';
import { BusinessLockedError } from '../businesses/businessAccess';
import { getStoredFileUri } from '../files/storedFiles';
import { enableSync } from '../sync/configureSync';
import { isBackupOverdue, LAST_BACKUP_SETTING, saveBackup } from './saveBackup';

test('a second backup on the same day gets its own name', async () => {
  const { services } = await createTestContext();

  const fileNames = [(await saveBackup(services)).fileName, (await saveBackup(services)).fileName];

  expect(fileNames).toEqual(['Receipts-and-Miles-Backup-2026-10-15.zip', 'Receipts-and-Miles-Backup-2026-10-15-2.zip']);
});

test('a copy that does not read back is deleted and is not recorded as a backup', async () => {
  const { services } = await createTestContext();
  const { fileStorage, filePicker } = services;
  filePicker.copyIntoDirectory = (fileUri, directoryUri) =>
    fileStorage.writeFile(`${directoryUri}/${getFileName(fileUri)}`, 'PK');

  await expect(saveBackup(services)).rejects.toThrow('didn’t read back');

  expect(await fileStorage.listDirectory(await filePicker.pickDirectory(null))).toEqual([]);
  expect(await readSetting(services.database, LAST_BACKUP_SETTING)).toBeNull();
});

test('an archive that a restore would refuse is not saved', async () => {
  const { services } = await createTestContext();
  services.zipArchiver.zipDirectory = (_directoryUri, zipUri) => services.fileStorage.writeFile(zipUri, 'PK');

  await expect(saveBackup(services)).rejects.toThrow('didn’t read back');

  expect(services.deliveredFiles).toEqual([]);
});

test('holds only the files that a record references', async () => {
  const { services, receipt } = await createPhoneWithReceipt();
  await services.fileStorage.writeFile(getStoredFileUri(services.fileStorage, 'attachments/orphan.jpg'), 'orphan');

  const paths = Object.keys(unzipSync(await createBackupBytes(services)));

  expect(paths.filter((path) => path.endsWith('.jpg')).sort()).toEqual(
    [receipt.filePath, receipt.thumbnailPath].sort(),
  );
});

test('reports a receipt file that is not on this phone', async () => {
  const { services, receipt } = await createPhoneWithReceipt();
  await services.fileStorage.deletePath(getStoredFileUri(services.fileStorage, receipt.filePath));

  expect((await saveBackup(services)).missingFileCount).toBe(1);
});

test('refuses while a business is locked', async () => {
  const { services, business } = await createTestContext();
  await editRecord(services, 'business', business.id, { isLocked: true });

  await expect(saveBackup(services)).rejects.toThrow(BusinessLockedError);
});

test('fails instead of omitting a record that is missing from record_index', async () => {
  const { services } = await createTestContext();
  await services.database.deleteFrom('record_index').execute();

  await expect(saveBackup(services)).rejects.toThrow('record_index must have 1 rows, got 0');
});

test.each([
  ['2026-11-13T12:00:00Z', false],
  ['2026-11-14T12:00:00Z', true],
])('after a change on October 15 and another on November 1, overdue at %s is %s', async (now, expected) => {
  const { services, business } = await createTestContext({ now: '2026-10-15T12:00:00Z' });
  services.setNow('2026-11-01T12:00:00Z');
  await insertExpense(services, { business });

  services.setNow(now);

  expect(await isBackupOverdue(services)).toBe(expected);
});

test('no backup is overdue while nothing has changed since the last one', async () => {
  const { services } = await createTestContext();
  await saveBackup(services);

  services.setNow('2027-06-01T12:00:00Z');

  expect(await isBackupOverdue(services)).toBe(false);
});

test('no backup is overdue while sync is on', async () => {
  const { services } = await createTestContext();
  await enableSync(services);

  services.setNow('2027-06-01T12:00:00Z');

  expect(await isBackupOverdue(services)).toBe(false);
});
