import type { Database } from '../../database/schema';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import { formatQuarter, getFiscalQuarter } from '../../domain/dates/periods';
import { joinCaption } from '../../domain/text/formatting';
import { getLiveRecord } from './getLiveRecord';

/** "Bakery · Q3 2026" */
export async function describeDestination(database: Database, businessId: string, date: CalendarDate): Promise<string> {
  const { name, fiscalStartMonth } = await getLiveRecord(database, 'business', businessId);
  return joinCaption(name, formatQuarter(getFiscalQuarter(date, fiscalStartMonth), fiscalStartMonth));
}
