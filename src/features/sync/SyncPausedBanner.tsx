import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { isPaused, PAUSE_MESSAGES } from '../../domain/sync/syncState';
import { Banner } from '../../ui/Banner';
import { useSyncStateQuery } from './queries';

/** Renders nothing unless sync is paused. */
export function SyncPausedBanner({ hasDetailsButton = true }: { hasDetailsButton?: boolean }): ReactNode {
  const status = useSyncStateQuery().data?.status ?? 'off';
  if (!isPaused(status)) return null;
  return (
    <Banner
      tone="warning"
      symbol="icloud.slash"
      message={`Sync paused. ${PAUSE_MESSAGES[status]}`}
      action={hasDetailsButton ? { label: 'Details', onPress: () => router.push('/sync') } : undefined}
    />
  );
}
