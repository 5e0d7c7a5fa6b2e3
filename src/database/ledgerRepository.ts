import { type RawBuilder, sql } from 'kysely';
import {
  EMPTY_LEDGER_TOTALS,
  type LedgerCursor,
  type LedgerEntry,
  type LedgerFilter,
  type LedgerTotals,
  selectBusinessIds,
} from '../domain/items/ledger';
import { splitSearchTerms } from '../domain/search/searchTerms';
import { buildMatchQuery, type SearchMatch } from './matchQuery';
import type { Database } from './schema';

type Page = { cursor: LedgerCursor | null; size: number };
type EntryRow = { entryJson: string };

const HAS_RECEIPT = sql`EXISTS (SELECT 1 FROM attachment
  WHERE attachment.itemId = allocation.itemId AND attachment.deletedAt IS NULL AND attachment.type <> 'audio')`;

const IS_RECONCILED = sql`EXISTS (SELECT 1 FROM statement_link
  WHERE statement_link.itemId = allocation.itemId AND statement_link.deletedAt IS NULL)`;

/** One JSON column crosses into JavaScript faster than twelve plain ones. */
const ENTRY_JSON = sql`json_object(
  'itemId', item.id, 'allocationIndex', allocationIndex, 'allocationCount', json_array_length(item.allocations),
  'kind', item.kind, 'merchant', item.merchant, 'date', item.date, 'createdAt', item.createdAt,
  'businessId', businessId, 'categoryId', categoryId, 'eventId', eventId, 'amountCents', allocation.amountCents,
  'thumbnailPath', (SELECT thumbnailPath FROM attachment
    WHERE attachment.itemId = item.id AND attachment.deletedAt IS NULL AND thumbnailPath IS NOT NULL
    ORDER BY attachment.createdAt, captureId, pageIndex LIMIT 1)
) AS entryJson`;

const TOTAL_COLUMNS = sql`count(*) AS entryCount,
  coalesce(sum(amountCents) FILTER (WHERE kind = 'income'), 0) AS receivedCents,
  coalesce(sum(CASE kind WHEN 'expense' THEN amountCents WHEN 'refund' THEN -amountCents END), 0) AS spentCents`;

/** Builds the condition on `allocation` for every field of `filter` except `searchText`. */
function buildFilterCondition(visibleBusinessIds: string[], filter: LedgerFilter): RawBuilder<unknown> {
  const { range, kind, categoryId, eventId, paymentLabelId, contactId, hasReceipt, isReconciled } = filter;
  const businessIds = selectBusinessIds(visibleBusinessIds, filter);
  const conditions = [sql`allocation.businessId IN (${sql.join(businessIds)})`];
  if (range) conditions.push(sql`allocation.date BETWEEN ${range.startDate} AND ${range.endDate}`);
  if (kind) conditions.push(sql`allocation.kind = ${kind}`);
  if (categoryId) conditions.push(sql`allocation.categoryId = ${categoryId}`);
  if (eventId) conditions.push(sql`allocation.eventId = ${eventId}`);
  if (filter.minAmountCents) conditions.push(sql`allocation.amountCents >= ${filter.minAmountCents}`);
  if (filter.maxAmountCents) conditions.push(sql`allocation.amountCents <= ${filter.maxAmountCents}`);
  if (paymentLabelId) {
    conditions.push(sql`(SELECT 1 FROM item INDEXED BY item_id_by_payment_label
      WHERE paymentLabelId = ${paymentLabelId} AND item.id = allocation.itemId)`);
  }
  if (contactId) {
    conditions.push(sql`allocation.itemId IN (SELECT itemId FROM item_contact WHERE contactId = ${contactId})`);
  }
  if (typeof hasReceipt === 'boolean') conditions.push(hasReceipt ? HAS_RECEIPT : sql`NOT ${HAS_RECEIPT}`);
  if (typeof isReconciled === 'boolean') conditions.push(isReconciled ? IS_RECONCILED : sql`NOT ${IS_RECONCILED}`);
  return sql.join(conditions, sql` AND `);
}

/** Without statistics SQLite prefers the primary key, and would scan a whole business for one contact or event. */
function getAllocationTable({ contactId, eventId }: LedgerFilter): RawBuilder<unknown> {
  if (contactId) return sql`allocation INDEXED BY allocation_by_item`;
  return eventId ? sql`allocation INDEXED BY allocation_by_event` : sql`allocation`;
}

