import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useRef } from 'react';
import type { BusinessName } from '../../domain/businesses/business';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { joinBusinessNames } from '../../workflows/businesses/businessAccess';
import { useAppStatus } from '../shell/useAppStatus';
import { useUnlockMutation } from './queries';

export function describeLock(businesses: BusinessName[]): string {
  return `${joinBusinessNames(businesses)} ${businesses.length === 1 ? 'is' : 'are'} locked`;
}

/** Stands in for the content of locked `businesses`. It prompts by itself once, when it first comes into view. */
export function LockGate({ businesses }: { businesses: BusinessName[] }): ReactNode {
  const { mutate: unlock, isPending } = useUnlockMutation();
  const isFocused = useIsFocused();
  const isInView = useAppStatus() === 'active' && isFocused;
  const hasPrompted = useRef(false);
  useEffect(() => {
    if (!isInView || hasPrompted.current) return;
    hasPrompted.current = true;
    unlock(businesses);
  }, [isInView, businesses, unlock]);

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
