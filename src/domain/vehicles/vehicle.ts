import { z } from 'zod';
import { calendarDateSchema } from '../dates/calendarDate';
import { MAX_NAME_LENGTH, type RecordFields, recordMetadataSchema } from '../records/recordMetadata';

export const vehicleSchema = recordMetadataSchema.extend({
  name: z.string().min(1).max(MAX_NAME_LENGTH),
  inServiceDate: calendarDateSchema.nullable(),
  /** A vehicle that the owner no longer drives. It is never the default, and pickers list it last. */
  isArchived: z.boolean(),
});
export type VehicleFields = RecordFields<z.infer<typeof vehicleSchema>>;

/**
 * Exists on every phone without a row, so that the first trip needs no set-up. Editing it stores a row with this id.
 * A vehicle cost whose `vehicleId` is null belongs to it.
 */
export const DEFAULT_VEHICLE: VehicleFields = {
  id: 'default-vehicle',
  name: 'My car',
  inServiceDate: null,
  isArchived: false,
};
