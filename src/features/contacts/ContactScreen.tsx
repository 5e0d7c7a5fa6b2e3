import { useMutation } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { z } from 'zod';
import { buildEmailUrl, type Contact } from '../../domain/contacts/contact';
import { buildPhoneUrl } from '../../domain/contacts/phoneNumbers';
import { UserFacingError } from '../../domain/errors/userFacingError';
import { getEntryKey, type LedgerEntry } from '../../domain/items/ledger';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { GroupedList } from '../../ui/GroupedList';
import { ListRow } from '../../ui/ListRow';
import { ListSection, SectionHeader } from '../../ui/ListSection';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useBusinessScopeQuery } from '../businesses/queries';
import { useRecordQuery } from '../editors/queries';
import { OmittedBusinessesBanner } from '../lock/OmittedBusinessesBanner';
import { LedgerRow } from '../records/LedgerRow';
import { useLedgerEntriesQuery } from '../records/queries';
import { QueryView } from '../shell/QueryView';
import { navigateBack } from '../shell/navigateBack';
import { useServices } from '../shell/servicesContext';
import { optionalTextParam, useRouteParams } from '../shell/useRouteParams';

const paramsSchema = z.object({ id: optionalTextParam });

function ContactDetailsSection({ contact: { name, company, phone, email, note } }: { contact: Contact }): ReactNode {
  const { systemLinks } = useServices();
  const { mutate: composeEmail } = useMutation({
    mutationFn: () =>
      systemLinks.openUrl(buildEmailUrl(email)).catch((cause: unknown) => {
        throw new UserFacingError('No mail app is set up on this iPhone.', { cause });
      }),
    meta: { errorTitle: 'Couldn’t start an email' },
  });

  function startCall(): void {
    // iOS asks before it dials, and openUrl rejects when the owner cancels there.
    systemLinks.openUrl(buildPhoneUrl(phone)).catch(console.warn);
  }

  return (
    <>
      <View>
        <Text role="heading" variant="title" selectable>
          {name}
        </Text>
        {company !== '' && <Text color="textSecondary">{company}</Text>}
      </View>
      {(phone !== '' || email !== '') && (
        <ListSection>
          {phone !== '' && <ListRow symbol="phone" title="Call" subtitle={phone} onPress={startCall} />}
          {email !== '' && <ListRow symbol="envelope" title="Email" subtitle={email} onPress={composeEmail} />}
        </ListSection>
      )}
      {note !== '' && <Text selectable>{note}</Text>}
    </>
  );
}

function getSectionKey(): string {
  return 'items';
}

function ContactWithItems({ contact }: { contact: Contact }): ReactNode {
  const entriesQuery = useLedgerEntriesQuery({ contactId: contact.id });
  const lockedBusinesses = useBusinessScopeQuery().data?.lockedBusinesses ?? [];
  return (
    <GroupedList<LedgerEntry>
      rows={entriesQuery.data ?? []}
      getRowKey={getEntryKey}
      getSectionKey={getSectionKey}
      renderSectionHeader={() => <SectionHeader title="Linked records" />}
      renderRow={(entry) => <LedgerRow entry={entry} hasYear />}
      header={
        <>
          <ContactDetailsSection contact={contact} />
          <OmittedBusinessesBanner scope={{ lockedBusinesses, selectedBusiness: null }} />
        </>
      }
      emptyState={
        <QueryView query={entriesQuery}>
          {() => (
            <EmptyState
              symbol="link"
              title="No linked records"
              message="Open an expense or income and tap Contact to link it."
            />
          )}
        </QueryView>
      }
      onEndReached={() => void entriesQuery.fetchNextPage({ cancelRefetch: false })}
    />
  );
}

export function ContactScreen(): ReactNode {
  const { id } = useRouteParams(paramsSchema);
  const query = useRecordQuery('contact', id);
  // A refetch fails this way once the editor above this screen has deleted the contact.
  const shouldClose = useIsFocused() && query.isRefetchError && query.error instanceof UserFacingError;
  useEffect(() => {
    if (shouldClose) navigateBack();
  }, [shouldClose]);

  const editButton = (
    <Button variant="plain" label="Edit" onPress={() => router.push({ pathname: '/contact-editor', params: { id } })} />
  );
  return (
    <Screen
      title="Contact"
      isScrollable={false}
      headerLeft={<Button variant="plain" label="Close" onPress={navigateBack} />}
      headerRight={query.isSuccess && editButton}
    >
      <QueryView query={query}>{(contact) => contact && <ContactWithItems contact={contact} />}</QueryView>
    </Screen>
  );
}
