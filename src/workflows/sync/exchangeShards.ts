import { loadShard } from '../../database/entryRepository';
import {
  findMergedFile,
  listMergedFiles,
  listShards,
  type ShardRow,
  updateShard,
  writeMergedFile,
} from '../../database/shardRepository';
import { formatShardPath, type ShardPath } from '../../domain/sync/containerPaths';
import { parseShard, serializeShard } from '../../domain/sync/shardFormat';
import type { ContainerFile } from '../../services/cloudContainer';
import { runFileTransaction } from '../files/pendingFiles';
import { mergeEntries, type MergeResult, runBulkMerge } from './mergeEntries';
import { downloadVerifiedFile, reportUnreadableFile, type SyncPass, uploadFile } from './syncPass';

export type ShardFile = ContainerFile & ShardPath;

const MIN_BULK_MERGE_FILE_COUNT = 64;

/** Returns null if the file was skipped. */
async function mergeShardFile(pass: SyncPass, file: ShardFile): Promise<MergeResult | null> {
  const { fileStorage } = pass.services;
  if (!(await downloadVerifiedFile(pass, file))) return null;
  try {
    const entries = parseShard(await fileStorage.readFile(pass.transferUri));
    return await runFileTransaction(pass.services, () => mergeEntries(pass.services, entries));
  } catch (error) {
    reportUnreadableFile(pass, error);
    return null;
  }
}

async function mergeNewFiles(pass: SyncPass, newFiles: ShardFile[]): Promise<void> {
  const { clock, database } = pass.services;
  for (const file of newFiles) {
    const { path, shardIndex, sha256 } = file;
    let isObsolete = (await findMergedFile(database, shardIndex, sha256))?.isObsolete;
    if (isObsolete === undefined) {
      const result = await mergeShardFile(pass, file);
      if (result === null) continue;
      isObsolete = Number(result.hasPurgedContent);
    }
    await writeMergedFile(database, { path, shardIndex, sha256, isObsolete, mergedAt: clock.getNowMs() });
  }
}

/** Merges each of `files` whose hash this database has not merged yet. */
export async function mergeShardFiles(pass: SyncPass, files: ShardFile[]): Promise<void> {
  const { database } = pass.services;
  const mergedFiles = await listMergedFiles(database);
  const mergedPaths = new Set(mergedFiles.map(({ path }) => path));
  const mergedHashes = new Set(mergedFiles.map(({ sha256 }) => sha256));
  const newFiles = files.filter(({ path }) => !mergedPaths.has(path));
  const isBulkMerge = newFiles.filter(({ sha256 }) => !mergedHashes.has(sha256)).length >= MIN_BULK_MERGE_FILE_COUNT;
  await (isBulkMerge ? runBulkMerge(database, () => mergeNewFiles(pass, newFiles)) : mergeNewFiles(pass, newFiles));
}

/** Returns the path under which this installation last published `shard`, or null if it never has. */
export function getPublishedPath(
  { installationId }: SyncPass,
  { shardIndex, publishedSha256 }: ShardRow,
): string | null {
  return publishedSha256 && formatShardPath({ installationId, shardIndex, sha256: publishedSha256 });
}

async function publishShard(pass: SyncPass, shardIndex: number): Promise<void> {
  const { installationId, transferUri } = pass;
  const { clock, database, fileStorage } = pass.services;
  const { entries, revision } = await loadShard(database, shardIndex);
  await fileStorage.writeFile(transferUri, serializeShard(entries));
  const sha256 = await fileStorage.computeSha256(transferUri);
  const path = formatShardPath({ installationId, shardIndex, sha256 });
  await uploadFile(pass, transferUri, path);
  await database.transaction().execute(async (transaction) => {
    await updateShard(transaction, shardIndex, { publishedRevision: revision, publishedSha256: sha256 });
    await writeMergedFile(transaction, { path, shardIndex, sha256, isObsolete: 0, mergedAt: clock.getNowMs() });
  });
}

/** Uploads each shard that has changed, or whose file the container lacks. */
export async function publishShards(pass: SyncPass, files: ShardFile[]): Promise<void> {
  const { database } = pass.services;
  const filesByPath = new Map<string | null, ShardFile>(files.map((file) => [file.path, file]));
  for (const shard of await listShards(database)) {
    const publishedFile = filesByPath.get(getPublishedPath(pass, shard));
    if (publishedFile) pass.report.uploadStatuses.add(publishedFile.uploadStatus);
    if (publishedFile && shard.publishedRevision === shard.revision) continue;
    // A container that has lost a shard may have lost the shard's attachments too.
    if (!publishedFile && shard.filesCheckedRevision !== null) {
      await updateShard(database, shard.shardIndex, { filesCheckedRevision: null });
    }
    await publishShard(pass, shard.shardIndex);
  }
}

/** Returns the shards whose current state iCloud has confirmed, as an uploaded file among `files`. */
export async function findConfirmedShardIndexes(pass: SyncPass, files: ShardFile[]): Promise<Set<number>> {
  const uploadedPaths = new Set<string | null>(
    files.filter((file) => file.uploadStatus === 'uploaded').map(({ path }) => path),
  );
  const shards = (await listShards(pass.services.database)).filter(
    (shard) => shard.publishedRevision === shard.revision && uploadedPaths.has(getPublishedPath(pass, shard)),
  );
  return new Set(shards.map((shard) => shard.shardIndex));
}
