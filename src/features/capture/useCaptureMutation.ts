import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import type { Dialogs } from '../../services/dialogs';
import { scanReceipts } from '../../workflows/capture/captureReceipt';
import type { ImportProgress, ImportResult } from '../../workflows/capture/importFiles';
import { importPickedFiles, importPickedPhotos } from '../../workflows/capture/pickFiles';
import { useServices } from '../shell/servicesContext';
import { useFinishImport } from './useFinishImport';

export type CaptureSource = 'camera' | 'photos' | 'files';

export type CaptureMutation = {
  /** Does nothing while `isPending`. */
  mutate(source: CaptureSource): void;
  isPending: boolean;
  /** Set while several files are being stored. */
  progress: ImportProgress | null;
  /** Skips the files that are not stored yet. A scan has none, because its pages exist nowhere else. */
  cancelImport?(): void;
};

// An alert has a window of its own. An action sheet could fail to appear while the camera is still closing.
async function askToSeparatePages(dialogs: Dialogs, pageCount: number): Promise<boolean> {
  const shouldSeparate = await dialogs.showAlert({
    title: `You scanned ${pageCount} pages`,
    message: 'Are they one receipt, or is each page its own?',
    actions: [{ label: `${pageCount} separate receipts`, value: true }],
    cancelLabel: 'One receipt',
  });
  return shouldSeparate ?? false;
}

/**
 * Captures receipts from a source into the Inbox. A single capture goes to `onCapture`, and several open the Inbox.
 * With `isForOneItem`, every capture goes to `onCapture`.
 */
export function useCaptureMutation(
  onCapture: (captureId: string) => void,
  { isForOneItem = false }: { isForOneItem?: boolean } = {},
): CaptureMutation {
  const services = useServices();
  const finishImport = useFinishImport();
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const abortController = useRef<AbortController>(null);

  function captureFromSource(source: CaptureSource): Promise<ImportResult> {
    if (source === 'camera') {
      return scanReceipts(services, {
        onProgress: setProgress,
        shouldSeparatePages: async (pageCount) => !isForOneItem && askToSeparatePages(services.dialogs, pageCount),
      });
    }
    abortController.current = new AbortController();
    const options = {
      signal: abortController.current.signal,
      onProgress: setProgress,
      shouldStoreStatements: isForOneItem,
    };
    return source === 'photos' ? importPickedPhotos(services, options) : importPickedFiles(services, options);
  }

  const {
    mutate,
    isPending,
    variables: source,
  } = useMutation({
    mutationFn: captureFromSource,
    onSuccess(result) {
      const fileCount = result.captureIds.length + result.statements.length;
      if (isForOneItem || fileCount === 1) result.captureIds.forEach((captureId) => onCapture(captureId));
      else if (fileCount > 1) router.navigate('/inbox');
      finishImport(result);
    },
    onSettled: () => setProgress(null),
    meta: { errorTitle: 'Couldn’t add this receipt' },
  });

  return {
    mutate(newSource) {
      if (!isPending) mutate(newSource);
    },
    isPending,
    progress: progress !== null && progress.totalCount > 1 ? progress : null,
    cancelImport: source === 'camera' ? undefined : () => abortController.current?.abort(),
  };
}
