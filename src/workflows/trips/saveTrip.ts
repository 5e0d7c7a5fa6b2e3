import { findRecord, writeRecord } from '../../database/recordStore';
import { runWriteTransaction, type WriteServices } from '../../database/writeTransaction';
import type { TripFields } from '../../domain/trips/trip';
import { type AccessServices, assertBusinessesUnlocked } from '../businesses/businessAccess';
import { describeDestination } from '../records/describeDestination';
import type { UndoableResult } from '../records/undoChanges';

export function saveTrip(services: WriteServices & AccessServices, fields: TripFields): Promise<UndoableResult> {
  return runWriteTransaction(services, async (transaction) => {
    const { database, changes } = transaction;
    const previous = await findRecord(database, 'trip', fields.id);
    await assertBusinessesUnlocked(database, services.unlockedBusinessIds, [
      fields.businessId,
      (previous ?? fields).businessId,
    ]);

    await writeRecord(transaction, 'trip', fields);
    return { message: `Saved to ${await describeDestination(database, [fields.businessId], fields.date)}`, changes };
  });
}