/** Returns null when `filter` has no search terms. */
function buildItemMatchQuery(visibleBusinessIds: string[], filter: LedgerFilter): RawBuilder<SearchMatch> | null {
  const terms = splitSearchTerms(filter.searchText ?? '');
  if (terms.length === 0) return null;
  const businessIds = selectBusinessIds(visibleBusinessIds, filter);
  return buildMatchQuery({ recordType: 'item', terms, businessIds, range: filter.range });
}

/** The page is cut before the join, so that only its own rows read `item` and `attachment`. */
function buildPageQuery(filter: LedgerFilter, condition: RawBuilder<unknown>, page: Page): RawBuilder<EntryRow> {
  const { cursor } = page;
  const cursorCondition = cursor
    ? sql`(date, createdAt, itemId, allocationIndex)
        < (${cursor.date}, ${cursor.createdAt}, ${cursor.itemId}, ${cursor.allocationIndex})`
    : sql`TRUE`;
  return sql`SELECT ${ENTRY_JSON}
    FROM (
      SELECT * FROM ${getAllocationTable(filter)} WHERE ${cursorCondition} AND ${condition}
      ORDER BY date DESC, createdAt DESC, itemId DESC, allocationIndex DESC LIMIT ${sql.lit(page.size)}
    ) AS allocation
    CROSS JOIN item ON item.id = allocation.itemId
    ORDER BY allocation.date DESC, allocation.createdAt DESC, allocation.itemId DESC, allocation.allocationIndex DESC`;
}

/** A page holds `page.size` items with all their matching entries, so that the cursor is one document id. */
function buildSearchPageQuery(
  matchQuery: RawBuilder<SearchMatch>,
  condition: RawBuilder<unknown>,
  page: Page,
): RawBuilder<EntryRow> {
  const cursorCondition = page.cursor
    ? sql`documentId < (SELECT id FROM item_document WHERE recordId = ${page.cursor.itemId})`
    : sql`TRUE`;
  return sql`SELECT ${ENTRY_JSON}
    FROM (
      SELECT * FROM ${matchQuery}
      WHERE ${cursorCondition}
        AND (SELECT 1 FROM allocation INDEXED BY allocation_by_item WHERE allocation.itemId = recordId AND ${condition})
      ORDER BY documentId DESC LIMIT ${sql.lit(page.size)}
    )
    CROSS JOIN allocation INDEXED BY allocation_by_item ON allocation.itemId = recordId AND ${condition}
    CROSS JOIN item ON item.id = recordId
    ORDER BY documentId DESC, allocation.allocationIndex DESC`;
}

/** Lists the entries that match `filter`, newest first, starting after `page.cursor`. */
export async function listLedgerEntries(
  database: Database,
  visibleBusinessIds: string[],
  filter: LedgerFilter,
  page: Page,
): Promise<LedgerEntry[]> {
  const condition = buildFilterCondition(visibleBusinessIds, filter);
  const matchQuery = buildItemMatchQuery(visibleBusinessIds, filter);
  const query = matchQuery
    ? buildSearchPageQuery(matchQuery, condition, page)
    : buildPageQuery(filter, condition, page);
  const { rows } = await query.execute(database);
  return rows.map((row) => JSON.parse(row.entryJson) as LedgerEntry);
}

export async function sumLedgerEntries(
  database: Database,
  visibleBusinessIds: string[],
  filter: LedgerFilter,
): Promise<LedgerTotals> {
  const matchQuery = buildItemMatchQuery(visibleBusinessIds, filter);
  const source = matchQuery
    ? sql`${matchQuery} CROSS JOIN allocation INDEXED BY allocation_by_item ON allocation.itemId = recordId`
    : getAllocationTable(filter);
  const { rows } = await sql<LedgerTotals>`SELECT ${TOTAL_COLUMNS}
    FROM ${source} WHERE ${buildFilterCondition(visibleBusinessIds, filter)}`.execute(database);
  return rows[0] ?? EMPTY_LEDGER_TOTALS;
}

/** Sums the entries of each event that has any. */
export async function sumLedgerEntriesByEvent(
  database: Database,
): Promise<(LedgerTotals & { eventId: string; businessId: string })[]> {
  const { rows } = await sql<LedgerTotals & { eventId: string; businessId: string }>`
    SELECT eventId, businessId, ${TOTAL_COLUMNS} FROM allocation INDEXED BY allocation_by_event
    WHERE eventId IS NOT NULL GROUP BY eventId, businessId`.execute(database);
  return rows;
}
