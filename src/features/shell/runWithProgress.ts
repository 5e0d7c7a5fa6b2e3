import type { ProgressListener } from '../../domain/collections/batchProgress';

/** How long an operation may keep the JavaScript thread. A shorter operation shows no progress. */
const PROGRESS_INTERVAL_MS = 100;

class OperationCancelledError extends Error {}

type ProgressOptions = {
  signal: AbortSignal;
  /** Receives null at the end, if it has received a fraction. */
  showFraction(fraction: number | null): void;
};

/** Runs `operation` with a listener that yields to the event loop, and that rejects once `signal` is aborted. */
export async function runWithProgress<Result>(
  operation: (onProgress: ProgressListener) => Promise<Result>,
  { signal, showFraction }: ProgressOptions,
): Promise<Result> {
  let lastYieldMs = performance.now();
  let isShown = false;
  try {
    return await operation(async (fraction) => {
      if (performance.now() - lastYieldMs >= PROGRESS_INTERVAL_MS) {
        isShown = true;
        showFraction(fraction);
        await new Promise((resolve) => setTimeout(resolve));
        lastYieldMs = performance.now();
      }
      if (signal.aborted) throw new OperationCancelledError('signal was aborted');
    });
  } finally {
    if (isShown) showFraction(null);
  }
}

/** Rethrows `error`, unless it is the cancellation of `runWithProgress`. */
export function ignoreCancellation(error: unknown): void {
  if (!(error instanceof OperationCancelledError)) throw error;
}
