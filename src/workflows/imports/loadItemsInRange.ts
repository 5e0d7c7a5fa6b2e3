import { listItemIdsInRange, listItemsByIds } from '../../database/importRepository';
import type { Database } from '../../database/schema';
import { loadInBatches, type ProgressListener } from '../../domain/collections/batchProgress';
import type { DateRange } from '../../domain/dates/calendarDate';
import type { Item } from '../../domain/items/item';

/** Loads the live items that have a part in one of `businessIds`, newest first. */
export async function loadItemsInRange(
  database: Database,
  businessIds: string[],
  range: DateRange,
  onProgress?: ProgressListener,
): Promise<Item[]> {
  const itemIds = await listItemIdsInRange(database, businessIds, range);
  return loadInBatches(itemIds, (batch) => listItemsByIds(database, batch), onProgress);
}
