import { bytesToHex } from '@noble/hashes/utils.js';
import type { DirectoryEntry, FileStorage } from '../../src/services/fileStorage';

/** Resolves once public/file-worker.js answers this page's requests for stored files. */
export async function startFileWorker(): Promise<void> {
  const { serviceWorker } = navigator;
  await serviceWorker.register('/file-worker.js');
  const registration = await serviceWorker.ready;
  if (serviceWorker.controller) return;
  await new Promise((resolve) => {
    serviceWorker.addEventListener('controllerchange', resolve);
    registration.active?.postMessage('claim');
  });
}

function splitPath(uri: string): string[] {
  return new URL(uri).pathname.split('/').slice(2).map(decodeURIComponent);
}

// Each lookup is a round trip to the browser process, and would be repeated for every segment of every path.
const directoriesByPath = new Map<string, FileSystemDirectoryHandle>();

async function openDirectory(names: string[], create: boolean = false): Promise<FileSystemDirectoryHandle> {
  const path = names.join('/');
  const cachedDirectory = directoriesByPath.get(path);
  if (cachedDirectory) return cachedDirectory;
  let directory = await navigator.storage.getDirectory();
  for (const name of names) directory = await directory.getDirectoryHandle(name, { create });
  directoriesByPath.set(path, directory);
  return directory;
}

async function openParent(uri: string): Promise<{ parent: FileSystemDirectoryHandle; name: string }> {
  const names = splitPath(uri);
  return { parent: await openDirectory(names.slice(0, -1)), name: names.at(-1) ?? '' };
}

async function readBytes(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  const { parent, name } = await openParent(uri);
  const file = await (await parent.getFileHandle(name)).getFile();
  return new Uint8Array(await file.arrayBuffer());
}

async function writeFile(uri: string, content: string | Uint8Array): Promise<void> {
  const { parent, name } = await openParent(uri);
  const stream = await (await parent.getFileHandle(name, { create: true })).createWritable();
  await stream.write(content as FileSystemWriteChunkType);
  await stream.close();
}

function ignoreNotFound(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

async function deletePath(uri: string): Promise<void> {
  await openParent(uri)
    .then(({ parent, name }) => parent.removeEntry(name, { recursive: true }))
    .catch(ignoreNotFound);
  const deletedPath = splitPath(uri).join('/');
  for (const path of directoriesByPath.keys()) if (path.startsWith(deletedPath)) directoriesByPath.delete(path);
}

async function listDirectory(uri: string): Promise<DirectoryEntry[]> {
  const directory = await openDirectory(splitPath(uri)).catch(ignoreNotFound);
  return Array.fromAsync(directory?.values() ?? [], ({ name, kind }) => ({
    name,
    uri: `${uri}/${encodeURIComponent(name)}`,
    isDirectory: kind === 'directory',
  }));
}

/** Deletes the files and the database of `storageName`, before either is opened. */
export async function deleteBrowserStorage(storageName: string): Promise<void> {
  const rootDirectory = await navigator.storage.getDirectory();
  // SQLite's pool VFS keeps its files in a directory with its own name after a period.
  for (const name of [storageName, `.${storageName}`]) {
    await rootDirectory.removeEntry(name, { recursive: true }).catch(ignoreNotFound);
  }
}

/** Stores files in the browser's origin-private file system. */
export function createBrowserFileStorage(storageName: string): FileStorage {
  const rootUri = `${location.origin}/files/${storageName}`;
  return {
    documentsDirectoryUri: `${rootUri}/documents`,
    temporaryDirectoryUri: `${rootUri}/temporary`,
    createDirectory: async (uri) => void (await openDirectory(splitPath(uri), true)),
    listDirectory,
    deletePath,
    copyFile: async (sourceUri, destinationUri) => writeFile(destinationUri, await readBytes(sourceUri)),
    async moveFile(sourceUri, destinationUri) {
      await writeFile(destinationUri, await readBytes(sourceUri));
      await deletePath(sourceUri);
    },
    writeFile,
    readFile: readBytes,
    getSizeBytes: (uri) => readBytes(uri).then((bytes) => bytes.length, ignoreNotFound),
    computeSha256: async (uri) =>
      bytesToHex(new Uint8Array(await crypto.subtle.digest('SHA-256', await readBytes(uri)))),
    async getFreeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
