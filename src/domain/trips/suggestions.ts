import { type Coordinate, measureMeters } from '../distance/locationFix';
import type { Trip } from './trip';

/** The same driveway or curb. */
const CLOSE_RADIUS_METERS = 50;
/** The same parking lot or block. */
const NEAR_RADIUS_METERS = 200;
/** A lower bound on the length of one degree of latitude, and of longitude at the equator. */
const METERS_PER_DEGREE = 110_000;

export type BoundingBox = { south: number; north: number; west: number; east: number };

export type TripSuggestion = {
  values: Partial<Pick<Trip, 'startLabel' | 'endLabel' | 'purpose' | 'businessId' | 'tripType'>>;
  /** The businesses of the trips that `values` came from. Their locks guard `values`. */
  sourceBusinessIds: string[];
};

type Endpoint = { coordinate: Coordinate | null; label: string; businessId: string };

function createCoordinate(latitude: number | null, longitude: number | null): Coordinate | null {
  return latitude === null || longitude === null ? null : { latitude, longitude };
}

export function getEndpoints(trip: Trip): [start: Endpoint, end: Endpoint] {
  const { businessId } = trip;
  return [
    { coordinate: createCoordinate(trip.startLatitude, trip.startLongitude), label: trip.startLabel, businessId },
    { coordinate: createCoordinate(trip.endLatitude, trip.endLongitude), label: trip.endLabel, businessId },
  ];
}

/** Returns a box that contains every coordinate within `NEAR_RADIUS_METERS`. */
export function getSearchBox({ latitude, longitude }: Coordinate): BoundingBox {
  const latitudeDelta = NEAR_RADIUS_METERS / METERS_PER_DEGREE;
  const longitudeDelta = latitudeDelta / Math.cos((latitude * Math.PI) / 180);
  return {
    south: latitude - latitudeDelta,
    north: latitude + latitudeDelta,
    west: longitude - longitudeDelta,
    east: longitude + longitudeDelta,
  };
}

function measureSeparationMeters(first: Endpoint, second: Endpoint): number {
  return first.coordinate && second.coordinate ? measureMeters(first.coordinate, second.coordinate) : Infinity;
}

/** Returns the first close candidate, or else the first near one, so that a neighbor does not hide an exact match. */
function findNearby<Candidate>(
  candidates: Candidate[],
  getMeters: (candidate: Candidate) => number,
): Candidate | undefined {
  return (
    candidates.find((candidate) => getMeters(candidate) <= CLOSE_RADIUS_METERS) ??
    candidates.find((candidate) => getMeters(candidate) <= NEAR_RADIUS_METERS)
  );
}

function findTripBetween(trips: Trip[], start: Endpoint, end: Endpoint): Trip | undefined {
  return findNearby(trips, (trip) => {
    const [tripStart, tripEnd] = getEndpoints(trip);
    return Math.max(measureSeparationMeters(tripStart, start), measureSeparationMeters(tripEnd, end));
  });
}

/** Returns nothing when the trips to `end` disagree, as they do for the owner's home or shop. */
function findTripTo(trips: Trip[], end: Endpoint): Trip | undefined {
  const arrivals = trips.filter((trip) => measureSeparationMeters(getEndpoints(trip)[1], end) <= NEAR_RADIUS_METERS);
  const variants = new Set(arrivals.map(({ businessId, tripType, purpose }) => [businessId, tripType, purpose].join()));
  return variants.size === 1 ? arrivals[0] : undefined;
}

/**
 * Proposes each label from any earlier endpoint nearby. The purpose, business and type come from an earlier trip on the
 * same route, else on the reverse route, else to the same destination. `earlierTrips` must be sorted newest first.
 */
export function suggestTripValues(trip: Trip, earlierTrips: Trip[]): TripSuggestion {
  const [start, end] = getEndpoints(trip);
  const labelledEndpoints = earlierTrips.flatMap(getEndpoints).filter(({ label }) => label !== '');
  const startMatch = findNearby(labelledEndpoints, (endpoint) => measureSeparationMeters(endpoint, start));
  const endMatch = findNearby(labelledEndpoints, (endpoint) => measureSeparationMeters(endpoint, end));
  const similarTrip =
    findTripBetween(earlierTrips, start, end) ??
    findTripBetween(earlierTrips, end, start) ??
    findTripTo(earlierTrips, end);

  const values: TripSuggestion['values'] = {};
  if (startMatch) values.startLabel = startMatch.label;
  if (endMatch) values.endLabel = endMatch.label;
  if (similarTrip?.purpose) values.purpose = similarTrip.purpose;
  if (similarTrip) {
    values.businessId = similarTrip.businessId;
    values.tripType = similarTrip.tripType;
  }
  const sourceBusinessIds = [startMatch, endMatch, similarTrip].flatMap((source) => source?.businessId ?? []);
  return { values, sourceBusinessIds: [...new Set(sourceBusinessIds)] };
}
