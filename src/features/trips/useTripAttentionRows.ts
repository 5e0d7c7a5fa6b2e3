import { formatMonthDay } from '../../domain/dates/calendarDate';
import { formatDistance } from '../../domain/mileage/miles';
import { sumBy } from '../../domain/money/arithmetic';
import { formatCount, joinCaption } from '../../domain/text/formatting';
import { getTripHref } from '../../domain/trips/trip';
import type { AttentionRow } from '../home/attentionRow';
import { useReviewTripsQuery } from './queries';

/** Returns one row for all unreviewed trips. It opens the trip if there is one, and the Trips tab if there are more. */
export function useTripAttentionRows(): AttentionRow[] {
  const { data: trips = [] } = useReviewTripsQuery();
  if (trips.length === 0) return [];
  const onlyTrip = trips.length === 1 ? trips[0] : undefined;
  return [
    {
      key: 'reviewTrips',
      symbol: 'car',
      title: `${formatCount(trips.length, 'trip')} to review`,
      subtitle: joinCaption(onlyTrip && formatMonthDay(onlyTrip.date), 'Not counted yet'),
      value: formatDistance(sumBy(trips, (trip) => trip.distanceTenths)),
      href: onlyTrip ? getTripHref(onlyTrip.id) : '/trips',
    },
  ];
}
