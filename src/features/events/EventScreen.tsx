import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { formatFiscalYear } from '../../domain/dates/periods';
import type { ItemKind } from '../../domain/items/item';
import { getEntryKey, type LedgerEntry, type LedgerFilter } from '../../domain/items/ledger';
import { formatCents } from '../../domain/money/amounts';
import { joinCaption } from '../../domain/text/formatting';
import { ButtonRow, IconButton } from '../../ui/Button';
import { Card, StatisticRow } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { GroupedList } from '../../ui/GroupedList';
import { MainFigure } from '../../ui/MainFigure';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import type { EventWithBusiness } from '../../workflows/events/loadEvent';
import { deleteRecord } from '../../workflows/records/deleteRecord';
import { SelectableLedgerRow } from '../records/SelectableLedgerRow';
import { SelectionSheet } from '../records/SelectionSheet';
import { SelectButton, SelectionToolbar } from '../records/SelectionToolbar';
import { useLedgerEntriesQuery, useLedgerTotalsQuery } from '../records/queries';
import { useLedgerSelection } from '../records/useLedgerSelection';
import { createIncomeStatistic } from '../reports/ProfitCard';
import { QueryView } from '../shell/QueryView';
import { navigateBack } from '../shell/navigateBack';
import { useServices } from '../shell/servicesContext';
import { useConfirmWithUndo } from '../shell/useConfirmWithUndo';
import { optionalTextParam, useRouteParams } from '../shell/useRouteParams';
import { useEventQuery } from './queries';

const paramsSchema = z.object({ id: optionalTextParam });

const NO_ENTRIES = (
  <EmptyState
    symbol="doc.text"
    title="Nothing in this event yet"
    message="Add an expense, or touch and hold one in Records and choose Move to event."
  />
);

export function EventScreen(): ReactNode {
  const query = useEventQuery(useRouteParams(paramsSchema).id ?? '');
  if (query.data && !query.error) return <EventDetail {...query.data} />;
  return (
    <Screen title="Event">
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

function TotalsCard({ filter, caption }: { filter: LedgerFilter; caption: string }): ReactNode {
  const totals = useLedgerTotalsQuery(filter).data;
  if (!totals) return null;
  const { receivedCents, spentCents } = totals;
  const hasIncome = receivedCents > 0;
  return (
    <Card>
      <Text variant="secondary">{joinCaption(hasIncome ? 'Net' : 'Spent', caption)}</Text>
      <MainFigure>{formatCents(hasIncome ? receivedCents - spentCents : spentCents)}</MainFigure>
      <StatisticRow
        statistics={[createIncomeStatistic(receivedCents), { label: 'Expenses', value: formatCents(spentCents) }]}
      />
    </Card>
  );
}

function AddItemButtons({ eventId }: { eventId: string }): ReactNode {
  const openEditor = (kind: ItemKind): void => router.push({ pathname: '/item', params: { eventId, kind } });
  return (
    <ButtonRow
      buttons={[
        { label: 'Add income', onPress: () => openEditor('income') },
        { label: 'Add expense', variant: 'filled', onPress: () => openEditor('expense') },
      ]}
    />
  );
}

function EventDetail({ event, business }: EventWithBusiness): ReactNode {
  const services = useServices();
  const confirmWithUndo = useConfirmWithUndo();
  const filter = { businessId: business.id, eventId: event.id };
  const caption = joinCaption(business.name, formatFiscalYear(event.year, business.fiscalStartMonth));
  const entriesQuery = useLedgerEntriesQuery(filter);
  const selection = useLedgerSelection(filter);
  const deleteMutation = useMutation({
    mutationFn: () => deleteRecord(services, 'event', event.id),
    onSuccess({ changes }) {
      confirmWithUndo({ message: 'Event deleted. Its records were kept.', changes });
      navigateBack();
    },
    meta: { errorTitle: 'Couldn’t delete this event' },
  });

  async function showActions(): Promise<void> {
    const runAction = await services.dialogs.showActionSheet<() => void>({
      title: 'Event options',
      actions: [
        {
          label: 'Rename or change year',
          value: () => router.push({ pathname: '/event-editor', params: { id: event.id } }),
        },
        { label: 'Select records', value: () => selection.setSelection([]) },
        { label: 'Delete event', value: () => deleteMutation.mutate(), isDestructive: true },
      ],
      cancelLabel: 'Cancel',
    });
    runAction?.();
  }

  const isSelecting = selection.entriesByKey !== null;
  return (
    <Screen
      title={event.name}
      isScrollable={false}
      headerRight={
        isSelecting ? (
          <SelectButton selection={selection} />
        ) : (
          <IconButton symbol="ellipsis.circle" label="Event options" onPress={showActions} />
        )
      }
      footer={isSelecting ? <SelectionToolbar selection={selection} /> : <AddItemButtons eventId={event.id} />}
    >
      <QueryView query={entriesQuery}>
        {(entries) => (
          <GroupedList<LedgerEntry>
            rows={entries}
            getRowKey={getEntryKey}
            renderRow={(entry) => <SelectableLedgerRow entry={entry} selection={selection} hasYear />}
            header={<TotalsCard filter={filter} caption={caption} />}
            emptyState={NO_ENTRIES}
            onEndReached={() => void entriesQuery.fetchNextPage({ cancelRefetch: false })}
          />
        )}
      </QueryView>
      <SelectionSheet selection={selection} />
    </Screen>
  );
}
