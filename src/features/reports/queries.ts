import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { getFiscalYear } from '../../domain/dates/periods';
import type { BusinessScope } from '../../workflows/businesses/businessScope';
import { findYearToFile } from '../../workflows/reports/findYearToFile';
import { loadBusinessYear, type LoadedBusinessYear } from '../../workflows/reports/loadBusinessYear';
import { type FigureDetail, type FigureSelector, loadFigureDetail } from '../../workflows/reports/loadFigureDetail';
import type { ReportRequest } from '../../workflows/reports/loadJournals';
import { loadReportOverview, type ReportOverview } from '../../workflows/reports/loadReportOverview';
import { useServices } from '../shell/servicesContext';

export function useDefaultReportYearQuery({ businessIds, fiscalStartMonth }: BusinessScope): UseQueryResult<number> {
  const services = useServices();
  return useQuery({
    queryKey: ['defaultReportYear', businessIds, fiscalStartMonth],
    queryFn: async () =>
      (await findYearToFile(services, { businessIds, fiscalStartMonth })) ??
      getFiscalYear(services.clock.getToday(), fiscalStartMonth),
  });
}

export function useReportOverviewQuery(request: ReportRequest): UseQueryResult<ReportOverview> {
  const services = useServices();
  return useQuery({
    queryKey: ['reportOverview', request],
    queryFn: () => loadReportOverview(services, request),
    // The tab stays mounted, and would otherwise slow down every save on another tab.
    enabled: useIsFocused(),
    // The previous period stays in view while the next loads, but never that of a business that has been relocked.
    placeholderData: (previous) =>
      previous?.request.businessIds.join() === request.businessIds.join() ? previous : undefined,
  });
}

export function useFigureDetailQuery(request: ReportRequest, selector: FigureSelector): UseQueryResult<FigureDetail> {
  const services = useServices();
  return useQuery({
    queryKey: ['figureDetail', request, selector],
    queryFn: () => loadFigureDetail(services, request, selector),
  });
}

export function useBusinessYearQuery(businessId: string, year: number): UseQueryResult<LoadedBusinessYear> {
  const services = useServices();
  return useQuery({
    queryKey: ['businessYear', businessId, year],
    queryFn: () => loadBusinessYear(services, businessId, year),
  });
}
