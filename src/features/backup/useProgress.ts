import { useState } from 'react';
import type { ProgressListener } from '../../workflows/backup/backupProgress';

/** Rounds to whole percent, so that an operation over thousands of files renders at most a hundred times. */
export function useProgress(): [number, ProgressListener] {
  const [percent, setPercent] = useState(0);
  return [percent / 100, (fraction) => setPercent(Math.round(100 * fraction))];
}
