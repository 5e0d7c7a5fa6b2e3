import { writeTemporaryFile } from '../../../dev/fakes/host';
import { buildTextFile } from '../../../test/captureFixtures';
import { createTestServices } from '../../../test/createTestServices';
import { saveToDirectory } from './saveToDirectory';

test('a failed copy leaves no partial file in the picked directory', async () => {
  const services = createTestServices();
  const { filePicker, fileStorage } = services;
  const fileUri = await writeTemporaryFile(services, buildTextFile('backup.zip'));
  const directoryUri = await filePicker.pickDirectory(null);
  jest.spyOn(fileStorage, 'copyFile').mockImplementation(async (_sourceUri, destinationUri) => {
    await fileStorage.writeFile(destinationUri, 'partial');
    throw new Error('ENOSPC: no space left on device');
  });

  await expect(saveToDirectory(services, fileUri, directoryUri)).rejects.toThrow('ENOSPC');

  expect(await fileStorage.listDirectory(directoryUri)).toEqual([]);
});
