import { listDraftCaptures } from '../../database/attachmentRepository';
import type { BusinessName } from '../../domain/businesses/business';
import { type AccessServices, listHiddenBusinesses } from '../businesses/businessAccess';

type HiddenCaptures = { captureIds: string[]; lockedBusinesses: BusinessName[] };

/** Finds the captures in the draft of a locked business. They are not filed yet, but already belong to that business. */
export async function findHiddenCaptures({ database, unlockedBusinessIds }: AccessServices): Promise<HiddenCaptures> {
  const hiddenBusinesses = await listHiddenBusinesses(database, unlockedBusinessIds);
  const draftCaptures = (await listDraftCaptures(database)).filter(({ businessId }) =>
    hiddenBusinesses.some(({ id }) => id === businessId),
  );
  return {
    captureIds: draftCaptures.map(({ captureId }) => captureId),
    lockedBusinesses: hiddenBusinesses.filter(({ id }) => draftCaptures.some(({ businessId }) => businessId === id)),
  };
}
