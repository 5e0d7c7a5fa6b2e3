import { type RawBuilder, sql } from 'kysely';
import type { Business } from '../domain/businesses/business';
import type { CalendarDate, DateRange } from '../domain/dates/calendarDate';
import { getYearRange, listCalendarYears } from '../domain/dates/periods';
import { ANONYMOUS_BUSINESS_ID } from '../domain/recentlyDeleted/businessPurge';
import type { DistanceSum } from '../domain/reports/journal';
import type { AllocationDetail, AllocationSum } from '../domain/tax/allocations';
import type { AnnualDistance } from '../domain/tax/vehicleUse';
import { decodeRow } from './rowCodec';
import type { Database } from './schema';

// The larger results are returned as one JSON value, which reaches JavaScript several times faster than rows do.

// These literals repeat the condition of the partial index, which a bound parameter would not match.
const BUSINESS_TRIPS = sql`trip INDEXED BY trip_business_distance
  WHERE deletedAt IS NULL AND status = 'saved' AND tripType = 'business'`;

// Listing every value of a leading index column lets SQLite search the columns after it.
const IN_ANY_BUSINESS = sql`businessId IN (SELECT id FROM business UNION ALL SELECT ${ANONYMOUS_BUSINESS_ID})`;

export function matchRange(column: string, { startDate, endDate }: DateRange): RawBuilder<boolean> {
  return sql`${sql.raw(column)} BETWEEN ${startDate} AND ${endDate}`;
}

export function matchAny(column: string, values: string[]): RawBuilder<boolean> {
  return values.length > 0 ? sql`${sql.raw(column)} IN (${sql.join(values)})` : sql`FALSE`;
}

/** Also names the calendar years of `range`, with which the indexes of reports begin. */
function matchIndexedRange(column: string, range: DateRange): RawBuilder<boolean> {
  // The unary plus keeps SQLite from preferring the primary key.
  const years = listCalendarYears(range).map((year) => String(year).padStart(4, '0'));
  return sql`${matchAny(`substr(${column}, 1, 4)`, years)} AND ${matchRange(`+${column}`, range)}`;
}

/** Includes locked and deleted businesses. The caller must not display them. */
export async function listAllBusinesses(database: Database): Promise<Business[]> {
  const rows = await database.selectFrom('business').selectAll().orderBy('createdAt').orderBy('id').execute();
  return rows.map((row) => decodeRow('business', row));
}

type SumFilter = { businessIds: string[]; range: DateRange; omittedCategoryIds: string[]; isMonthly: boolean };

/** Sums the allocations of income and expenses by business and category and, with `isMonthly`, by month. */
export async function sumAllocations(database: Database, filter: SumFilter): Promise<AllocationSum[]> {
  const { rows } = await sql<{ sums: string }>`
    SELECT json_group_array(
      json_object(
        'businessId', businessId, 'categoryId', categoryId, 'kind', kind, 'date', date, 'amountCents', amountCents
      )
    ) AS sums
    FROM (
      SELECT businessId, categoryId, kind, min(date) AS date, sum(amountCents) AS amountCents
      FROM allocation INDEXED BY allocation_by_year
      WHERE ${matchIndexedRange('date', filter.range)} AND ${matchAny('businessId', filter.businessIds)}
      GROUP BY businessId, categoryId, kind ${filter.isMonthly ? sql`, substr(date, 1, 7)` : sql``}
    )
  `.execute(database);
  return rows
    .flatMap(({ sums }) => JSON.parse(sums) as AllocationSum[])
    .filter(({ kind, categoryId }) => kind !== 'refund' && !filter.omittedCategoryIds.includes(categoryId));
}

async function listDetails(database: Database, condition: RawBuilder<boolean>): Promise<AllocationDetail[]> {
  const { rows } = await sql<{ details: string }>`
    SELECT json_group_array(json_object(
      'businessId', part.businessId, 'categoryId', part.categoryId, 'date', part.date, 'amountCents', part.amountCents,
      'itemId', part.itemId, 'allocationIndex', part.allocationIndex, 'kind', part.kind, 'merchant', item.merchant,
      'purchase', CASE WHEN purchase.id IS NOT NULL THEN json_object(
        'id', purchase.id, 'date', purchase.date, 'createdAt', purchase.createdAt, 'vehicleId', purchase.vehicleId,
        'allocations', json(purchase.allocations), 'contactIds', json(purchase.contactIds)
      ) END,
      'earlierRefundsCents', CASE WHEN purchase.id <> item.id THEN (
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
  return rows.flatMap(({ details }) => JSON.parse(details) as AllocationDetail[]);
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

/** Sums business miles by business, vehicle and month. A month is divided at each of `rateChangeDates`. */
export async function sumDistances(
  database: Database,
  businessIds: string[],
  range: DateRange,
  rateChangeDates: CalendarDate[],
): Promise<DistanceSum[]> {
  const groups = [
    sql`businessId, vehicleId, substr(date, 1, 7)`,
    ...rateChangeDates.map((date) => sql`date >= ${date}`),
  ];
  const { rows } = await sql<DistanceSum>`
    SELECT businessId, vehicleId, min(date) AS date, sum(distanceTenths) AS distanceTenths
    FROM ${BUSINESS_TRIPS} AND ${matchIndexedRange('date', range)} AND ${matchAny('businessId', businessIds)}
    GROUP BY ${sql.join(groups)}
    ORDER BY min(date), businessId, vehicleId
  `.execute(database);
  return rows;
}

/** Reads every business, locked and deleted ones included. The caller must not display their miles. */
export async function sumAnnualDistances(database: Database, calendarYears: number[]): Promise<AnnualDistance[]> {
  const distances: AnnualDistance[] = [];
  for (const year of new Set(calendarYears)) {
    const { rows } = await sql<Omit<AnnualDistance, 'year'>>`
      SELECT businessId, vehicleId, sum(distanceTenths) AS distanceTenths
      FROM ${BUSINESS_TRIPS} AND ${matchIndexedRange('date', getYearRange(year, 1))}
      GROUP BY businessId, vehicleId
    `.execute(database);
    distances.push(...rows.map((row) => ({ ...row, year })));
  }
  return distances;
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
