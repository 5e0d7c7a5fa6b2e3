import { router } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { IconButton } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { Sheet } from '../../ui/Sheet';
import { useServices } from '../shell/servicesContext';
import { ContactList } from './ContactList';
import { useContactsQuery } from './queries';
import { CONTACT_SOURCE_ACTIONS, type ContactSource, useNewContactMutation } from './useNewContactMutation';

type ContactsFieldProps = { contactIds: string[]; onChange(contactIds: string[]): void };

/** The contacts that an item links to. A deleted contact keeps its link, so that restoring it restores the link. */
export function LinkedContactsSection({ contactIds, onChange }: ContactsFieldProps): ReactNode {
  const contacts = (useContactsQuery().data ?? []).filter(({ id }) => contactIds.includes(id));
  if (contacts.length === 0) return null;
  return (
    <ListSection>
      {contacts.map(({ id, name, company }) => (
        <ListRow
          key={id}
          symbol="person"
          title={name}
          subtitle={company}
          trailing={
            <IconButton
              symbol="xmark.circle"
              label={`Unlink ${name}`}
              color="textSecondary"
              onPress={() => onChange(contactIds.filter((contactId) => contactId !== id))}
            />
          }
          onPress={() => router.push({ pathname: '/contact', params: { id } })}
        />
      ))}
    </ListSection>
  );
}

/** The editor's chip that links a saved contact or a new one. */
export function ContactChip({ contactIds, onChange }: ContactsFieldProps): ReactNode {
  const { dialogs } = useServices();
  const contacts = useContactsQuery().data ?? [];
  const [isListOpen, setIsListOpen] = useState(false);
  const { mutate: startNewContact, data: newContactId } = useNewContactMutation();

  function linkContact(id: string): void {
    setIsListOpen(false);
    if (!contactIds.includes(id)) onChange([...contactIds, id]);
  }

  // A new contact is linked once its editor has saved it.
  const savedNewContactId = contacts.find(({ id }) => id === newContactId)?.id;
  const linkNewContact = useEffectEvent((id: string) => onChange([...new Set([...contactIds, id])]));
  useEffect(() => {
    if (savedNewContactId !== undefined) linkNewContact(savedNewContactId);
  }, [savedNewContactId]);

  async function chooseSource(): Promise<void> {
    const savedContactActions =
      contacts.length > 0 ? [{ label: 'Choose a saved contact', value: 'saved' } as const] : [];
    const source = await dialogs.showActionSheet<ContactSource | 'saved'>({
      title: 'Link a contact',
      actions: [...savedContactActions, ...CONTACT_SOURCE_ACTIONS],
      cancelLabel: 'Cancel',
    });
    if (source === 'saved') setIsListOpen(true);
    else if (source !== null) startNewContact(source);
  }

  return (
    <>
      <Chip label="Contact" accessibilityLabel="Link contact" symbol="person" onPress={chooseSource} />
      {isListOpen && (
        <Sheet title="Link a contact" isScrollable={false} onClose={() => setIsListOpen(false)}>
          <ContactList contacts={contacts} checkedIds={contactIds} onPressContact={linkContact} />
        </Sheet>
      )}
    </>
  );
}
