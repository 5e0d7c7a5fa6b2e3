import { dequeuePurgedFiles, listExpiredRecords, listPurgedFiles } from '../../database/purgeRepository';
import { runWriteTransaction, type WriteServices } from '../../database/writeTransaction';
import { getExpiryCutoffMs } from '../../domain/recentlyDeleted/retention';
import { RECORD_TYPES, type RecordType } from '../../domain/records/recordTypes';
import type { Services } from '../../services/services';
import type { AccessServices } from '../businesses/businessAccess';
import { getStoredFileUri } from '../files/storedFiles';
import { loadDeletedRecords } from './loadDeletedRecords';
import { PURGE_BATCH_SIZE, purgeWithDependents } from './purgeWithDependents';

type PurgeServices = WriteServices & Pick<Services, 'fileStorage'>;

async function deletePurgedFiles({ database, fileStorage }: PurgeServices): Promise<void> {
  for (;;) {
    const files = await listPurgedFiles(database, PURGE_BATCH_SIZE);
    if (files.length === 0) return;
    for (const { path, restoredId } of files) {
      if (restoredId === null) await fileStorage.deletePath(getStoredFileUri(fileStorage, path));
    }
    const paths = files.map((file) => file.path);
    await dequeuePurgedFiles(database, paths);
  }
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
  await deletePurgedFiles(services).catch(console.warn);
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
  await deletePurgedFiles(services);
}
