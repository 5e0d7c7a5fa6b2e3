import { type SelectQueryBuilder, sql } from 'kysely';
import type { DateRange } from '../domain/dates/calendarDate';
import type { Item } from '../domain/items/item';
import { decodeRow } from './rowCodec';
import type { Database, RowOf, Schema } from './schema';

const MERCHANT_IGNORING_CASE = sql<string>`item.merchant COLLATE NOCASE`;

function decodeItems(rows: RowOf<'item'>[]): Item[] {
  return rows.map((row) => decodeRow('item', row));
}

/** Selects the live items that have a part in a visible business. */
function selectVisibleItems(
  database: Database,
  visibleBusinessIds: string[],
): SelectQueryBuilder<Schema, 'item', object> {
  return database
    .selectFrom('item')
    .where('item.deletedAt', 'is', null)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('allocation')
          .select('allocation.itemId')
          .whereRef('allocation.itemId', '=', 'item.id')
          // The unary plus keeps SQLite from scanning a whole business instead of using the caller's index.
          .where(sql`+allocation.businessId`, 'in', visibleBusinessIds),
      ),
    );
}

/** Lists the refunds of a purchase, deleted ones included, in the order in which they are apportioned. */
export async function listAllRefunds(database: Database, purchaseId: string): Promise<Item[]> {
  return decodeItems(
    await database
      .selectFrom('item')
      .selectAll()
      .where('linkedPurchaseId', '=', purchaseId)
      .orderBy('date')
      .orderBy('createdAt')
      .orderBy('id')
      .execute(),
  );
}

export async function listLiveRefunds(database: Database, purchaseId: string): Promise<Item[]> {
  return (await listAllRefunds(database, purchaseId)).filter((refund) => refund.deletedAt === null);
}

/** Returns what is still refundable of each of `purchaseIds`. */
export async function mapRefundableCents(database: Database, purchaseIds: string[]): Promise<Map<string, number>> {
  const refundedCents = sql<number>`(SELECT coalesce(sum(refund.amountCents), 0) FROM item AS refund
    WHERE refund.linkedPurchaseId = item.id AND refund.deletedAt IS NULL)`;
  const rows = await database
    .selectFrom('item')
    .select(['id', 'amountCents', refundedCents.as('refundedCents')])
    .where('id', 'in', purchaseIds)
    .execute();
  return new Map(rows.map((row) => [row.id, row.amountCents - row.refundedCents]));
}

export async function listItemsWithAmount(
  database: Database,
  visibleBusinessIds: string[],
  range: DateRange,
  amountCents: number,
): Promise<Item[]> {
  const rows = await database
    .selectFrom('allocation')
    .innerJoin('item', 'item.id', 'allocation.itemId')
    .selectAll('item')
    .distinct()
    .where('allocation.businessId', 'in', visibleBusinessIds)
    .where((eb) => eb.between('allocation.date', range.startDate, range.endDate))
    .where('item.amountCents', '=', amountCents)
    .execute();
  return decodeItems(rows);
}

/** Lists the items that already hold a file identical to a page of `captureIds`. */
export async function listItemsWithSameFile(
  database: Database,
  visibleBusinessIds: string[],
  captureIds: string[],
): Promise<Item[]> {
  const itemIds = database
    .selectFrom('attachment as added')
    .innerJoin('attachment as filed', (join) =>
      join.on((eb) =>
        eb('filed.sourceSha256', '=', eb.ref('added.sourceSha256')).or(
          'filed.sha256',
          '=',
          eb.ref('added.sourceSha256'),
        ),
      ),
    )
    .select('filed.itemId')
    .where('added.captureId', 'in', captureIds)
    .where('filed.deletedAt', 'is', null);
  return decodeItems(
    await selectVisibleItems(database, visibleBusinessIds).selectAll().where('id', 'in', itemIds).execute(),
  );
}

/** Lists the latest items of `merchant`, newest first. */
export async function listLatestMerchantItems(
  database: Database,
  visibleBusinessIds: string[],
  merchant: string,
  maxCount: number,
): Promise<Item[]> {
  return decodeItems(
    await selectVisibleItems(database, visibleBusinessIds)
      .selectAll()
      .where(MERCHANT_IGNORING_CASE, '=', merchant)
      .orderBy('date', 'desc')
      .limit(maxCount)
      .execute(),
  );
}

/** Lists distinct merchants in alphabetical order. Each takes one index lookup, however many items it has. */
export async function listMerchantsWithPrefix(
  database: Database,
  visibleBusinessIds: string[],
  prefix: string,
  maxCount: number,
): Promise<string[]> {
  const merchants: string[] = [];
  while (merchants.length < maxCount) {
    const row = await selectVisibleItems(database, visibleBusinessIds)
      .select('merchant')
      .where(MERCHANT_IGNORING_CASE, '>', merchants.at(-1) ?? prefix)
      .where(MERCHANT_IGNORING_CASE, '<', `${prefix}\u{10ffff}`)
      .orderBy(MERCHANT_IGNORING_CASE)
      .limit(1)
      .executeTakeFirst();
    if (!row) break;
    merchants.push(row.merchant);
  }
  return merchants;
}
