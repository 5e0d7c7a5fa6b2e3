import { buildCategoryCatalog, type CategoryCatalog } from '../domain/categories/categoryCatalog';
import { listLiveRecords } from './recordStore';
import type { Database } from './schema';

export async function loadCategoryCatalog(database: Database): Promise<CategoryCatalog> {
  return buildCategoryCatalog(await listLiveRecords(database, 'category'));
}
