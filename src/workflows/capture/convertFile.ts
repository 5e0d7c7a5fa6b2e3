import type { Attachment } from '../../domain/attachments/attachment';
import { getDeclaredFileType, getFileExtension } from '../../domain/attachments/fileTypes';
import { isDiskFullError } from '../../domain/errors/userFacingError';
import type { ImageBounds, ImageFile } from '../../services/imageProcessor';
import type { Services } from '../../services/services';

export type ConversionServices = Pick<Services, 'fileStorage' | 'imageProcessor' | 'pdfRenderer'>;

/** A file that a device service handed over. The app owns it, and deletes it once it is stored. */
export type SourceFile =
  | { origin: 'scanner' | 'photoLibrary' | 'file'; uri: string }
  | { origin: 'recorder'; uri: string; durationMs: number };

/** The temporary files to store for one attachment. `fileUri` is the source itself when that is kept unchanged. */
export type ConvertedFile = Pick<Attachment, 'type' | 'problem'> & {
  fileUri: string;
  extension: string;
  thumbnailUri: string | null;
};

export const THUMBNAIL_BOUNDS: ImageBounds = { maxWidth: 176, maxHeight: 880 };

// The short side limits legibility. A scan is cropped to the paper, while a receipt fills only part of a photo.
const SCAN_SHORT_SIDE_PIXELS = 1_600;
const PHOTO_SHORT_SIDE_PIXELS = 2_400;
const LONG_SIDE_PIXELS = 12_000;

function getReceiptBounds({ width, height }: ImageFile, shortSidePixels: number): ImageBounds {
  return width > height
    ? { maxWidth: LONG_SIDE_PIXELS, maxHeight: shortSidePixels }
    : { maxWidth: shortSidePixels, maxHeight: LONG_SIDE_PIXELS };
}

/** Returns null when `source` is not a decodable image. */
async function convertImage({ imageProcessor }: ConversionServices, source: SourceFile): Promise<ConvertedFile | null> {
  // The thumbnail comes first: it gives the orientation, and keeps an undecodable file away from compressScan.
  const thumbnail = await imageProcessor.convertToJpeg(source.uri, THUMBNAIL_BOUNDS).catch((error: unknown) => {
    if (isDiskFullError(error)) throw error;
    return null;
  });
  if (thumbnail === null) return null;

  const fileUri =
    source.origin === 'scanner'
      ? await imageProcessor.compressScan(source.uri, getReceiptBounds(thumbnail, SCAN_SHORT_SIDE_PIXELS))
      : (await imageProcessor.convertToJpeg(source.uri, getReceiptBounds(thumbnail, PHOTO_SHORT_SIDE_PIXELS))).uri;
  return { type: 'image', problem: null, fileUri, extension: 'jpg', thumbnailUri: thumbnail.uri };
}

/** Returns null when `pdfUri` is not a PDF that PDFKit can open. */
async function convertPdf(
  { pdfRenderer }: ConversionServices,
  pdfUri: string,
  outputDirectoryUri: string,
): Promise<ConvertedFile | null> {
  const outputUri = `${outputDirectoryUri}/thumbnail.jpg`;
  const { status } = await pdfRenderer.renderPage({ pdfUri, pageIndex: 0, bounds: THUMBNAIL_BOUNDS, outputUri });
  if (status === 'damaged') return null;
  const pdf = { type: 'pdf', fileUri: pdfUri, extension: 'pdf' } as const;
  return status === 'rendered'
    ? { ...pdf, problem: null, thumbnailUri: outputUri }
    : { ...pdf, problem: 'passwordProtected', thumbnailUri: null };
}

function keepUnchanged({ uri }: SourceFile, type: Attachment['type'], problem: Attachment['problem']): ConvertedFile {
  return { type, problem, fileUri: uri, extension: getFileExtension(uri) ?? 'bin', thumbnailUri: null };
}

/** Identifies an image or a PDF by its content, because a download often has the wrong extension or none. */
export async function convertFile(
  services: ConversionServices,
  source: SourceFile,
  outputDirectoryUri: string,
): Promise<ConvertedFile> {
  if ((await services.fileStorage.getSizeBytes(source.uri)) === 0) return keepUnchanged(source, 'other', 'empty');
  const declaredType = getDeclaredFileType(source.uri);
  if (declaredType === 'audio') return keepUnchanged(source, 'audio', null);

  // A fax or an office scanner puts several pages in one TIFF, of which a JPEG would keep only the first.
  if (source.origin === 'file' && /\.tiff?$/i.test(source.uri)) return keepUnchanged(source, 'other', 'unknownType');

  const pdf = source.origin === 'file' ? await convertPdf(services, source.uri, outputDirectoryUri) : null;
  return (
    pdf ??
    (await convertImage(services, source)) ??
    keepUnchanged(source, 'other', declaredType === 'image' || declaredType === 'pdf' ? 'damaged' : 'unknownType')
  );
}
