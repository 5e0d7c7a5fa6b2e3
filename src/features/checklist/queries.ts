import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { ChecklistRow } from '../../domain/checklist/checklist';
import { loadChecklist } from '../../workflows/checklist/loadChecklist';
import type { YearRequest } from '../../workflows/reports/loadJournals';
import { useServices } from '../shell/servicesContext';

export function useChecklistQuery(request: YearRequest): UseQueryResult<ChecklistRow[]> {
  const services = useServices();
  return useQuery({
    queryKey: ['checklist', request],
    queryFn: () => loadChecklist(services, request),
    enabled: useIsFocused(),
  });
}
