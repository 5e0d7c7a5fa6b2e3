import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { formatDate, formatMonthDay } from '../../domain/dates/calendarDate';
import { formatDistance } from '../../domain/mileage/miles';
import { joinCaption } from '../../domain/text/formatting';
import { getTripHref, getTripTitle, type Trip } from '../../domain/trips/trip';
import { describeTripValue } from '../../domain/trips/tripTotals';
import { ListRow } from '../../ui/ListRow';
import { useValuationRulesQuery } from './queries';

export function TripRow({ trip, hasYear }: { trip: Trip; hasYear?: boolean }): ReactNode {
  const { data: rules } = useValuationRulesQuery();
  const isInReview = trip.status === 'review';
  const value = rules && describeTripValue(rules, trip);
  const valueColor = value?.isAmount ? 'textPrimary' : 'textSecondary';
  const requiresPurpose = trip.tripType === 'business' && !isInReview;
  return (
    <ListRow
      title={getTripTitle(trip)}
      subtitle={joinCaption(
        hasYear ? formatDate(trip.date) : formatMonthDay(trip.date),
        `${formatDistance(trip.distanceTenths)}${trip.isRoundTrip ? ' round trip' : ''}`,
        trip.purpose || (requiresPurpose && 'No purpose yet'),
      )}
      value={isInReview ? 'Review' : value?.text}
      valueColor={isInReview ? 'accent' : valueColor}
      onPress={() => router.push(getTripHref(trip.id))}
    />
  );
}
