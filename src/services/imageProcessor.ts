/** In pixels. */
export type ImageBounds = { maxWidth: number; maxHeight: number };

export type ImageFile = { uri: string; width: number; height: number };

/** An image is scaled down to fit its `bounds`, and never enlarged. Each output is a new temporary file. */
export type ImageProcessor = {
  /** Compresses a decodable page from the document scanner. Returns `uri` itself when compression gains nothing. */
  compressScan(uri: string, bounds: ImageBounds): Promise<string>;
  /** Writes an upright JPEG without metadata. Rejects when `uri` is not a decodable image. */
  convertToJpeg(uri: string, bounds: ImageBounds): Promise<ImageFile>;
  /** Writes a JPEG that is turned by 90 degrees, and returns its URI. */
  rotateClockwise(uri: string): Promise<string>;
};
