import { type ReactElement, type ReactNode, useCallback } from 'react';
import { formatQuarter, getFiscalQuarter, getQuarterRange } from '../../domain/dates/periods';
import { getEntryKey, type LedgerEntry, type LedgerFilter } from '../../domain/items/ledger';
import { formatCents } from '../../domain/money/amounts';
import { joinCaption } from '../../domain/text/formatting';
import { GroupedList } from '../../ui/GroupedList';
import { SectionHeader } from '../../ui/ListSection';
import { Text } from '../../ui/Text';
import { QueryView } from '../shell/QueryView';
import { LedgerRow } from './LedgerRow';
import { useLedgerEntriesQuery, useLedgerTotalsQuery } from './queries';

type LedgerListProps = { filter: LedgerFilter; fiscalStartMonth: number; emptyState: ReactElement };

function QuarterHeader({
  date,
  filter,
  fiscalStartMonth,
}: Omit<LedgerListProps, 'emptyState'> & { date: string }): ReactNode {
  const fiscalQuarter = getFiscalQuarter(date, fiscalStartMonth);
  const totals = useLedgerTotalsQuery({ ...filter, range: getQuarterRange(fiscalQuarter, fiscalStartMonth) }).data;
  const { receivedCents = 0, spentCents = 0 } = totals ?? {};
  return (
    <SectionHeader
      title={formatQuarter(fiscalQuarter, fiscalStartMonth)}
      detail={
        <Text variant="caption" isNumeric>
          {joinCaption(
            receivedCents !== 0 && `${formatCents(receivedCents)} in`,
            spentCents !== 0 && `${formatCents(spentCents)} out`,
          )}
        </Text>
      }
    />
  );
}

/** The entries that match `filter`, paged, under sticky quarter headers with totals. */
export function LedgerList({ filter, fiscalStartMonth, emptyState }: LedgerListProps): ReactNode {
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
          renderRow={(entry) => <LedgerRow entry={entry} />}
          emptyState={emptyState}
          onEndReached={() => void query.fetchNextPage({ cancelRefetch: false })}
        />
      )}
    </QueryView>
  );
}
