import { type ReactNode, useState } from 'react';
import { type Contact, filterContacts } from '../../domain/contacts/contact';
import { EmptyState } from '../../ui/EmptyState';
import { GroupedList } from '../../ui/GroupedList';
import { ListRow } from '../../ui/ListRow';
import { SearchField } from '../../ui/SearchField';

type ContactListProps = {
  contacts: Contact[];
  /** When set, the rows are checkboxes. */
  checkedIds?: string[];
  onPressContact(id: string): void;
};

export function ContactList({ contacts, checkedIds, onPressContact }: ContactListProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  return (
    <GroupedList<Contact>
      rows={filterContacts(contacts, searchText)}
      getRowKey={(contact) => contact.id}
      renderRow={({ id, name, company, phone, email }) => (
        <ListRow
          title={name}
          subtitle={company || phone || email}
          isChecked={checkedIds?.includes(id)}
          hasChevron={checkedIds === undefined}
          onPress={() => onPressContact(id)}
        />
      )}
      header={<SearchField label="Search contacts" text={searchText} onChangeText={setSearchText} />}
      emptyState={
        <EmptyState symbol="magnifyingglass" title="No matches" message="Try a name, company, phone number or email." />
      }
    />
  );
}
