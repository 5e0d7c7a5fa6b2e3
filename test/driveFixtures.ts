import { type DriveLeg, generateDrive } from '../dev/fakes/driveGenerator';
import {
  addFixes,
  createDistanceState,
  summarizeDistance,
  type DistanceSummary,
} from '../src/domain/distance/distanceEstimator';
import type { LocationFix } from '../src/domain/distance/locationFix';

export { moveCoordinate } from '../dev/fakes/driveGenerator';

export const DRIVE_START_MS = Date.UTC(2026, 5, 1, 15);

/** Returns exact fixes of a drive that starts northward. The fix at index n is n seconds after `DRIVE_START_MS`. */
export function generateFixes(...legs: DriveLeg[]): LocationFix[] {
  return generateDrive(DRIVE_START_MS, legs);
}

export function summarizeFixes(fixes: LocationFix[]): DistanceSummary {
  return summarizeDistance(addFixes(createDistanceState(DRIVE_START_MS), fixes));
}
