import type { Kysely } from 'kysely';
import { advanceVersionVector, type RecordFields } from '../domain/records/recordMetadata';
import { RECORD_SCHEMAS, type RecordOf, type RecordType } from '../domain/records/recordTypes';
import { type AnyRecord, isAttachment, type Tombstone } from '../domain/sync/recordVersions';
import { redactSensitiveNumbers } from '../domain/text/sensitiveNumbers';
import { insertHistory } from './historyRepository';
import { indexEntries } from './recordIndex';
import { decodeRow, encodeRow } from './rowCodec';
import type { Database, RowOf } from './schema';
import { deleteTombstones, listTombstones, storeTombstones } from './tombstoneRepository';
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

async function mapRecordsById<Type extends RecordType>(
  database: Database,
  recordType: Type,
  ids: string[],
): Promise<Map<string, RecordOf<Type>>> {
  const rows: unknown[] = await asGenericTables(database)
    .selectFrom<string>(recordType)
    .selectAll()
    .where('id', 'in', ids)
    .execute();
  const records = rows.map((row) => decodeRow(recordType, row as RowOf<Type>));
  return new Map(records.map((record) => [record.id, record]));
}

/** Finds a record whether it is live or deleted. */
export async function findRecord<Type extends RecordType>(
  database: Database,
  recordType: Type,
  id: string,
): Promise<RecordOf<Type> | null> {
  return (await mapRecordsById(database, recordType, [id])).get(id) ?? null;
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

function encodeGenericRow<Type extends RecordType>(recordType: Type, record: RecordOf<Type>): MetadataColumns {
  return encodeRow(recordType, record) as unknown as MetadataColumns;
}

/** Stores `records` as they are. Only `writeRecords` and the merge may call it. */
export async function insertRows<Type extends RecordType>(
  database: Database,
  recordType: Type,
  records: RecordOf<Type>[],
): Promise<void> {
  const rows = records.map((record) => encodeGenericRow(recordType, record));
  if (rows.length > 0) await asGenericTables(database).insertInto<string>(recordType).values(rows).execute();
}

/** Stores `record` as it is. Only `writeRecords` and the merge may call it. */
export async function updateRow<Type extends RecordType>(
  database: Database,
  recordType: Type,
  record: RecordOf<Type>,
): Promise<void> {
  const row = encodeGenericRow(recordType, record);
  await asGenericTables(database).updateTable<string>(recordType).set(row).where('id', '=', record.id).execute();
}

/**
 * The only way to create, edit, delete or restore records. It validates the fields, reduces card numbers, tax IDs and
 * account numbers to their last four digits, advances the version vectors and keeps the replaced versions as history. A
 * record is live unless its `deletedAt` is set. `batch` holds distinct ids, and few enough for one statement.
 */
export async function writeRecords<Type extends RecordType>(
  transaction: WriteTransaction,
  recordType: Type,
  batch: WritableFields<Type>[],
): Promise<RecordOf<Type>[]> {
  const { database, nowMs, installationId } = transaction;
  const ids = batch.map(({ id }) => id);
  const previousById = await mapRecordsById(database, recordType, ids);
  // A record that is created again continues the vector of its tombstone, and so supersedes its own purge.
  const purgedVectorsById = await deleteTombstones(
    database,
    recordType,
    ids.filter((id) => !previousById.has(id)),
  );
  const changes = batch.map((fields) => {
    const previous = previousById.get(fields.id) ?? null;
    const previousVector = previous?.versionVector ?? purgedVectorsById.get(fields.id) ?? {};
    const current = RECORD_SCHEMAS[recordType].parse({
      ...redactSensitiveNumbers(fields),
      createdAt: previous?.createdAt ?? nowMs,
      updatedAt: nowMs,
      deletedAt: fields.deletedAt ?? null,
      versionVector: advanceVersionVector(previousVector, installationId),
    }) as RecordOf<Type>;
    return { recordType, previous, current };
  });

  await insertRows(
    database,
    recordType,
    changes.flatMap(({ previous, current }) => (previous ? [] : [current])),
  );
  for (const { previous, current } of changes) {
    if (previous === null) continue;
    await updateRow(database, recordType, current);
    await insertHistory(transaction, recordType, previous);
  }
  await indexEntries(
    transaction,
    changes.map(({ current }) => ({ recordType, id: current.id, versions: [current] })),
  );
  transaction.changes.push(...changes);
  return changes.map(({ current }) => current);
}

/** Writes one record with `writeRecords`. */
export async function writeRecord<Type extends RecordType>(
  transaction: WriteTransaction,
  recordType: Type,
  fields: WritableFields<Type>,
): Promise<RecordOf<Type>> {
  const [record] = await writeRecords(transaction, recordType, [fields]);
  return record as RecordOf<Type>;
}

/** Moves `record` to Recently Deleted. */
export async function markRecordDeleted<Type extends RecordType>(
  transaction: WriteTransaction,
  recordType: Type,
  record: RecordOf<Type>,
): Promise<void> {
  await writeRecord(transaction, recordType, { ...record, deletedAt: transaction.nowMs });
}

function getOwningItemId(record: AnyRecord): string | null {
  return isAttachment(record) && record.deletedAt === null ? record.itemId : null;
}

/**
 * Removes `records`, their drafts, history and concurrent versions for good, and leaves tombstones without content.
 * Purge an item before its attachments, whose tombstones then refer to the item's.
 */
export async function purgeRecords(
  transaction: WriteTransaction,
  recordType: RecordType,
  records: AnyRecord[],
): Promise<void> {
  if (records.length === 0) return;
  const { database, nowMs, installationId } = transaction;
  const itemIds = records.flatMap((record) => getOwningItemId(record) ?? []);
  const itemTombstones = await listTombstones(database, 'item', itemIds);
  const tombstones = records.map((record): Tombstone => {
    const item = itemTombstones.find(({ id }) => id === getOwningItemId(record));
    return {
      id: record.id,
      purgedAt: nowMs,
      versionVector: advanceVersionVector(record.versionVector, installationId),
      itemTombstone: item ? { id: item.id, purgedAt: item.purgedAt, versionVector: item.versionVector } : null,
    };
  });
  await storeTombstones(database, recordType, tombstones);
  const entries = tombstones.map((tombstone) => ({ recordType, id: tombstone.id, versions: [tombstone] }));
  await indexEntries(transaction, entries);
}
