import { getBusinessYearId } from '../src/domain/reports/reportRecords';
import { buildWorksheet } from '../src/domain/reports/worksheet';
import { DEFAULT_VEHICLE } from '../src/domain/vehicles/vehicle';
import { createVehicleYear } from '../src/domain/vehicles/vehicleYear';
import { buildReport } from '../src/workflows/reports/buildReport';
import { insertRecord } from './records';

/** Inserts 2026 of the default vehicle. With `totalMiles`, it has odometer readings that far apart. */
export function insertVehicleYear(
  services,
  { totalMiles = null, year = 2026, vehicleId = DEFAULT_VEHICLE.id, ...fields },
) {
  const readings = totalMiles === null ? {} : { startOdometerMiles: 40_000, endOdometerMiles: 40_000 + totalMiles };
  return insertRecord(services, 'vehicle_year', { ...createVehicleYear(vehicleId, year), ...readings, ...fields });
}

export function insertBusinessYear(services, { business, year = 2026, ...fields }) {
  return insertRecord(services, 'business_year', {
    id: getBusinessYearId(business.id, year),
    businessId: business.id,
    year,
    openingInventoryCents: null,
    closingInventoryCents: null,
    homeOfficeSquareFeet: null,
    ...fields,
  });
}

/** Builds the report of `business` for 2026, or for `period`. */
export function buildBusinessReport(services, business, period = {}) {
  return buildReport(services, { businessIds: [business.id], year: 2026, ...period });
}

/** Returns the cents on each line of the Schedule C worksheet, by line number. */
export async function loadScheduleCLines(services, business, period = {}) {
  const rows = buildWorksheet(await buildBusinessReport(services, business, period)).flatMap((part) => part.rows);
  return Object.fromEntries(rows.filter((row) => row.lineNumber).map((row) => [row.lineNumber, row.cents]));
}
