import { sql } from 'kysely';
import { type DateRange, getYear } from '../domain/dates/calendarDate';
import type { DrivenRange } from '../domain/vehicles/drivenRanges';
import type { Database } from './schema';

/** Reads the business trips from the year before `range` through the year after it. The result is sorted by `startDate`. */
export async function listDrivenRanges(
  database: Database,
  businessId: string,
  range: DateRange,
): Promise<DrivenRange[]> {
  const firstYear = String(getYear(range.startDate) - 1);
  const lastYear = String(getYear(range.endDate) + 1);
  const { rows } = await sql<DrivenRange>`
    SELECT vehicleId, min(date) AS startDate, max(date) AS endDate FROM trip INDEXED BY trip_business_distance
    WHERE deletedAt IS NULL AND status = 'saved' AND tripType = 'business'
      AND substr(date, 1, 4) BETWEEN ${firstYear} AND ${lastYear} AND businessId = ${businessId}
    GROUP BY vehicleId ORDER BY startDate
  `.execute(database);
  return rows;
}
