import { sql } from 'kysely';
import type { Attachment } from '../domain/attachments/attachment';
import type { Database } from './schema';

export type AttachmentFile = { path: string; attachmentId: string };

export function listAttachmentFiles({
  id,
  filePath,
  thumbnailPath,
}: Pick<Attachment, 'id' | 'filePath' | 'thumbnailPath'>): AttachmentFile[] {
  return [filePath, thumbnailPath].filter((path) => path !== null).map((path) => ({ path, attachmentId: id }));
}

/** Call it before creating a file, and in the transaction that removes a file's attachment. */
export async function insertPendingFiles(database: Database, files: AttachmentFile[]): Promise<void> {
  if (files.length === 0) return;
  await sql`REPLACE INTO pending_file (path, attachmentId)
    SELECT value ->> 'path', value ->> 'attachmentId' FROM json_each(${JSON.stringify(files)})`.execute(database);
}

/** Lists up to `maxCount` pending files. `isReferenced` is 1 when the file's attachment exists, live or deleted. */
export async function listPendingFiles(
  database: Database,
  maxCount: number,
): Promise<{ path: string; isReferenced: number }[]> {
  const { rows } = await sql<{ path: string; isReferenced: number }>`
    SELECT path, EXISTS (SELECT 1 FROM attachment WHERE id = attachmentId) AS isReferenced
    FROM pending_file LIMIT ${maxCount}`.execute(database);
  return rows;
}

export async function deletePendingFileRows(database: Database, paths: string[]): Promise<void> {
  await sql`DELETE FROM pending_file
    WHERE path IN (SELECT value FROM json_each(${JSON.stringify(paths)}))`.execute(database);
}
