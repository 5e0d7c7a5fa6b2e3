import { type SelectQueryBuilder, sql } from 'kysely';
import type { LedgerCursor, LedgerEntry, LedgerFilter, LedgerTotals } from '../domain/items/ledger';
import type { Database, Schema } from './schema';

function selectAllocations(
  database: Database,
  visibleBusinessIds: string[],
  { businessId, range, kind, searchText }: LedgerFilter,
): SelectQueryBuilder<Schema, 'allocation', object> {
  const businessIds = visibleBusinessIds.filter((id) => !businessId || id === businessId);
  let query = database.selectFrom('allocation').where('allocation.businessId', 'in', businessIds);
  if (range) query = query.where((eb) => eb.between('allocation.date', range.startDate, range.endDate));
  if (kind) query = query.where('allocation.kind', '=', kind);
  if (searchText)
    query = query.where(
      sql<boolean>`(SELECT instr(lower(merchant), lower(${searchText})) FROM item WHERE id = itemId)`,
    );
  return query;
}

/** Lists the entries that match `filter`, newest first, starting after `page.cursor`. */
export async function listLedgerEntries(
  database: Database,
  visibleBusinessIds: string[],
  filter: LedgerFilter,
  page: { cursor: LedgerCursor | null; size: number },
): Promise<LedgerEntry[]> {
  const { cursor } = page;
  let pageQuery = selectAllocations(database, visibleBusinessIds, filter).selectAll('allocation');
  if (cursor) {
    pageQuery = pageQuery.where(
      sql<boolean>`(date, createdAt, itemId, allocationIndex)
        < (${cursor.date}, ${cursor.createdAt}, ${cursor.itemId}, ${cursor.allocationIndex})`,
    );
  }
  // The page is cut before the join, so that only its own rows read `item` and `attachment`.
  pageQuery = pageQuery.orderBy(sql`date DESC, createdAt DESC, itemId DESC, allocationIndex DESC`).limit(page.size);

  const rows = await database
    .selectFrom(pageQuery.as('entry'))
    .innerJoin('item', 'item.id', 'entry.itemId')
    .selectAll('entry')
    .select((eb) => [
      'item.merchant',
      sql<number>`json_array_length(item.allocations)`.as('allocationCount'),
      eb
        .selectFrom('attachment')
        .select('attachment.thumbnailPath')
        .whereRef('attachment.itemId', '=', 'entry.itemId')
        .where('attachment.deletedAt', 'is', null)
        .where('attachment.thumbnailPath', 'is not', null)
        .orderBy('attachment.createdAt')
        .limit(1)
        .as('thumbnailPath'),
    ])
    .orderBy(sql`entry.date DESC, entry.createdAt DESC, entry.itemId DESC, entry.allocationIndex DESC`)
    .execute();
  return rows;
}

export function sumLedgerEntries(
  database: Database,
  visibleBusinessIds: string[],
  filter: LedgerFilter,
): Promise<LedgerTotals> {
  return selectAllocations(database, visibleBusinessIds, filter)
    .select([
      sql<number>`count(*)`.as('entryCount'),
      sql<number>`coalesce(sum(amountCents) FILTER (WHERE kind = 'income'), 0)`.as('receivedCents'),
      sql<number>`coalesce(sum(CASE kind WHEN 'expense' THEN amountCents WHEN 'refund' THEN -amountCents END), 0)`.as(
        'spentCents',
      ),
    ])
    .executeTakeFirstOrThrow();
}
