import { useIsFocused, useRoute } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import type { BusinessName } from '../../domain/businesses/business';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { joinBusinessNames } from '../../workflows/businesses/businessAccess';
import { useAppStatus } from '../shell/useAppStatus';
import { useUnlockMutation } from './queries';

/**
 * The screens whose prompt is open or was cancelled. A gate cannot hold this itself, because each refetch remounts it and
 * a screen can have several.
 */
const promptedRoutes = new WeakSet<object>();

export function describeLock(businesses: BusinessName[]): string {
  return `${joinBusinessNames(businesses)} ${businesses.length === 1 ? 'is' : 'are'} locked`;
}

/** Stands in for the content of locked `businesses`. It prompts by itself when it comes into view, until a cancel. */
export function LockGate({ businesses }: { businesses: BusinessName[] }): ReactNode {
  const { mutate: unlock, mutateAsync: unlockAsync, isPending } = useUnlockMutation();
  const route = useRoute();
  const isFocused = useIsFocused();
  const isInView = useAppStatus() === 'active' && isFocused;
  useEffect(() => {
    if (!isInView || promptedRoutes.has(route)) return;
    promptedRoutes.add(route);
    // The mutation shows its own alert for a failure.
    unlockAsync(businesses).then(
      (isUnlocked) => isUnlocked && promptedRoutes.delete(route),
      () => undefined,
    );
  }, [isInView, route, businesses, unlockAsync]);

  return (
    <EmptyState
      symbol="lock"
      title={describeLock(businesses)}
      message="Use Face ID or your passcode to see its records."
    >
      <Button variant="filled" symbol="faceid" label="Unlock" isBusy={isPending} onPress={() => unlock(businesses)} />
    </EmptyState>
  );
}
