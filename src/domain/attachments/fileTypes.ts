/** The largest file that can be added. */
export const MAX_FILE_SIZE_BYTES = 100_000_000;

const EXTENSIONS_BY_FILE_TYPE = {
  statement: ['csv', 'tsv', 'ofx', 'qfx', 'qbo'],
  pdf: ['pdf'],
  image: ['jpg', 'jpeg', 'png', 'heic', 'heif', 'gif', 'tif', 'tiff', 'webp', 'bmp'],
  audio: ['m4a', 'mp3', 'wav', 'aac', 'caf'],
};
type FileType = keyof typeof EXTENSIONS_BY_FILE_TYPE;

const EXTENSION_PATTERN = /\.([a-z0-9]{1,10})$/i;

/** Returns the lowercase extension without its period, or null when `fileName` has none that is safe in a path. */
export function getFileExtension(fileName: string): string | null {
  return EXTENSION_PATTERN.exec(fileName)?.[1]?.toLowerCase() ?? null;
}

export function removeFileExtension(fileName: string): string {
  return fileName.replace(EXTENSION_PATTERN, '');
}

/** Returns the type that the extension of `fileName` claims. The content can differ. */
export function getDeclaredFileType(fileName: string): FileType | null {
  const extension = getFileExtension(fileName) ?? '';
  const fileTypes = Object.keys(EXTENSIONS_BY_FILE_TYPE) as FileType[];
  return fileTypes.find((fileType) => EXTENSIONS_BY_FILE_TYPE[fileType].includes(extension)) ?? null;
}
