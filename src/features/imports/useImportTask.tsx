import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import type { ProgressListener } from '../../domain/imports/batches';
import { ProgressCard } from '../../ui/ProgressBar';
import { useAbortController } from '../shell/useAbortController';

const PROGRESS_INTERVAL_MS = 100;

class TaskCancelledError extends Error {}

export type ImportTask = {
  runTask(operation: (onProgress: ProgressListener) => Promise<void>): void;
  isRunning: boolean;
  /** Shows progress and Cancel once the task has run for `PROGRESS_INTERVAL_MS`. */
  progressCard: ReactNode;
};

/** Runs work that can be long. Cancel, or leaving the screen, rejects `onProgress`, which rolls a transaction back. */
export function useImportTask(progressLabel: string, errorTitle: string): ImportTask {
  const [fraction, setFraction] = useState<number | null>(null);
  const { createSignal, abortOperation } = useAbortController();

  async function runOperation(operation: (onProgress: ProgressListener) => Promise<void>): Promise<void> {
    const signal = createSignal();
    let lastReportMs = performance.now();
    try {
      await operation(async (finishedFraction) => {
        if (performance.now() - lastReportMs >= PROGRESS_INTERVAL_MS) {
          setFraction(finishedFraction);
          await new Promise((resolve) => setTimeout(resolve));
          lastReportMs = performance.now();
        }
        if (signal.aborted) throw new TaskCancelledError();
      });
    } catch (error) {
      if (!(error instanceof TaskCancelledError)) throw error;
    } finally {
      setFraction(null);
    }
  }

  const { mutate, isPending } = useMutation({ mutationFn: runOperation, meta: { errorTitle } });
  return {
    runTask: mutate,
    isRunning: isPending,
    progressCard:
      fraction === null ? null : <ProgressCard label={progressLabel} fraction={fraction} onCancel={abortOperation} />,
  };
}
