import { loadCategoryCatalog } from '../../database/categoryRepository';
import { listRecordsByColumn } from '../../database/purgeRepository';
import { findLiveRecord, writeRecord } from '../../database/recordStore';
import type { Database } from '../../database/schema';
import { runWriteTransaction, type WriteServices, type WriteTransaction } from '../../database/writeTransaction';
import { getCategory } from '../../domain/categories/categoryCatalog';
import { assertDateNotInFuture } from '../../domain/dates/futureDates';
import { UserFacingError } from '../../domain/errors/userFacingError';
import { getItemBusinessIds, getItemTitle, type Item, type ItemFields } from '../../domain/items/item';
import { mergeDuplicate } from '../../domain/items/mergeDuplicate';
import type { AccessServices } from '../businesses/businessAccess';
import { describeDestination } from '../records/describeDestination';
import { loadRecord } from '../records/loadRecord';
import { assertChangesUnlocked } from '../records/saveRecord';
import type { UndoableResult } from '../records/undoChanges';
import { type Duplicate, findDuplicate } from './findDuplicate';
import { rememberMerchantCorrection } from './merchantNames';
import { writeItem } from './writeItem';

/** A recurring bill can be recorded before its due date. */
const MAX_DAYS_AHEAD = 31;

type SaveItemOptions = {
  /** The captures that move from the Inbox to the item. */
  captureIds?: string[];
  allowsDuplicate?: boolean;
  /** Writes, in the same transaction, the records that tie the item to its source, such as a recurring bill. */
  writeLinkedRecords?(transaction: WriteTransaction, item: Item): Promise<unknown>;
};
export type WriteLinkedRecords = SaveItemOptions['writeLinkedRecords'];

type SaveItemResult = ({ status: 'saved' } & UndoableResult) | { status: 'duplicate'; duplicate: Duplicate };

/** A refund is money received, so one that is filed as a refund to a customer would raise income. */
async function assertNotCustomerRefund(database: Database, fields: ItemFields): Promise<void> {
  if (fields.kind !== 'refund' || fields.linkedPurchaseId !== null) return;
  const catalog = await loadCategoryCatalog(database);
  if (fields.allocations.some(({ categoryId }) => getCategory(catalog, categoryId).taxTreatment === 'customerRefund')) {
    throw new UserFacingError(
      'Refund is for money that you got back. Choose Expense for money that you gave back to a customer.',
    );
  }
}

/**
 * Returns the first merchant that OCR read. A page that was removed in the editor moves too, and stays deleted, so that
 * the item's lock covers it in Recently Deleted.
 */
async function moveCapturesToItem(
  transaction: WriteTransaction,
  captureIds: string[],
  itemId: string,
): Promise<string | null> {
  const captures = await Promise.all(
    captureIds.map((captureId) => listRecordsByColumn(transaction.database, 'attachment', 'captureId', [captureId])),
  );
  const pages = captures.flat().filter((page) => page.itemId === null);
  for (const page of pages) await writeRecord(transaction, 'attachment', { ...page, itemId });
  return pages.find((page) => page.deletedAt === null && page.proposal?.merchant)?.proposal?.merchant ?? null;
}

/** Creates or edits an item, unless it duplicates another. Saving the same `fields.id` twice stores one item. */
export async function saveItem(
  services: WriteServices & AccessServices,
  fields: ItemFields,
  { captureIds = [], allowsDuplicate = false, writeLinkedRecords }: SaveItemOptions = {},
): Promise<SaveItemResult> {
  const duplicate = allowsDuplicate ? null : await findDuplicate(services, fields, captureIds);
  if (duplicate) return { status: 'duplicate', duplicate };

  return runWriteTransaction(services, async (transaction) => {
    const { database, changes } = transaction;
    const previous = await findLiveRecord(database, 'item', fields.id);
    if (fields.date !== previous?.date) assertDateNotInFuture(fields.date, services.clock.getToday(), MAX_DAYS_AHEAD);
    await assertNotCustomerRefund(database, fields);
    const item = await writeItem(transaction, fields);
    const recognizedName = await moveCapturesToItem(transaction, captureIds, item.id);
    if (previous === null && recognizedName)
      await rememberMerchantCorrection(transaction, services, recognizedName, item);
    await writeLinkedRecords?.(transaction, item);
    await assertChangesUnlocked(transaction, services.unlockedBusinessIds);
    const destination = await describeDestination(database, getItemBusinessIds(item), item.date);
    return { status: 'saved', message: `Saved to ${destination}`, changes };
  });
}

/** Files captures under a recorded item, with the details of the unsaved `duplicate` that they were entered with. */
export function attachCaptures(
  services: WriteServices & AccessServices,
  captureIds: string[],
  itemId: string,
  duplicate?: ItemFields,
): Promise<UndoableResult> {
  return runWriteTransaction(services, async (transaction) => {
    const item = await loadRecord({ ...services, database: transaction.database }, 'item', itemId);
    // Adding a receipt is an edit of the item, so that both outlast a concurrent purge on another phone.
    await writeItem(transaction, duplicate ? mergeDuplicate(item, duplicate) : item);
    const recognizedName = await moveCapturesToItem(transaction, captureIds, itemId);
    if (duplicate && recognizedName)
      await rememberMerchantCorrection(transaction, services, recognizedName, {
        ...item,
        merchant: duplicate.merchant,
      });
    await assertChangesUnlocked(transaction, services.unlockedBusinessIds);
    return { message: `Receipt added to ${getItemTitle(item)}`, changes: transaction.changes };
  });
}
