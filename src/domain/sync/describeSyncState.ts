import { formatDate } from '../dates/calendarDate';
import type { Clock } from '../dates/clock';
import { formatCount } from '../text/formatting';
import { isPaused, type SyncState } from './syncState';

const MS_PER_MINUTE = 60_000;

/** `state` is null while sync is off. */
export function describeSyncStatus(state: SyncState | null): string {
  if (state === null) return 'Off';
  if (isPaused(state.status)) return 'Paused';
  if (state.status === 'transferring') return 'Syncing…';
  return state.unreadableFileCount > 0 ? 'Partly synced' : 'Up to date';
}

/** "just now", "5 minutes ago", "3 hours ago" or "Mar 3, 2026". */
export function formatRelativeTime(clock: Clock, epochMs: number): string {
  const minuteCount = Math.trunc((clock.getNowMs() - epochMs) / MS_PER_MINUTE);
  if (minuteCount < 0 || minuteCount >= 24 * 60) return formatDate(clock.getLocalDate(epochMs));
  if (minuteCount === 0) return 'just now';
  return `${minuteCount < 60 ? formatCount(minuteCount, 'minute') : formatCount(Math.floor(minuteCount / 60), 'hour')} ago`;
}
