import { listAttachmentsWithSourceHash } from '../../database/attachmentRepository';
import { PermissionDeniedError } from '../../domain/errors/userFacingError';
import type { Services } from '../../services/services';
import { storeImage, type StoreImageServices } from './storeImage';

type ScanServices = StoreImageServices & Pick<Services, 'documentScanner'>;

async function storeCapture(services: StoreImageServices, uris: string[], isScannerPage: boolean): Promise<string> {
  const captureId = services.idGenerator.generateId();
  for (const [pageIndex, uri] of uris.entries()) {
    await storeImage(services, { uri, isScannerPage, captureId, pageIndex });
  }
  return captureId;
}

/** Returns the `captureId` of the stored pages, or null when the owner cancels. */
export async function scanReceipt(services: ScanServices): Promise<string | null> {
  const result = await services.documentScanner.scanDocument();
  if (result.status === 'denied') {
    throw new PermissionDeniedError('Camera access is off. Turn it on in Settings, or add the expense by hand.');
  }
  return result.status === 'scanned' ? storeCapture(services, result.pageUris, true) : null;
}

/** Returns the `captureId` of the stored photo, or null when the owner cancels. */
export async function pickReceiptPhoto(
  services: StoreImageServices & Pick<Services, 'photoPicker'>,
): Promise<string | null> {
  const uris = await services.photoPicker.pickPhotos();
  return uris.length > 0 ? storeCapture(services, uris, false) : null;
}

/** Stores the pages that a crash or a full disk left with the scanner. */
export async function recoverScannedPages(services: ScanServices): Promise<void> {
  const { database, documentScanner, fileStorage } = services;
  for (const uri of await documentScanner.listLeftoverPageUris()) {
    const stored = await listAttachmentsWithSourceHash(database, await fileStorage.computeSha256(uri));
    // A leftover page can be truncated, which the compressor does not survive, so it is treated as a photo.
    if (stored.length === 0) await storeCapture(services, [uri], false);
    else await fileStorage.deletePath(uri);
  }
}
