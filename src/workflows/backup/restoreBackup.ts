import { type AttachmentFile, insertPendingFiles, listAttachmentFiles } from '../../database/pendingFileRepository';
import { findLiveRecord, writeRecord } from '../../database/recordStore';
import { runWriteTransaction, type WriteServices } from '../../database/writeTransaction';
import { ATTACHMENTS_DIRECTORY } from '../../domain/attachments/attachment';
import { isAttachment, type RecordEntry } from '../../domain/sync/recordVersions';
import type { Services } from '../../services/services';
import type { AccessServices } from '../businesses/businessAccess';
import { runFileTransaction } from '../files/pendingFiles';
import { getStoredFileUri } from '../files/storedFiles';
import { reapportionRefunds } from '../items/refundRules';
import { MERGE_BATCH_SIZE, mergeEntries, runBulkMerge } from '../sync/mergeEntries';
import type { ProgressListener } from './backupProgress';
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

/** Stores each file of `entries` unless an identical one is there, which also repairs a damaged file. */
async function restoreFiles(
  { database, fileStorage }: RestoreServices,
  entries: RecordEntry[],
  directoryUri: string,
  hashesByPath: Map<string, string>,
): Promise<void> {
  const attachments = entries.flatMap(({ versions }) => versions.find(isAttachment) ?? []);
  const filesToCopy: AttachmentFile[] = [];
  for (const file of attachments.flatMap(listAttachmentFiles).filter(({ path }) => hashesByPath.has(path))) {
    const storedUri = getStoredFileUri(fileStorage, file.path);
    const isStored = (await fileStorage.getSizeBytes(storedUri)) !== null;
    const isIntact = isStored && (await fileStorage.computeSha256(storedUri)) === hashesByPath.get(file.path);
    if (!isIntact) filesToCopy.push(file);
  }

  await insertPendingFiles(database, filesToCopy);
  // The extracted file stays for a retry, and a partial copy never reaches its stored path.
  const stagingUri = `${directoryUri}/staged-file`;
  for (const { path } of filesToCopy) {
    await fileStorage.copyFile(`${directoryUri}/${path}`, stagingUri);
    await fileStorage.moveFile(stagingUri, getStoredFileUri(fileStorage, path));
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
  const hashesByPath = new Map(backup.manifest.files.map(({ path, sha256 }) => [path, sha256]));

  let changedCount = 0;
  const deletedSince: DeletedRecord[] = [];
  async function mergeShard(entries: RecordEntry[]): Promise<void> {
    await restoreFiles(services, entries, backup.directoryUri, hashesByPath);
    changedCount += (await mergeEntries(services, entries)).changedCount;
    if (includesDeleted) deletedSince.push(...(await listDeletedSince(database, entries)));
  }

  return runFileTransaction(services, async () => {
    await fileStorage.createDirectory(getStoredFileUri(fileStorage, ATTACHMENTS_DIRECTORY));
    changedCount += (await mergeEntries(services, backup.contents.businessEntries)).changedCount;
    await runBulkMerge(database, () => forEachBackupShard(fileStorage, backup, mergeShard, onProgress));

    const deletedRecords = await filterUnguardedRecords(access, backup, deletedSince);
    await restoreDeletedRecords(services, deletedRecords);
    return changedCount + deletedRecords.length;
  });
}
