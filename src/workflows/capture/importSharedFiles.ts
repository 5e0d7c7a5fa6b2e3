import { listAttachmentsWithSourceHash } from '../../database/attachmentRepository';
import { MAX_FILE_SIZE_BYTES } from '../../domain/attachments/fileTypes';
import { runExclusively } from '../../domain/concurrency/runExclusively';
import { getFileName } from '../../domain/files/uris';
import type { Services } from '../../services/services';
import type { SourceFile } from './convertFile';
import { importFiles, type ImportResult } from './importFiles';
import type { CaptureServices } from './storeCapture';

/** True after a crash between the commit and the deletion of `uri`, and when the owner shares one file twice. */
async function isAlreadyInInbox({ database, fileStorage }: CaptureServices, uri: string): Promise<boolean> {
  if (((await fileStorage.getSizeBytes(uri)) ?? 0) > MAX_FILE_SIZE_BYTES) return false;
  const attachments = await listAttachmentsWithSourceHash(database, await fileStorage.computeSha256(uri));
  return attachments.some(({ itemId, fileName }) => itemId === null && fileName === getFileName(uri));
}

/** Imports what the share extension holds. A file that could not be stored stays there for the next call. */
export function importSharedFiles(services: CaptureServices & Pick<Services, 'sharedFiles'>): Promise<ImportResult> {
  const { fileStorage, sharedFiles } = services;
  return runExclusively(sharedFiles, async () => {
    const sources: SourceFile[] = [];
    for (const uri of await sharedFiles.listFileUris()) {
      // An unreadable file goes on to importFiles, which reports it.
      if (await isAlreadyInInbox(services, uri).catch(() => false))
        await fileStorage.deletePath(uri).catch(console.warn);
      else sources.push({ origin: 'file', uri });
    }
    const result = await importFiles(services, sources);
    await sharedFiles.clearIfEmpty().catch(console.warn);
    return result;
  });
}
