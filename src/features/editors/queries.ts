import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Draft } from '../../database/draftRepository';
import type { RecordOf, RecordType } from '../../domain/records/recordTypes';
import { listOpenableDrafts } from '../../workflows/records/listOpenableDrafts';
import { loadRecord } from '../../workflows/records/loadRecord';
import { useServices } from '../shell/servicesContext';

/** The data is null without `id`, which is how an editor opens for a new record. */
export function useRecordQuery<Type extends RecordType>(
  recordType: Type,
  id: string | undefined,
): UseQueryResult<RecordOf<Type> | null> {
  const services = useServices();
  return useQuery({
    queryKey: ['record', recordType, id],
    queryFn: () => (id ? loadRecord(services, recordType, id) : null),
  });
}

export function useDraftsQuery(): UseQueryResult<Draft[]> {
  const services = useServices();
  return useQuery({ queryKey: ['draft'], queryFn: () => listOpenableDrafts(services) });
}
