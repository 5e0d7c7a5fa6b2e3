import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { buildVehicleYearHref } from '../../domain/reports/hrefs';
import { Banner } from '../../ui/Banner';
import { useOdometerRequestsQuery } from './queries';

/** Asks for each missing odometer reading around New Year. */
export function OdometerBanners(): ReactNode {
  return useOdometerRequestsQuery().data?.map(({ vehicle, year, reading }) => (
    <Banner
      key={vehicle.id}
      symbol="speedometer"
      message={`${vehicle.name}: note the odometer for the ${reading} of ${year}.`}
      action={{
        label: 'Add reading',
        onPress: () => router.push(buildVehicleYearHref({ vehicleId: vehicle.id, year })),
      }}
    />
  ));
}
