import { type WritableFields, writeRecord } from '../../database/recordStore';
import { runWriteTransaction, type WriteServices } from '../../database/writeTransaction';
import { ATTACHMENTS_DIRECTORY } from '../../domain/attachments/attachment';
import { getFileName } from '../../domain/files/uris';
import { buildFilePath, buildThumbnailPath, discardAttachmentFiles, measureFile } from '../attachments/attachmentFiles';
import { getStoredFileUri, runInTemporaryDirectory } from '../files/storedFiles';
import { type ConversionServices, type ConvertedFile, convertFile, type SourceFile } from './convertFile';

export type CaptureServices = WriteServices & ConversionServices;

type PageFields = Omit<WritableFields<'attachment'>, 'captureId' | 'pageIndex'>;

/** Puts the files of `converted` in durable storage, and leaves `source` where it is. */
async function writePageFiles(
  { fileStorage, idGenerator }: CaptureServices,
  source: SourceFile,
  converted: ConvertedFile,
): Promise<PageFields> {
  const id = idGenerator.generateId();
  const page: PageFields = {
    id,
    itemId: null,
    type: converted.type,
    fileName: source.origin === 'file' ? getFileName(source.uri) : null,
    problem: converted.problem,
    durationMs: source.origin === 'recorder' ? source.durationMs : null,
    filePath: buildFilePath(id, converted.extension),
    thumbnailPath: converted.thumbnailUri === null ? null : buildThumbnailPath(id),
    ...(await measureFile(fileStorage, converted.fileUri)),
    sourceSha256: await fileStorage.computeSha256(source.uri),
    recognizedText: null,
    proposal: null,
  };

  try {
    await fileStorage.createDirectory(getStoredFileUri(fileStorage, ATTACHMENTS_DIRECTORY));
    const fileUri = getStoredFileUri(fileStorage, page.filePath);
    if (converted.fileUri === source.uri) await fileStorage.copyFile(source.uri, fileUri);
    else await fileStorage.moveFile(converted.fileUri, fileUri);
    if (converted.thumbnailUri !== null) {
      await fileStorage.moveFile(converted.thumbnailUri, getStoredFileUri(fileStorage, buildThumbnailPath(id)));
    }
    return page;
  } catch (error) {
    await discardAttachmentFiles(fileStorage, page);
    throw error;
  }
}

/**
 * Stores `sources` in the Inbox as the pages of one capture, all or none, and returns its `captureId`. The files are
 * durable before the rows are committed, and `sources` are deleted last.
 */
export async function storeCapture(services: CaptureServices, sources: SourceFile[]): Promise<string> {
  const { fileStorage, idGenerator } = services;
  const captureId = idGenerator.generateId();
  const pages: PageFields[] = [];
  try {
    for (const source of sources) {
      await runInTemporaryDirectory(services, async (directoryUri) => {
        pages.push(await writePageFiles(services, source, await convertFile(services, source, directoryUri)));
      });
    }
    await runWriteTransaction(services, async (transaction) => {
      for (const [pageIndex, page] of pages.entries()) {
        await writeRecord(transaction, 'attachment', { ...page, captureId, pageIndex });
      }
    });
  } catch (error) {
    for (const page of pages) await discardAttachmentFiles(fileStorage, page);
    throw error;
  }
  for (const { uri } of sources) await fileStorage.deletePath(uri).catch(console.warn);
  return captureId;
}
