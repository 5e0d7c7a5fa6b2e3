import { DEFAULT_VEHICLE, type VehicleFields } from '../domain/vehicles/vehicle';
import { listLiveRecords } from './recordStore';
import type { Database } from './schema';

/** Lists every vehicle, archived ones included. The default vehicle is always among them. */
export async function listVehicles(database: Database): Promise<VehicleFields[]> {
  const vehicles = await listLiveRecords(database, 'vehicle');
  return vehicles.some(({ id }) => id === DEFAULT_VEHICLE.id) ? vehicles : [DEFAULT_VEHICLE, ...vehicles];
}
