import { isDiskFullError } from '../../domain/errors/userFacingError';
import { getFileName } from '../../domain/files/uris';
import type { Services } from '../../services/services';

/**
 * Copies the temporary file at `fileUri` into a directory from `filePicker.pickDirectory`, and returns the copy's URI.
 * It never overwrites: if the name is taken, the temporary file is first renamed with a numeric suffix.
 */
export async function saveToDirectory(
  { filePicker, fileStorage }: Pick<Services, 'filePicker' | 'fileStorage'>,
  fileUri: string,
  directoryUri: string,
): Promise<string> {
  // iCloud Drive lists a file that is not downloaded as ".NAME.icloud".
  const takenNames = (await fileStorage.listDirectory(directoryUri)).map(({ name }) =>
    name.replace(/^\.(.+)\.icloud$/, '$1').toLowerCase(),
  );
  let sourceUri = fileUri;
  for (let suffix = 2; takenNames.includes(getFileName(sourceUri).toLowerCase()); suffix++) {
    sourceUri = fileUri.replace(/(\.\w+)?$/, `-${suffix}$1`);
  }
  if (sourceUri !== fileUri) await fileStorage.moveFile(fileUri, sourceUri);
  const savedUri = `${directoryUri}/${encodeURIComponent(getFileName(sourceUri))}`;
  try {
    await filePicker.copyIntoDirectory(sourceUri, directoryUri);
  } catch (error) {
    // A partial copy would pass for a backup. After any other error, `savedUri` may be a file of the owner's.
    if (isDiskFullError(error)) await fileStorage.deletePath(savedUri).catch(console.warn);
    throw error;
  }
  return savedUri;
}
