import { copyFileSync } from 'node:fs';
import { createPhoneWithDatabaseFile, queryDatabaseFile } from '../../../test/faults/databaseFiles';
import { readAllRecords } from '../../../test/sync/phones';
import { initializeApp } from '../../workflows/launch/launchTasks';
import { buildReport } from '../../workflows/reports/buildReport';
import { searchRecords } from '../../workflows/search/searchRecords';
import { mapUnsettledPeriods } from '../recurringRepository';
import { SCHEMA_VERSION } from './migrations';

const SCHEMA_VERSIONS = Array.from({ length: SCHEMA_VERSION }, (_, index) => index + 1);

async function readMigratedSchema(services) {
  await initializeApp(services);
  return queryDatabaseFile(
    services,
    "SELECT name, sql FROM sqlite_schema WHERE name NOT GLOB 'sqlite_*' ORDER BY name",
  );
}

describe.each(SCHEMA_VERSIONS)('a database of schema version %d', (schemaVersion) => {
  let services;

  beforeEach(() => {
    services = createPhoneWithDatabaseFile();
    copyFileSync(`test/fixtures/database-v${schemaVersion}.sqlite`, services.databasePath);
  });

  // A failure means that a released migration was edited. Revert the edit and add a migration.
  test('migrates to the schema of a new database', async () => {
    expect(await readMigratedSchema(services)).toEqual(await readMigratedSchema(createPhoneWithDatabaseFile()));
  });

  test('keeps its totals', async () => {
    const report = await buildReport(services, { businessIds: ['bakery'], year: 2026 });

    // Half of a $100.00 meal less its $40.00 refund, and 10 miles at 72.5¢.
    expect(report).toMatchObject({ incomeCents: 50_000, estimatedDeductionCents: 3_000 + 725 });
  });

  test.each([
    ['É', 3],
    ['olé', 3],
    ['~', 0],
  ])('finds %s in %d items', async (searchText, expectedCount) => {
    expect((await searchRecords(services, { searchText })).entries).toHaveLength(expectedCount);
  });

  test('keeps the receipts of items, of the Inbox and of Recently Deleted', async () => {
    const { attachment: attachments } = await readAllRecords(services);

    expect(attachments.map(({ id }) => id)).toEqual(['deleted-receipt', 'inbox-receipt', 'meal-receipt']);
  });
});

test('version 2 finds the first unsettled month of an existing bill', async () => {
  const services = createPhoneWithDatabaseFile();
  copyFileSync('test/fixtures/database-v1.sqlite', services.databasePath);
  // The fixture has no bill, so one is made from its meal before the app opens the database.
  await queryDatabaseFile(
    services,
    `INSERT INTO recurring_template
    SELECT 'lunch', 0, 0, NULL, '{}', 'monthly', date, NULL, NULL, kind, merchant, amountCents, allocations,
      NULL, NULL, '[]', '', '', '' FROM item WHERE id = 'meal'`,
  );
  await queryDatabaseFile(
    services,
    `INSERT INTO recurring_occurrence
    VALUES ('march', 0, 0, NULL, '{}', 'lunch', '2026-03-03', 'meal', 'monthly', '2026-03-03')`,
  );

  const periodsByTemplateId = await mapUnsettledPeriods(services.database, ['lunch']);

  expect(periodsByTemplateId.get('lunch').startDate).toBe('2026-04-01');
});
