/** The database was written by a later version of the app. */
export class NewerSchemaError extends Error {
  override name = 'NewerSchemaError';
}

// The messages of SQLITE_CORRUPT and SQLITE_NOTADB. No result code reaches JavaScript.
const CORRUPTION_PATTERN = /database disk image is malformed|malformed database schema|file is not a database/;

export function isCorruptionError(error: unknown): boolean {
  return CORRUPTION_PATTERN.test(String(error));
}
