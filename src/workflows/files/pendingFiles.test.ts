import { buildReceiptPhoto, insertCapture, listStoredPaths } from '../../../test/captureFixtures';
import { createTestServices } from '../../../test/createTestServices';
import { deleteOrphanedFiles } from './pendingFiles';

test('a cleanup that starts during a capture keeps the files that are not committed yet', async () => {
  const services = createTestServices();
  const { moveFile } = services.fileStorage;
  const cleanups = [];
  jest.spyOn(services.fileStorage, 'moveFile').mockImplementation(async (sourceUri, destinationUri) => {
    await moveFile(sourceUri, destinationUri);
    cleanups.push(deleteOrphanedFiles(services));
    await new Promise(setImmediate);
  });

  const [attachment] = await insertCapture(services, buildReceiptPhoto());
  await Promise.all(cleanups);

  expect(await listStoredPaths(services)).toEqual([attachment.thumbnailPath, attachment.filePath]);
});
