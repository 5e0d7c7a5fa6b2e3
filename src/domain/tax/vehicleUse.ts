import { sumBy } from '../money/arithmetic';
import type { VehicleFields } from '../vehicles/vehicle';
import { getVehicleYear, type VehicleYearFields, type VehicleYearKey } from '../vehicles/vehicleYear';

/** The business miles of one business in one vehicle and calendar year. */
export type AnnualDistance = VehicleYearKey & { businessId: string; distanceTenths: number };

/** `annualDistances` covers every business, locked and deleted ones included. */
export type VehicleFacts = { vehicleYears: VehicleYearFields[]; annualDistances: AnnualDistance[] };

export type Ratio = { numerator: number; denominator: number };

export type VehicleUse = {
  vehicleYear: VehicleYearFields;
  businessDistanceTenths: number;
  /** Null without two usable readings. */
  odometerDistanceTenths: number | null;
  /** True when the business trips of all businesses are longer than the odometer readings allow. */
  exceedsOdometer: boolean;
  /** The business's share of the vehicle's costs. Null without `odometerDistanceTenths`. */
  share: Ratio | null;
};

export type NamedVehicleUse = VehicleUse & { vehicle: VehicleFields };

function getOdometerDistanceTenths({ startOdometerMiles, endOdometerMiles }: VehicleYearFields): number | null {
  if (startOdometerMiles === null || endOdometerMiles === null || endOdometerMiles <= startOdometerMiles) return null;
  return 10 * (endOdometerMiles - startOdometerMiles);
}

export function getVehicleUse(facts: VehicleFacts, businessId: string, key: VehicleYearKey): VehicleUse {
  const vehicleYear = getVehicleYear(facts.vehicleYears, key);
  const distances = facts.annualDistances.filter(
    ({ vehicleId, year }) => year === key.year && vehicleId === key.vehicleId,
  );
  const loggedDistanceTenths = sumBy(distances, (distance) => distance.distanceTenths);
  const businessDistanceTenths = distances.find((distance) => distance.businessId === businessId)?.distanceTenths ?? 0;
  const odometerDistanceTenths = getOdometerDistanceTenths(vehicleYear);
  return {
    vehicleYear,
    businessDistanceTenths,
    odometerDistanceTenths,
    exceedsOdometer: odometerDistanceTenths !== null && loggedDistanceTenths > odometerDistanceTenths,
    // The larger denominator keeps the shares of all businesses from summing to more than 100%.
    share:
      odometerDistanceTenths === null
        ? null
        : { numerator: businessDistanceTenths, denominator: Math.max(odometerDistanceTenths, loggedDistanceTenths) },
  };
}
