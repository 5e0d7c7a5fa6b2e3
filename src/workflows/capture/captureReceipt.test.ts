import { renameSync } from 'node:fs';
import { join } from 'node:path';
import { answerDialog, listStoredPaths, simulateFullDisk } from '../../../test/captureFixtures';
import { createTestDirectory, createTestServices } from '../../../test/createTestServices';
import { listLiveRecords } from '../../database/recordStore';
import { describeError } from '../../domain/errors/userFacingError';
import { getStoredFileUri } from '../files/storedFiles';
import { loadInbox } from '../inbox/loadInbox';
import { recoverScannedPages, scanReceipts } from './captureReceipt';

async function scanSample(services, label, options) {
  const [result] = await Promise.all([scanReceipts(services, options), answerDialog(services, label)]);
  return result;
}

/** Leaves the page files with the scanner, as a crash after the camera closes does. Returns their URIs. */
async function abandonScan(services, label) {
  const [{ pageUris }] = await Promise.all([services.documentScanner.scanDocument(), answerDialog(services, label)]);
  return pageUris;
}

/** The first two moves into the documents directory are the first page and its thumbnail. */
function failThirdDurableMove({ fileStorage }) {
  const { moveFile, documentsDirectoryUri } = fileStorage;
  let moveCount = 0;
  fileStorage.moveFile = async (sourceUri, destinationUri) => {
    if (destinationUri.startsWith(documentsDirectoryUri) && ++moveCount === 3) throw new Error('EIO');
    await moveFile(sourceUri, destinationUri);
  };
}

async function listInboxPageCounts(services) {
  return (await loadInbox(services)).captures.map((capture) => capture.pageCount);
}

afterEach(() => jest.restoreAllMocks());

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

test('the pages of a scan are one capture by default', async () => {
  const services = createTestServices();

  await scanSample(services, 'Stack of three');

  expect(await listInboxPageCounts(services)).toEqual([3]);
});

test('the scanner’s own copy of a page is deleted once the page is stored', async () => {
  const services = createTestServices();

  await scanSample(services, 'Harbor Hardware');

  expect(await services.documentScanner.listLeftoverPages()).toEqual([]);
});

test('a cancelled scan gives no capture', async () => {
  expect((await scanSample(createTestServices(), 'Cancel')).captureIds).toEqual([]);
});

test('a full disk is named as the cause of a failed scan', async () => {
  const error = await scanSample(simulateFullDisk(createTestServices()), 'Harbor Hardware').catch((reason) => reason);

  expect(describeError(error)).toMatch(/^Your iPhone is out of storage/);
});

test('no row is committed unless every page is in durable storage', async () => {
  const services = createTestServices();
  failThirdDurableMove(services);

  await expect(scanSample(services, 'Two-page invoice')).rejects.toThrow('EIO');

  expect(await listLiveRecords(services.database, 'attachment')).toEqual([]);
});

test('a failed scan leaves no unreferenced file in the attachments directory', async () => {
  const services = createTestServices();
  failThirdDurableMove(services);

  await expect(scanSample(services, 'Two-page invoice')).rejects.toThrow('EIO');

  expect(await listStoredPaths(services)).toEqual([]);
});

describe('recoverScannedPages', () => {
  test('stores the pages of a scan that a full disk stopped as one capture', async () => {
    const services = createTestServices();
    await scanSample(simulateFullDisk(services, 2), 'Stack of three').catch(() => {});

    await recoverScannedPages(services);

    expect(await listInboxPageCounts(services)).toEqual([3]);
  });

  test('keeps two scans apart', async () => {
    const services = createTestServices();
    await abandonScan(services, 'Two-page invoice');
    await abandonScan(services, 'Stack of three');

    await recoverScannedPages(services);

    expect(await listInboxPageCounts(services)).toEqual([3, 2]);
  });

  test('keeps a truncated page with the rest of its scan', async () => {
    const services = createTestServices();
    const [firstPageUri] = await abandonScan(services, 'Stack of three');
    await services.fileStorage.writeFile(firstPageUri, new Uint8Array([0xff, 0xd8, 0xff]));

    await recoverScannedPages(services);

    expect((await loadInbox(services)).captures).toMatchObject([{ problem: 'damaged', pageCount: 3 }]);
  });

  test('stores the other pages when one page file cannot be read', async () => {
    const services = createTestServices();
    await abandonScan(services, 'Stack of three');
    jest.spyOn(services.fileStorage, 'computeSha256').mockRejectedValueOnce(new Error('EIO'));
    jest.spyOn(console, 'warn').mockImplementation(() => {});

    await recoverScannedPages(services);

    expect(await listInboxPageCounts(services)).toEqual([2]);
  });

  test('does not store a page again that was committed but not deleted', async () => {
    const services = createTestServices();
    await scanSample(services, 'Harbor Hardware');
    await abandonScan(services, 'Harbor Hardware');

    await recoverScannedPages(services);

    expect(await listInboxPageCounts(services)).toEqual([1]);
  });

  test('stores a scan once when two calls overlap', async () => {
    const services = createTestServices();
    await abandonScan(services, 'Two-page invoice');

    await Promise.all([recoverScannedPages(services), recoverScannedPages(services)]);

    expect(await listInboxPageCounts(services)).toEqual([2]);
  });

  test('does not take the pages of a scan in progress', async () => {
    const services = createTestServices();
    let recovery;
    async function shouldSeparatePages() {
      recovery = recoverScannedPages(services);
      await new Promise(setImmediate);
      return true;
    }

    await scanSample(services, 'Stack of three', { shouldSeparatePages });
    await recovery;

    expect(await listInboxPageCounts(services)).toEqual([1, 1, 1]);
  });
});
