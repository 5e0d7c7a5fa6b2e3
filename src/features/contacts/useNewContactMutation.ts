import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ContactDetails } from '../../domain/contacts/contact';
import type { DialogAction } from '../../services/dialogs';
import type { Services } from '../../services/services';
import { scanBusinessCard } from '../../workflows/contacts/scanBusinessCard';
import { useServices } from '../shell/servicesContext';

export type ContactSource = 'card' | 'device' | 'keyboard';

export const CONTACT_SOURCE_ACTIONS: DialogAction<ContactSource>[] = [
  { label: 'Scan a business card', value: 'card' },
  { label: 'Copy from iPhone contacts', value: 'device' },
  { label: 'Type a new contact', value: 'keyboard' },
];

async function readContactDetails(services: Services, source: ContactSource): Promise<Partial<ContactDetails> | null> {
  if (source === 'card') return scanBusinessCard(services);
  return source === 'device' ? services.contactPicker.pickContact() : {};
}

/** Opens the contact editor, filled from a source. The data is the id that Save will use, or null after a cancel. */
export function useNewContactMutation(): UseMutationResult<string | null, Error, ContactSource> {
  const services = useServices();
  return useMutation({
    async mutationFn(source: ContactSource) {
      const details = await readContactDetails(services, source);
      if (details === null) return null;
      const id = services.idGenerator.generateId();
      router.push({ pathname: '/contact-editor', params: { id, source, ...details } });
      return id;
    },
    meta: { errorTitle: 'Couldn’t add this contact' },
  });
}
