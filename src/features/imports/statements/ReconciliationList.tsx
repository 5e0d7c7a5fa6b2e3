import { type ReactNode, useMemo } from 'react';
import { type DateRange, formatDateRange, formatMonthDay } from '../../../domain/dates/calendarDate';
import type { RowKind } from '../../../domain/imports/statements/classifyRow';
import { getSignedCents, type Match } from '../../../domain/imports/statements/matching';
import type { Reconciliation } from '../../../domain/imports/statements/reconciliation';
import type { StatementRow } from '../../../domain/imports/statements/statement';
import { getItemTitle, type Item } from '../../../domain/items/item';
import { formatCents } from '../../../domain/money/amounts';
import { groupThousands, joinCaption } from '../../../domain/text/formatting';
import { Card } from '../../../ui/Card';
import { EmptyState } from '../../../ui/EmptyState';
import { GroupedList } from '../../../ui/GroupedList';
import { SectionHeader } from '../../../ui/ListSection';
import { MainFigure } from '../../../ui/MainFigure';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Text } from '../../../ui/Text';
import { AmountRow } from '../AmountRow';
import { type MatchStatus, openItem, type RowStatus, type StatementActions } from './useStatementActions';

export type ListName = 'missing' | 'matched' | 'extra';

type Entry =
  { status: MatchStatus; match: Match } | { status: RowStatus; row: StatementRow } | { status: 'extra'; item: Item };

const SECTION_TITLES: Record<Entry['status'], string> = {
  tip: 'Did you add a tip?',
  missing: 'Not in your records',
  personal: 'Dismissed as personal',
  transfer: 'Card payments and transfers',
  proposed: 'Matched',
  confirmed: 'Reconciled',
  extra: 'Not on the statement',
};

const EMPTY_STATES: Record<ListName, { title: string; message: string }> = {
  missing: { title: 'Nothing is missing', message: 'Everything on this statement is in your records.' },
  matched: { title: 'No matches yet', message: 'Nothing you recorded has the amount of a charge within a week of it.' },
  extra: { title: 'Nothing extra', message: 'All you recorded on this account for these dates is on the statement.' },
};

const ROW_KIND_CAPTIONS: Partial<Record<RowKind, string>> = { refund: 'Refund', income: 'Deposit', payout: 'Payout' };

function listEntries(reconciliation: Reconciliation, listName: ListName): Entry[] {
  const wrapMatches = (status: MatchStatus, matches: Match[]): Entry[] => matches.map((match) => ({ status, match }));
  const wrapRows = (status: RowStatus, rows: StatementRow[]): Entry[] => rows.map((row) => ({ status, row }));
  if (listName === 'extra') return reconciliation.extraItems.map((item) => ({ status: 'extra', item }));
  if (listName === 'matched') {
    return [
      ...wrapMatches('proposed', reconciliation.proposedMatches),
      ...wrapMatches('confirmed', reconciliation.confirmedMatches),
    ];
  }
  return [
    ...wrapMatches('tip', reconciliation.proposedTips),
    ...wrapRows('missing', reconciliation.missingRows),
    ...wrapRows('personal', reconciliation.personalRows),
    ...wrapRows('transfer', reconciliation.transferRows),
  ];
}

function getEntryKey(entry: Entry): string {
  if ('match' in entry) return entry.match.row.id;
  return 'row' in entry ? entry.row.id : entry.item.id;
}

function getSectionTitle({ status }: Entry): string {
  return SECTION_TITLES[status];
}

function EntryRow({ entry, actions }: { entry: Entry; actions: StatementActions }): ReactNode {
  if ('item' in entry) {
    const { item } = entry;
    return (
      <AmountRow
        title={getItemTitle(item)}
        subtitle={formatMonthDay(item.date)}
        signedCents={getSignedCents(item)}
        hasChevron
        onPress={() => openItem(item.id)}
      />
    );
  }
  if ('row' in entry) {
    const { row, status } = entry;
    const subtitle = joinCaption(formatMonthDay(row.date), ROW_KIND_CAPTIONS[row.kind], row.description);
    return (
      <AmountRow
        title={row.merchant}
        subtitle={subtitle}
        signedCents={row.amountCents}
        hasChevron
        onPress={() => actions.showRowMenu(row, status)}
      />
    );
  }
  const { row, item } = entry.match;
  const recordedText = joinCaption(
    getItemTitle(item),
    formatMonthDay(item.date),
    item.amountCents !== Math.abs(row.amountCents) && formatCents(item.amountCents),
  );
  return (
    <AmountRow
      title={joinCaption(row.merchant, formatMonthDay(row.date))}
      subtitle={`Recorded: ${recordedText}`}
      signedCents={row.amountCents}
      hasChevron
      onPress={() => actions.showMatchMenu(entry.match, entry.status)}
    />
  );
}

type ReconciliationListProps = {
  range: DateRange;
  reconciliation: Reconciliation;
  listName: ListName;
  onListChange(listName: ListName): void;
  actions: StatementActions;
};

export function ReconciliationList({
  range,
  reconciliation,
  listName,
  onListChange,
  actions,
}: ReconciliationListProps): ReactNode {
  const { missingRows, proposedTips, proposedMatches, confirmedMatches, extraItems } = reconciliation;
  const missingTotal = formatCents(reconciliation.missingExpenseCents);
  const listOptions: { label: string; value: ListName }[] = [
    { label: `Missing ${groupThousands(missingRows.length + proposedTips.length)}`, value: 'missing' },
    { label: `Matched ${groupThousands(proposedMatches.length + confirmedMatches.length)}`, value: 'matched' },
    { label: `Extra ${groupThousands(extraItems.length)}`, value: 'extra' },
  ];
  return (
    <GroupedList
      rows={useMemo(() => listEntries(reconciliation, listName), [reconciliation, listName])}
      getRowKey={getEntryKey}
      getSectionKey={getSectionTitle}
      renderSectionHeader={(entry) => <SectionHeader title={getSectionTitle(entry)} />}
      renderRow={(entry) => <EntryRow entry={entry} actions={actions} />}
      emptyState={
        <EmptyState symbol={listName === 'matched' ? 'link' : 'checkmark.circle'} {...EMPTY_STATES[listName]} />
      }
      header={
        <>
          <Card accessible aria-label={`${missingTotal} you may be missing`}>
            <Text variant="secondary">{formatDateRange(range)}</Text>
            <MainFigure>{missingTotal}</MainFigure>
            <Text variant="secondary">you may be missing</Text>
          </Card>
          <SegmentedControl label="List" options={listOptions} value={listName} onChange={onListChange} />
        </>
      }
    />
  );
}
