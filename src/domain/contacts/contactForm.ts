import { z } from 'zod';
import { createLimitedTextSchema, MAX_LINE_LENGTH, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../records/recordMetadata';
import { getPhoneDigits } from './phoneNumbers';

const MIN_PHONE_DIGIT_COUNT = 7;
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

/** A contact with only a company is named after it. */
export const contactFormSchema = z
  .object({
    name: createLimitedTextSchema(MAX_NAME_LENGTH),
    company: createLimitedTextSchema(MAX_NAME_LENGTH),
    phone: createLimitedTextSchema(MAX_NAME_LENGTH).refine(
      (phone) => phone === '' || getPhoneDigits(phone).length >= MIN_PHONE_DIGIT_COUNT,
      'Enter the whole phone number.',
    ),
    email: createLimitedTextSchema(MAX_LINE_LENGTH).refine(
      (email) => email === '' || EMAIL_PATTERN.test(email),
      'Enter an email address like name@example.com.',
    ),
    note: createLimitedTextSchema(MAX_NOTE_LENGTH),
  })
  .refine(({ name, company }) => name !== '' || company !== '', {
    path: ['name'],
    message: 'Enter a name or a company.',
  })
  .transform((form) => (form.name === '' ? { ...form, name: form.company, company: '' } : form));
export type ContactFormValues = z.input<typeof contactFormSchema>;

export function getContactFormValues(contact: Partial<ContactFormValues>): ContactFormValues {
  const { name = '', company = '', phone = '', email = '', note = '' } = contact;
  return { name, company, phone, email, note };
}
