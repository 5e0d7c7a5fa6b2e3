import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Report } from '../../domain/reports/report';
import { buildReport } from '../../workflows/reports/buildReport';
import type { ReportRequest } from '../../workflows/reports/loadJournals';
import { useServices } from '../shell/servicesContext';

export function useReportQuery(request: ReportRequest): UseQueryResult<Report> {
  const services = useServices();
  return useQuery({
    queryKey: ['report', request],
    queryFn: () => buildReport(services, request),
    placeholderData: keepPreviousData,
  });
}
