import type { Generated } from 'kysely';
import type { RecordType } from '../domain/records/recordTypes';

/** The local tables of sync and backup. migrations/version1/recordStoreTables.ts explains their columns. */
export type SyncTables = {
  record_index: {
    shardIndex: number;
    recordType: RecordType;
    recordId: string;
    changedAt: number;
    concurrentVersions: string | null;
    isConflict: Generated<number>;
  };
  shard: {
    shardIndex: number;
    revision: number;
    publishedRevision: number | null;
    publishedSha256: string | null;
    filesCheckedRevision: number | null;
    filesCheckedAt: number | null;
    firstChangeSinceBackupAt: number | null;
  };
  merged_file: { path: string; shardIndex: number; sha256: string; mergedAt: number; isObsolete: number };
  sync_state: { id: number; content: string };
  tombstone: {
    recordType: RecordType;
    recordId: string;
    purgedAt: number;
    versionVector: string;
    itemTombstone: string | null;
  };
};
