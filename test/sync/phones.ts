import { readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { pathToFileURL } from 'node:url';
import { createFaultyContainer } from '../../dev/fakes/faultyContainer';
import { findRecord } from '../../src/database/recordStore';
import { decodeRow } from '../../src/database/rowCodec';
import { RECORD_TYPES } from '../../src/domain/records/recordTypes';
import { purgeDeletedRecord } from '../../src/workflows/recentlyDeleted/purgeDeletedRecords';
import { deleteRecord } from '../../src/workflows/records/deleteRecord';
import { enableSync } from '../../src/workflows/sync/configureSync';
import { runSync } from '../../src/workflows/sync/runSync';
import { createTestDirectory, createTestServices } from '../createTestServices';
import { insertBusiness, insertExpense, insertRecord } from '../records';

/** Creates a phone with sync on, whose container is `containerDirectory`. */
export async function createSyncingPhone(containerDirectory, options = {}) {
  const services = createTestServices(options);
  await enableSync(services);
  const cloudContainer = createFaultyContainer(services.fileStorage, pathToFileURL(containerDirectory).href);
  return { ...services, cloudContainer };
}

/** Syncs `phones` in turn. Each runs two passes, because the second confirms the uploads of the first. */
export async function syncInTurn(...phones) {
  for (const phone of phones) {
    await runSync(phone);
    await runSync(phone);
  }
}

/** Creates two phones that both have the business Bakery and one expense. The clock of `second` is one hour ahead. */
export async function createSyncedPhones() {
  const containerDirectory = createTestDirectory();
  const first = await createSyncingPhone(containerDirectory, { now: '2026-10-15T12:00:00Z' });
  const second = await createSyncingPhone(containerDirectory, { now: '2026-10-15T13:00:00Z' });
  const business = await insertBusiness(first);
  const item = await insertExpense(first, { business });
  await syncInTurn(first, second, first);
  return { containerDirectory, first, second, business, item };
}

export async function editRecord(services, recordType, id, fields) {
  return insertRecord(services, recordType, { ...(await findRecord(services.database, recordType, id)), ...fields });
}

export async function deleteAndPurgeRecord(services, recordType, id) {
  await deleteRecord(services, recordType, id);
  await purgeDeletedRecord(services, recordType, id);
}

/** Returns the content of every file beneath `directory` by relative path: JSON as text, and the rest as base64. */
export function readFileTree(directory) {
  const paths = readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));
  return Object.fromEntries(
    paths.map((path) => [relative(directory, path), readFileSync(path, path.endsWith('.json') ? 'utf8' : 'base64')]),
  );
}

export function readStoredFiles(services) {
  return readFileTree(join(services.storage.rootDirectory, 'documents', 'attachments'));
}

/** Reads the record tables directly, past the index from which sync and backup read. */
export async function readAllRecords({ database }) {
  const records = {};
  for (const recordType of RECORD_TYPES) {
    const rows = await database.selectFrom(recordType).selectAll().orderBy('id').execute();
    records[recordType] = rows.map((row) => decodeRow(recordType, row));
  }
  return records;
}
