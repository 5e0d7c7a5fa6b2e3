import { notifyManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useShowToast } from '../../ui/Toast';
import { useServices } from '../shell/servicesContext';
import { useHiddenBusinessesQuery } from './queries';

/**
 * Locks every business again when the app goes to the background, and drops what was on screen. Turning inactive is not
 * enough, because the Face ID prompt itself does that. Returns true until the screens have reloaded.
 */
export function useRelock(): boolean {
  const { appState, dialogs, unlockedBusinessIds } = useServices();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const [isReloading, setIsReloading] = useState(false);

  const dismissMessages = useEffectEvent(() => {
    dialogs.dismissAll();
    showToast(null);
  });

  const relockBusinesses = useEffectEvent(async () => {
    unlockedBusinessIds.clear();
    setIsReloading(true);
    // This precedes the reset, because a modal that unmounts beneath a share sheet dismisses only that sheet.
    dismissMessages();
    await queryClient.resetQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'setting' });
    // TanStack Query notifies its components later, through this scheduler.
    notifyManager.schedule(() => setIsReloading(false));
  });
  useEffect(
    () =>
      appState.addListener((status) => {
        if (status === 'background' && unlockedBusinessIds.size > 0) void relockBusinesses();
      }),
    [appState, unlockedBusinessIds],
  );

  // Sync can add a lock to a business. Its commit refetches the queries, but closes no dialog or toast.
  const hiddenBusinesses = useHiddenBusinessesQuery().data;
  const businessIdsWithLock = useRef<string[]>(null);
  useEffect(() => {
    if (hiddenBusinesses === undefined) return;
    const previousIds = businessIdsWithLock.current;
    const hiddenIds = hiddenBusinesses.map(({ id }) => id);
    businessIdsWithLock.current = [...hiddenIds, ...unlockedBusinessIds];
    if (previousIds && hiddenIds.some((id) => !previousIds.includes(id))) dismissMessages();
  }, [hiddenBusinesses, unlockedBusinessIds]);

  return isReloading;
}
