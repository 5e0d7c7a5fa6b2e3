import { listCaptureAttachments } from '../../database/attachmentRepository';
import { findRecord, writeRecord } from '../../database/recordStore';
import { runWriteTransaction, type WriteServices, type WriteTransaction } from '../../database/writeTransaction';
import { getItemBusinessIds, type ItemFields } from '../../domain/items/item';
import { type AccessServices, assertBusinessesUnlocked } from '../businesses/businessAccess';
import { describeDestination } from '../records/describeDestination';
import type { UndoableResult } from '../records/undoChanges';

async function attachCapture(transaction: WriteTransaction, captureId: string, itemId: string): Promise<void> {
  for (const attachment of await listCaptureAttachments(transaction.database, captureId)) {
    if (attachment.itemId === null) await writeRecord(transaction, 'attachment', { ...attachment, itemId });
  }
}

/**
 * Creates or edits an item, and moves the captures `captureIds` from the Inbox to it. The editor allocates `fields.id`
 * when it opens, so saving twice stores one item.
 */
export function saveItem(
  services: WriteServices & AccessServices,
  fields: ItemFields,
  captureIds: string[] = [],
): Promise<UndoableResult> {
  return runWriteTransaction(services, async (transaction) => {
    const { database, changes } = transaction;
    const previous = await findRecord(database, 'item', fields.id);
    const businessIds = [fields, previous ?? fields].flatMap(getItemBusinessIds);
    await assertBusinessesUnlocked(database, services.unlockedBusinessIds, businessIds);

    const item = await writeRecord(transaction, 'item', fields);
    for (const captureId of captureIds) await attachCapture(transaction, captureId, item.id);
    return {
      message: `Saved to ${await describeDestination(database, item.allocations[0].businessId, item.date)}`,
      changes,
    };
  });
}
