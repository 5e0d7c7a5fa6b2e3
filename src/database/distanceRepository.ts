import { type RawBuilder, sql } from 'kysely';
import type { DateRange } from '../domain/dates/calendarDate';
import { getYearRange, isInRange } from '../domain/dates/periods';
import type { MileageRate } from '../domain/mileage/rates';
import type { DistanceSum } from '../domain/reports/journal';
import type { AnnualDistance } from '../domain/tax/vehicleUse';
import type { DistanceGroup } from '../domain/trips/tripTotals';
import { matchAny, matchIndexedRange } from './reportRepository';
import type { Database } from './schema';

type DistanceFilter = { businessIds: string[]; range: DateRange; rateTable: MileageRate[] };

// These literals repeat the condition of the partial index, which a bound parameter would not match.
const BUSINESS_TRIPS = sql`trip INDEXED BY trip_business_distance
  WHERE deletedAt IS NULL AND status = 'saved' AND tripType = 'business'`;

/** Builds the clauses that group business trips by business, vehicle and month. A change of rate divides a month. */
function buildTripGroups({ businessIds, range, rateTable }: DistanceFilter): RawBuilder<unknown> {
  const rateConditions = rateTable
    .filter(({ effectiveFrom }) => isInRange(effectiveFrom, range) && !effectiveFrom.endsWith('-01'))
    .map(({ effectiveFrom }) => sql`date >= ${effectiveFrom}`);
  return sql`FROM ${BUSINESS_TRIPS} AND ${matchIndexedRange('date', range)} AND ${matchAny('businessId', businessIds)}
    GROUP BY ${sql.join([sql`businessId, vehicleId, substr(date, 1, 7)`, ...rateConditions])}
    ORDER BY min(date), businessId, vehicleId`;
}

export async function sumDistances(database: Database, filter: DistanceFilter): Promise<DistanceSum[]> {
  const { rows } = await sql<DistanceSum>`
    SELECT businessId, vehicleId, min(date) AS date, sum(distanceTenths) AS distanceTenths ${buildTripGroups(filter)}
  `.execute(database);
  return rows;
}

export async function listDistanceGroups(database: Database, filter: DistanceFilter): Promise<DistanceGroup[]> {
  const { rows } = await sql<{ groupJson: string }>`
    SELECT json_object(
      'businessId', businessId, 'vehicleId', vehicleId, 'date', min(date),
      'distancesTenths', json_group_array(distanceTenths)
    ) AS groupJson ${buildTripGroups(filter)}
  `.execute(database);
  return rows.map(({ groupJson }) => JSON.parse(groupJson) as DistanceGroup);
}

/** Reads every business, locked and deleted ones included. The caller must not display their miles. */
export async function sumAnnualDistances(database: Database, calendarYears: number[]): Promise<AnnualDistance[]> {
  const distances: AnnualDistance[] = [];
  for (const year of new Set(calendarYears)) {
    const { rows } = await sql<Omit<AnnualDistance, 'year'>>`
      SELECT businessId, vehicleId, sum(distanceTenths) AS distanceTenths
      FROM ${BUSINESS_TRIPS} AND ${matchIndexedRange('date', getYearRange(year, 1))}
      GROUP BY businessId, vehicleId
    `.execute(database);
    distances.push(...rows.map((row) => ({ ...row, year })));
  }
  return distances;
}
