import type { CloudContainer } from '../../src/services/cloudContainer';
import type { FileStorage } from '../../src/services/fileStorage';
import { createParentDirectory, listFilesRecursively } from './fileTree';

/** A local directory that stands for the iCloud container. Phones that share `directoryUri` sync with each other. */
export function createFakeCloudContainer(
  fileStorage: FileStorage,
  directoryUri: string = fileStorage.documentsDirectoryUri.replace(/[^/]+$/, 'iCloud'),
): CloudContainer {
  return {
    getAccountToken: async () => 'fake-account',
    async listFiles(namePrefixes) {
      return (await listFilesRecursively(fileStorage, directoryUri))
        .filter(({ name }) => namePrefixes.some((prefix) => name.startsWith(prefix)))
        .map(({ uri }) => ({ path: uri.slice(directoryUri.length + 1), uploadStatus: 'uploaded' }));
    },
    async uploadFile(sourceUri, path) {
      await createParentDirectory(fileStorage, `${directoryUri}/${path}`);
      await fileStorage.copyFile(sourceUri, `${directoryUri}/${path}`);
    },
    async downloadFile(path, destinationUri) {
      await fileStorage.copyFile(`${directoryUri}/${path}`, destinationUri);
      return true;
    },
    deleteFile: (path) => fileStorage.deletePath(`${directoryUri}/${path}`),
  };
}
