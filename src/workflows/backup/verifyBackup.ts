import {
  type BackupManifest,
  InvalidBackupError,
  isRecordsPath,
  MANIFEST_PATH,
  parseManifest,
} from '../../domain/backup/backupManifest';
import { isDiskFullError } from '../../domain/errors/userFacingError';
import { sumBy } from '../../domain/money/arithmetic';
import { listStoredPaths, type RecordEntry } from '../../domain/sync/recordVersions';
import { parseShard } from '../../domain/sync/shardFormat';
import type { FileStorage } from '../../services/fileStorage';
import type { Services } from '../../services/services';
import type { ZipEntry } from '../../services/zipArchiver';
import { assertFreeSpace, type ProgressListener, scaleProgress } from './backupProgress';

export type VerifyServices = Pick<Services, 'fileStorage' | 'zipArchiver'>;

/** A backup that is extracted in `directoryUri`. */
export type ExtractedBackup = { directoryUri: string; manifest: BackupManifest };

/** A record takes space in the extracted file, in its table, in the indexes and in the write-ahead log. */
const RECORD_SPACE_FACTOR = 4;

/** Calls `visit` with the entries of one records file at a time, which bounds the memory. */
export async function forEachBackupShard(
  fileStorage: FileStorage,
  { directoryUri, manifest }: ExtractedBackup,
  visit: (entries: RecordEntry[]) => unknown,
  onProgress?: ProgressListener,
): Promise<void> {
  const files = manifest.files.filter(({ path }) => isRecordsPath(path));
  for (const [index, { path }] of files.entries()) {
    await visit(parseShard(await fileStorage.readFile(`${directoryUri}/${path}`)));
    onProgress?.((index + 1) / files.length);
  }
}

function isUnsafePath(path: string): boolean {
  return /^([/\\]|\w:)/.test(path) || path.split(/[/\\]/).includes('..');
}

/** Returns the files of the archive, after the checks that need no extraction. */
async function listCheckedFiles({ fileStorage, zipArchiver }: VerifyServices, zipUri: string): Promise<ZipEntry[]> {
  const entries = await zipArchiver.listEntries(zipUri).catch((error: unknown) => {
    throw new InvalidBackupError('truncated', error);
  });
  if (entries.some(({ path }) => isUnsafePath(path))) throw new InvalidBackupError('unsafePath');
  if (!entries.some(({ path }) => path === MANIFEST_PATH)) throw new InvalidBackupError('foreign');
  const requiredBytes = sumBy(
    entries,
    ({ path, sizeBytes }) => sizeBytes * (isRecordsPath(path) ? RECORD_SPACE_FACTOR : 1),
  );
  await assertFreeSpace(fileStorage, requiredBytes);
  return entries.filter((entry) => !entry.isDirectory);
}

async function verifyHashes(
  fileStorage: FileStorage,
  { directoryUri, manifest }: ExtractedBackup,
  onProgress: ProgressListener,
): Promise<void> {
  for (const [index, { path, sha256 }] of manifest.files.entries()) {
    const actualSha256 = await fileStorage.computeSha256(`${directoryUri}/${path}`);
    if (actualSha256 !== sha256) throw new Error(`SHA-256 of ${path} must be ${sha256}, got ${actualSha256}`);
    onProgress((index + 1) / manifest.files.length);
  }
}

async function verifyRecords(
  fileStorage: FileStorage,
  backup: ExtractedBackup,
  onProgress: ProgressListener,
): Promise<void> {
  const { entryCount, files, missingPaths } = backup.manifest;
  const declaredPaths = new Set([...files.map(({ path }) => path), ...missingPaths]);
  let actualCount = 0;
  function verifyEntries(entries: RecordEntry[]): void {
    actualCount += entries.length;
    const path = listStoredPaths(entries.flatMap((entry) => entry.versions)).find((path) => !declaredPaths.has(path));
    if (path !== undefined) throw new Error(`The manifest must declare the referenced file ${path}`);
  }
  await forEachBackupShard(fileStorage, backup, verifyEntries, onProgress);
  if (actualCount !== entryCount)
    throw new Error(`entryCount is ${entryCount}, but the files hold ${actualCount} entries`);
}

/**
 * Extracts `zipUri` into `directoryUri` and verifies every checksum and record. It changes nothing else. Throws a
 * `UserFacingError` that names the cause of a refusal.
 */
export async function verifyBackup(
  services: VerifyServices,
  zipUri: string,
  directoryUri: string,
  onProgress?: ProgressListener,
): Promise<ExtractedBackup> {
  const { fileStorage, zipArchiver } = services;
  const fileCount = (await listCheckedFiles(services, zipUri)).length;
  try {
    await zipArchiver.extractArchive(zipUri, directoryUri, { onProgress: scaleProgress(onProgress, 0, 0.4) });
    const manifest = parseManifest(
      new TextDecoder().decode(await fileStorage.readFile(`${directoryUri}/${MANIFEST_PATH}`)),
    );
    const expectedCount = manifest.files.length + 1;
    if (fileCount !== expectedCount) throw new Error(`The archive must have ${expectedCount} files, got ${fileCount}`);

    const backup = { directoryUri, manifest };
    await verifyHashes(fileStorage, backup, scaleProgress(onProgress, 0.4, 0.7));
    await verifyRecords(fileStorage, backup, scaleProgress(onProgress, 0.7, 1));
    return backup;
  } catch (error) {
    throw error instanceof InvalidBackupError || isDiskFullError(error)
      ? error
      : new InvalidBackupError('altered', error);
  }
}
