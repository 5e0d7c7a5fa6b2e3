import { type RawBuilder, sql } from 'kysely';
import type { Business } from '../domain/businesses/business';
import type { CalendarDate, DateRange } from '../domain/dates/calendarDate';
import { getYearRange, intersectRanges, listCalendarYears } from '../domain/dates/periods';
import type { ItemKind } from '../domain/items/item';
import { ANONYMOUS_BUSINESS_ID } from '../domain/recentlyDeleted/businessPurge';
import type { AllocationDetail, AllocationSum, Purchase } from '../domain/tax/allocations';
import { decodeRow } from './rowCodec';
import type { Database } from './schema';

// The larger results are returned as one JSON value, which reaches JavaScript several times faster than rows do.
// Its elements are tuples, because keys would be half of the text.

// Listing every value of a leading index column lets SQLite search the columns after it.
const IN_ANY_BUSINESS = sql`businessId IN (SELECT id FROM business UNION ALL SELECT ${ANONYMOUS_BUSINESS_ID})`;

export function matchRange(column: string, { startDate, endDate }: DateRange): RawBuilder<boolean> {
  return sql`${sql.raw(column)} BETWEEN ${startDate} AND ${endDate}`;
}

export function matchAny(column: string, values: string[]): RawBuilder<boolean> {
  return values.length > 0 ? sql`${sql.raw(column)} IN (${sql.join(values)})` : sql`FALSE`;
}

/** Also names the calendar years of `range`, with which the indexes of reports begin. */
export function matchIndexedRange(column: string, range: DateRange): RawBuilder<boolean> {
  const years = listCalendarYears(range).map((year) => String(year).padStart(4, '0'));
  const yearCondition = matchAny(`substr(${column}, 1, 4)`, years);
  const isWholeYears = range.startDate.endsWith('-01-01') && range.endDate.endsWith('-12-31');
  // The unary plus keeps SQLite from preferring the primary key.
  return isWholeYears ? yearCondition : sql`${yearCondition} AND ${matchRange(`+${column}`, range)}`;
}

/** Includes locked and deleted businesses. The caller must not display them. */
export async function listAllBusinesses(database: Database): Promise<Business[]> {
  const rows = await database.selectFrom('business').selectAll().orderBy('createdAt').orderBy('id').execute();
  return rows.map((row) => decodeRow('business', row));
}

type SumFilter = { businessIds: string[]; range: DateRange; omittedCategoryIds: string[]; isMonthly: boolean };

type SumTuple = [businessId: string, categoryId: string, kind: ItemKind, date: CalendarDate, amountCents: number];

/** Sums the allocations of income and expenses by business, category and calendar year or, with `isMonthly`, month. */
export async function sumAllocations(database: Database, filter: SumFilter): Promise<AllocationSum[]> {
  const tuples: SumTuple[] = [];
  // Within one calendar year the index is in the order of the groups, so nothing is sorted.
  for (const year of listCalendarYears(filter.range)) {
    const range = intersectRanges(filter.range, getYearRange(year, 1));
    const startDate = filter.isMonthly ? sql`substr(date, 1, 7) || '-01'` : range.startDate;
    const { rows } = await sql<{ sums: string }>`
      SELECT json_group_array(json_array(businessId, categoryId, kind, startDate, amountCents)) AS sums
      FROM (
        SELECT businessId, categoryId, kind, ${startDate} AS startDate, sum(amountCents) AS amountCents
        FROM allocation INDEXED BY allocation_by_year
        WHERE ${matchIndexedRange('date', range)} AND ${matchAny('businessId', filter.businessIds)}
        GROUP BY businessId, categoryId, kind ${filter.isMonthly ? sql`, substr(date, 1, 7)` : sql``}
      )
    `.execute(database);
    tuples.push(...rows.flatMap(({ sums }) => JSON.parse(sums) as SumTuple[]));
  }
  return tuples
    .map(([businessId, categoryId, kind, date, amountCents]) => ({ businessId, categoryId, kind, date, amountCents }))
    .filter(({ kind, categoryId }) => kind !== 'refund' && !filter.omittedCategoryIds.includes(categoryId));
}

type DetailTuple = [
  ...SumTuple,
  itemId: string,
  allocationIndex: number,
  merchant: string,
  purchase: Purchase | null,
  earlierRefundsCents: number,
];

