import { sql } from 'kysely';
import { RECORD_TYPES } from '../domain/records/recordTypes';
import { isConflict } from '../domain/sync/isConflict';
import type { RecordEntry } from '../domain/sync/recordVersions';
import { getShardIndex } from '../domain/sync/shardFormat';
import type { Database } from './schema';
import type { WriteTransaction } from './writeTransaction';

/** Registers the new state of `entries`. A trigger then marks their shards as changed. */
export async function indexEntries({ database, nowMs }: WriteTransaction, entries: RecordEntry[]): Promise<void> {
  const rows = entries.map((entry) => ({
    shardIndex: getShardIndex(entry.id),
    recordType: entry.recordType,
    recordId: entry.id,
    changedAt: nowMs,
    concurrentVersions: entry.versions.length > 1 ? JSON.stringify(entry.versions) : null,
    isConflict: Number(isConflict(entry)),
  }));
  await database.replaceInto('record_index').values(rows).execute();
}

/** Throws if a row was written past `indexEntries`, because a backup would silently omit it. */
export async function assertIndexComplete(database: Database): Promise<void> {
  const counts = [...RECORD_TYPES, 'tombstone'].map((name) => sql`(SELECT count(*) FROM ${sql.table(name)})`);
  const { rowCount, indexedCount } = await database
    .selectFrom('record_index')
    .select([sql<number>`${sql.join(counts, sql` + `)}`.as('rowCount'), sql<number>`count(*)`.as('indexedCount')])
    .executeTakeFirstOrThrow();
  if (indexedCount !== rowCount) throw new Error(`record_index must have ${rowCount} rows, got ${indexedCount}`);
}

export async function sumAttachmentBytes(database: Database): Promise<number> {
  const { sizeBytes } = await database
    .selectFrom('attachment')
    .select(sql<number>`total(sizeBytes)`.as('sizeBytes'))
    .executeTakeFirstOrThrow();
  return sizeBytes;
}
