import type { ReactNode } from 'react';
import type { BusinessName } from '../../domain/businesses/business';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { joinBusinessNames } from '../../workflows/businesses/businessAccess';
import { useUnlockMutation } from './queries';
import { useAutomaticPrompt } from './useAutomaticPrompt';

export function describeLock(businesses: BusinessName[]): string {
  return `${joinBusinessNames(businesses)} ${businesses.length === 1 ? 'is' : 'are'} locked`;
}

/** Stands in for the content of locked `businesses`. It prompts by itself when it comes into view, until a cancel. */
export function LockGate({ businesses }: { businesses: BusinessName[] }): ReactNode {
  const { mutate: unlock, mutateAsync: unlockAsync, isPending } = useUnlockMutation();
  useAutomaticPrompt(() => unlockAsync(businesses));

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
