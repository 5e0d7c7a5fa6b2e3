import { mkdtempSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import type { Attachment } from '../../src/domain/attachments/attachment';
import { MS_PER_DAY } from '../../src/domain/dates/calendarDate';
import { ATTACHMENT_NAME_PREFIX } from '../../src/domain/sync/containerPaths';
import { isAttachment, isLive, isTombstone } from '../../src/domain/sync/recordVersions';
import { saveBusiness } from '../../src/workflows/businesses/saveBusiness';
import { runSync } from '../../src/workflows/sync/runSync';
import { applyFaults, type Device, type Environment, installDevice, readSnapshot } from './device';
import {
  findLostVersions,
  findRevivedRecords,
  findUnbalancedItems,
  findUnlockedBusinesses,
  hasIntactFile,
  listAttachmentsWithoutFile,
  serializeState,
} from './invariants';
import { OWNER_ACTION_NAMES, runOwnerAction } from './ownerActions';
import { createRandom } from './random';
import { buildBusiness, BUSINESS_IDS } from './sampleRecords';
import { listWritesDespitePurge, logNewWrites, type StepName, type WriteLog } from './writeLog';

const STEP_COUNT = 80;
const MAX_SETTLING_ROUND_COUNT = 20;
/** One pass audits 16 shards for lost files, and a history has at most 48. */
const STABLE_ROUND_COUNT = 3;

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

type History = Environment & {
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

async function observeStep(history: History, device: Device, stepName: StepName): Promise<void> {
  const transition = { log: history.log, device, before: device.snapshot, after: await readSnapshot(device) };
  await logNewWrites(history.log, device, stepName, transition.after);
  device.snapshot = transition.after;
  for (const [id, versions] of device.snapshot) if (versions.length > 1) history.concurrentIds.add(id);
  reportViolations(history, 'noLostVersion', findLostVersions(transition));
  reportViolations(history, 'noRevival', findRevivedRecords(transition));
  reportViolations(history, 'noUnlock', await findUnlockedBusinesses(transition));
  reportViolations(history, 'balancedParts', await findUnbalancedItems(transition));
}

/** Returns whether the device is up to date. */
async function syncDevice(history: History, device: Device): Promise<boolean> {
  const isUpToDate = (await runSync(device)).status === 'upToDate';
  await observeStep(history, device, 'sync');
  if (isUpToDate) history.confirmedSnapshots.push(device.snapshot);
  return isUpToDate;
}

/** Deletes the app with its pending uploads. A receipt whose upload was never confirmed can be lost with it. */
async function reinstallDevice(history: History, device: Device): Promise<void> {
  const freshDevice = await installDevice(history);
  history.devices[history.devices.indexOf(device)] = freshDevice;
  history.reinstallCount++;
  const containerFiles = await freshDevice.cloudContainer.listFiles([ATTACHMENT_NAME_PREFIX]);
  for (const attachment of [...device.snapshot.values()].flat().filter(isAttachment)) {
    const copies = await Promise.all(history.devices.map((other) => hasIntactFile(other, attachment)));
    const hasOtherCopy = copies.includes(true) || containerFiles.some(({ path }) => path.includes(attachment.id));
    if (!hasOtherCopy && (await hasIntactFile(device, attachment))) history.unrecoverableIds.add(attachment.id);
  }
  await device.database.destroy();
}

async function runRandomStep(history: History): Promise<void> {
  const { random } = history;
  const device = random.drawElement(history.devices);
  const actionName = random.drawElement(OWNER_ACTION_NAMES);
  if (!device || !actionName) throw new Error('history.devices and OWNER_ACTION_NAMES must not be empty');

  const percentile = random.drawInteger(100);
  if (percentile < 50) {
    await runOwnerAction(actionName, device, random);
    await observeStep(history, device, actionName);
  } else if (percentile < 88) {
    applyFaults(device, random);
    await syncDevice(history, device);
    if (!device.isOffline) await device.cloudContainer.deliverChanges(() => random.drawBoolean(0.8));
  } else if (percentile < 94) {
    device.isOffline = random.drawBoolean(0.5);
  } else if (percentile < 99) {
    history.nowMs += random.drawInteger(120) * MS_PER_DAY;
  } else {
    await reinstallDevice(history, device);
  }
}

/** Syncs every device daily, without faults, until all stay up to date. Returns false if they never do. */
async function syncUntilStable(history: History, requiredRoundCount: number): Promise<boolean> {
  let stableRoundCount = 0;
  for (let round = 0; round < MAX_SETTLING_ROUND_COUNT && stableRoundCount < requiredRoundCount; round++) {
    history.nowMs += MS_PER_DAY;
    stableRoundCount++;
    for (const device of history.devices) {
      device.cloudContainer.faults = {};
      await device.cloudContainer.deliverChanges();
      if (!(await syncDevice(history, device))) stableRoundCount = 0;
    }
  }
  return stableRoundCount === requiredRoundCount;
}

async function checkFinalState(history: History, isStable: boolean): Promise<HistoryResult> {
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

/** Runs three devices through the random history of `seed`, in a subdirectory of `parentDirectory`. */
export async function runHistory(seed: number, parentDirectory: string): Promise<HistoryResult> {
  const history: History = {
    seed,
    random: createRandom(seed),
    directory: mkdtempSync(join(parentDirectory, 'history-')),
    nowMs: Date.UTC(2026, 9, 1),
    devices: [],
    log: new Map(),
    violations: [],
    confirmedSnapshots: [],
    concurrentIds: new Set(),
    unrecoverableIds: new Set(),
    reinstallCount: 0,
  };
  try {
    const firstDevice = await installDevice(history);
    history.devices.push(firstDevice, await installDevice(history), await installDevice(history));
    for (const id of BUSINESS_IDS) await saveBusiness(firstDevice, buildBusiness(id));
    for (let count = 0; count < 4; count++) await runOwnerAction('addExpense', firstDevice, history.random);
    await observeStep(history, firstDevice, 'addExpense');
    await syncUntilStable(history, 1);

    for (let step = 0; step < STEP_COUNT; step++) await runRandomStep(history);
    return await checkFinalState(history, await syncUntilStable(history, STABLE_ROUND_COUNT));
  } finally {
    for (const { database } of history.devices) await database.destroy();
    rmSync(history.directory, { recursive: true });
  }
}
