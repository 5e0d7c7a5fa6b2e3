import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { LinkRow } from '../../ui/LinkRow';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { Screen } from '../../ui/Screen';
import { TabTitle } from '../../ui/TabTitle';
import { useBusinessScopeQuery } from '../businesses/queries';

export function MoreScreen(): ReactNode {
  const { visibleBusinesses = [], lockedBusinesses = [] } = useBusinessScopeQuery().data ?? {};
  return (
    <Screen>
      <TabTitle title="More" />
      <ListSection>
        <LinkRow symbol="tray" title="Inbox" href="/inbox" />
        <LinkRow symbol="repeat" title="Recurring bills" href="/recurring" />
        <LinkRow symbol="calendar" title="Events" href="/events" />
        <LinkRow symbol="person.2" title="Contacts" href="/contacts" />
        <LinkRow symbol="car" title="Vehicles" href="/vehicles" />
        <LinkRow symbol="square.and.arrow.down" title="Statements and imports" href="/import" />
        <LinkRow symbol="sparkles" title="Tax helper" href="/tax-helper" />
      </ListSection>
      <ListSection>
        <LinkRow symbol="trash" title="Recently Deleted" href="/recently-deleted" />
        <LinkRow symbol="gearshape" title="Settings" href="/settings" />
      </ListSection>
      <ListSection title="Businesses">
        {visibleBusinesses.map(({ id, name }) => (
          <LinkRow key={id} symbol="briefcase" title={name} href={`/business?id=${id}`} />
        ))}
        {lockedBusinesses.map(({ id, name }) => (
          <LinkRow key={id} symbol="lock" title={name} subtitle="Locked" href={`/business?id=${id}`} />
        ))}
        <ListRow symbol="plus" title="Add a business" titleColor="accent" onPress={() => router.push('/business')} />
      </ListSection>
    </Screen>
  );
}
