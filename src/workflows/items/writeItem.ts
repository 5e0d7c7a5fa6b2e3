import { findLiveRecord, writeRecord } from '../../database/recordStore';
import type { WriteTransaction } from '../../database/writeTransaction';
import type { Item, ItemFields } from '../../domain/items/item';
import { apportionRefund } from '../../domain/items/refunds';
import { assertPurchaseCoversRefunds, assertRefundFits, reapportionRefunds } from './refundRules';

/**
 * Creates, edits or restores an item under the refund rules. Every edit of an item goes through it. The caller checks the
 * business lock with `assertChangesUnlocked`.
 */
export async function writeItem(transaction: WriteTransaction, fields: ItemFields): Promise<Item> {
  const { database } = transaction;
  const previous = await findLiveRecord(database, 'item', fields.id);
  await assertRefundFits(database, fields, previous);
  if (previous) await assertPurchaseCoversRefunds(database, fields, previous);

  const purchase = fields.linkedPurchaseId ? await findLiveRecord(database, 'item', fields.linkedPurchaseId) : null;
  const allocations =
    purchase?.kind === 'expense' ? apportionRefund(purchase, 0, fields.amountCents) : fields.allocations;
  const item = await writeRecord(transaction, 'item', { ...fields, allocations, deletedAt: null });

  for (const purchaseId of new Set([previous?.id, previous?.linkedPurchaseId, fields.linkedPurchaseId])) {
    if (purchaseId) await reapportionRefunds(transaction, purchaseId);
  }
  return item;
}
