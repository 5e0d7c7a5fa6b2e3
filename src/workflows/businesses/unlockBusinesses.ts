import { UserFacingError } from '../../domain/errors/userFacingError';
import type { Authenticator } from '../../services/authenticator';
import type { Services } from '../../services/services';
import { type AccessServices, joinBusinessNames, listHiddenBusinesses } from './businessAccess';

export type UnlockServices = AccessServices & Pick<Services, 'authenticator'>;

/** Returns false when the owner cancels. */
export async function authenticateOwner(authenticator: Authenticator, reason: string): Promise<boolean> {
  const result = await authenticator.authenticate(reason);
  if (result === 'noPasscode') {
    throw new UserFacingError(
      'The lock needs a passcode on this iPhone. Set one in Settings, under Face ID & Passcode.',
    );
  }
  return result === 'authenticated';
}

/** Unlocks `businessIds` until the app goes to the background, with one prompt at most. Returns false on a cancel. */
export async function unlockBusinesses(
  { authenticator, database, unlockedBusinessIds }: UnlockServices,
  businessIds: string[],
): Promise<boolean> {
  const businesses = (await listHiddenBusinesses(database, unlockedBusinessIds)).filter(({ id }) =>
    businessIds.includes(id),
  );
  if (businesses.length === 0) return true;
  if (!(await authenticateOwner(authenticator, `Unlock ${joinBusinessNames(businesses)}`))) return false;
  for (const { id } of businesses) unlockedBusinessIds.add(id);
  return true;
}
