import { writeRecord } from '../../database/recordStore';
import { runWriteTransaction, type WriteServices } from '../../database/writeTransaction';
import { type Attachment, ATTACHMENTS_DIRECTORY } from '../../domain/attachments/attachment';
import { isDiskFullError, UserFacingError } from '../../domain/errors/userFacingError';
import type { ImageBounds, ImageProcessor } from '../../services/imageProcessor';
import type { Services } from '../../services/services';
import { getStoredFileUri } from '../files/storedFiles';

export type StoreImageServices = WriteServices & Pick<Services, 'fileStorage' | 'imageProcessor'>;

type SourceImage = Pick<Attachment, 'captureId' | 'pageIndex'> & { uri: string; isScannerPage: boolean };

// Width limits legibility, so a long receipt may be far taller than it is wide.
const RECEIPT_BOUNDS: ImageBounds = { maxWidth: 1_600, maxHeight: 12_000 };
const THUMBNAIL_BOUNDS: ImageBounds = { maxWidth: 176, maxHeight: 880 };

async function encodeReceipt(imageProcessor: ImageProcessor, { uri, isScannerPage }: SourceImage): Promise<string> {
  if (isScannerPage) return imageProcessor.compressScan(uri, RECEIPT_BOUNDS);
  try {
    return (await imageProcessor.convertToJpeg(uri, RECEIPT_BOUNDS)).uri;
  } catch (error) {
    if (isDiskFullError(error)) throw error;
    throw new UserFacingError('That picture is damaged or isn’t an image. The original is untouched.', {
      cause: error,
    });
  }
}

/** Stores `source` in the Inbox. The files are durable before the row is committed, and `source` is deleted last. */
export async function storeImage(services: StoreImageServices, source: SourceImage): Promise<Attachment> {
  const { fileStorage, imageProcessor } = services;
  const id = services.idGenerator.generateId();
  const filePath = `${ATTACHMENTS_DIRECTORY}/${id}.jpg`;
  const thumbnailPath = `${ATTACHMENTS_DIRECTORY}/${id}-thumbnail.jpg`;
  const fileUri = getStoredFileUri(fileStorage, filePath);

  await fileStorage.createDirectory(getStoredFileUri(fileStorage, ATTACHMENTS_DIRECTORY));
  const encodedUri = await encodeReceipt(imageProcessor, source);
  if (encodedUri === source.uri) await fileStorage.copyFile(encodedUri, fileUri);
  else await fileStorage.moveFile(encodedUri, fileUri);
  const { uri: thumbnailUri } = await imageProcessor.convertToJpeg(fileUri, THUMBNAIL_BOUNDS);
  await fileStorage.moveFile(thumbnailUri, getStoredFileUri(fileStorage, thumbnailPath));

  const fields = {
    id,
    itemId: null,
    captureId: source.captureId,
    pageIndex: source.pageIndex,
    type: 'image',
    fileName: null,
    problem: null,
    durationMs: null,
    filePath,
    thumbnailPath,
    sizeBytes: (await fileStorage.getSizeBytes(fileUri)) ?? 0,
    sha256: await fileStorage.computeSha256(fileUri),
    sourceSha256: await fileStorage.computeSha256(source.uri),
    recognizedText: null,
    proposal: null,
  } as const;
  const attachment = await runWriteTransaction(services, (transaction) =>
    writeRecord(transaction, 'attachment', fields),
  );
  await fileStorage.deletePath(source.uri);
  return attachment;
}
