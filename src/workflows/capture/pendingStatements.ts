import { getFileExtension, removeFileExtension } from '../../domain/attachments/fileTypes';
import { createSafeName } from '../../domain/export/fileNames';
import { getFileName } from '../../domain/files/uris';
import type { FileStorage } from '../../services/fileStorage';
import type { Services } from '../../services/services';

/** A bank or card statement that was shared or picked, and that the import screen has not opened yet. */
export type PendingStatement = { id: string; fileName: string };

// The queue is in the documents directory, so that a second statement outlasts a relaunch.
function getQueueDirectoryUri(fileStorage: FileStorage): string {
  return `${fileStorage.documentsDirectoryUri}/pending-statements`;
}

/** Creates `directoryUri`, moves `fileUri` into it as `fileName`, and returns the new URI. */
async function moveIntoDirectory(
  fileStorage: FileStorage,
  fileUri: string,
  directoryUri: string,
  fileName: string,
): Promise<string> {
  const destinationUri = `${directoryUri}/${encodeURIComponent(fileName)}`;
  await fileStorage.createDirectory(directoryUri);
  await fileStorage.moveFile(fileUri, destinationUri);
  return destinationUri;
}

export async function enqueueStatement(
  { fileStorage, idGenerator }: Pick<Services, 'fileStorage' | 'idGenerator'>,
  fileUri: string,
): Promise<PendingStatement> {
  const id = idGenerator.generateId();
  const fileName = getFileName(fileUri);
  await moveIntoDirectory(fileStorage, fileUri, `${getQueueDirectoryUri(fileStorage)}/${id}`, fileName);
  return { id, fileName };
}

export async function listPendingStatements({
  fileStorage,
}: Pick<Services, 'fileStorage'>): Promise<PendingStatement[]> {
  const statements: PendingStatement[] = [];
  for (const directory of await fileStorage.listDirectory(getQueueDirectoryUri(fileStorage))) {
    const [file] = await fileStorage.listDirectory(directory.uri);
    if (file) statements.push({ id: directory.name, fileName: getFileName(file.uri) });
  }
  return statements;
}

/** Moves `statement` from the queue to the temporary directory, and returns its URI there. */
export async function dequeueStatement(
  { fileStorage }: Pick<Services, 'fileStorage'>,
  { id, fileName }: PendingStatement,
): Promise<string> {
  const directoryUri = `${getQueueDirectoryUri(fileStorage)}/${id}`;
  const fileUri = `${directoryUri}/${encodeURIComponent(fileName)}`;
  // The URI becomes a route parameter, which expo-router decodes twice, so it must hold no percent-encoding.
  const safeName = `${createSafeName(removeFileExtension(fileName), 'statement')}.${getFileExtension(fileName)}`;
  const temporaryDirectoryUri = `${fileStorage.temporaryDirectoryUri}/${id}`;
  const temporaryUri = await moveIntoDirectory(fileStorage, fileUri, temporaryDirectoryUri, safeName);
  await fileStorage.deletePath(directoryUri);
  return temporaryUri;
}
