import { normalizeText } from '../text/normalization';
import type { TripFields } from './trip';

export type Route = Pick<TripFields, 'startLabel' | 'endLabel' | 'distanceTenths'>;

function getRouteKey({ startLabel, endLabel }: Route): string {
  return JSON.stringify([normalizeText(startLabel), normalizeText(endLabel)]);
}

function areLabelsCompatible(first: string, second: string): boolean {
  return first === '' || second === '' || normalizeText(first) === normalizeText(second);
}

/** An empty label matches any label. Without both destinations, the distances must be equal too. */
export function isSameRoute(first: Route, second: Route): boolean {
  const hasBothDestinations = first.endLabel !== '' && second.endLabel !== '';
  return (
    areLabelsCompatible(first.startLabel, second.startLabel) &&
    areLabelsCompatible(first.endLabel, second.endLabel) &&
    (hasBothDestinations || first.distanceTenths === second.distanceTenths)
  );
}

/** Returns the newest trip of each route with a destination, most driven first. `trips` must be sorted newest first. */
export function rankRoutes<RankedTrip extends Route>(trips: RankedTrip[]): RankedTrip[] {
  const routesByKey = new Map<string, { newestTrip: RankedTrip; tripCount: number }>();
  for (const trip of trips.filter(({ endLabel }) => endLabel !== '')) {
    const key = getRouteKey(trip);
    const route = routesByKey.get(key) ?? { newestTrip: trip, tripCount: 0 };
    routesByKey.set(key, { ...route, tripCount: route.tripCount + 1 });
  }
  return [...routesByKey.values()]
    .sort((first, second) => second.tripCount - first.tripCount)
    .map((route) => route.newestTrip);
}
