import { type BackupCounts, countVisibleRecords } from '../../domain/backup/backupContents';
import type { BusinessName } from '../../domain/businesses/business';
import { getRecordBusinessIds } from '../../domain/records/recordBusinessIds';
import { getRecordCaption, getRecordTitle } from '../../domain/sync/getRecordTitle';
import { isBookkeepingType } from '../../domain/sync/isConflict';
import { formatRecordKey, isAttachment } from '../../domain/sync/recordVersions';
import { type AccessServices, listHiddenBusinesses } from '../businesses/businessAccess';
import { authenticateAndUnlock, type UnlockServices } from '../businesses/unlockBusinesses';
import { loadNames } from '../records/loadNames';
import { listReferencedItems } from '../sync/listReferencedItems';
import type { DeletedRecord } from './listDeletedSince';
import type { OpenedBackup } from './openBackup';

/** The counts and `deletedSince` leave out the records of `hiddenBusinesses`. */
export type BackupSummary = BackupCounts & {
  businesses: BusinessName[];
  hiddenBusinesses: BusinessName[];
  deletedSince: { key: string; title: string; caption: string }[];
};

/** Lists the businesses that are locked on this phone or in `backup`, and have not been unlocked. */
async function listHiddenBackupBusinesses(
  { database, unlockedBusinessIds }: AccessServices,
  backup: OpenedBackup,
): Promise<BusinessName[]> {
  const businesses = [
    ...backup.contents.businesses.filter(({ id, isLocked }) => isLocked && !unlockedBusinessIds.has(id)),
    ...(await listHiddenBusinesses(database, unlockedBusinessIds)),
  ];
  return [...new Map(businesses.map(({ id, name }) => [id, { id, name }])).values()];
}

/** Unlocks `listHiddenBackupBusinesses` with one prompt at most. Returns false when the owner cancels. */
export async function unlockBackupBusinesses(services: UnlockServices, backup: OpenedBackup): Promise<boolean> {
  return authenticateAndUnlock(services, await listHiddenBackupBusinesses(services, backup));
}

/** Keeps those of `deletedRecords` that no hidden business guards, directly or through their item. */
export async function filterUnguardedRecords(
  services: AccessServices,
  backup: OpenedBackup,
  deletedRecords: DeletedRecord[],
): Promise<DeletedRecord[]> {
  const hiddenIds = new Set((await listHiddenBackupBusinesses(services, backup)).map(({ id }) => id));
  const records = deletedRecords.map(({ record }) => record);
  const guardedIds = new Set(
    [...records, ...(await listReferencedItems(services.database, records))]
      .filter((record) => getRecordBusinessIds(record).some((id) => hiddenIds.has(id)))
      .map(({ id }) => id),
  );
  // Besides its own `id`, any field of a record can hold the id of its parent: `itemId`, `subjectId`, `templateId`.
  return deletedRecords.filter(({ record }) => !Object.values(record).some((value) => guardedIds.has(value as string)));
}

export async function summarizeBackup(services: AccessServices, backup: OpenedBackup): Promise<BackupSummary> {
  const hiddenBusinesses = await listHiddenBackupBusinesses(services, backup);
  const names = await loadNames(services.database);
  const deletedRecords = await filterUnguardedRecords(services, backup, backup.deletedSince);
  const deletedIds = new Set<string | null>(deletedRecords.map(({ record }) => record.id));
  return {
    ...countVisibleRecords(backup.contents, new Set(hiddenBusinesses.map(({ id }) => id))),
    businesses: backup.contents.businesses
      .filter(({ deletedAt }) => deletedAt === null)
      .map(({ id, name }) => ({ id, name })),
    hiddenBusinesses,
    deletedSince: deletedRecords
      .filter(({ recordType }) => !isBookkeepingType(recordType))
      // An item's row stands for its receipts too.
      .filter(({ record }) => !isAttachment(record) || !deletedIds.has(record.itemId))
      .map(({ recordType, record }) => ({
        key: formatRecordKey({ recordType, id: record.id }),
        title: getRecordTitle(record, names),
        caption: getRecordCaption(recordType, record),
      })),
  };
}
