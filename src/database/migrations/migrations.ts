import { NewerSchemaError } from '../../domain/errors/databaseErrors';
import type { SqliteConnection } from '../../services/sqliteConnection';
import { ATTACHMENT_TABLES } from './version1/attachmentTables';
import { BUSINESS_TABLES } from './version1/businessTables';
import { CONTACT_TABLES } from './version1/contactTables';
import { IMPORT_TABLES } from './version1/importTables';
import { ITEM_TABLES } from './version1/itemTables';
import { PURGE_TABLES } from './version1/purgeTables';
import { RECORD_STORE_TABLES } from './version1/recordStoreTables';
import { RECURRING_TABLES } from './version1/recurringTables';
import { REPORT_TABLES } from './version1/reportTables';
import { SEARCH_TABLES } from './version1/searchTables';
import { SETTING_TABLES } from './version1/settingTables';
import { TRIP_TABLES } from './version1/tripTables';
import { SEARCH_INDEXES } from './version2/searchIndexes';
import { UNSETTLED_MONTH_TABLE } from './version2/unsettledMonthTable';

/** `MIGRATIONS[n]` holds the scripts that take the schema from version n to n + 1. Never edit a released entry. */
const MIGRATIONS: string[][] = [
  [
    RECORD_STORE_TABLES,
    SETTING_TABLES,
    BUSINESS_TABLES,
    ITEM_TABLES,
    ATTACHMENT_TABLES,
    CONTACT_TABLES,
    TRIP_TABLES,
    RECURRING_TABLES,
    REPORT_TABLES,
    IMPORT_TABLES,
    PURGE_TABLES,
    SEARCH_TABLES,
  ],
  [SEARCH_INDEXES, UNSETTLED_MONTH_TABLE],
];

export const SCHEMA_VERSION = MIGRATIONS.length;

/** Applies the pending migrations in one transaction. After a failure, closing `connection` rolls it back. */
export async function applyMigrations(connection: SqliteConnection): Promise<void> {
  const [row] = await connection.executeQuery('PRAGMA user_version', []);
  const storedVersion = Number(row?.user_version);
  if (storedVersion === SCHEMA_VERSION) return;
  if (storedVersion > SCHEMA_VERSION) {
    throw new NewerSchemaError(`user_version must be at most ${SCHEMA_VERSION}, got ${storedVersion}`);
  }
  const scripts = MIGRATIONS.slice(storedVersion).flat().join('\n');
  await connection.executeScript(`BEGIN IMMEDIATE; ${scripts} PRAGMA user_version = ${SCHEMA_VERSION}; COMMIT;`);
}
