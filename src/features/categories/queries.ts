import { useQuery } from '@tanstack/react-query';
import { loadCategoryCatalog } from '../../database/categoryRepository';
import { buildCategoryCatalog, type CategoryCatalog } from '../../domain/categories/categoryCatalog';
import { useServices } from '../shell/servicesContext';

const BUNDLED_CATALOG = buildCategoryCatalog([]);

/** Returns the bundled categories until the owner's own have loaded. */
export function useCategoryCatalog(): CategoryCatalog {
  const { database } = useServices();
  return (
    useQuery({ queryKey: ['categoryCatalog'], queryFn: () => loadCategoryCatalog(database) }).data ?? BUNDLED_CATALOG
  );
}
