/** Returns the `code` that a native module put on `error`. */
export function getErrorCode(error: unknown): string | null {
  return typeof error === 'object' && error !== null && 'code' in error ? String(error.code) : null;
}
