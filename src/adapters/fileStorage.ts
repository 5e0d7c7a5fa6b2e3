import { Directory, File, Paths } from 'expo-file-system';
import { NativeSupport } from '../../modules/native-support';
import { removeTrailingSlash } from '../domain/files/uris';
import type { FileStorage } from '../services/fileStorage';

export const fileStorage: FileStorage = {
  documentsDirectoryUri: removeTrailingSlash(Paths.document.uri),
  temporaryDirectoryUri: `${removeTrailingSlash(Paths.cache.uri)}/temporary`,

  createDirectory: async (uri) => new Directory(uri).create({ intermediates: true, idempotent: true }),

  async listDirectory(uri) {
    const directory = new Directory(uri);
    if (!directory.exists) return [];
    return directory.list().map((entry) => ({
      name: entry.name,
      uri: removeTrailingSlash(entry.uri),
      isDirectory: entry instanceof Directory,
    }));
  },

  deletePath: (uri) => NativeSupport.deletePath(uri),
  copyFile: async (sourceUri, destinationUri) =>
    new File(sourceUri).copy(new File(destinationUri), { overwrite: true }),
  moveFile: async (sourceUri, destinationUri) =>
    new File(sourceUri).move(new File(destinationUri), { overwrite: true }),
  writeFile: async (uri, content) =>
    new File(uri).write(typeof content === 'string' ? new TextEncoder().encode(content) : content),
  readFile: async (uri) => new File(uri).bytes(),

  async getSizeBytes(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },

  computeSha256: (uri) => NativeSupport.computeSha256(uri),
  getFreeBytes: () => NativeSupport.getAvailableBytes(),
};
