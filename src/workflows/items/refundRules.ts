import { listLiveRefunds } from '../../database/itemRepository';
import { findLiveRecord, writeRecord } from '../../database/recordStore';
import type { Database } from '../../database/schema';
import type { WriteTransaction } from '../../database/writeTransaction';
import { formatDate } from '../../domain/dates/calendarDate';
import { UserFacingError } from '../../domain/errors/userFacingError';
import type { Item, ItemFields } from '../../domain/items/item';
import { apportionRefund, computeRefundableCents } from '../../domain/items/refunds';
import { formatCents } from '../../domain/money/amounts';

// Sync can merge refunds that together exceed their purchase. Both checks reject only an edit that worsens the
// amounts or the dates, so that the owner can still correct such records one at a time.

/** `previous` is the live version that `refund` replaces, if any. */
export async function assertRefundFits(database: Database, refund: ItemFields, previous: Item | null): Promise<void> {
  if (refund.linkedPurchaseId === null) return;
  const linkedVersion = previous?.linkedPurchaseId === refund.linkedPurchaseId ? previous : null;
  const purchase = await findLiveRecord(database, 'item', refund.linkedPurchaseId);
  if (purchase?.kind !== 'expense' || purchase.id === refund.id) {
    if (linkedVersion) return;
    throw new UserFacingError('The linked purchase is no longer here. Link another one, or none.');
  }
  if (refund.date < purchase.date && refund.date !== linkedVersion?.date) {
    throw new UserFacingError(`A refund can’t be dated before its purchase, on ${formatDate(purchase.date)}.`);
  }
  const otherRefunds = (await listLiveRefunds(database, purchase.id)).filter(({ id }) => id !== refund.id);
  const refundableCents = Math.max(computeRefundableCents(purchase, otherRefunds), 0);
  if (refund.amountCents > Math.max(refundableCents, linkedVersion?.amountCents ?? 0)) {
    throw new UserFacingError(`Only ${formatCents(refundableCents)} of this purchase is left to refund.`);
  }
}

export async function assertPurchaseCoversRefunds(
  database: Database,
  purchase: ItemFields,
  previous: Item,
): Promise<void> {
  const refunds = previous.kind === 'expense' ? await listLiveRefunds(database, purchase.id) : [];
  const [firstRefund] = refunds;
  if (!firstRefund) return;
  if (purchase.kind !== 'expense')
    throw new UserFacingError('This purchase has refunds, so it has to stay an expense.');
  if (purchase.date > firstRefund.date && purchase.date !== previous.date) {
    throw new UserFacingError(`This purchase can’t be dated after its refund, on ${formatDate(firstRefund.date)}.`);
  }
  const refundableCents = computeRefundableCents(purchase, refunds);
  if (refundableCents < 0 && purchase.amountCents < previous.amountCents) {
    throw new UserFacingError(
      `The amount can’t be less than the ${formatCents(purchase.amountCents - refundableCents)} already refunded.`,
    );
  }
}

/** Makes the live refunds of `purchaseId` follow its businesses, categories, events, vehicle and split. */
export async function reapportionRefunds(transaction: WriteTransaction, purchaseId: string): Promise<void> {
  const refunds = await listLiveRefunds(transaction.database, purchaseId);
  const purchase = refunds.length > 0 ? await findLiveRecord(transaction.database, 'item', purchaseId) : null;
  if (purchase?.kind !== 'expense') return;

  let earlierRefundsCents = 0;
  for (const refund of refunds) {
    const allocations = apportionRefund(purchase, earlierRefundsCents, refund.amountCents);
    const updated = { ...refund, allocations, vehicleId: purchase.vehicleId };
    if (JSON.stringify(updated) !== JSON.stringify(refund)) await writeRecord(transaction, 'item', updated);
    earlierRefundsCents += refund.amountCents;
  }
}
