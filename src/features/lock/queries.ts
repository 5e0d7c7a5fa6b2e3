import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { BusinessName } from '../../domain/businesses/business';
import { listHiddenBusinesses } from '../../workflows/businesses/businessAccess';
import { useServices } from '../shell/servicesContext';
import { unlockAndRefetch } from './unlockAndRefetch';

export function useHiddenBusinessesQuery(): UseQueryResult<BusinessName[]> {
  const { database, unlockedBusinessIds } = useServices();
  return useQuery({
    queryKey: ['hiddenBusinesses'],
    queryFn: () => listHiddenBusinesses(database, unlockedBusinessIds),
  });
}

/** Returns those of `businessIds` that are locked now, or undefined until that is known. */
export function useHiddenBusinesses(businessIds: string[]): BusinessName[] | undefined {
  const { data } = useHiddenBusinessesQuery();
  return businessIds.length === 0 ? [] : data?.filter(({ id }) => businessIds.includes(id));
}

/** Unlocks the given businesses. The result is false when the owner cancels. */
export function useUnlockMutation(): UseMutationResult<boolean, Error, Pick<BusinessName, 'id'>[]> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (businesses: Pick<BusinessName, 'id'>[]) => unlockAndRefetch(services, queryClient, businesses),
    meta: { errorTitle: 'Couldn’t unlock' },
  });
}
