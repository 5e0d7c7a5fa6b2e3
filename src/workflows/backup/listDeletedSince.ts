import { loadVersionsById } from '../../database/entryRepository';
import type { Database } from '../../database/schema';
import type { RecordType } from '../../domain/records/recordTypes';
import { mergeVersions, resolveVersions } from '../../domain/sync/mergeVersions';
import { type AnyRecord, hasContent, isLive, type RecordEntry } from '../../domain/sync/recordVersions';

/** `record` is the version in Recently Deleted or, after a purge, the version in the backup. */
export type DeletedRecord = { recordType: RecordType; record: AnyRecord };

/** Lists those of `backupEntries` that are live in the backup, and that a merge leaves deleted or purged. */
export async function listDeletedSince(database: Database, backupEntries: RecordEntry[]): Promise<DeletedRecord[]> {
  const liveEntries = backupEntries.filter((entry) => entry.versions.some(isLive));
  const deletedRecords: DeletedRecord[] = [];
  for (const recordType of new Set(liveEntries.map((entry) => entry.recordType))) {
    const entries = liveEntries.filter((entry) => entry.recordType === recordType);
    const ids = entries.map(({ id }) => id);
    const storedById = await loadVersionsById(database, recordType, ids);
    for (const { id, versions } of entries) {
      const storedVersions = storedById.get(id);
      if (!storedVersions || storedVersions.some(isLive)) continue;
      const merged = resolveVersions(mergeVersions([...versions, ...storedVersions]));
      const record = [merged, resolveVersions(versions)].find(hasContent);
      if (record && !isLive(merged)) deletedRecords.push({ recordType, record });
    }
  }
  return deletedRecords;
}
