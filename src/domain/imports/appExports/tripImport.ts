import { mapInBatches, type ProgressListener } from '../../collections/batchProgress';
import { ITEM_DEFAULTS, type ItemFields } from '../../items/item';
import { deriveId } from '../../records/deriveId';
import { MAX_LINE_LENGTH, MAX_NAME_LENGTH } from '../../records/recordMetadata';
import { normalizeText } from '../../text/normalization';
import { getTripTitle, TRIP_DEFAULTS, type TripFields } from '../../trips/trip';
import { DEFAULT_VEHICLE, type VehicleFields } from '../../vehicles/vehicle';
import type { TripRow } from '../reading/importRows';
import type { Layout } from '../reading/layouts';
import { createRowIdGenerator } from '../rowIds';
import type { ImportPlan } from './importPlan';

export type ExportedTrip = TripRow & { id: string };

export type TripChoices = {
  businessId: string;
  /** The owner's vehicles. */
  vehicles: VehicleFields[];
  /** The owner's changes to the proposals, by the file's category name and vehicle name. */
  tripTypes: ReadonlyMap<string, TripFields['tripType']>;
  vehicleIds: ReadonlyMap<string, string>;
};

export function buildExportedTrips(
  rows: TripRow[],
  layout: Layout | null,
  onProgress?: ProgressListener,
): Promise<ExportedTrip[]> {
  const generateRowId = createRowIdGenerator('trip', layout?.name ?? 'spreadsheet');
  // An owner's log without categories lists business trips. In an app's export, no category means not yet classified.
  const defaultCategory = layout || rows.some(({ category }) => category !== '') ? 'Unclassified' : 'All trips';
  return mapInBatches(
    rows,
    (row) => ({
      ...row,
      id: generateRowId(row.date, row.distanceTenths, row.startLabel, row.endLabel),
      category: row.category || defaultCategory,
      vehicle: /^missing vehicle$/i.test(row.vehicle) ? '' : row.vehicle.slice(0, MAX_NAME_LENGTH),
    }),
    onProgress,
  );
}

export function resolveTripType(category: string, { tripTypes }: TripChoices): TripFields['tripType'] {
  const chosenType = tripTypes.get(category);
  if (chosenType) return chosenType;
  if (/commut/i.test(category)) return 'commuting';
  return /personal|private|non.?business|unclassified|uncategorized|medical|charit|moving/i.test(category)
    ? 'personal'
    : 'business';
}

/** Returns the owner's vehicle called `name`, or a new one. Without a name it is the first one still in use. */
export function proposeVehicle(name: string, vehicles: VehicleFields[]): VehicleFields {
  if (name === '') return vehicles.find(({ isArchived }) => !isArchived) ?? DEFAULT_VEHICLE;
  const id = deriveId('vehicle', normalizeText(name));
  const existing = vehicles.find((vehicle) => vehicle.id === id || normalizeText(vehicle.name) === normalizeText(name));
  return existing ?? { ...DEFAULT_VEHICLE, id, name };
}

export function resolveVehicle(name: string, { vehicles, vehicleIds }: TripChoices): VehicleFields {
  return vehicles.find(({ id }) => id === vehicleIds.get(name)) ?? proposeVehicle(name, vehicles);
}

function buildParkingExpense(trip: TripFields, amountCents: number): ItemFields {
  return {
    ...ITEM_DEFAULTS,
    id: deriveId('item', trip.id, 'parkingAndTolls'),
    kind: 'expense',
    merchant: 'Parking and tolls',
    date: trip.date,
    amountCents,
    note: getTripTitle(trip),
    allocations: [{ businessId: trip.businessId, categoryId: 'parkingAndTolls', eventId: null, amountCents }],
  };
}

/** The file's dollar values are not imported: reports value a trip at our rate for its date. */
export function planTripImport(exportedTrips: ExportedTrip[], choices: TripChoices): ImportPlan {
  const plan: ImportPlan = { vehicles: [], trips: [], items: [] };
  const vehiclesByName = new Map<string, VehicleFields>();

  for (const row of exportedTrips) {
    const vehicle = vehiclesByName.get(row.vehicle) ?? resolveVehicle(row.vehicle, choices);
    vehiclesByName.set(row.vehicle, vehicle);
    const trip: TripFields = {
      ...TRIP_DEFAULTS,
      id: row.id,
      businessId: choices.businessId,
      vehicleId: vehicle.id,
      date: row.date,
      distanceTenths: row.distanceTenths,
      startLabel: row.startLabel.slice(0, MAX_LINE_LENGTH),
      endLabel: row.endLabel.slice(0, MAX_LINE_LENGTH),
      purpose: row.purpose.slice(0, MAX_LINE_LENGTH),
      tripType: resolveTripType(row.category, choices),
      source: 'import',
    };
    plan.trips.push(trip);
    if (trip.tripType === 'business' && row.parkingAndTollsCents > 0) {
      plan.items.push(buildParkingExpense(trip, row.parkingAndTollsCents));
    }
  }
  plan.vehicles = [...vehiclesByName.values()].filter((vehicle) => !choices.vehicles.includes(vehicle));
  return plan;
}
