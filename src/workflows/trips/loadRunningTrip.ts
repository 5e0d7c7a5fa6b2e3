import { findLiveRecord } from '../../database/recordStore';
import { findRunningTrip } from '../../database/runningTripRepository';
import type { RunningTrip } from '../../domain/trips/runningTrip';
import { type AccessServices, listHiddenBusinesses } from '../businesses/businessAccess';

export type RunningTripView = Pick<RunningTrip, 'id' | 'businessId' | 'locationPermission' | 'stopPromptAt'> & {
  /** Null while the business is locked. `businessName` is null after the business is deleted. */
  details: { trip: RunningTrip; businessName: string | null } | null;
};

/** Returns what a screen may display of the running trip, or null when no trip is running. */
export async function loadRunningTrip({
  database,
  unlockedBusinessIds,
}: AccessServices): Promise<RunningTripView | null> {
  const trip = await findRunningTrip(database);
  if (trip === null) return null;
  const { id, businessId, locationPermission, stopPromptAt } = trip;
  const hiddenBusinesses = await listHiddenBusinesses(database, unlockedBusinessIds);
  const isHidden = hiddenBusinesses.some((business) => business.id === businessId);
  const businessName = (await findLiveRecord(database, 'business', businessId))?.name ?? null;
  return { id, businessId, locationPermission, stopPromptAt, details: isHidden ? null : { trip, businessName } };
}
