import type { VehicleFields } from '../../domain/vehicles/vehicle';
import type { Option } from '../../ui/OptionSheet';

/** Archived vehicles come last, and stay selectable for back-dated records. */
export function listVehicleOptions(vehicles: VehicleFields[]): Option<string>[] {
  return [...vehicles]
    .sort((first, second) => Number(first.isArchived) - Number(second.isArchived))
    .map(({ id, name, isArchived }) => ({ value: id, label: name, subtitle: isArchived ? 'Archived' : undefined }));
}
