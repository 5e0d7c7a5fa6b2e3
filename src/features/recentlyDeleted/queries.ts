import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import type { DeletionCursor } from '../../database/deletedRecordRepository';
import {
  type DeletedEntry,
  type DeletedPage,
  listRecentlyDeleted,
} from '../../workflows/recentlyDeleted/listRecentlyDeleted';
import { useServices } from '../shell/servicesContext';

function flattenPages({ pages }: { pages: DeletedPage[] }): DeletedEntry[] {
  return pages.flatMap((page) => page.entries);
}

export function useRecentlyDeletedQuery(): UseInfiniteQueryResult<DeletedEntry[]> {
  const services = useServices();
  return useInfiniteQuery({
    queryKey: ['recentlyDeleted'],
    queryFn: ({ pageParam }) => listRecentlyDeleted(services, pageParam),
    initialPageParam: null as DeletionCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
  });
}
