import type { ContactDetails } from '../domain/contacts/contact';

export type ContactPicker = {
  /** Shows the system picker, which needs no permission. Returns null when the owner cancels. */
  pickContact(): Promise<ContactDetails | null>;
};
