import { type MutationCacheNotifyEvent, type QueryCacheNotifyEvent, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { isCorruptionError } from '../../domain/errors/databaseErrors';
import { useServices } from '../shell/servicesContext';

/**
 * SQLite notices a corrupt page only when a statement reads it, which can be long after launch. The other records may
 * still be readable, so this asks, once per mount, before it calls `onRecover`.
 */
export function CorruptionAlert({ onRecover }: { onRecover(error: Error): void }): null {
  const { dialogs } = useServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    let hasAsked = false;
    async function handleEvent(event: QueryCacheNotifyEvent | MutationCacheNotifyEvent): Promise<void> {
      if (event.type !== 'updated' || event.action.type !== 'error') return;
      const { error } = event.action;
      if (hasAsked || !isCorruptionError(error)) return;
      hasAsked = true;
      const isConfirmed = await dialogs.showAlert({
        title: 'Some records can’t be read',
        message: 'Their file is damaged. Don’t delete the app: you can share the file or restore a backup.',
        actions: [{ label: 'See options', value: true }],
        cancelLabel: 'Not now',
      });
      if (isConfirmed) onRecover(error);
    }
    const removeListeners = [
      queryClient.getQueryCache().subscribe(handleEvent),
      queryClient.getMutationCache().subscribe(handleEvent),
    ];
    return () => removeListeners.forEach((removeListener) => removeListener());
  }, [dialogs, onRecover, queryClient]);
  return null;
}
