import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { router } from 'expo-router';
import {
  dequeueStatement,
  listPendingStatements,
  type PendingStatement,
} from '../../workflows/capture/pendingStatements';
import { useServices } from '../shell/servicesContext';

// The queue is a directory, whose changes refetch nothing by themselves.
const PENDING_STATEMENTS_QUERY_KEY = ['pendingStatements'];

export function usePendingStatementsQuery(): UseQueryResult<PendingStatement[]> {
  const services = useServices();
  return useQuery({ queryKey: PENDING_STATEMENTS_QUERY_KEY, queryFn: () => listPendingStatements(services) });
}

/** Hands a queued statement to the import screen. */
export function useOpenStatementMutation(): UseMutationResult<string, Error, PendingStatement> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (statement: PendingStatement) => dequeueStatement(services, statement),
    onSuccess: (uri) => router.push({ pathname: '/import', params: { uri } }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: PENDING_STATEMENTS_QUERY_KEY }),
    meta: { errorTitle: 'Couldn’t open this statement' },
  });
}
