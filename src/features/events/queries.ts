import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { BusinessEvent } from '../../domain/events/event';
import { listEvents } from '../../workflows/events/listEvents';
import { useServices } from '../shell/servicesContext';

export function useEventsQuery(): UseQueryResult<BusinessEvent[]> {
  const services = useServices();
  return useQuery({ queryKey: ['events'], queryFn: () => listEvents(services) });
}
