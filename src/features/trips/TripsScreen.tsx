import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { getMonth, getMonthName } from '../../domain/dates/calendarDate';
import { getFiscalYear } from '../../domain/dates/periods';
import { formatMiles } from '../../domain/mileage/miles';
import { formatCents } from '../../domain/money/amounts';
import type { Trip } from '../../domain/trips/trip';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ChipRow } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { GroupedList } from '../../ui/GroupedList';
import { SectionHeader } from '../../ui/ListSection';
import { MainFigure } from '../../ui/MainFigure';
import { OptionChip } from '../../ui/OptionChip';
import { Screen } from '../../ui/Screen';
import { TabTitle } from '../../ui/TabTitle';
import { Text } from '../../ui/Text';
import type { BusinessScope } from '../../workflows/businesses/businessScope';
import { BusinessChip } from '../businesses/BusinessSwitcher';
import { ScopedTab } from '../businesses/ScopedTab';
import { useYearOptions } from '../businesses/useYearOptions';
import { QueryView } from '../shell/QueryView';
import { useServices } from '../shell/servicesContext';
import { TripRow } from './TripRow';
import { useTripYearQuery } from './queries';

function getTripMonthName(trip: Trip): string {
  return getMonthName(getMonth(trip.date));
}

export function TripsScreen(): ReactNode {
  return <ScopedTab>{(scope) => <Trips scope={scope} />}</ScopedTab>;
}

function Trips({ scope }: { scope: BusinessScope }): ReactNode {
  const { clock } = useServices();
  const [year, setYear] = useState(() => getFiscalYear(clock.getToday(), scope.fiscalStartMonth));
  const yearOptions = useYearOptions(scope, year);
  return (
    <Screen
      isScrollable={false}
      footer={<Button variant="filled" label="Enter miles" symbol="plus" onPress={() => router.push('/trip')} />}
    >
      <QueryView query={useTripYearQuery(year)}>
        {({ trips, total }) => (
          <GroupedList
            rows={trips}
            getRowKey={(trip) => trip.id}
            getSectionKey={getTripMonthName}
            renderSectionHeader={(trip) => <SectionHeader title={getTripMonthName(trip)} />}
            renderRow={(trip) => <TripRow trip={trip} />}
            emptyState={
              <EmptyState symbol="car" title="No trips this year" message="Every business mile lowers your tax." />
            }
            header={
              <>
                <TabTitle title="Trips" />
                <ChipRow>
                  <OptionChip title="Year" options={yearOptions} value={year} onChange={setYear} />
                  <BusinessChip scope={scope} />
                </ChipRow>
                <Card>
                  <Text variant="secondary">Business miles</Text>
                  <MainFigure>{formatMiles(total.distanceTenths)}</MainFigure>
                  <Text isNumeric>Worth {formatCents(total.valueCents)}</Text>
                </Card>
                {total.unratedDistanceTenths > 0 && (
                  <Banner message="Some trips have no IRS rate yet. Their miles are kept." />
                )}
              </>
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
