import { writeRecord } from '../../database/recordStore';
import {
  deleteRunningTrip,
  findRunningTrip,
  insertRunningTrip,
  updateRunningTrip,
} from '../../database/runningTripRepository';
import { runWriteTransaction, type WriteServices } from '../../database/writeTransaction';
import { createDistanceState } from '../../domain/distance/distanceEstimator';
import { UserFacingError } from '../../domain/errors/userFacingError';
import { buildReviewTrip, STOP_PROMPT_DELAY_MS } from '../../domain/trips/runningTrip';
import type { AccessServices } from '../businesses/businessAccess';
import { loadBusinessScope } from '../businesses/businessScope';
import { findDefaultVehicleId } from '../vehicles/loadVehicles';
import { reconcileTracking, type TrackingServices } from './reconcileTracking';

/** Why a trip could not start. */
export type StartFailure = 'denied' | 'approximate' | 'unavailable';

async function requestNotificationPermission(services: TrackingServices): Promise<void> {
  if ((await services.notifications.getPermission()) !== 'undetermined') return;
  await services.notifications.requestPermission();
  await reconcileTracking(services);
}

/** Starts a trip for the current business. If a trip is already running, it continues and no other starts. */
export async function startTrip(
  services: TrackingServices & WriteServices & AccessServices,
): Promise<'running' | StartFailure> {
  const { clock, database, idGenerator, locationTracker } = services;
  if (await findRunningTrip(database)) return 'running';
  const { defaultBusinessId } = await loadBusinessScope(services);
  if (defaultBusinessId === null) throw new UserFacingError('Add or unlock a business first.');
  const locationPermission = await locationTracker.requestPermission();
  if (locationPermission !== 'precise') return locationPermission;

  const startedAt = clock.getNowMs();
  const isInserted = await insertRunningTrip(database, {
    id: idGenerator.generateId(),
    businessId: defaultBusinessId,
    date: clock.getLocalDate(startedAt),
    startedAt,
    distanceState: createDistanceState(startedAt),
    locationPermission,
    stopPromptAt: startedAt + STOP_PROMPT_DELAY_MS,
    activityUpdatedAt: startedAt,
  });
  if (!isInserted) return 'running';

  try {
    await reconcileTracking(services);
  } catch (error) {
    console.warn('Location updates failed to start', error);
    await deleteRunningTrip(database);
    return 'unavailable';
  }
  // This comes last, so that the trip is measured while the system prompt is open.
  await requestNotificationPermission(services).catch(console.warn);
  return 'running';
}

/** Turns the running trip into a record in `review`, however short. Does nothing unless `tripId` is the running trip. */
export async function stopTrip(services: TrackingServices & WriteServices, tripId: string): Promise<void> {
  await runWriteTransaction(services, async (transaction) => {
    const { database, nowMs } = transaction;
    const trip = await findRunningTrip(database);
    if (trip?.id !== tripId) return;
    const vehicleId = await findDefaultVehicleId(database, trip.businessId);
    await writeRecord(transaction, 'trip', buildReviewTrip(trip, vehicleId, nowMs));
    await deleteRunningTrip(database);
  });
  await reconcileTracking(services);
}

export async function postponeStopPrompt(services: TrackingServices): Promise<void> {
  await updateRunningTrip(services.database, { stopPromptAt: services.clock.getNowMs() + STOP_PROMPT_DELAY_MS });
  await reconcileTracking(services);
}