function decodeDetail(tuple: DetailTuple): AllocationDetail {
  const [
    businessId,
    categoryId,
    kind,
    date,
    amountCents,
    itemId,
    allocationIndex,
    merchant,
    purchase,
    earlierRefundsCents,
  ] = tuple;
  return {
    businessId,
    categoryId,
    kind,
    date,
    amountCents,
    itemId,
    allocationIndex,
    merchant,
    purchase,
    earlierRefundsCents,
  };
}

async function listDetails(database: Database, condition: RawBuilder<boolean>): Promise<AllocationDetail[]> {
  const { rows } = await sql<{ details: string }>`
    SELECT json_group_array(json_array(
      part.businessId, part.categoryId, part.kind, part.date, part.amountCents,
      part.itemId, part.allocationIndex, item.merchant,
      CASE WHEN purchase.id IS NOT NULL THEN json_object(
        'id', purchase.id, 'date', purchase.date, 'createdAt', purchase.createdAt, 'vehicleId', purchase.vehicleId,
        'allocations', json(purchase.allocations), 'contactIds', json(purchase.contactIds)
      ) END,
      CASE WHEN purchase.id <> item.id THEN (
        SELECT coalesce(sum(earlierPart.amountCents), 0)
        FROM item AS earlier CROSS JOIN allocation AS earlierPart ON earlierPart.itemId = earlier.id
        WHERE earlier.linkedPurchaseId = purchase.id AND earlier.kind = 'refund'
          AND (earlier.date, earlier.createdAt, earlier.id) < (item.date, item.createdAt, item.id)
          AND earlierPart.businessId = part.businessId AND earlierPart.date = earlier.date
          AND earlierPart.allocationIndex = part.allocationIndex
      ) ELSE 0 END
    )) AS details
    FROM allocation AS part
    CROSS JOIN item ON item.id = part.itemId
    LEFT JOIN item AS purchase ON purchase.id = coalesce(iif(item.kind = 'refund', item.linkedPurchaseId, NULL), item.id)
      AND purchase.deletedAt IS NULL AND (purchase.id = item.id OR purchase.kind = 'expense')
    WHERE ${condition}
  `.execute(database);
  return rows.flatMap(({ details }) => JSON.parse(details) as DetailTuple[]).map(decodeDetail);
}

type DetailFilter = { businessIds: string[]; range: DateRange; isRefundsOnly: boolean; omittedCategoryIds: string[] };

export function listBusinessDetails(database: Database, filter: DetailFilter): Promise<AllocationDetail[]> {
  const { businessIds, range, isRefundsOnly, omittedCategoryIds } = filter;
  return listDetails(
    database,
    sql`${matchAny('part.businessId', businessIds)} AND ${matchRange('part.date', range)}
      AND NOT ${matchAny('part.categoryId', omittedCategoryIds)} ${isRefundsOnly ? sql`AND part.kind = 'refund'` : sql``}`,
  );
}

export function listCategoryDetails(
  database: Database,
  businessIds: string[],
  categoryIds: string[],
  range: DateRange,
): Promise<AllocationDetail[]> {
  return listDetails(
    database,
    sql`${matchAny('part.categoryId', categoryIds)} AND ${matchAny('part.businessId', businessIds)}
      AND ${matchIndexedRange('part.date', range)}`,
  );
}

/** Reads every business, locked and deleted ones included. The caller must not display their records. */
export function listPooledDetails(
  database: Database,
  categoryIds: string[],
  range: DateRange,
): Promise<AllocationDetail[]> {
  return listDetails(
    database,
    sql`${matchAny('part.categoryId', categoryIds)} AND ${IN_ANY_BUSINESS}
      AND ${matchIndexedRange('part.date', range)}`,
  );
}

export async function hasRecordsInRange(database: Database, businessIds: string[], range: DateRange): Promise<boolean> {
  const condition = sql`${matchAny('businessId', businessIds)} AND ${matchRange('date', range)}`;
  const { rows } = await sql`
    SELECT 1 FROM allocation WHERE ${condition}
    UNION ALL SELECT 1 FROM trip WHERE ${condition} AND deletedAt IS NULL
    LIMIT 1
  `.execute(database);
  return rows.length > 0;
}
