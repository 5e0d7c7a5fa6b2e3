import { z } from 'zod';
import { type CalendarDate, getYear } from '../dates/calendarDate';
import { idSchema, type RecordFields, recordMetadataSchema, yearSchema } from '../records/recordMetadata';

/** The facts of one vehicle in one calendar year. A null field is unanswered. */
export const vehicleYearSchema = recordMetadataSchema.extend({
  vehicleId: idSchema,
  year: yearSchema,
  method: z.enum(['standard', 'actual']),
  startOdometerMiles: z.int().nonnegative().nullable(),
  endOdometerMiles: z.int().nonnegative().nullable(),
  /** Schedule C, line 45. */
  isAvailableOffDuty: z.boolean().nullable(),
  /** Line 46. */
  hasOtherPersonalVehicle: z.boolean().nullable(),
  /** Line 47a. */
  hasEvidence: z.boolean().nullable(),
  /** Line 47b. */
  isEvidenceWritten: z.boolean().nullable(),
});
export type VehicleYearFields = RecordFields<z.infer<typeof vehicleYearSchema>>;

/** `year` is a calendar year. */
export type VehicleYearKey = { vehicleId: string; year: number };

export const METHOD_NAMES: Record<VehicleYearFields['method'], string> = {
  standard: 'Standard rate',
  actual: 'Actual costs',
};

export function getVehicleYearId(vehicleId: string, year: number): string {
  return `${vehicleId}:${year}`;
}

/** Returns a year without any answer, under the id that its record will have. */
export function createVehicleYear(vehicleId: string, year: number): VehicleYearFields {
  return {
    id: getVehicleYearId(vehicleId, year),
    vehicleId,
    year,
    method: 'standard',
    startOdometerMiles: null,
    endOdometerMiles: null,
    isAvailableOffDuty: null,
    hasOtherPersonalVehicle: null,
    hasEvidence: null,
    isEvidenceWritten: null,
  };
}

/** A year without a record continues the last method, because most vehicles cannot return to the standard rate. */
function getMethod(storedYears: VehicleYearFields[], { vehicleId, year }: VehicleYearKey): VehicleYearFields['method'] {
  const [latestYear] = storedYears
    .filter((stored) => stored.vehicleId === vehicleId && stored.year <= year)
    .sort((first, second) => second.year - first.year);
  return latestYear?.method ?? 'standard';
}

export function usesStandardMethod(
  storedYears: VehicleYearFields[],
  { vehicleId, date }: { vehicleId: string; date: CalendarDate },
): boolean {
  return getMethod(storedYears, { vehicleId, year: getYear(date) }) === 'standard';
}

/** A missing start reading is the end reading of the previous year. */
export function getVehicleYear(storedYears: VehicleYearFields[], key: VehicleYearKey): VehicleYearFields {
  const { vehicleId, year } = key;
  const findYear = (storedYear: number): VehicleYearFields | undefined =>
    storedYears.find((stored) => stored.year === storedYear && stored.vehicleId === vehicleId);
  const vehicleYear = findYear(year) ?? { ...createVehicleYear(vehicleId, year), method: getMethod(storedYears, key) };
  if (vehicleYear.startOdometerMiles !== null) return vehicleYear;
  return { ...vehicleYear, startOdometerMiles: findYear(year - 1)?.endOdometerMiles ?? null };
}
