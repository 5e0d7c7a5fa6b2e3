import { findLiveRecord } from '../../database/recordStore';
import type { Database } from '../../database/schema';
import { UserFacingError } from '../../domain/errors/userFacingError';
import type { RecordOf, RecordType } from '../../domain/records/recordTypes';

/** Throws a `UserFacingError` when the record is deleted or unknown, as after a stale link. */
export async function getLiveRecord<Type extends RecordType>(
  database: Database,
  recordType: Type,
  id: string,
): Promise<RecordOf<Type>> {
  const record = await findLiveRecord(database, recordType, id);
  if (record === null) throw new UserFacingError('This is no longer here. Look for it in Recently Deleted.');
  return record;
}
