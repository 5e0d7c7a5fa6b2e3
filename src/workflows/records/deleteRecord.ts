import { markRecordDeleted } from '../../database/recordStore';
import { runWriteTransaction, type WriteServices } from '../../database/writeTransaction';
import type { RecordType } from '../../domain/records/recordTypes';
import type { AccessServices } from '../businesses/businessAccess';
import { markItemDeleted } from '../items/deleteItem';
import { getLiveRecord } from './loadRecord';
import { assertChangesUnlocked } from './saveRecord';
import type { UndoableResult } from './undoChanges';

/** Moves a record to Recently Deleted. Deleting a business marks only the business, and hides its records through it. */
export function deleteRecord(
  services: WriteServices & AccessServices,
  recordType: RecordType,
  id: string,
): Promise<UndoableResult> {
  return runWriteTransaction(services, async (transaction) => {
    if (recordType === 'item') await markItemDeleted(transaction, id);
    else await markRecordDeleted(transaction, recordType, await getLiveRecord(transaction.database, recordType, id));
    await assertChangesUnlocked(transaction, services.unlockedBusinessIds);
    return { message: 'Moved to Recently Deleted', changes: transaction.changes };
  });
}
