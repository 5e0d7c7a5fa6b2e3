import type { Business } from '../../domain/businesses/business';
import type { BusinessEvent } from '../../domain/events/event';
import type { AccessServices } from '../businesses/businessAccess';
import { loadRecord } from '../records/loadRecord';

export type EventWithBusiness = { event: BusinessEvent; business: Business };

/** Throws a `UserFacingError` if the event or its business is deleted, or the business is locked. */
export async function loadEvent(services: AccessServices, eventId: string): Promise<EventWithBusiness> {
  const event = await loadRecord(services, 'event', eventId);
  return { event, business: await loadRecord(services, 'business', event.businessId) };
}
