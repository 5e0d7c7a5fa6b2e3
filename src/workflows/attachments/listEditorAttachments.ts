import { listCaptureAttachments, listItemAttachments } from '../../database/attachmentRepository';
import { findRecord } from '../../database/recordStore';
import type { Attachment } from '../../domain/attachments/attachment';
import { getItemBusinessIds } from '../../domain/items/item';
import type { Services } from '../../services/services';
import { type AccessServices, listHiddenBusinesses } from '../businesses/businessAccess';
import { findHiddenCaptures } from '../inbox/hiddenCaptures';
import { getStoredFileStatus, type StoredFileStatus } from '../sync/getStoredFileStatus';

export type EditorAttachment = Attachment & { fileStatus: StoredFileStatus };

/** Both businesses of a split own its receipt, so one unlocked business is enough to see it. */
async function isItemHidden({ database, unlockedBusinessIds }: AccessServices, itemId: string): Promise<boolean> {
  const item = await findRecord(database, 'item', itemId);
  if (item === null) return false;
  const hiddenIds = (await listHiddenBusinesses(database, unlockedBusinessIds)).map((business) => business.id);
  return getItemBusinessIds(item).every((businessId) => hiddenIds.includes(businessId));
}

/** Lists the attachments that an editor shows: those of `itemId`, then those of `captureIds` that are not yet filed. */
export async function listEditorAttachments(
  services: AccessServices & Pick<Services, 'fileStorage'>,
  itemId: string,
  captureIds: string[],
): Promise<EditorAttachment[]> {
  const { database } = services;
  const attachments = (await isItemHidden(services, itemId)) ? [] : await listItemAttachments(database, itemId);
  const hiddenCaptures = await findHiddenCaptures(services);
  for (const captureId of captureIds.filter((id) => !hiddenCaptures.captureIds.includes(id))) {
    attachments.push(...(await listCaptureAttachments(database, captureId)).filter((page) => page.itemId === null));
  }
  return Promise.all(
    attachments.map(async (attachment) => ({
      ...attachment,
      fileStatus: await getStoredFileStatus(services, attachment.filePath),
    })),
  );
}
