import { createHash } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createFakeServices } from '../dev/fakes/createFakeServices';
import type { HostFile } from '../dev/fakes/host';
import { createNodeFileStorage } from '../dev/node/fileStorage';
import { openNodeConnection } from '../dev/node/sqliteConnection';
import { createClock } from '../src/domain/dates/clock';

const cleanupTasks: (() => unknown)[] = [];
let generatedIdCount = 0;

afterEach(async () => {
  for (const runCleanup of cleanupTasks.splice(0)) await runCleanup();
  generatedIdCount = 0;
});

/** Returns UUID-shaped ids that repeat from run to run but, like real ones, have no order. */
function generateId() {
  const hex = createHash('md5').update(String(generatedIdCount++)).digest('hex');
  return hex.replace(/(.{8})(.{4})(.{4})(.{4})(.{12})/, '$1-$2-$3-$4-$5');
}

/** Creates a directory that is deleted after the test. */
export function createTestDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'receipt-mileage-test-'));
  cleanupTasks.push(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/**
 * Creates one phone: real SQLite, real files in a temporary directory, a stopped clock and the fakes of dev/.
 * Passing the `storage` of earlier services relaunches the app on that phone, with all in-memory state lost.
 */
export function createTestServices({ now = '2026-10-15T12:00:00Z', zone = 'UTC', storage = createStorage() } = {}) {
  let nowMs = Date.parse(now);
  const filesToChoose: HostFile[] = [];
  const deliveredFiles: HostFile[] = [];
  const services = createFakeServices({
    clock: createClock(() => nowMs, zone),
    idGenerator: { generateId },
    fileStorage: createNodeFileStorage(storage.rootDirectory),
    openConnection: async () => storage.connection,
    chooseFiles: async () => filesToChoose.splice(0),
    deliverFile: (file) => deliveredFiles.push(file),
  });
  return {
    ...services,
    storage,
    /** What the next photo or file picker returns. */
    filesToChoose,
    /** What has left the app through the share sheet. */
    deliveredFiles,
    setNow(instant: string) {
      nowMs = Date.parse(instant);
    },
  };
}

function createStorage() {
  const connection = openNodeConnection(':memory:');
  cleanupTasks.push(() => connection.close());
  return { connection, rootDirectory: createTestDirectory() };
}
