import type { BusinessName } from '../../domain/businesses/business';
import { UserFacingError } from '../../domain/errors/userFacingError';
import type { Authenticator } from '../../services/authenticator';
import type { Services } from '../../services/services';
import { type AccessServices, joinBusinessNames, listHiddenBusinesses } from './businessAccess';

export type UnlockServices = AccessServices & Pick<Services, 'appState' | 'authenticator'>;

/** Returns false when the owner cancels. */
async function authenticateOwner(authenticator: Authenticator, reason: string): Promise<boolean> {
  const result = await authenticator.authenticate(reason);
  if (result === 'noPasscode') {
    throw new UserFacingError(
      'The lock needs a passcode on this iPhone. Set one in Settings, under Face ID & Passcode.',
    );
  }
  return result === 'authenticated';
}

/** Prompts with `reason`, then unlocks `businesses` until the app goes to the background. Returns false on a cancel. */
export async function authenticateAndUnlock(
  { appState, authenticator, unlockedBusinessIds }: UnlockServices,
  businesses: BusinessName[],
  reason = `Unlock ${joinBusinessNames(businesses)}`,
): Promise<boolean> {
  if (businesses.length === 0) return true;
  if (!(await authenticateOwner(authenticator, reason))) return false;
  // The relock has already run, so this unlock would still hold when the app returns to the foreground.
  if (appState.getStatus() === 'background') return false;
  for (const { id } of businesses) unlockedBusinessIds.add(id);
  return true;
}

/** Unlocks those of `businessIds` that are locked, with one prompt at most. Returns false on a cancel. */
export async function unlockBusinesses(services: UnlockServices, businessIds: string[]): Promise<boolean> {
  const { database, unlockedBusinessIds } = services;
  return authenticateAndUnlock(services, await listHiddenBusinesses(database, unlockedBusinessIds, businessIds));
}
