// The archiver and the container are native on the phone, and their fakes use the storage that they were created with.
// Only the reads of the workflows themselves reach the JavaScript heap, and only those are observed here.
import { randomBytes } from 'node:crypto';
import { storeReceiptFile } from '../../scripts/syncSimulation/sampleRecords';
import { buildYearEndPackage } from '../../src/workflows/export/buildYearEndPackage';
import { getStoredFileUri } from '../../src/workflows/files/storedFiles';
import { createTestServices } from '../createTestServices';
import { insertRecord } from '../records';
import { createBackupBytes, restoreBackupBytes } from '../sync/backups';
import { createSyncedPhones, syncInTurn } from '../sync/phones';

const RECEIPT_SIZE_BYTES = 500_000;

let first;
let second;
let business;
let receipt;

beforeEach(async () => {
  let item;
  ({ first, second, business, item } = await createSyncedPhones());
  receipt = await storeReceiptFile(first.fileStorage, 'receipt', randomBytes(RECEIPT_SIZE_BYTES));
  await insertRecord(first, 'attachment', { ...receipt, itemId: item.id });
});

function rejectLargeReads(services) {
  async function readFile(uri) {
    const bytes = await services.fileStorage.readFile(uri);
    if (bytes.length >= RECEIPT_SIZE_BYTES) throw new Error(`readFile must not load ${bytes.length} bytes from ${uri}`);
    return bytes;
  }
  return { ...services, fileStorage: { ...services.fileStorage, readFile } };
}

function getReceiptSizeBytes({ fileStorage }) {
  return fileStorage.getSizeBytes(getStoredFileUri(fileStorage, receipt.filePath));
}

test('the package reads no receipt into memory', async () => {
  const zipUri = `${first.fileStorage.temporaryDirectoryUri}/package.zip`;

  await buildYearEndPackage(rejectLargeReads(first), { businessIds: [business.id], year: 2026 }, zipUri);

  expect(await first.fileStorage.getSizeBytes(zipUri)).toBeGreaterThan(RECEIPT_SIZE_BYTES);
});

test('a backup and its restore read no receipt into memory', async () => {
  const newPhone = createTestServices();

  await restoreBackupBytes(rejectLargeReads(newPhone), await createBackupBytes(rejectLargeReads(first)));

  expect(await getReceiptSizeBytes(newPhone)).toBe(RECEIPT_SIZE_BYTES);
});

test('sync reads no receipt into memory', async () => {
  await syncInTurn(rejectLargeReads(first), rejectLargeReads(second));

  expect(await getReceiptSizeBytes(second)).toBe(RECEIPT_SIZE_BYTES);
});
