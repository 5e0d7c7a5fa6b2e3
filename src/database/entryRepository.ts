import type { RecordType } from '../domain/records/recordTypes';
import { resolveVersions } from '../domain/sync/mergeVersions';
import { type AnyRecord, hasContent, isTombstone, type RecordEntry, type Version } from '../domain/sync/recordVersions';
import { getShardIndex } from '../domain/sync/shardFormat';
import { insertHistory } from './historyRepository';
import { listRecordsByColumn } from './purgeRepository';
import { indexEntries } from './recordIndex';
import { insertRows, updateRow } from './recordStore';
import type { Database } from './schema';
import { selectValues } from './selectValues';
import { deleteTombstones, listTombstones, storeTombstones } from './tombstoneRepository';
import type { WriteTransaction } from './writeTransaction';

/** Returns the versions of those of `ids` that this database knows, in the order of `mergeVersions`. */
export async function loadVersionsById(
  database: Database,
  recordType: RecordType,
  ids: string[],
): Promise<Map<string, Version[]>> {
  const indexRows = await database
    .selectFrom('record_index')
    .select(['recordId', 'concurrentVersions'])
    .where('shardIndex', 'in', selectValues(ids.map(getShardIndex)))
    .where('recordType', '=', recordType)
    .where('recordId', 'in', selectValues(ids))
    .where('concurrentVersions', 'is not', null)
    .execute();
  const resolvedVersions = [
    ...(await listRecordsByColumn(database, recordType, 'id', ids)),
    ...(await listTombstones(database, recordType, ids)),
  ];
  const versionsById = new Map<string, Version[]>(resolvedVersions.map((version) => [version.id, [version]]));
  for (const row of indexRows) versionsById.set(row.recordId, JSON.parse(String(row.concurrentVersions)));
  return versionsById;
}

/** Returns the entries of a shard, ordered by type and id, and the revision at which they were read. */
export function loadShard(
  rootDatabase: Database,
  shardIndex: number,
): Promise<{ entries: RecordEntry[]; revision: number }> {
  return rootDatabase.transaction().execute(async (database) => {
    const { revision } = await database
      .selectFrom('shard')
      .select('revision')
      .where('shardIndex', '=', shardIndex)
      .executeTakeFirstOrThrow();
    const typeRows = await database
      .selectFrom('record_index')
      .select('recordType')
      .distinct()
      .where('shardIndex', '=', shardIndex)
      .orderBy('recordType')
      .execute();
    const entries: RecordEntry[] = [];
    for (const { recordType } of typeRows) entries.push(...(await listShardEntries(database, shardIndex, recordType)));
    return { entries, revision };
  });
}

export async function listShardEntries(
  database: Database,
  shardIndex: number,
  recordType: RecordType,
): Promise<RecordEntry[]> {
  const rows = await database
    .selectFrom('record_index')
    .select('recordId')
    .where('shardIndex', '=', shardIndex)
    .where('recordType', '=', recordType)
    .execute();
  if (rows.length === 0) return [];
  const ids = rows.map((row) => row.recordId);
  return [...(await loadVersionsById(database, recordType, ids))]
    .map(([id, versions]) => ({ recordType, id, versions }))
    .sort((first, second) => (first.id < second.id ? -1 : 1));
}

/** Lists the entries that wait for the owner's choice, oldest first. */
export async function listConflictEntries(database: Database): Promise<RecordEntry[]> {
  const rows = await database
    .selectFrom('record_index')
    .select(['recordType', 'recordId', 'concurrentVersions'])
    // A bound parameter would not match the partial index.
    .where((builder) => builder('isConflict', '=', builder.lit(1)))
    .orderBy('changedAt')
    .execute();
  return rows.map(({ recordType, recordId, concurrentVersions }) => ({
    recordType,
    id: recordId,
    versions: JSON.parse(String(concurrentVersions)),
  }));
}

/** `versions` is the merged state. `storedVersions` is the state that it replaces, and is empty for an unknown record. */
export type EntryChange = RecordEntry & { storedVersions: Version[] };

/** Stores merged versions unchanged. A replaced record, and a concurrent one that is not displayed, become history. */
export async function storeEntries(
  transaction: WriteTransaction,
  recordType: RecordType,
  changes: EntryChange[],
): Promise<void> {
  if (changes.length === 0) return;
  const { database } = transaction;
  const newRecords: AnyRecord[] = [];
  for (const { versions, storedVersions } of changes) {
    const resolved = resolveVersions(versions);
    if (isTombstone(resolved)) continue;
    if (storedVersions.some(hasContent)) await updateRow(database, recordType, resolved);
    else newRecords.push(resolved);

    const receivedVersions = versions.filter((version) => !storedVersions.includes(version));
    const hiddenVersions = [...storedVersions.slice(0, 1), ...receivedVersions].filter(
      (version) => version !== versions[0],
    );
    for (const record of hiddenVersions.filter(hasContent)) await insertHistory(transaction, recordType, record);
  }
  await insertRows(database, recordType, newRecords);
  const newIds = newRecords.map(({ id }) => id);
  await deleteTombstones(database, recordType, newIds);
  const tombstones = changes.map(({ versions }) => resolveVersions(versions)).filter(isTombstone);
  await storeTombstones(database, recordType, tombstones);
  await indexEntries(transaction, changes);
}
