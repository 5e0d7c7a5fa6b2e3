import { listRecentTrips, listTripsInBox } from '../../database/tripRepository';
import { rankRoutes } from '../../domain/trips/routes';
import { getEndpoints, getSearchBox, suggestTripValues, type TripSuggestion } from '../../domain/trips/suggestions';
import { type Trip, TRIP_DEFAULTS, type TripFields } from '../../domain/trips/trip';
import type { Services } from '../../services/services';
import { type AccessServices, listVisibleBusinessIds } from '../businesses/businessAccess';
import { loadBusinessScope } from '../businesses/businessScope';
import { loadRecord } from '../records/loadRecord';
import { findDefaultVehicleId } from '../vehicles/loadVehicles';

const MAX_NEARBY_TRIP_COUNT = 50;
/** Frequency is counted over this many of the newest trips, so that a route that is no longer driven drops out. */
const RECENT_TRIP_COUNT = 300;
const MAX_FREQUENT_ROUTE_COUNT = 8;

const NO_SUGGESTION: TripSuggestion = { values: {}, sourceBusinessIds: [] };

export type TripEditorData = {
  /** `id` is absent for a new trip. */
  trip: Omit<TripFields, 'id'> & { id?: string };
  suggestion: TripSuggestion;
};

async function loadSuggestion(services: AccessServices, trip: Trip): Promise<TripSuggestion> {
  const businessIds = await listVisibleBusinessIds(services);
  const nearbyTrips: Trip[] = [];
  for (const coordinate of getEndpoints(trip).flatMap((endpoint) => endpoint.coordinate ?? [])) {
    const box = getSearchBox(coordinate);
    nearbyTrips.push(...(await listTripsInBox(services.database, businessIds, box, MAX_NEARBY_TRIP_COUNT)));
  }
  nearbyTrips.sort((first, second) => second.createdAt - first.createdAt);
  return suggestTripValues(trip, nearbyTrips);
}

/** Loads the trip with `tripId`, or the defaults of a new manual trip when it is undefined. */
export async function loadTripEditor(
  services: AccessServices & Pick<Services, 'clock'>,
  tripId: string | undefined,
): Promise<TripEditorData> {
  if (tripId !== undefined) {
    const trip = await loadRecord(services, 'trip', tripId);
    return { trip, suggestion: trip.status === 'review' ? await loadSuggestion(services, trip) : NO_SUGGESTION };
  }
  const businessId = (await loadBusinessScope(services)).defaultBusinessId ?? '';
  const vehicleId = await findDefaultVehicleId(services.database, businessId);
  return {
    trip: { ...TRIP_DEFAULTS, businessId, vehicleId, date: services.clock.getToday(), distanceTenths: 0 },
    suggestion: NO_SUGGESTION,
  };
}

/** Returns the newest trip of each frequent route of the selected businesses. */
export async function listFrequentRoutes(services: AccessServices): Promise<Trip[]> {
  const { businessIds } = await loadBusinessScope(services);
  const trips = await listRecentTrips(services.database, businessIds, RECENT_TRIP_COUNT);
  return rankRoutes(trips).slice(0, MAX_FREQUENT_ROUTE_COUNT);
}
