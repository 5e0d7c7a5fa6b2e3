import { join } from 'node:path';
import { writeTemporaryFile } from '../../dev/fakes/host';
import { rotateAttachment } from '../../src/workflows/attachments/editAttachment';
import { closeBackup } from '../../src/workflows/backup/openBackup';
import { restoreBackup } from '../../src/workflows/backup/restoreBackup';
import { saveBackup } from '../../src/workflows/backup/saveBackup';
import { scanReceipts } from '../../src/workflows/capture/captureReceipt';
import { importSharedFiles } from '../../src/workflows/capture/importSharedFiles';
import { storeCapture } from '../../src/workflows/capture/storeCapture';
import { exportYear } from '../../src/workflows/export/exportYear';
import { commitImportPlan } from '../../src/workflows/imports/importAppExport';
import { saveItem } from '../../src/workflows/items/saveItem';
import { purgeDeletedRecord } from '../../src/workflows/recentlyDeleted/purgeDeletedRecords';
import { deleteRecord } from '../../src/workflows/records/deleteRecord';
import { enableSync } from '../../src/workflows/sync/configureSync';
import { runSync } from '../../src/workflows/sync/runSync';
import { answerDialog, buildPdf, buildTextFile } from '../captureFixtures';
import { buildExpense, insertBusiness, insertExpense, insertReceipt, insertRefund } from '../records';
import { createBackupBytes, createPhoneWithReceipt, openBackupBytes } from '../sync/backups';
import { createSyncingPhone, deleteAndPurgeRecord, syncInTurn } from '../sync/phones';

async function insertExpenseWithReceipt(services) {
  const business = await insertBusiness(services);
  const item = await insertExpense(services, { business });
  return { business, item, receipt: await insertReceipt(services, { item }) };
}

async function restoreAndCloseBackup(services, bytes, options) {
  const backup = await openBackupBytes(services, bytes);
  await restoreBackup(services, backup, options);
  await closeBackup(services, backup);
}

async function createOtherPhone(services) {
  await enableSync(services);
  return createSyncingPhone(join(services.storage.rootDirectory, 'iCloud'));
}

/** `runSync` reports a failure in its result, while the harness expects a rejection. */
async function runCompleteSync(services) {
  const { status, report } = await runSync(services);
  if (report === null || report.pendingDownloadCount + report.unreadableFileCount > 0) {
    throw new Error(`Sync is incomplete with status ${status}`);
  }
}

/**
 * `preparePhone` runs without faults, and `runAction` receives its result. An action is acknowledged when `runAction`
 * resolves. `violationsUntilRetry` marks an action of several transactions, which a second run must complete.
 */
export const SCENARIOS = {
  scan: {
    async preparePhone(services) {
      const scan = services.documentScanner.scanDocument();
      await answerDialog(services, 'Two-page invoice');
      await scan;
    },
    async runAction(services) {
      const pageUris = (await services.documentScanner.listLeftoverPages()).map((page) => page.uri);
      const documentScanner = { scanDocument: async () => ({ status: 'scanned', pageUris }) };
      // The camera's Save button is the acknowledgment, so the pages must survive a rejection too.
      await Promise.allSettled([scanReceipts({ ...services, documentScanner })]);
    },
  },
  share: {
    preparePhone: (services) => services.sharedFiles.receiveFile(buildPdf()),
    // The share extension has acknowledged the file already.
    runAction: (services) => Promise.allSettled([importSharedFiles(services)]),
  },
  memo: {
    preparePhone: insertBusiness,
    async runAction(services) {
      const uri = await writeTemporaryFile(services, buildTextFile('recording.m4a'));
      await storeCapture(services, [{ origin: 'recorder', uri, durationMs: 3_000 }]);
    },
  },
  rotation: {
    preparePhone: insertExpenseWithReceipt,
    runAction: (services, { receipt }) => rotateAttachment(services, receipt.id),
  },
  save: {
    async preparePhone(services) {
      const fields = buildExpense(services, { business: await insertBusiness(services) });
      return { fields, receipt: await insertReceipt(services) };
    },
    runAction: (services, { fields, receipt }) => saveItem(services, fields, { captureIds: [receipt.captureId] }),
  },
  delete: {
    async preparePhone(services) {
      const { item } = await insertExpenseWithReceipt(services);
      await insertRefund(services, { purchase: item, amountCents: 100 });
      return item;
    },
    runAction: (services, item) => deleteRecord(services, 'item', item.id),
  },
  purge: {
    async preparePhone(services) {
      const context = await insertExpenseWithReceipt(services);
      await deleteRecord(services, 'item', context.item.id);
      return context;
    },
    runAction: (services, { item }) => purgeDeletedRecord(services, 'item', item.id),
  },
  import: {
    async preparePhone(services) {
      const business = await insertBusiness(services);
      return [100, 200].map((amountCents) => buildExpense(services, { business, amountCents }));
    },
    runAction: (services, items) => commitImportPlan(services, { vehicles: [], trips: [], items }),
  },
  export: {
    preparePhone: insertExpenseWithReceipt,
    async runAction(services, { business }) {
      const request = { businessIds: [business.id], year: 2026, format: 'package', destination: 'directory' };
      await exportYear(services, request, { confirmProblems: async () => true });
    },
  },
  backup: {
    preparePhone: insertExpenseWithReceipt,
    runAction: (services) => saveBackup(services),
  },
  restore: {
    preparePhone: async () => createBackupBytes((await createPhoneWithReceipt()).services),
    runAction: (services, bytes) => restoreAndCloseBackup(services, bytes),
    violationsUntilRetry: ['partialAction'],
  },
  'restore of a purged receipt': {
    async preparePhone(services) {
      const receipt = await insertReceipt(services);
      const bytes = await createBackupBytes(services);
      await deleteAndPurgeRecord(services, 'attachment', receipt.id);
      return bytes;
    },
    runAction: (services, bytes) => restoreAndCloseBackup(services, bytes, { includesDeleted: true }),
  },
  'sync of a new receipt': {
    async preparePhone(services) {
      const otherPhone = await createOtherPhone(services);
      await insertReceipt(otherPhone);
      await syncInTurn(otherPhone);
    },
    runAction: runCompleteSync,
    // A record arrives before its file, which the app shows as downloading.
    violationsUntilRetry: ['missingFile'],
  },
  'sync of a purge': {
    async preparePhone(services) {
      const otherPhone = await createOtherPhone(services);
      const item = await insertExpense(services, { business: await insertBusiness(services) });
      const receipt = await insertReceipt(services, { item });
      await syncInTurn(services, otherPhone, services);
      await deleteAndPurgeRecord(otherPhone, 'attachment', receipt.id);
      await syncInTurn(otherPhone);
    },
    runAction: runCompleteSync,
  },
};
