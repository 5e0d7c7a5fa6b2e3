import type { CalendarDate } from '../dates/calendarDate';
import { type DistanceState, summarizeDistance } from '../distance/distanceEstimator';
import { convertMetersToTenths } from '../mileage/miles';
import { TRIP_DEFAULTS, type TripFields } from './trip';

/** With `approximate`, every fix is too coarse to measure with. */
export type LocationPermission = 'precise' | 'approximate' | 'denied';

export const STOP_PROMPT_DELAY_MS = 12 * 60 * 60 * 1000;
/** A receiver with a view of the sky reports every second. */
const WEAK_SIGNAL_TIMEOUT_SECONDS = 20;
/** A receiver needs up to this long for its first fix, and a shorter interval hides little distance. */
const MIN_REPORTED_GAP_SECONDS = 60;

/** The trip that is being tracked. It stays on this phone, and becomes a `trip` record with the same id on Stop. */
export type RunningTrip = {
  id: string;
  businessId: string;
  /** The local date at the start. */
  date: CalendarDate;
  startedAt: number;
  distanceState: DistanceState;
  /** As of the app's latest return to the foreground. */
  locationPermission: LocationPermission;
  /** From this instant, the app asks whether to stop. */
  stopPromptAt: number;
  activityUpdatedAt: number;
};

type MeasuredTrip = Pick<RunningTrip, 'id' | 'businessId' | 'date' | 'startedAt' | 'distanceState'>;

export type TripProgress = {
  distanceTenths: number;
  elapsedSeconds: number;
  /** The time without GPS, the current outage included. */
  gapSeconds: number;
  signal: 'searching' | 'good' | 'weak';
};

export function getStopHref(tripId: string): string {
  return `/stop-trip?id=${tripId}`;
}

export function getTripProgress({ distanceState, startedAt }: MeasuredTrip, nowMs: number): TripProgress {
  const { distanceMeters, lastUsableFixMs, gapSeconds } = summarizeDistance(distanceState);
  const outageSeconds = (nowMs - (lastUsableFixMs ?? startedAt)) / 1000;
  const signalWithinTimeout = lastUsableFixMs === null ? 'searching' : 'good';
  return {
    distanceTenths: convertMetersToTenths(distanceMeters),
    elapsedSeconds: Math.max(0, Math.floor((nowMs - startedAt) / 1000)),
    gapSeconds: Math.round(gapSeconds + (outageSeconds > MIN_REPORTED_GAP_SECONDS ? outageSeconds : 0)),
    signal: outageSeconds > WEAK_SIGNAL_TIMEOUT_SECONDS ? 'weak' : signalWithinTimeout,
  };
}

/** Four decimals are about 11 m, which is enough to recognize an endpoint. */
function roundDegrees(degrees: number | undefined): number | null {
  return degrees === undefined ? null : Number(degrees.toFixed(4));
}

export function buildReviewTrip(trip: MeasuredTrip, vehicleId: string, endedAt: number): TripFields {
  const { firstCoordinate, lastCoordinate, gapMeters } = summarizeDistance(trip.distanceState);
  const { distanceTenths, gapSeconds } = getTripProgress(trip, endedAt);
  return {
    ...TRIP_DEFAULTS,
    id: trip.id,
    businessId: trip.businessId,
    vehicleId,
    date: trip.date,
    source: 'gps',
    status: 'review',
    startedAt: trip.startedAt,
    endedAt,
    distanceTenths,
    measuredDistanceTenths: distanceTenths,
    gapSeconds,
    gapDistanceTenths: convertMetersToTenths(gapMeters),
    startLatitude: roundDegrees(firstCoordinate?.latitude),
    startLongitude: roundDegrees(firstCoordinate?.longitude),
    endLatitude: roundDegrees(lastCoordinate?.latitude),
    endLongitude: roundDegrees(lastCoordinate?.longitude),
  };
}
