import { listLatestMerchantItems } from '../../database/itemRepository';
import { insertPendingFiles, listAttachmentFiles } from '../../database/pendingFileRepository';
import {
  deleteBusinessDraftsAndHistory,
  listBusinessItemIds,
  listBusinessTemplateIds,
  listRecordsByColumn,
} from '../../database/purgeRepository';
import { purgeRecords, writeRecord } from '../../database/recordStore';
import { suspendSecureDelete } from '../../database/searchRepository';
import type { WriteTransaction } from '../../database/writeTransaction';
import type { Business } from '../../domain/businesses/business';
import { groupBy } from '../../domain/collections/groupBy';
import { splitIntoBatches } from '../../domain/collections/splitIntoBatches';
import {
  anonymizePooledCost,
  type BusinessPurge,
  clearPurgedPart,
  getOwnership,
} from '../../domain/recentlyDeleted/businessPurge';
import type { RecordOf, RecordType } from '../../domain/records/recordTypes';
import { planBusinessPurge } from './planBusinessPurge';

/** Bounds the records in memory and the parameters of a statement. */
export const PURGE_BATCH_SIZE = 200;

/** Above this count, rewriting the search index once is faster than removing each record from it securely. */
const MAX_SECURE_DELETE_COUNT = 40;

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

async function purgeBusinessParts(
  transaction: WriteTransaction,
  purge: BusinessPurge,
  recordType: 'item' | 'recurring_template',
  ids: string[],
): Promise<void> {
  for (const batchIds of splitIntoBatches(ids, PURGE_BATCH_SIZE)) {
    const records = await listRecordsByColumn(transaction.database, recordType, 'id', batchIds);
    const recordsByOwnership = groupBy(records, (record) => getOwnership(purge, record));
    const split = recordsByOwnership.get('split') ?? [];
    const pooled = recordsByOwnership.get('pooled') ?? [];
    const exclusive = recordsByOwnership.get('exclusive') ?? [];
    await purgeWithDependents(transaction, recordType, exclusive);
    await purgeDependents(
      transaction,
      recordType,
      pooled.map((record) => record.id),
    );
    // `writeItem` would restore a deleted item. No amount changes here, so the refund rules still hold.
    for (const record of split) await writeRecord(transaction, recordType, clearPurgedPart(purge, record));
    for (const record of pooled) await writeRecord(transaction, recordType, anonymizePooledCost(record));
  }
}

async function purgeBusinessContent(transaction: WriteTransaction, business: Business): Promise<void> {
  const { database } = transaction;
  const purge = await planBusinessPurge(database, business);
  await purgeBusinessParts(
    transaction,
    purge,
    'recurring_template',
    await listBusinessTemplateIds(database, business.id),
  );
  await purgeBusinessParts(transaction, purge, 'item', await listBusinessItemIds(database, business.id));
  await deleteBusinessDraftsAndHistory(database, business.id);
}

async function purgeDependents(transaction: WriteTransaction, recordType: RecordType, ids: string[]): Promise<void> {
  for (const [dependentType, column] of DEPENDENT_REFERENCES[recordType] ?? []) {
    const dependents = await listRecordsByColumn(transaction.database, dependentType, column, ids);
    await purgeWithDependents(transaction, dependentType, dependents);
  }
}

/** A live refund of a deleted purchase, which only sync can produce, still counts in a total and is kept. */
async function purgeDeletedRefunds(transaction: WriteTransaction, purchaseIds: string[]): Promise<void> {
  const refunds = await listRecordsByColumn(transaction.database, 'item', 'linkedPurchaseId', purchaseIds);
  const deletedRefunds = refunds.filter((refund) => refund.deletedAt !== null);
  await purgeWithDependents(transaction, 'item', deletedRefunds);
}

/** An alias holds the name that the owner typed, so it does not outlive the last item with that name. */
async function purgeUnusedAliases(transaction: WriteTransaction, items: RecordOf<RecordType>[]): Promise<void> {
  const { database } = transaction;
  const merchants = items.flatMap((item) => ('merchant' in item ? item.merchant : []));
  for (const alias of await listRecordsByColumn(database, 'merchant_alias', 'merchant', merchants)) {
    const liveItems = await listLatestMerchantItems(database, [alias.businessId], alias.merchant, 1);
    if (liveItems.length === 0) await purgeRecords(transaction, 'merchant_alias', [alias]);
  }
}

/** Purges `records` and their dependents, whatever the business lock. Call `finishPurge` after the commit. */
export async function purgeWithDependents(
  transaction: WriteTransaction,
  recordType: RecordType,
  records: RecordOf<RecordType>[],
): Promise<void> {
  const { database } = transaction;
  if ((recordType === 'item' || recordType === 'trip') && records.length > MAX_SECURE_DELETE_COUNT) {
    await suspendSecureDelete(database, recordType);
  }
  for (const batch of splitIntoBatches(records, PURGE_BATCH_SIZE)) {
    const ids = batch.map((record) => record.id);
    await purgeRecords(transaction, recordType, batch);
    const attachments = batch.filter((record) => 'filePath' in record);
    await insertPendingFiles(database, attachments.flatMap(listAttachmentFiles));

    await purgeDependents(transaction, recordType, ids);
    if (recordType === 'item') {
      await purgeDeletedRefunds(transaction, ids);
      await purgeUnusedAliases(transaction, batch);
    }
    for (const record of batch) if ('isLocked' in record) await purgeBusinessContent(transaction, record);
  }
}
