import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useIsFocused, useRoute } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useAppStatus } from '../shell/useAppStatus';

/**
 * The screens whose prompt is open or was cancelled. A gate cannot hold this state, because each refetch remounts it and
 * a screen can have several gates.
 */
const promptedRouteKeysByClient = new WeakMap<QueryClient, Set<string>>();

/** Calls `requestUnlock` when the screen comes into view. After a cancel or a failure, that screen does not prompt again. */
export function useAutomaticPrompt(requestUnlock: () => Promise<boolean>): void {
  const queryClient = useQueryClient();
  const routeKey = useRoute().key;
  const isFocused = useIsFocused();
  const isInView = useAppStatus() === 'active' && isFocused;

  const promptOnce = useEffectEvent(async () => {
    const promptedRouteKeys = promptedRouteKeysByClient.get(queryClient) ?? new Set();
    if (promptedRouteKeys.has(routeKey)) return;
    promptedRouteKeysByClient.set(queryClient, promptedRouteKeys.add(routeKey));
    // `QueryProvider` shows the alert for a failure.
    const isUnlocked = await requestUnlock().catch(() => false);
    if (isUnlocked) promptedRouteKeys.delete(routeKey);
  });
  useEffect(() => {
    if (isInView) void promptOnce();
  }, [isInView]);
}
