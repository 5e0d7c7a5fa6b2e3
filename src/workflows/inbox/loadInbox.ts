import { countInboxCaptures, listInboxCaptures } from '../../database/attachmentRepository';
import type { InboxCapture } from '../../domain/attachments/attachment';
import type { BusinessName } from '../../domain/businesses/business';
import type { AccessServices } from '../businesses/businessAccess';
import { findHiddenCaptures } from './hiddenCaptures';

/** `captures` are newest first. `lockedBusinesses` are those whose captures are omitted. */
export type Inbox = { captures: InboxCapture[]; lockedBusinesses: BusinessName[] };

export async function loadInbox(services: AccessServices): Promise<Inbox> {
  const { captureIds, lockedBusinesses } = await findHiddenCaptures(services);
  return { captures: await listInboxCaptures(services.database, captureIds), lockedBusinesses };
}

export async function countVisibleCaptures(services: AccessServices): Promise<number> {
  return countInboxCaptures(services.database, (await findHiddenCaptures(services)).captureIds);
}
