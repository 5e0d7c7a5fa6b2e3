import type { Business } from '../businesses/business';
import { getRecordBusinessIds } from '../records/recordBusinessIds';
import { resolveVersions } from '../sync/mergeVersions';
import { hasContent, isAttachment, isLive, type RecordEntry } from '../sync/recordVersions';

/** What is needed to count a backup's live records by business, without keeping the records in memory. */
export type BackupContents = {
  /** Deleted businesses too, because their locks still guard their records. */
  businesses: Business[];
  /** Merged first, so that no record is ever stored without the lock of its business. */
  businessEntries: RecordEntry[];
  businessIdsByItemId: Map<string, string[]>;
  tripBusinessIds: string[];
  /** Null for a capture in the Inbox. */
  itemIdsByCaptureId: Map<string, string | null>;
};

export type BackupCounts = { itemCount: number; tripCount: number; captureCount: number };

export function createBackupContents(): BackupContents {
  return {
    businesses: [],
    businessEntries: [],
    businessIdsByItemId: new Map(),
    tripBusinessIds: [],
    itemIdsByCaptureId: new Map(),
  };
}

export function addBackupEntries(contents: BackupContents, entries: RecordEntry[]): void {
  contents.businessEntries.push(...entries.filter((entry) => entry.recordType === 'business'));
  for (const { recordType, versions } of entries) {
    const record = resolveVersions(versions);
    if ('isLocked' in record) contents.businesses.push(record);
    if (!hasContent(record) || !isLive(record)) continue;
    if (recordType === 'item') contents.businessIdsByItemId.set(record.id, getRecordBusinessIds(record));
    if (recordType === 'trip') contents.tripBusinessIds.push(...getRecordBusinessIds(record));
    if (isAttachment(record)) contents.itemIdsByCaptureId.set(record.captureId, record.itemId);
  }
}

export function countVisibleRecords(contents: BackupContents, hiddenBusinessIds: ReadonlySet<string>): BackupCounts {
  function isItemVisible(itemId: string): boolean {
    return contents.businessIdsByItemId.get(itemId)?.some((id) => !hiddenBusinessIds.has(id)) ?? false;
  }
  return {
    itemCount: [...contents.businessIdsByItemId.keys()].filter(isItemVisible).length,
    tripCount: contents.tripBusinessIds.filter((id) => !hiddenBusinessIds.has(id)).length,
    captureCount: [...contents.itemIdsByCaptureId.values()].filter((id) => id === null || isItemVisible(id)).length,
  };
}
