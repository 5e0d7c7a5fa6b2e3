import { createHash } from 'node:crypto';
import * as fs from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { FileStorage } from '../../src/services/fileStorage';

/** Stores real files under `rootDirectory`. The calls are synchronous, so they also complete under Jest's fake timers. */
export function createNodeFileStorage(rootDirectory: string): FileStorage {
  const rootUri = pathToFileURL(rootDirectory).href;
  return {
    documentsDirectoryUri: `${rootUri}/documents`,
    temporaryDirectoryUri: `${rootUri}/temporary`,
    createDirectory: async (uri) => void fs.mkdirSync(fileURLToPath(uri), { recursive: true }),
    async listDirectory(uri) {
      if (!fs.existsSync(fileURLToPath(uri))) return [];
      return fs.readdirSync(fileURLToPath(uri), { withFileTypes: true }).map((entry) => ({
        name: entry.name,
        uri: `${uri}/${encodeURIComponent(entry.name)}`,
        isDirectory: entry.isDirectory(),
      }));
    },
    deletePath: async (uri) => fs.rmSync(fileURLToPath(uri), { recursive: true, force: true }),
    copyFile: async (sourceUri, destinationUri) =>
      fs.copyFileSync(fileURLToPath(sourceUri), fileURLToPath(destinationUri)),
    moveFile: async (sourceUri, destinationUri) =>
      fs.renameSync(fileURLToPath(sourceUri), fileURLToPath(destinationUri)),
    writeFile: async (uri, content) => fs.writeFileSync(fileURLToPath(uri), content),
    readFile: async (uri) => new Uint8Array(fs.readFileSync(fileURLToPath(uri))),
    getSizeBytes: async (uri) => fs.statSync(fileURLToPath(uri), { throwIfNoEntry: false })?.size ?? null,
    computeSha256: async (uri) =>
      createHash('sha256')
        .update(fs.readFileSync(fileURLToPath(uri)))
        .digest('hex'),
    async getFreeBytes() {
      const { bavail, bsize } = fs.statfsSync(rootDirectory);
      return bavail * bsize;
    },
  };
}
