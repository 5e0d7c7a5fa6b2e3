export type ExportProgress = { label: string; fraction: number };

export type ExportOptions = {
  signal?: AbortSignal;
  /** Awaited, so that a screen can paint before a step that blocks the thread. */
  onProgress?(progress: ExportProgress): void | Promise<void>;
};

/** Announces the next step, and throws if the export has been cancelled. */
export async function beginStep({ signal, onProgress }: ExportOptions, label: string, fraction: number): Promise<void> {
  await onProgress?.({ label, fraction });
  signal?.throwIfAborted();
}
