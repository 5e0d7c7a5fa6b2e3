import { type QueryClient, useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { formatDate } from '../../domain/dates/calendarDate';
import { formatCount, formatFileSize, joinCaption } from '../../domain/text/formatting';
import type { Services } from '../../services/services';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { ProgressCard } from '../../ui/ProgressBar';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import type { ProgressListener } from '../../workflows/backup/backupProgress';
import { LAST_BACKUP_SETTING, saveBackup, type SavedBackup } from '../../workflows/backup/saveBackup';
import { listHiddenBusinesses } from '../../workflows/businesses/businessAccess';
import { unlockAndRefetch } from '../lock/unlockAndRefetch';
import { SetAsideSection } from '../recovery/SetAsideSection';
import { useServices } from '../shell/servicesContext';
import { useSetting } from '../shell/useSetting';
import { useProgress } from './useProgress';

async function unlockAndSaveBackup(
  services: Services,
  queryClient: QueryClient,
  onProgress: ProgressListener,
): Promise<SavedBackup | null> {
  onProgress(0);
  const hiddenBusinesses = await listHiddenBusinesses(services.database, services.unlockedBusinessIds);
  return (await unlockAndRefetch(services, queryClient, hiddenBusinesses)) ? saveBackup(services, onProgress) : null;
}

export function BackupScreen(): ReactNode {
  const services = useServices();
  const queryClient = useQueryClient();
  const [lastBackup] = useSetting(LAST_BACKUP_SETTING);
  const [fraction, setFraction] = useProgress();
  const backupMutation = useMutation({
    mutationFn: () => unlockAndSaveBackup(services, queryClient, setFraction),
    onSuccess: (backup) => backup && services.haptics.playSuccess(),
    meta: { errorTitle: 'Couldn’t save the backup' },
  });

  return (
    <Screen
      title="Backup"
      footer={
        backupMutation.isPending ? (
          <ProgressCard label="Saving and checking. Keep the app open." fraction={fraction} />
        ) : (
          <Button variant="filled" label="Save a backup" symbol="folder" onPress={backupMutation.mutate} />
        )
      }
    >
      <Card accessible>
        <Text variant="secondary">Last backup</Text>
        <Text variant="title">
          {lastBackup ? formatDate(services.clock.getLocalDate(lastBackup.savedAt)) : 'None yet'}
        </Text>
        {lastBackup && (
          <Text variant="caption">{joinCaption(lastBackup.fileName, formatFileSize(lastBackup.sizeBytes))}</Text>
        )}
      </Card>
      {backupMutation.data && <Banner tone="income" message="Backup saved, read back and checked." />}
      {lastBackup && lastBackup.missingFileCount > 0 && (
        <Banner
          tone="warning"
          message={`This backup lacks ${formatCount(lastBackup.missingFileCount, 'receipt file')} that this iPhone didn’t have. If iCloud is still downloading, back up again afterwards.`}
        />
      )}
      <ListSection>
        <ListRow
          symbol="archivebox"
          title="Everything in one file"
          subtitle="Every record and receipt, with the Inbox and Recently Deleted."
        />
        <ListRow
          symbol="externaldrive"
          title="Keep it off this iPhone"
          subtitle="Choose iCloud Drive or a USB drive. Earlier backups are never replaced."
        />
        <ListRow
          symbol="lock.open"
          title="Keep it private"
          subtitle="Anyone with the file can read it, locked businesses included."
        />
      </ListSection>
      <SetAsideSection />
    </Screen>
  );
}
