import { listRecordsByColumn } from '../../database/purgeRepository';
import { findRecord } from '../../database/recordStore';
import type { Database } from '../../database/schema';
import { UserFacingError } from '../../domain/errors/userFacingError';
import { getRecordBusinessIds } from '../../domain/records/recordBusinessIds';
import type { RecordOf, RecordType } from '../../domain/records/recordTypes';
import { assertBusinessesUnlocked } from '../businesses/businessAccess';

type DeletedRecords = {
  /** One record, or the pages of a receipt that were deleted together. */
  records: RecordOf<RecordType>[];
  /** The item of an attachment. */
  parentItem: RecordOf<'item'> | null;
};

/** Loads what one row of Recently Deleted stands for. Throws if `id` is not deleted, or a locked business guards it. */
export async function loadDeletedRecords(
  database: Database,
  unlockedBusinessIds: ReadonlySet<string>,
  recordType: RecordType,
  id: string,
): Promise<DeletedRecords> {
  const record = await findRecord(database, recordType, id);
  if (record === null || record.deletedAt === null) throw new UserFacingError('This is no longer in Recently Deleted.');

  const attachment = 'filePath' in record ? record : null;
  const parentItem = attachment?.itemId ? await findRecord(database, 'item', attachment.itemId) : null;
  await assertBusinessesUnlocked(database, unlockedBusinessIds, getRecordBusinessIds(parentItem ?? record));
  if (attachment === null) return { records: [record], parentItem };

  const pages = await listRecordsByColumn(database, 'attachment', 'captureId', [attachment.captureId]);
  const records = pages.filter((page) => page.deletedAt === attachment.deletedAt && page.itemId === attachment.itemId);
  return { records, parentItem };
}
