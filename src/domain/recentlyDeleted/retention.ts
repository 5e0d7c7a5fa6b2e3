import { MS_PER_DAY } from '../dates/calendarDate';

export const RETENTION_DAYS = 30;

/** Returns the latest `deletedAt` that has expired at `nowMs`. */
export function getExpiryCutoffMs(nowMs: number): number {
  return nowMs - RETENTION_DAYS * MS_PER_DAY;
}

/** Rounds up, so that the result is 0 only for a record that the next launch purges. */
export function countRemainingDays(deletedAt: number, nowMs: number): number {
  const dayCount = Math.ceil((deletedAt - getExpiryCutoffMs(nowMs)) / MS_PER_DAY);
  return Math.min(Math.max(dayCount, 0), RETENTION_DAYS);
}
