import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import type { ProgressListener } from '../../domain/collections/batchProgress';
import { ProgressCard } from '../../ui/ProgressBar';
import { ignoreCancellation, runWithProgress } from '../shell/runWithProgress';
import { useAbortController } from '../shell/useAbortController';

export type ImportTask = {
  runTask(operation: (onProgress: ProgressListener) => Promise<void>): void;
  isRunning: boolean;
  /** Shows progress and Cancel while a long task runs. */
  progressCard: ReactNode;
};

/** Runs work that can be long. Cancel, or leaving the screen, rejects `onProgress`, which rolls a transaction back. */
export function useImportTask(progressLabel: string, errorTitle: string): ImportTask {
  const [fraction, setFraction] = useState<number | null>(null);
  const { createSignal, abortOperation } = useAbortController();

  function runOperation(operation: (onProgress: ProgressListener) => Promise<void>): Promise<void> {
    return runWithProgress(operation, { signal: createSignal(), showFraction: setFraction }).catch(ignoreCancellation);
  }

  const { mutate, isPending } = useMutation({ mutationFn: runOperation, meta: { errorTitle } });
  return {
    runTask: mutate,
    isRunning: isPending,
    progressCard:
      fraction === null ? null : <ProgressCard label={progressLabel} fraction={fraction} onCancel={abortOperation} />,
  };
}
