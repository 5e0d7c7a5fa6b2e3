import { loadCategoryCatalog } from '../../database/categoryRepository';
import { listLiveRecords, writeRecord } from '../../database/recordStore';
import { listAllBusinesses, listCategoryDetails, sumAnnualDistances } from '../../database/reportRepository';
import type { WriteTransaction } from '../../database/writeTransaction';
import { getCategory } from '../../domain/categories/categoryCatalog';
import { getYear } from '../../domain/dates/calendarDate';
import { ITEM_DEFAULTS, type ItemFields } from '../../domain/items/item';
import { deriveId } from '../../domain/records/deriveId';
import { type CappedAllocation, capRefund } from '../../domain/tax/allocations';
import { getVehicleYearKey, isCoveredByMileageRate, isVehicleCost } from '../../domain/tax/allowance';
import { getVehicleYear } from '../../domain/tax/vehicleUse';

const ALL_DATES = { startDate: '0000-01-01', endDate: '9999-12-31' };

/** Keeps only what the tax rules read: no merchant, note or receipt. */
function createAnonymousCopy(cost: CappedAllocation, businessId: string): ItemFields {
  const { kind, date, amountCents, categoryId, purchase } = cost;
  const getCopyId = (itemId: string): string => deriveId('item', 'sharedVehicleCost', itemId, cost.allocationIndex);
  return {
    ...ITEM_DEFAULTS,
    id: getCopyId(cost.itemId),
    kind,
    date,
    merchant: 'Paid by a deleted business',
    amountCents,
    allocations: [{ businessId, categoryId, eventId: null, amountCents }],
    vehicleId: purchase.vehicleId,
    linkedPurchaseId: purchase.id === cost.itemId ? null : getCopyId(purchase.id),
  };
}

/**
 * Runs before `purgedBusinessId` is purged. Each of its vehicle costs of which another business deducts a share is
 * copied to that business, so that the purge does not lower a deduction that may already be filed.
 */
export async function transferSharedVehicleCosts(
  transaction: WriteTransaction,
  purgedBusinessId: string,
): Promise<void> {
  const { database } = transaction;
  const catalog = await loadCategoryCatalog(database);
  const vehicleYears = await listLiveRecords(database, 'vehicle_year');
  const otherBusinessIds = (await listAllBusinesses(database))
    .map(({ id }) => id)
    .filter((id) => id !== purgedBusinessId);
  const categoryIds = [...catalog.values()].filter(isVehicleCost).map(({ id }) => id);
  const costs = (await listCategoryDetails(database, [purgedBusinessId], categoryIds, ALL_DATES)).flatMap(
    (detail) => capRefund(detail) ?? [],
  );
  const distances = await sumAnnualDistances(
    database,
    costs.map(({ purchase }) => getYear(purchase.date)),
  );

  for (const cost of costs) {
    const key = getVehicleYearKey(cost.purchase);
    if (isCoveredByMileageRate(getCategory(catalog, cost.categoryId), getVehicleYear(vehicleYears, key))) continue;
    const otherUse = distances.find(
      ({ businessId, vehicleId, year }) =>
        vehicleId === key.vehicleId && year === key.year && otherBusinessIds.includes(businessId),
    );
    if (otherUse) await writeRecord(transaction, 'item', createAnonymousCopy(cost, otherUse.businessId));
  }
}
