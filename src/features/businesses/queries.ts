import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Business } from '../../domain/businesses/business';
import { type BusinessScope, listScopeYears, loadBusinessScope } from '../../workflows/businesses/businessScope';
import { loadBusiness } from '../../workflows/businesses/saveBusiness';
import { useServices } from '../shell/servicesContext';

export function useBusinessScopeQuery(): UseQueryResult<BusinessScope> {
  const services = useServices();
  return useQuery({ queryKey: ['businessScope'], queryFn: () => loadBusinessScope(services) });
}

export function useScopeYearsQuery(): UseQueryResult<number[]> {
  const services = useServices();
  return useQuery({ queryKey: ['scopeYears'], queryFn: () => listScopeYears(services) });
}

/** The data is null without `businessId`, which is how the editor opens for a new business. */
export function useBusinessQuery(businessId: string | undefined): UseQueryResult<Business | null> {
  const services = useServices();
  return useQuery({
    queryKey: ['business', businessId],
    queryFn: () => (businessId ? loadBusiness(services, businessId) : null),
  });
}
