import { z } from 'zod';
import { createLimitedTextSchema, MAX_NAME_LENGTH, yearSchema } from '../records/recordMetadata';

export const eventFormSchema = z.object({
  name: createLimitedTextSchema(MAX_NAME_LENGTH).min(1, 'Enter a name, like “Spring trade fair”.'),
  year: yearSchema,
  businessId: z.string().min(1, 'Choose a business.'),
});
