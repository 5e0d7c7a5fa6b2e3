import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Trip } from '../../domain/trips/trip';
import type { TripTotals, ValuationRules } from '../../domain/trips/tripTotals';
import { loadRunningTrip, type RunningTripView } from '../../workflows/trips/loadRunningTrip';
import { listFrequentRoutes, loadTripEditor, type TripEditorData } from '../../workflows/trips/loadTripEditor';
import {
  loadReviewTrips,
  loadTripPage,
  loadTripTotals,
  loadValuationRules,
  type TripPage,
} from '../../workflows/trips/loadTrips';
import { useServices } from '../shell/servicesContext';

/** The key is the name of the table, so that a stored fix refetches this query and no other. */
export function useRunningTripQuery(): UseQueryResult<RunningTripView | null> {
  const services = useServices();
  return useQuery({ queryKey: ['running_trip'], queryFn: () => loadRunningTrip(services) });
}

export function useTripTotalsQuery(year: number): UseQueryResult<TripTotals> {
  const services = useServices();
  return useQuery({ queryKey: ['tripTotals', year], queryFn: () => loadTripTotals(services, year) });
}

function flattenPages({ pages }: InfiniteData<TripPage>): Trip[] {
  return pages.flatMap((page) => page.trips);
}

export function useTripListQuery(year: number): UseInfiniteQueryResult<Trip[]> {
  const services = useServices();
  return useInfiniteQuery({
    queryKey: ['tripList', year],
    queryFn: ({ pageParam }) => loadTripPage(services, year, pageParam),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    select: flattenPages,
  });
}

export function useReviewTripsQuery(): UseQueryResult<Trip[]> {
  const services = useServices();
  return useQuery({ queryKey: ['reviewTrips'], queryFn: () => loadReviewTrips(services) });
}

export function useTripEditorQuery(tripId: string | undefined): UseQueryResult<TripEditorData> {
  const services = useServices();
  return useQuery({ queryKey: ['tripEditor', tripId], queryFn: () => loadTripEditor(services, tripId) });
}

export function useFrequentRoutesQuery(): UseQueryResult<Trip[]> {
  const services = useServices();
  return useQuery({ queryKey: ['frequentRoutes'], queryFn: () => listFrequentRoutes(services) });
}

export function useValuationRulesQuery(): UseQueryResult<ValuationRules> {
  const { database } = useServices();
  return useQuery({ queryKey: ['valuationRules'], queryFn: () => loadValuationRules(database) });
}
