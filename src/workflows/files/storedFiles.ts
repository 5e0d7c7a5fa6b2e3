import type { FileStorage } from '../../services/fileStorage';
import type { Services } from '../../services/services';

/** Resolves the `filePath` or `thumbnailPath` of an attachment. */
export function getStoredFileUri(fileStorage: FileStorage, relativePath: string): string {
  return `${fileStorage.documentsDirectoryUri}/${relativePath}`;
}

/** Returns the temporary directory for the rendered pages of the PDF at `relativePath`. */
export function getPageImageDirectoryUri(fileStorage: FileStorage, relativePath: string): string {
  return `${fileStorage.temporaryDirectoryUri}/pages/${relativePath}`;
}

/** Runs `operation` with a new, empty directory, and deletes the directory afterwards, also after a failure. */
export async function runInTemporaryDirectory<Result>(
  { fileStorage, idGenerator }: Pick<Services, 'fileStorage' | 'idGenerator'>,
  operation: (directoryUri: string) => Promise<Result>,
): Promise<Result> {
  const directoryUri = `${fileStorage.temporaryDirectoryUri}/${idGenerator.generateId()}`;
  try {
    await fileStorage.createDirectory(directoryUri);
    return await operation(directoryUri);
  } finally {
    // A failed cleanup must not replace the result. The next launch empties the temporary directory.
    await fileStorage.deletePath(directoryUri).catch(console.warn);
  }
}
