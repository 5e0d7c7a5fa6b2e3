import { splitIntoBatches } from './splitIntoBatches';

/** Receives the finished fraction of a task. It may yield to the event loop, and rejects to cancel the task. */
export type ProgressListener = (fraction: number) => Promise<void>;

const MAP_BATCH_SIZE = 50;
const BULK_BATCH_SIZE = 1_000;

/** Returns the listener of a stage that spans `startFraction` to `endFraction` of the task of `onProgress`. */
export function scaleProgress(
  onProgress: ProgressListener | undefined,
  startFraction: number,
  endFraction: number,
): ProgressListener | undefined {
  return onProgress && ((fraction) => onProgress(startFraction + fraction * (endFraction - startFraction)));
}

/** Maps `elements` in order, and awaits `onProgress` between batches. */
export async function mapInBatches<Element, Result>(
  elements: readonly Element[],
  mapElement: (element: Element) => Result | Promise<Result>,
  onProgress?: ProgressListener,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const element of elements) {
    const result = mapElement(element);
    // Awaiting a plain value would cost a microtask per element.
    results.push(result instanceof Promise ? await result : result);
    if (results.length % MAP_BATCH_SIZE === 0) await onProgress?.(results.length / elements.length);
  }
  return results;
}

/** Passes `elements` to `processBatch` in order, and awaits `onProgress` after each batch. For microseconds per element. */
export async function forEachBatch<Element>(
  elements: Element[],
  processBatch: (batch: Element[]) => void | Promise<void>,
  onProgress?: ProgressListener,
): Promise<void> {
  const batches = splitIntoBatches(elements, BULK_BATCH_SIZE);
  for (const [index, batch] of batches.entries()) {
    await processBatch(batch);
    await onProgress?.((index + 1) / batches.length);
  }
}

/** Concatenates the results of `loadBatch`, such as a query by ids, and awaits `onProgress` after each batch. */
export async function loadInBatches<Key, Result>(
  keys: Key[],
  loadBatch: (batch: Key[]) => Promise<Result[]>,
  onProgress?: ProgressListener,
): Promise<Result[]> {
  const results: Result[] = [];
  await forEachBatch(keys, async (batch) => void results.push(...(await loadBatch(batch))), onProgress);
  return results;
}
