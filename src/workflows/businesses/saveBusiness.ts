import { findRecord, writeRecord } from '../../database/recordStore';
import { runWriteTransaction, type WriteServices } from '../../database/writeTransaction';
import type { Business } from '../../domain/businesses/business';
import { UserFacingError } from '../../domain/errors/userFacingError';
import type { RecordFields } from '../../domain/records/recordMetadata';
import { assertBusinessesUnlocked } from './businessAccess';
import { selectBusiness } from './businessScope';
import { authenticateAndUnlock, type UnlockServices } from './unlockBusinesses';

/** Creates or edits a business. A new business becomes the selected one. */
export async function saveBusiness(
  services: WriteServices & UnlockServices,
  fields: RecordFields<Business>,
): Promise<void> {
  const { database, unlockedBusinessIds } = services;
  await assertBusinessesUnlocked(database, unlockedBusinessIds, [fields.id]);
  const previous = await findRecord(database, 'business', fields.id);

  // Turning the lock on authenticates too, so that an owner without a passcode is not locked out.
  if (fields.isLocked !== (previous?.isLocked ?? false)) {
    const reason = `Turn the lock ${fields.isLocked ? 'on' : 'off'} for ${fields.name}`;
    if (!(await authenticateAndUnlock(services, [fields], reason)))
      throw new UserFacingError('Changing the lock needs Face ID or your passcode.');
  }

  await runWriteTransaction(services, async (transaction) => {
    if (previous === null) await selectBusiness(transaction, fields.id);
    await writeRecord(transaction, 'business', fields);
  });
}
