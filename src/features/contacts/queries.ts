import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listContacts } from '../../database/contactRepository';
import type { Contact } from '../../domain/contacts/contact';
import { useServices } from '../shell/servicesContext';

export function useContactsQuery(): UseQueryResult<Contact[]> {
  const { database } = useServices();
  return useQuery({ queryKey: ['contacts'], queryFn: () => listContacts(database) });
}
