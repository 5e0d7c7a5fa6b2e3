/** A recording stops by itself at this length. */
export const MAX_MEMO_DURATION_MS = 10 * 60_000;

/** "1:05" */
export function formatMemoDuration(durationMs: number): string {
  const totalSeconds = Math.floor(durationMs / 1_000);
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}
