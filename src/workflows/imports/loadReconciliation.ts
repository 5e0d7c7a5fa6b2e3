import { isPaymentLabelUsedByBusiness, listItemsInRange, listLinkedItems } from '../../database/importRepository';
import { listLiveRecords } from '../../database/recordStore';
import { widenDateRange } from '../../domain/imports/dateRanges';
import { MATCH_WINDOW_DAYS } from '../../domain/imports/statements/matching';
import { reconcileStatement, type Reconciliation } from '../../domain/imports/statements/reconciliation';
import type { Statement } from '../../domain/imports/statements/statement';
import { getItemBusinessIds, type Item } from '../../domain/items/item';
import {
  type AccessServices,
  BusinessLockedError,
  listHiddenBusinesses,
  listVisibleBusinessIds,
} from '../businesses/businessAccess';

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

/** Compares `statement` with the recorded items. It writes nothing. */
export async function loadReconciliation(
  services: AccessServices,
  statement: Statement,
  declinedRowIds: string[] = [],
): Promise<Reconciliation> {
  const { database, unlockedBusinessIds } = services;
  await assertPaymentLabelUnlocked(services, statement.paymentLabelId);

  const hiddenBusinessIds = (await listHiddenBusinesses(database, unlockedBusinessIds)).map(({ id }) => id);
  const hasNoLockedPart = (item: Item): boolean =>
    !getItemBusinessIds(item).some((id) => hiddenBusinessIds.includes(id));
  const range = widenDateRange(statement.range, MATCH_WINDOW_DAYS);
  const visibleBusinessIds = await listVisibleBusinessIds(services);
  const nearbyItems = (await listItemsInRange(database, visibleBusinessIds, range)).filter(hasNoLockedPart);

  return reconcileStatement(statement, {
    nearbyItems,
    linkedItems: await listLinkedItems(database, {
      linkIds: statement.rows.map(({ id }) => id),
      itemIds: nearbyItems.map(({ id }) => id),
    }),
    personalMerchantIds: new Set((await listLiveRecords(database, 'personal_merchant')).map(({ id }) => id)),
    declinedRowIds: new Set(declinedRowIds),
  });
}
