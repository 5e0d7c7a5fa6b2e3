import { sumLedgerEntriesByEvent } from '../../database/ledgerRepository';
import { listLiveRecords } from '../../database/recordStore';
import { groupBy } from '../../domain/collections/groupBy';
import type { BusinessEvent } from '../../domain/events/event';
import { EMPTY_LEDGER_TOTALS, type LedgerTotals } from '../../domain/items/ledger';
import { type AccessServices, listVisibleBusinessIds } from '../businesses/businessAccess';

/** Lists the events of the visible businesses, latest year first. */
export async function listEvents(services: AccessServices): Promise<BusinessEvent[]> {
  const visibleBusinessIds = await listVisibleBusinessIds(services);
  return (await listLiveRecords(services.database, 'event'))
    .filter((event) => visibleBusinessIds.includes(event.businessId))
    .sort((first, second) => second.year - first.year);
}

export type EventWithTotals = BusinessEvent & { totals: LedgerTotals };

export async function listEventsWithTotals(services: AccessServices): Promise<EventWithTotals[]> {
  const sumsByEventId = groupBy(await sumLedgerEntriesByEvent(services.database), (sum) => sum.eventId);
  return (await listEvents(services)).map((event) => ({
    ...event,
    totals: sumsByEventId.get(event.id)?.find((sum) => sum.businessId === event.businessId) ?? EMPTY_LEDGER_TOTALS,
  }));
}
