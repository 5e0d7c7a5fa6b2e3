import type { z } from 'zod';
import { attachmentSchema } from '../attachments/attachment';
import { businessSchema } from '../businesses/business';
import { categoryRecordSchema } from '../categories/category';
import { itemSchema } from '../items/item';
import { mileageRateRecordSchema } from '../mileage/rates';
import { tripSchema } from '../trips/trip';
import { vehicleSchema } from '../vehicles/vehicle';

/** Every record type, keyed by the name of its table. */
export const RECORD_SCHEMAS = {
  attachment: attachmentSchema,
  business: businessSchema,
  category: categoryRecordSchema,
  item: itemSchema,
  mileage_rate: mileageRateRecordSchema,
  trip: tripSchema,
  vehicle: vehicleSchema,
};

export type RecordType = keyof typeof RECORD_SCHEMAS;
type RecordsByType = { [Type in RecordType]: z.infer<(typeof RECORD_SCHEMAS)[Type]> };
export type RecordOf<Type extends RecordType> = RecordsByType[Type];

export const RECORD_TYPES = Object.keys(RECORD_SCHEMAS) as RecordType[];

export function isRecordType(name: string): name is RecordType {
  return Object.hasOwn(RECORD_SCHEMAS, name);
}
