import { z } from 'zod';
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

export const METHOD_NAMES: Record<VehicleYearFields['method'], string> = {
  standard: 'Standard rate',
  actual: 'Actual costs',
};

export function getVehicleYearId(vehicleId: string, year: number): string {
  return `${vehicleId}:${year}`;
}

/** Returns the values that hold while no record exists, under the id that the record will have. */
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
