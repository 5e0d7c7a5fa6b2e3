import type { Contact } from './contact';
import { normalizePhone } from './phoneNumbers';

type DuplicateContact = { contact: Contact; field: 'phone' | 'email' };

/** Finds another contact with the phone number or the email address of `candidate`. */
export function findDuplicateContact(
  contacts: Contact[],
  candidate: Pick<Contact, 'id' | 'phone' | 'email'>,
): DuplicateContact | null {
  const phone = normalizePhone(candidate.phone.trim());
  const email = candidate.email.trim().toLowerCase();
  for (const contact of contacts.filter(({ id }) => id !== candidate.id)) {
    if (phone !== '' && normalizePhone(contact.phone) === phone) return { contact, field: 'phone' };
    if (email !== '' && contact.email.toLowerCase() === email) return { contact, field: 'email' };
  }
  return null;
}
