import { Paths } from 'expo-file-system';
import { imageProcessor } from './imageProcessor';

let mockOpenContextCount = 0;

jest.mock('expo-file-system', () => ({ Paths: {} }));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('react-native-compressor', () => ({
  Image: {
    async compress() {
      mockOpenContextCount++;
      return 'file:///compressed.jpg';
    },
  },
}));
jest.mock('expo', () => ({ requireNativeModule: () => ({ endImageContext: () => mockOpenContextCount-- }) }));

function compressPage(freeBytes) {
  Paths.availableDiskSpace = freeBytes;
  return imageProcessor.compressScan('file:///page.jpg', { maxWidth: 1600, maxHeight: 12_000 });
}

test('returns the compressed file', async () => {
  expect(await compressPage(1e9)).toBe('file:///compressed.jpg');
});

test('ends the image context that the compressor leaves open', async () => {
  await compressPage(1e9);

  expect(mockOpenContextCount).toBe(0);
});

test('skips compression on a nearly full disk', async () => {
  expect(await compressPage(1e6)).toBe('file:///page.jpg');
});
