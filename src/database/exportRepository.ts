import { type RawBuilder, sql } from 'kysely';
import type { Attachment } from '../domain/attachments/attachment';
import type { Item } from '../domain/items/item';
import type { PaymentLabel } from '../domain/paymentLabels/paymentLabel';
import type { RecordOf } from '../domain/records/recordTypes';
import type { BusinessRange } from './checklistRepository';
import { matchAny, matchRange } from './reportRepository';
import { decodeRow } from './rowCodec';
import type { Database, RowOf } from './schema';

function selectItemIds({ businessId, range }: BusinessRange, categoryIds?: string[]): RawBuilder<string> {
  return sql`(SELECT itemId FROM allocation WHERE businessId = ${businessId} AND ${matchRange('date', range)}
    AND ${categoryIds ? matchAny('categoryId', categoryIds) : sql`TRUE`})`;
}

/** Lists the live items of a business, oldest first, in all categories or only in `categoryIds`. */
export async function listBusinessItems(
  database: Database,
  scope: BusinessRange,
  categoryIds?: string[],
): Promise<Item[]> {
  const rows = await database
    .selectFrom('item')
    .selectAll()
    .where('id', 'in', selectItemIds(scope, categoryIds))
    .orderBy('date')
    .orderBy('id')
    .execute();
  return rows.map((row) => decodeRow('item', row));
}

export type AttachedFile = Pick<Attachment, 'itemId' | 'type' | 'filePath' | 'sizeBytes' | 'sha256' | 'problem'>;

export function listAttachedFiles(database: Database, scope: BusinessRange): Promise<AttachedFile[]> {
  return database
    .selectFrom('attachment')
    .select(['itemId', 'type', 'filePath', 'sizeBytes', 'sha256', 'problem'])
    .where('itemId', 'in', selectItemIds(scope))
    .where('deletedAt', 'is', null)
    .orderBy(sql`itemId, createdAt, captureId, pageIndex`)
    .execute();
}

/** Includes deleted labels, because deleting a card does not change how a contractor was paid. */
export async function listAllPaymentLabels(database: Database): Promise<PaymentLabel[]> {
  const rows = await database.selectFrom('payment_label').selectAll().execute();
  return rows.map((row) => decodeRow('payment_label', row));
}

/** `previous` is the version at the given instant, or null if the record did not exist then. */
export type VersionPair<Type extends 'item' | 'trip'> = { previous: RecordOf<Type> | null; current: RecordOf<Type> };

function selectChangedIds(recordType: 'item' | 'trip', scope: BusinessRange, sinceMs: number): RawBuilder<string> {
  if (recordType === 'trip') {
    return sql`SELECT id FROM trip WHERE businessId = ${scope.businessId} AND ${matchRange('date', scope.range)}
      AND deletedAt IS NULL AND updatedAt > ${sinceMs}`;
  }
  return sql`SELECT id FROM item WHERE id IN ${selectItemIds(scope)} AND updatedAt > ${sinceMs}`;
}

/** Lists the records written after `sinceMs` that are in `scope`, or were in its date range in any business. */
export async function listChangedRecords<Type extends 'item' | 'trip'>(
  database: Database,
  recordType: Type,
  scope: BusinessRange,
  sinceMs: number,
): Promise<VersionPair<Type>[]> {
  const laterHistory = sql`record_history WHERE recordType = ${recordType} AND replacedAt > ${sinceMs}`;
  const { rows } = await sql<{ previousContent: string | null }>`
    SELECT *, (
      SELECT content FROM ${laterHistory} AND recordId = changed.id AND content ->> 'updatedAt' <= ${sinceMs}
      ORDER BY rowid LIMIT 1
    ) AS previousContent
    FROM ${sql.table(recordType)} AS changed
    WHERE id IN (
      ${selectChangedIds(recordType, scope, sinceMs)}
      UNION SELECT recordId FROM ${laterHistory} AND ${matchRange("content ->> 'date'", scope.range)}
    )
  `.execute(database);
  return rows.map(({ previousContent, ...row }) => ({
    previous: previousContent === null ? null : (JSON.parse(previousContent) as RecordOf<Type>),
    current: decodeRow(recordType, row as RowOf<Type>),
  }));
}
