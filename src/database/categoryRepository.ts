import { UNCATEGORIZED } from '../domain/categories/bundledCategories';
import { buildCategoryCatalog, type CategoryCatalog } from '../domain/categories/categoryCatalog';
import { listLiveRecords } from './recordStore';
import type { Database } from './schema';

export async function loadCategoryCatalog(database: Database): Promise<CategoryCatalog> {
  return buildCategoryCatalog(await listLiveRecords(database, 'category'));
}

const RECENT_ALLOCATION_COUNT = 300;

/** Lists the categories of the latest entries, most used first. */
export async function listFrequentCategoryIds(database: Database, visibleBusinessIds: string[]): Promise<string[]> {
  const recent = database
    .selectFrom('allocation')
    .select('categoryId')
    .where('businessId', 'in', visibleBusinessIds)
    .orderBy('date', 'desc')
    .limit(RECENT_ALLOCATION_COUNT);
  const rows = await database
    .selectFrom(recent.as('recent'))
    .select('categoryId')
    .where('categoryId', '<>', UNCATEGORIZED.id)
    .groupBy('categoryId')
    .orderBy((eb) => eb.fn.countAll(), 'desc')
    .execute();
  return rows.map((row) => row.categoryId);
}
