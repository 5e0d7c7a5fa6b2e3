import { Geodesic } from 'geographiclib-geodesic';

export type Coordinate = { latitude: number; longitude: number };

/** One position report. `null` means that the receiver did not report the value. */
export type LocationFix = Coordinate & {
  timestampMs: number;
  accuracyMeters: number | null;
  speedMetersPerSecond: number | null;
};

/** Returns the geodesic distance on the WGS 84 ellipsoid. */
export function measureMeters(from: Coordinate, to: Coordinate): number {
  const { s12 } = Geodesic.WGS84.Inverse(from.latitude, from.longitude, to.latitude, to.longitude, Geodesic.DISTANCE);
  return s12 ?? Number.NaN;
}
