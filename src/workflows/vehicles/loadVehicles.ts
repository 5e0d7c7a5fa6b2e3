import { listLiveRecords } from '../../database/recordStore';
import type { Database } from '../../database/schema';
import { listRecentTrips, listVehicleYearDistances } from '../../database/tripRepository';
import { listVehicles } from '../../database/vehicleRepository';
import { getYear } from '../../domain/dates/calendarDate';
import { getMonthsRange, getYearRange } from '../../domain/dates/periods';
import { UserFacingError } from '../../domain/errors/userFacingError';
import { getClosingYear } from '../../domain/vehicles/odometer';
import { DEFAULT_VEHICLE, type VehicleFields } from '../../domain/vehicles/vehicle';
import { getVehicleYear, type VehicleYearFields } from '../../domain/vehicles/vehicleYear';
import type { Services } from '../../services/services';
import { type AccessServices, listVisibleBusinessIds } from '../businesses/businessAccess';

type VehicleServices = AccessServices & Pick<Services, 'clock'>;

export type VehicleOverview = { vehicle: VehicleFields; vehicleYears: VehicleYearFields[] };
export type VehicleYearDetails = {
  vehicle: VehicleFields;
  vehicleYear: VehicleYearFields;
  loggedDistanceTenths: number;
};
export type OdometerRequest = { vehicle: VehicleFields; year: number; reading: 'start' | 'end' };

export async function loadVehicle(database: Database, vehicleId: string): Promise<VehicleFields> {
  const vehicle = (await listVehicles(database)).find(({ id }) => id === vehicleId);
  if (!vehicle) throw new UserFacingError('This vehicle isn’t on this iPhone.');
  return vehicle;
}

/** Returns the vehicle of the newest trip of `businessId`, or the first vehicle in use if that one is archived. */
export async function findDefaultVehicleId(database: Database, businessId: string): Promise<string> {
  const [newestTrip] = await listRecentTrips(database, [businessId], 1);
  const vehicles = (await listVehicles(database)).filter((vehicle) => !vehicle.isArchived);
  return (vehicles.find(({ id }) => id === newestTrip?.vehicleId) ?? vehicles[0] ?? DEFAULT_VEHICLE).id;
}

/** Lists each vehicle with the years that have trips or answers, newest first. A vehicle in use also has the last two. */
export async function listVehicleOverviews(services: VehicleServices): Promise<VehicleOverview[]> {
  const { clock, database } = services;
  const currentYear = getYear(clock.getToday());
  const storedYears = await listLiveRecords(database, 'vehicle_year');
  const usedYears = [
    ...(await listVehicleYearDistances(database, await listVisibleBusinessIds(services))),
    ...storedYears,
  ];

  function buildOverview(vehicle: VehicleFields): VehicleOverview {
    const years = new Set(vehicle.isArchived ? [] : [currentYear, currentYear - 1]);
    for (const { vehicleId, year } of usedYears) if (vehicleId === vehicle.id) years.add(year);
    const sortedYears = [...years].sort((first, second) => second - first);
    const vehicleYears = sortedYears.map((year) => getVehicleYear(storedYears, { vehicleId: vehicle.id, year }));
    return { vehicle, vehicleYears };
  }
  const vehicles = await listVehicles(database);
  return vehicles.sort((first, second) => Number(first.isArchived) - Number(second.isArchived)).map(buildOverview);
}

export async function loadVehicleYearDetails(
  services: AccessServices,
  vehicleId: string,
  year: number,
): Promise<VehicleYearDetails> {
  const { database } = services;
  const distances = await listVehicleYearDistances(
    database,
    await listVisibleBusinessIds(services),
    getYearRange(year, 1),
  );
  return {
    vehicle: await loadVehicle(database, vehicleId),
    vehicleYear: getVehicleYear(await listLiveRecords(database, 'vehicle_year'), { vehicleId, year }),
    loggedDistanceTenths:
      distances.find((row) => row.vehicleId === vehicleId && row.year === year)?.distanceTenths ?? 0,
  };
}

/** Around New Year, lists the missing reading of each vehicle in use that has a trip in the old year or the new one. */
export async function listOdometerRequests(services: VehicleServices): Promise<OdometerRequest[]> {
  const { clock, database } = services;
  const oldYear = getClosingYear(clock.getToday());
  if (oldYear === null) return [];
  const newYear = oldYear + 1;
  const range = getMonthsRange(oldYear, 1, 24);
  const distances = await listVehicleYearDistances(database, await listVisibleBusinessIds(services), range);

  const storedYears = await listLiveRecords(database, 'vehicle_year');
  const requests: OdometerRequest[] = [];
  for (const vehicle of (await listVehicles(database)).filter(({ isArchived }) => !isArchived)) {
    const drivenYears = distances.filter(({ vehicleId }) => vehicleId === vehicle.id).map(({ year }) => year);
    if (drivenYears.includes(oldYear)) {
      const { endOdometerMiles } = getVehicleYear(storedYears, { vehicleId: vehicle.id, year: oldYear });
      if (endOdometerMiles === null) requests.push({ vehicle, year: oldYear, reading: 'end' });
    } else if (drivenYears.includes(newYear)) {
      const { startOdometerMiles } = getVehicleYear(storedYears, { vehicleId: vehicle.id, year: newYear });
      if (startOdometerMiles === null) requests.push({ vehicle, year: newYear, reading: 'start' });
    }
  }
  return requests;
}
