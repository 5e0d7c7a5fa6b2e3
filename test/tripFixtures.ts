import { findRecord } from '../src/database/recordStore';
import { findRunningTrip } from '../src/database/runningTripRepository';
import { defineLocationTask } from '../src/workflows/trips/locationTask';
import { startTrip, stopTrip } from '../src/workflows/trips/trackTrip';
import { createTestServices } from './createTestServices';
import { DRIVE_START_MS, generateFixes } from './driveFixtures';
import { insertBusiness } from './records';

const ONE_MILE_PER_MINUTE = 1609.344 / 60;

/** Ten miles in a straight line. The fix at index 60 × n is n miles from the start. */
export const TEN_MILE_DRIVE = generateFixes({ seconds: 600, metersPerSecond: ONE_MILE_PER_MINUTE });

export function setElapsedSeconds(services, seconds) {
  services.setNow(new Date(DRIVE_START_MS + seconds * 1000).toISOString());
}

/** Does what an entry point does. With the `storage` of earlier services, it is a launch after a kill. */
export function launchProcess({ elapsedSeconds = 0, ...options } = {}) {
  const services = createTestServices(options);
  setElapsedSeconds(services, elapsedSeconds);
  defineLocationTask(services);
  return services;
}

/** Creates a phone with one business, unlocked if it has a lock, and starts a trip at `DRIVE_START_MS`. */
export async function createRunningTripContext(businessFields = {}) {
  const services = launchProcess();
  const business = await insertBusiness(services, businessFields);
  if (business.isLocked) services.unlockedBusinessIds.add(business.id);
  await startTrip(services);
  return { services, business };
}

/** Delivers `fixes` as one batch, at the time of the last one. */
export function deliverBatch(services, fixes) {
  services.setNow(new Date(fixes.at(-1).timestampMs).toISOString());
  return services.locationTracker.deliverFixes(fixes);
}

/** Stops the running trip and returns its record. */
export async function stopRunningTrip(services) {
  const { id } = await findRunningTrip(services.database);
  await stopTrip(services, id);
  return findRecord(services.database, 'trip', id);
}
