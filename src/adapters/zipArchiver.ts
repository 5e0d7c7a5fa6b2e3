import { BEST_SPEED, listContents, subscribe, unzip, zip } from 'react-native-zip-archive';
import type { ZipArchiver, ZipOptions } from '../services/zipArchiver';

// The library strips the scheme but does not percent-decode.
function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

async function runWithProgress(onProgress: ZipOptions['onProgress'], operation: () => Promise<unknown>): Promise<void> {
  const subscription = subscribe(({ progress }) => onProgress?.(progress));
  try {
    await operation();
  } finally {
    subscription.remove();
  }
}

export const zipArchiver: ZipArchiver = {
  // Only the array form checks for cancellation between files. The entries are the same.
  zipDirectory: (directoryUri, zipUri, { signal, onProgress } = {}) =>
    runWithProgress(onProgress, () =>
      zip([convertUriToPath(directoryUri)], convertUriToPath(zipUri), { compressionLevel: BEST_SPEED, signal }),
    ),

  async listEntries(zipUri) {
    const entries = await listContents(convertUriToPath(zipUri));
    return entries.map(({ path, size, isDirectory }) => ({ path, sizeBytes: size, isDirectory }));
  },

  extractArchive: (zipUri, directoryUri, { signal, onProgress } = {}) =>
    runWithProgress(onProgress, () => unzip(convertUriToPath(zipUri), convertUriToPath(directoryUri), { signal })),
};
