import { ATTACHMENTS_DIRECTORY } from '../../src/domain/attachments/attachment';
import { includesVersionVector } from '../../src/domain/records/recordMetadata';
import { hasContent, isTombstone, type Version } from '../../src/domain/sync/recordVersions';
import { getStoredFileUri } from '../../src/workflows/files/storedFiles';
import type { Device } from './device';
import type { OwnerActionName } from './ownerActions';

export type StepName = OwnerActionName | 'sync';

type Write = {
  version: Version;
  author: Device;
  stepName: StepName;
  /** The writes of the same record that `author` had seen. They are observed, not read from the version vector. */
  ancestors: Set<Write>;
  /** The attachment files that `author` had. */
  fileNames: string[];
};

/** Every write of a history, by record id. */
export type WriteLog = Map<string, Write[]>;

function getTimestamp(version: Version): number {
  return isTombstone(version) ? version.purgedAt : version.updatedAt;
}

export function findWrites(log: WriteLog, versions: Version[] = []): Write[] {
  return versions.flatMap(
    (version) => log.get(version.id)?.find((write) => getTimestamp(write.version) === getTimestamp(version)) ?? [],
  );
}

export function listWithAncestors(writes: Write[]): Write[] {
  return [...new Set(writes.flatMap((write) => [write, ...write.ancestors]))];
}

/** Of the `writes` of one record, lists the edits that were concurrent with a purge. */
export function listWritesDespitePurge(writes: Write[] = []): Write[] {
  const purges = writes.filter(({ version }) => isTombstone(version));
  return writes.filter(
    (write) =>
      hasContent(write.version) && purges.some((purge) => !purge.ancestors.has(write) && !write.ancestors.has(purge)),
  );
}

/** Adds the versions of `snapshot` that no device has had before. `author.snapshot` is the state before the step. */
export async function logNewWrites(
  log: WriteLog,
  author: Device,
  stepName: StepName,
  snapshot: Device['snapshot'],
): Promise<void> {
  const files = await author.fileStorage.listDirectory(getStoredFileUri(author.fileStorage, ATTACHMENTS_DIRECTORY));
  const fileNames = files.map(({ name }) => name);
  const newVersions = [...snapshot.values()].flat().filter((version) => findWrites(log, [version]).length === 0);
  for (const version of newVersions) {
    const earlierWrites = log.get(version.id) ?? [];
    // Sync writes a receipt again in the middle of a pass, where only the vector shows what it had received.
    const receivedWrites =
      stepName !== 'sync'
        ? []
        : earlierWrites.filter((write) => includesVersionVector(version.versionVector, write.version.versionVector));
    const parents = [...findWrites(log, author.snapshot.get(version.id)), ...receivedWrites];
    const write = { version, author, stepName, fileNames, ancestors: new Set(listWithAncestors(parents)) };
    log.set(version.id, [...earlierWrites, write]);
  }
}
