import { type RawBuilder, sql } from 'kysely';
import type { CalendarDate, DateRange } from '../domain/dates/calendarDate';
import { DUPLICATE_WINDOW_DAYS } from '../domain/items/duplicates';
import type { Item, ItemKind } from '../domain/items/item';
import type { Trip } from '../domain/trips/trip';
import { matchAny, matchRange } from './reportRepository';
import { decodeRow } from './rowCodec';
import type { Database, RowOf } from './schema';

export type BusinessRange = { businessId: string; range: DateRange };

/** `amountCents` is the business's own part. */
export type ItemSummary = { id: string; kind: ItemKind; merchant: string; date: CalendarDate; amountCents: number };

function matchParts({ businessId, range }: BusinessRange): RawBuilder<boolean> {
  return sql`part.businessId = ${businessId} AND ${matchRange('part.date', range)}`;
}

async function listItemSummaries(
  database: Database,
  scope: BusinessRange,
  condition: RawBuilder<unknown>,
): Promise<ItemSummary[]> {
  const { rows } = await sql<ItemSummary>`
    SELECT item.id, item.kind, item.merchant, item.date, sum(part.amountCents) AS amountCents
    FROM allocation AS part CROSS JOIN item ON item.id = part.itemId
    WHERE ${matchParts(scope)} AND ${condition}
    GROUP BY part.date, part.createdAt, part.itemId
    ORDER BY part.date, part.createdAt, part.itemId
  `.execute(database);
  return rows;
}

export function listItemsOutsideCategories(
  database: Database,
  scope: BusinessRange,
  categoryIds: string[],
): Promise<ItemSummary[]> {
  return listItemSummaries(database, scope, sql`NOT ${matchAny('part.categoryId', categoryIds)}`);
}

export function listExpensesWithoutReceipt(
  database: Database,
  scope: BusinessRange,
  rule: { thresholdCents: number; anyAmountCategoryIds: string[]; exemptCategoryIds: string[] },
): Promise<ItemSummary[]> {
  return listItemSummaries(
    database,
    scope,
    sql`part.kind = 'expense' AND NOT ${matchAny('part.categoryId', rule.exemptCategoryIds)}
      AND (item.amountCents >= ${rule.thresholdCents} OR ${matchAny('part.categoryId', rule.anyAmountCategoryIds)})
      AND NOT EXISTS (SELECT 1 FROM attachment WHERE itemId = part.itemId AND deletedAt IS NULL AND type <> 'audio')`,
  );
}

/** Lists the items that hold the same file as an earlier item of the same kind and business. */
export function listItemsWithRepeatedFile(database: Database, scope: BusinessRange): Promise<ItemSummary[]> {
  return listItemSummaries(
    database,
    scope,
    sql`EXISTS (
      SELECT 1 FROM attachment AS own
      CROSS JOIN attachment AS copy ON copy.sourceSha256 = own.sourceSha256 AND copy.itemId <> own.itemId
      CROSS JOIN allocation AS other ON other.itemId = copy.itemId
      WHERE own.itemId = part.itemId AND own.deletedAt IS NULL AND copy.deletedAt IS NULL
        AND +other.businessId = part.businessId AND other.kind = part.kind
        AND (other.createdAt, other.itemId) < (part.createdAt, part.itemId)
    )`,
  );
}

/** Lists, oldest first, the items that have the amount of another one within the duplicate window. */
export async function listItemsWithRepeatedAmount(database: Database, scope: BusinessRange): Promise<Item[]> {
  const windowDays = sql.lit(DUPLICATE_WINDOW_DAYS);
  const { rows } = await sql<RowOf<'item'>>`
    WITH counted AS (
      SELECT id, count(*) OVER (
        PARTITION BY amountCents ORDER BY julianday(date) RANGE BETWEEN ${windowDays} PRECEDING AND ${windowDays} FOLLOWING
      ) AS itemCount
      FROM item WHERE id IN (SELECT itemId FROM allocation AS part WHERE ${matchParts(scope)})
    )
    SELECT item.* FROM counted CROSS JOIN item ON item.id = counted.id
    WHERE itemCount > 1
    ORDER BY item.date, item.createdAt, item.id
  `.execute(database);
  return rows.map((row) => decodeRow('item', row));
}

/** Lists the trips that await review, and the business trips without a purpose or destination. */
export async function listIncompleteTrips(database: Database, { businessId, range }: BusinessRange): Promise<Trip[]> {
  const rows = await database
    .selectFrom('trip')
    .selectAll()
    .where('businessId', '=', businessId)
    .where(matchRange('date', range))
    .where('deletedAt', 'is', null)
    .where(sql<boolean>`(status = 'review' OR (tripType = 'business' AND (purpose = '' OR endLabel = '')))`)
    .orderBy('date')
    .execute();
  return rows.map((row) => decodeRow('trip', row));
}

/** Lists, oldest first, the business trips that have the date and the distance of another one. */
export async function listTripsWithRepeatedDistance(
  database: Database,
  { businessId, range }: BusinessRange,
): Promise<Trip[]> {
  const { rows } = await sql<RowOf<'trip'>>`
    WITH counted AS (
      SELECT id, count(*) OVER (PARTITION BY date, distanceTenths) AS tripCount FROM trip
      WHERE businessId = ${businessId} AND ${matchRange('date', range)}
        AND deletedAt IS NULL AND status = 'saved' AND tripType = 'business'
    )
    SELECT trip.* FROM counted CROSS JOIN trip ON trip.id = counted.id
    WHERE tripCount > 1
    ORDER BY trip.date, trip.createdAt, trip.id
  `.execute(database);
  return rows.map((row) => decodeRow('trip', row));
}

/** Returns one attachment id per receipt in the Inbox, oldest first. */
export async function listUnfiledAttachmentIds(database: Database): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    SELECT min(id) AS id FROM attachment WHERE itemId IS NULL AND deletedAt IS NULL
    GROUP BY +captureId ORDER BY min(createdAt), id
  `.execute(database);
  return rows.map(({ id }) => id);
}

export async function mapAnswerReasons(
  database: Database,
  businessId: string,
  year: number,
): Promise<Map<string, string>> {
  const rows = await database
    .selectFrom('checklist_answer')
    .select(['id', 'reason'])
    .where('businessId', '=', businessId)
    .where('year', '=', year)
    .where('deletedAt', 'is', null)
    .execute();
  return new Map(rows.map(({ id, reason }) => [id, reason]));
}
