import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { unzipSync } from 'fflate';
import { answerDialog, buildTextFile, simulateFullDisk } from '../../../test/captureFixtures';
import {
  corruptHeader,
  corruptTable,
  createPhoneWithDatabaseFile,
  queryDatabaseFile,
} from '../../../test/faults/databaseFiles';
import { insertBusiness, insertExpense, insertReceipt } from '../../../test/records';
import { createBackupBytes } from '../../../test/sync/backups';
import { readAllRecords, readFileTree, readStoredFiles } from '../../../test/sync/phones';
import { DATABASE_DIRECTORY } from '../../domain/files/databaseLocation';
import { initializeApp, runForegroundTasks, runLaunchTasks } from '../launch/launchTasks';
import { replaceDatabaseWithBackup, SET_ASIDE_DIRECTORY, setDatabaseAside } from './recoverDatabase';
import { shareDatabaseFiles } from './shareDatabaseFiles';

let services;
let receipt;

beforeEach(async () => {
  services = createPhoneWithDatabaseFile();
  const item = await insertExpense(services, { business: await insertBusiness(services) });
  receipt = await insertReceipt(services, { item });
});

function readDatabaseFile() {
  return readFileSync(services.databasePath, 'base64');
}

test.each([
  ['a corrupt header', corruptHeader, 'not a database'],
  ['a corrupt page', (phone) => corruptTable(phone, 'setting'), 'malformed'],
  ['a newer schema', (phone) => queryDatabaseFile(phone, 'PRAGMA user_version = 999'), 'got 999'],
  ['a migration that fails', (phone) => queryDatabaseFile(phone, 'PRAGMA user_version = 0'), 'already exists'],
])('launch leaves a database with %s unchanged', async (_name, damageDatabase, expectedMessage) => {
  await damageDatabase(services);
  const damagedContent = readDatabaseFile();

  await expect(initializeApp(services)).rejects.toThrow(expectedMessage);

  expect(readDatabaseFile()).toBe(damagedContent);
});

describe('setDatabaseAside', () => {
  beforeEach(() => corruptHeader(services));

  test('keeps the damaged file', async () => {
    const damagedContent = readDatabaseFile();

    await setDatabaseAside(services);

    const setAsideFiles = readFileTree(join(services.storage.rootDirectory, 'documents', SET_ASIDE_DIRECTORY));
    expect(Object.values(setAsideFiles)).toEqual([damagedContent]);
  });

  test('keeps the receipts through the launch of the empty database', async () => {
    const receiptFiles = readStoredFiles(services);

    await setDatabaseAside(services);
    await initializeApp(services);
    await runLaunchTasks(services);
    await runForegroundTasks(services);

    expect(readStoredFiles(services)).toEqual(receiptFiles);
  });

  test('leaves the file in place when it cannot be copied', async () => {
    const damagedContent = readDatabaseFile();

    await expect(setDatabaseAside(simulateFullDisk(services))).rejects.toThrow('ENOSPC');

    expect(readDatabaseFile()).toBe(damagedContent);
  });
});

describe('replaceDatabaseWithBackup', () => {
  test('restores the records of the backup', async () => {
    const records = await readAllRecords(services);
    services.filesToChoose.push({ name: 'backup.zip', bytes: await createBackupBytes(services) });
    await corruptHeader(services);

    await replaceDatabaseWithBackup(services);

    expect(await readAllRecords(services)).toEqual(records);
  });

  test('leaves the file in place when the backup is refused', async () => {
    await corruptHeader(services);
    const damagedContent = readDatabaseFile();
    services.filesToChoose.push(buildTextFile('backup.zip'));

    await expect(replaceDatabaseWithBackup(services)).rejects.toThrow('Nothing was changed');

    expect(readDatabaseFile()).toBe(damagedContent);
  });
});

describe('shareDatabaseFiles', () => {
  async function listSharedPaths({ includesReceipts = false, answer = 'Match face' }) {
    const sharing = shareDatabaseFiles(services, { databaseDirectory: DATABASE_DIRECTORY, includesReceipts });
    await answerDialog(services, answer);
    await sharing;
    return services.deliveredFiles.flatMap(({ bytes }) => Object.keys(unzipSync(bytes)));
  }

  test('shares the database alone', async () => {
    expect(await listSharedPaths({})).toEqual(['records.sqlite']);
  });

  test('shares the database with the receipts', async () => {
    expect(await listSharedPaths({ includesReceipts: true })).toEqual(
      expect.arrayContaining(['SQLite/records.sqlite', receipt.filePath]),
    );
  });

  test('shares nothing without authentication', async () => {
    expect(await listSharedPaths({ answer: 'Cancel' })).toEqual([]);
  });
});
