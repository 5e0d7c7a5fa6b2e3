import { listCaptureAttachments } from '../../database/attachmentRepository';
import { findLiveRecord, writeRecord } from '../../database/recordStore';
import { runWriteTransaction, type WriteServices, type WriteTransaction } from '../../database/writeTransaction';
import { getItemBusinessIds, getItemTitle, type Item, type ItemFields } from '../../domain/items/item';
import { getMerchantAliasId } from '../../domain/items/merchantAlias';
import type { AccessServices } from '../businesses/businessAccess';
import { describeDestination } from '../records/describeDestination';
import { loadRecord } from '../records/loadRecord';
import { assertChangesUnlocked } from '../records/saveRecord';
import type { UndoableResult } from '../records/undoChanges';
import { type Duplicate, findDuplicate } from './findDuplicate';
import { writeItem } from './writeItem';

type SaveItemOptions = {
  /** The captures that move from the Inbox to the item. */
  captureIds?: string[];
  allowsDuplicate?: boolean;
  /** Writes, in the same transaction, the records that tie the item to its source, such as a recurring bill. */
  writeLinkedRecords?(transaction: WriteTransaction, item: Item): Promise<unknown>;
};
export type WriteLinkedRecords = SaveItemOptions['writeLinkedRecords'];

type SaveItemResult = ({ status: 'saved' } & UndoableResult) | { status: 'duplicate'; duplicate: Duplicate };

async function rememberMerchantCorrection(
  transaction: WriteTransaction,
  recognizedName: string,
  item: Item,
): Promise<void> {
  const { businessId } = item.allocations[0];
  const id = getMerchantAliasId(businessId, recognizedName);
  const alias = await findLiveRecord(transaction.database, 'merchant_alias', id);
  if (item.merchant !== '' && item.merchant !== (alias?.merchant ?? recognizedName)) {
    await writeRecord(transaction, 'merchant_alias', { id, businessId, merchant: item.merchant });
  }
}

/** Returns the merchant that OCR read from the first capture. */
async function moveCapturesToItem(
  transaction: WriteTransaction,
  captureIds: string[],
  itemId: string,
): Promise<string | null> {
  const captures = await Promise.all(
    captureIds.map((captureId) => listCaptureAttachments(transaction.database, captureId)),
  );
  const pages = captures.flat().filter((page) => page.itemId === null);
  for (const page of pages) await writeRecord(transaction, 'attachment', { ...page, itemId });
  return pages[0]?.proposal?.merchant ?? null;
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
    const item = await writeItem(transaction, fields);
    const isNewItem = changes[0]?.previous?.deletedAt !== null;
    const recognizedName = await moveCapturesToItem(transaction, captureIds, item.id);
    if (isNewItem && recognizedName) await rememberMerchantCorrection(transaction, recognizedName, item);
    await writeLinkedRecords?.(transaction, item);
    await assertChangesUnlocked(transaction, services.unlockedBusinessIds);
    const destination = await describeDestination(database, getItemBusinessIds(item), item.date);
    return { status: 'saved', message: `Saved to ${destination}`, changes };
  });
}

/** Files captures under an item that is already recorded. */
export function attachCaptures(
  services: WriteServices & AccessServices,
  captureIds: string[],
  itemId: string,
): Promise<UndoableResult> {
  return runWriteTransaction(services, async (transaction) => {
    const item = await loadRecord({ ...services, database: transaction.database }, 'item', itemId);
    // Adding a receipt is an edit of the item, so that both outlast a concurrent purge on another phone.
    await writeRecord(transaction, 'item', item);
    await moveCapturesToItem(transaction, captureIds, itemId);
    return { message: `Receipt added to ${getItemTitle(item)}`, changes: transaction.changes };
  });
}
