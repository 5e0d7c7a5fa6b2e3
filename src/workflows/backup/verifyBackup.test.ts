import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { createTestServices } from '../../../test/createTestServices';
import { createBackupBytes, createPhoneWithReceipt, openBackupBytes } from '../../../test/sync/backups';
import { readAllRecords, readFileTree } from '../../../test/sync/phones';

async function createBackupFiles() {
  const { services, receipt } = await createPhoneWithReceipt();
  const files = unzipSync(await createBackupBytes(services));
  const recordsPath = Object.keys(files).find((path) => strFromU8(files[path]).includes('Harbor Hardware'));
  return { files, recordsPath, receiptPath: receipt.filePath, manifest: JSON.parse(strFromU8(files['manifest.json'])) };
}

/** Expects a refusal with `message` that leaves no record and no file on an empty phone. */
async function expectRefusal(bytes, message, services = createTestServices()) {
  await expect(openBackupBytes(services, bytes)).rejects.toThrow(message);
  expect(Object.values(await readAllRecords(services)).flat()).toEqual([]);
  expect(readFileTree(services.storage.rootDirectory)).toEqual({});
}

test('accepts a backup that was zipped again unchanged', async () => {
  const { files } = await createBackupFiles();

  const backup = await openBackupBytes(createTestServices(), zipSync(files));

  expect(backup.manifest.entryCount).toBe(3);
});

test('refuses a truncated zip', async () => {
  const { files } = await createBackupFiles();

  await expectRefusal(zipSync(files).slice(0, -100), 'incomplete');
});

test('refuses a zip with an altered record', async () => {
  const { files, recordsPath } = await createBackupFiles();
  files[recordsPath] = strToU8(strFromU8(files[recordsPath]).replace('Harbor', 'Arbor'));

  await expectRefusal(zipSync(files), 'changed or damaged');
});

test('refuses a zip with an altered receipt', async () => {
  const { files, receiptPath } = await createBackupFiles();
  files[receiptPath][100] ^= 1;

  await expectRefusal(zipSync(files), 'changed or damaged');
});

test.each(['recordsPath', 'receiptPath'])('refuses a zip from which %s and its checksum were removed', async (key) => {
  const { files, manifest, [key]: removedPath } = await createBackupFiles();
  delete files[removedPath];
  files['manifest.json'] = strToU8(
    JSON.stringify({ ...manifest, files: manifest.files.filter(({ path }) => path !== removedPath) }),
  );

  await expectRefusal(zipSync(files), 'changed or damaged');
});

test('refuses a zip with an added file', async () => {
  const { files } = await createBackupFiles();

  await expectRefusal(zipSync({ ...files, 'attachments/added.jpg': strToU8('added') }), 'changed or damaged');
});

test.each(['index.html', 'manifest.json'])('refuses a foreign zip that holds %s', async (path) => {
  await expectRefusal(zipSync({ [path]: strToU8('{"name":"other"}') }), 'isn’t a backup from this app');
});

test('refuses a newer format', async () => {
  const { files, manifest } = await createBackupFiles();
  files['manifest.json'] = strToU8(JSON.stringify({ format: manifest.format, formatVersion: 2 }));

  await expectRefusal(zipSync(files), 'newer version of the app');
});

test.each(['../outside.txt', 'attachments/../../outside.txt', '/outside.txt', '..\\outside.txt'])(
  'refuses the path %s',
  async (path) => {
    const { files } = await createBackupFiles();

    await expectRefusal(zipSync({ ...files, [path]: strToU8('outside') }), 'outside its own folder');
  },
);

test('refuses a backup that is larger than the free space', async () => {
  const { files } = await createBackupFiles();
  const services = createTestServices();
  services.fileStorage.getFreeBytes = async () => 1_000;

  await expectRefusal(zipSync(files), 'of free space, and this iPhone has 1 KB', services);
});
