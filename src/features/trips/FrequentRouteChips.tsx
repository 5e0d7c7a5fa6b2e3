import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { formatDistance } from '../../domain/mileage/miles';
import { getTripTitle, type Trip } from '../../domain/trips/trip';
import { getTripFormValues } from '../../domain/trips/tripForm';
import { Chip, ChipRow } from '../../ui/Chip';
import { useFrequentRoutesQuery } from './queries';
import { setFormValues, type TripForm } from './tripFormState';

/** Each chip fills the form from the newest trip on a frequent route. The dates and the vehicle are left as they are. */
export function FrequentRouteChips({ form }: { form: TripForm }): ReactNode {
  const { data: trips = [] } = useFrequentRoutesQuery();
  if (trips.length === 0) return null;

  function copyRoute(trip: Trip): void {
    const { date, extraDates, vehicleId } = form.getValues();
    setFormValues(form, { ...getTripFormValues(trip), date, extraDates, vehicleId });
    Keyboard.dismiss();
  }
  return (
    <ChipRow>
      {trips.map((trip) => (
        <Chip
          key={trip.id}
          symbol="clock.arrow.circlepath"
          label={getTripTitle(trip)}
          accessibilityLabel={`Use ${getTripTitle(trip)}, ${formatDistance(trip.distanceTenths)}`}
          onPress={() => copyRoute(trip)}
        />
      ))}
    </ChipRow>
  );
}
