import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listFrequentCategoryIds, loadCategoryCatalog } from '../../database/categoryRepository';
import { findLiveRecord } from '../../database/recordStore';
import { buildCategoryCatalog, type CategoryCatalog } from '../../domain/categories/categoryCatalog';
import type { EditedCategory } from '../../domain/categories/categoryForm';
import { listVisibleBusinessIds } from '../../workflows/businesses/businessAccess';
import { useServices } from '../shell/servicesContext';

const BUNDLED_CATALOG = buildCategoryCatalog([]);

/** Returns the bundled categories until the owner's own have loaded. */
export function useCategoryCatalog(): CategoryCatalog {
  const { database } = useServices();
  return (
    useQuery({ queryKey: ['categoryCatalog'], queryFn: () => loadCategoryCatalog(database) }).data ?? BUNDLED_CATALOG
  );
}

export function useFrequentCategoryIdsQuery(): UseQueryResult<string[]> {
  const services = useServices();
  return useQuery({
    queryKey: ['frequentCategoryIds'],
    queryFn: async () => listFrequentCategoryIds(services.database, await listVisibleBusinessIds(services)),
  });
}

export function useEditedCategoryQuery(categoryId: string = ''): UseQueryResult<EditedCategory> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['editedCategory', categoryId],
    queryFn: async () => ({
      category: (await loadCategoryCatalog(database)).get(categoryId) ?? null,
      record: await findLiveRecord(database, 'category', categoryId),
    }),
  });
}
