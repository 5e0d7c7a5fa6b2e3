import { Geodesic } from 'geographiclib-geodesic';
import type { Coordinate, LocationFix } from '../../src/domain/distance/locationFix';

/** A part of a drive at constant speed. `turnDegrees` is spread evenly over `seconds`. */
export type DriveLeg = { seconds: number; metersPerSecond: number; turnDegrees?: number };

/** Returns exact fixes of a drive that starts northward. The fix at index n is n seconds after `startMs`. */
export function generateDrive(startMs: number, legs: DriveLeg[]): LocationFix[] {
  let headingDegrees = 0;
  let fix: LocationFix = {
    timestampMs: startMs,
    latitude: 40,
    longitude: -105,
    accuracyMeters: 5,
    speedMetersPerSecond: legs[0]?.metersPerSecond ?? 0,
  };
  const fixes = [fix];
  for (const { seconds, metersPerSecond, turnDegrees = 0 } of legs) {
    for (let second = 0; second < seconds; second++) {
      headingDegrees += turnDegrees / seconds;
      fix = {
        ...moveCoordinate(fix, metersPerSecond, headingDegrees),
        timestampMs: fix.timestampMs + 1000,
        speedMetersPerSecond: metersPerSecond,
      };
      fixes.push(fix);
    }
  }
  return fixes;
}

/** The default heading is east, which is across a generated drive's initial direction. */
export function moveCoordinate<Value extends Coordinate>(value: Value, meters: number, headingDegrees = 90): Value {
  const { lat2, lon2 } = Geodesic.WGS84.Direct(value.latitude, value.longitude, headingDegrees, meters);
  return { ...value, latitude: lat2, longitude: lon2 };
}
