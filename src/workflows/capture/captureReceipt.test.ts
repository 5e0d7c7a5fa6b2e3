import { renameSync } from 'node:fs';
import { join } from 'node:path';
import { createTestDirectory, createTestServices } from '../../../test/createTestServices';
import { listLiveRecords } from '../../database/recordStore';
import { describeError } from '../../domain/errors/userFacingError';
import { getStoredFileUri } from '../files/storedFiles';
import { pickReceiptPhoto, recoverScannedPages, scanReceipt } from './captureReceipt';

function scanSample(services, label) {
  const capture = scanReceipt(services);
  services.dialogs.getOpenDialog().pressButton(label);
  return capture;
}

function simulateFullDisk(services) {
  const copyFile = () => Promise.reject(new Error('ENOSPC: no space left on device'));
  return { ...services, fileStorage: { ...services.fileStorage, copyFile } };
}

test('a scan is in the Inbox before OCR starts', async () => {
  const services = createTestServices();

  await scanSample(services, 'Harbor Hardware');

  expect(await listLiveRecords(services.database, 'attachment')).toMatchObject([
    { itemId: null, recognizedText: null },
  ]);
});

test('a receipt still opens after the cache is cleared and the documents directory moves', async () => {
  const services = createTestServices();
  await scanSample(services, 'Harbor Hardware');
  const rootDirectory = createTestDirectory();
  renameSync(join(services.storage.rootDirectory, 'documents'), join(rootDirectory, 'documents'));

  const { database, fileStorage } = createTestServices({ storage: { ...services.storage, rootDirectory } });

  const [attachment] = await listLiveRecords(database, 'attachment');
  expect(await fileStorage.computeSha256(getStoredFileUri(fileStorage, attachment.filePath))).toBe(attachment.sha256);
});

test('the scanner’s own copy of a page is deleted once the page is stored', async () => {
  const services = createTestServices();

  await scanSample(services, 'Harbor Hardware');

  expect(await services.documentScanner.listLeftoverPageUris()).toEqual([]);
});

test('a cancelled picker gives no capture', async () => {
  expect(await pickReceiptPhoto(createTestServices())).toBeNull();
});

test('an undecodable photo is named as damaged', async () => {
  const services = createTestServices();
  services.filesToChoose.push({ name: 'photo.jpg', bytes: new Uint8Array([1, 2, 3]) });

  await expect(pickReceiptPhoto(services)).rejects.toThrow('That picture is damaged');
});

test('a full disk is named as the cause of a failed scan', async () => {
  const error = await scanSample(simulateFullDisk(createTestServices()), 'Harbor Hardware').catch((reason) => reason);

  expect(describeError(error)).toMatch(/^Your iPhone is out of storage/);
});

test('a page that a full disk left unstored is recovered at the next launch', async () => {
  const services = createTestServices();
  await scanSample(simulateFullDisk(services), 'Harbor Hardware').catch(() => {});

  await recoverScannedPages(services);

  expect(await listLiveRecords(services.database, 'attachment')).toHaveLength(1);
});
