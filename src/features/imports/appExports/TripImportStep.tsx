import { type ReactNode, useMemo, useState } from 'react';
import {
  type ExportedTrip,
  planTripImport,
  proposeVehicle,
  resolveTripType,
  resolveVehicle,
} from '../../../domain/imports/appExports/tripImport';
import { TRIP_TYPE_NAMES, type TripFields, tripTypeSchema } from '../../../domain/trips/trip';
import type { VehicleFields } from '../../../domain/vehicles/vehicle';
import type { Option } from '../../../ui/OptionSheet';
import { OptionRow } from '../../../ui/fields/OptionRow';
import { loadImportStatus } from '../../../workflows/imports/importAppExport';
import { useServices } from '../../shell/servicesContext';
import { useVehiclesQuery } from '../../vehicles/queries';
import { listVehicleOptions } from '../../vehicles/vehicleOptions';
import { ImportPlanScreen, type MappingRow } from './ImportPlanScreen';
import { useNewRows } from './useNewRows';

const TRIP_TYPE_OPTIONS = tripTypeSchema.options.map((value) => ({ value, label: TRIP_TYPE_NAMES[value] }));

function listMappingOptions(vehicleName: string, vehicles: VehicleFields[]): Option<string>[] {
  const options = listVehicleOptions(vehicles);
  const proposed = proposeVehicle(vehicleName, vehicles);
  return vehicles.includes(proposed) ? options : [...options, { value: proposed.id, label: 'Add as a new vehicle' }];
}

export function TripImportStep({ rows, onBack }: { rows: ExportedTrip[]; onBack(): void }): ReactNode {
  const services = useServices();
  const vehicles = useVehiclesQuery().data;
  const selection = useNewRows(rows, (onProgress) => loadImportStatus(services, 'trip', rows, onProgress));
  const { newRows, businessId } = selection;
  const [tripTypes, setTripTypes] = useState(new Map<string, TripFields['tripType']>());
  const [vehicleIds, setVehicleIds] = useState(new Map<string, string>());

  const choices = useMemo(
    () => ({ businessId, vehicles: vehicles ?? [], tripTypes, vehicleIds }),
    [businessId, vehicles, tripTypes, vehicleIds],
  );
  const plan = useMemo(() => planTripImport(newRows, choices), [newRows, choices]);

  function buildTripTypeRow(category: string): MappingRow {
    const control = (
      <OptionRow
        label={category}
        options={TRIP_TYPE_OPTIONS}
        value={resolveTripType(category, choices)}
        isProposed={!tripTypes.has(category)}
        onChange={(tripType) => setTripTypes(new Map(tripTypes).set(category, tripType))}
      />
    );
    return { id: `tripType ${category}`, sectionTitle: 'Trip types', control };
  }

  function buildVehicleRow(vehicleName: string): MappingRow {
    const control = (
      <OptionRow
        label={vehicleName || 'No vehicle'}
        options={listMappingOptions(vehicleName, choices.vehicles)}
        value={resolveVehicle(vehicleName, choices).id}
        isProposed={!vehicleIds.has(vehicleName)}
        onChange={(vehicleId) => setVehicleIds(new Map(vehicleIds).set(vehicleName, vehicleId))}
      />
    );
    return { id: `vehicle ${vehicleName}`, sectionTitle: 'Vehicles', control };
  }

  const mappingRows = [
    ...[...new Set(newRows.map(({ category }) => category))].map(buildTripTypeRow),
    ...[...new Set(newRows.map(({ vehicle }) => vehicle))].map(buildVehicleRow),
  ];
  return (
    <ImportPlanScreen {...{ selection, mappingRows, plan, onBack }} hasChanges={tripTypes.size + vehicleIds.size > 0} />
  );
}
