import { type ReactElement, type ReactNode, useCallback } from 'react';
import { formatQuarter, getFiscalQuarter, getQuarterRange } from '../../domain/dates/periods';
import {
  formatLedgerTotals,
  getEntryKey,
  type LedgerEntry,
  type LedgerFilter,
  narrowFilterRange,
} from '../../domain/items/ledger';
import { GroupedList } from '../../ui/GroupedList';
import { SectionHeader } from '../../ui/ListSection';
import { Text } from '../../ui/Text';
import { QueryView } from '../shell/QueryView';
import { LedgerRow } from './LedgerRow';
import { useLedgerEntriesQuery, useLedgerTotalsQuery } from './queries';

type LedgerListProps = {
  filter: LedgerFilter;
  fiscalStartMonth: number;
  emptyState: ReactElement;
  /** A plain `LedgerRow` by default. */
  renderEntry?(entry: LedgerEntry): ReactNode;
};

type QuarterHeaderProps = Pick<LedgerListProps, 'filter' | 'fiscalStartMonth'> & { date: string };

function QuarterHeader({ date, filter, fiscalStartMonth }: QuarterHeaderProps): ReactNode {
  const fiscalQuarter = getFiscalQuarter(date, fiscalStartMonth);
  const totals = useLedgerTotalsQuery(narrowFilterRange(filter, getQuarterRange(fiscalQuarter, fiscalStartMonth))).data;
  return (
    <SectionHeader
      title={formatQuarter(fiscalQuarter, fiscalStartMonth)}
      detail={
        <Text variant="caption" isNumeric>
          {totals && formatLedgerTotals(totals)}
        </Text>
      }
    />
  );
}

/** The entries that match `filter`, paged, under sticky quarter headers with totals. */
export function LedgerList({ filter, fiscalStartMonth, emptyState, renderEntry }: LedgerListProps): ReactNode {
  const query = useLedgerEntriesQuery(filter);
  const getQuarterKey = useCallback(
    (entry: LedgerEntry) => formatQuarter(getFiscalQuarter(entry.date, fiscalStartMonth), fiscalStartMonth),
    [fiscalStartMonth],
  );
  return (
    <QueryView query={query}>
      {(entries) => (
        <GroupedList<LedgerEntry>
          rows={entries}
          getRowKey={getEntryKey}
          getSectionKey={getQuarterKey}
          renderSectionHeader={({ date }) => (
            <QuarterHeader date={date} filter={filter} fiscalStartMonth={fiscalStartMonth} />
          )}
          renderRow={renderEntry ?? ((entry) => <LedgerRow entry={entry} />)}

          emptyState={emptyState}
          onEndReached={() => void query.fetchNextPage({ cancelRefetch: false })}
        />
      )}
    </QueryView>
  );
}
