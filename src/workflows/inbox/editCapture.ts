import { listCaptureAttachments } from '../../database/attachmentRepository';
import { markRecordDeleted, writeRecord } from '../../database/recordStore';
import type { Database } from '../../database/schema';
import { runWriteTransaction, type WriteServices } from '../../database/writeTransaction';
import type { Attachment } from '../../domain/attachments/attachment';
import type { UndoableResult } from '../records/undoChanges';

async function listUnfiledPages(database: Database, captureId: string): Promise<Attachment[]> {
  return (await listCaptureAttachments(database, captureId)).filter((page) => page.itemId === null);
}

/** Moves every page of a capture in the Inbox to Recently Deleted. */
export function deleteCapture(services: WriteServices, captureId: string): Promise<UndoableResult> {
  return runWriteTransaction(services, async (transaction) => {
    for (const page of await listUnfiledPages(transaction.database, captureId)) {
      await markRecordDeleted(transaction, 'attachment', page);
    }
    return { message: 'Moved to Recently Deleted', changes: transaction.changes };
  });
}

/** Makes each page of a capture in the Inbox an unread capture of its own. The first page keeps `captureId`. */
export function separateCapturePages(services: WriteServices, captureId: string): Promise<void> {
  return runWriteTransaction(services, async (transaction) => {
    for (const [index, page] of (await listUnfiledPages(transaction.database, captureId)).entries()) {
      await writeRecord(transaction, 'attachment', {
        ...page,
        captureId: index === 0 ? captureId : services.idGenerator.generateId(),
        pageIndex: 0,
        recognizedText: null,
        proposal: null,
      });
    }
  });
}
