import { z } from 'zod';
import { calendarDateSchema } from '../dates/calendarDate';
import { idSchema, instantSchema, type RecordFields, recordMetadataSchema } from '../records/recordMetadata';
import { DEFAULT_VEHICLE } from '../vehicles/vehicle';

export const tripTypeSchema = z.enum(['business', 'commuting', 'personal']);

export const TRIP_TYPE_NAMES: Record<z.infer<typeof tripTypeSchema>, string> = {
  business: 'Business',
  commuting: 'Commuting',
  personal: 'Personal',
};

const latitudeSchema = z.number().min(-90).max(90).nullable();
const longitudeSchema = z.number().min(-180).max(180).nullable();

export const tripSchema = recordMetadataSchema.extend({
  businessId: idSchema,
  vehicleId: idSchema,
  date: calendarDateSchema,
  distanceTenths: z.int().nonnegative(),
  startLabel: z.string(),
  endLabel: z.string(),
  purpose: z.string(),
  tripType: tripTypeSchema,
  /** When true, `distanceTenths` covers both directions. */
  isRoundTrip: z.boolean(),
  source: z.enum(['manual', 'gps', 'import']),
  /** A trip in `review` counts in no total. */
  status: z.enum(['review', 'saved']),
  startedAt: instantSchema.nullable(),
  endedAt: instantSchema.nullable(),
  /** What GPS measured, kept when the owner edits `distanceTenths`. */
  measuredDistanceTenths: z.int().nonnegative().nullable(),
  /** The time without GPS. */
  gapSeconds: z.int().nonnegative(),
  /** The part of `measuredDistanceTenths` that is straight lines across that time. */
  gapDistanceTenths: z.int().nonnegative(),
  /** The endpoints of a GPS trip, from which later trips get suggestions. The route is never stored. */
  startLatitude: latitudeSchema,
  startLongitude: longitudeSchema,
  endLatitude: latitudeSchema,
  endLongitude: longitudeSchema,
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
  isRoundTrip: false,
  source: 'manual',
  status: 'saved',
  startedAt: null,
  endedAt: null,
  measuredDistanceTenths: null,
  gapSeconds: 0,
  gapDistanceTenths: 0,
  startLatitude: null,
  startLongitude: null,
  endLatitude: null,
  endLongitude: null,
} satisfies Partial<TripFields>;

/** "Shop → Market" */
export function getTripTitle({ startLabel, endLabel }: Pick<Trip, 'startLabel' | 'endLabel'>): string {
  if (startLabel && endLabel) return `${startLabel} → ${endLabel}`;
  return endLabel || (startLabel ? `From ${startLabel}` : 'Trip');
}

export function getTripHref(tripId: string): string {
  return `/trip?id=${encodeURIComponent(tripId)}`;
}
