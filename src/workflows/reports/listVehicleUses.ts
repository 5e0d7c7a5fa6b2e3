import { sumAnnualDistances } from '../../database/distanceRepository';
import type { Database } from '../../database/schema';
import { listVehicles } from '../../database/vehicleRepository';
import { getYear } from '../../domain/dates/calendarDate';
import type { Journal } from '../../domain/reports/journal';
import { getVehicleUse, type NamedVehicleUse } from '../../domain/tax/vehicleUse';
import { DEFAULT_VEHICLE } from '../../domain/vehicles/vehicle';
import { getVehicleYearId } from '../../domain/vehicles/vehicleYear';

/** Lists each vehicle and calendar year in which the journal's business has business miles or shared costs. */
export async function listVehicleUses(database: Database, journal: Journal): Promise<NamedVehicleUse[]> {
  const keys = [
    ...journal.distances.map(({ vehicleId, date }) => ({ vehicleId, year: getYear(date) })),
    ...journal.postings.flatMap(({ vehicleYearKey }) => vehicleYearKey ?? []),
  ];
  const uniqueKeys = [...new Map(keys.map((key) => [getVehicleYearId(key.vehicleId, key.year), key])).values()];
  const annualDistances = await sumAnnualDistances(
    database,
    uniqueKeys.map(({ year }) => year),
  );
  const vehicles = await listVehicles(database);
  return uniqueKeys.map((key) => ({
    ...getVehicleUse({ vehicleYears: journal.vehicleYears, annualDistances }, journal.business.id, key),
    // Sync can deliver a trip before its vehicle.
    vehicle: vehicles.find(({ id }) => id === key.vehicleId) ?? {
      ...DEFAULT_VEHICLE,
      id: key.vehicleId,
      name: 'Vehicle',
    },
  }));
}
