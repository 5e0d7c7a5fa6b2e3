import { findLiveRecord, writeRecord } from '../../database/recordStore';
import { runWriteTransaction, type WriteServices } from '../../database/writeTransaction';
import { ATTACHMENTS_DIRECTORY } from '../../domain/attachments/attachment';
import { isRecordsPath } from '../../domain/backup/backupManifest';
import { listStoredPaths, type RecordEntry } from '../../domain/sync/recordVersions';
import type { FileStorage } from '../../services/fileStorage';
import type { Services } from '../../services/services';
import type { AccessServices } from '../businesses/businessAccess';
import { getStoredFileUri } from '../files/storedFiles';
import { reapportionRefunds } from '../items/refundRules';
import { MERGE_BATCH_SIZE, mergeEntries, runBulkMerge } from '../sync/mergeEntries';
import { type ProgressListener, scaleProgress } from './backupProgress';
import { type DeletedRecord, listDeletedSince } from './listDeletedSince';
import type { OpenedBackup } from './openBackup';
import { filterUnguardedRecords } from './summarizeBackup';
import { forEachBackupShard } from './verifyBackup';

type RestoreServices = WriteServices & AccessServices & Pick<Services, 'fileStorage'>;

type RestoreOptions = {
  /** Also restores, as new edits, the records that were deleted since the backup, except those of locked businesses. */
  includesDeleted?: boolean;
  onProgress?: ProgressListener;
};

/** Moves each file into the documents directory unless an identical one is there, which also repairs a damaged file. */
async function restoreFiles(
  fileStorage: FileStorage,
  { directoryUri, manifest }: OpenedBackup,
  onProgress: ProgressListener,
): Promise<void> {
  await fileStorage.createDirectory(getStoredFileUri(fileStorage, ATTACHMENTS_DIRECTORY));
  const files = manifest.files.filter(({ path }) => !isRecordsPath(path));
  for (const [index, { path, sha256 }] of files.entries()) {
    const storedUri = getStoredFileUri(fileStorage, path);
    const isStored = (await fileStorage.getSizeBytes(storedUri)) !== null;
    if (!isStored || (await fileStorage.computeSha256(storedUri)) !== sha256) {
      await fileStorage.moveFile(`${directoryUri}/${path}`, storedUri);
    }
    onProgress((index + 1) / files.length);
  }
}

async function restoreDeletedRecords(services: WriteServices, deletedRecords: DeletedRecord[]): Promise<void> {
  // A business comes first, so that none of its records is ever stored without its lock.
  const orderedRecords = [...deletedRecords].sort(
    (first, second) => Number(second.recordType === 'business') - Number(first.recordType === 'business'),
  );
  for (let startIndex = 0; startIndex < orderedRecords.length; startIndex += MERGE_BATCH_SIZE) {
    await runWriteTransaction(services, async (transaction) => {
      for (const { recordType, record } of orderedRecords.slice(startIndex, startIndex + MERGE_BATCH_SIZE)) {
        if (await findLiveRecord(transaction.database, recordType, record.id)) continue;
        await writeRecord(transaction, recordType, { ...record, deletedAt: null });
        if ('linkedPurchaseId' in record) await reapportionRefunds(transaction, record.linkedPurchaseId ?? record.id);
      }
    });
  }
}

/**
 * Merges `backup` into this phone: missing records return and newer edits stay. Every step can be repeated, so an
 * interrupted restore is completed by running it again. Locked businesses are locked again. Returns the number of
 * records that were added or changed.
 */
export async function restoreBackup(
  services: RestoreServices,
  backup: OpenedBackup,
  { includesDeleted = false, onProgress }: RestoreOptions = {},
): Promise<number> {
  const { database, fileStorage } = services;
  // The owner's choice covers the businesses that were unlocked when it was made.
  const access = { database, unlockedBusinessIds: new Set(services.unlockedBusinessIds) };
  services.unlockedBusinessIds.clear();
  await restoreFiles(fileStorage, backup, scaleProgress(onProgress, 0, 0.2));

  let changedCount = 0;
  const releasedPaths = new Set<string>();
  const deletedSince: DeletedRecord[] = [];
  async function mergeShard(entries: RecordEntry[]): Promise<void> {
    const result = await mergeEntries(services, entries);
    changedCount += result.changedCount;
    for (const path of result.releasedPaths) releasedPaths.add(path);
    if (includesDeleted) deletedSince.push(...(await listDeletedSince(database, entries)));
  }

  changedCount += (await mergeEntries(services, backup.contents.businessEntries)).changedCount;
  await runBulkMerge(database, () =>
    forEachBackupShard(fileStorage, backup, mergeShard, scaleProgress(onProgress, 0.2, 1)),
  );

  const deletedRecords = await filterUnguardedRecords(access, backup, deletedSince);
  await restoreDeletedRecords(services, deletedRecords);
  for (const path of listStoredPaths(deletedRecords.map(({ record }) => record))) releasedPaths.delete(path);
  for (const path of releasedPaths) await fileStorage.deletePath(getStoredFileUri(fileStorage, path));
  return changedCount + deletedRecords.length;
}
