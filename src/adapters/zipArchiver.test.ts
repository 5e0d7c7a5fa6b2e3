import { zip } from 'react-native-zip-archive';
import { zipArchiver } from './zipArchiver';

jest.mock('react-native-zip-archive', () => ({ BEST_SPEED: 1, subscribe: () => ({ remove() {} }), zip: jest.fn() }));

test('passes decoded paths, with the source in the cancellable array form', async () => {
  await zipArchiver.zipDirectory('file:///My%20Caches/staging', 'file:///My%20Caches/package.zip');

  expect(zip).toHaveBeenCalledWith(['/My Caches/staging'], '/My Caches/package.zip', { compressionLevel: 1 });
});
