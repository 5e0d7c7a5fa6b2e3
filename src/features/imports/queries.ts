import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId, useState } from 'react';
import type { ProgressListener } from '../../domain/collections/batchProgress';
import type { Progress } from '../../ui/ProgressBar';
import { runWithProgress } from '../shell/runWithProgress';

/** `progress` is null unless a long fetch is running. */
export type ImportQuery<Data> = { query: UseQueryResult<Data>; progress: Progress | null };

/**
 * A query over the rows of the open file, which are too many for a query key or for structural sharing. The key is that
 * of the calling component, so the inputs of `loadData` must not change without a refetch. A refetch or an unmount
 * cancels the running fetch.
 */
export function useImportQuery<Data>(
  progressLabel: string,
  loadData: (onProgress: ProgressListener) => Promise<Data>,
): ImportQuery<Data> {
  const [fraction, setFraction] = useState<number | null>(null);
  const query = useQuery({
    queryKey: ['import', useId()],
    queryFn: ({ signal }) => runWithProgress(loadData, { signal, showFraction: setFraction }),
    structuralSharing: false,
  });
  return { query, progress: fraction === null ? null : { label: progressLabel, fraction } };
}
