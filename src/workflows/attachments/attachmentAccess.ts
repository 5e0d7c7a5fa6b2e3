import { findRecord } from '../../database/recordStore';
import type { Database } from '../../database/schema';
import type { Attachment } from '../../domain/attachments/attachment';
import { getItemBusinessIds } from '../../domain/items/item';
import { assertBusinessesUnlocked } from '../businesses/businessAccess';
import { getLiveRecord } from '../records/loadRecord';

/** Lists the businesses of the item that holds an attachment. One in the Inbox has none. */
async function listAttachmentBusinessIds(database: Database, { itemId }: Attachment): Promise<string[]> {
  const item = itemId === null ? null : await findRecord(database, 'item', itemId);
  return item === null ? [] : getItemBusinessIds(item);
}

/** Loads a live attachment. Throws `BusinessLockedError` when any business of its item is locked. */
export async function loadEditableAttachment(
  database: Database,
  unlockedBusinessIds: ReadonlySet<string>,
  id: string,
): Promise<Attachment> {
  const attachment = await getLiveRecord(database, 'attachment', id);
  await assertBusinessesUnlocked(database, unlockedBusinessIds, await listAttachmentBusinessIds(database, attachment));
  return attachment;
}
