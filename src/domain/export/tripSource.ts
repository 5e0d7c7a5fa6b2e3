import { formatDistance } from '../mileage/miles';
import type { Trip } from '../trips/trip';

const SOURCE_NAMES: Record<Trip['source'], string> = { gps: 'GPS', manual: 'Typed in', import: 'Imported' };

export function describeTripSource({ source, distanceTenths, measuredDistanceTenths }: Trip): string {
  if (measuredDistanceTenths === null || measuredDistanceTenths === distanceTenths) return SOURCE_NAMES[source];
  return `${SOURCE_NAMES[source]}, edited from ${formatDistance(measuredDistanceTenths)}`;
}
