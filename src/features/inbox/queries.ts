import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { countVisibleCaptures, type Inbox, loadInbox } from '../../workflows/inbox/loadInbox';
import { useServices } from '../shell/servicesContext';

export function useInboxQuery(): UseQueryResult<Inbox> {
  const services = useServices();
  return useQuery({ queryKey: ['inbox'], queryFn: () => loadInbox(services) });
}

export function useInboxCountQuery(): UseQueryResult<number> {
  const services = useServices();
  return useQuery({ queryKey: ['inboxCount'], queryFn: () => countVisibleCaptures(services) });
}
