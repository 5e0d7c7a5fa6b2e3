import { findRunningTrip, updateRunningTrip } from '../../database/runningTripRepository';
import { addFixes } from '../../domain/distance/distanceEstimator';
import type { LocationFix } from '../../domain/distance/locationFix';
import type { RunningTrip } from '../../domain/trips/runningTrip';
import { buildActivityContent, reconcileTracking, type TrackingServices } from './reconcileTracking';

/** A car at highway speed covers a tenth of a mile in this time. */
const ACTIVITY_UPDATE_INTERVAL_MS = 5_000;

type StoredBatch = { trip: RunningTrip; isActivityUpdateDue: boolean };

/** Returns null when no trip is running. The transaction serializes overlapping batches. */
function storeBatch({ clock, database }: TrackingServices, fixes: LocationFix[]): Promise<StoredBatch | null> {
  const sortedFixes = [...fixes].sort((first, second) => first.timestampMs - second.timestampMs);
  return database.transaction().execute(async (transaction) => {
    const trip = await findRunningTrip(transaction);
    if (trip === null) return null;

    const nowMs = clock.getNowMs();
    const isActivityUpdateDue = Math.abs(nowMs - trip.activityUpdatedAt) >= ACTIVITY_UPDATE_INTERVAL_MS;
    const changes = {
      distanceState: addFixes(trip.distanceState, sortedFixes),
      activityUpdatedAt: isActivityUpdateDue ? nowMs : trip.activityUpdatedAt,
    };
    await updateRunningTrip(transaction, changes);
    return { trip: { ...trip, ...changes }, isActivityUpdateDue };
  });
}

async function handleFixes(services: TrackingServices, fixes: LocationFix[]): Promise<void> {
  const batch = await storeBatch(services, fixes);
  if (batch === null) {
    await reconcileTracking(services);
  } else if (batch.isActivityUpdateDue) {
    await services.tripActivity.updateActivity(await buildActivityContent(services, batch.trip)).catch(console.warn);
  }
}

/** An entry point calls this at module scope, because iOS delivers fixes whether or not a screen is mounted. */
export function defineLocationTask(services: TrackingServices): void {
  services.locationTracker.defineTask((fixes) => handleFixes(services, fixes));
}
