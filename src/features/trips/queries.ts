import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { loadRateTable } from '../../database/mileageRateRepository';
import { BUNDLED_RATES, type MileageRate } from '../../domain/mileage/rates';
import type { Trip } from '../../domain/trips/trip';
import { loadBusinessScope } from '../../workflows/businesses/businessScope';
import { loadRecord } from '../../workflows/records/loadRecord';
import { loadTripYear, type TripYear } from '../../workflows/trips/loadTrips';
import { useServices } from '../shell/servicesContext';

export function useTripYearQuery(year: number): UseQueryResult<TripYear> {
  const services = useServices();
  return useQuery({ queryKey: ['tripYear', year], queryFn: () => loadTripYear(services, year) });
}

export function useTripEditorQuery(
  tripId: string | undefined,
): UseQueryResult<{ trip: Trip | null; defaultBusinessId: string }> {
  const services = useServices();
  return useQuery({
    queryKey: ['tripEditor', tripId],
    queryFn: async () => ({
      trip: tripId ? await loadRecord(services, 'trip', tripId) : null,
      defaultBusinessId: (await loadBusinessScope(services)).defaultBusinessId ?? '',
    }),
  });
}

/** Returns the bundled rates until the owner's own have loaded. */
export function useRateTable(): MileageRate[] {
  const { database } = useServices();
  return useQuery({ queryKey: ['rateTable'], queryFn: () => loadRateTable(database) }).data ?? BUNDLED_RATES;
}
