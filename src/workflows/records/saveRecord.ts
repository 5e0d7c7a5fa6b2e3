import { type WritableFields, writeRecord } from '../../database/recordStore';
import {
  type RecordChange,
  runWriteTransaction,
  type WriteServices,
  type WriteTransaction,
} from '../../database/writeTransaction';
import { getRecordBusinessIds } from '../../domain/records/recordBusinessIds';
import type { RecordType } from '../../domain/records/recordTypes';
import { type AccessServices, assertBusinessesUnlocked } from '../businesses/businessAccess';

/** Throws `BusinessLockedError`, which rolls `transaction` back, if any of its writes touched a locked business. */
export function assertChangesUnlocked(
  { database, changes }: WriteTransaction,
  unlockedBusinessIds: ReadonlySet<string>,
): Promise<void> {
  const businessIds = changes.flatMap(({ previous, current }) =>
    [previous ?? current, current].flatMap(getRecordBusinessIds),
  );
  return assertBusinessesUnlocked(database, unlockedBusinessIds, businessIds);
}

/** Creates or edits a record that has no rules beyond its schema and the business lock. */
export function saveRecord<Type extends RecordType>(
  services: WriteServices & AccessServices,
  recordType: Type,
  fields: WritableFields<Type>,
): Promise<RecordChange[]> {
  return runWriteTransaction(services, async (transaction) => {
    await writeRecord(transaction, recordType, fields);
    await assertChangesUnlocked(transaction, services.unlockedBusinessIds);
    return transaction.changes;
  });
}
