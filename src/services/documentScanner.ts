import type { ScannedPage } from '../domain/capture/scannedPages';

type ScanResult = { status: 'scanned'; pageUris: string[] } | { status: 'cancelled' } | { status: 'denied' };

export type DocumentScanner = {
  /** The caller deletes each page file once it is stored. */
  scanDocument(): Promise<ScanResult>;
  /** Lists the page files of earlier scans that no caller has deleted. */
  listLeftoverPages(): Promise<ScannedPage[]>;
};
