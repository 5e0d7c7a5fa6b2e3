import type { Kysely } from 'kysely';
import { advanceVersionVector, type RecordFields, type VersionVector } from '../domain/records/recordMetadata';
import { RECORD_SCHEMAS, type RecordOf, type RecordType } from '../domain/records/recordTypes';
import { redactCardNumbersDeep } from '../domain/text/cardNumbers';
import { deleteDraft } from './draftRepository';
import { decodeRow, encodeRow } from './rowCodec';
import type { Database, RowOf } from './schema';
import type { WriteTransaction } from './writeTransaction';

export type WritableFields<Type extends RecordType> = RecordFields<RecordOf<Type>> & {
  id: string;
  deletedAt?: number | null;
};

type MetadataColumns = { id: string; createdAt: number; updatedAt: number; deletedAt: number | null };

/** Kysely cannot type a query on a table that is a type parameter, so such a query sees only the shared columns. */
export function asGenericTables(database: Database): Kysely<Record<string, MetadataColumns>> {
  return database as unknown as Kysely<Record<string, MetadataColumns>>;
}

/** Finds a record whether it is live or deleted. */
export async function findRecord<Type extends RecordType>(
  database: Database,
  recordType: Type,
  id: string,
): Promise<RecordOf<Type> | null> {
  const row: unknown = await asGenericTables(database)
    .selectFrom<string>(recordType)
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  return row ? decodeRow(recordType, row as RowOf<Type>) : null;
}

export async function findLiveRecord<Type extends RecordType>(
  database: Database,
  recordType: Type,
  id: string,
): Promise<RecordOf<Type> | null> {
  const record = await findRecord(database, recordType, id);
  return record?.deletedAt === null ? record : null;
}

/** Lists a whole table, oldest first. Use it only for record types with few rows. */
export async function listLiveRecords<Type extends RecordType>(
  database: Database,
  recordType: Type,
): Promise<RecordOf<Type>[]> {
  const rows: unknown[] = await asGenericTables(database)
    .selectFrom<string>(recordType)
    .selectAll()
    .where('deletedAt', 'is', null)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  return rows.map((row) => decodeRow(recordType, row as RowOf<Type>));
}

/** Deletes the tombstone of `id` and returns its vector, so that a record created again supersedes its own purge. */
async function removeTombstone(database: Database, recordType: RecordType, id: string): Promise<VersionVector> {
  const tombstone = await database
    .deleteFrom('tombstone')
    .where('recordType', '=', recordType)
    .where('recordId', '=', id)
    .returning('versionVector')
    .executeTakeFirst();
  return tombstone ? (JSON.parse(tombstone.versionVector) as VersionVector) : {};
}

async function storeVersion<Type extends RecordType>(
  { database, nowMs }: WriteTransaction,
  recordType: Type,
  previous: RecordOf<Type> | null,
  current: RecordOf<Type>,
): Promise<void> {
  const row = encodeRow(recordType, current) as unknown as MetadataColumns;
  if (previous === null) {
    await asGenericTables(database).insertInto<string>(recordType).values(row).execute();
    return;
  }
  await asGenericTables(database).updateTable<string>(recordType).set(row).where('id', '=', current.id).execute();
  await database
    .insertInto('record_history')
    .values({ recordType, recordId: current.id, replacedAt: nowMs, content: JSON.stringify(previous) })
    .execute();
}

/**
 * The only way to create, edit, delete or restore a record. It validates `fields`, reduces card numbers to their last
 * four digits, advances the version vector and keeps the replaced version as history. The record is live unless
 * `fields.deletedAt` is set.
 */
export async function writeRecord<Type extends RecordType>(
  transaction: WriteTransaction,
  recordType: Type,
  fields: WritableFields<Type>,
): Promise<RecordOf<Type>> {
  const { database, nowMs, installationId } = transaction;
  const previous = await findRecord(database, recordType, fields.id);
  const previousVector = previous?.versionVector ?? (await removeTombstone(database, recordType, fields.id));
  const current = RECORD_SCHEMAS[recordType].parse({
    ...redactCardNumbersDeep(fields),
    createdAt: previous?.createdAt ?? nowMs,
    updatedAt: nowMs,
    deletedAt: fields.deletedAt ?? null,
    versionVector: advanceVersionVector(previousVector, installationId),
  }) as RecordOf<Type>;
  await storeVersion(transaction, recordType, previous, current);
  transaction.changes.push({ recordType, previous, current });
  return current;
}

/** Moves `record` to Recently Deleted. */
export async function markRecordDeleted<Type extends RecordType>(
  transaction: WriteTransaction,
  recordType: Type,
  record: RecordOf<Type>,
): Promise<void> {
  await writeRecord(transaction, recordType, { ...record, deletedAt: transaction.nowMs });
}

/** Removes `record`, its draft and its history for good, and leaves a tombstone without content. */
export async function purgeRecord(
  { database, nowMs, installationId }: WriteTransaction,
  recordType: RecordType,
  record: Pick<RecordOf<RecordType>, 'id' | 'versionVector'>,
): Promise<void> {
  const versionVector = JSON.stringify(advanceVersionVector(record.versionVector, installationId));
  await asGenericTables(database).deleteFrom<string>(recordType).where('id', '=', record.id).execute();
  await deleteDraft(database, record.id);
  await database
    .deleteFrom('record_history')
    .where('recordType', '=', recordType)
    .where('recordId', '=', record.id)
    .execute();
  await database
    .replaceInto('tombstone')
    .values({ recordType, recordId: record.id, purgedAt: nowMs, versionVector })
    .execute();
}
