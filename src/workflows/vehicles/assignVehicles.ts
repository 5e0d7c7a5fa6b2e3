import { listDrivenRanges } from '../../database/drivenRangeRepository';
import type { Database } from '../../database/schema';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import { getDateRange } from '../../domain/imports/dateRanges';
import { getVehicleIdOnDate } from '../../domain/vehicles/drivenRanges';
import { findDefaultVehicleId } from './loadVehicles';

/** Gives each of `costs` the vehicle that `businessId` drove on its date, preferring its own `vehicleId`. */
export async function assignVehicles<Cost extends { date: CalendarDate; vehicleId: string | null }>(
  database: Database,
  businessId: string,
  costs: Cost[],
): Promise<Cost[]> {
  if (costs.length === 0) return [];
  const defaultVehicleId = await findDefaultVehicleId(database, businessId);
  const drivenRanges = await listDrivenRanges(database, businessId, getDateRange(costs));
  return costs.map((cost) => ({
    ...cost,
    vehicleId: getVehicleIdOnDate(drivenRanges, cost.vehicleId ?? defaultVehicleId, cost.date),
  }));
}
