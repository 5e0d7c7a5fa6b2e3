import { listRecordsByColumn } from '../../database/purgeRepository';
import type { Database } from '../../database/schema';
import type { Item } from '../../domain/items/item';
import type { AnyRecord } from '../../domain/sync/recordVersions';

function getReferencedItemId(record: AnyRecord): string | null {
  if ('linkedPurchaseId' in record) return record.linkedPurchaseId;
  return 'itemId' in record ? record.itemId : null;
}

/** Lists the items of receipts and the purchases of refunds. Their businesses guard `records` too. */
export async function listReferencedItems(database: Database, records: AnyRecord[]): Promise<Item[]> {
  const itemIds = records.flatMap((record) => getReferencedItemId(record) ?? []);
  return itemIds.length === 0 ? [] : listRecordsByColumn(database, 'item', 'id', itemIds);
}
