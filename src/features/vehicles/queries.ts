import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listVehicles } from '../../database/vehicleRepository';
import type { VehicleFields } from '../../domain/vehicles/vehicle';
import { useServices } from '../shell/servicesContext';

export function useVehiclesQuery(): UseQueryResult<VehicleFields[]> {
  const { database } = useServices();
  return useQuery({ queryKey: ['vehicles'], queryFn: () => listVehicles(database) });
}
