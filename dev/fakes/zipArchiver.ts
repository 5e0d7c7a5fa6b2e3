import { type Zippable, zipSync } from 'fflate';
import type { FileStorage } from '../../src/services/fileStorage';
import type { ZipArchiver } from '../../src/services/zipArchiver';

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
  };
}
