import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { groupBy } from '../../domain/collections/groupBy';
import { FILE_PROBLEMS, type ProblemFile } from '../../domain/export/packageContent';
import { formatCount } from '../../domain/text/formatting';
import type { Dialogs } from '../../services/dialogs';
import type { ExportProgress } from '../../workflows/export/exportProgress';
import { type ExportRequest, type ExportResult, exportYear } from '../../workflows/export/exportYear';
import { useServices } from '../shell/servicesContext';
import { useAbortController } from '../shell/useAbortController';

export type ExportController = {
  /** Null unless an export is running. */
  progress: ExportProgress | null;
  /** The last export that was built. */
  outcome: { request: ExportRequest; result: ExportResult } | null;
  startExport(request: ExportRequest): void;
  cancelExport(): void;
};

/** An alert stays in view after a relock, so it gives counts and leaves the names to the screen. */
async function confirmProblems(dialogs: Dialogs, problemFiles: ProblemFile[]): Promise<boolean> {
  const lines = [...groupBy(problemFiles, (file) => file.problem)].map(
    ([problem, files]) => `${FILE_PROBLEMS[problem]}: ${formatCount(files.length, 'file')}.`,
  );
  const shouldSend = await dialogs.showAlert({
    title: 'Some receipts aren’t ready',
    message: [...lines, 'The package names each one for your accountant.'].join('\n'),
    actions: [{ label: 'Send anyway', value: true }],
    cancelLabel: 'See which',
  });
  return shouldSend === true;
}

/** Runs one export at a time, and cancels it when the screen closes. */
export function useExport(): ExportController {
  const services = useServices();
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  const { createSignal, abortOperation } = useAbortController();

  function showProgress(currentProgress: ExportProgress): Promise<void> {
    setProgress(currentProgress);
    // Yielding lets React render and lets a tap on Cancel arrive.
    return new Promise((resolve) => setTimeout(resolve, 0));
  }

  const {
    mutate,
    data: result,
    variables: request,
  } = useMutation({
    mutationFn(exportRequest: ExportRequest) {
      setProgress({ label: 'Starting', fraction: 0 });
      return exportYear(services, exportRequest, {
        signal: createSignal(),
        onProgress: showProgress,
        confirmProblems: (problemFiles) => confirmProblems(services.dialogs, problemFiles),
      });
    },
    onSettled: () => setProgress(null),
    meta: { errorTitle: 'Couldn’t export' },
  });
  return {
    progress,
    outcome: result && request ? { request, result } : null,
    startExport: mutate,
    cancelExport: abortOperation,
  };
}
