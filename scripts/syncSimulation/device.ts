import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices';
import { createFaultyContainer, type FaultyContainer } from '../../dev/fakes/faultyContainer';
import { createNodeHost } from '../../dev/node/createNodeHost';
import { openNodeConnection } from '../../dev/node/sqliteConnection';
import { loadVersionsById } from '../../src/database/entryRepository';
import { MS_PER_DAY } from '../../src/domain/dates/calendarDate';
import { createClock } from '../../src/domain/dates/clock';
import type { Version } from '../../src/domain/sync/recordVersions';
import { enableSync } from '../../src/workflows/sync/configureSync';
import type { Random } from './random';

export const SIMULATED_TYPES = ['attachment', 'business', 'item'] as const;

export type Environment = { directory: string; random: Random; nowMs: number };

export type Device = FakeServices & {
  cloudContainer: FaultyContainer;
  isOffline: boolean;
  /** The versions of each record, by id, after the device's last step. */
  snapshot: Map<string, Version[]>;
};

const CLOCK_SKEW_DAYS = [0, 0, -1, 2, -400, 400];

/** Creates a fresh install with sync on, and a clock that may be wrong by more than a year. */
export async function installDevice(environment: Environment): Promise<Device> {
  const { directory, random } = environment;
  const skewMs = (random.drawElement(CLOCK_SKEW_DAYS) ?? 0) * MS_PER_DAY;
  const services = createFakeServices({
    ...createNodeHost(join(directory, random.drawId())),
    // Skews and jumps are whole days, so no two readings are equal, and a timestamp identifies a version.
    clock: createClock(() => ++environment.nowMs + skewMs, 'UTC'),
    idGenerator: { generateId: random.drawId },
    openConnection: async () => openNodeConnection(':memory:'),
  });
  await enableSync(services);
  return {
    ...services,
    authenticator: { authenticate: async () => 'authenticated' },
    cloudContainer: createFaultyContainer(services.fileStorage, pathToFileURL(join(directory, 'container')).href),
    isOffline: false,
    snapshot: new Map(),
  };
}

export function applyFaults(device: Device, { drawBoolean }: Random): void {
  device.cloudContainer.faults = device.isOffline
    ? { delayedUploadStatus: 'unreachable', isDownloadPending: () => true }
    : {
        delayedUploadStatus: 'uploading',
        isFailing: () => drawBoolean(0.01),
        isHidden: () => drawBoolean(0.1),
        isDownloadPending: () => drawBoolean(0.05),
        isTruncated: () => drawBoolean(0.05),
      };
}

export async function readSnapshot({ database }: Device): Promise<Device['snapshot']> {
  const ids = (await database.selectFrom('record_index').select('recordId').execute()).map((row) => row.recordId);
  const snapshot: Device['snapshot'] = new Map();
  for (const recordType of SIMULATED_TYPES) {
    for (const [id, versions] of await loadVersionsById(database, recordType, ids)) snapshot.set(id, versions);
  }
  return snapshot;
}
