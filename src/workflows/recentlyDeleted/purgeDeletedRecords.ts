import type { DeletionCursor } from '../../database/deletedRecordRepository';
import { listExpiredRecords } from '../../database/purgeRepository';
import { resumeSecureDelete } from '../../database/searchRepository';
import { truncateWriteAheadLog } from '../../database/writeAheadLog';
import { runWriteTransaction, type WriteServices, type WriteTransaction } from '../../database/writeTransaction';
import { getExpiryCutoffMs } from '../../domain/recentlyDeleted/retention';
import { LISTED_RECORD_TYPES } from '../../domain/records/recordSummary';
import { RECORD_TYPES, type RecordType } from '../../domain/records/recordTypes';
import type { Services } from '../../services/services';
import type { AccessServices } from '../businesses/businessAccess';
import { deleteOrphanedFiles } from '../files/pendingFiles';
import { listDeletions } from './listRecentlyDeleted';
import { loadDeletedRecords, loadDeletionGroup } from './loadDeletedRecords';
import { PURGE_BATCH_SIZE, purgeWithDependents } from './purgeWithDependents';

type PurgeServices = WriteServices & Pick<Services, 'fileStorage'>;

/** Removes the files and the indexed text of purged records, including those of an interrupted purge. */
async function finishPurge(services: PurgeServices): Promise<void> {
  await resumeSecureDelete(services.database);
  await truncateWriteAheadLog(services.database);
  await deleteOrphanedFiles(services);
}

/** Purges a deleted record with its dependents and files. Throws a `UserFacingError` if it is not deleted. */
export async function purgeDeletedRecord(
  services: PurgeServices & AccessServices,
  recordType: RecordType,
  id: string,
): Promise<void> {
  await runWriteTransaction(services, async (transaction) => {
    const { records } = await loadDeletedRecords(transaction.database, services.unlockedBusinessIds, recordType, id);
    await purgeWithDependents(transaction, recordType, records);
  });
  // The purge is committed. A file that cannot be deleted now stays queued for the next launch.
  await finishPurge(services).catch(console.warn);
}

/**
 * Purges every record whose retention period has ended, in locked businesses too. Each batch is one transaction, so
 * that the queries of a screen run in between.
 */
export async function purgeExpiredRecords(services: PurgeServices): Promise<void> {
  const cutoffMs = getExpiryCutoffMs(services.clock.getNowMs());
  for (const recordType of RECORD_TYPES) {
    while ((await listExpiredRecords(services.database, recordType, cutoffMs, 1)).length > 0) {
      await runWriteTransaction(services, async (transaction) => {
        const records = await listExpiredRecords(transaction.database, recordType, cutoffMs, PURGE_BATCH_SIZE);
        await purgeWithDependents(transaction, recordType, records);
      });
    }
  }
  await finishPurge(services);
}

/** Returns the cursor of the next batch. A record that touches a locked business is skipped. */
async function purgeListedBatch(
  transaction: WriteTransaction,
  unlockedBusinessIds: Set<string>,
  cursor: DeletionCursor | null,
): Promise<DeletionCursor | null> {
  const { database } = transaction;
  const page = await listDeletions({ database, unlockedBusinessIds }, cursor, PURGE_BATCH_SIZE);
  const unlockedDeletions = [];
  for (const deletion of page.deletions) {
    const { records, businessIds } = await loadDeletionGroup(database, deletion.record);
    if (businessIds.some((id) => page.hiddenBusinessIds.includes(id))) continue;
    unlockedDeletions.push({ recordType: deletion.recordType, records });
  }
  for (const recordType of LISTED_RECORD_TYPES) {
    const records = unlockedDeletions.flatMap((deletion) =>
      deletion.recordType === recordType ? deletion.records : [],
    );
    await purgeWithDependents(transaction, recordType, records);
  }
  return page.nextCursor;
}

/** Purges all that Recently Deleted lists, in batches. Aborting `signal` stops it after the current batch. */
export async function emptyRecentlyDeleted(
  services: PurgeServices & AccessServices,
  signal?: AbortSignal,
): Promise<void> {
  let cursor: DeletionCursor | null = null;
  do {
    const batchCursor: DeletionCursor | null = cursor;
    cursor = await runWriteTransaction(services, (transaction) =>
      purgeListedBatch(transaction, services.unlockedBusinessIds, batchCursor),
    );
  } while (cursor !== null && !signal?.aborted);
  await finishPurge(services).catch(console.warn);
}
