import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { formatDate } from '../../domain/dates/calendarDate';
import { describeSyncStatus, formatRelativeTime } from '../../domain/sync/describeSyncState';
import { joinCaption } from '../../domain/text/formatting';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { LAST_BACKUP_SETTING } from '../../workflows/backup/saveBackup';
import { useServices } from '../shell/servicesContext';
import { useSetting } from '../shell/useSetting';
import { useSyncStateQuery } from '../sync/queries';

/** The rows of Settings that lead to sync, backup and restore. */
export function BackupAndSyncSection(): ReactNode {
  const { clock } = useServices();
  const syncState = useSyncStateQuery().data ?? null;
  const lastSuccessAt = syncState?.lastSuccessAt ?? null;
  const [lastBackup] = useSetting(LAST_BACKUP_SETTING);
  return (
    <ListSection title="Backup and sync">
      <ListRow
        symbol="icloud"
        title="iCloud sync"
        subtitle={joinCaption(
          describeSyncStatus(syncState),
          lastSuccessAt !== null && `Last synced ${formatRelativeTime(clock, lastSuccessAt)}`,
        )}
        hasChevron
        onPress={() => router.push('/sync')}
      />
      <ListRow
        symbol="externaldrive"
        title="Save a backup"
        subtitle={lastBackup ? `Last backup ${formatDate(clock.getLocalDate(lastBackup.savedAt))}` : 'No backup yet'}
        hasChevron
        onPress={() => router.push('/backup')}
      />
      <ListRow
        symbol="clock.arrow.circlepath"
        title="Restore from a backup"
        hasChevron
        onPress={() => router.push('/restore')}
      />
    </ListSection>
  );
}
