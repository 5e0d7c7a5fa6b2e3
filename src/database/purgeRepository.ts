import { sql } from 'kysely';
import type { RecordOf, RecordType } from '../domain/records/recordTypes';
import { asGenericTables } from './recordStore';
import { decodeRow } from './rowCodec';
import type { Database, RowOf } from './schema';
import { selectValues } from './selectValues';

/** Lists the records, live or deleted, whose `column` holds one of `values`. */
export async function listRecordsByColumn<Type extends RecordType>(
  database: Database,
  recordType: Type,
  column: string,
  values: string[],
): Promise<RecordOf<Type>[]> {
  const { rows } = await sql<RowOf<Type>>`SELECT * FROM ${sql.table(recordType)}
    WHERE ${sql.ref(column)} IN ${selectValues(values)}`.execute(database);
  return rows.map((row) => decodeRow(recordType, row));
}

/** Lists up to `maxCount` records that were deleted at or before `cutoffMs`. */
export async function listExpiredRecords<Type extends RecordType>(
  database: Database,
  recordType: Type,
  cutoffMs: number,
  maxCount: number,
): Promise<RecordOf<Type>[]> {
  const rows: unknown[] = await asGenericTables(database)
    .selectFrom<string>(recordType)
    .selectAll()
    .where('deletedAt', '<=', cutoffMs)
    .limit(maxCount)
    .execute();
  return rows.map((row) => decodeRow(recordType, row as RowOf<Type>));
}

/** Lists the items, live or deleted, that have a part in `businessId`. */
export async function listBusinessItemIds(database: Database, businessId: string): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    SELECT DISTINCT itemId AS id FROM allocation WHERE businessId = ${businessId}
    UNION ALL
    SELECT id FROM item INDEXED BY item_by_deletion
    WHERE deletedAt IS NOT NULL
      AND ${businessId} IN (allocations ->> '$[0].businessId', allocations ->> '$[1].businessId')`.execute(database);
  return rows.map((row) => row.id);
}

/** Lists the recurring templates, live or deleted, that have a part in `businessId`. */
export async function listBusinessTemplateIds(database: Database, businessId: string): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`SELECT id FROM recurring_template
    WHERE ${businessId} IN (allocations ->> '$[0].businessId', allocations ->> '$[1].businessId')`.execute(database);
  return rows.map((row) => row.id);
}

export async function listPurgedBusinessIds(database: Database): Promise<string[]> {
  const rows = await database.selectFrom('tombstone').select('recordId').where('recordType', '=', 'business').execute();
  return rows.map((row) => row.recordId);
}

/** Deletes the drafts and the earlier versions of any record that were filed under `businessId`. */
export async function deleteBusinessDraftsAndHistory(database: Database, businessId: string): Promise<void> {
  const quotedId = JSON.stringify(businessId);
  await database
    .deleteFrom('draft')
    .where(sql<boolean>`instr(businessIds, ${quotedId})`)
    .execute();
  await database
    .deleteFrom('record_history')
    .where(sql<boolean>`instr(content, ${`"businessId":${quotedId}`})`)
    .execute();
}

/** Lists the categories of the items and the vehicles of the trips of every business except `businessId`. */
export async function listOtherBusinessesUsage(
  database: Database,
  businessId: string,
): Promise<{ categoryIds: string[]; vehicleIds: string[] }> {
  const otherIds = database.selectFrom('business').select('id').where('id', '<>', businessId);
  const parts = await database
    .selectFrom('allocation')
    .select('categoryId')
    .distinct()
    .where('businessId', 'in', otherIds)
    .execute();
  const trips = await database
    .selectFrom('trip')
    .select('vehicleId')
    .distinct()
    .where('businessId', 'in', otherIds)
    .execute();
  return { categoryIds: parts.map((part) => part.categoryId), vehicleIds: trips.map((trip) => trip.vehicleId) };
}
