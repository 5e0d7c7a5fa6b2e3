import { BEST_SPEED, subscribe, zip } from 'react-native-zip-archive';
import type { ZipArchiver } from '../services/zipArchiver';

// The library strips the scheme but does not percent-decode.
function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

export const zipArchiver: ZipArchiver = {
  async zipDirectory(directoryUri, zipUri, { signal, onProgress } = {}) {
    const subscription = subscribe(({ progress }) => onProgress?.(progress));
    try {
      // Only the array form checks for cancellation between files. The entries are the same.
      await zip([convertUriToPath(directoryUri)], convertUriToPath(zipUri), { compressionLevel: BEST_SPEED, signal });
    } finally {
      subscription.remove();
    }
  },
};
