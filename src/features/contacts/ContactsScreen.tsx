import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { QueryView } from '../shell/QueryView';
import { useServices } from '../shell/servicesContext';
import { ContactList } from './ContactList';
import { useContactsQuery } from './queries';
import { CONTACT_SOURCE_ACTIONS, useNewContactMutation } from './useNewContactMutation';

export function ContactsScreen(): ReactNode {
  const { dialogs } = useServices();
  const { mutate: startNewContact, isPending } = useNewContactMutation();

  async function chooseSource(): Promise<void> {
    const source = await dialogs.showActionSheet({
      title: 'Add a contact',
      actions: CONTACT_SOURCE_ACTIONS,
      cancelLabel: 'Cancel',
    });
    if (source !== null) startNewContact(source);
  }

  return (
    <Screen
      title="Contacts"
      isScrollable={false}
      footer={<Button variant="filled" label="Add a contact" symbol="plus" isBusy={isPending} onPress={chooseSource} />}
    >
      <QueryView query={useContactsQuery()}>
        {(contacts) =>
          contacts.length > 0 ? (
            <ContactList
              contacts={contacts}
              onPressContact={(id) => router.push({ pathname: '/contact', params: { id } })}
            />
          ) : (
            <EmptyState
              symbol="person.2"
              title="No contacts yet"
              message="Add customers and suppliers, then link them to your expenses and income."
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
