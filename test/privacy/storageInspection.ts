import { readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { openNodeConnection } from '../../dev/node/sqliteConnection';
import { createTestDirectory } from '../createTestServices';
import { createSyncingPhone } from '../sync/phones';

const openConnections = [];

afterEach(async () => {
  for (const connection of openConnections.splice(0)) await connection.close();
});

/** Creates a syncing phone whose database is a file in its `storage.rootDirectory`. */
export function createPhoneOnDisk(containerDirectory = createTestDirectory()) {
  const rootDirectory = createTestDirectory();
  const connection = openNodeConnection(join(rootDirectory, 'records.sqlite'));
  openConnections.push(connection);
  return createSyncingPhone(containerDirectory, { storage: { connection, rootDirectory } });
}

/** Lists the files beneath `directory` whose path or raw bytes match `pattern`. */
export function listMatchingFiles(directory, pattern) {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => relative(directory, join(entry.parentPath, entry.name)))
    .filter((path) => pattern.test(path) || pattern.test(readFileSync(join(directory, path), 'utf8')));
}
