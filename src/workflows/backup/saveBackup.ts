import { readSetting, type Setting, writeSetting } from '../../database/settingRepository';
import { findFirstChangeSinceBackup, markShardsBackedUp } from '../../database/shardRepository';
import { InvalidBackupError } from '../../domain/backup/backupManifest';
import { MS_PER_DAY } from '../../domain/dates/calendarDate';
import { UserFacingError } from '../../domain/errors/userFacingError';
import { getFileName } from '../../domain/files/uris';
import type { Services } from '../../services/services';
import { type AccessServices, BusinessLockedError, listHiddenBusinesses } from '../businesses/businessAccess';
import { saveToDirectory } from '../files/saveToDirectory';
import { runInTemporaryDirectory } from '../files/storedFiles';
import { SYNC_ENABLED_SETTING } from '../sync/syncSetting';
import { type ProgressListener, scaleProgress } from './backupProgress';
import { verifyBackup } from './verifyBackup';
import { type ArchiveServices, writeBackupArchive } from './writeBackupArchive';

type BackupServices = ArchiveServices & AccessServices & Pick<Services, 'filePicker'>;

export type SavedBackup = {
  savedAt: number;
  directoryUri: string;
  fileName: string;
  sizeBytes: number;
  /** The files that were left out because they were not on this phone. */
  missingFileCount: number;
};

export const LAST_BACKUP_SETTING: Setting<SavedBackup | null> = { key: 'lastBackup', defaultValue: null };

const REMINDER_DELAY_MS = 30 * MS_PER_DAY;

async function assertEveryBusinessUnlocked({ database, unlockedBusinessIds }: AccessServices): Promise<void> {
  const hiddenBusinesses = await listHiddenBusinesses(database, unlockedBusinessIds);
  if (hiddenBusinesses.length > 0) throw new BusinessLockedError(hiddenBusinesses);
}

function createReadBackError(cause?: unknown): UserFacingError {
  return new UserFacingError(
    'The backup didn’t read back correctly, so it wasn’t kept. Try again, or choose another folder.',
    { cause },
  );
}

/** Verifies the archive as a restore would, copies it, and compares the copy with it. Returns the copy's URI. */
async function saveVerifiedCopy(
  services: BackupServices,
  zipUri: string,
  directoryUri: string,
  onProgress: ProgressListener,
): Promise<string> {
  const { fileStorage } = services;
  try {
    await runInTemporaryDirectory(services, (uri) => verifyBackup(services, zipUri, uri, onProgress));
  } catch (error) {
    throw error instanceof InvalidBackupError ? createReadBackError(error) : error;
  }
  const expectedSha256 = await fileStorage.computeSha256(zipUri);
  const savedUri = await saveToDirectory(services, zipUri, directoryUri);
  if ((await fileStorage.computeSha256(savedUri)) === expectedSha256) return savedUri;
  await fileStorage.deletePath(savedUri);
  throw createReadBackError();
}

/**
 * Saves a backup in a directory that the owner picks, under a name that is not taken. Returns null when the owner
 * cancels. Throws `BusinessLockedError` while any business is locked.
 */
export async function saveBackup(services: BackupServices, onProgress?: ProgressListener): Promise<SavedBackup | null> {
  const { clock, database, filePicker, fileStorage } = services;
  await assertEveryBusinessUnlocked(services);
  const lastBackup = await readSetting(database, LAST_BACKUP_SETTING);
  const directoryUri = await filePicker.pickDirectory(lastBackup?.directoryUri ?? null);
  if (directoryUri === null) return null;
  // The app locks its businesses again if it goes to the background while the picker is open.
  await assertEveryBusinessUnlocked(services);

  return runInTemporaryDirectory(services, async (temporaryUri) => {
    const zipUri = `${temporaryUri}/Receipts-and-Miles-Backup-${clock.getToday()}.zip`;
    const { manifest, shards } = await writeBackupArchive(services, zipUri, scaleProgress(onProgress, 0, 0.6));
    const savedUri = await saveVerifiedCopy(services, zipUri, directoryUri, scaleProgress(onProgress, 0.6, 0.95));
    const backup = {
      savedAt: manifest.createdAt,
      directoryUri,
      fileName: getFileName(savedUri),
      sizeBytes: (await fileStorage.getSizeBytes(savedUri)) ?? 0,
      missingFileCount: manifest.missingPaths.length,
    };
    await database.transaction().execute(async (transaction) => {
      await markShardsBackedUp(transaction, shards);
      await writeSetting(transaction, LAST_BACKUP_SETTING, backup);
    });
    return backup;
  });
}

/** Whether sync is off and a change from 30 or more days ago is in no backup. */
export async function isBackupOverdue({ clock, database }: Pick<Services, 'clock' | 'database'>): Promise<boolean> {
  if (await readSetting(database, SYNC_ENABLED_SETTING)) return false;
  const changedAt = await findFirstChangeSinceBackup(database);
  return changedAt !== null && clock.getNowMs() - changedAt >= REMINDER_DELAY_MS;
}
