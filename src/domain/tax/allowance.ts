import { UNCATEGORIZED } from '../categories/bundledCategories';
import { type Category, getDeductiblePercent } from '../categories/category';
import { type CategoryCatalog, getCategory } from '../categories/categoryCatalog';
import { type CalendarDate, getYear } from '../dates/calendarDate';
import { getFiscalYear } from '../dates/periods';
import { sumBy } from '../money/arithmetic';
import { DEFAULT_VEHICLE } from '../vehicles/vehicle';
import type { VehicleYearFields, VehicleYearKey } from '../vehicles/vehicleYear';
import type { AllocationSum, CappedAllocation, Purchase } from './allocations';
import {
  createEquipmentExclusion,
  createGiftExclusion,
  createPercentExclusion,
  type Exclusion,
  EXCLUSIONS,
} from './exclusions';
import { getTaxLimits } from './limits';
import { getVehicleUse, type Ratio, type VehicleFacts, type VehicleUse } from './vehicleUse';

/** `baseCents × ratio` of an amount reaches the tax return. `exclusion` explains the rest, if there is any. */
export type Allowance = { baseCents: number; ratio: Ratio; exclusion: Exclusion | null };

export type AllowanceContext = {
  businessId: string;
  fiscalStartMonth: number;
  catalog: CategoryCatalog;
  vehicleFacts: VehicleFacts;
  centsWithinGiftCap: Map<CappedAllocation, number>;
};

const ZERO_PERCENT_EXCLUSIONS = new Map<string, Exclusion>([
  [UNCATEGORIZED.id, EXCLUSIONS.uncategorized],
  ['breakRoomSnacks', EXCLUSIONS.disputed],
]);

export function isVehicleCost({ taxTreatment }: Category): boolean {
  return taxTreatment === 'vehicleRunningCost' || taxTreatment === 'vehicleOwnershipCost';
}

function isCoveredByMileageRate({ taxTreatment }: Category, { method }: VehicleYearFields): boolean {
  return taxTreatment === 'vehicleRunningCost' && method === 'standard';
}

export function getVehicleYearKey(purchase: Purchase): VehicleYearKey {
  return { vehicleId: purchase.vehicleId ?? DEFAULT_VEHICLE.id, year: getYear(purchase.date) };
}

export function excludeAll(exclusion: Exclusion): Allowance {
  return { baseCents: 0, ratio: { numerator: 1, denominator: 1 }, exclusion };
}

/** The law changes a percentage for amounts paid after a given day, so a fiscal year can have two. */
function getCategoryAllowance(category: Category, baseCents: number, paymentDate: CalendarDate): Allowance {
  if (category.taxTreatment === 'nonBusiness') return excludeAll(EXCLUSIONS.nonBusiness);
  const isIncomeLine = category.taxTreatment === 'income' || category.taxTreatment === 'customerRefund';
  const percent = isIncomeLine ? 100 : getDeductiblePercent(category, getYear(paymentDate));
  if (percent === 0 || category.lineId === null) {
    return excludeAll(ZERO_PERCENT_EXCLUSIONS.get(category.id) ?? EXCLUSIONS.notDeductible);
  }
  const exclusion = percent < 100 ? createPercentExclusion(percent) : null;
  return { baseCents, ratio: { numerator: percent, denominator: 100 }, exclusion };
}

/** Splitting an asset with another business or with personal use does not lower its cost. */
function getEquipmentCostCents(context: AllowanceContext, purchase: Purchase): number {
  const assetParts = purchase.allocations.filter(
    ({ businessId, categoryId }) =>
      businessId !== context.businessId ||
      ['equipment', 'nonBusiness'].includes(getCategory(context.catalog, categoryId).taxTreatment),
  );
  return sumBy(assetParts, (part) => part.amountCents);
}

function applyVehicleUse(allowance: Allowance, category: Category, { vehicleYear, share }: VehicleUse): Allowance {
  if (isCoveredByMileageRate(category, vehicleYear)) return excludeAll(EXCLUSIONS.coveredByMileageRate);
  if (share === null) return excludeAll(EXCLUSIONS.odometerNeeded);
  const ratio = {
    numerator: allowance.ratio.numerator * share.numerator,
    denominator: allowance.ratio.denominator * share.denominator,
  };
  return { baseCents: allowance.baseCents, ratio, exclusion: EXCLUSIONS.otherVehicleUse };
}

/** A running cost is summed only while every vehicle uses the standard method. */
export function getSumAllowance(category: Category, sum: AllocationSum): Allowance {
  if (category.taxTreatment === 'vehicleRunningCost') return excludeAll(EXCLUSIONS.coveredByMileageRate);
  return getCategoryAllowance(category, sum.amountCents, sum.date);
}

/** A refund follows the rules of its purchase's year, so that it takes back only what the purchase deducted. */
export function getAllowance(context: AllowanceContext, allocation: CappedAllocation): Allowance {
  const { purchase } = allocation;
  const category = getCategory(context.catalog, allocation.categoryId);
  const taxYear = getFiscalYear(purchase.date, context.fiscalStartMonth);
  const allowance = getCategoryAllowance(category, allocation.amountCents, purchase.date);

  if (isVehicleCost(category)) {
    const use = getVehicleUse(context.vehicleFacts, context.businessId, getVehicleYearKey(purchase));
    return applyVehicleUse(allowance, category, use);
  }
  if (category.taxTreatment === 'equipment') {
    const limits = getTaxLimits(taxYear);
    const isCapitalized = getEquipmentCostCents(context, purchase) > limits.deMinimisCents;
    return isCapitalized ? excludeAll(createEquipmentExclusion(limits)) : allowance;
  }
  const centsWithinCap = context.centsWithinGiftCap.get(allocation);
  if (centsWithinCap !== undefined && centsWithinCap < allowance.baseCents) {
    return { ...allowance, baseCents: centsWithinCap, exclusion: createGiftExclusion(getTaxLimits(taxYear)) };
  }
  return allowance;
}
