import { getDeclaredFileType, MAX_FILE_SIZE_BYTES } from '../../domain/attachments/fileTypes';
import { describeError, UserFacingError } from '../../domain/errors/userFacingError';
import { getFileName } from '../../domain/files/uris';
import type { SourceFile } from './convertFile';
import { enqueueStatement, type PendingStatement } from './pendingStatements';
import { type CaptureServices, storeCapture } from './storeCapture';

/** `fileName` is null for a scan or a library photo, whose name means nothing to the owner. */
export type ImportFailure = { fileName: string | null; message: string };

export type ImportResult = { captureIds: string[]; statements: PendingStatement[]; failures: ImportFailure[] };

export type ImportProgress = { completedCount: number; totalCount: number };

export type ImportOptions = {
  /** Aborting discards the files that are not yet stored, so pass it only for copies. */
  signal?: AbortSignal;
  onProgress?(progress: ImportProgress): void;
  /** Stores a CSV or OFX file as a capture, instead of queueing it for the import screen. */
  shouldStoreStatements?: boolean;
};

const TOO_LARGE_MESSAGE = `Files over ${MAX_FILE_SIZE_BYTES / 1e6} MB can’t be added. The original is untouched.`;

async function refuseOversizedFile({ fileStorage }: CaptureServices, uri: string): Promise<void> {
  if (((await fileStorage.getSizeBytes(uri)) ?? 0) <= MAX_FILE_SIZE_BYTES) return;
  await fileStorage.deletePath(uri);
  throw new UserFacingError(TOO_LARGE_MESSAGE);
}

/** Stores each of `sources` as a capture of its own, or queues it as a statement. One failure does not stop the rest. */
export async function importFiles(
  services: CaptureServices,
  sources: SourceFile[],
  { signal, onProgress, shouldStoreStatements }: ImportOptions = {},
): Promise<ImportResult> {
  const result: ImportResult = { captureIds: [], statements: [], failures: [] };
  for (const [index, source] of sources.entries()) {
    if (signal?.aborted) {
      await services.fileStorage.deletePath(source.uri).catch(console.warn);
      continue;
    }
    onProgress?.({ completedCount: index, totalCount: sources.length });
    try {
      await refuseOversizedFile(services, source.uri);
      if (getDeclaredFileType(source.uri) === 'statement' && !shouldStoreStatements) {
        result.statements.push(await enqueueStatement(services, source.uri));
      } else {
        result.captureIds.push(await storeCapture(services, [source]));
      }
    } catch (error) {
      const fileName = source.origin === 'file' ? getFileName(source.uri) : null;
      result.failures.push({ fileName, message: describeError(error) });
    }
  }
  return result;
}
