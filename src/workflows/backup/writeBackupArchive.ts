import { loadShard } from '../../database/entryRepository';
import { assertIndexComplete, sumAttachmentBytes } from '../../database/recordIndex';
import { listShards, type ShardRow } from '../../database/shardRepository';
import { ATTACHMENTS_DIRECTORY } from '../../domain/attachments/attachment';
import {
  type BackupManifest,
  MANIFEST_PATH,
  RECORDS_DIRECTORY,
  serializeManifest,
} from '../../domain/backup/backupManifest';
import { listStoredPaths } from '../../domain/sync/recordVersions';
import { formatShardIndex, serializeShard } from '../../domain/sync/shardFormat';
import type { Services } from '../../services/services';
import { getStoredFileUri, runInTemporaryDirectory } from '../files/storedFiles';
import { assertFreeSpace, type ProgressListener, scaleProgress } from './backupProgress';

export type ArchiveServices = Pick<Services, 'clock' | 'database' | 'fileStorage' | 'idGenerator' | 'zipArchiver'>;

/** The archive exists twice at a time: staged or extracted, and zipped. The rest is a margin for thumbnails. */
const ATTACHMENT_SPACE_FACTOR = 2.2;

/** Writes a shard's records and their files to `directoryUri`, and adds them to `manifest`. */
async function stageShard(
  { database, fileStorage }: ArchiveServices,
  shardIndex: number,
  directoryUri: string,
  manifest: BackupManifest,
): Promise<void> {
  const { entries } = await loadShard(database, shardIndex);
  const recordsPath = `${RECORDS_DIRECTORY}/${formatShardIndex(shardIndex)}.json`;
  await fileStorage.writeFile(`${directoryUri}/${recordsPath}`, serializeShard(entries));
  manifest.entryCount += entries.length;

  const stagedPaths = [recordsPath];
  for (const path of listStoredPaths(entries.flatMap((entry) => entry.versions))) {
    const storedUri = getStoredFileUri(fileStorage, path);
    if ((await fileStorage.getSizeBytes(storedUri)) === null) {
      manifest.missingPaths.push(path);
    } else {
      await fileStorage.copyFile(storedUri, `${directoryUri}/${path}`);
      stagedPaths.push(path);
    }
  }
  for (const path of stagedPaths) {
    manifest.files.push({ path, sha256: await fileStorage.computeSha256(`${directoryUri}/${path}`) });
  }
}

/** Zips every record and each file that a record references. `shards` holds the revisions that the archive includes. */
export async function writeBackupArchive(
  services: ArchiveServices,
  zipUri: string,
  onProgress?: ProgressListener,
): Promise<{ manifest: BackupManifest; shards: ShardRow[] }> {
  const { clock, database, fileStorage, zipArchiver } = services;
  await assertIndexComplete(database);
  await assertFreeSpace(fileStorage, ATTACHMENT_SPACE_FACTOR * (await sumAttachmentBytes(database)));
  const shards = await listShards(database);
  const manifest: BackupManifest = { createdAt: clock.getNowMs(), entryCount: 0, files: [], missingPaths: [] };

  await runInTemporaryDirectory(services, async (directoryUri) => {
    await fileStorage.createDirectory(`${directoryUri}/${RECORDS_DIRECTORY}`);
    await fileStorage.createDirectory(`${directoryUri}/${ATTACHMENTS_DIRECTORY}`);
    for (const [index, { shardIndex }] of shards.entries()) {
      await stageShard(services, shardIndex, directoryUri, manifest);
      onProgress?.((0.5 * (index + 1)) / shards.length);
    }
    await fileStorage.writeFile(`${directoryUri}/${MANIFEST_PATH}`, serializeManifest(manifest));
    await zipArchiver.zipDirectory(directoryUri, zipUri, { onProgress: scaleProgress(onProgress, 0.5, 1) });
  });
  return { manifest, shards };
}
