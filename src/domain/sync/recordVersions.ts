import { z } from 'zod';
import type { Attachment } from '../attachments/attachment';
import { idSchema, instantSchema, versionVectorSchema } from '../records/recordMetadata';
import type { RecordOf, RecordType } from '../records/recordTypes';

const purgeSchema = z.object({ id: idSchema, purgedAt: instantSchema, versionVector: versionVectorSchema });

export const tombstoneSchema = purgeSchema.extend({
  /** For an attachment that was purged with its item, the tombstone of that item, so that both arrive together. */
  itemTombstone: purgeSchema.nullable(),
});
export type Tombstone = z.infer<typeof tombstoneSchema>;

export type AnyRecord = RecordOf<RecordType>;
export type Version = AnyRecord | Tombstone;

export type RecordKey = { recordType: RecordType; id: string };

/** The state of one record: its latest version or, after concurrent changes, one version per branch. */
export type RecordEntry = RecordKey & { versions: Version[] };

export function isTombstone(version: Version): version is Tombstone {
  return 'purgedAt' in version;
}

export function hasContent(version: Version): version is AnyRecord {
  return !isTombstone(version);
}

export function isLive(version: Version): boolean {
  return hasContent(version) && version.deletedAt === null;
}

export function isAttachment(version: Version): version is Attachment {
  return 'filePath' in version;
}

export function formatRecordKey({ recordType, id }: RecordKey): string {
  return `${recordType}/${id}`;
}

/** Lists the stored files that `versions` reference, each once. */
export function listStoredPaths(versions: Version[]): string[] {
  const paths = versions.filter(isAttachment).flatMap(({ filePath, thumbnailPath }) => [filePath, thumbnailPath]);
  return [...new Set(paths)].filter((path) => path !== null);
}
