import { unzipSync, type Zippable, zipSync } from 'fflate';
import type { FileStorage } from '../../src/services/fileStorage';
import type { ZipArchiver, ZipEntry } from '../../src/services/zipArchiver';
import { createParentDirectory } from './fileTree';

export function createFakeZipArchiver(fileStorage: FileStorage): ZipArchiver {
  async function readTree(directoryUri: string, signal?: AbortSignal): Promise<Zippable> {
    const tree: Zippable = {};
    for (const { name, uri, isDirectory } of await fileStorage.listDirectory(directoryUri)) {
      if (signal?.aborted) throw new Error('zipDirectory was cancelled through signal');
      tree[name] = isDirectory ? await readTree(uri, signal) : await fileStorage.readFile(uri);
    }
    return tree;
  }

  return {
    async zipDirectory(directoryUri, zipUri, { signal, onProgress } = {}) {
      await fileStorage.writeFile(zipUri, zipSync(await readTree(directoryUri, signal), { level: 1 }));
      onProgress?.(1);
    },

    async listEntries(zipUri) {
      const entries: ZipEntry[] = [];
      unzipSync(await fileStorage.readFile(zipUri), {
        filter({ name, originalSize }) {
          entries.push({ path: name, sizeBytes: originalSize, isDirectory: name.endsWith('/') });
          return false;
        },
      });
      return entries;
    },

    async extractArchive(zipUri, directoryUri, { onProgress } = {}) {
      const files = unzipSync(await fileStorage.readFile(zipUri), { filter: ({ name }) => !name.endsWith('/') });
      for (const [path, bytes] of Object.entries(files)) {
        const uri = `${directoryUri}/${path.split('/').map(encodeURIComponent).join('/')}`;
        await createParentDirectory(fileStorage, uri);
        await fileStorage.writeFile(uri, bytes);
      }
      onProgress?.(1);
    },
  };
}
