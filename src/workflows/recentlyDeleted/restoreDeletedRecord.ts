import { listRecordsByColumn } from '../../database/purgeRepository';
import { writeRecord } from '../../database/recordStore';
import type { Database } from '../../database/schema';
import { runWriteTransaction, type WriteServices } from '../../database/writeTransaction';
import { UserFacingError } from '../../domain/errors/userFacingError';
import { getItemTitle } from '../../domain/items/item';
import { getRecordBusinessIds } from '../../domain/records/recordBusinessIds';
import type { RecordType } from '../../domain/records/recordTypes';
import { type AccessServices, joinBusinessNames } from '../businesses/businessAccess';
import { markItemRestored } from '../items/deleteItem';
import { getLiveRecord } from '../records/loadRecord';
import { assertChangesUnlocked } from '../records/saveRecord';
import type { UndoableResult } from '../records/undoChanges';
import { loadDeletedRecords } from './loadDeletedRecords';

function createDeletedParentError(parentName: string): UserFacingError {
  return new UserFacingError(`This belongs to ${parentName}, which is in Recently Deleted too. Restore that first.`);
}

/** Returns the confirmation for a record of `businessIds`. Throws if a deleted business would keep it hidden. */
async function describeRestoration(database: Database, businessIds: string[]): Promise<string> {
  if (businessIds.length === 0) return 'Restored';
  const businesses = await listRecordsByColumn(database, 'business', 'id', businessIds);
  const liveBusinesses = businesses.filter((business) => business.deletedAt === null);
  if (liveBusinesses.length > 0) return `Restored to ${joinBusinessNames(liveBusinesses)}`;
  if (businesses[0]) throw createDeletedParentError(businesses[0].name);
  return 'Restored. Choose its business from Home.';
}

/**
 * Restores a deleted record. Throws a `UserFacingError` if it is not deleted, if its business or item is deleted too,
 * or if it is a refund that no longer fits.
 */
export function restoreDeletedRecord(
  services: WriteServices & AccessServices,
  recordType: RecordType,
  id: string,
): Promise<UndoableResult> {
  const { unlockedBusinessIds } = services;
  return runWriteTransaction(services, async (transaction) => {
    const { database, changes } = transaction;
    const { records, parentItem } = await loadDeletedRecords(database, unlockedBusinessIds, recordType, id);
    if (parentItem && parentItem.deletedAt !== null) throw createDeletedParentError(getItemTitle(parentItem));
    const returnsToInbox = recordType === 'attachment' && parentItem === null;

    if (recordType === 'item') {
      await markItemRestored(transaction, id);
    } else {
      for (const record of records) {
        await writeRecord(transaction, recordType, {
          ...record,
          ...(returnsToInbox && { itemId: null }),
          deletedAt: null,
        });
      }
    }
    await assertChangesUnlocked(transaction, unlockedBusinessIds);

    if (returnsToInbox) return { message: 'Restored to the Inbox', changes };
    // A restored refund follows its purchase, which may have moved to another business, so the record is read again.
    const restored = parentItem ?? (await getLiveRecord(database, recordType, id));
    const businessIds = recordType === 'business' ? [] : getRecordBusinessIds(restored);
    return { message: await describeRestoration(database, businessIds), changes };
  });
}
