import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import type { PlainSearchableType } from '../../database/searchRepository';
import { formatLedgerTotals, getEntryKey, type LedgerEntry, type LedgerFilter } from '../../domain/items/ledger';
import { type RecordSummary, summarizeRecord } from '../../domain/records/recordSummary';
import { formatCount, joinCaption } from '../../domain/text/formatting';
import { GroupedList } from '../../ui/GroupedList';
import { ListRow } from '../../ui/ListRow';
import { SectionHeader } from '../../ui/ListSection';
import { Text } from '../../ui/Text';
import { INITIAL_GROUP_SIZES, type SearchPage, type SearchTotals } from '../../workflows/search/searchRecords';
import { RecordSummaryRow } from '../records/RecordSummaryRow';
import { QueryView } from '../shell/QueryView';
import { useSearchPagesQuery, useSearchTotalsQuery } from './queries';

const GROUP_SIZE_INCREMENT = 50;
const GROUP_TITLES = { event: 'Events', contact: 'Contacts', trip: 'Trips', item: 'Records' };

type ResultRow =
  | { key: string; group: 'item'; entry: LedgerEntry }
  /** A null `summary` is the group's "Show more" button. */
  | { key: string; group: PlainSearchableType; summary: RecordSummary | null };

function buildResultRows(pages: SearchPage[], totals: SearchTotals | undefined): ResultRow[] {
  const { events = [], contacts = [], trips = [] } = pages[0] ?? {};
  function buildGroup(group: PlainSearchableType, summaries: RecordSummary[]): ResultRow[] {
    const rows = summaries.map((summary): ResultRow => ({ key: `${group}/${summary.id}`, group, summary }));
    const hasMore = (totals?.recordCounts[group] ?? 0) > rows.length;
    return hasMore ? [...rows, { key: group, group, summary: null }] : rows;
  }
  return [
    ...buildGroup(
      'event',
      events.map((event) => summarizeRecord('event', event)),
    ),
    ...buildGroup(
      'contact',
      contacts.map((contact) => summarizeRecord('contact', contact)),
    ),
    ...buildGroup(
      'trip',
      trips.map((trip) => summarizeRecord('trip', trip)),
    ),
    ...pages
      .flatMap((page) => page.entries)
      .map((entry): ResultRow => ({ key: getEntryKey(entry), group: 'item', entry })),
  ];
}

function getGroup(row: ResultRow): string {
  return row.group;
}

function describeTotals(group: ResultRow['group'], { items, recordCounts }: SearchTotals): string {
  if (group !== 'item') return formatCount(recordCounts[group], 'result');
  return joinCaption(formatCount(items.entryCount, 'result'), formatLedgerTotals(items));
}

type SearchResultsProps = {
  filter: LedgerFilter;
  /** Hides the groups that cannot be selected. */
  isSelecting: boolean;
  renderEntry(entry: LedgerEntry): ReactNode;
  emptyState: ReactElement;
};

/** The matches of `filter.searchText`, grouped by record type. */
export function SearchResults({ filter, isSelecting, renderEntry, emptyState }: SearchResultsProps): ReactNode {
  const [expansion, setExpansion] = useState({ searchText: filter.searchText, groupSizes: INITIAL_GROUP_SIZES });
  const groupSizes = expansion.searchText === filter.searchText ? expansion.groupSizes : INITIAL_GROUP_SIZES;
  const query = useSearchPagesQuery(filter, groupSizes);
  const totals = useSearchTotalsQuery(filter).data;
  const rows = useMemo(
    () => buildResultRows(query.data ?? [], totals).filter((row) => !isSelecting || row.group === 'item'),
    [query.data, totals, isSelecting],
  );

  function expandGroup(group: PlainSearchableType): void {
    setExpansion({
      searchText: filter.searchText,
      groupSizes: { ...groupSizes, [group]: groupSizes[group] + GROUP_SIZE_INCREMENT },
    });
  }

  function renderRow(row: ResultRow): ReactNode {
    if (row.group === 'item') return renderEntry(row.entry);
    const { group, summary } = row;
    if (summary === null)
      return <ListRow title={`Show more ${group}s`} titleColor="accent" onPress={() => expandGroup(group)} />;
    return (
      <RecordSummaryRow
        summary={summary}
        onPress={() => router.push({ pathname: `/${group}`, params: { id: summary.id } })}
      />
    );
  }

  return (
    <QueryView query={query}>
      {() => (
        <GroupedList<ResultRow>
          rows={rows}
          scrollResetKey={JSON.stringify(filter)}
          getRowKey={(row) => row.key}
          getSectionKey={getGroup}
          renderSectionHeader={({ group }) => (
            <SectionHeader
              title={GROUP_TITLES[group]}
              detail={
                totals && (
                  <Text variant="caption" isNumeric>
                    {describeTotals(group, totals)}
                  </Text>
                )
              }
            />
          )}
          renderRow={renderRow}
          emptyState={emptyState}
          onEndReached={() => void query.fetchNextPage({ cancelRefetch: false })}
        />
      )}
    </QueryView>
  );
}
