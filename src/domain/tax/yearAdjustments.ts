import { type Business, ENTITY_TYPES } from '../businesses/business';
import { multiplyByRatio, sumBy } from '../money/arithmetic';
import type { BusinessYear } from '../reports/reportRecords';
import { normalizeText } from '../text/normalization';
import { getTaxLimits } from './limits';

/** The amounts that belong to a whole year and to none of its quarters. */
export type YearAdjustments = {
  openingInventoryCents: number;
  /** Without it the change in inventory is unknown, and neither value is counted. */
  closingInventoryCents: number | null;
  /** Before the limit to the year's profit. */
  homeOfficeCents: number;
};

function findBusinessYear(businessYears: BusinessYear[], businessId: string, year: number): BusinessYear | undefined {
  return businessYears.find((record) => record.businessId === businessId && record.year === year);
}

/** The owner's name is optional, so only two different names show two owners. */
function haveSameOwner(first: Business, second: Business): boolean {
  return (
    first.ownerName === '' ||
    second.ownerName === '' ||
    normalizeText(first.ownerName) === normalizeText(second.ownerName)
  );
}

/** The businesses of one owner share the maximum area, in proportion to the areas entered. */
function computeHomeOfficeCents(
  business: Business,
  year: number,
  allBusinesses: Business[],
  businessYears: BusinessYear[],
): number {
  const getSquareFeet = ({ id, entityType }: Business): number =>
    ENTITY_TYPES[entityType].filesScheduleC
      ? (findBusinessYear(businessYears, id, year)?.homeOfficeSquareFeet ?? 0)
      : 0;
  const squareFeet = getSquareFeet(business);
  if (squareFeet === 0) return 0;

  const { homeOfficeCentsPerSquareFoot, homeOfficeMaxSquareFeet } = getTaxLimits(year);
  const ownerBusinesses = allBusinesses.filter((other) => haveSameOwner(business, other));
  const ownerSquareFeet = sumBy(ownerBusinesses, getSquareFeet);
  const ownerCents = Math.min(ownerSquareFeet, homeOfficeMaxSquareFeet) * homeOfficeCentsPerSquareFoot;
  const monthCount = findBusinessYear(businessYears, business.id, year)?.homeOfficeMonthCount ?? 12;
  return multiplyByRatio(ownerCents, squareFeet * monthCount, ownerSquareFeet * 12);
}

/** An opening inventory that was not entered is the previous year's closing inventory. */
function getInventory(
  businessYears: BusinessYear[],
  businessId: string,
  year: number,
): Pick<YearAdjustments, 'openingInventoryCents' | 'closingInventoryCents'> {
  const current = findBusinessYear(businessYears, businessId, year);
  const previous = findBusinessYear(businessYears, businessId, year - 1);
  return {
    openingInventoryCents: current?.openingInventoryCents ?? previous?.closingInventoryCents ?? 0,
    closingInventoryCents: current?.closingInventoryCents ?? null,
  };
}

export function computeYearAdjustments(
  business: Business,
  year: number,
  allBusinesses: Business[],
  businessYears: BusinessYear[],
): YearAdjustments {
  return {
    ...getInventory(businessYears, business.id, year),
    homeOfficeCents: computeHomeOfficeCents(business, year, allBusinesses, businessYears),
  };
}
