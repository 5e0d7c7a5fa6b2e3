import { DEFAULT_VEHICLE, type VehicleFields } from '../domain/vehicles/vehicle';
import { createVehicleYear, getVehicleYearId, type VehicleYearFields } from '../domain/vehicles/vehicleYear';
import { findLiveRecord, listLiveRecords } from './recordStore';
import type { Database } from './schema';

/** Lists every vehicle, archived ones included. The default vehicle is always among them. */
export async function listVehicles(database: Database): Promise<VehicleFields[]> {
  const vehicles = await listLiveRecords(database, 'vehicle');
  return vehicles.some(({ id }) => id === DEFAULT_VEHICLE.id) ? vehicles : [DEFAULT_VEHICLE, ...vehicles];
}

/** `year` is a calendar year. A missing start reading defaults to the end reading of the previous year. */
export async function loadVehicleYear(database: Database, vehicleId: string, year: number): Promise<VehicleYearFields> {
  const defaults = createVehicleYear(vehicleId, year);
  const vehicleYear = (await findLiveRecord(database, 'vehicle_year', defaults.id)) ?? defaults;
  if (vehicleYear.startOdometerMiles !== null) return vehicleYear;
  const previousYear = await findLiveRecord(database, 'vehicle_year', getVehicleYearId(vehicleId, year - 1));
  return { ...vehicleYear, startOdometerMiles: previousYear?.endOdometerMiles ?? null };
}
