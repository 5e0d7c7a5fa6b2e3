import { readSetting, writeSetting } from '../../database/settingRepository';
import { readSyncState, writeSyncState } from '../../database/shardRepository';
import { runWriteTransaction } from '../../database/writeTransaction';
import { runExclusively } from '../../domain/concurrency/runExclusively';
import { isDiskFullError } from '../../domain/errors/userFacingError';
import { isNewerFormatPath, parseShardPath, SHARD_NAME_PREFIX } from '../../domain/sync/containerPaths';
import type { PauseReason, SyncState } from '../../domain/sync/syncState';
import { runInTemporaryDirectory } from '../files/storedFiles';
import { deleteRedundantShards } from './deleteRedundantShards';
import { exchangeAttachments } from './exchangeAttachments';
import { findConfirmedShardIndexes, mergeShardFiles, publishShards } from './exchangeShards';
import type { PassReport, SyncServices } from './syncPass';
import { SYNC_ACCOUNT_SETTING, SYNC_ENABLED_SETTING } from './syncSetting';

/** `report` is null if the pass did not run to its end. */
export type SyncOutcome = { status: SyncState['status'] | 'off'; report: PassReport | null };

class SyncNotPermittedError extends Error {
  override name = 'SyncNotPermittedError';
  readonly status: PauseReason | 'off';

  constructor(status: PauseReason | 'off') {
    super(`Sync is not permitted with status ${status}`);
    this.status = status;
  }
}

async function assertSyncPermitted({ cloudContainer, database }: SyncServices): Promise<void> {
  if (!(await readSetting(database, SYNC_ENABLED_SETTING))) throw new SyncNotPermittedError('off');
  const accountToken = await cloudContainer.getAccountToken();
  if (accountToken === null) throw new SyncNotPermittedError('signedOut');
  const approvedToken = await readSetting(database, SYNC_ACCOUNT_SETTING);
  if (approvedToken === null) await writeSetting(database, SYNC_ACCOUNT_SETTING, accountToken);
  else if (approvedToken !== accountToken) throw new SyncNotPermittedError('accountChanged');
}

async function runPass(services: SyncServices, directoryUri: string): Promise<PassReport> {
  const listedFiles = await services.cloudContainer.listFiles([SHARD_NAME_PREFIX]);
  const shardFiles = listedFiles.flatMap((file) => {
    const parsed = parseShardPath(file.path);
    return parsed ? { ...file, ...parsed } : [];
  });
  const report: PassReport = {
    uploadStatuses: new Set(),
    pendingDownloadCount: 0,
    unreadableFileCount: 0,
    absentFileCount: 0,
    hasNewerFormat: listedFiles.some((file) => isNewerFormatPath(file.path)),
  };
  const pass = {
    services,
    installationId: await runWriteTransaction(services, async (transaction) => transaction.installationId),
    transferUri: `${directoryUri}/transfer`,
    report,
    assertPermitted: () => assertSyncPermitted(services),
  };
  await mergeShardFiles(pass, shardFiles);
  await publishShards(pass, shardFiles);
  await exchangeAttachments(pass, await findConfirmedShardIndexes(pass, shardFiles));
  await deleteRedundantShards(pass, shardFiles);
  return report;
}

function getPassStatus({ hasNewerFormat, uploadStatuses, pendingDownloadCount }: PassReport): SyncState['status'] {
  if (hasNewerFormat) return 'newerFormat';
  if (uploadStatuses.has('quotaExceeded')) return 'quotaExceeded';
  if (uploadStatuses.has('unreachable')) return 'unreachable';
  return uploadStatuses.has('uploading') || pendingDownloadCount > 0 ? 'transferring' : 'upToDate';
}

async function attemptPass(services: SyncServices): Promise<SyncOutcome> {
  try {
    await assertSyncPermitted(services);
    const report = await runInTemporaryDirectory(services, (directoryUri) => runPass(services, directoryUri));
    return { status: getPassStatus(report), report };
  } catch (error) {
    if (error instanceof SyncNotPermittedError) return { status: error.status, report: null };
    console.warn('Sync failed', error);
    return { status: isDiskFullError(error) ? 'diskFull' : 'unreachable', report: null };
  }
}

async function attemptPassAndStoreState(services: SyncServices): Promise<SyncOutcome> {
  const { clock, database } = services;
  const { status, report } = await attemptPass(services);
  if (status !== 'off') {
    const unreadableFileCount = report?.unreadableFileCount ?? 0;
    const lastSuccessAt = status === 'upToDate' ? clock.getNowMs() : (await readSyncState(database)).lastSuccessAt;
    await writeSyncState(database, { status, lastSuccessAt, unreadableFileCount });
  }
  return { status, report };
}

/**
 * Exchanges records and files with the container once, and stores the state that screens display. An upload is
 * confirmed, and the file that it replaces deleted, by a later call.
 */
export function runSync(services: SyncServices): Promise<SyncOutcome> {
  return runExclusively(services.database, () => attemptPassAndStoreState(services));
}
