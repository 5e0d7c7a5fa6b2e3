import type { BusinessName } from '../domain/businesses/business';
import type { Database } from './schema';

/** Includes deleted businesses, whose records stay behind the lock until they are purged. */
export function listLockedBusinesses(database: Database): Promise<BusinessName[]> {
  return database
    .selectFrom('business')
    .select(['id', 'name'])
    .where('isLocked', '=', 1)
    .orderBy('createdAt')
    .execute();
}
