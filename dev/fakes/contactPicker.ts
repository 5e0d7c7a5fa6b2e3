import type { ContactDetails } from '../../src/domain/contacts/contact';
import type { ContactPicker } from '../../src/services/contactPicker';
import type { Dialogs } from '../../src/services/dialogs';

const SAMPLE_CONTACTS: ContactDetails[] = [
  { name: 'Priya Raman', company: 'Raman Bookkeeping', phone: '(360) 555-0117', email: 'priya@example.com' },
  { name: '', company: 'Cascade Linen Service', phone: '(360) 555-0163', email: '' },
];

export function createFakeContactPicker(dialogs: Dialogs): ContactPicker {
  return {
    pickContact: () =>
      dialogs.showActionSheet({
        title: 'Sample contacts',
        actions: SAMPLE_CONTACTS.map((contact) => ({ label: contact.name || contact.company, value: contact })),
        cancelLabel: 'Cancel',
      }),
  };
}
