import type { SharedFiles } from '../../src/services/sharedFiles';
import type { Host, HostFile } from './host';

export type FakeSharedFiles = SharedFiles & {
  /** Writes `file` as the share extension does. The app imports it when it next becomes active. */
  receiveFile(file: HostFile): Promise<void>;
};

export function createFakeSharedFiles({ fileStorage, idGenerator }: Host): FakeSharedFiles {
  const shareDirectoryUri = fileStorage.documentsDirectoryUri.replace(/[^/]+$/, 'shared');

  async function listFileUris(): Promise<string[]> {
    const directories = await fileStorage.listDirectory(shareDirectoryUri);
    const files = await Promise.all(directories.map(({ uri }) => fileStorage.listDirectory(uri)));
    return files.flat().map((file) => file.uri);
  }

  return {
    listFileUris,
    async clearIfEmpty() {
      if ((await listFileUris()).length === 0) await fileStorage.deletePath(shareDirectoryUri);
    },
    async receiveFile({ name, bytes }) {
      const directoryUri = `${shareDirectoryUri}/${idGenerator.generateId()}`;
      await fileStorage.createDirectory(directoryUri);
      await fileStorage.writeFile(`${directoryUri}/${encodeURIComponent(name)}`, bytes);
    },
  };
}
