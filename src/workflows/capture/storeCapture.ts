import { insertPendingFiles, listAttachmentFiles } from '../../database/pendingFileRepository';
import { type WritableFields, writeRecord } from '../../database/recordStore';
import { runWriteTransaction, type WriteServices } from '../../database/writeTransaction';
import { ATTACHMENTS_DIRECTORY } from '../../domain/attachments/attachment';
import { getFileName } from '../../domain/files/uris';
import { buildFilePath, buildThumbnailPath, measureFile } from '../attachments/attachmentFiles';
import { runFileTransaction } from '../files/pendingFiles';
import { getStoredFileUri, runInTemporaryDirectory } from '../files/storedFiles';
import { type ConversionServices, convertFile, type SourceFile } from './convertFile';

export type CaptureServices = WriteServices & ConversionServices;

type StagedPage = Omit<WritableFields<'attachment'>, 'captureId' | 'pageIndex'>;

/** Writes the files of one attachment at their stored paths beneath `stagingUri`, and leaves `source` where it is. */
async function stagePage(services: CaptureServices, source: SourceFile, stagingUri: string): Promise<StagedPage> {
  const { fileStorage, idGenerator } = services;
  const { type, problem, fileUri, extension, thumbnailUri } = await convertFile(services, source, stagingUri);
  const id = idGenerator.generateId();
  const filePath = buildFilePath(id, extension);
  const thumbnailPath = buildThumbnailPath(id);
  const stagedFileUri = `${stagingUri}/${filePath}`;

  if (fileUri === source.uri) await fileStorage.copyFile(fileUri, stagedFileUri);
  else await fileStorage.moveFile(fileUri, stagedFileUri);
  if (thumbnailUri !== null) await fileStorage.moveFile(thumbnailUri, `${stagingUri}/${thumbnailPath}`);

  return {
    id,
    itemId: null,
    type,
    fileName: source.origin === 'file' ? getFileName(source.uri) : null,
    problem,
    durationMs: source.origin === 'recorder' ? source.durationMs : null,
    filePath,
    thumbnailPath: thumbnailUri === null ? null : thumbnailPath,
    ...(await measureFile(fileStorage, stagedFileUri)),
    sourceSha256: await fileStorage.computeSha256(source.uri),
    recognizedText: null,
    proposal: null,
  };
}

/** Moves the staged files to durable storage, then commits their rows. Returns the new `captureId`. */
function commitPages(services: CaptureServices, pages: StagedPage[], stagingUri: string): Promise<string> {
  const { database, fileStorage, idGenerator } = services;
  const captureId = idGenerator.generateId();
  const files = pages.flatMap(listAttachmentFiles);
  return runFileTransaction(services, async () => {
    await insertPendingFiles(database, files);
    await fileStorage.createDirectory(getStoredFileUri(fileStorage, ATTACHMENTS_DIRECTORY));
    for (const { path } of files) {
      await fileStorage.moveFile(`${stagingUri}/${path}`, getStoredFileUri(fileStorage, path));
    }
    await runWriteTransaction(services, async (transaction) => {
      for (const [pageIndex, page] of pages.entries()) {
        await writeRecord(transaction, 'attachment', { ...page, captureId, pageIndex });
      }
    });
    return captureId;
  });
}

/**
 * Stores `sources` in the Inbox as the pages of one capture, all or none, and returns its `captureId`. They are
 * converted in the temporary directory, which the launch after a crash empties, and are deleted after the commit.
 */
export function storeCapture(services: CaptureServices, sources: SourceFile[]): Promise<string> {
  return runInTemporaryDirectory(services, async (stagingUri) => {
    await services.fileStorage.createDirectory(`${stagingUri}/${ATTACHMENTS_DIRECTORY}`);
    const pages: StagedPage[] = [];
    for (const source of sources) pages.push(await stagePage(services, source, stagingUri));
    const captureId = await commitPages(services, pages, stagingUri);
    for (const { uri } of sources) await services.fileStorage.deletePath(uri).catch(console.warn);
    return captureId;
  });
}
