import { bytesToHex } from '@noble/hashes/utils.js';
import type { ImageProcessor } from '../../src/services/imageProcessor';
import { type Host, writeTemporaryFile } from './host';

const JPEG_AND_PNG_SIGNATURES = ['ffd8ff', '89504e'];

/** Copies a JPEG or PNG unchanged, and rejects any other file as undecodable. */
export function createFakeImageProcessor(host: Host): ImageProcessor {
  return {
    compressScan: async (uri) => uri,
    async convertToJpeg(uri) {
      const bytes = await host.fileStorage.readFile(uri);
      if (!JPEG_AND_PNG_SIGNATURES.includes(bytesToHex(bytes.slice(0, 3)))) {
        throw new Error(`uri must be a JPEG or PNG image, got ${uri}`);
      }
      return writeTemporaryFile(host, { name: 'converted.jpg', bytes });
    },
  };
}
