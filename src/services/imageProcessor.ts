/** In pixels. An image is scaled down to fit, and never enlarged. */
export type ImageBounds = { maxWidth: number; maxHeight: number };

export type ImageProcessor = {
  /** Compresses a page from the document scanner. Returns `uri` itself when compression gains nothing. */
  compressScan(uri: string, bounds: ImageBounds): Promise<string>;
  /** Writes an upright JPEG without metadata to a new temporary file. Rejects when `uri` is not a decodable image. */
  convertToJpeg(uri: string, bounds: ImageBounds): Promise<string>;
};
