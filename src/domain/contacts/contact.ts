import { z } from 'zod';
import { recordMetadataSchema } from '../records/recordMetadata';

/** Shared by all businesses. An item links to it through `contactIds`. */
export const contactSchema = recordMetadataSchema.extend({
  name: z.string().min(1),
  company: z.string(),
  phone: z.string(),
  email: z.string(),
  note: z.string(),
});
export type Contact = z.infer<typeof contactSchema>;

/** What a business card or the system picker supplies. An unknown field is the empty string. */
export type ContactDetails = Pick<Contact, 'name' | 'company' | 'phone' | 'email'>;
