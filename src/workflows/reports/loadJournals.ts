import { sumDistances } from '../../database/distanceRepository';
import { loadRateTable } from '../../database/mileageRateRepository';
import { listLiveRecords } from '../../database/recordStore';
import { listAllBusinesses } from '../../database/reportRepository';
import { getCommonFiscalStartMonth } from '../../domain/businesses/business';
import { type DateRange } from '../../domain/dates/calendarDate';
import { getPeriodRange, type Period } from '../../domain/dates/periods';
import type { Journal } from '../../domain/reports/journal';
import { listPostings } from '../../domain/reports/postings';
import { computeYearAdjustments } from '../../domain/tax/yearAdjustments';
import { type AccessServices, isBusinessVisible } from '../businesses/businessAccess';
import { type Granularity, loadPostingSources } from './loadPostingSources';

export type YearRequest = { businessIds: string[]; year: number };
export type ReportRequest = YearRequest & Period;

export type PeriodJournals = { journals: Journal[]; range: DateRange; fiscalStartMonth: number };

/**
 * Loads a journal for each live, unlocked business of `request`. When their fiscal years differ, the period is taken
 * from the calendar year, and each amount still follows the rules of its own business's tax year.
 */
export async function loadJournals(
  { database, unlockedBusinessIds }: AccessServices,
  request: ReportRequest,
  granularity: Granularity,
): Promise<PeriodJournals> {
  const allBusinesses = await listAllBusinesses(database);
  const businesses = allBusinesses.filter(
    (business) =>
      request.businessIds.includes(business.id) &&
      business.deletedAt === null &&
      isBusinessVisible(business, unlockedBusinessIds),
  );
  const fiscalStartMonth = getCommonFiscalStartMonth(businesses);
  const range = getPeriodRange(request, fiscalStartMonth);

  const sources = await loadPostingSources(database, allBusinesses, { businesses, range, granularity });
  const businessYears = await listLiveRecords(database, 'business_year');
  const rateTable = await loadRateTable(database);
  const businessIds = businesses.map(({ id }) => id);
  const distances = await sumDistances(database, { businessIds, range, rateTable });

  const journals = businesses.map((business) => ({
    business,
    year: request.year,
    postings: listPostings(business, sources),
    distances: distances.filter(({ businessId }) => businessId === business.id),
    rateTable,
    vehicleYears: sources.vehicleFacts.vehicleYears,
    adjustments: computeYearAdjustments(business, request.year, allBusinesses, businessYears),
  }));
  return { journals, range, fiscalStartMonth };
}

/** Loads each business's own fiscal year, which is what its tax return covers. */
export async function loadFiscalYearJournals(
  services: AccessServices,
  { businessIds, year }: YearRequest,
  granularity: Granularity,
): Promise<Journal[]> {
  const journals: Journal[] = [];
  for (const businessId of new Set(businessIds)) {
    journals.push(...(await loadJournals(services, { businessIds: [businessId], year }, granularity)).journals);
  }
  return journals;
}
