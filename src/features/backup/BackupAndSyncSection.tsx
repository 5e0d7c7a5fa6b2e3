import type { ReactNode } from 'react';
import { formatDate } from '../../domain/dates/calendarDate';
import { describeSyncStatus, formatRelativeTime } from '../../domain/sync/describeSyncState';
import { joinCaption } from '../../domain/text/formatting';
import { LinkRow } from '../../ui/LinkRow';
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
      <LinkRow
        symbol="icloud"
        title="iCloud sync"
        subtitle={joinCaption(
          describeSyncStatus(syncState),
          lastSuccessAt !== null && `Last synced ${formatRelativeTime(clock, lastSuccessAt)}`,
        )}
        href="/sync"
      />
      <LinkRow
        symbol="externaldrive"
        title="Save a backup"
        subtitle={lastBackup ? `Last backup ${formatDate(clock.getLocalDate(lastBackup.savedAt))}` : 'No backup yet'}
        href="/backup"
      />
      <LinkRow symbol="clock.arrow.circlepath" title="Restore a backup" href="/restore" />
    </ListSection>
  );
}
