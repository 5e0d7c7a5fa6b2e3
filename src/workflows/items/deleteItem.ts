import { listAllRefunds, listLiveRefunds } from '../../database/itemRepository';
import { findLiveRecord, findRecord, markRecordDeleted, writeRecord } from '../../database/recordStore';
import type { WriteTransaction } from '../../database/writeTransaction';
import { reapportionRefunds } from './refundRules';
import { writeItem } from './writeItem';

/** Deletes a live item, and a purchase's refunds with it. The caller checks the lock with `assertChangesUnlocked`. */
export async function markItemDeleted(transaction: WriteTransaction, itemId: string): Promise<void> {
  const item = await findLiveRecord(transaction.database, 'item', itemId);
  if (item === null) return;
  for (const record of [item, ...(await listLiveRefunds(transaction.database, itemId))]) {
    await markRecordDeleted(transaction, 'item', record);
  }
  if (item.linkedPurchaseId) await reapportionRefunds(transaction, item.linkedPurchaseId);
}

/**
 * Restores a deleted item. A purchase returns with the refunds that were deleted with it, which share its `deletedAt`,
 * and a refund returns with its purchase. Throws if a refund no longer fits. The caller checks the lock.
 */
export async function markItemRestored(transaction: WriteTransaction, itemId: string): Promise<void> {
  const { database } = transaction;
  const item = await findRecord(database, 'item', itemId);
  if (item === null || item.deletedAt === null) return;

  const purchase = item.linkedPurchaseId === null ? null : await findRecord(database, 'item', item.linkedPurchaseId);
  const linkedPurchaseId = purchase?.kind === 'expense' ? purchase.id : null;
  if (linkedPurchaseId) await markItemRestored(transaction, linkedPurchaseId);
  await writeItem(transaction, { ...item, linkedPurchaseId });

  for (const refund of await listAllRefunds(database, itemId)) {
    if (refund.deletedAt === item.deletedAt) await writeRecord(transaction, 'item', { ...refund, deletedAt: null });
  }
  await reapportionRefunds(transaction, itemId);
}
