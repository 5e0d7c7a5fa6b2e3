import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { openNodeConnection } from '../../dev/node/sqliteConnection';
import { createDatabase } from '../../src/database/createDatabase';
import { DATABASE_DIRECTORY, DATABASE_FILE_NAME } from '../../src/domain/files/databaseLocation';
import { createTestServices } from '../createTestServices';

/** Creates services whose database is a file in the documents directory, as on an iPhone. */
export function createPhoneWithDatabaseFile() {
  const services = createTestServices();
  const databasePath = join(services.storage.rootDirectory, 'documents', DATABASE_DIRECTORY, DATABASE_FILE_NAME);
  mkdirSync(dirname(databasePath), { recursive: true });
  return { ...services, ...createDatabase(async () => openNodeConnection(databasePath)), databasePath };
}

/** Runs `sql` on the closed database file, as another program would, and returns its rows. */
export async function queryDatabaseFile({ databaseFile, databasePath }, sql) {
  let rows;
  await databaseFile.runWhileClosed(async () => {
    const connection = openNodeConnection(databasePath);
    await connection.executeScript('PRAGMA locking_mode = EXCLUSIVE');
    rows = await connection.executeQuery(sql, []);
    await connection.close();
  });
  return rows;
}

function overwriteBytes({ databaseFile, databasePath }, offset) {
  return databaseFile.runWhileClosed(async () =>
    writeFileSync(databasePath, readFileSync(databasePath).fill(0xff, offset, offset + 16)),
  );
}

export function corruptHeader(services) {
  return overwriteBytes(services, 0);
}

export async function corruptTable(services, tableName) {
  const [{ offset }] = await queryDatabaseFile(
    services,
    `SELECT (rootpage - 1) * page_size AS offset FROM sqlite_schema, pragma_page_size WHERE name = '${tableName}'`,
  );
  await overwriteBytes(services, offset);
}
