import { readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { readWorkbook } from '../../../test/readPackage';
import {
  createTestContext,
  insertBusiness,
  insertExpense,
  insertReceipt,
  insertRecord,
  insertTrip,
} from '../../../test/records';
import { BusinessLockedError } from '../businesses/businessAccess';
import { getStoredFileUri } from '../files/storedFiles';
import { deleteRecord } from '../records/deleteRecord';
import { exportYear } from './exportYear';
import { loadExportStatuses } from './loadExportStatuses';

let services;
let business;
let item;

beforeEach(async () => {
  ({ services, business } = await createTestContext({ now: '2027-01-08T12:00:00Z' }));
  item = await insertExpense(services, { business, amountCents: 42_00 });
});

function runExport(request = {}, options = {}) {
  return exportYear(
    services,
    { businessIds: [business.id], year: 2026, format: 'package', destination: 'shareSheet', ...request },
    { confirmProblems: async () => true, ...options },
  );
}

function listTemporaryFiles() {
  const directory = fileURLToPath(services.fileStorage.temporaryDirectoryUri);
  return readdirSync(directory, { recursive: true, withFileTypes: true }).filter((entry) => entry.isFile());
}

function loadStatuses() {
  return loadExportStatuses(services, { businessIds: [business.id], year: 2026 });
}

test('reports the name and size of the shared file', async () => {
  const result = await runExport();

  expect(result).toMatchObject({
    fileName: 'Bakery-2026-tax-records.zip',
    sizeBytes: services.deliveredFiles[0].bytes.length,
  });
});

test('the spreadsheet by itself has no links to receipts', async () => {
  await insertReceipt(services, { item });

  await runExport({ format: 'spreadsheet' });

  expect((await readWorkbook(services.deliveredFiles[0].bytes)).Ledger).toMatchObject([{ Receipt: 'Kept in the app' }]);
});

test('saving to a directory twice keeps both files', async () => {
  await runExport({ destination: 'directory' });

  expect((await runExport({ destination: 'directory' })).fileName).toBe('Bakery-2026-tax-records-2.zip');
});

test('leaves no temporary file after a success', async () => {
  await runExport();

  expect(listTemporaryFiles()).toEqual([]);
});

test('leaves no temporary file after a failure', async () => {
  jest.spyOn(services.zipArchiver, 'zipDirectory').mockRejectedValue(new Error('ENOSPC'));

  await expect(runExport()).rejects.toThrow('ENOSPC');

  expect(listTemporaryFiles()).toEqual([]);
});

test('a cancelled export delivers nothing and leaves no trace', async () => {
  const controller = new AbortController();
  function onProgress({ fraction }) {
    if (fraction > 0.5) controller.abort();
  }

  expect(await runExport({}, { signal: controller.signal, onProgress })).toBeNull();

  expect([services.deliveredFiles, listTemporaryFiles(), await loadStatuses()]).toEqual([[], [], []]);
});

test('refuses at once when the receipts do not fit in the free storage', async () => {
  await insertReceipt(services, { item, sizeBytes: 5_000_000 });
  jest.spyOn(services.fileStorage, 'getFreeBytes').mockResolvedValue(1_000_000);

  await expect(runExport()).rejects.toThrow('needs about 5.0 MB of free storage');
});

test('holds a package with a missing receipt back when the owner declines', async () => {
  const { filePath } = await insertReceipt(services, { item });
  await services.fileStorage.deletePath(getStoredFileUri(services.fileStorage, filePath));

  await runExport({}, { confirmProblems: async () => false });

  expect(services.deliveredFiles).toEqual([]);
});

test('does not deliver a business that relocked during the export', async () => {
  await insertBusiness(services, { ...business, isLocked: true });
  services.unlockedBusinessIds.add(business.id);
  function onProgress({ fraction }) {
    if (fraction > 0.5) services.unlockedBusinessIds.clear();
  }

  await expect(runExport({}, { onProgress })).rejects.toThrow(BusinessLockedError);
});

describe('after an export', () => {
  beforeEach(async () => {
    await insertTrip(services, { business, distanceTenths: 100 });
    await runExport({ format: 'spreadsheet' });
    services.setNow('2027-02-01T12:00:00Z');
  });

  async function loadChanges() {
    return (await loadStatuses())[0].changes.map(({ title, caption, value }) => `${title}: ${value} (${caption})`);
  }

  test('a record of another year is no change', async () => {
    await insertExpense(services, { business, date: '2027-01-20' });

    expect(await loadStatuses()).toMatchObject([{ exportDate: '2027-01-08', changes: [] }]);
  });

  test('an added trip is listed', async () => {
    await insertTrip(services, { business, date: '2026-05-01', distanceTenths: 55 });

    expect(await loadChanges()).toContain('Market: 5.5 mi (May 1, 2026 · Added)');
  });

  test('an item that was edited twice is compared with its exported version', async () => {
    await insertExpense(services, { id: item.id, business, amountCents: 50_00 });
    await insertExpense(services, { id: item.id, business, amountCents: 60_00 });

    expect(await loadChanges()).toContain('Harbor Hardware: $60.00 (Mar 3, 2026 · Edited · Was $42.00)');
  });

  test('a deleted item is listed as removed', async () => {
    await deleteRecord(services, 'item', item.id);

    expect(await loadChanges()).toContain('Harbor Hardware: $42.00 (Mar 3, 2026 · Removed)');
  });

  test('an item that moved to a locked business is listed as it was exported', async () => {
    const studio = await insertBusiness(services, { isLocked: true });
    await insertExpense(services, { id: item.id, business: studio, merchant: 'Secret', amountCents: 99_00 });

    expect(await loadChanges()).toEqual([
      'Estimated deduction: $7.25 (Was $49.25)',
      'Harbor Hardware: $42.00 (Mar 3, 2026 · Removed)',
    ]);
  });

  test('a new mileage rate shows as a changed figure', async () => {
    await insertRecord(services, 'mileage_rate', { effectiveFrom: '2026-01-01', millsPerMile: 800 });

    expect(await loadChanges()).toEqual(['Estimated deduction: $50.00 (Was $49.25)']);
  });
});
