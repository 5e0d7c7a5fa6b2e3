import type { FileStorage } from '../../src/services/fileStorage';
import type { InstallationMarker } from '../../src/services/installationMarker';
import { createParentDirectory } from './fileTree';

/** Keeps the marker in a file beside the documents directory. */
export function createFakeInstallationMarker(fileStorage: FileStorage): InstallationMarker {
  const uri = fileStorage.documentsDirectoryUri.replace(/[^/]+$/, 'installation-marker');
  return {
    async readMarker() {
      if ((await fileStorage.getSizeBytes(uri)) === null) return null;
      return new TextDecoder().decode(await fileStorage.readFile(uri));
    },
    async writeMarker(value) {
      await createParentDirectory(fileStorage, uri);
      await fileStorage.writeFile(uri, value);
    },
  };
}
