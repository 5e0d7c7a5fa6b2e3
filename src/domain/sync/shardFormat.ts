import { z } from 'zod';
import { idSchema } from '../records/recordMetadata';
import { RECORD_SCHEMAS, RECORD_TYPES } from '../records/recordTypes';
import { stringifyCanonically } from './canonicalJson';
import { type RecordEntry, tombstoneSchema, type Version } from './recordVersions';

/** Shared by backups and the container. Increment it when a released record schema gains or changes a field. */
export const FORMAT_VERSION = 1;

/** Returns 0 to 255: the top byte of the 32-bit FNV-1a hash of the UTF-16 code units of `recordId`. */
export function getShardIndex(recordId: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < recordId.length; index++) hash = Math.imul(hash ^ recordId.charCodeAt(index), 0x01000193);
  return hash >>> 24;
}

/** Two hexadecimal digits. */
export function formatShardIndex(shardIndex: number): string {
  return shardIndex.toString(16).padStart(2, '0');
}

export function serializeShard(entries: RecordEntry[]): string {
  return stringifyCanonically({ formatVersion: FORMAT_VERSION, entries });
}

const shardSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  entries: z.array(z.object({ recordType: z.enum(RECORD_TYPES), id: idSchema, versions: z.array(z.unknown()).min(1) })),
});

function parseVersion({ recordType, id }: Omit<RecordEntry, 'versions'>, value: unknown): Version {
  const schema = Object.hasOwn(Object(value), 'purgedAt') ? tombstoneSchema : RECORD_SCHEMAS[recordType];
  const version = schema.parse(value);
  if (version.id !== id) throw new RangeError(`version.id must equal the entry's id ${id}, got ${version.id}`);
  return version;
}

/** Throws unless `bytes` hold a shard of `FORMAT_VERSION` in which every version is valid. */
export function parseShard(bytes: Uint8Array): RecordEntry[] {
  const { entries } = shardSchema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  return entries.map((entry) => ({ ...entry, versions: entry.versions.map((value) => parseVersion(entry, value)) }));
}
