import { readSetting, writeSetting } from '../../database/settingRepository';
import { readSyncState, resetSyncProgress } from '../../database/shardRepository';
import { runExclusively } from '../../domain/concurrency/runExclusively';
import { UserFacingError } from '../../domain/errors/userFacingError';
import { ATTACHMENT_NAME_PREFIX, SHARD_NAME_PREFIX } from '../../domain/sync/containerPaths';
import { isPaused, PAUSE_MESSAGES, type SyncState } from '../../domain/sync/syncState';
import type { Services } from '../../services/services';
import { runSync } from './runSync';
import type { SyncServices } from './syncPass';
import { SYNC_ACCOUNT_SETTING, SYNC_ENABLED_SETTING } from './syncSetting';

/** Returns null while sync is off. */
export async function loadSyncState({ database }: Pick<Services, 'database'>): Promise<SyncState | null> {
  return (await readSetting(database, SYNC_ENABLED_SETTING)) ? readSyncState(database) : null;
}

/** The scheduler then starts the first sync. */
export function enableSync({ database }: Pick<Services, 'database'>): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await writeSetting(transaction, SYNC_ENABLED_SETTING, true);
    await resetSyncProgress(transaction);
  });
}

/** Keeps the records on this phone and the copy in iCloud. */
export function disableSync({ database }: Pick<Services, 'database'>): Promise<void> {
  return writeSetting(database, SYNC_ENABLED_SETTING, false);
}

/** Permits uploading this phone's records to the iCloud account that is signed in now. */
export async function approveCurrentAccount({ cloudContainer, database }: SyncServices): Promise<void> {
  const accountToken = await cloudContainer.getAccountToken();
  if (accountToken === null) throw new UserFacingError(PAUSE_MESSAGES.signedOut);
  await database.transaction().execute(async (transaction) => {
    await writeSetting(transaction, SYNC_ACCOUNT_SETTING, accountToken);
    await resetSyncProgress(transaction);
  });
}

/**
 * Deletes every file in the container, then turns sync off. Throws a `UserFacingError`, with nothing deleted, unless a
 * last sync shows that this phone has everything that the container holds.
 */
export async function disableSyncAndRemoveCopy(services: SyncServices): Promise<void> {
  const { cloudContainer, database } = services;
  const { status, report } = await runSync(services);
  if (isPaused(status) && (report === null || report.hasNewerFormat)) throw new UserFacingError(PAUSE_MESSAGES[status]);
  if (report === null || report.pendingDownloadCount + report.unreadableFileCount > 0) {
    throw new UserFacingError('iCloud has files that aren’t on this iPhone yet. Let sync finish, then try again.');
  }
  await runExclusively(database, async () => {
    for (const { path } of await cloudContainer.listFiles([SHARD_NAME_PREFIX, ATTACHMENT_NAME_PREFIX])) {
      await cloudContainer.deleteFile(path);
    }
    await disableSync(services);
  });
}
