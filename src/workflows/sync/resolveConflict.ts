import { loadVersionsById } from '../../database/entryRepository';
import { markRecordDeleted, writeRecord } from '../../database/recordStore';
import { runWriteTransaction, type WriteServices } from '../../database/writeTransaction';
import { UserFacingError } from '../../domain/errors/userFacingError';
import { getRecordBusinessIds } from '../../domain/records/recordBusinessIds';
import { stringifyCanonically } from '../../domain/sync/canonicalJson';
import { hasLockedVersion } from '../../domain/sync/mergeVersions';
import { hasContent, isLive, type Version } from '../../domain/sync/recordVersions';
import { type AccessServices, assertBusinessesUnlocked } from '../businesses/businessAccess';
import { markItemDeleted } from '../items/deleteItem';
import { writeItem } from '../items/writeItem';
import { getLiveRecord } from '../records/loadRecord';
import { assertChangesUnlocked } from '../records/saveRecord';
import type { UndoableResult } from '../records/undoChanges';
import type { Conflict } from './listConflicts';
import { listReferencedItems } from './listReferencedItems';

/**
 * Writes `chosen` as a new edit, which supersedes every version of `conflict` on every phone. It never turns a lock off.
 * Throws a `UserFacingError` if the versions have changed since `conflict` was listed.
 */
export function resolveConflict(
  services: WriteServices & AccessServices,
  { recordType, id, options }: Conflict,
  chosen: Version,
): Promise<UndoableResult> {
  return runWriteTransaction(services, async (transaction) => {
    const { database, changes } = transaction;
    const versions = options.map((option) => option.version);
    const storedVersions = (await loadVersionsById(database, recordType, [id])).get(id);
    if (stringifyCanonically(storedVersions) !== stringifyCanonically(versions)) {
      throw new UserFacingError('This has just been changed again. Take another look before you choose.');
    }
    const records = versions.filter(hasContent);
    const guardIds = [...records, ...(await listReferencedItems(database, records))].flatMap(getRecordBusinessIds);
    await assertBusinessesUnlocked(database, services.unlockedBusinessIds, guardIds);

    if (!hasContent(chosen) || !isLive(chosen)) {
      if (recordType === 'item') await markItemDeleted(transaction, id);
      else await markRecordDeleted(transaction, recordType, await getLiveRecord(database, recordType, id));
    } else if ('linkedPurchaseId' in chosen) {
      await writeItem(transaction, chosen);
    } else {
      const fields = 'isLocked' in chosen ? { ...chosen, isLocked: hasLockedVersion(versions) } : chosen;
      await writeRecord(transaction, recordType, fields);
    }
    await assertChangesUnlocked(transaction, services.unlockedBusinessIds);
    return { message: isLive(chosen) ? 'Kept that version' : 'Moved to Recently Deleted', changes };
  });
}
