import { DATABASE_DIRECTORY, DATABASE_FILE_NAME } from '../../domain/files/databaseLocation';
import type { Services } from '../../services/services';
import { type ProgressListener, scaleProgress } from '../backup/backupProgress';
import { compareBackup } from '../backup/openBackup';
import { restoreBackup } from '../backup/restoreBackup';
import { verifyBackup } from '../backup/verifyBackup';
import { getStoredFileUri, runInTemporaryDirectory } from '../files/storedFiles';
import { verifyInstallationId } from '../sync/verifyInstallationId';

type SetAsideServices = Pick<
  Services,
  'clock' | 'database' | 'databaseFile' | 'fileStorage' | 'idGenerator' | 'installationMarker'
>;

/** Relative to the documents directory. It holds one directory for each database that was set aside. */
export const SET_ASIDE_DIRECTORY = 'set-aside';

/** Moves the database files to `SET_ASIDE_DIRECTORY` and creates an empty database. The attachment files stay. */
export async function setDatabaseAside(services: SetAsideServices): Promise<void> {
  const { clock, databaseFile, fileStorage, idGenerator } = services;
  const sourceUri = getStoredFileUri(fileStorage, DATABASE_DIRECTORY);
  const directoryName = `${clock.getToday()}-${idGenerator.generateId()}`;
  const destinationUri = getStoredFileUri(fileStorage, `${SET_ASIDE_DIRECTORY}/${directoryName}`);

  await databaseFile.runWhileClosed(async () => {
    // Every file is copied before any is deleted, so that a crash cannot separate the database from its log.
    await fileStorage.createDirectory(destinationUri);
    for (const { name, uri } of await fileStorage.listDirectory(sourceUri)) {
      await fileStorage.copyFile(uri, `${destinationUri}/${name}`);
    }
    // The database goes first. SQLite discards a log without a database, but would open a database without its log.
    await fileStorage.deletePath(`${sourceUri}/${DATABASE_FILE_NAME}`);
    for (const { uri } of await fileStorage.listDirectory(sourceUri)) await fileStorage.deletePath(uri);
  });
  await verifyInstallationId(services);
}

/**
 * Restores the backup that the owner picks into an empty database. The current one is set aside only after the backup
 * is verified. Returns false when the owner cancels.
 */
export async function replaceDatabaseWithBackup(
  services: SetAsideServices & Pick<Services, 'filePicker' | 'unlockedBusinessIds' | 'zipArchiver'>,
  onProgress?: ProgressListener,
): Promise<boolean> {
  const [zipUri] = await services.filePicker.pickFiles({ allowsMultiple: false, mimeTypes: ['application/zip'] });
  if (zipUri === undefined) return false;
  await runInTemporaryDirectory(services, async (directoryUri) => {
    const extracted = await verifyBackup(services, zipUri, directoryUri, scaleProgress(onProgress, 0, 0.4)).finally(
      () => services.fileStorage.deletePath(zipUri).catch(console.warn),
    );
    await setDatabaseAside(services);
    const backup = await compareBackup(services, extracted, scaleProgress(onProgress, 0.4, 0.5));
    await restoreBackup(services, backup, { onProgress: scaleProgress(onProgress, 0.5, 1) });
  });
  return true;
}
