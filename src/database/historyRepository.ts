import type { RecordOf, RecordType } from '../domain/records/recordTypes';
import type { Database } from './schema';
import type { WriteTransaction } from './writeTransaction';

/** Lists the replaced versions of a record, newest first. */
export async function listReplacedVersions<Type extends RecordType>(
  database: Database,
  recordType: Type,
  recordId: string,
): Promise<RecordOf<Type>[]> {
  const rows = await database
    .selectFrom('record_history')
    .select('content')
    .where('recordType', '=', recordType as RecordType)
    .where('recordId', '=', recordId)
    .orderBy('rowid', 'desc')
    .execute();
  return rows.map((row) => JSON.parse(row.content) as RecordOf<Type>);
}

export async function insertHistory<Type extends RecordType>(
  { database, nowMs }: WriteTransaction,
  recordType: Type,
  record: RecordOf<Type>,
): Promise<void> {
  await database
    .insertInto('record_history')
    .values({ recordType, recordId: record.id, replacedAt: nowMs, content: JSON.stringify(record) })
    .execute();
}
