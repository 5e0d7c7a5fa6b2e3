import { listLiveRecords } from '../../database/recordStore';
import type { Database } from '../../database/schema';
import type { Business } from '../../domain/businesses/business';
import { UserFacingError } from '../../domain/errors/userFacingError';
import type { Services } from '../../services/services';

export type AccessServices = Pick<Services, 'database' | 'unlockedBusinessIds'>;

/** A read or write needs `businesses` unlocked. */
export class BusinessLockedError extends UserFacingError {
  override name = 'BusinessLockedError';
  readonly businessIds: string[];

  constructor(businesses: Business[]) {
    const names = businesses.map((business) => business.name).join(' and ');
    super(`Unlock ${names} first.`);
    this.businessIds = businesses.map((business) => business.id);
  }
}

export function isBusinessVisible(business: Business, unlockedBusinessIds: ReadonlySet<string>): boolean {
  return !business.isLocked || unlockedBusinessIds.has(business.id);
}

/** Lists the live businesses whose records may be displayed now. */
export async function listVisibleBusinesses({ database, unlockedBusinessIds }: AccessServices): Promise<Business[]> {
  const businesses = await listLiveRecords(database, 'business');
  return businesses.filter((business) => isBusinessVisible(business, unlockedBusinessIds));
}

export async function listVisibleBusinessIds(services: AccessServices): Promise<string[]> {
  return (await listVisibleBusinesses(services)).map((business) => business.id);
}

/** Throws `BusinessLockedError` if any of `businessIds` is locked. In a transaction, pass its `database`. */
export async function assertBusinessesUnlocked(
  database: Database,
  unlockedBusinessIds: ReadonlySet<string>,
  businessIds: string[],
): Promise<void> {
  const lockedBusinesses = (await listLiveRecords(database, 'business')).filter(
    (business) => businessIds.includes(business.id) && !isBusinessVisible(business, unlockedBusinessIds),
  );
  if (lockedBusinesses.length > 0) throw new BusinessLockedError(lockedBusinesses);
}
