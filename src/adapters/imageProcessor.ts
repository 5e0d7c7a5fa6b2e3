import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Image as ImageCompressor } from 'react-native-compressor';
import type { ImageProcessor } from '../services/imageProcessor';

const JPEG_QUALITY = 0.8;

export const imageProcessor: ImageProcessor = {
  // The compressor copies GPS metadata and raises an NSException on undecodable input, so it only sees scanner pages.
  compressScan: (uri, bounds) =>
    ImageCompressor.compress(uri, { compressionMethod: 'auto', quality: JPEG_QUALITY, ...bounds }),

  async convertToJpeg(uri, bounds) {
    const context = ImageManipulator.manipulate(uri, bounds);
    // Both objects hold a decoded bitmap, which a batch of photos must not leave to the garbage collector.
    const image = await context.renderAsync().finally(() => context.release());
    const file = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => image.release());
    return file.uri;
  },
};
