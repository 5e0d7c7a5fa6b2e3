import { Paths } from 'expo-file-system';
import { ImageManipulator, type ImageManipulatorContext, SaveFormat } from 'expo-image-manipulator';
import { Image as ImageCompressor } from 'react-native-compressor';
import { NativeSupport } from '../../modules/native-support';
import type { ImageFile, ImageProcessor } from '../services/imageProcessor';

const JPEG_QUALITY = 0.8;
// A rotation re-encodes an image that is already compressed, possibly several times.
const ROTATION_JPEG_QUALITY = 0.9;
const MIN_FREE_BYTES_TO_COMPRESS = 50_000_000;

async function saveAsJpeg(context: ImageManipulatorContext, quality: number): Promise<ImageFile> {
  // Both objects hold a decoded bitmap, which a batch of photos must not leave to the garbage collector.
  const image = await context.renderAsync().finally(() => context.release());
  return image.saveAsync({ format: SaveFormat.JPEG, compress: quality }).finally(() => image.release());
}

export const imageProcessor: ImageProcessor = {
  // The compressor copies GPS metadata and raises an NSException on undecodable input, so it only sees scanner pages.
  async compressScan(uri, bounds) {
    // It also raises one when it cannot write its output.
    if (Paths.availableDiskSpace < MIN_FREE_BYTES_TO_COMPRESS) return uri;
    try {
      return await ImageCompressor.compress(uri, { compressionMethod: 'auto', quality: JPEG_QUALITY, ...bounds });
    } finally {
      // It begins an image context on the JavaScript thread and never ends it, which would leak one bitmap per page.
      NativeSupport.endImageContext();
    }
  },

  convertToJpeg: async (uri, bounds) => saveAsJpeg(ImageManipulator.manipulate(uri, bounds), JPEG_QUALITY),

  rotateClockwise: async (uri) =>
    (await saveAsJpeg(ImageManipulator.manipulate(uri).rotate(90), ROTATION_JPEG_QUALITY)).uri,
};
