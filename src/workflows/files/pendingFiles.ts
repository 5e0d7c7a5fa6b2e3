import { deletePendingFileRows, listPendingFiles } from '../../database/pendingFileRepository';
import { runExclusively } from '../../domain/concurrency/runExclusively';
import type { Services } from '../../services/services';
import { getPageImageDirectoryUri, getStoredFileUri } from './storedFiles';

type FileServices = Pick<Services, 'database' | 'fileStorage'>;

const BATCH_SIZE = 200;

async function drainPendingFiles({ database, fileStorage }: FileServices): Promise<void> {
  for (;;) {
    const files = await listPendingFiles(database, BATCH_SIZE);
    if (files.length === 0) return;
    for (const { path, isReferenced } of files) {
      if (isReferenced) continue;
      await fileStorage.deletePath(getStoredFileUri(fileStorage, path));
      await fileStorage.deletePath(getPageImageDirectoryUri(fileStorage, path));
    }
    const paths = files.map((file) => file.path);
    await deletePendingFileRows(database, paths);
  }
}

/**
 * Deletes the files in `pending_file` that no attachment references. It never lists the attachments directory, so its
 * cost does not grow with the receipts, and a new database deletes nothing.
 */
export function deleteOrphanedFiles(services: FileServices): Promise<void> {
  return runExclusively(services.fileStorage, () => drainPendingFiles(services));
}

/**
 * Runs `operation`, which calls `insertPendingFiles`, creates those files and then commits their attachments. No pending
 * file is deleted meanwhile, and the orphaned ones are deleted afterwards. It is not reentrant.
 */
export function runFileTransaction<Result>(services: FileServices, operation: () => Promise<Result>): Promise<Result> {
  return runExclusively(services.fileStorage, async () => {
    try {
      return await operation();
    } finally {
      // A failed cleanup must not replace the result. The next launch repeats it.
      await drainPendingFiles(services).catch(console.warn);
    }
  });
}
