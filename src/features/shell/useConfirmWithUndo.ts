import { useQueryClient } from '@tanstack/react-query';
import { useShowToast } from '../../ui/Toast';
import { type UndoableResult, undoChanges } from '../../workflows/records/undoChanges';
import { ignoreCancellation, runWithProgress } from './runWithProgress';
import { useServices } from './servicesContext';
import { showErrorAlert } from './showErrorAlert';

/** Returns a function that confirms a finished action with a haptic and a toast that offers Undo. */
export function useConfirmWithUndo(): (result: UndoableResult) => void {
  const services = useServices();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  return ({ message, changes }) => {
    function runUndo(): void {
      const controller = new AbortController();
      const onCancel = (): void => controller.abort();
      runWithProgress((onProgress) => undoChanges(services, changes, onProgress), {
        signal: controller.signal,
        showFraction: (fraction) =>
          showToast(fraction === null ? null : { message: 'Undoing', progress: { fraction, onCancel } }),
      })
        .catch(ignoreCancellation)
        .catch((error: unknown) => showErrorAlert(services, queryClient, 'Couldn’t undo', error));
    }
    services.haptics.playSuccess();
    showToast({ message, action: changes.length > 0 ? { label: 'Undo', onPress: runUndo } : undefined });
  };
}
