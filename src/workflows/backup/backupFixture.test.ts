import { readFileSync } from 'node:fs';
import { createTestServices } from '../../../test/createTestServices';
import { restoreBackupBytes } from '../../../test/sync/backups';
import { readStoredFiles } from '../../../test/sync/phones';
import { buildReport } from '../reports/buildReport';

async function restoreVersion1Fixture() {
  const services = createTestServices();
  await restoreBackupBytes(services, readFileSync('test/fixtures/backup-v1.zip'));
  return services;
}

test('a backup of format version 1 restores to its totals', async () => {
  const services = await restoreVersion1Fixture();

  const report = await buildReport(services, { businessIds: ['bakery'], year: 2026 });

  // Half of a $100.00 meal less its $40.00 refund, and 10 miles at 72.5¢.
  expect(report).toMatchObject({ incomeCents: 50_000, estimatedDeductionCents: 3_000 + 725 });
});

test('a backup of format version 1 restores the receipts of items, of the Inbox and of Recently Deleted', async () => {
  const services = await restoreVersion1Fixture();

  expect(Object.keys(readStoredFiles(services)).sort()).toEqual([
    'deleted-receipt.jpg',
    'inbox-receipt.jpg',
    'meal-receipt.jpg',
  ]);
});
