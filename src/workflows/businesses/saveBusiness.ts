import { findRecord, writeRecord } from '../../database/recordStore';
import { runWriteTransaction, type WriteServices } from '../../database/writeTransaction';
import type { Business } from '../../domain/businesses/business';
import type { RecordFields } from '../../domain/records/recordMetadata';
import { getLiveRecord } from '../records/getLiveRecord';
import { type AccessServices, assertBusinessesUnlocked } from './businessAccess';
import { selectBusiness } from './businessScope';

export async function loadBusiness(
  { database, unlockedBusinessIds }: AccessServices,
  businessId: string,
): Promise<Business> {
  await assertBusinessesUnlocked(database, unlockedBusinessIds, [businessId]);
  return getLiveRecord(database, 'business', businessId);
}

/** Creates or edits a business. A new business becomes the selected one. */
export function saveBusiness(
  services: WriteServices & AccessServices,
  fields: RecordFields<Business>,
): Promise<Business> {
  return runWriteTransaction(services, async (transaction) => {
    await assertBusinessesUnlocked(transaction.database, services.unlockedBusinessIds, [fields.id]);
    const isNew = (await findRecord(transaction.database, 'business', fields.id)) === null;
    if (isNew) await selectBusiness(transaction, fields.id);
    return writeRecord(transaction, 'business', fields);
  });
}
