import { findLiveRecord } from '../../database/recordStore';
import type { Database } from '../../database/schema';
import { UserFacingError } from '../../domain/errors/userFacingError';
import { getRecordBusinessIds } from '../../domain/records/recordBusinessIds';
import type { RecordOf, RecordType } from '../../domain/records/recordTypes';
import { type AccessServices, assertBusinessesUnlocked } from '../businesses/businessAccess';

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

/** Loads a live record for display. Throws `BusinessLockedError` when a locked business guards it. */
export async function loadRecord<Type extends RecordType>(
  { database, unlockedBusinessIds }: AccessServices,
  recordType: Type,
  id: string,
): Promise<RecordOf<Type>> {
  const record = await getLiveRecord(database, recordType, id);
  await assertBusinessesUnlocked(database, unlockedBusinessIds, getRecordBusinessIds(record));
  return record;
}
