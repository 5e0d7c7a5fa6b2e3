export type PauseReason = 'signedOut' | 'accountChanged' | 'unreachable' | 'quotaExceeded' | 'diskFull' | 'newerFormat';

export type SyncState = {
  /** The outcome of the last sync. 'transferring' means that files are still on their way to or from iCloud. */
  status: 'upToDate' | 'transferring' | PauseReason;
  /** When iCloud last confirmed every upload, with nothing left to download. */
  lastSuccessAt: number | null;
  /** The files that the last sync skipped because of a wrong hash or invalid content. */
  unreadableFileCount: number;
};

export const INITIAL_SYNC_STATE: SyncState = { status: 'transferring', lastSuccessAt: null, unreadableFileCount: 0 };

export const PAUSE_MESSAGES: Record<PauseReason, string> = {
  signedOut: 'Sign in to iCloud and turn on iCloud Drive in your iPhone’s Settings.',
  accountChanged: 'This iPhone is signed in to a different iCloud account.',
  unreachable: 'iCloud can’t be reached. Your changes are saved on this iPhone.',
  quotaExceeded: 'Your iCloud storage is full. Your changes are saved on this iPhone.',
  diskFull: 'This iPhone is out of storage. Free up some space.',
  newerFormat: 'Update the app to sync. Another device uses a newer version.',
};

export function isPaused(status: SyncState['status'] | 'off'): status is PauseReason {
  return Object.hasOwn(PAUSE_MESSAGES, status);
}
