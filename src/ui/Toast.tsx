import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { AccessibilityInfo, View, type ViewProps } from 'react-native';
import { Banner, type ButtonAction } from './Banner';
import { ProgressCard } from './ProgressBar';

type Toast = {
  message: string;
  action?: ButtonAction;
  /** Shows a progress bar, which stays until the toast is replaced. */
  progress?: { fraction: number; onCancel(): void };
};
type ShowToast = (toast: Toast | null) => void;

const TOAST_DURATION_MS = 8_000;

const ToastContext = createContext<Toast | null>(null);
const ShowToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  useEffect(() => {
    if (toast === null || toast.progress) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </ShowToastContext>
  );
}

/** Returns a function that replaces the current toast, or hides it when given null. */
export function useShowToast(): ShowToast {
  const showToast = use(ShowToastContext);
  if (showToast === null) throw new Error('useShowToast needs a ToastProvider above this component');
  return showToast;
}

/** The focused screen renders this, because a native sheet would cover a toast at the root. */
export function ToastOutlet({ style }: Pick<ViewProps, 'style'>): ReactNode {
  const toast = use(ToastContext);
  const showToast = useShowToast();
  if (toast === null) return null;
  const { message, action, progress } = toast;

  function runAction(): void {
    showToast(null);
    action?.onPress();
  }
  return (
    <View style={style}>
      {progress ? (
        <ProgressCard label={message} {...progress} />
      ) : (
        <Banner tone="income" message={message} action={action && { label: action.label, onPress: runAction }} />
      )}
    </View>
  );
}
