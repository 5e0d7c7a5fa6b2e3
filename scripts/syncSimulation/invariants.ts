import { listLiveRecords } from '../../src/database/recordStore';
import { decodeRow } from '../../src/database/rowCodec';
import type { Attachment } from '../../src/domain/attachments/attachment';
import { sumBy } from '../../src/domain/money/arithmetic';
import { stringifyCanonically } from '../../src/domain/sync/canonicalJson';
import { hasContent, isAttachment, isTombstone } from '../../src/domain/sync/recordVersions';
import { getStoredFileUri } from '../../src/workflows/files/storedFiles';
import { type Device, SIMULATED_TYPES } from './device';
import { findWrites, listWithAncestors, listWritesDespitePurge, type WriteLog } from './writeLog';

/** One device before and after a step. Each `find…` function returns the ids of the records that violate its rule. */
export type Transition = { log: WriteLog; device: Device; before: Device['snapshot']; after: Device['snapshot'] };

/** A version may disappear only in favor of a write whose author had seen it. */
export function findLostVersions({ log, before, after }: Omit<Transition, 'device'>): string[] {
  return [...before.keys()].filter((id) => {
    const accountedWrites = listWithAncestors(findWrites(log, after.get(id)));
    return findWrites(log, before.get(id)).some((write) => !accountedWrites.includes(write));
  });
}

/** Content that a known purge had seen never returns, and sync writes only the receipt of an item that was changed. */
export function findRevivedRecords({ log, before, after }: Omit<Transition, 'device'>): string[] {
  return [...after.keys()].filter((id) => {
    const writes = findWrites(log, after.get(id));
    const purges = listWithAncestors([...findWrites(log, before.get(id)), ...writes]).filter(({ version }) =>
      isTombstone(version),
    );
    return writes.some((write) => {
      const { stepName, version } = write;
      if (hasContent(version) && purges.some((purge) => purge.ancestors.has(write))) return true;
      return (
        stepName === 'sync' &&
        !(isAttachment(version) && listWritesDespitePurge(log.get(version.itemId ?? '')).length > 0)
      );
    });
  });
}

/** A business may be unlocked only if the owner turned off every lock that the device has known. */
export async function findUnlockedBusinesses({ log, device, before, after }: Transition): Promise<string[]> {
  const unlockedIds = (await listLiveRecords(device.database, 'business'))
    .filter(({ isLocked }) => !isLocked)
    .map(({ id }) => id);
  return unlockedIds.filter((id) => {
    const knownWrites = listWithAncestors([...findWrites(log, before.get(id)), ...findWrites(log, after.get(id))]);
    const toggles = knownWrites.filter(({ stepName }) => stepName === 'toggleLock');
    const locks = toggles.filter(({ version }) => 'isLocked' in version && version.isLocked);
    return locks.some((lock) => !toggles.some((toggle) => !locks.includes(toggle) && toggle.ancestors.has(lock)));
  });
}

/** The `allocation` table, which reports read, sums to the amount of each live item and has nothing of any other. */
export async function findUnbalancedItems({ device: { database } }: Transition): Promise<string[]> {
  const parts = await database.selectFrom('allocation').select(['itemId', 'amountCents']).execute();
  const amountsById = new Map(
    (await listLiveRecords(database, 'item')).map(({ id, amountCents }) => [id, amountCents]),
  );
  return [...amountsById.keys(), ...parts.map((part) => part.itemId)].filter(
    (id) => sumBy(parts, (part) => (part.itemId === id ? part.amountCents : 0)) !== amountsById.get(id),
  );
}

export async function hasIntactFile({ fileStorage }: Device, { filePath, sha256 }: Attachment): Promise<boolean> {
  const uri = getStoredFileUri(fileStorage, filePath);
  return (await fileStorage.getSizeBytes(uri)) !== null && (await fileStorage.computeSha256(uri)) === sha256;
}

export async function listAttachmentsWithoutFile(device: Device): Promise<Attachment[]> {
  const attachments: Attachment[] = [];
  for (const attachment of await listLiveRecords(device.database, 'attachment')) {
    if (!(await hasIntactFile(device, attachment))) attachments.push(attachment);
  }
  return attachments;
}

/** Equal for devices that have converged: the displayed rows and every concurrent version. */
export async function serializeState({ database, snapshot }: Device): Promise<string> {
  const state: Record<string, unknown> = { versions: Object.fromEntries(snapshot) };
  for (const recordType of SIMULATED_TYPES) {
    const rows = await database.selectFrom(recordType).selectAll().orderBy('id').execute();
    state[recordType] = rows.map((row) => decodeRow(recordType, row));
  }
  return stringifyCanonically(state);
}
