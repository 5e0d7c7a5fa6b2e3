import { bytesToHex } from '@noble/hashes/utils.js';
import { decode, encode } from 'jpeg-js';
import type { ImageFile, ImageProcessor } from '../../src/services/imageProcessor';
import { type Host, writeTemporaryFile } from './host';

const JPEG_SIGNATURE = 'ffd8ff';
const PNG_SIGNATURE = '89504e';
const JPEG_FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];

function readSignature(bytes: Uint8Array): string {
  return bytesToHex(bytes.slice(0, 3));
}

/** Throws unless `bytes` start with the complete header of a JPEG or PNG image. */
function readImageSize(bytes: Uint8Array): Omit<ImageFile, 'uri'> {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const signature = readSignature(bytes);
  if (signature === PNG_SIGNATURE) return { width: view.getUint32(16), height: view.getUint32(20) };
  if (signature !== JPEG_SIGNATURE) throw new Error(`bytes must be a JPEG or PNG image, got signature ${signature}`);
  let offset = 2;
  while (!JPEG_FRAME_MARKERS.includes(view.getUint16(offset))) offset += 2 + view.getUint16(offset + 2);
  return { width: view.getUint16(offset + 7), height: view.getUint16(offset + 5) };
}

function rotateJpeg(bytes: Uint8Array): Uint8Array {
  const image = decode(bytes, { useTArray: true });
  const { width, height } = image;
  const pixels = new Uint32Array(image.data.buffer);
  const rotatedPixels = pixels.map(
    (_, index) => pixels[(height - 1 - (index % height)) * width + Math.floor(index / height)] ?? 0,
  );
  const rotatedImage = { ...image, data: new Uint8Array(rotatedPixels.buffer), width: height, height: width };
  return new Uint8Array(encode(rotatedImage, 90).data);
}

/** Copies a JPEG or PNG unscaled, and rejects any other file as undecodable. It rotates only a JPEG. */
export function createFakeImageProcessor(host: Host): ImageProcessor {
  return {
    compressScan: async (uri) =>
      writeTemporaryFile(host, { name: 'compressed.jpg', bytes: await host.fileStorage.readFile(uri) }),
    async convertToJpeg(uri) {
      const bytes = await host.fileStorage.readFile(uri);
      return { ...readImageSize(bytes), uri: await writeTemporaryFile(host, { name: 'converted.jpg', bytes }) };
    },
    async rotateClockwise(uri) {
      const bytes = await host.fileStorage.readFile(uri);
      const rotatedBytes = readSignature(bytes) === JPEG_SIGNATURE ? rotateJpeg(bytes) : bytes;
      return writeTemporaryFile(host, { name: 'rotated.jpg', bytes: rotatedBytes });
    },
  };
}
