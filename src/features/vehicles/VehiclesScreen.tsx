import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { formatDate } from '../../domain/dates/calendarDate';
import { buildVehicleYearHref } from '../../domain/reports/hrefs';
import { groupThousands, joinCaption } from '../../domain/text/formatting';
import { METHOD_NAMES, type VehicleYearFields } from '../../domain/vehicles/vehicleYear';
import { Button } from '../../ui/Button';
import { LinkRow } from '../../ui/LinkRow';
import { ListSection } from '../../ui/ListSection';
import { Screen } from '../../ui/Screen';
import type { VehicleOverview } from '../../workflows/vehicles/loadVehicles';
import { QueryView } from '../shell/QueryView';
import { useVehicleOverviewsQuery } from './queries';
import { getVehicleHref } from './vehicleHrefs';

function describeOdometer({ startOdometerMiles: start, endOdometerMiles: end }: VehicleYearFields): string {
  if (start === null) return end === null ? 'No odometer readings' : 'No start reading';
  return end === null ? `Began at ${groupThousands(start)}` : `${groupThousands(end - start)} mi driven`;
}

export function VehiclesScreen(): ReactNode {
  return (
    <Screen
      title="Vehicles"
      footer={<Button variant="filled" symbol="plus" label="Add a vehicle" onPress={() => router.push('/vehicle')} />}
    >
      <QueryView query={useVehicleOverviewsQuery()}>
        {(overviews) => overviews.map((overview) => <VehicleSection key={overview.vehicle.id} {...overview} />)}
      </QueryView>
    </Screen>
  );
}

function VehicleSection({ vehicle, vehicleYears }: VehicleOverview): ReactNode {
  const { id, name, inServiceDate, isArchived } = vehicle;
  return (
    <ListSection>
      <LinkRow
        symbol={isArchived ? 'archivebox' : 'car'}
        title={name}
        subtitle={joinCaption(
          isArchived && 'Archived',
          inServiceDate ? `In service since ${formatDate(inServiceDate)}` : 'Add its in-service date',
        )}
        href={getVehicleHref(id)}
      />
      {vehicleYears.map((vehicleYear) => (
        <LinkRow
          key={vehicleYear.year}
          title={String(vehicleYear.year)}
          subtitle={joinCaption(METHOD_NAMES[vehicleYear.method], describeOdometer(vehicleYear))}
          href={buildVehicleYearHref({ vehicleId: id, year: vehicleYear.year })}
        />
      ))}
    </ListSection>
  );
}
