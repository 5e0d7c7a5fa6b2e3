import { imageProcessor } from './imageProcessor';

let mockOpenContextCount = 0;

jest.mock('expo-image-manipulator', () => ({}));
jest.mock('react-native-compressor', () => ({
  Image: {
    async compress(uri) {
      mockOpenContextCount++;
      return uri;
    },
  },
}));
jest.mock('../../modules/native-support', () => ({ NativeSupport: { endImageContext: () => mockOpenContextCount-- } }));

test('ends the image context that the compressor leaves open', async () => {
  await imageProcessor.compressScan('file:///page.jpg', { maxWidth: 1600, maxHeight: 12_000 });

  expect(mockOpenContextCount).toBe(0);
});
