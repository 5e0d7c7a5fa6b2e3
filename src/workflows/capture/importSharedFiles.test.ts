import { buildTextFile, simulateFullDisk } from '../../../test/captureFixtures';
import { createTestServices } from '../../../test/createTestServices';
import { countVisibleCaptures } from '../inbox/loadInbox';
import { importSharedFiles } from './importSharedFiles';

test('imports the files of two shares that have the same name', async () => {
  const services = createTestServices();
  await services.sharedFiles.receiveFile(buildTextFile('receipt.txt', 'first'));
  await services.sharedFiles.receiveFile(buildTextFile('receipt.txt', 'second'));

  await importSharedFiles(services);

  expect(await countVisibleCaptures(services)).toBe(2);
});

test('deletes a shared file after its commit', async () => {
  const services = createTestServices();
  await services.sharedFiles.receiveFile(buildTextFile('receipt.txt'));

  await importSharedFiles(services);

  expect(await services.sharedFiles.listFileUris()).toEqual([]);
});

test('imports a file on the next call when a full disk prevented its commit', async () => {
  const services = createTestServices();
  await services.sharedFiles.receiveFile(buildTextFile('receipt.txt'));
  await importSharedFiles(simulateFullDisk(services));

  expect((await importSharedFiles(services)).captureIds).toHaveLength(1);
});

test('imports a file once when the launch and foreground imports overlap', async () => {
  const services = createTestServices();
  await services.sharedFiles.receiveFile(buildTextFile('receipt.txt'));

  await Promise.all([importSharedFiles(services), importSharedFiles(services)]);

  expect(await countVisibleCaptures(services)).toBe(1);
});

test('does not import a file that is already in the Inbox', async () => {
  const services = createTestServices();
  await services.sharedFiles.receiveFile(buildTextFile('receipt.txt'));
  await importSharedFiles(services);
  await services.sharedFiles.receiveFile(buildTextFile('receipt.txt'));

  await importSharedFiles(services);

  expect(await countVisibleCaptures(services)).toBe(1);
});
