import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { pickReceiptPhoto, scanReceipt } from '../../workflows/capture/captureReceipt';
import { useServices } from '../shell/servicesContext';

const CAPTURE_WORKFLOWS = { camera: scanReceipt, photos: pickReceiptPhoto };
type CaptureSource = keyof typeof CAPTURE_WORKFLOWS;

/** Captures a receipt from a source, and calls `onCapture` once it is stored in the Inbox. */
export function useCaptureMutation(
  onCapture: (captureId: string) => void,
): UseMutationResult<string | null, Error, CaptureSource> {
  const services = useServices();
  return useMutation({
    mutationFn: (source: CaptureSource) => CAPTURE_WORKFLOWS[source](services),
    onSuccess(captureId) {
      if (captureId !== null) onCapture(captureId);
    },
    meta: { errorTitle: 'Couldn’t add this receipt' },
  });
}
