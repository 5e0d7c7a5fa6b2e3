import { z } from 'zod';
import { calendarDateSchema } from '../dates/calendarDate';
import { idSchema, instantSchema, type RecordFields, recordMetadataSchema } from '../records/recordMetadata';
import { DEFAULT_VEHICLE } from '../vehicles/vehicle';

export const tripSchema = recordMetadataSchema.extend({
  businessId: idSchema,
  vehicleId: idSchema,
  date: calendarDateSchema,
  distanceTenths: z.int().nonnegative(),
  startLabel: z.string(),
  endLabel: z.string(),
  purpose: z.string(),
  tripType: z.enum(['business', 'commuting', 'personal']),
  source: z.enum(['manual', 'gps', 'import']),
  /** A trip in `review` counts in no total. */
  status: z.enum(['review', 'saved']),
  startedAt: instantSchema.nullable(),
  endedAt: instantSchema.nullable(),
  /** What GPS measured, kept when the owner edits `distanceTenths`. */
  measuredDistanceTenths: z.int().nonnegative().nullable(),
});
export type Trip = z.infer<typeof tripSchema>;
export type TripFields = RecordFields<Trip>;

/** The values of the optional fields of a new trip. */
export const TRIP_DEFAULTS = {
  vehicleId: DEFAULT_VEHICLE.id,
  startLabel: '',
  endLabel: '',
  purpose: '',
  tripType: 'business',
  source: 'manual',
  status: 'saved',
  startedAt: null,
  endedAt: null,
  measuredDistanceTenths: null,
} satisfies Partial<TripFields>;

/** "Shop → Market" */
export function getTripTitle({ startLabel, endLabel }: Pick<Trip, 'startLabel' | 'endLabel'>): string {
  if (startLabel && endLabel) return `${startLabel} → ${endLabel}`;
  return endLabel || (startLabel ? `From ${startLabel}` : 'Trip');
}
