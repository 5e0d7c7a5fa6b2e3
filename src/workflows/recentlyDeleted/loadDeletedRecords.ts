import { listRecordsByColumn } from '../../database/purgeRepository';
import { findRecord } from '../../database/recordStore';
import type { Database } from '../../database/schema';
import { UserFacingError } from '../../domain/errors/userFacingError';
import { getRecordBusinessIds } from '../../domain/records/recordBusinessIds';
import type { RecordOf, RecordType } from '../../domain/records/recordTypes';
import { assertBusinessesUnlocked } from '../businesses/businessAccess';

/** What one row of Recently Deleted stands for. */
type DeletionGroup = {
  /** One record, or the pages of a receipt that were deleted together. */
  records: RecordOf<RecordType>[];
  /** The item of an attachment. */
  parentItem: RecordOf<'item'> | null;
  /** The businesses whose locks guard the records. */
  businessIds: string[];
};

export async function loadDeletionGroup(database: Database, record: RecordOf<RecordType>): Promise<DeletionGroup> {
  if (!('filePath' in record))
    return { records: [record], parentItem: null, businessIds: getRecordBusinessIds(record) };
  const parentItem = record.itemId === null ? null : await findRecord(database, 'item', record.itemId);
  const pages = await listRecordsByColumn(database, 'attachment', 'captureId', [record.captureId]);
  const records = pages.filter((page) => page.deletedAt === record.deletedAt && page.itemId === record.itemId);
  return { records, parentItem, businessIds: parentItem ? getRecordBusinessIds(parentItem) : [] };
}

/** Throws a `UserFacingError` if the record `id` is not deleted, or a locked business guards it. */
export async function loadDeletedRecords(
  database: Database,
  unlockedBusinessIds: ReadonlySet<string>,
  recordType: RecordType,
  id: string,
): Promise<DeletionGroup> {
  const record = await findRecord(database, recordType, id);
  if (record === null || record.deletedAt === null) throw new UserFacingError('This is no longer in Recently Deleted.');
  const group = await loadDeletionGroup(database, record);
  await assertBusinessesUnlocked(database, unlockedBusinessIds, group.businessIds);
  return group;
}
