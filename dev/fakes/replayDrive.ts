import { findRunningTrip } from '../../src/database/runningTripRepository';
import type { Database } from '../../src/database/schema';
import { generateDrive } from './driveGenerator';
import type { FakeLocationTracker } from './locationTracker';

/** 1.0 mile in one minute. It ends parked, and each `timestampMs` is an offset from the start. */
export const SAMPLE_DRIVE = generateDrive(0, [
  { seconds: 5, metersPerSecond: 22 },
  { seconds: 25, metersPerSecond: 31 },
  { seconds: 10, metersPerSecond: 20, turnDegrees: 90 },
  { seconds: 18, metersPerSecond: 29 },
  { seconds: 2, metersPerSecond: 0 },
]);

/** Delivers one fix of `SAMPLE_DRIVE` a second during every trip. After a reload it continues at the elapsed time. */
export function replayDrive({
  database,
  locationTracker,
}: {
  database: Database;
  locationTracker: FakeLocationTracker;
}): void {
  async function deliverCurrentFix(): Promise<void> {
    const trip = locationTracker.isUpdating() ? await findRunningTrip(database) : null;
    if (trip === null) return;
    const elapsedSeconds = Math.floor((Date.now() - trip.startedAt) / 1000);
    const fix = SAMPLE_DRIVE[Math.min(elapsedSeconds, SAMPLE_DRIVE.length - 1)];
    if (fix) await locationTracker.deliverFixes([{ ...fix, timestampMs: trip.startedAt + elapsedSeconds * 1000 }]);
  }
  setInterval(deliverCurrentFix, 1000);
}
