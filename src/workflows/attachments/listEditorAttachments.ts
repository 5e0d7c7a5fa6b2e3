import { listCaptureAttachments, listItemAttachments } from '../../database/attachmentRepository';
import type { Attachment } from '../../domain/attachments/attachment';
import type { Services } from '../../services/services';

/** Lists the attachments that an editor shows: those of `itemId`, then those of `captureIds` that are not yet filed. */
export async function listEditorAttachments(
  { database }: Pick<Services, 'database'>,
  itemId: string,
  captureIds: string[],
): Promise<Attachment[]> {
  const captured = await Promise.all(captureIds.map((captureId) => listCaptureAttachments(database, captureId)));
  return [...(await listItemAttachments(database, itemId)), ...captured.flat().filter((page) => page.itemId === null)];
}
