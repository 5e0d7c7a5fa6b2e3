import { Paths } from 'expo-file-system';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import NativeScanner from 'react-native-document-scanner-plugin';
import type { DocumentScanner } from '../services/documentScanner';

// The plugin writes each page to the documents root and never removes it. The name holds the page index and the time.
const PAGE_FILE_PATTERN = /^DOCUMENT_SCAN_(\d+)_(.+)\.jpg$/;

export const documentScanner: DocumentScanner = {
  async scanDocument() {
    // The plugin has no permission API of its own.
    const permission = await requestCameraPermissionsAsync();
    if (!permission.granted) return { status: 'denied' };
    const { scannedImages = [] } = await NativeScanner.scanDocument({ croppedImageQuality: 90 });
    return scannedImages.length > 0 ? { status: 'scanned', pageUris: scannedImages } : { status: 'cancelled' };
  },

  async listLeftoverPages() {
    return Paths.document.list().flatMap(({ name, uri }) => {
      const [, pageIndex, timestamp] = PAGE_FILE_PATTERN.exec(name) ?? [];
      return timestamp === undefined ? [] : [{ uri, pageIndex: Number(pageIndex), timestamp }];
    });
  },
};
