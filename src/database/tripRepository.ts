import { type SelectQueryBuilder, sql } from 'kysely';
import type { CalendarDate, DateRange } from '../domain/dates/calendarDate';
import type { BoundingBox } from '../domain/trips/suggestions';
import type { Trip } from '../domain/trips/trip';
import { decodeRow } from './rowCodec';
import type { Database, Schema } from './schema';

type TripQuery = SelectQueryBuilder<Schema, 'trip', object>;

export type VehicleYearDistance = { vehicleId: string; year: number; distanceTenths: number };

// `status` is a literal, because SQLite matches a partial index against the text of the query.
function selectTrips(database: Database, businessIds: string[], status: Trip['status']): TripQuery {
  return database
    .selectFrom('trip')
    .where('businessId', 'in', businessIds)
    .where('deletedAt', 'is', null)
    .where('status', '=', sql.lit(status));
}

function selectSavedTripsInRange(database: Database, businessIds: string[], range: DateRange): TripQuery {
  return selectTrips(database, businessIds, 'saved').where((eb) => eb.between('date', range.startDate, range.endDate));
}

// This is the order of `trip_by_business` reversed, so a limited query stops early within each business.
async function listNewestFirst(query: TripQuery): Promise<Trip[]> {
  const rows = await query
    .selectAll()
    .orderBy('date', 'desc')
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .execute();
  return rows.map((row) => decodeRow('trip', row));
}

/** Lists the reviewed trips in `range`, newest first. */
export function listSavedTrips(
  database: Database,
  visibleBusinessIds: string[],
  range: DateRange,
  page?: { offset: number; limit: number },
): Promise<Trip[]> {
  const query = selectSavedTripsInRange(database, visibleBusinessIds, range);
  return listNewestFirst(page ? query.limit(page.limit).offset(page.offset) : query);
}

export function listReviewTrips(database: Database, visibleBusinessIds: string[]): Promise<Trip[]> {
  return listNewestFirst(selectTrips(database, visibleBusinessIds, 'review'));
}

export function listRecentTrips(database: Database, visibleBusinessIds: string[], limit: number): Promise<Trip[]> {
  return listNewestFirst(selectTrips(database, visibleBusinessIds, 'saved').limit(limit));
}

export function listTripsOnDates(
  database: Database,
  visibleBusinessIds: string[],
  dates: CalendarDate[],
): Promise<Trip[]> {
  return listNewestFirst(selectTrips(database, visibleBusinessIds, 'saved').where('date', 'in', dates));
}

/** Lists the newest reviewed trips that start or end inside `box`. */
export function listTripsInBox(
  database: Database,
  visibleBusinessIds: string[],
  { south, north, west, east }: BoundingBox,
  limit: number,
): Promise<Trip[]> {
  return listNewestFirst(
    selectTrips(database, visibleBusinessIds, 'saved')
      .where((eb) =>
        eb.or([
          eb.and([eb.between('startLatitude', south, north), eb.between('startLongitude', west, east)]),
          eb.and([eb.between('endLatitude', south, north), eb.between('endLongitude', west, east)]),
        ]),
      )
      .limit(limit),
  );
}

/** Sums the reviewed trips of every type by vehicle and calendar year. */
export function listVehicleYearDistances(
  database: Database,
  visibleBusinessIds: string[],
  range?: DateRange,
): Promise<VehicleYearDistance[]> {
  const query = range
    ? selectSavedTripsInRange(database, visibleBusinessIds, range)
    : selectTrips(database, visibleBusinessIds, 'saved');
  return query
    .select((eb) => [
      'vehicleId',
      sql<number>`CAST(substr(date, 1, 4) AS INTEGER)`.as('year'),
      eb.fn.sum<number>('distanceTenths').as('distanceTenths'),
    ])
    .groupBy(['vehicleId', 'year'])
    .execute();
}
