import { getFileName } from '../files/uris';
import { FORMAT_VERSION, formatShardIndex, getShardIndex } from './shardFormat';

export const SHARD_NAME_PREFIX = 'shard.';
export const ATTACHMENT_NAME_PREFIX = 'file.';

const SHARD_PATH_PATTERN = /^([\w-]+)\/shard\.v\d+\.([0-9a-f]{2})\.([0-9a-f]{64})\.json$/;
const ATTACHMENT_PATH_PATTERN = /^[\w-]+\/attachments\/file\.([0-9a-f]{2})\.([\w-]+)\.([0-9a-f]{64})\.([\w-]+\.\w+)$/;

export type ShardPath = { installationId: string; shardIndex: number; sha256: string };
export type AttachmentPath = { shardIndex: number; attachmentId: string; sha256: string; fileName: string };

export function formatShardPath({ installationId, shardIndex, sha256 }: ShardPath): string {
  return `${installationId}/${SHARD_NAME_PREFIX}v${FORMAT_VERSION}.${formatShardIndex(shardIndex)}.${sha256}.json`;
}

export function isNewerFormatPath(path: string): boolean {
  return Number(/(?:^|\/)shard\.v(\d+)\./.exec(path)?.[1]) > FORMAT_VERSION;
}

/** Returns null unless `path` names a shard that this version of the app can read. */
export function parseShardPath(path: string): ShardPath | null {
  const [, installationId, shardHex, sha256] = SHARD_PATH_PATTERN.exec(path) ?? [];
  if (!installationId || !shardHex || !sha256 || isNewerFormatPath(path)) return null;
  return { installationId, shardIndex: parseInt(shardHex, 16), sha256 };
}

/** The start of the names of the files of one shard's attachments, which lets them be listed alone. */
export function formatAttachmentNamePrefix(shardIndex: number): string {
  return `${ATTACHMENT_NAME_PREFIX}${formatShardIndex(shardIndex)}.`;
}

export function formatAttachmentPath(
  installationId: string,
  { attachmentId, sha256, storedPath }: { attachmentId: string; sha256: string; storedPath: string },
): string {
  const prefix = formatAttachmentNamePrefix(getShardIndex(attachmentId));
  return `${installationId}/attachments/${prefix}${attachmentId}.${sha256}.${getFileName(storedPath)}`;
}

export function parseAttachmentPath(path: string): AttachmentPath | null {
  const [, shardHex, attachmentId, sha256, fileName] = ATTACHMENT_PATH_PATTERN.exec(path) ?? [];
  if (!shardHex || !attachmentId || !sha256 || !fileName) return null;
  return { shardIndex: parseInt(shardHex, 16), attachmentId, sha256, fileName };
}
