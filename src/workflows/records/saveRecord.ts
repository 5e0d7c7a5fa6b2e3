import { listRecordsByColumn } from '../../database/purgeRepository';
import { type WritableFields, writeRecord } from '../../database/recordStore';
import {
  type RecordChange,
  runWriteTransaction,
  type WriteServices,
  type WriteTransaction,
} from '../../database/writeTransaction';
import { loadInBatches } from '../../domain/collections/batchProgress';
import { getRecordBusinessIds } from '../../domain/records/recordBusinessIds';
import type { RecordType } from '../../domain/records/recordTypes';
import { type AccessServices, assertBusinessesUnlocked } from '../businesses/businessAccess';

/** Throws `BusinessLockedError`, which rolls `transaction` back, if any of its writes touched a locked business. */
export async function assertChangesUnlocked(
  { database, changes }: WriteTransaction,
  unlockedBusinessIds: ReadonlySet<string>,
): Promise<void> {
  const records = changes.flatMap(({ previous, current }) => (previous ? [previous, current] : [current]));
  const writtenItemIds = new Set(
    changes.filter(({ recordType }) => recordType === 'item').map(({ current }) => current.id),
  );
  // A receipt, a statement link and a recorded due date belong to the businesses of their item.
  const parentIds = records
    .flatMap((record) => ('itemId' in record && record.itemId) || [])
    .filter((itemId) => !writtenItemIds.has(itemId));
  const parentItems = await loadInBatches(parentIds, (ids) => listRecordsByColumn(database, 'item', 'id', ids));
  const businessIds = [...records, ...parentItems].flatMap(getRecordBusinessIds);
  await assertBusinessesUnlocked(database, unlockedBusinessIds, businessIds);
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
