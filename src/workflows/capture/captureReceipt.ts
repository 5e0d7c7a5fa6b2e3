import { listAttachmentsWithSourceHash } from '../../database/attachmentRepository';
import { groupPagesByScan, type ScannedPage } from '../../domain/capture/scannedPages';
import { runExclusively } from '../../domain/concurrency/runExclusively';
import { PermissionDeniedError } from '../../domain/errors/userFacingError';
import type { DocumentScanner } from '../../services/documentScanner';
import type { Services } from '../../services/services';
import type { SourceFile } from './convertFile';
import { importFiles, type ImportOptions, type ImportResult } from './importFiles';
import { type CaptureServices, storeCapture } from './storeCapture';

type ScanServices = CaptureServices & Pick<Services, 'documentScanner'>;

type ScanOptions = Pick<ImportOptions, 'onProgress'> & {
  /** Called for a scan of several pages. Without it, they are one receipt. */
  shouldSeparatePages?(pageCount: number): Promise<boolean>;
};

/**
 * Opens the camera and passes the page files to `handlePages`, or an empty list when the owner cancels.
 * `recoverScannedPages` waits for `handlePages`, so it never takes these pages for leftovers.
 */
export function scanPages<Result>(
  documentScanner: DocumentScanner,
  handlePages: (pageUris: string[]) => Promise<Result>,
): Promise<Result> {
  return runExclusively(documentScanner, async () => {
    const result = await documentScanner.scanDocument();
    if (result.status === 'denied') {
      throw new PermissionDeniedError('Camera access is off. Turn it on in Settings, or type the details instead.');
    }
    return handlePages(result.status === 'scanned' ? result.pageUris : []);
  });
}

export function scanReceipts(services: ScanServices, options: ScanOptions = {}): Promise<ImportResult> {
  return scanPages(services.documentScanner, async (pageUris) => {
    const sources = pageUris.map((uri): SourceFile => ({ origin: 'scanner', uri }));
    if (sources.length > 1 && (await options.shouldSeparatePages?.(sources.length))) {
      return importFiles(services, sources, { onProgress: options.onProgress });
    }
    const captureIds = sources.length > 0 ? [await storeCapture(services, sources)] : [];
    return { captureIds, statements: [], failures: [] };
  });
}

async function recoverScan(services: ScanServices, pages: ScannedPage[]): Promise<void> {
  const { database, fileStorage } = services;
  const sources: SourceFile[] = [];
  for (const { uri } of pages) {
    try {
      const storedCopies = await listAttachmentsWithSourceHash(database, await fileStorage.computeSha256(uri));
      if (storedCopies.length === 0) sources.push({ origin: 'scanner', uri });
      else await fileStorage.deletePath(uri);
    } catch (error) {
      console.warn(`Skipped the leftover page at ${uri}`, error);
    }
  }
  if (sources.length > 0) await storeCapture(services, sources);
}

/** Stores the pages that a crash or a full disk left with the scanner, as one capture for each scan. */
export function recoverScannedPages(services: ScanServices): Promise<void> {
  return runExclusively(services.documentScanner, async () => {
    for (const pages of groupPagesByScan(await services.documentScanner.listLeftoverPages())) {
      await recoverScan(services, pages).catch(console.warn);
    }
  });
}
