import { mkdtempSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { MS_PER_DAY } from '../../src/domain/dates/calendarDate';
import { ATTACHMENT_NAME_PREFIX } from '../../src/domain/sync/containerPaths';
import { isAttachment } from '../../src/domain/sync/recordVersions';
import { saveBusiness } from '../../src/workflows/businesses/saveBusiness';
import { runSync } from '../../src/workflows/sync/runSync';
import { checkFinalState, type History, type HistoryResult, observeStep } from './checkHistory';
import { applyFaults, type Device, installDevice } from './device';
import { hasIntactFile } from './invariants';
import { OWNER_ACTION_NAMES, runOwnerAction } from './ownerActions';
import { createRandom } from './random';
import { buildBusiness, BUSINESS_IDS } from './sampleRecords';

const STEP_COUNT = 80;
const MAX_SETTLING_ROUND_COUNT = 20;
/** One pass audits 16 shards for lost files, and a history has at most 48. */
const STABLE_ROUND_COUNT = 3;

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
