import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listLiveRecords } from '../../database/recordStore';
import type { MileageRate } from '../../domain/mileage/rates';
import { useServices } from '../shell/servicesContext';

export function useOwnerRatesQuery(): UseQueryResult<MileageRate[]> {
  const { database } = useServices();
  return useQuery({ queryKey: ['ownerRates'], queryFn: () => listLiveRecords(database, 'mileage_rate') });
}
