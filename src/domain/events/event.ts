import { z } from 'zod';
import { idSchema, MAX_NAME_LENGTH, recordMetadataSchema, yearSchema } from '../records/recordMetadata';

export const eventSchema = recordMetadataSchema.extend({
  businessId: idSchema,
  name: z.string().min(1).max(MAX_NAME_LENGTH),
  year: yearSchema,
});
export type BusinessEvent = z.infer<typeof eventSchema>;
