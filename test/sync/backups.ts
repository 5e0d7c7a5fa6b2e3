import { pickBackup } from '../../src/workflows/backup/openBackup';
import { restoreBackup } from '../../src/workflows/backup/restoreBackup';
import { saveBackup } from '../../src/workflows/backup/saveBackup';
import { createTestContext, insertExpense, insertReceipt } from '../records';

/** Creates a phone with the business Bakery and one expense with a receipt. */
export async function createPhoneWithReceipt() {
  const { services, business } = await createTestContext();
  const item = await insertExpense(services, { business });
  return { services, business, item, receipt: await insertReceipt(services, { item }) };
}

export async function createBackupBytes(services) {
  await saveBackup(services);
  return services.deliveredFiles.at(-1).bytes;
}

export function openBackupBytes(services, bytes) {
  services.filesToChoose.push({ name: 'backup.zip', bytes });
  return pickBackup(services);
}

export async function restoreBackupBytes(services, bytes, options = {}) {
  return restoreBackup(services, await openBackupBytes(services, bytes), options);
}
