import { Paths } from 'expo-file-system';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import NativeScanner from 'react-native-document-scanner-plugin';
import type { DocumentScanner } from '../services/documentScanner';

// The plugin writes each page to the documents root under this prefix, and never removes it.
const PAGE_FILE_PREFIX = 'DOCUMENT_SCAN_';

export const documentScanner: DocumentScanner = {
  async scanDocument() {
    // The plugin has no permission API of its own.
    const permission = await requestCameraPermissionsAsync();
    if (!permission.granted) return { status: 'denied' };
    const { scannedImages = [] } = await NativeScanner.scanDocument({ croppedImageQuality: 90 });
    return scannedImages.length > 0 ? { status: 'scanned', pageUris: scannedImages } : { status: 'cancelled' };
  },

  async listLeftoverPageUris() {
    return Paths.document
      .list()
      .filter((entry) => entry.name.startsWith(PAGE_FILE_PREFIX))
      .map((entry) => entry.uri);
  },
};
