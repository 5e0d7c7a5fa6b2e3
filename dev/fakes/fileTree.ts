import type { DirectoryEntry, FileStorage } from '../../src/services/fileStorage';

export async function listFilesRecursively(fileStorage: FileStorage, directoryUri: string): Promise<DirectoryEntry[]> {
  const entries = await fileStorage.listDirectory(directoryUri);
  const files = await Promise.all(
    entries.map((entry) => (entry.isDirectory ? listFilesRecursively(fileStorage, entry.uri) : entry)),
  );
  return files.flat();
}

export function createParentDirectory(fileStorage: FileStorage, fileUri: string): Promise<void> {
  return fileStorage.createDirectory(fileUri.slice(0, fileUri.lastIndexOf('/')));
}
