import { type BackupContents, createBackupContents, addBackupEntries } from '../../domain/backup/backupContents';
import type { RecordEntry } from '../../domain/sync/recordVersions';
import type { Services } from '../../services/services';
import { type ProgressListener, scaleProgress } from './backupProgress';
import { type DeletedRecord, listDeletedSince } from './listDeletedSince';
import { type ExtractedBackup, forEachBackupShard, verifyBackup, type VerifyServices } from './verifyBackup';

type OpenServices = VerifyServices & Pick<Services, 'database' | 'idGenerator'>;

/** A verified backup. It includes locked businesses, so a screen displays `summarizeBackup` of it. */
export type OpenedBackup = ExtractedBackup & { contents: BackupContents; deletedSince: DeletedRecord[] };

export function closeBackup(
  { fileStorage }: Pick<Services, 'fileStorage'>,
  { directoryUri }: Pick<OpenedBackup, 'directoryUri'>,
): Promise<void> {
  // The next launch empties the temporary directory.
  return fileStorage.deletePath(directoryUri).catch(console.warn);
}

/** Counts the contents of a verified backup, and lists those that this phone has deleted since. */
export async function compareBackup(
  { database, fileStorage }: Pick<Services, 'database' | 'fileStorage'>,
  extracted: ExtractedBackup,
  onProgress: ProgressListener,
): Promise<OpenedBackup> {
  const backup: OpenedBackup = { ...extracted, contents: createBackupContents(), deletedSince: [] };
  async function compareShard(entries: RecordEntry[]): Promise<void> {
    addBackupEntries(backup.contents, entries);
    backup.deletedSince.push(...(await listDeletedSince(database, entries)));
  }
  await forEachBackupShard(fileStorage, extracted, compareShard, onProgress);
  return backup;
}

/** Verifies the backup at `zipUri` and compares it with this phone, changing nothing. The caller calls `closeBackup`. */
export async function openBackup(
  services: OpenServices,
  zipUri: string,
  onProgress?: ProgressListener,
): Promise<OpenedBackup> {
  const { fileStorage, idGenerator } = services;
  const directoryUri = `${fileStorage.temporaryDirectoryUri}/${idGenerator.generateId()}`;
  try {
    await fileStorage.createDirectory(directoryUri);
    const extracted = await verifyBackup(services, zipUri, directoryUri, scaleProgress(onProgress, 0, 0.7));
    return await compareBackup(services, extracted, scaleProgress(onProgress, 0.7, 1));
  } catch (error) {
    await closeBackup(services, { directoryUri });
    throw error;
  }
}

/** Opens the backup that the owner picks in Files. Returns null when the owner cancels. */
export async function pickBackup(
  services: OpenServices & Pick<Services, 'filePicker'>,
  onProgress?: ProgressListener,
): Promise<OpenedBackup | null> {
  const [copyUri] = await services.filePicker.pickFiles({ allowsMultiple: false, mimeTypes: ['application/zip'] });
  if (copyUri === undefined) return null;
  try {
    return await openBackup(services, copyUri, onProgress);
  } finally {
    await services.fileStorage.deletePath(copyUri).catch(console.warn);
  }
}
