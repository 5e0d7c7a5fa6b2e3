import {
  deleteBusinessDraftsAndHistory,
  enqueuePurgedFiles,
  listBusinessItemIds,
  listBusinessTemplateIds,
  listPurgedBusinessIds,
  listRecordsByColumn,
} from '../../database/purgeRepository';
import { purgeRecord, writeRecord } from '../../database/recordStore';
import type { WriteTransaction } from '../../database/writeTransaction';
import { getDefaultCategoryId } from '../../domain/categories/categoryCatalog';
import { getItemBusinessIds } from '../../domain/items/item';
import { mapAllocations } from '../../domain/items/mapAllocations';
import type { RecordOf, RecordType } from '../../domain/records/recordTypes';

/** Bounds the records in memory and the parameters of a statement. */
export const PURGE_BATCH_SIZE = 200;

type Reference = { [Type in RecordType]: [recordType: Type, column: keyof RecordOf<Type> & string] }[RecordType];

/** For each record type, the columns that refer to it from records that cannot outlive it. */
const DEPENDENT_REFERENCES: Partial<Record<RecordType, Reference[]>> = {
  attachment: [['checklist_answer', 'subjectId']],
  business: [
    ['trip', 'businessId'],
    ['event', 'businessId'],
    ['business_year', 'businessId'],
    ['checklist_answer', 'businessId'],
    ['export_record', 'businessId'],
    ['merchant_alias', 'businessId'],
  ],
  item: [
    ['attachment', 'itemId'],
    ['statement_link', 'itemId'],
    ['checklist_answer', 'subjectId'],
  ],
  recurring_template: [
    ['recurring_occurrence', 'templateId'],
    ['checklist_answer', 'subjectId'],
  ],
  trip: [['checklist_answer', 'subjectId']],
  vehicle: [
    ['vehicle_year', 'vehicleId'],
    ['checklist_answer', 'subjectId'],
  ],
};

function splitIntoBatches<Value>(values: Value[]): Value[][] {
  return Array.from({ length: Math.ceil(values.length / PURGE_BATCH_SIZE) }, (_, index) =>
    values.slice(index * PURGE_BATCH_SIZE, (index + 1) * PURGE_BATCH_SIZE),
  );
}

/**
 * Purges those of `ids` that no other business shares. A split with another business survives, and its part in
 * `businessId` keeps only the amount and the business id.
 */
async function purgeBusinessParts(
  transaction: WriteTransaction,
  businessId: string,
  recordType: 'item' | 'recurring_template',
  ids: string[],
): Promise<void> {
  const purgedBusinessIds = [businessId, ...(await listPurgedBusinessIds(transaction.database))];
  for (const batchIds of splitIntoBatches(ids)) {
    const records = await listRecordsByColumn(transaction.database, recordType, 'id', batchIds);
    const sharedRecords = records.filter((record) =>
      getItemBusinessIds(record).some((id) => !purgedBusinessIds.includes(id)),
    );
    for (const record of sharedRecords) {
      const allocations = mapAllocations(record.allocations, (part) =>
        part.businessId === businessId
          ? { ...part, categoryId: getDefaultCategoryId(record.kind), eventId: null }
          : part,
      );
      // `writeItem` would restore a deleted item. No amount changes, so the refund rules still hold.
      await writeRecord(transaction, recordType, { ...record, allocations });
    }
    const unsharedRecords = records.filter((record) => !sharedRecords.includes(record));
    await purgeWithDependents(transaction, recordType, unsharedRecords);
  }
}

async function purgeBusinessContent(transaction: WriteTransaction, businessId: string): Promise<void> {
  const { database } = transaction;
  const templateIds = await listBusinessTemplateIds(database, businessId);
  await purgeBusinessParts(transaction, businessId, 'recurring_template', templateIds);
  await purgeBusinessParts(transaction, businessId, 'item', await listBusinessItemIds(database, businessId));
  await deleteBusinessDraftsAndHistory(database, businessId);
}

/** A live refund of a deleted purchase, which only sync can produce, still counts in a total and is kept. */
async function purgeDeletedRefunds(transaction: WriteTransaction, purchaseIds: string[]): Promise<void> {
  const refunds = await listRecordsByColumn(transaction.database, 'item', 'linkedPurchaseId', purchaseIds);
  const deletedRefunds = refunds.filter((refund) => refund.deletedAt !== null);
  await purgeWithDependents(transaction, 'item', deletedRefunds);
}

/** Purges `records` and all that depends on them, and queues their files. It does not check the business lock. */
export async function purgeWithDependents(
  transaction: WriteTransaction,
  recordType: RecordType,
  records: RecordOf<RecordType>[],
): Promise<void> {
  const { database } = transaction;
  for (const batch of splitIntoBatches(records)) {
    const ids = batch.map((record) => record.id);
    for (const record of batch) await purgeRecord(transaction, recordType, record);
    const attachments = batch.filter((record) => 'filePath' in record);
    await enqueuePurgedFiles(database, attachments);

    for (const [dependentType, column] of DEPENDENT_REFERENCES[recordType] ?? []) {
      const dependents = await listRecordsByColumn(database, dependentType, column, ids);
      await purgeWithDependents(transaction, dependentType, dependents);
    }
    if (recordType === 'item') await purgeDeletedRefunds(transaction, ids);
    if (recordType === 'business') for (const id of ids) await purgeBusinessContent(transaction, id);
  }
}
