import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { formatFiscalYear, getFiscalYear } from '../../domain/dates/periods';
import { Button, ButtonRow } from '../../ui/Button';
import { ChipRow } from '../../ui/Chip';
import { Screen } from '../../ui/Screen';
import { TabTitle } from '../../ui/TabTitle';
import type { BusinessScope } from '../../workflows/businesses/businessScope';
import { BusinessChip } from '../businesses/BusinessSwitcher';
import { ScopedTab } from '../businesses/ScopedTab';
import { YearChip } from '../businesses/YearChip';
import { OmittedBusinessesBanner } from '../lock/OmittedBusinessesBanner';
import { QueryView } from '../shell/QueryView';
import { optionalYearParam, useRouteParams } from '../shell/useRouteParams';
import { useToday } from '../shell/useToday';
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
  const today = useToday();
  const { year = getFiscalYear(today, scope.fiscalStartMonth) } = useRouteParams(paramsSchema);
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
              <YearChip scope={scope} year={year} />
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
    <ButtonRow
      buttons={[
        { label: 'Enter miles', onPress: () => router.push('/trip') },
        {
          label: isRunning ? 'Show trip' : 'Start trip',
          variant: 'filled',
          symbol: 'location',
          isBusy: isStarting,
          onPress: startOrOpenTrip,
        },
      ]}
    />
  );
}
