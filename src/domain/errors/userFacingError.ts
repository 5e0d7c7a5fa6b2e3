/** An expected failure. Its `message` is shown on screen unchanged, so it is written in the owner's words. */
export class UserFacingError extends Error {
  override name = 'UserFacingError';
}

/** A system permission is off. The alert for this error offers to open Settings. */
export class PermissionDeniedError extends UserFacingError {
  override name = 'PermissionDeniedError';
}

// POSIX, SQLite and Foundation each report a full disk in their own words, and no common code reaches JavaScript.
const DISK_FULL_PATTERN = /ENOSPC|no space left|disk is full|enough space|out of space/i;

export function isDiskFullError(error: unknown): boolean {
  return DISK_FULL_PATTERN.test(String(error));
}

export function describeError(error: unknown): string {
  if (error instanceof UserFacingError) return error.message;
  if (isDiskFullError(error)) {
    return 'Your iPhone is out of storage. Nothing was lost. Free up some space, then try again.';
  }
  return 'Something went wrong, but nothing was lost. Please try again.';
}
