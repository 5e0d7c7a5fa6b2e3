import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { formatCount } from '../../domain/text/formatting';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ProgressCard } from '../../ui/ProgressBar';
import { Screen } from '../../ui/Screen';
import { closeBackup, type OpenedBackup } from '../../workflows/backup/openBackup';
import { restoreBackup } from '../../workflows/backup/restoreBackup';
import { summarizeBackup, unlockBackupBusinesses } from '../../workflows/backup/summarizeBackup';
import { describeLock } from '../lock/LockGate';
import { QueryView } from '../shell/QueryView';
import { useServices } from '../shell/servicesContext';
import { BackupContentsSection, DeletedSinceSection } from './BackupSummarySections';
import { useProgress } from './useProgress';

function RestoredScreen({ changedCount }: { changedCount: number }): ReactNode {
  return (
    <Screen title="Restore" footer={<Button variant="filled" label="Done" onPress={() => router.dismissTo('/')} />}>
      <EmptyState
        symbol="checkmark.circle"
        title={changedCount > 0 ? 'Backup restored' : 'Already up to date'}
        message={
          changedCount > 0
            ? `Added or updated ${formatCount(changedCount, 'record')}.`
            : 'No record on this iPhone had to change.'
        }
      />
    </Screen>
  );
}

/** Shows what `backup` holds and restores it. It closes `backup` on unmount, once a running restore has ended. */
export function OpenedBackupScreen({ backup }: { backup: OpenedBackup }): ReactNode {
  const services = useServices();
  const queryClient = useQueryClient();
  const [fraction, setFraction] = useProgress();
  const [includesDeleted, setIncludesDeleted] = useState(false);
  const lastRestore = useRef<Promise<number>>(null);
  useEffect(
    () => () => void Promise.allSettled([lastRestore.current]).then(() => closeBackup(services, backup)),
    [services, backup],
  );

  const unlockMutation = useMutation({
    mutationFn: () => unlockBackupBusinesses(services, backup),
    onSuccess: () => queryClient.invalidateQueries(),
    meta: { errorTitle: 'Couldn’t unlock' },
  });
  const restoreMutation = useMutation({
    mutationFn() {
      lastRestore.current = restoreBackup(services, backup, { includesDeleted, onProgress: setFraction });
      return lastRestore.current;
    },
    onSuccess: () => services.haptics.playSuccess(),
    // The restore locks the businesses again, which writes nothing to the database.
    onSettled: () => queryClient.invalidateQueries(),
    meta: { errorTitle: 'The restore didn’t finish' },
  });
  const summaryQuery = useQuery({
    queryKey: ['backupSummary', backup.directoryUri],
    queryFn: () => summarizeBackup(services, backup),
    // Each merged batch would otherwise count the whole backup again.
    enabled: !restoreMutation.isPending,
  });

  if (restoreMutation.isSuccess) return <RestoredScreen changedCount={restoreMutation.data} />;
  if (restoreMutation.isPending) {
    return (
      <Screen title="Restore" footer={<ProgressCard label="Restoring…" fraction={fraction} />}>
        <EmptyState
          symbol="clock.arrow.circlepath"
          title="Keep the app open"
          message="If the restore is interrupted, run it again."
        />
      </Screen>
    );
  }

  return (
    <Screen
      title="Restore"
      footer={<Button variant="filled" label="Restore this backup" onPress={restoreMutation.mutate} />}
    >
      <QueryView query={summaryQuery}>
        {(summary) => (
          <>
            <BackupContentsSection createdAt={backup.manifest.createdAt} summary={summary} />
            {summary.hiddenBusinesses.length > 0 && (
              <Banner
                symbol="lock"
                message={`${describeLock(summary.hiddenBusinesses)}. Locked records are restored too, but aren’t counted or listed here.`}
                action={{ label: 'Unlock', onPress: unlockMutation.mutate }}
              />
            )}
            <DeletedSinceSection summary={summary} isIncluded={includesDeleted} onChange={setIncludesDeleted} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
