import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listVehicles } from '../../database/vehicleRepository';
import type { VehicleFields } from '../../domain/vehicles/vehicle';
import {
  listOdometerRequests,
  listVehicleOverviews,
  loadVehicle,
  loadVehicleYearDetails,
  type OdometerRequest,
  type VehicleOverview,
  type VehicleYearDetails,
} from '../../workflows/vehicles/loadVehicles';
import { useServices } from '../shell/servicesContext';

export function useVehiclesQuery(): UseQueryResult<VehicleFields[]> {
  const { database } = useServices();
  return useQuery({ queryKey: ['vehicles'], queryFn: () => listVehicles(database) });
}

/** The data is null without `vehicleId`, which is how the editor opens for a new vehicle. */
export function useVehicleQuery(vehicleId: string | undefined): UseQueryResult<VehicleFields | null> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['vehicle', vehicleId],
    queryFn: () => (vehicleId ? loadVehicle(database, vehicleId) : null),
  });
}

export function useVehicleOverviewsQuery(): UseQueryResult<VehicleOverview[]> {
  const services = useServices();
  return useQuery({ queryKey: ['vehicleOverviews'], queryFn: () => listVehicleOverviews(services) });
}

export function useVehicleYearQuery(vehicleId: string, year: number): UseQueryResult<VehicleYearDetails> {
  const services = useServices();
  return useQuery({
    queryKey: ['vehicleYear', vehicleId, year],
    queryFn: () => loadVehicleYearDetails(services, vehicleId, year),
  });
}

export function useOdometerRequestsQuery(): UseQueryResult<OdometerRequest[]> {
  const services = useServices();
  return useQuery({ queryKey: ['odometerRequests'], queryFn: () => listOdometerRequests(services) });
}
