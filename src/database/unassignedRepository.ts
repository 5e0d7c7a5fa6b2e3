import { type RawBuilder, sql } from 'kysely';
import type { RecordOf } from '../domain/records/recordTypes';
import { decodeRow } from './rowCodec';
import type { Database, RowOf } from './schema';

export const ASSIGNABLE_RECORD_TYPES = ['event', 'recurring_template', 'item', 'trip'] as const;
type AssignableRecordType = (typeof ASSIGNABLE_RECORD_TYPES)[number];

// A business is gone only when it has a tombstone. Sync can deliver records before their business, which may be locked.
const PURGED_IDS = sql`(SELECT recordId FROM tombstone WHERE recordType = 'business')`;

const HAS_ONLY_PURGED_PARTS = sql`NOT EXISTS (
  SELECT 1 FROM json_each(allocations) WHERE value ->> 'businessId' NOT IN ${PURGED_IDS})`;

const CONDITIONS: Record<AssignableRecordType, RawBuilder<unknown>> = {
  event: sql`businessId IN ${PURGED_IDS}`,
  recurring_template: HAS_ONLY_PURGED_PARTS,
  item: sql`id IN (SELECT itemId FROM allocation WHERE businessId IN ${PURGED_IDS}) AND ${HAS_ONLY_PURGED_PARTS}`,
  trip: sql`businessId IN ${PURGED_IDS}`,
};

function buildSource(recordType: AssignableRecordType): RawBuilder<unknown> {
  return sql`${sql.table(recordType)} WHERE deletedAt IS NULL AND ${CONDITIONS[recordType]}`;
}

/** Lists the live records whose every business has been purged, newest first. */
export async function listUnassignedRecords<Type extends AssignableRecordType>(
  database: Database,
  recordType: Type,
): Promise<RecordOf<Type>[]> {
  const { rows } = await sql<RowOf<Type>>`SELECT * FROM ${buildSource(recordType)} ORDER BY createdAt DESC`.execute(
    database,
  );
  return rows.map((row) => decodeRow(recordType, row));
}

export async function countUnassignedRecords(database: Database): Promise<number> {
  const counts = ASSIGNABLE_RECORD_TYPES.map((recordType) => sql`(SELECT count(*) FROM ${buildSource(recordType)})`);
  const { rows } = await sql<{ recordCount: number }>`SELECT ${sql.join(counts, sql` + `)} AS recordCount`.execute(
    database,
  );
  return rows[0]?.recordCount ?? 0;
}
