import { loadCategoryCatalog } from '../../database/categoryRepository';
import { sumAnnualDistances } from '../../database/distanceRepository';
import { listLiveRecords } from '../../database/recordStore';
import {
  listBusinessDetails,
  listCategoryDetails,
  listPooledDetails,
  sumAllocations,
} from '../../database/reportRepository';
import type { Database } from '../../database/schema';
import { type Business } from '../../domain/businesses/business';
import type { TaxTreatment } from '../../domain/categories/category';
import { type CategoryCatalog, getCategory } from '../../domain/categories/categoryCatalog';
import { type DateRange, getYear } from '../../domain/dates/calendarDate';
import { getFiscalYear, getYearRange, isInRange } from '../../domain/dates/periods';
import { type PostingSources } from '../../domain/reports/postings';
import type { AllocationDetail } from '../../domain/tax/allocations';
import { isVehicleCost } from '../../domain/tax/allowance';

/** How far SQL aggregates the items that need no rule of their own. The figures are the same for all three. */
export type Granularity = 'period' | 'month' | 'item';

type Selection = { businesses: Business[]; range: DateRange; granularity: Granularity };

function listCategoryIds(catalog: CategoryCatalog, treatments: TaxTreatment[]): string[] {
  return [...catalog.values()].filter(({ taxTreatment }) => treatments.includes(taxTreatment)).map(({ id }) => id);
}

/** The cap on a gift depends on every gift of its fiscal year, which for a refund is the year of its purchase. */
async function listGiftsOutsideRange(
  database: Database,
  { businesses, range }: Selection,
  giftCategoryIds: string[],
  details: AllocationDetail[],
): Promise<AllocationDetail[]> {
  const gifts = details.filter(({ purchase }) =>
    purchase?.allocations.some(({ categoryId }) => giftCategoryIds.includes(categoryId)),
  );
  let { startDate, endDate } = range;
  for (const { id, fiscalStartMonth } of businesses) {
    const purchaseDates = gifts
      .filter(({ businessId }) => businessId === id)
      .map((gift) => (gift.purchase ?? gift).date);
    for (const year of new Set(purchaseDates.map((date) => getFiscalYear(date, fiscalStartMonth)))) {
      const yearRange = getYearRange(year, fiscalStartMonth);
      if (yearRange.startDate < startDate) startDate = yearRange.startDate;
      if (yearRange.endDate > endDate) endDate = yearRange.endDate;
    }
  }
  if (startDate === range.startDate && endDate === range.endDate) return [];
  const yearGifts = await listPooledDetails(database, giftCategoryIds, { startDate, endDate });
  return yearGifts.filter(({ date }) => !isInRange(date, range));
}

/** Below `item` granularity, only equipment and refunds are read one by one. */
async function loadUnpooledAmounts(
  database: Database,
  { businesses, range, granularity }: Selection,
  catalog: CategoryCatalog,
  pooledCategoryIds: string[],
): Promise<Pick<PostingSources, 'sums' | 'details'>> {
  const businessIds = businesses.map(({ id }) => id);
  if (granularity === 'item') {
    const filter = { businessIds, range, omittedCategoryIds: pooledCategoryIds, isRefundsOnly: false };
    return { sums: [], details: await listBusinessDetails(database, filter) };
  }
  const equipmentCategoryIds = listCategoryIds(catalog, ['equipment']);
  const filter = { businessIds, range, omittedCategoryIds: [...pooledCategoryIds, ...equipmentCategoryIds] };
  return {
    sums: await sumAllocations(database, { ...filter, isMonthly: granularity === 'month' }),
    details: [
      ...(await listCategoryDetails(database, businessIds, equipmentCategoryIds, range)),
      ...(await listBusinessDetails(database, { ...filter, isRefundsOnly: true })),
    ],
  };
}

export async function loadPostingSources(
  database: Database,
  allBusinesses: Business[],
  selection: Selection,
): Promise<PostingSources> {
  const catalog = await loadCategoryCatalog(database);
  const vehicleYears = await listLiveRecords(database, 'vehicle_year');

  const pooledTreatments: TaxTreatment[] = ['gift', 'vehicleOwnershipCost'];
  if (vehicleYears.some(({ method }) => method === 'actual')) pooledTreatments.push('vehicleRunningCost');
  const pooledCategoryIds = listCategoryIds(catalog, pooledTreatments);
  const { sums, details: ownDetails } = await loadUnpooledAmounts(database, selection, catalog, pooledCategoryIds);
  const details = [...ownDetails, ...(await listPooledDetails(database, pooledCategoryIds, selection.range))];
  const otherGifts = await listGiftsOutsideRange(database, selection, listCategoryIds(catalog, ['gift']), details);
  const vehicleCostYears = details
    .filter(({ purchase }) =>
      purchase?.allocations.some(({ categoryId }) => isVehicleCost(getCategory(catalog, categoryId))),
    )
    .map((detail) => getYear((detail.purchase ?? detail).date));
  const vehicleFacts = { vehicleYears, annualDistances: await sumAnnualDistances(database, vehicleCostYears) };
  return { allBusinesses, catalog, pooledCategoryIds, sums, details: [...details, ...otherGifts], vehicleFacts };
}
