import type { Services } from '../../services/services';
import { purgeExpiredRecords } from '../recentlyDeleted/purgeDeletedRecords';
import { verifyInstallationId } from '../sync/verifyInstallationId';

type TaskServices = Omit<Services, 'controls'>;
type Task = (services: TaskServices) => Promise<unknown>;

const LAUNCH_TASKS: Task[] = [purgeExpiredRecords];

/** The work that must finish before the first screen. The first query opens and migrates the database. */
export async function initializeApp(
  services: Pick<Services, 'database' | 'fileStorage' | 'idGenerator' | 'installationMarker'>,
): Promise<void> {
  await services.fileStorage.deletePath(services.fileStorage.temporaryDirectoryUri).catch(console.warn);
  await verifyInstallationId(services);
}

// A failed task runs again next time, and must not stop the tasks after it.
async function runTasks(services: TaskServices, tasks: Task[]): Promise<void> {
  for (const task of tasks) await task(services).catch(console.warn);
}

/** Runs once per launch, behind the first screen. */
export function runLaunchTasks(services: TaskServices): Promise<void> {
  return runTasks(services, LAUNCH_TASKS);
}
