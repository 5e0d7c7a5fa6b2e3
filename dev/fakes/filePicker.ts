import { getFileName } from '../../src/domain/files/uris';
import type { FilePicker } from '../../src/services/filePicker';
import { chooseTemporaryFiles, deliverStoredFile, type Host } from './host';

/** The picked directory is always the same one, and a file saved there is also delivered to the host. */
export function createFakeFilePicker(host: Host): FilePicker {
  const { fileStorage } = host;
  const pickedDirectoryUri = fileStorage.documentsDirectoryUri.replace(/[^/]+$/, 'Files');
  return {
    pickFiles: () => chooseTemporaryFiles(host),
    async pickDirectory() {
      await fileStorage.createDirectory(pickedDirectoryUri);
      return pickedDirectoryUri;
    },
    async copyIntoDirectory(fileUri, directoryUri) {
      const destinationUri = `${directoryUri}/${encodeURIComponent(getFileName(fileUri))}`;
      if ((await fileStorage.getSizeBytes(destinationUri)) !== null)
        throw new Error(`destination exists: ${destinationUri}`);
      await fileStorage.copyFile(fileUri, destinationUri);
      await deliverStoredFile(host, destinationUri);
    },
  };
}
