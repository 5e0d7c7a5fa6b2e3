import { MutationCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { isRecordType } from '../../domain/records/recordTypes';
import type { DatabaseChangeListener } from '../../services/databaseChanges';
import type { Services } from '../../services/services';
import { useServices } from './servicesContext';
import { showErrorAlert } from './showErrorAlert';

declare module '@tanstack/react-query' {
  interface Register {
    /** A failed mutation shows an alert under `errorTitle`. Null means that its screen shows the error itself. */
    mutationMeta: { errorTitle: string | null };
  }
}

function createQueryClient(services: Services): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A local query is cheap to repeat, so nothing stays cached for an editor to open with or for a lock to miss.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onError(error, _variables, _result, _mutation, { client, meta }) {
        if (meta?.errorTitle !== null)
          void showErrorAlert(services, client, meta?.errorTitle ?? 'That didn’t work', error);
      },
    }),
  });
}

// TanStack Query does not restart a first fetch on invalidation, so one that is in flight is cancelled beforehand.
async function refetchChangedQueries(queryClient: QueryClient, tableNames: string[]): Promise<void> {
  const affectsEveryQuery = tableNames.some((tableName) => isRecordType(tableName) || tableName === 'setting');
  const filters = {
    predicate: ({ queryKey }: { queryKey: readonly unknown[] }) =>
      affectsEveryQuery || tableNames.includes(String(queryKey[0])),
  };
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

/** Commits that arrive during a refetch, as in a sync or a batch of receipts, share the next one. */
function createChangeListener(queryClient: QueryClient): DatabaseChangeListener {
  const pendingTableNames = new Set<string>();
  let isRefetching = false;
  return async (tableNames) => {
    for (const tableName of tableNames) pendingTableNames.add(tableName);
    if (isRefetching) return;
    isRefetching = true;
    while (pendingTableNames.size > 0) {
      const batch = [...pendingTableNames];
      pendingTableNames.clear();
      await refetchChangedQueries(queryClient, batch);
    }
    isRefetching = false;
  };
}

/**
 * Keeps screens current without any manual invalidation. A change to a record or a setting refetches every query. A
 * change to another table refetches the queries whose key starts with that table's name.
 */
export function QueryProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [queryClient] = useState(() => createQueryClient(services));
  useEffect(() => services.databaseChanges.addListener(createChangeListener(queryClient)), [services, queryClient]);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
