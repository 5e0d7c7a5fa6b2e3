import { useInfiniteQuery, type UseInfiniteQueryResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { LedgerCursor, LedgerEntry, LedgerFilter, LedgerTotals } from '../../domain/items/ledger';
import type { RecordSummary } from '../../domain/records/recordSummary';
import { type LedgerPage, listItems, sumItems } from '../../workflows/items/listItems';
import { listUnassignedSummaries } from '../../workflows/records/unassignedRecords';
import { useServices } from '../shell/servicesContext';

function flattenPages({ pages }: { pages: LedgerPage[] }): LedgerEntry[] {
  return pages.flatMap((page) => page.entries);
}

export function useLedgerEntriesQuery(filter: LedgerFilter): UseInfiniteQueryResult<LedgerEntry[]> {
  const services = useServices();
  return useInfiniteQuery({
    queryKey: ['ledgerEntries', filter],
    queryFn: ({ pageParam }) => listItems(services, filter, pageParam),
    initialPageParam: null as LedgerCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
  });
}

export function useLedgerTotalsQuery(filter: LedgerFilter): UseQueryResult<LedgerTotals> {
  const services = useServices();
  return useQuery({ queryKey: ['ledgerTotals', filter], queryFn: () => sumItems(services, filter) });
}

export function useUnassignedRecordsQuery(): UseQueryResult<RecordSummary[]> {
  const services = useServices();
  return useQuery({ queryKey: ['unassignedRecords'], queryFn: () => listUnassignedSummaries(services) });
}
