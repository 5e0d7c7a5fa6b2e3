import type { ItemFields } from '../../items/item';
import { formatCount } from '../../text/formatting';
import type { TripFields } from '../../trips/trip';
import type { VehicleFields } from '../../vehicles/vehicle';

/** The records that an import creates. The preview displays this value, and the commit writes it unchanged. */
export type ImportPlan = { vehicles: VehicleFields[]; trips: TripFields[]; items: ItemFields[] };

/** "12 trips and 2 records" */
export function describeImportPlan({ trips, items }: Pick<ImportPlan, 'trips' | 'items'>): string {
  if (trips.length === 0) return formatCount(items.length, 'record');
  const tripCount = formatCount(trips.length, 'trip');
  return items.length === 0 ? tripCount : `${tripCount} and ${formatCount(items.length, 'record')}`;
}
