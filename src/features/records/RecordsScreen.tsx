import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getYearRange } from '../../domain/dates/periods';
import { ChipRow } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { OptionChip } from '../../ui/OptionChip';
import { Screen } from '../../ui/Screen';
import { TabTitle } from '../../ui/TabTitle';
import { SPACING } from '../../ui/theme';
import type { BusinessScope } from '../../workflows/businesses/businessScope';
import { BusinessChip } from '../businesses/BusinessSwitcher';
import { ScopedTab } from '../businesses/ScopedTab';
import { useYearOptions } from '../businesses/useYearOptions';
import { LedgerList } from './LedgerList';

export function RecordsScreen(): ReactNode {
  return <ScopedTab>{(scope) => <Records scope={scope} />}</ScopedTab>;
}

function Records({ scope }: { scope: BusinessScope }): ReactNode {
  const { fiscalStartMonth, selectedBusiness } = scope;
  const [year, setYear] = useState<number | null>(null);
  const yearOptions = [{ label: 'All years', value: null }, ...useYearOptions(scope, year)];
  return (
    <Screen isScrollable={false}>
      <View style={styles.header}>
        <TabTitle title="Records" />
        <ChipRow>
          <BusinessChip scope={scope} />
          <OptionChip title="Year" options={yearOptions} value={year} onChange={setYear} />
        </ChipRow>
      </View>
      <LedgerList
        filter={{
          businessId: selectedBusiness?.id,
          range: year === null ? null : getYearRange(year, fiscalStartMonth),
        }}
        fiscalStartMonth={fiscalStartMonth}
        emptyState={
          <EmptyState symbol="doc.text" title="No records yet" message="Scan a receipt or add an expense from Home." />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingTop: SPACING.sm },
});
