import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatLedgerTotals, type LedgerFilter } from '../../domain/items/ledger';
import { buildLedgerFilter, EMPTY_RECORD_FILTERS, hasActiveFilter } from '../../domain/search/recordFilters';
import { formatCount, joinCaption } from '../../domain/text/formatting';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { TabTitle } from '../../ui/TabTitle';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import type { BusinessScope } from '../../workflows/businesses/businessScope';
import { ScopedTab } from '../businesses/ScopedTab';
import { OmittedBusinessesBanner } from '../lock/OmittedBusinessesBanner';
import { FilterChips } from '../search/FilterChips';
import { RecordSearchField } from '../search/RecordSearchField';
import { SearchResults } from '../search/SearchResults';
import { LedgerList } from './LedgerList';
import { SelectableLedgerRow } from './SelectableLedgerRow';
import { SelectionSheet } from './SelectionSheet';
import { SelectButton, SelectionToolbar } from './SelectionToolbar';
import { useLedgerTotalsQuery } from './queries';
import { useLedgerSelection } from './useLedgerSelection';

const NO_RECORDS = (
  <EmptyState symbol="doc.text" title="No records yet" message="Scan a receipt or add an expense from Home." />
);
const NO_MATCHES = (
  <EmptyState
    symbol="magnifyingglass"
    title="Nothing matches"
    message="Try fewer words or filters, or look in another business."
  />
);

export function RecordsScreen(): ReactNode {
  return <ScopedTab>{(scope) => <Records scope={scope} />}</ScopedTab>;
}

function FilteredTotals({ filter }: { filter: LedgerFilter }): ReactNode {
  const totals = useLedgerTotalsQuery(filter).data;
  return (
    <Text variant="caption" color="textPrimary" isNumeric style={styles.totals}>
      {totals ? joinCaption(formatCount(totals.entryCount, 'record'), formatLedgerTotals(totals)) : 'Counting…'}
    </Text>
  );
}

function Records({ scope }: { scope: BusinessScope }): ReactNode {
  const { fiscalStartMonth, selectedBusiness } = scope;
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState(EMPTY_RECORD_FILTERS);
  const isFiltered = hasActiveFilter(filters);
  const filter = { ...buildLedgerFilter(filters, fiscalStartMonth), businessId: selectedBusiness?.id, searchText };
  const selection = useLedgerSelection(filter);
  const isSelecting = selection.entriesByKey !== null;

  return (
    <Screen isScrollable={false} footer={isSelecting && <SelectionToolbar selection={selection} />}>
      <View style={styles.header}>
        <TabTitle title="Records">
          {!isSelecting && <Button variant="plain" label="Events" onPress={() => router.push('/events')} />}
          <SelectButton selection={selection} />
        </TabTitle>
        <RecordSearchField onSearch={setSearchText} />
        <FilterChips scope={scope} filters={filters} onChange={setFilters} />
        <OmittedBusinessesBanner scope={scope} />
        {isFiltered && searchText === '' && <FilteredTotals filter={filter} />}
      </View>
      {searchText === '' ? (
        <LedgerList
          filter={filter}
          fiscalStartMonth={fiscalStartMonth}
          renderEntry={(entry) => <SelectableLedgerRow entry={entry} selection={selection} />}
          emptyState={isFiltered ? NO_MATCHES : NO_RECORDS}
        />
      ) : (
        <SearchResults
          isSelecting={isSelecting}
          filter={filter}
          renderEntry={(entry) => <SelectableLedgerRow entry={entry} selection={selection} hasYear />}
          emptyState={NO_MATCHES}
        />
      )}
      <SelectionSheet selection={selection} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingBottom: SPACING.xs, paddingHorizontal: SPACING.md, paddingTop: SPACING.sm },
  totals: { paddingHorizontal: SPACING.md },
});
