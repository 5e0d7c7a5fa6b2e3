import { useEffect } from 'react';
import type { FieldValues, UseFormSubscribe } from 'react-hook-form';
import { useServices } from '../shell/servicesContext';

/**
 * While `isShown`, calls `dismissWarning` when a value of `form` or the app's status changes. The warning can name a
 * record of another business, so it must be gone before that business locks again.
 */
export function useDismissWarning<Values extends FieldValues>(
  form: { subscribe: UseFormSubscribe<Values> },
  isShown: boolean,
  dismissWarning: () => void,
): void {
  const { appState } = useServices();
  useEffect(() => {
    if (!isShown) return;
    const removeListeners = [
      form.subscribe({ formState: { values: true }, callback: dismissWarning }),
      appState.addListener(dismissWarning),
    ];
    return () => removeListeners.forEach((removeListener) => removeListener());
  }, [appState, dismissWarning, form, isShown]);
}
