/** Receives the finished fraction of a task. It may yield to the event loop, and rejects to cancel the task. */
export type ProgressListener = (fraction: number) => Promise<void>;

const BATCH_SIZE = 50;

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
    if (results.length % BATCH_SIZE === 0) await onProgress?.(results.length / elements.length);
  }
  return results;
}
