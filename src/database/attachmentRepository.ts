import type { Attachment } from '../domain/attachments/attachment';
import { decodeRow } from './rowCodec';
import type { Database } from './schema';

async function listLiveAttachments(
  database: Database,
  column: 'itemId' | 'captureId' | 'sourceSha256',
  value: string,
): Promise<Attachment[]> {
  const rows = await database
    .selectFrom('attachment')
    .selectAll()
    .where(column, '=', value)
    .where('deletedAt', 'is', null)
    .orderBy('createdAt')
    .orderBy('captureId')
    .orderBy('pageIndex')
    .execute();
  return rows.map((row) => decodeRow('attachment', row));
}

export function listItemAttachments(database: Database, itemId: string): Promise<Attachment[]> {
  return listLiveAttachments(database, 'itemId', itemId);
}

export function listCaptureAttachments(database: Database, captureId: string): Promise<Attachment[]> {
  return listLiveAttachments(database, 'captureId', captureId);
}

export function listAttachmentsWithSourceHash(database: Database, sourceSha256: string): Promise<Attachment[]> {
  return listLiveAttachments(database, 'sourceSha256', sourceSha256);
}
