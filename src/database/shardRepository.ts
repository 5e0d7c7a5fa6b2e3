import type { Selectable } from 'kysely';
import { INITIAL_SYNC_STATE, type SyncState } from '../domain/sync/syncState';
import type { Database } from './schema';
import type { SyncTables } from './syncSchema';

export type ShardRow = Selectable<SyncTables['shard']>;
export type MergedFileRow = Selectable<SyncTables['merged_file']>;

/** Lists the shards that hold a record: at most 256 rows. */
export function listShards(database: Database): Promise<ShardRow[]> {
  return database.selectFrom('shard').selectAll().orderBy('shardIndex').execute();
}

export async function updateShard(database: Database, shardIndex: number, values: Partial<ShardRow>): Promise<void> {
  await database.updateTable('shard').set(values).where('shardIndex', '=', shardIndex).execute();
}

/** A shard that has changed since the given revision keeps its `firstChangeSinceBackupAt`. */
export async function markShardsBackedUp(
  database: Database,
  shards: Pick<ShardRow, 'shardIndex' | 'revision'>[],
): Promise<void> {
  for (const { shardIndex, revision } of shards) {
    await database
      .updateTable('shard')
      .set({ firstChangeSinceBackupAt: null })
      .where('shardIndex', '=', shardIndex)
      .where('revision', '=', revision)
      .execute();
  }
}

export async function findFirstChangeSinceBackup(database: Database): Promise<number | null> {
  const { changedAt } = await database
    .selectFrom('shard')
    .select(({ fn }) => fn.min<number | null>('firstChangeSinceBackupAt').as('changedAt'))
    .executeTakeFirstOrThrow();
  return changedAt;
}

export function listMergedFiles(database: Database): Promise<MergedFileRow[]> {
  return database.selectFrom('merged_file').selectAll().execute();
}

export function findMergedFile(
  database: Database,
  shardIndex: number,
  sha256: string,
): Promise<MergedFileRow | undefined> {
  return database
    .selectFrom('merged_file')
    .selectAll()
    .where('shardIndex', '=', shardIndex)
    .where('sha256', '=', sha256)
    .executeTakeFirst();
}

export async function writeMergedFile(database: Database, row: MergedFileRow): Promise<void> {
  await database.replaceInto('merged_file').values(row).execute();
}

export async function deleteMergedFiles(database: Database, paths: string[]): Promise<void> {
  if (paths.length > 0) await database.deleteFrom('merged_file').where('path', 'in', paths).execute();
}

/** Makes the next sync read every file of the given shards again. */
export async function deleteMergedFilesOfShards(database: Database, shardIndexes: number[]): Promise<void> {
  if (shardIndexes.length > 0)
    await database.deleteFrom('merged_file').where('shardIndex', 'in', shardIndexes).execute();
}

/** Discards what this phone knows of the container, so that the next sync compares everything. */
export async function resetSyncProgress(database: Database): Promise<void> {
  await database.deleteFrom('merged_file').execute();
  await database.updateTable('shard').set({ filesCheckedRevision: null }).execute();
  await writeSyncState(database, INITIAL_SYNC_STATE);
}

export async function readSyncState(database: Database): Promise<SyncState> {
  const row = await database.selectFrom('sync_state').select('content').executeTakeFirst();
  return row ? (JSON.parse(row.content) as SyncState) : INITIAL_SYNC_STATE;
}

export async function writeSyncState(database: Database, state: SyncState): Promise<void> {
  await database
    .replaceInto('sync_state')
    .values({ id: 1, content: JSON.stringify(state) })
    .execute();
}
