import { measureMeters, type LocationFix } from './locationFix';

/** A larger error radius indicates a Wi-Fi or cell tower position, which can be on another street. */
const MAX_ACCURACY_METERS = 50;
/** The typical accuracy of a phone under open sky. Used when a fix reports none. */
const DEFAULT_ACCURACY_METERS = 5;
/** About 155 mph, the usual limit of a production car. */
const MAX_SPEED_METERS_PER_SECOND = 70;
/** Hard acceleration or braking, about 0.4 g. */
const MAX_ACCELERATION_METERS_PER_SECOND_SQUARED = 4;
/** Above the speed noise of a stationary receiver, and above walking speed. */
const MIN_DRIVING_SPEED_METERS_PER_SECOND = 2;

/** A fix with a valid coordinate, a known accuracy, and a speed that is possible or `null`. */
export type UsableFix = LocationFix & { accuracyMeters: number };

/** Returns `null` for an invalid or inaccurate fix. iOS marks an invalid accuracy or speed by a negative value. */
export function parseUsableFix(fix: LocationFix): UsableFix | null {
  const { timestampMs, latitude, longitude, speedMetersPerSecond: speed } = fix;
  const accuracyMeters = fix.accuracyMeters ?? DEFAULT_ACCURACY_METERS;
  const isUsable =
    Number.isFinite(timestampMs) &&
    isInRange(latitude, -90, 90) &&
    isInRange(longitude, -180, 180) &&
    isInRange(accuracyMeters, 0, MAX_ACCURACY_METERS);
  if (!isUsable) return null;
  const isSpeedValid = speed !== null && isInRange(speed, 0, MAX_SPEED_METERS_PER_SECOND);
  return { timestampMs, latitude, longitude, accuracyMeters, speedMetersPerSecond: isSpeedValid ? speed : null };
}

export function hasDrivingSpeed({ speedMetersPerSecond }: UsableFix): boolean {
  return speedMetersPerSecond !== null && speedMetersPerSecond >= MIN_DRIVING_SPEED_METERS_PER_SECOND;
}

/** Detects a moving receiver that reports its previous coordinate under a new timestamp. */
export function hasStaleCoordinate(previous: UsableFix, fix: UsableFix): boolean {
  return hasDrivingSpeed(fix) && fix.latitude === previous.latitude && fix.longitude === previous.longitude;
}

/** Tests whether a car with the reported speeds could have produced both fixes. */
export function isReachable(from: UsableFix, to: UsableFix): boolean {
  if (from.speedMetersPerSecond === null && to.speedMetersPerSecond === null) return isReachableAtMaxSpeed(from, to);
  // Accelerating for half of the interval and braking for the other half raises the mean speed by a * t / 4.
  const speedGain = (MAX_ACCELERATION_METERS_PER_SECOND_SQUARED * measureSeconds(from, to)) / 4;
  const meanSpeed = Math.max(from.speedMetersPerSecond ?? 0, to.speedMetersPerSecond ?? 0) + speedGain;
  return isReachableAtSpeed(from, to, Math.min(meanSpeed, MAX_SPEED_METERS_PER_SECOND));
}

export function isReachableAtMaxSpeed(from: UsableFix, to: UsableFix): boolean {
  return isReachableAtSpeed(from, to, MAX_SPEED_METERS_PER_SECOND);
}

export function measureSeconds(from: UsableFix, to: UsableFix): number {
  return (to.timestampMs - from.timestampMs) / 1000;
}

/** Returns the separation of two fixes that their reported errors alone can explain. */
export function sumAccuracyMeters(from: UsableFix, to: UsableFix): number {
  return from.accuracyMeters + to.accuracyMeters;
}

function isReachableAtSpeed(from: UsableFix, to: UsableFix, metersPerSecond: number): boolean {
  const seconds = measureSeconds(from, to);
  return seconds > 0 && measureMeters(from, to) <= metersPerSecond * seconds + sumAccuracyMeters(from, to);
}

function isInRange(value: number, minimum: number, maximum: number): boolean {
  return value >= minimum && value <= maximum;
}
