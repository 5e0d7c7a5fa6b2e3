import { listShardEntries } from '../../database/entryRepository';
import { findRecord } from '../../database/recordStore';
import { listShards, type ShardRow, updateShard } from '../../database/shardRepository';
import { ATTACHMENTS_DIRECTORY } from '../../domain/attachments/attachment';
import { MS_PER_DAY } from '../../domain/dates/calendarDate';
import { getFileName } from '../../domain/files/uris';
import {
  ATTACHMENT_NAME_PREFIX,
  type AttachmentPath,
  formatAttachmentNamePrefix,
  formatAttachmentPath,
  parseAttachmentPath,
} from '../../domain/sync/containerPaths';
import { isTombstone, listStoredPaths, type Version } from '../../domain/sync/recordVersions';
import type { ContainerFile } from '../../services/cloudContainer';
import { getStoredFileUri } from '../files/storedFiles';
import { downloadVerifiedFile, type SyncPass, uploadFile } from './syncPass';

type AttachmentFile = ContainerFile & AttachmentPath;

/** Bounds the unchanged shards that one pass checks for files that the container has lost. */
const MAX_AUDITED_SHARD_COUNT = 16;
const MAX_NAME_PREFIX_COUNT = 32;

function selectDueShards(shards: ShardRow[], nowMs: number): ShardRow[] {
  const changedShards = shards.filter((shard) => shard.filesCheckedRevision !== shard.revision);
  const auditedShards = shards
    .filter((shard) => shard.filesCheckedRevision === shard.revision)
    .filter((shard) => Math.abs(nowMs - (shard.filesCheckedAt ?? 0)) >= MS_PER_DAY)
    .sort((first, second) => (first.filesCheckedAt ?? 0) - (second.filesCheckedAt ?? 0));
  return [...changedShards, ...auditedShards.slice(0, MAX_AUDITED_SHARD_COUNT)];
}

async function listFilesByAttachmentId(pass: SyncPass, shards: ShardRow[]): Promise<Map<string, AttachmentFile[]>> {
  const namePrefixes =
    shards.length > MAX_NAME_PREFIX_COUNT
      ? [ATTACHMENT_NAME_PREFIX]
      : shards.map(({ shardIndex }) => formatAttachmentNamePrefix(shardIndex));
  const filesById = new Map<string, AttachmentFile[]>();
  for (const file of await pass.services.cloudContainer.listFiles(namePrefixes)) {
    const parsed = parseAttachmentPath(file.path);
    if (!parsed) continue;
    filesById.set(parsed.attachmentId, [...(filesById.get(parsed.attachmentId) ?? []), { ...file, ...parsed }]);
  }
  return filesById;
}

async function downloadAnyCopy(pass: SyncPass, copies: AttachmentFile[], storedUri: string): Promise<boolean> {
  const { fileStorage } = pass.services;
  if (copies.length === 0) pass.report.absentFileCount++;
  for (const copy of copies) {
    if (!(await downloadVerifiedFile(pass, copy))) continue;
    await fileStorage.createDirectory(getStoredFileUri(fileStorage, ATTACHMENTS_DIRECTORY));
    await fileStorage.moveFile(pass.transferUri, storedUri);
    return true;
  }
  return false;
}

/** Transfers one stored file in the direction in which it is missing. Returns true once both sides have it. */
async function exchangeFile(
  pass: SyncPass,
  attachmentId: string,
  storedPath: string,
  copies: AttachmentFile[],
): Promise<boolean> {
  const { fileStorage } = pass.services;
  const storedUri = getStoredFileUri(fileStorage, storedPath);
  if ((await fileStorage.getSizeBytes(storedUri)) === null) return downloadAnyCopy(pass, copies, storedUri);
  if (copies.some((copy) => copy.uploadStatus === 'uploaded')) return true;

  for (const copy of copies) pass.report.uploadStatuses.add(copy.uploadStatus);
  if (copies.length === 0) {
    const sha256 = await fileStorage.computeSha256(storedUri);
    await uploadFile(pass, storedUri, formatAttachmentPath(pass.installationId, { attachmentId, sha256, storedPath }));
  }
  return false;
}

/** A receipt that was purged with an item that has since returned is about to be restored, and keeps its files. */
async function isPermanentlyPurged({ services }: SyncPass, versions: Version[]): Promise<boolean> {
  if (!versions.every(isTombstone)) return false;
  const itemId = versions[0]?.itemTombstone?.id;
  return itemId === undefined || (await findRecord(services.database, 'item', itemId)) === null;
}

/**
 * Uploads, downloads and deletes the files of the attachments in the shards that have changed. One copy in any
 * installation's directory serves every phone. A file whose record is unknown is left alone: the record may be on its way.
 */
export async function exchangeAttachments(pass: SyncPass, confirmedShardIndexes: Set<number>): Promise<void> {
  const { clock, cloudContainer, database } = pass.services;
  const shards = selectDueShards(await listShards(database), clock.getNowMs());
  if (shards.length === 0) return;
  const filesById = await listFilesByAttachmentId(pass, shards);
  const hasUnmergedShards = pass.report.pendingDownloadCount > 0;

  for (const { shardIndex, revision } of shards) {
    // An unmerged shard may bring a purged receipt back, and an unconfirmed tombstone may never reach another phone.
    const isDeletionDeferred = hasUnmergedShards || !confirmedShardIndexes.has(shardIndex);
    let isComplete = true;
    for (const { id, versions } of await listShardEntries(database, shardIndex, 'attachment')) {
      const files = filesById.get(id) ?? [];
      for (const storedPath of listStoredPaths(versions)) {
        const copies = files.filter((file) => file.fileName === getFileName(storedPath));
        if (!(await exchangeFile(pass, id, storedPath, copies))) isComplete = false;
      }
      if (files.length === 0 || !(await isPermanentlyPurged(pass, versions))) continue;
      if (isDeletionDeferred) isComplete = false;
      else for (const file of files) await cloudContainer.deleteFile(file.path);
    }
    const filesCheckedRevision = isComplete ? revision : null;
    await updateShard(database, shardIndex, { filesCheckedRevision, filesCheckedAt: clock.getNowMs() });
  }
}
