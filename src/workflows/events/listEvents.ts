import { listLiveRecords } from '../../database/recordStore';
import type { BusinessEvent } from '../../domain/events/event';
import { type AccessServices, listVisibleBusinessIds } from '../businesses/businessAccess';

/** Lists the events of the visible businesses, latest year first. */
export async function listEvents(services: AccessServices): Promise<BusinessEvent[]> {
  const visibleBusinessIds = await listVisibleBusinessIds(services);
  return (await listLiveRecords(services.database, 'event'))
    .filter((event) => visibleBusinessIds.includes(event.businessId))
    .sort((first, second) => second.year - first.year);
}
