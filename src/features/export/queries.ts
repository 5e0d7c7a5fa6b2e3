import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { type ExportStatus, loadExportStatuses } from '../../workflows/export/loadExportStatuses';
import type { YearRequest } from '../../workflows/reports/loadJournals';
import { useServices } from '../shell/servicesContext';

export function useExportStatusesQuery(request: YearRequest): UseQueryResult<ExportStatus[]> {
  const services = useServices();
  return useQuery({
    queryKey: ['exportStatuses', request],
    queryFn: () => loadExportStatuses(services, request),
    enabled: useIsFocused(),
  });
}
