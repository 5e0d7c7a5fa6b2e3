import { presentContactPickerAsync } from 'expo-contacts/legacy';
import type { ContactPicker } from '../services/contactPicker';

export const contactPicker: ContactPicker = {
  // Contact.presentPicker() from the package root returns only an id, and reading its fields needs the permission.
  async pickContact() {
    const contact = await presentContactPickerAsync();
    if (!contact) return null;
    return {
      // The native module omits an empty name, although the type declares it.
      name: contact.name ?? '',
      company: contact.company ?? '',
      phone: contact.phoneNumbers?.[0]?.number ?? '',
      email: contact.emails?.[0]?.email ?? '',
    };
  },
};
