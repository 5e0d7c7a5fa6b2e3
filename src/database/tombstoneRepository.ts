import { sql } from 'kysely';
import type { VersionVector } from '../domain/records/recordMetadata';
import type { RecordType } from '../domain/records/recordTypes';
import type { Tombstone } from '../domain/sync/recordVersions';
import { getShardIndex } from '../domain/sync/shardFormat';
import type { Database } from './schema';
import { selectValues } from './selectValues';

export async function listTombstones(database: Database, recordType: RecordType, ids: string[]): Promise<Tombstone[]> {
  if (ids.length === 0) return [];
  const rows = await database
    .selectFrom('tombstone')
    .selectAll()
    .where('recordType', '=', recordType)
    .where('recordId', 'in', selectValues(ids))
    .execute();
  return rows.map(({ recordId, purgedAt, versionVector, itemTombstone }) => ({
    id: recordId,
    purgedAt,
    versionVector: JSON.parse(versionVector),
    itemTombstone: itemTombstone === null ? null : JSON.parse(itemTombstone),
  }));
}

export async function listAttachmentIdsPurgedWithItems(database: Database, itemIds: string[]): Promise<string[]> {
  if (itemIds.length === 0) return [];
  const rows = await database
    .selectFrom('tombstone')
    .select('recordId')
    .where('itemTombstone', 'is not', null)
    .where(sql<string>`itemTombstone ->> 'id'`, 'in', selectValues(itemIds))
    .execute();
  return rows.map((row) => row.recordId);
}

/** Replaces the rows, drafts and history of records by `tombstones`. The caller indexes them. */
export async function storeTombstones(
  database: Database,
  recordType: RecordType,
  tombstones: Tombstone[],
): Promise<void> {
  if (tombstones.length === 0) return;
  const ids = tombstones.map(({ id }) => id);
  await database.deleteFrom(recordType).where('id', 'in', selectValues(ids)).execute();
  await database.deleteFrom('draft').where('id', 'in', selectValues(ids)).execute();
  await database
    .deleteFrom('record_history')
    .where('recordType', '=', recordType)
    .where('recordId', 'in', selectValues(ids))
    .execute();
  const rows = tombstones.map(({ id, purgedAt, versionVector, itemTombstone }) => ({
    recordType,
    recordId: id,
    purgedAt,
    versionVector: JSON.stringify(versionVector),
    itemTombstone: itemTombstone && JSON.stringify(itemTombstone),
  }));
  await database.replaceInto('tombstone').values(rows).execute();
  await database
    .updateTable('merged_file')
    .set({ isObsolete: 1 })
    .where('shardIndex', 'in', selectValues(ids.map(getShardIndex)))
    .execute();
}

/** Returns the version vectors of the deleted tombstones, by record id. */
export async function deleteTombstones(
  database: Database,
  recordType: RecordType,
  ids: string[],
): Promise<Map<string, VersionVector>> {
  if (ids.length === 0) return new Map();
  const rows = await database
    .deleteFrom('tombstone')
    .where('recordType', '=', recordType)
    .where('recordId', 'in', selectValues(ids))
    .returning(['recordId', 'versionVector'])
    .execute();
  return new Map(rows.map((row) => [row.recordId, JSON.parse(row.versionVector)]));
}
