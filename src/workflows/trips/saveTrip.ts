import { findLiveRecord, writeRecord } from '../../database/recordStore';
import { listTripsOnDates } from '../../database/tripRepository';
import { runWriteTransaction, type WriteServices } from '../../database/writeTransaction';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import { assertDateNotInFuture } from '../../domain/dates/futureDates';
import { deriveId } from '../../domain/records/deriveId';
import { formatCount } from '../../domain/text/formatting';
import { isSameRoute } from '../../domain/trips/routes';
import type { Trip, TripFields } from '../../domain/trips/trip';
import { type AccessServices, listVisibleBusinessIds } from '../businesses/businessAccess';
import { describeDestination } from '../records/describeDestination';
import { getLiveRecord } from '../records/loadRecord';
import { assertChangesUnlocked } from '../records/saveRecord';
import type { UndoableResult } from '../records/undoChanges';

/** Saves `fields`, and a copy on each of `extraDates`. The ids of the copies are derived, so a repeat adds nothing. */
export function saveTrip(
  services: WriteServices & AccessServices,
  fields: TripFields,
  extraDates: CalendarDate[] = [],
): Promise<UndoableResult> {
  const copies = extraDates
    .filter((date) => date !== fields.date)
    .map((date) => ({ ...fields, id: deriveId('trip', fields.id, date), date }));

  return runWriteTransaction(services, async (transaction) => {
    const { database, changes } = transaction;
    const previous = await findLiveRecord(database, 'trip', fields.id);
    for (const trip of [fields, ...copies]) {
      if (trip.date !== previous?.date) assertDateNotInFuture(trip.date, services.clock.getToday());
      await writeRecord(transaction, 'trip', trip);
    }
    await assertChangesUnlocked(transaction, services.unlockedBusinessIds);

    const destination = await describeDestination(database, [fields.businessId], fields.date);
    if (copies.length === 0) return { message: `Saved to ${destination}`, changes };
    // The dates can span quarters, so the message names only the business.
    const { name } = await getLiveRecord(database, 'business', fields.businessId);
    return { message: `Saved ${formatCount(changes.length, 'trip')} to ${name}`, changes };
  });
}

/**
 * Lists the visible trips on the route of `fields` whose date is its date or one of `extraDates`. An edit that keeps a
 * saved trip's date and route has none, because the owner has accepted them before.
 */
export async function findDuplicateTrips(
  services: AccessServices,
  fields: TripFields,
  extraDates: CalendarDate[],
): Promise<Trip[]> {
  const stored = await findLiveRecord(services.database, 'trip', fields.id);
  if (stored?.status === 'saved' && stored.date === fields.date && isSameRoute(stored, fields)) return [];
  const businessIds = await listVisibleBusinessIds(services);
  const trips = await listTripsOnDates(services.database, businessIds, [fields.date, ...extraDates]);
  return trips.filter((trip) => trip.id !== fields.id && isSameRoute(trip, fields));
}
