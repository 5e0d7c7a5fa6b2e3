import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner } from '../../ui/Banner';
import { useOdometerRequestsQuery } from './queries';
import { getVehicleYearHref } from './vehicleHrefs';

/** Asks for each missing odometer reading around New Year. */
export function OdometerBanners(): ReactNode {
  return useOdometerRequestsQuery().data?.map(({ vehicle, year, reading }) => (
    <Banner
      key={vehicle.id}
      symbol="speedometer"
      message={`${vehicle.name}: note the odometer for the ${reading} of ${year}.`}
      action={{ label: 'Add reading', onPress: () => router.push(getVehicleYearHref(vehicle.id, year)) }}
    />
  ));
}
