import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { type HomeSummary, loadHomeSummary } from '../../workflows/home/loadHomeSummary';
import { useServices } from '../shell/servicesContext';

export function useHomeSummaryQuery(): UseQueryResult<HomeSummary> {
  const services = useServices();
  return useQuery({ queryKey: ['homeSummary'], queryFn: () => loadHomeSummary(services) });
}
