import { findLiveRecord } from '../../database/recordStore';
import type { Database } from '../../database/schema';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import { formatQuarter, getFiscalQuarter } from '../../domain/dates/periods';
import { UserFacingError } from '../../domain/errors/userFacingError';
import { joinCaption } from '../../domain/text/formatting';

/** Returns "Bakery · Q3 2026" for the first live business of `businessIds`, and throws if none is live. */
export async function describeDestination(
  database: Database,
  businessIds: string[],
  date: CalendarDate,
): Promise<string> {
  for (const businessId of businessIds) {
    const business = await findLiveRecord(database, 'business', businessId);
    if (business === null) continue;
    const { name, fiscalStartMonth } = business;
    return joinCaption(name, formatQuarter(getFiscalQuarter(date, fiscalStartMonth), fiscalStartMonth));
  }
  throw new UserFacingError('That business is no longer here. Choose another one.');
}
