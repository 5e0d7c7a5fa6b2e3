import { isPaymentLabelUsedByBusiness, listItemsByIds, listStatementLinks } from '../../database/importRepository';
import { listLiveRecords } from '../../database/recordStore';
import type { Database } from '../../database/schema';
import { loadInBatches, type ProgressListener, scaleProgress } from '../../domain/collections/batchProgress';
import { widenDateRange } from '../../domain/imports/dateRanges';
import { MATCH_WINDOW_DAYS } from '../../domain/imports/statements/matching';
import {
  type LinkedItem,
  reconcileStatement,
  type Reconciliation,
} from '../../domain/imports/statements/reconciliation';
import type { Statement } from '../../domain/imports/statements/statement';
import { getItemBusinessIds, type Item } from '../../domain/items/item';
import {
  type AccessServices,
  BusinessLockedError,
  listHiddenBusinesses,
  listVisibleBusinessIds,
} from '../businesses/businessAccess';
import { loadItemsInRange } from './loadItemsInRange';

/** Throws `BusinessLockedError` when a locked business uses the payment label. */
export async function assertPaymentLabelUnlocked(
  { database, unlockedBusinessIds }: AccessServices,
  paymentLabelId: string,
): Promise<void> {
  const lockedBusinesses = [];
  for (const business of await listHiddenBusinesses(database, unlockedBusinessIds)) {
    if (await isPaymentLabelUsedByBusiness(database, paymentLabelId, business.id)) lockedBusinesses.push(business);
  }
  if (lockedBusinesses.length > 0) throw new BusinessLockedError(lockedBusinesses);
}

/** Lists the links of the statement's rows and of `nearbyItems`, each with its item, if that is live. */
async function listLinkedItems(
  database: Database,
  statement: Statement,
  nearbyItems: Item[],
  onProgress?: ProgressListener,
): Promise<LinkedItem[]> {
  const itemsById = new Map(nearbyItems.map((item) => [item.id, item]));
  const nearbyLinks = await loadInBatches(
    [...itemsById.keys()],
    (itemIds) => listStatementLinks(database, { itemIds }),
    scaleProgress(onProgress, 0, 0.5),
  );
  const rowLinks = await loadInBatches(
    statement.rows.map(({ id }) => id),
    (linkIds) => listStatementLinks(database, { linkIds }),
    scaleProgress(onProgress, 0.5, 1),
  );

  // The owner can move a reconciled item to any date.
  const distantLinks = rowLinks.filter(({ itemId }) => !itemsById.has(itemId));
  const distantItemIds = distantLinks.map(({ itemId }) => itemId);
  for (const item of await listItemsByIds(database, distantItemIds)) itemsById.set(item.id, item);

  return [...nearbyLinks, ...distantLinks].flatMap(({ id: linkId, itemId, paymentLabelId, formatId }) => {
    const item = itemsById.get(itemId);
    return item?.deletedAt === null ? [{ linkId, paymentLabelId, formatId, item }] : [];
  });
}

/** Compares `statement` with the recorded items. It writes nothing. */
export async function loadReconciliation(
  services: AccessServices,
  statement: Statement,
  declinedRowIds: string[] = [],
  onProgress?: ProgressListener,
): Promise<Reconciliation> {
  const { database, unlockedBusinessIds } = services;
  await assertPaymentLabelUnlocked(services, statement.paymentLabelId);

  const hiddenBusinessIds = (await listHiddenBusinesses(database, unlockedBusinessIds)).map(({ id }) => id);
  const hasNoLockedPart = (item: Item): boolean =>
    !getItemBusinessIds(item).some((id) => hiddenBusinessIds.includes(id));
  const range = widenDateRange(statement.range, MATCH_WINDOW_DAYS);
  const visibleBusinessIds = await listVisibleBusinessIds(services);
  const items = await loadItemsInRange(database, visibleBusinessIds, range, scaleProgress(onProgress, 0, 0.3));
  const nearbyItems = items.filter(hasNoLockedPart);

  const state = {
    nearbyItems,
    linkedItems: await listLinkedItems(database, statement, nearbyItems, scaleProgress(onProgress, 0.3, 0.4)),
    personalMerchantIds: new Set((await listLiveRecords(database, 'personal_merchant')).map(({ id }) => id)),
    declinedRowIds: new Set(declinedRowIds),
  };
  return reconcileStatement(statement, state, scaleProgress(onProgress, 0.4, 1));
}
