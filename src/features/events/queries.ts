import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { BusinessEvent } from '../../domain/events/event';
import { type EventWithTotals, listEvents, listEventsWithTotals } from '../../workflows/events/listEvents';
import { type EventWithBusiness, loadEvent } from '../../workflows/events/loadEvent';
import { useServices } from '../shell/servicesContext';

export function useEventsQuery(): UseQueryResult<BusinessEvent[]> {
  const services = useServices();
  return useQuery({ queryKey: ['events'], queryFn: () => listEvents(services) });
}

export function useEventsWithTotalsQuery(): UseQueryResult<EventWithTotals[]> {
  const services = useServices();
  return useQuery({ queryKey: ['eventsWithTotals'], queryFn: () => listEventsWithTotals(services) });
}

export function useEventQuery(eventId: string): UseQueryResult<EventWithBusiness> {
  const services = useServices();
  return useQuery({ queryKey: ['eventWithBusiness', eventId], queryFn: () => loadEvent(services, eventId) });
}
