// Saves sample records as test fixtures: a database of the current schema and a backup of the current format. An
// existing fixture is kept, because its version may have been released. Usage: npm run generate:fixtures
import { copyFileSync, existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { createFakeServices, type FakeServices } from '../dev/fakes/createFakeServices';
import { drawReceiptImage } from '../dev/fakes/receiptImage';
import { createNodeHost } from '../dev/node/createNodeHost';
import { SCHEMA_VERSION } from '../src/database/migrations/migrations';
import { DATABASE_FILE_NAME } from '../src/domain/files/databaseLocation';
import { ITEM_DEFAULTS, type ItemFields, type ItemKind } from '../src/domain/items/item';
import { FORMAT_VERSION } from '../src/domain/sync/shardFormat';
import { TRIP_DEFAULTS } from '../src/domain/trips/trip';
import { saveBackup } from '../src/workflows/backup/saveBackup';
import { purgeDeletedRecord } from '../src/workflows/recentlyDeleted/purgeDeletedRecords';
import { deleteRecord } from '../src/workflows/records/deleteRecord';
import { saveRecord } from '../src/workflows/records/saveRecord';
import { runScript } from './runScript';
import { buildBusiness, storeReceiptFile } from './syncSimulation/sampleRecords';

const FIXTURE_DIRECTORY = 'test/fixtures';
const BUSINESS_ID = 'bakery';

function buildItem(id: string, kind: ItemKind, categoryId: string, amountCents: number): ItemFields {
  const allocation = { businessId: BUSINESS_ID, categoryId, eventId: null, amountCents };
  return {
    ...ITEM_DEFAULTS,
    id,
    kind,
    merchant: 'Café Olé',
    date: '2026-03-03',
    amountCents,
    allocations: [allocation],
  };
}

async function saveReceipt(services: FakeServices, id: string, itemId: string | null): Promise<void> {
  const fields = await storeReceiptFile(services.fileStorage, id, drawReceiptImage([id.toUpperCase()]));
  await saveRecord(services, 'attachment', { ...fields, itemId });
}

/** backupFixture.test.ts and migrations.test.ts state the totals of these records. */
async function saveSampleRecords(services: FakeServices): Promise<void> {
  await saveRecord(services, 'business', buildBusiness(BUSINESS_ID));
  await saveRecord(services, 'item', buildItem('sale', 'income', 'sales', 50_000));
  await saveRecord(services, 'item', buildItem('meal', 'expense', 'meals', 10_000));
  await saveRecord(services, 'item', { ...buildItem('refund', 'refund', 'meals', 4_000), linkedPurchaseId: 'meal' });
  await saveRecord(services, 'trip', {
    ...TRIP_DEFAULTS,
    id: 'trip',
    businessId: BUSINESS_ID,
    date: '2026-03-03',
    distanceTenths: 100,
  });
  await saveReceipt(services, 'meal-receipt', 'meal');
  await saveReceipt(services, 'inbox-receipt', null);
  for (const id of ['deleted', 'purged']) {
    await saveRecord(services, 'item', buildItem(id, 'expense', 'supplies', 999));
    await saveReceipt(services, `${id}-receipt`, id);
    await deleteRecord(services, 'item', id);
  }
  await purgeDeletedRecord(services, 'item', 'purged');
}

function saveFixtureIfAbsent(sourcePath: string, fileName: string): void {
  const fixturePath = join(FIXTURE_DIRECTORY, fileName);
  mkdirSync(FIXTURE_DIRECTORY, { recursive: true });
  if (!existsSync(fixturePath)) copyFileSync(sourcePath, fixturePath);
}

runScript(async (scratchDirectory) => {
  const host = createNodeHost(scratchDirectory);
  const seedingServices = createFakeServices(host);
  await saveSampleRecords(seedingServices);
  await seedingServices.database.destroy();
  // The database is copied first, because saving a backup stores the path of its directory.
  saveFixtureIfAbsent(join(scratchDirectory, DATABASE_FILE_NAME), `database-v${SCHEMA_VERSION}.sqlite`);

  const services = createFakeServices(host);
  const backup = await saveBackup(services);
  saveFixtureIfAbsent(fileURLToPath(`${backup?.directoryUri}/${backup?.fileName}`), `backup-v${FORMAT_VERSION}.zip`);
  await services.database.destroy();
});
