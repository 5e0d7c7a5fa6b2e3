import { Duration } from 'luxon';

/** "4:05", or "1:04:05" from one hour. */
export function formatElapsedTime(seconds: number): string {
  return Duration.fromObject({ seconds }, { locale: 'en-US' }).toFormat(seconds < 3600 ? 'm:ss' : 'h:mm:ss');
}

/** "25 min" or "2 hr 5 min". The minimum is "1 min". */
export function formatDuration(seconds: number): string {
  const totalMinutes = Math.max(1, Math.round(seconds / 60));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [hours > 0 && `${hours} hr`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
}
