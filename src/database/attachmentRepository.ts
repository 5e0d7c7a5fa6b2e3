import { type SelectQueryBuilder, sql } from 'kysely';
import type { Attachment, InboxCapture } from '../domain/attachments/attachment';
import { decodeRow } from './rowCodec';
import type { Database, Schema } from './schema';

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

function selectInboxAttachments(
  database: Database,
  excludedCaptureIds: string[],
): SelectQueryBuilder<Schema, 'attachment', object> {
  return database
    .selectFrom('attachment')
    .where('itemId', 'is', null)
    .where('deletedAt', 'is', null)
    .where('captureId', 'not in', excludedCaptureIds);
}

// The unary plus keeps SQLite from grouping through attachment_by_capture, which would scan every filed attachment.
const CAPTURE_GROUP = sql`+captureId`;
const NEWEST_FIRST = sql`createdAt DESC, rowid DESC`;

/** Lists the captures that no item holds, newest first. */
export async function listInboxCaptures(database: Database, excludedCaptureIds: string[]): Promise<InboxCapture[]> {
  const rows = await selectInboxAttachments(database, excludedCaptureIds)
    .select(['captureId', 'createdAt', 'type', 'fileName', 'problem', 'thumbnailPath', 'proposal'])
    // With min(), SQLite takes the columns above from the row of the first page.
    .select([sql<number>`count(*)`.as('pageCount'), sql`min(pageIndex)`.as('firstPageIndex')])
    .groupBy(CAPTURE_GROUP)
    .orderBy(NEWEST_FIRST)
    .execute();
  return rows.map((row) => ({ ...row, proposal: row.proposal === null ? null : JSON.parse(row.proposal) }));
}

export async function countInboxCaptures(database: Database, excludedCaptureIds: string[]): Promise<number> {
  const { captureCount } = await selectInboxAttachments(database, excludedCaptureIds)
    .select(sql<number>`count(DISTINCT ${CAPTURE_GROUP})`.as('captureCount'))
    .executeTakeFirstOrThrow();
  return captureCount;
}

/** Lists the captures in the Inbox that have no proposal, newest first. */
export async function listUnreadCaptureIds(database: Database): Promise<string[]> {
  const rows = await selectInboxAttachments(database, [])
    .select('captureId')
    .groupBy(CAPTURE_GROUP)
    .having(sql<boolean>`count(proposal) = 0`)
    .orderBy(NEWEST_FIRST)
    .execute();
  return rows.map((row) => row.captureId);
}

/** Lists each pair of a capture and a business that share a draft. */
export async function listDraftCaptures(database: Database): Promise<{ captureId: string; businessId: string }[]> {
  const { rows } = await sql<{ captureId: string; businessId: string }>`
    SELECT capture.value AS captureId, business.value AS businessId
    FROM draft, json_each(draft.formValues, '$.captureIds') AS capture, json_each(draft.businessIds) AS business
  `.execute(database);
  return rows;
}
