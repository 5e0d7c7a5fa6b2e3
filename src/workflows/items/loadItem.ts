import { listCaptureAttachments, listItemAttachments } from '../../database/attachmentRepository';
import type { Attachment } from '../../domain/attachments/attachment';
import { getItemBusinessIds, type Item } from '../../domain/items/item';
import type { Services } from '../../services/services';
import { type AccessServices, assertBusinessesUnlocked } from '../businesses/businessAccess';
import { getLiveRecord } from '../records/getLiveRecord';

export async function loadItem({ database, unlockedBusinessIds }: AccessServices, itemId: string): Promise<Item> {
  const item = await getLiveRecord(database, 'item', itemId);
  await assertBusinessesUnlocked(database, unlockedBusinessIds, getItemBusinessIds(item));
  return item;
}

/** Lists the attachments that an editor shows: those of `itemId`, then those of `captureIds` that are not yet filed. */
export async function listEditorAttachments(
  { database }: Pick<Services, 'database'>,
  itemId: string,
  captureIds: string[],
): Promise<Attachment[]> {
  const captured = await Promise.all(captureIds.map((captureId) => listCaptureAttachments(database, captureId)));
  return [...(await listItemAttachments(database, itemId)), ...captured.flat().filter((page) => page.itemId === null)];
}
