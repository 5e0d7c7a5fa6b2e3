import { getFileName } from '../../src/domain/files/uris';
import type { CloudContainer, UploadStatus } from '../../src/services/cloudContainer';
import type { FileStorage } from '../../src/services/fileStorage';
import { createFakeCloudContainer } from './cloudContainer';
import { createParentDirectory } from './fileTree';

type ContainerFaults = {
  accountToken?: string | null;
  /** When set, uploads and deletions wait for `deliverChanges`, and a waiting upload is listed with this status. */
  delayedUploadStatus?: Exclude<UploadStatus, 'uploaded'>;
  /** Asked before each operation, which rejects on true. */
  isFailing?(): boolean;
  isHidden?(path: string): boolean;
  isDownloadPending?(path: string): boolean;
  isTruncated?(path: string): boolean;
};

export type FaultyContainer = CloudContainer & {
  faults: ContainerFaults;
  /** Applies the delayed uploads and deletions that `isSelected` accepts. Selecting only some reorders them. */
  deliverChanges(isSelected?: (path: string) => boolean): Promise<void>;
};

/** One phone's view of the container in `directoryUri`. It works like the plain fake until `faults` is set. */
export function createFaultyContainer(fileStorage: FileStorage, directoryUri: string): FaultyContainer {
  const shared = createFakeCloudContainer(fileStorage, directoryUri);
  /** Null is a deletion. */
  const delayedChanges = new Map<string, Uint8Array | null>();

  function throwIfFailing(operationName: string): void {
    if (container.faults.isFailing?.()) throw new Error(`${operationName} failed through faults.isFailing`);
  }

  async function applyChange(path: string, bytes: Uint8Array | null): Promise<void> {
    delayedChanges.set(path, bytes);
    if (!container.faults.delayedUploadStatus) await container.deliverChanges((delayedPath) => delayedPath === path);
  }

  const container: FaultyContainer = {
    faults: {},
    async getAccountToken() {
      const { accountToken } = container.faults;
      return accountToken === undefined ? shared.getAccountToken() : accountToken;
    },
    async listFiles(namePrefixes) {
      throwIfFailing('listFiles');
      const { isHidden, delayedUploadStatus = 'uploading' } = container.faults;
      const sharedFiles = await shared.listFiles(namePrefixes);
      const delayedFiles = [...delayedChanges]
        .filter(([path, bytes]) => bytes && namePrefixes.some((prefix) => getFileName(path).startsWith(prefix)))
        .map(([path]) => ({ path, uploadStatus: delayedUploadStatus }));
      return [...sharedFiles.filter(({ path }) => !delayedChanges.has(path) && !isHidden?.(path)), ...delayedFiles];
    },
    async uploadFile(sourceUri, path) {
      throwIfFailing('uploadFile');
      await applyChange(path, await fileStorage.readFile(sourceUri));
    },
    async downloadFile(path, destinationUri) {
      throwIfFailing('downloadFile');
      if (container.faults.isDownloadPending?.(path)) return false;
      const bytes = delayedChanges.get(path) ?? (await fileStorage.readFile(`${directoryUri}/${path}`));
      const isTruncated = container.faults.isTruncated?.(path);
      await fileStorage.writeFile(destinationUri, isTruncated ? bytes.subarray(0, bytes.length / 2) : bytes);
      return true;
    },
    async deleteFile(path) {
      throwIfFailing('deleteFile');
      await applyChange(path, null);
    },
    async deliverChanges(isSelected = () => true) {
      for (const [path, bytes] of [...delayedChanges].filter(([path]) => isSelected(path))) {
        const uri = `${directoryUri}/${path}`;
        delayedChanges.delete(path);
        await createParentDirectory(fileStorage, uri);
        await (bytes ? fileStorage.writeFile(uri, bytes) : fileStorage.deletePath(uri));
      }
    },
  };
  return container;
}
