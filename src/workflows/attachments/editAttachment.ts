import { listCaptureAttachments } from '../../database/attachmentRepository';
import { insertPendingFiles, listAttachmentFiles } from '../../database/pendingFileRepository';
import { markRecordDeleted, purgeRecords, writeRecord } from '../../database/recordStore';
import { runWriteTransaction, type WriteServices, type WriteTransaction } from '../../database/writeTransaction';
import type { Services } from '../../services/services';
import type { AccessServices } from '../businesses/businessAccess';
import { THUMBNAIL_BOUNDS } from '../capture/convertFile';
import { runFileTransaction } from '../files/pendingFiles';
import { getStoredFileUri } from '../files/storedFiles';
import type { UndoableResult } from '../records/undoChanges';
import { loadEditableAttachment } from './attachmentAccess';
import { buildFilePath, buildThumbnailPath, locateAttachmentFile, measureFile } from './attachmentFiles';

/** A proposal covers every page of its capture, so a change to the set of pages outdates it. */
async function markCaptureUnread(transaction: WriteTransaction, captureId: string): Promise<void> {
  for (const page of await listCaptureAttachments(transaction.database, captureId)) {
    if (page.proposal) await writeRecord(transaction, 'attachment', { ...page, proposal: null });
  }
}

/** Moves one attachment to Recently Deleted. */
export function deleteAttachment(services: WriteServices & AccessServices, id: string): Promise<UndoableResult> {
  return runWriteTransaction(services, async (transaction) => {
    const attachment = await loadEditableAttachment(transaction.database, services.unlockedBusinessIds, id);
    await markRecordDeleted(transaction, 'attachment', attachment);
    if (attachment.itemId === null) await markCaptureUnread(transaction, attachment.captureId);
    return { message: 'Moved to Recently Deleted', changes: transaction.changes };
  });
}

/** Turns an image clockwise. A stored file never changes, so a new attachment replaces the one with `originalId`. */
export async function rotateAttachment(
  services: WriteServices & AccessServices & Pick<Services, 'fileStorage' | 'imageProcessor'>,
  originalId: string,
): Promise<void> {
  const { fileStorage, imageProcessor, unlockedBusinessIds } = services;
  const original = await loadEditableAttachment(services.database, unlockedBusinessIds, originalId);
  const originalUri = await locateAttachmentFile(services, original);
  const id = services.idGenerator.generateId();
  const paths = { filePath: buildFilePath(id, 'jpg'), thumbnailPath: buildThumbnailPath(id) };
  const fileUri = getStoredFileUri(fileStorage, paths.filePath);

  await runFileTransaction(services, async () => {
    await insertPendingFiles(services.database, listAttachmentFiles({ id, ...paths }));
    await fileStorage.moveFile(await imageProcessor.rotateClockwise(originalUri), fileUri);
    const thumbnail = await imageProcessor.convertToJpeg(fileUri, THUMBNAIL_BOUNDS);
    await fileStorage.moveFile(thumbnail.uri, getStoredFileUri(fileStorage, paths.thumbnailPath));
    const measurements = await measureFile(fileStorage, fileUri);

    await runWriteTransaction(services, async (transaction) => {
      // OCR or a save may have changed the record while the image was encoded.
      const current = await loadEditableAttachment(transaction.database, unlockedBusinessIds, originalId);
      // Attachments are ordered by createdAt, so the replacement is created with that of the original.
      const backdatedTransaction = { ...transaction, nowMs: current.createdAt };
      await writeRecord(backdatedTransaction, 'attachment', { ...current, id, ...paths, ...measurements });
      await purgeRecords(transaction, 'attachment', [current]);
      await insertPendingFiles(transaction.database, listAttachmentFiles(current));
    });
  });
}
