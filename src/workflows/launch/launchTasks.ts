import type { Services } from '../../services/services';
import { recoverScannedPages } from '../capture/captureReceipt';
import type { ImportResult } from '../capture/importFiles';
import { importSharedFiles } from '../capture/importSharedFiles';
import { readInbox } from '../capture/readCapture';
import { deleteOrphanedFiles } from '../files/pendingFiles';
import { purgeExpiredRecords } from '../recentlyDeleted/purgeDeletedRecords';
import { reconcileReminders, watchReminders } from '../recurring/reconcileReminders';
import { startSyncScheduler } from '../sync/startSyncScheduler';
import { verifyInstallationId } from '../sync/verifyInstallationId';
import { reconcileTracking, watchRunningTrip } from '../trips/reconcileTracking';

type TaskServices = Omit<Services, 'controls'>;

/** A failed task runs again next time, and must not stop the others. */
async function waitForTasks(tasks: Promise<unknown>[]): Promise<void> {
  await Promise.all(tasks.map((task) => task.catch(console.warn)));
}

/** The work that must finish before the first screen. The first query opens and migrates the database. */
export async function initializeApp(
  services: Pick<Services, 'database' | 'fileStorage' | 'idGenerator' | 'installationMarker'>,
): Promise<void> {
  await services.fileStorage.deletePath(services.fileStorage.temporaryDirectoryUri).catch(console.warn);
  await verifyInstallationId(services);
}

/** Runs once behind the first screen, whether or not the app is active. */
export function runLaunchTasks(services: TaskServices): Promise<void> {
  return waitForTasks([reconcileTracking(services), deleteOrphanedFiles(services)]);
}

/** Runs each time the app becomes active, including at launch. `onImport` receives the result of the shared files. */
export function runForegroundTasks(services: TaskServices, onImport?: (result: ImportResult) => void): Promise<void> {
  return waitForTasks([
    reconcileTracking(services),
    reconcileReminders(services),
    importSharedFiles(services).then(onImport),
    recoverScannedPages(services).then(() => readInbox(services)),
    purgeExpiredRecords(services),
  ]);
}

/** Starts the work that follows changes to the database. Returns a function that stops it. */
export function startWatchers(services: TaskServices): () => void {
  const stopFunctions = [watchReminders(services), watchRunningTrip(services), startSyncScheduler(services)];
  return () => stopFunctions.forEach((stopWatcher) => stopWatcher());
}
