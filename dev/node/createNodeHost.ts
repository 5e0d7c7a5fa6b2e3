import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { createClock } from '../../src/domain/dates/clock';
import type { Host } from '../fakes/host';
import { createNodeFileStorage } from './fileStorage';
import { openNodeConnection } from './sqliteConnection';

/** A host without a user, whose database file and attachments are under `rootDirectory`. */
export function createNodeHost(rootDirectory: string): Host {
  return {
    clock: createClock(Date.now, 'system'),
    idGenerator: { generateId: randomUUID },
    fileStorage: createNodeFileStorage(rootDirectory),
    openConnection: async () => openNodeConnection(join(rootDirectory, 'records.sqlite')),
    chooseFiles: async () => [],
    deliverFile: () => {},
  };
}
