import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { formatFiscalYear } from '../../domain/dates/periods';
import { formatLedgerTotals } from '../../domain/items/ledger';
import { formatCount, joinCaption } from '../../domain/text/formatting';
import { Button } from '../../ui/Button';
import { ChipRow } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { GroupedList } from '../../ui/GroupedList';
import { LinkRow } from '../../ui/LinkRow';
import { SectionHeader } from '../../ui/ListSection';
import { Screen } from '../../ui/Screen';
import type { BusinessScope } from '../../workflows/businesses/businessScope';
import type { EventWithTotals } from '../../workflows/events/listEvents';
import { BusinessChip } from '../businesses/BusinessSwitcher';
import { useBusinessScopeQuery } from '../businesses/queries';
import { OmittedBusinessesBanner } from '../lock/OmittedBusinessesBanner';
import { QueryView } from '../shell/QueryView';
import { useEventsWithTotalsQuery } from './queries';

function getYearKey(event: EventWithTotals): string {
  return String(event.year);
}

function EventRow({ event, scope }: { event: EventWithTotals; scope: BusinessScope }): ReactNode {
  const business = scope.selectedBusiness ? null : scope.visibleBusinesses.find(({ id }) => id === event.businessId);
  const lines = [
    joinCaption(business?.name, formatCount(event.totals.entryCount, 'record')),
    formatLedgerTotals(event.totals),
  ];
  return (
    <LinkRow
      symbol="calendar"
      title={event.name}
      subtitle={lines.join('\n').trim()}
      href={{ pathname: '/event', params: { id: event.id } }}
    />
  );
}

function EventList({ scope }: { scope: BusinessScope }): ReactNode {
  return (
    <QueryView query={useEventsWithTotalsQuery()}>
      {(events) => (
        <GroupedList
          rows={events.filter((event) => scope.businessIds.includes(event.businessId))}
          getRowKey={(event) => event.id}
          getSectionKey={getYearKey}
          renderSectionHeader={({ year }) => <SectionHeader title={formatFiscalYear(year, scope.fiscalStartMonth)} />}
          renderRow={(event) => <EventRow event={event} scope={scope} />}
          header={
            <>
              <ChipRow>
                <BusinessChip scope={scope} />
              </ChipRow>
              <OmittedBusinessesBanner scope={scope} />
            </>
          }
          emptyState={
            <EmptyState
              symbol="calendar"
              title="No events yet"
              message="An event gathers the costs and income of one job, trip or fair, and totals them for you."
            />
          }
        />
      )}
    </QueryView>
  );
}

export function EventsScreen(): ReactNode {
  return (
    <Screen
      title="Events"
      isScrollable={false}
      footer={
        <Button variant="filled" symbol="plus" label="Add an event" onPress={() => router.push('/event-editor')} />
      }
    >
      <QueryView query={useBusinessScopeQuery()}>{(scope) => <EventList scope={scope} />}</QueryView>
    </Screen>
  );
}
