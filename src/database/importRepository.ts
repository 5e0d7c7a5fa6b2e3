import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { DateRange } from '../domain/dates/calendarDate';
import type { Item } from '../domain/items/item';
import type { RecordFields } from '../domain/records/recordMetadata';
import type { RecordOf } from '../domain/records/recordTypes';
import { decodeRow } from './rowCodec';
import type { Database, Schema } from './schema';
import { selectValues } from './selectValues';

type ImportedRecordType = 'item' | 'trip' | 'vehicle';

export async function listPurgedIds(
  database: Database,
  recordType: ImportedRecordType,
  ids: string[],
): Promise<string[]> {
  const rows = await database
    .selectFrom('tombstone')
    .select('recordId')
    .where('recordType', '=', recordType)
    .where('recordId', 'in', selectValues(ids))
    .execute();
  return rows.map(({ recordId }) => recordId);
}

/** Returns those of `records` that are not live yet, so that an import never overwrites the owner's edits. */
export async function omitLiveRecords<Fields extends { id: string }>(
  database: Database,
  recordType: ImportedRecordType,
  records: Fields[],
): Promise<Fields[]> {
  const ids = records.map(({ id }) => id);
  const storedRows = await database
    .selectFrom(recordType)
    .select(['id', 'deletedAt'])
    .where('id', 'in', selectValues(ids))
    .execute();
  const liveIds = new Set(storedRows.filter(({ deletedAt }) => deletedAt === null).map(({ id }) => id));
  return records.filter(({ id }) => !liveIds.has(id));
}

type ItemIdQuery = SelectQueryBuilder<Schema, 'allocation', { itemId: string }>;

function selectItemIds(database: Database, businessIds: string[], range: DateRange): ItemIdQuery {
  return database
    .selectFrom('allocation')
    .select('itemId')
    .where('businessId', 'in', businessIds)
    .where((eb) => eb.between('date', range.startDate, range.endDate));
}

async function listNewestFirst(database: Database, itemIds: ItemIdQuery | RawBuilder<string>): Promise<Item[]> {
  const rows = await database
    .selectFrom('item')
    .selectAll()
    .where('id', 'in', itemIds)
    .orderBy('date', 'desc')
    .orderBy('id')
    .execute();
  return rows.map((row) => decodeRow('item', row));
}

/** Lists the ids of the live items that have a part in one of `businessIds`, newest first. */
export async function listItemIdsInRange(
  database: Database,
  businessIds: string[],
  range: DateRange,
): Promise<string[]> {
  const rows = await selectItemIds(database, businessIds, range).orderBy('date', 'desc').orderBy('itemId').execute();
  return [...new Set(rows.map(({ itemId }) => itemId))];
}

/** Lists the items with `itemIds`, newest first. */
export function listItemsByIds(database: Database, itemIds: string[]): Promise<Item[]> {
  return listNewestFirst(database, selectValues(itemIds));
}

/** Lists the items in `range` that were recorded from a statement row. Only they share their id with a link. */
export function listStatementItemsInRange(
  database: Database,
  businessIds: string[],
  range: DateRange,
): Promise<Item[]> {
  const hasOwnLink = sql<boolean>`EXISTS (SELECT 1 FROM statement_link
    WHERE statement_link.id = allocation.itemId AND statement_link.deletedAt IS NULL)`;
  return listNewestFirst(database, selectItemIds(database, businessIds, range).where(hasOwnLink));
}

/** Lists the live links that have one of `linkIds` or one of `itemIds`. Their items may be deleted. */
export function listStatementLinks(
  database: Database,
  { linkIds = [], itemIds = [] }: { linkIds?: string[]; itemIds?: string[] },
): Promise<RecordFields<RecordOf<'statement_link'>>[]> {
  return database
    .selectFrom('statement_link')
    .select(['id', 'itemId', 'paymentLabelId', 'formatId'])
    .where((eb) => eb('id', 'in', selectValues(linkIds)).or('itemId', 'in', selectValues(itemIds)))
    .where('deletedAt', 'is', null)
    .execute();
}

/** True when a live item of the business has the payment label, or was reconciled against its statement. */
export async function isPaymentLabelUsedByBusiness(
  database: Database,
  paymentLabelId: string,
  businessId: string,
): Promise<boolean> {
  const row = await database
    .selectFrom('allocation')
    .innerJoin('item', 'item.id', 'allocation.itemId')
    .leftJoin('statement_link as link', (join) =>
      join.onRef('link.itemId', '=', 'item.id').on('link.deletedAt', 'is', null),
    )
    .select('item.id')
    .where('allocation.businessId', '=', businessId)
    .where((eb) => eb('item.paymentLabelId', '=', paymentLabelId).or('link.paymentLabelId', '=', paymentLabelId))
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}

/** Lists the distinct merchants of live items, in every business. The caller must not display them unfiltered. */
export async function listAllMerchants(database: Database): Promise<string[]> {
  const rows = await database
    .selectFrom('item')
    .select(sql<string>`merchant COLLATE NOCASE`.as('merchant'))
    .distinct()
    .where('deletedAt', 'is', null)
    .execute();
  return rows.map(({ merchant }) => merchant);
}
