import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatFiscalYear, formatQuarter } from '../../domain/dates/periods';
import { getEntryKey } from '../../domain/items/ledger';
import { EmptyState } from '../../ui/EmptyState';
import { Icon } from '../../ui/Icon';
import { ListSection } from '../../ui/ListSection';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { SPACING } from '../../ui/theme';
import type { BusinessScope } from '../../workflows/businesses/businessScope';
import { BusinessTitle } from '../businesses/BusinessSwitcher';
import { ScopedTab } from '../businesses/ScopedTab';
import { InboxButton } from '../inbox/InboxButton';
import { OmittedBusinessesBanner } from '../lock/OmittedBusinessesBanner';
import { LedgerRow } from '../records/LedgerRow';
import { ProfitCard } from '../reports/ProfitCard';
import { openFigure } from '../reports/reportRoutes';
import { QueryView } from '../shell/QueryView';
import { SyncPausedBanner } from '../sync/SyncPausedBanner';
import { RunningTripBanner } from '../trips/RunningTripBanner';
import { AttentionSection } from './AttentionSection';
import { HomeActions } from './HomeActions';
import { WelcomeScreen } from './WelcomeScreen';
import { useHomeSummaryQuery } from './queries';

export function HomeScreen(): ReactNode {
  return <ScopedTab welcomeScreen={<WelcomeScreen />}>{(scope) => <Home scope={scope} />}</ScopedTab>;
}

function YearToFileLink({ year, fiscalStartMonth }: { year: number; fiscalStartMonth: number }): ReactNode {
  const label = `${formatFiscalYear(year, fiscalStartMonth)} totals`;
  return (
    <Touchable
      aria-label={`${label} and export`}
      onPress={() => router.navigate({ pathname: '/reports', params: { year } })}
      style={styles.link}
    >
      <Text variant="secondary" color="accent">
        {label}
      </Text>
      <Icon name="chevron.right" size={12} />
    </Touchable>
  );
}

function Home({ scope }: { scope: BusinessScope }): ReactNode {
  const { fiscalStartMonth } = scope;
  return (
    <Screen footer={<HomeActions />}>
      <View style={styles.titleRow}>
        <BusinessTitle scope={scope} />
        <InboxButton />
      </View>
      <RunningTripBanner />
      <SyncPausedBanner />
      <OmittedBusinessesBanner scope={scope} />
      <QueryView query={useHomeSummaryQuery()}>
        {({ fiscalQuarter, report, recentEntries, yearToFile }) => (
          <>
            <ProfitCard
              periodLabel={formatQuarter(fiscalQuarter, fiscalStartMonth)}
              report={report}
              onPressFigure={(figure) => openFigure({ businessIds: scope.businessIds, ...fiscalQuarter }, { figure })}
              link={yearToFile !== null && <YearToFileLink year={yearToFile} fiscalStartMonth={fiscalStartMonth} />}
            />
            <AttentionSection />
            {recentEntries.length > 0 ? (
              <ListSection title="Recent">
                {recentEntries.map((entry) => (
                  <LedgerRow key={getEntryKey(entry)} entry={entry} />
                ))}
              </ListSection>
            ) : (
              <EmptyState
                symbol="doc.viewfinder"
                title="Scan your first receipt"
                message="The merchant, date and total are filled in for you."
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  link: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs },
  titleRow: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md, justifyContent: 'space-between' },
});
