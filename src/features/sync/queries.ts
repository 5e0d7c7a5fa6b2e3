import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { SyncState } from '../../domain/sync/syncState';
import { loadSyncState } from '../../workflows/sync/configureSync';
import { type Conflict, listConflicts } from '../../workflows/sync/listConflicts';
import { useServices } from '../shell/servicesContext';

/** The data is null while sync is off. */
export function useSyncStateQuery(): UseQueryResult<SyncState | null> {
  const services = useServices();
  return useQuery({ queryKey: ['sync_state'], queryFn: () => loadSyncState(services) });
}

export function useConflictsQuery(): UseQueryResult<Conflict[]> {
  const services = useServices();
  return useQuery({ queryKey: ['conflicts'], queryFn: () => listConflicts(services) });
}
