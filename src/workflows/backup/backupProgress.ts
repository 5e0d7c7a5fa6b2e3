import { UserFacingError } from '../../domain/errors/userFacingError';
import { formatFileSize } from '../../domain/text/formatting';
import type { FileStorage } from '../../services/fileStorage';

/** Receives the completed fraction of an operation, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Returns the listener of a step that covers `start` to `end` of the whole operation. */
export function scaleProgress(onProgress: ProgressListener | undefined, start: number, end: number): ProgressListener {
  return (fraction) => onProgress?.(start + fraction * (end - start));
}

export async function assertFreeSpace(fileStorage: FileStorage, requiredBytes: number): Promise<void> {
  const freeBytes = await fileStorage.getFreeBytes();
  if (requiredBytes <= freeBytes) return;
  throw new UserFacingError(
    `This backup needs ${formatFileSize(requiredBytes)} of free space, and this iPhone has ${formatFileSize(freeBytes)}. Free up some space, then try again. Nothing was changed.`,
  );
}
