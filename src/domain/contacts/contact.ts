import { z } from 'zod';
import { recordMetadataSchema } from '../records/recordMetadata';
import { normalizeText } from '../text/normalization';
import { getPhoneDigits } from './phoneNumbers';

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

export function buildEmailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}

/** Keeps the contacts whose name, company, phone or email contains `searchText`. */
export function filterContacts(contacts: Contact[], searchText: string): Contact[] {
  const normalizedSearchText = normalizeText(searchText);
  if (normalizedSearchText === '') return contacts;
  return contacts.filter(({ name, company, phone, email }) =>
    normalizeText([name, company, phone, getPhoneDigits(phone), email].join(' ')).includes(normalizedSearchText),
  );
}
