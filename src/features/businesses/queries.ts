import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { type BusinessScope, listScopeYears, loadBusinessScope } from '../../workflows/businesses/businessScope';
import { useServices } from '../shell/servicesContext';

export function useBusinessScopeQuery(): UseQueryResult<BusinessScope> {
  const services = useServices();
  return useQuery({ queryKey: ['businessScope'], queryFn: () => loadBusinessScope(services) });
}

export function useScopeYearsQuery(): UseQueryResult<number[]> {
  const services = useServices();
  return useQuery({ queryKey: ['scopeYears'], queryFn: () => listScopeYears(services) });
}
