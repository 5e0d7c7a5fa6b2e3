import type { DateRange } from '../domain/dates/calendarDate';
import type { Trip } from '../domain/trips/trip';
import { decodeRow } from './rowCodec';
import type { Database } from './schema';

/** Lists the reviewed trips in `range`, newest first. */
export async function listSavedTrips(
  database: Database,
  visibleBusinessIds: string[],
  range: DateRange,
): Promise<Trip[]> {
  const rows = await database
    .selectFrom('trip')
    .selectAll()
    .where('businessId', 'in', visibleBusinessIds)
    .where((eb) => eb.between('date', range.startDate, range.endDate))
    .where('deletedAt', 'is', null)
    .where('status', '=', 'saved')
    .orderBy('date', 'desc')
    .orderBy('createdAt', 'desc')
    .execute();
  return rows.map((row) => decodeRow('trip', row));
}
