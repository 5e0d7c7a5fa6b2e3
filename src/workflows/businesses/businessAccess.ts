import { listLockedBusinesses } from '../../database/businessRepository';
import { listLiveRecords } from '../../database/recordStore';
import type { Database } from '../../database/schema';
import type { Business, BusinessName } from '../../domain/businesses/business';
import { UserFacingError } from '../../domain/errors/userFacingError';
import type { Services } from '../../services/services';

export type AccessServices = Pick<Services, 'database' | 'unlockedBusinessIds'>;

export function joinBusinessNames(businesses: BusinessName[]): string {
  return businesses.map((business) => business.name).join(' and ');
}

/** A read or write needs `businesses` unlocked. `QueryView` shows it as the lock gate, and an alert offers Unlock. */
export class BusinessLockedError extends UserFacingError {
  override name = 'BusinessLockedError';
  readonly businesses: BusinessName[];

  constructor(businesses: BusinessName[]) {
    super(`Unlock ${joinBusinessNames(businesses)} first.`);
    this.businesses = businesses;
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

/**
 * Lists the businesses, deleted ones included, that have a lock and have not been unlocked. With `businessIds`, it lists
 * only those among them.
 */
export async function listHiddenBusinesses(
  database: Database,
  unlockedBusinessIds: ReadonlySet<string>,
  businessIds?: string[],
): Promise<BusinessName[]> {
  const businesses = (await listLockedBusinesses(database)).filter(({ id }) => !unlockedBusinessIds.has(id));
  return businessIds ? businesses.filter(({ id }) => businessIds.includes(id)) : businesses;
}

/** Throws `BusinessLockedError` if any of `businessIds` is locked. In a transaction, pass its `database`. */
export async function assertBusinessesUnlocked(
  database: Database,
  unlockedBusinessIds: ReadonlySet<string>,
  businessIds: string[],
): Promise<void> {
  const businesses = await listHiddenBusinesses(database, unlockedBusinessIds, businessIds);
  if (businesses.length > 0) throw new BusinessLockedError(businesses);
}
