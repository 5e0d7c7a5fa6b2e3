import type { RecordOf, RecordType } from '../domain/records/recordTypes';
import type { Database } from './schema';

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
