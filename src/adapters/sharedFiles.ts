import { Directory, File, Paths } from 'expo-file-system';
import { clearSharedPayloads } from 'expo-sharing';
import type { SharedFiles } from '../services/sharedFiles';

// A second share replaces the list that getSharedPayloads() returns but keeps the files, so the directory is read
// instead. Its layout, <uuid>/<file name>, is private to expo-sharing, and a test compares it with the installed source.
const SHARE_DIRECTORY_PATH = 'Library/Caches/expo-sharing';
const SIZE_CHECK_INTERVAL_MS = 300;

function readSizesByUri(): Map<string, number> {
  const files = Object.values(Paths.appleSharedContainers)
    .map((container) => new Directory(container, SHARE_DIRECTORY_PATH))
    .flatMap((directory) => (directory.exists ? directory.list() : []))
    .flatMap((entry) => (entry instanceof Directory ? entry.list() : []))
    .filter((entry) => entry instanceof File);
  return new Map(files.map((file) => [file.uri, file.size]));
}

export const sharedFiles: SharedFiles = {
  async listFileUris() {
    const earlierSizes = readSizesByUri();
    if (earlierSizes.size === 0) return [];
    await new Promise((resolve) => setTimeout(resolve, SIZE_CHECK_INTERVAL_MS));
    return [...readSizesByUri()].filter(([uri, size]) => earlierSizes.get(uri) === size).map(([uri]) => uri);
  },

  async clearIfEmpty() {
    // clearSharedPayloads() also deletes every shared file.
    if (readSizesByUri().size === 0) clearSharedPayloads();
  },
};
