import { z } from 'zod';
import { calendarDateSchema, dateFieldSchema } from '../dates/calendarDate';
import { formatMiles, parseMiles, parseUnboundedMiles } from '../mileage/miles';
import { createLimitedTextSchema, MAX_LINE_LENGTH } from '../records/recordMetadata';
import { createTextFieldSchema } from '../text/parseResult';
import { type TripFields, tripTypeSchema } from './trip';

export const tripFormSchema = z.object({
  businessId: z.string().min(1, 'Choose a business.'),
  vehicleId: z.string().min(1, 'Choose a vehicle.'),
  tripType: tripTypeSchema,
  date: dateFieldSchema,
  /** The trip is logged once more on each of these dates. */
  extraDates: z.array(calendarDateSchema),
  distanceTenths: createTextFieldSchema(parseMiles),
  isRoundTrip: z.boolean(),
  startLabel: createLimitedTextSchema(MAX_LINE_LENGTH),
  endLabel: createLimitedTextSchema(MAX_LINE_LENGTH),
  purpose: createLimitedTextSchema(MAX_LINE_LENGTH),
});
export type TripFormValues = z.input<typeof tripFormSchema>;
export type TripFormOutput = z.output<typeof tripFormSchema>;

export function getTripFormValues(trip: Omit<TripFields, 'id'>): TripFormValues {
  return {
    businessId: trip.businessId,
    vehicleId: trip.vehicleId,
    tripType: trip.tripType,
    date: trip.date,
    extraDates: [],
    distanceTenths: trip.distanceTenths > 0 ? formatMiles(trip.distanceTenths) : '',
    isRoundTrip: trip.isRoundTrip,
    startLabel: trip.startLabel,
    endLabel: trip.endLabel,
    purpose: trip.purpose,
  };
}

/** Doubles `milesText` when `isRoundTrip` turns true, and halves it when it turns false. Invalid text is unchanged. */
export function applyRoundTrip(milesText: string, isRoundTrip: boolean): string {
  const distanceTenths = parseUnboundedMiles(milesText);
  return distanceTenths ? formatMiles(Math.round(distanceTenths * (isRoundTrip ? 2 : 0.5))) : milesText;
}
