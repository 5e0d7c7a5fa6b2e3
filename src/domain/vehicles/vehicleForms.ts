import { z } from 'zod';
import { calendarDateSchema } from '../dates/calendarDate';
import { createLimitedTextSchema, MAX_NAME_LENGTH } from '../records/recordMetadata';
import { groupThousands } from '../text/formatting';
import { createTextFieldSchema } from '../text/parseResult';
import { parseOdometer } from './odometer';
import { type VehicleYearFields, vehicleYearSchema } from './vehicleYear';

export const vehicleFormSchema = z.object({
  name: createLimitedTextSchema(MAX_NAME_LENGTH).min(1, 'Enter a name.'),
  inServiceDate: calendarDateSchema.nullable(),
  isArchived: z.boolean(),
});

export const vehicleYearFormSchema = vehicleYearSchema
  .pick({
    method: true,
    isAvailableOffDuty: true,
    hasOtherPersonalVehicle: true,
    hasEvidence: true,
    isEvidenceWritten: true,
  })
  .extend({
    startOdometerMiles: createTextFieldSchema(parseOdometer),
    endOdometerMiles: createTextFieldSchema(parseOdometer),
  })
  .refine(({ startOdometerMiles: start, endOdometerMiles: end }) => start === null || end === null || end >= start, {
    path: ['endOdometerMiles'],
    message: 'This can’t be lower than the reading at the start of the year.',
  });
export type VehicleYearFormValues = z.input<typeof vehicleYearFormSchema>;

function formatOdometer(miles: number | null): string {
  return miles === null ? '' : groupThousands(miles);
}

export function getVehicleYearFormValues(vehicleYear: VehicleYearFields): VehicleYearFormValues {
  return {
    ...vehicleYear,
    startOdometerMiles: formatOdometer(vehicleYear.startOdometerMiles),
    endOdometerMiles: formatOdometer(vehicleYear.endOdometerMiles),
  };
}
