import { listContents, zip } from 'react-native-zip-archive';
import { zipArchiver } from './zipArchiver';

jest.mock('react-native-zip-archive', () => ({
  BEST_SPEED: 1,
  subscribe: () => ({ remove() {} }),
  zip: jest.fn(),
  listContents: jest.fn(),
}));

test('lists entries with their uncompressed size', async () => {
  listContents.mockResolvedValue([{ path: 'manifest.json', size: 900, compressedSize: 300, isDirectory: false }]);

  expect(await zipArchiver.listEntries('file:///backup.zip')).toEqual([
    { path: 'manifest.json', sizeBytes: 900, isDirectory: false },
  ]);
});

test('passes decoded paths, with the source in the cancellable array form', async () => {
  await zipArchiver.zipDirectory('file:///My%20Caches/staging', 'file:///My%20Caches/package.zip');

  expect(zip).toHaveBeenCalledWith(['/My Caches/staging'], '/My Caches/package.zip', { compressionLevel: 1 });
});
