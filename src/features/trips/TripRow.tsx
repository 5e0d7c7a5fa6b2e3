import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { formatMonthDay } from '../../domain/dates/calendarDate';
import { formatMiles } from '../../domain/mileage/miles';
import { computeTripValueCents, formatTripValue } from '../../domain/mileage/valuation';
import { joinCaption } from '../../domain/text/formatting';
import { getTripTitle, type Trip } from '../../domain/trips/trip';
import { ListRow } from '../../ui/ListRow';
import { useRateTable } from './queries';

export function TripRow({ trip }: { trip: Trip }): ReactNode {
  const valueCents = computeTripValueCents(useRateTable(), trip);
  return (
    <ListRow
      title={getTripTitle(trip)}
      subtitle={joinCaption(formatMonthDay(trip.date), `${formatMiles(trip.distanceTenths)} mi`, trip.purpose)}
      value={formatTripValue(valueCents)}
      valueColor={valueCents === null ? 'textSecondary' : 'textPrimary'}
      onPress={() => router.push({ pathname: '/trip', params: { id: trip.id } })}
    />
  );
}
