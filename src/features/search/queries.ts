import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { LedgerCursor, LedgerFilter } from '../../domain/items/ledger';
import {
  type CountsByType,
  type SearchPage,
  searchRecords,
  type SearchTotals,
  sumSearchResults,
} from '../../workflows/search/searchRecords';
import { useServices } from '../shell/servicesContext';
import { useDebouncedValue } from './useDebouncedValue';

/** Totals read every match and would delay the next keystroke's results, so they wait for a pause in typing. */
const TOTALS_DELAY_MS = 400;

export function useSearchPagesQuery(
  filter: LedgerFilter,
  groupSizes: CountsByType,
): UseInfiniteQueryResult<SearchPage[]> {
  const services = useServices();
  return useInfiniteQuery({
    queryKey: ['searchPages', filter, groupSizes],
    queryFn: ({ pageParam }) => searchRecords(services, filter, pageParam, groupSizes),
    initialPageParam: null as LedgerCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages,
    placeholderData: keepPreviousData,
  });
}

export function useSearchTotalsQuery(filter: LedgerFilter): UseQueryResult<SearchTotals> {
  const services = useServices();
  const settledText = useDebouncedValue(filter.searchText, TOTALS_DELAY_MS, null);
  return useQuery({
    queryKey: ['searchTotals', filter],
    queryFn: () => sumSearchResults(services, filter),
    enabled: settledText === filter.searchText,
  });
}
