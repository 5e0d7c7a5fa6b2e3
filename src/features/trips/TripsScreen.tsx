import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { formatFiscalYear, getFiscalYear } from '../../domain/dates/periods';
import { Button } from '../../ui/Button';
import { ChipRow } from '../../ui/Chip';
import { OptionChip } from '../../ui/OptionChip';
import { Screen } from '../../ui/Screen';
import { TabTitle } from '../../ui/TabTitle';
import { SPACING } from '../../ui/theme';
import type { BusinessScope } from '../../workflows/businesses/businessScope';
import { BusinessChip } from '../businesses/BusinessSwitcher';
import { ScopedTab } from '../businesses/ScopedTab';
import { useYearOptions } from '../businesses/useYearOptions';
import { OmittedBusinessesBanner } from '../lock/OmittedBusinessesBanner';
import { QueryView } from '../shell/QueryView';
import { useServices } from '../shell/servicesContext';
import { optionalYearParam, useRouteParams } from '../shell/useRouteParams';
import { OdometerBanners } from '../vehicles/OdometerBanners';
import { RunningTripBanner } from './RunningTripBanner';
import { TripList } from './TripList';
import { TripTotalsCard } from './TripTotalsCard';
import { useRunningTripQuery, useTripTotalsQuery } from './queries';
import { useStartTrip } from './useStartTrip';

const paramsSchema = z.object({ year: optionalYearParam });

export function TripsScreen(): ReactNode {
  return <ScopedTab>{(scope) => <Trips scope={scope} />}</ScopedTab>;
}

function Trips({ scope }: { scope: BusinessScope }): ReactNode {
  const today = useServices().clock.getToday();
  const { year = getFiscalYear(today, scope.fiscalStartMonth) } = useRouteParams(paramsSchema);
  const yearOptions = useYearOptions(scope, year);
  const totalsQuery = useTripTotalsQuery(year);
  return (
    <Screen isScrollable={false} footer={<TripActions />}>
      <TripList
        year={year}
        yearLabel={formatFiscalYear(year, scope.fiscalStartMonth)}
        totals={totalsQuery.data}
        header={
          <>
            <TabTitle title="Trips">
              <Button variant="plain" label="Vehicles" onPress={() => router.push('/vehicles')} />
            </TabTitle>
            <ChipRow>
              <OptionChip
                title="Year"
                options={yearOptions}
                value={year}
                onChange={(value) => router.setParams({ year: value })}
              />
              <BusinessChip scope={scope} />
            </ChipRow>
            <RunningTripBanner />
            <OmittedBusinessesBanner scope={scope} />
            <QueryView query={totalsQuery}>{(totals) => <TripTotalsCard totals={totals} />}</QueryView>
            <OdometerBanners />
          </>
        }
      />
    </Screen>
  );
}

function TripActions(): ReactNode {
  const { startOrOpenTrip, isStarting } = useStartTrip();
  const isRunning = Boolean(useRunningTripQuery().data);
  return (
    <View style={styles.actions}>
      <Button label="Enter miles" onPress={() => router.push('/trip')} style={styles.action} />
      <Button
        variant="filled"
        label={isRunning ? 'Show trip' : 'Start trip'}
        symbol="location"
        isBusy={isStarting}
        onPress={startOrOpenTrip}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
});
