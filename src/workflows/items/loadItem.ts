import { listLiveRefunds, mapRefundableCents } from '../../database/itemRepository';
import { findLiveRecord } from '../../database/recordStore';
import type { BusinessName } from '../../domain/businesses/business';
import { type Allocation, getItemBusinessIds, type Item } from '../../domain/items/item';
import type { LedgerFilter } from '../../domain/items/ledger';
import { type AccessServices, BusinessLockedError, listHiddenBusinesses } from '../businesses/businessAccess';
import { getLiveRecord, loadRecord } from '../records/loadRecord';
import { listItems } from './listItems';

/** What may be displayed of a split item whose other part is in a locked business. */
export type VisiblePart = Pick<Item, 'id' | 'kind' | 'merchant' | 'date'> & {
  allocation: Allocation;
  lockedBusinesses: BusinessName[];
};

export async function loadItem(
  { database, unlockedBusinessIds }: AccessServices,
  itemId: string,
): Promise<{ item: Item } | { visiblePart: VisiblePart }> {
  const item = await getLiveRecord(database, 'item', itemId);
  const lockedBusinesses = (await listHiddenBusinesses(database, unlockedBusinessIds)).filter(({ id }) =>
    getItemBusinessIds(item).includes(id),
  );
  if (lockedBusinesses.length === 0) return { item };

  const allocation = item.allocations.find(({ businessId }) => lockedBusinesses.every(({ id }) => id !== businessId));
  if (!allocation) throw new BusinessLockedError(lockedBusinesses);
  const { id, kind, merchant, date } = item;
  return { visiblePart: { id, kind, merchant, date, allocation, lockedBusinesses } };
}

export type PurchaseWithRefunds = { purchase: Item; refunds: Item[] };

/** Returns null when the purchase is gone, as after its deletion on another phone. */
export async function loadPurchaseWithRefunds(
  services: AccessServices,
  purchaseId: string,
): Promise<PurchaseWithRefunds | null> {
  if ((await findLiveRecord(services.database, 'item', purchaseId)) === null) return null;
  return {
    purchase: await loadRecord(services, 'item', purchaseId),
    refunds: await listLiveRefunds(services.database, purchaseId),
  };
}

export type RefundablePurchase = Item & { refundableCents: number };

/** Lists the latest purchases that match `filter` and are not fully refunded, except splits with a locked part. */
export async function listRefundablePurchases(
  services: AccessServices,
  filter: LedgerFilter,
): Promise<RefundablePurchase[]> {
  const { entries } = await listItems(services, { ...filter, kind: 'expense' });
  const itemIds = [...new Set(entries.map((entry) => entry.itemId))];
  const refundableCentsById = await mapRefundableCents(services.database, itemIds);

  const purchases: RefundablePurchase[] = [];
  for (const itemId of itemIds) {
    const refundableCents = refundableCentsById.get(itemId) ?? 0;
    const loaded = await loadItem(services, itemId);
    if (refundableCents > 0 && 'item' in loaded) purchases.push({ ...loaded.item, refundableCents });
  }
  return purchases;
}
