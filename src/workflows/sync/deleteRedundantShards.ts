import { deleteMergedFiles, listMergedFiles, listShards } from '../../database/shardRepository';
import { MS_PER_DAY } from '../../domain/dates/calendarDate';
import { findConfirmedShardIndexes, getPublishedPath, type ShardFile } from './exchangeShards';
import type { SyncPass } from './syncPass';

const INACTIVE_INSTALLATION_MS = 90 * MS_PER_DAY;

/**
 * Deletes this installation's earlier shard files, files that may hold purged content, and the files of installations
 * that have written nothing for 90 days. A file is deleted only after it is merged and iCloud has confirmed the upload
 * of this installation's current file of that shard, which includes it. An installation that is still in use uploads
 * its shard again.
 */
export async function deleteRedundantShards(pass: SyncPass, files: ShardFile[]): Promise<void> {
  const { clock, cloudContainer, database } = pass.services;
  const mergedByPath = new Map((await listMergedFiles(database)).map((row) => [row.path, row]));
  const currentPaths = new Set((await listShards(database)).map((shard) => getPublishedPath(pass, shard)));
  const confirmedShardIndexes = await findConfirmedShardIndexes(pass, files);
  const inactivityCutoffMs = clock.getNowMs() - INACTIVE_INSTALLATION_MS;
  const activeInstallationIds = new Set(
    files
      .filter((file) => (mergedByPath.get(file.path)?.mergedAt ?? Infinity) > inactivityCutoffMs)
      .map((file) => file.installationId),
  );

  function isRedundant({ path, shardIndex, installationId }: ShardFile): boolean {
    const merged = mergedByPath.get(path);
    if (!merged || currentPaths.has(path) || !confirmedShardIndexes.has(shardIndex)) return false;
    return (
      installationId === pass.installationId || merged.isObsolete === 1 || !activeInstallationIds.has(installationId)
    );
  }

  const remainingPaths = new Set(currentPaths);
  for (const file of files) {
    if (isRedundant(file)) await cloudContainer.deleteFile(file.path);
    else remainingPaths.add(file.path);
  }
  const absentPaths = [...mergedByPath.keys()].filter((path) => !remainingPaths.has(path));
  await deleteMergedFiles(database, absentPaths);
}
