import { useEffect, useRef } from 'react';

type AbortControls = {
  /** Aborts the previous signal and returns a new one. */
  createSignal(): AbortSignal;
  abortOperation(): void;
};

/** Controls one cancellable operation at a time, and aborts it on unmount. */
export function useAbortController(): AbortControls {
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);
  return {
    createSignal() {
      controller.current?.abort();
      controller.current = new AbortController();
      return controller.current.signal;
    },
    abortOperation: () => controller.current?.abort(),
  };
}
