import type { Database } from './schema';

/** Counts the uses of `paymentLabelId` among the latest `itemCount` items of `businessId`. */
export async function countRecentCardUses(
  database: Database,
  { businessId, paymentLabelId, itemCount }: { businessId: string; paymentLabelId: string; itemCount: number },
): Promise<number> {
  const latestItemIds = database
    .selectFrom('allocation')
    .select('itemId')
    .where('businessId', '=', businessId)
    .orderBy('date', 'desc')
    .limit(itemCount);
  const { useCount } = await database
    .selectFrom(latestItemIds.as('latest'))
    .innerJoin('item', 'item.id', 'latest.itemId')
    .select(({ fn }) => fn.countAll<number>().filterWhere('item.paymentLabelId', '=', paymentLabelId).as('useCount'))
    .executeTakeFirstOrThrow();
  return useCount;
}
