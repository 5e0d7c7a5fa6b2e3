import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ProgressCard } from '../../ui/ProgressBar';
import { Screen } from '../../ui/Screen';
import { pickBackup } from '../../workflows/backup/openBackup';
import { useServices } from '../shell/servicesContext';
import { OpenedBackupScreen } from './OpenedBackupScreen';
import { useProgress } from './useProgress';

export function RestoreScreen(): ReactNode {
  const services = useServices();
  const [fraction, setFraction] = useProgress();
  const pickMutation = useMutation({
    mutationFn: () => pickBackup(services, setFraction),
    onSettled: () => setFraction(0),
    meta: { errorTitle: 'Couldn’t open this backup' },
  });
  if (pickMutation.data) return <OpenedBackupScreen backup={pickMutation.data} />;

  return (
    <Screen
      title="Restore"
      footer={
        pickMutation.isPending ? (
          <ProgressCard label="Checking the backup…" fraction={fraction} />
        ) : (
          <Button variant="filled" label="Choose a backup" symbol="folder" onPress={pickMutation.mutate} />
        )
      }
    >
      <EmptyState
        symbol="clock.arrow.circlepath"
        title="Bring your records back"
        message="Choose a backup in Files. You’ll see what it holds before anything changes."
      />
    </Screen>
  );
}
