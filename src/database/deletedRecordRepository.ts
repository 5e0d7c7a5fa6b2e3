import { type RawBuilder, sql } from 'kysely';
import type { ListedRecordType } from '../domain/records/recordSummary';
import type { RecordOf } from '../domain/records/recordTypes';
import { decodeRow } from './rowCodec';
import type { Database, RowOf } from './schema';

export type DeletionCursor = { deletedAt: number; id: string };

/** A deleted business without a lock is in neither list. */
export type BusinessVisibility = { visibleBusinessIds: string[]; hiddenBusinessIds: string[] };

/** The pages of a receipt that were deleted together are listed as their first one. */
const IS_FIRST_DELETED_PAGE = sql`NOT EXISTS (SELECT 1 FROM attachment AS page
  WHERE page.captureId = attachment.captureId AND page.pageIndex < attachment.pageIndex
    AND +page.deletedAt = attachment.deletedAt AND +page.itemId IS attachment.itemId)`;

/** A split with a part in a hidden business is listed only for its part in a visible one. */
function buildAllocationsCondition({ visibleBusinessIds, hiddenBusinessIds }: BusinessVisibility): RawBuilder<unknown> {
  const buildHasPartIn = (businessIds: string[]): RawBuilder<unknown> =>
    sql`EXISTS (SELECT 1 FROM json_each(allocations) WHERE value ->> 'businessId' IN (${sql.join(businessIds)}))`;
  return sql`(NOT ${buildHasPartIn(hiddenBusinessIds)} OR ${buildHasPartIn(visibleBusinessIds)})`;
}

function buildListedCondition(recordType: ListedRecordType, visibility: BusinessVisibility): RawBuilder<unknown> {
  switch (recordType) {
    case 'item':
    case 'recurring_template':
      return buildAllocationsCondition(visibility);
    case 'attachment':
      return sql`${IS_FIRST_DELETED_PAGE}
        AND coalesce((SELECT ${buildAllocationsCondition(visibility)} FROM item WHERE item.id = itemId), TRUE)`;
    case 'trip':
    case 'event':
      return sql`businessId NOT IN (${sql.join(visibility.hiddenBusinessIds)})`;
    default:
      return sql`TRUE`;
  }
}

/** Lists deleted records in descending order of `deletedAt` and `id`, starting after `page.cursor`. */
export async function listDeletedRecords<Type extends ListedRecordType>(
  database: Database,
  recordType: Type,
  visibility: BusinessVisibility,
  { cursor, size }: { cursor: DeletionCursor | null; size: number },
): Promise<RecordOf<Type>[]> {
  const { rows } = await sql<RowOf<Type>>`SELECT * FROM ${sql.table(recordType)}
    WHERE deletedAt IS NOT NULL AND ${cursor ? sql`(deletedAt, id) < (${cursor.deletedAt}, ${cursor.id})` : sql`TRUE`}
      AND ${buildListedCondition(recordType, visibility)}
    ORDER BY deletedAt DESC, id DESC LIMIT ${sql.lit(size)}`.execute(database);
  return rows.map((row) => decodeRow(recordType, row));
}
