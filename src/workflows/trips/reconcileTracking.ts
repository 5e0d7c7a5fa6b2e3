import { findRecord } from '../../database/recordStore';
import { findRunningTrip, updateRunningTrip } from '../../database/runningTripRepository';
import { runExclusively } from '../../domain/concurrency/runExclusively';
import { formatDistance } from '../../domain/mileage/miles';
import { getStopHref, getTripProgress, type RunningTrip } from '../../domain/trips/runningTrip';
import type { Services } from '../../services/services';
import type { TripActivityContent } from '../../services/tripActivity';

export type TrackingServices = Pick<
  Services,
  'appState' | 'clock' | 'database' | 'locationTracker' | 'notifications' | 'tripActivity'
>;

const STOP_PROMPT_NOTIFICATION_ID = 'trip:stop-prompt';
const RUNNING_TRIP_HREF = '/running-trip';
const ACTIVITY_STALE_TIMEOUT_MS = 120_000;

/** The Lock Screen is visible without Face ID, so a business with a lock has no figures there even while unlocked. */
export async function buildActivityContent(
  { clock, database }: TrackingServices,
  trip: RunningTrip,
): Promise<TripActivityContent> {
  const business = await findRecord(database, 'business', trip.businessId);
  const nowMs = clock.getNowMs();
  const milesText = formatDistance(getTripProgress(trip, nowMs).distanceTenths);
  return {
    progress: business?.isLocked ? null : { startedAt: trip.startedAt, milesText },
    href: RUNNING_TRIP_HREF,
    stopHref: getStopHref(trip.id),
    staleAt: nowMs + ACTIVITY_STALE_TIMEOUT_MS,
  };
}

// iOS ends an activity after eight hours, and starts one only for an app in the foreground.
async function showActivity(services: TrackingServices, trip: RunningTrip): Promise<void> {
  const { appState, tripActivity } = services;
  const content = await buildActivityContent(services, trip);
  if (await tripActivity.hasActivity()) await tripActivity.updateActivity(content);
  else if (appState.getStatus() !== 'background') await tripActivity.startActivity(content);
}

async function scheduleStopPrompt({ clock, notifications }: TrackingServices, trip: RunningTrip): Promise<void> {
  const delaySeconds = Math.ceil((trip.stopPromptAt - clock.getNowMs()) / 1000);
  if (delaySeconds <= 0 || (await notifications.getPermission()) !== 'granted') return;
  await notifications.scheduleNotification({
    id: STOP_PROMPT_NOTIFICATION_ID,
    title: 'Still driving?',
    body: 'A trip is still running. Stop it if you’ve arrived.',
    href: RUNNING_TRIP_HREF,
    trigger: { delaySeconds },
  });
}

async function enableTracking(services: TrackingServices, trip: RunningTrip): Promise<void> {
  const locationPermission = await services.locationTracker.requestPermission();
  if (locationPermission !== trip.locationPermission)
    await updateRunningTrip(services.database, { locationPermission });
  if (locationPermission !== 'denied') await services.locationTracker.startUpdates();
  await showActivity(services, trip).catch(console.warn);
  await scheduleStopPrompt(services, trip).catch(console.warn);
}

async function disableTracking({ locationTracker, notifications, tripActivity }: TrackingServices): Promise<void> {
  await locationTracker.stopUpdates().catch(console.warn);
  await tripActivity.endActivity().catch(console.warn);
  await notifications.cancelNotification(STOP_PROMPT_NOTIFICATION_ID).catch(console.warn);
}

/**
 * Makes the location updates, the Live Activity and the notification match the `running_trip` table. It rejects if the
 * updates cannot start, and only logs the failure of another device call.
 *
 * Calls are serialized. Otherwise one that found no trip could stop the updates that a later one has just started.
 */
export function reconcileTracking(services: TrackingServices): Promise<void> {
  return runExclusively(services.locationTracker, async () => {
    const trip = await findRunningTrip(services.database);
    await (trip ? enableTracking(services, trip) : disableTracking(services));
  });
}

/** Reconciles when a business changes, because it may have gained a lock. Returns a function that unsubscribes. */
export function watchRunningTrip(services: TrackingServices & Pick<Services, 'databaseChanges'>): () => void {
  return services.databaseChanges.addListener((tableNames) => {
    if (tableNames.includes('business')) reconcileTracking(services).catch(console.warn);
  });
}
