import { findLiveRecord, writeRecord } from '../../database/recordStore';
import { listVehicles } from '../../database/vehicleRepository';
import { runWriteTransaction, type WriteServices } from '../../database/writeTransaction';
import { UserFacingError } from '../../domain/errors/userFacingError';
import type { VehicleFields } from '../../domain/vehicles/vehicle';
import { getVehicleYearId, type VehicleYearFields } from '../../domain/vehicles/vehicleYear';
import type { UndoableResult } from '../records/undoChanges';

export function saveVehicle(services: WriteServices, fields: VehicleFields): Promise<UndoableResult> {
  return runWriteTransaction(services, async (transaction) => {
    const { name } = await writeRecord(transaction, 'vehicle', fields);
    if ((await listVehicles(transaction.database)).every((vehicle) => vehicle.isArchived)) {
      throw new UserFacingError('New trips need a vehicle. Add the one that you drive now, then archive this one.');
    }
    return { message: `Saved ${name}`, changes: transaction.changes };
  });
}

/** A correction of the end reading also corrects the next year's start reading, if the two were equal. */
export function saveVehicleYear(services: WriteServices, fields: VehicleYearFields): Promise<UndoableResult> {
  return runWriteTransaction(services, async (transaction) => {
    const { database, changes } = transaction;
    const { vehicleId, year, endOdometerMiles } = fields;
    const previousEndMiles = (await findLiveRecord(database, 'vehicle_year', fields.id))?.endOdometerMiles ?? null;
    await writeRecord(transaction, 'vehicle_year', fields);

    const isCorrection =
      previousEndMiles !== null && endOdometerMiles !== null && endOdometerMiles !== previousEndMiles;
    const nextYear = await findLiveRecord(database, 'vehicle_year', getVehicleYearId(vehicleId, year + 1));
    if (isCorrection && nextYear?.startOdometerMiles === previousEndMiles) {
      await writeRecord(transaction, 'vehicle_year', { ...nextYear, startOdometerMiles: endOdometerMiles });
    }
    return { message: `Saved for ${year}`, changes };
  });
}
