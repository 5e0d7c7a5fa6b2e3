import { listDistanceGroups } from '../../database/distanceRepository';
import { loadRateTable } from '../../database/mileageRateRepository';
import { listLiveRecords } from '../../database/recordStore';
import type { Database } from '../../database/schema';
import { listReviewTrips, listSavedTrips } from '../../database/tripRepository';
import { getYearRange } from '../../domain/dates/periods';
import type { Trip } from '../../domain/trips/trip';
import { computeTripTotals, type TripTotals, type ValuationRules } from '../../domain/trips/tripTotals';
import { type AccessServices, listVisibleBusinessIds } from '../businesses/businessAccess';
import { loadBusinessScope } from '../businesses/businessScope';

const PAGE_SIZE = 100;

/** `nextOffset` is null on the last page. */
export type TripPage = { trips: Trip[]; nextOffset: number | null };

export async function loadValuationRules(database: Database): Promise<ValuationRules> {
  return { rateTable: await loadRateTable(database), vehicleYears: await listLiveRecords(database, 'vehicle_year') };
}

/** Totals the reviewed business trips of the selected businesses in the fiscal `year`. */
export async function loadTripTotals(services: AccessServices, year: number): Promise<TripTotals> {
  const { businessIds, fiscalStartMonth } = await loadBusinessScope(services);
  const rules = await loadValuationRules(services.database);
  const filter = { businessIds, range: getYearRange(year, fiscalStartMonth), rateTable: rules.rateTable };
  return computeTripTotals(rules, await listDistanceGroups(services.database, filter));
}

/** Loads one page of the reviewed trips of the selected businesses in the fiscal `year`, newest first. */
export async function loadTripPage(services: AccessServices, year: number, offset: number): Promise<TripPage> {
  const { businessIds, fiscalStartMonth } = await loadBusinessScope(services);
  const range = getYearRange(year, fiscalStartMonth);
  const trips = await listSavedTrips(services.database, businessIds, range, { offset, limit: PAGE_SIZE });
  return { trips, nextOffset: trips.length === PAGE_SIZE ? offset + PAGE_SIZE : null };
}

/** Covers every visible business, because the business of a trip is not settled until its review. */
export async function loadReviewTrips(services: AccessServices): Promise<Trip[]> {
  return listReviewTrips(services.database, await listVisibleBusinessIds(services));
}
