import { loadCategoryCatalog } from '../../database/categoryRepository';
import { listOtherBusinessesUsage, listPurgedBusinessIds } from '../../database/purgeRepository';
import type { Database } from '../../database/schema';
import type { Business } from '../../domain/businesses/business';
import { getCategory } from '../../domain/categories/categoryCatalog';
import { ANONYMOUS_BUSINESS_ID, type BusinessPurge } from '../../domain/recentlyDeleted/businessPurge';

export async function planBusinessPurge(database: Database, business: Business): Promise<BusinessPurge> {
  const catalog = await loadCategoryCatalog(database);
  const { categoryIds, vehicleIds } = await listOtherBusinessesUsage(database, business.id);
  const hasOtherGifts = categoryIds.some((id) => getCategory(catalog, id).taxTreatment === 'gift');
  return {
    businessId: business.id,
    purgedBusinessIds: [business.id, ANONYMOUS_BUSINESS_ID, ...(await listPurgedBusinessIds(database))],
    catalog,
    sharedVehicleIds: vehicleIds,
    isGiftCapShared: hasOtherGifts && business.entityType !== 'cCorporation',
  };
}
