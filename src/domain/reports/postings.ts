import type { Business } from '../businesses/business';
import type { Category } from '../categories/category';
import { type CategoryCatalog, getCategory } from '../categories/categoryCatalog';
import { getFiscalYear } from '../dates/periods';
import {
  type AllocationDetail,
  type AllocationSum,
  type CappedAllocation,
  capRefund,
  computeExcessCents,
} from '../tax/allocations';
import {
  type AllowanceContext,
  excludeAll,
  getAllowance,
  getSumAllowance,
  getVehicleYearKey,
  isVehicleCost,
} from '../tax/allowance';
import { EXCLUSIONS } from '../tax/exclusions';
import { isGiftCapShared, mapCentsWithinGiftCap } from '../tax/gifts';
import { getVehicleUse, type VehicleFacts } from '../tax/vehicleUse';
import type { PostedItem, Posting } from './journal';
import { COMPUTED_CATEGORIES } from './reportCategories';

export type PostingSources = {
  /** Locked and deleted ones included, so that neither changes the figures of another business. */
  allBusinesses: Business[];
  catalog: CategoryCatalog;
  /** The categories in which `details` holds the allocations of every business. */
  pooledCategoryIds: string[];
  sums: AllocationSum[];
  details: AllocationDetail[];
  vehicleFacts: VehicleFacts;
};

function getPostedItem({ itemId, allocationIndex, kind, merchant, date }: AllocationDetail): PostedItem {
  return { itemId, allocationIndex, kind, merchant, date };
}

/** Income whose category has not arrived through sync reads as uncategorized, and must not count as an expense. */
function isUncategorizedIncome({ kind }: AllocationSum, category: Category): boolean {
  return kind === 'income' && category.kind === 'expense';
}

function postUncategorizedIncome({ date, amountCents }: AllocationSum, item: PostedItem | null): Posting {
  const category = COMPUTED_CATEGORIES.uncategorizedIncome;
  const allowance = excludeAll(EXCLUSIONS.uncategorized);
  return { date, category, amountCents, isRefund: false, allowance, item, vehicleYearKey: null };
}

function postSum(catalog: CategoryCatalog, sum: AllocationSum): Posting {
  const category = getCategory(catalog, sum.categoryId);
  if (isUncategorizedIncome(sum, category)) return postUncategorizedIncome(sum, null);
  return {
    date: sum.date,
    category,
    amountCents: sum.amountCents,
    isRefund: false,
    allowance: getSumAllowance(category, sum),
    item: null,
    vehicleYearKey: null,
  };
}

function postAllocation(context: AllowanceContext, allocation: CappedAllocation): Posting {
  const { date, purchase } = allocation;
  const category = getCategory(context.catalog, allocation.categoryId);
  if (isUncategorizedIncome(allocation, category))
    return postUncategorizedIncome(allocation, getPostedItem(allocation));
  const isOwn = allocation.businessId === context.businessId;
  const allowance = getAllowance(context, allocation);
  const posting = {
    date,
    category,
    amountCents: isOwn ? allocation.amountCents : null,
    isRefund: allocation.kind === 'refund',
    allowance,
    item: isOwn ? getPostedItem(allocation) : null,
    vehicleYearKey: isVehicleCost(category) ? getVehicleYearKey(purchase) : null,
  };
  const isInLaterYear =
    getFiscalYear(date, context.fiscalStartMonth) > getFiscalYear(purchase.date, context.fiscalStartMonth);
  if (!isInLaterYear || category.taxTreatment === 'nonBusiness') return posting;

  const needsOdometer = allowance.exclusion === EXCLUSIONS.odometerNeeded;
  return {
    ...posting,
    category: COMPUTED_CATEGORIES.earlierYearRefunds,
    isRefund: false,
    allowance: needsOdometer ? allowance : { ...allowance, exclusion: EXCLUSIONS.purchaseNotDeducted },
  };
}

function postExcessRefund(refund: AllocationDetail): Posting {
  return {
    date: refund.date,
    category: COMPUTED_CATEGORIES.excessRefunds,
    amountCents: computeExcessCents(refund),
    isRefund: false,
    allowance: excludeAll(EXCLUSIONS.excessRefund),
    item: getPostedItem(refund),
    vehicleYearKey: null,
  };
}

function isCostOfDrivenVehicle(context: AllowanceContext, { kind, categoryId, purchase }: CappedAllocation): boolean {
  if (kind === 'income' || !isVehicleCost(getCategory(context.catalog, categoryId))) return false;
  return (
    getVehicleUse(context.vehicleFacts, context.businessId, getVehicleYearKey(purchase)).businessDistanceTenths > 0
  );
}

/** Applies the tax rules to the amounts of `business`, and to its share of the vehicle costs of other businesses. */
export function listPostings(business: Business, sources: PostingSources): Posting[] {
  const { allBusinesses, catalog, pooledCategoryIds, vehicleFacts } = sources;
  const isOwn = ({ businessId }: AllocationSum): boolean => businessId === business.id;
  const allocations = sources.details
    .filter((detail) => isOwn(detail) || pooledCategoryIds.includes(detail.categoryId))
    .map(capRefund)
    .filter((allocation) => allocation !== null);
  const gifts = allocations.filter(
    ({ businessId, categoryId }) =>
      getCategory(catalog, categoryId).taxTreatment === 'gift' && isGiftCapShared(business, businessId, allBusinesses),
  );
  const context = {
    businessId: business.id,
    fiscalStartMonth: business.fiscalStartMonth,
    catalog,
    vehicleFacts,
    centsWithinGiftCap: mapCentsWithinGiftCap(gifts, business.fiscalStartMonth),
  };
  return [
    ...sources.sums.filter(isOwn).map((sum) => postSum(catalog, sum)),
    ...allocations
      .filter((allocation) => isOwn(allocation) || isCostOfDrivenVehicle(context, allocation))
      .map((allocation) => postAllocation(context, allocation)),
    ...sources.details
      .filter((detail) => detail.kind === 'refund' && isOwn(detail) && computeExcessCents(detail) > 0)
      .map(postExcessRefund),
  ];
}
