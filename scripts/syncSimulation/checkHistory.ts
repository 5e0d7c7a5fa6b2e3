import type { Attachment } from '../../src/domain/attachments/attachment';
import { isAttachment, isLive, isTombstone } from '../../src/domain/sync/recordVersions';
import { type Device, type Environment, readSnapshot } from './device';
import {
  findLostVersions,
  findRevivedRecords,
  findUnbalancedItems,
  findUnlockedBusinesses,
  listAttachmentsWithoutFile,
  serializeState,
} from './invariants';
import { listWritesDespitePurge, logNewWrites, type StepName, type WriteLog } from './writeLog';

export const INVARIANT_NAMES = [
  'convergence',
  'noLostVersion',
  'noRevival',
  'noUnlock',
  'balancedParts',
  'presentFiles',
] as const;
type InvariantName = (typeof INVARIANT_NAMES)[number];

export type HistoryResult = {
  violations: { invariant: InvariantName; seed: number; recordId: string }[];
  counts: {
    write: number;
    concurrentRecord: number;
    restoredReceipt: number;
    reinstall: number;
    liveAttachment: number;
    unrecoverableFile: number;
  };
};

export type History = Environment & {
  seed: number;
  devices: Device[];
  log: WriteLog;
  violations: HistoryResult['violations'];
  /** The state of each device at each moment at which it displayed "Up to date". */
  confirmedSnapshots: Device['snapshot'][];
  concurrentIds: Set<string>;
  /** The attachments of which no phone can be expected to have kept a copy. */
  unrecoverableIds: Set<string>;
  reinstallCount: number;
};

function reportViolations({ seed, violations }: History, invariant: InvariantName, recordIds: string[]): void {
  violations.push(...recordIds.map((recordId) => ({ invariant, seed, recordId })));
}

export async function observeStep(history: History, device: Device, stepName: StepName): Promise<void> {
  const transition = { log: history.log, device, before: device.snapshot, after: await readSnapshot(device) };
  await logNewWrites(history.log, device, stepName, transition.after);
  device.snapshot = transition.after;
  for (const [id, versions] of device.snapshot) if (versions.length > 1) history.concurrentIds.add(id);
  reportViolations(history, 'noLostVersion', findLostVersions(transition));
  reportViolations(history, 'noRevival', findRevivedRecords(transition));
  reportViolations(history, 'noUnlock', await findUnlockedBusinesses(transition));
  reportViolations(history, 'balancedParts', await findUnbalancedItems(transition));
}

export async function checkFinalState(history: History, isStable: boolean): Promise<HistoryResult> {
  const { devices, log, violations } = history;
  const states = await Promise.all(devices.map(serializeState));
  if (!isStable || new Set(states).size > 1) reportViolations(history, 'convergence', ['all']);

  const excusedIds = new Set<string>();
  for (const device of devices) {
    for (const before of history.confirmedSnapshots) {
      reportViolations(history, 'noLostVersion', findLostVersions({ log, before, after: device.snapshot }));
      reportViolations(history, 'noRevival', findRevivedRecords({ log, before, after: device.snapshot }));
    }
    for (const attachment of await listAttachmentsWithoutFile(device)) {
      if (isUnrecoverable(history, attachment)) excusedIds.add(attachment.id);
      else reportViolations(history, 'presentFiles', [attachment.id]);
    }
  }
  const writes = [...log.values()].flat();
  const counts = {
    write: writes.length,
    concurrentRecord: history.concurrentIds.size,
    restoredReceipt: writes.filter(({ stepName }) => stepName === 'sync').length,
    reinstall: history.reinstallCount,
    liveAttachment: [...(devices[0]?.snapshot.values() ?? [])].filter((versions) =>
      versions.filter(isAttachment).some(isLive),
    ).length,
    unrecoverableFile: excusedIds.size,
  };
  return { violations, counts };
}

/**
 * Besides a file that a reinstall took before its upload, this excuses a file that the owner purged, unless every change
 * that brought the record back was made on a phone that had the file and is still installed.
 */
function isUnrecoverable({ devices, log, unrecoverableIds }: History, { id, itemId }: Attachment): boolean {
  const writes = log.get(id) ?? [];
  if (!writes.some(({ version }) => isTombstone(version))) return unrecoverableIds.has(id);
  const survivingWrites = [...listWritesDespitePurge(writes), ...listWritesDespitePurge(log.get(itemId ?? ''))];
  return (
    unrecoverableIds.has(id) ||
    survivingWrites.some(({ author, fileNames }) => !devices.includes(author) || !fileNames.includes(`${id}.jpg`))
  );
}
