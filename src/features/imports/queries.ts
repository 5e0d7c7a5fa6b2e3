import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

/**
 * A query over the rows of the open file, which are too many for a query key or for structural sharing. The key is that
 * of the calling component, so the inputs of `loadData` must not change without a refetch.
 */
export function useImportQuery<Data>(loadData: () => Promise<Data>): UseQueryResult<Data> {
  return useQuery({ queryKey: ['import', useId()], queryFn: loadData, structuralSharing: false });
}
