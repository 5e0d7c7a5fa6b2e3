import { sql } from 'kysely';
import type { CalendarDate } from '../domain/dates/calendarDate';
import type { Database } from './schema';

/** Returns the first and last item dates and trip dates of `businessId`. Each is one index lookup. */
export async function listBoundaryDates(database: Database, businessId: string): Promise<CalendarDate[]> {
  const { rows } = await sql<{ date: CalendarDate | null }>`
    SELECT min(date) AS date FROM allocation WHERE businessId = ${businessId}
    UNION ALL SELECT max(date) FROM allocation WHERE businessId = ${businessId}
    UNION ALL SELECT min(date) FROM trip WHERE businessId = ${businessId} AND deletedAt IS NULL
    UNION ALL SELECT max(date) FROM trip WHERE businessId = ${businessId} AND deletedAt IS NULL
  `.execute(database);
  return rows.flatMap((row) => row.date ?? []);
}
