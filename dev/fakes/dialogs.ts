import { createEmitter } from '../../src/domain/listeners/emitter';
import type { DialogOptions, Dialogs } from '../../src/services/dialogs';

type OpenDialog = DialogOptions<unknown> & { pressButton(label: string): void };

export type FakeDialogs = Dialogs & {
  getOpenDialog(): OpenDialog | undefined;
  addListener(listener: () => void): () => void;
};

/** Queues dialogs for `DialogHost` to draw, or for a test without screens to answer. */
export function createFakeDialogs(): FakeDialogs {
  const { addListener, emit } = createEmitter();
  const queue: OpenDialog[] = [];

  function showDialog<Value>(options: DialogOptions<Value>): Promise<Value | null> {
    return new Promise((resolve) => {
      function pressButton(label: string): void {
        queue.shift();
        emit();
        resolve(options.actions?.find((action) => action.label === label)?.value ?? null);
      }
      queue.push({ ...options, pressButton });
      emit();
    });
  }

  function dismissAll(): void {
    while (queue[0]) queue[0].pressButton(queue[0].cancelLabel);
  }

  return { showAlert: showDialog, showActionSheet: showDialog, dismissAll, getOpenDialog: () => queue[0], addListener };
}
