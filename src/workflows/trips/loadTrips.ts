import { loadRateTable } from '../../database/mileageRateRepository';
import { listSavedTrips } from '../../database/tripRepository';
import { getYearRange } from '../../domain/dates/periods';
import { computeMileageTotal, type MileageTotal } from '../../domain/mileage/valuation';
import type { Trip } from '../../domain/trips/trip';
import type { AccessServices } from '../businesses/businessAccess';
import { loadBusinessScope } from '../businesses/businessScope';

export type TripYear = { trips: Trip[]; total: MileageTotal };

export async function loadTripYear(services: AccessServices, year: number): Promise<TripYear> {
  const { businessIds, fiscalStartMonth } = await loadBusinessScope(services);
  const trips = await listSavedTrips(services.database, businessIds, getYearRange(year, fiscalStartMonth));
  const businessTrips = trips.filter((trip) => trip.tripType === 'business');
  return { trips, total: computeMileageTotal(await loadRateTable(services.database), businessTrips) };
}
