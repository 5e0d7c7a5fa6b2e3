import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { formatDistance, parseMiles } from '../../domain/mileage/miles';
import { joinCaption } from '../../domain/text/formatting';
import { formatDuration } from '../../domain/trips/durations';
import type { Trip } from '../../domain/trips/trip';
import { describeTripValue } from '../../domain/trips/tripTotals';
import { Banner } from '../../ui/Banner';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useValuationRulesQuery } from './queries';
import type { TripForm } from './tripFormState';

type Measurement = Pick<Trip, 'measuredDistanceTenths' | 'gapSeconds' | 'gapDistanceTenths' | 'startedAt' | 'endedAt'>;

/** The value beneath the miles. It keeps its height while empty, so that the form does not move on the first digit. */
export function TripValueLine({ form: { control } }: { form: TripForm }): ReactNode {
  const { data: rules } = useValuationRulesQuery();
  const [date, milesText, tripType, vehicleId] = useWatch({
    control,
    name: ['date', 'distanceTenths', 'tripType', 'vehicleId'],
  });
  const distance = parseMiles(milesText);
  const value =
    rules && date !== null && distance.isValid
      ? describeTripValue(rules, { date, tripType, vehicleId, distanceTenths: distance.value })
      : null;
  return (
    <Text color={value?.isAmount ? 'textPrimary' : 'textSecondary'} isNumeric style={styles.valueLine}>
      {value?.explanation ?? '\u00a0'}
    </Text>
  );
}

/** Warns when the measured distance is likely to be too short. */
export function MeasurementBanner({ trip }: { trip: Measurement }): ReactNode {
  if (trip.measuredDistanceTenths === 0) {
    return <Banner tone="warning" message="GPS measured no distance. Enter the miles, or delete this trip." />;
  }
  if (trip.gapSeconds === 0) return null;
  const consequence =
    trip.gapDistanceTenths > 0
      ? `${formatDistance(trip.gapDistanceTenths)} is counted as a straight line`
      : 'some driving may be missing';
  return (
    <Banner
      tone="warning"
      message={`There was no GPS for ${formatDuration(trip.gapSeconds)}, so ${consequence}. Check the miles.`}
    />
  );
}

export function MeasurementRow({ trip }: { trip: Measurement }): ReactNode {
  const { measuredDistanceTenths, startedAt, endedAt, gapSeconds } = trip;
  if (measuredDistanceTenths === null || startedAt === null || endedAt === null) return null;
  return (
    <ListRow
      symbol="location"
      title="Measured by GPS"
      subtitle={joinCaption(
        formatDuration((endedAt - startedAt) / 1000),
        gapSeconds > 0 && `${formatDuration(gapSeconds)} without GPS`,
      )}
      value={formatDistance(measuredDistanceTenths)}
    />
  );
}

/** Opens an expense above the trip's form. Parking and tolls of a commute or a personal trip are not deductible. */
export function ParkingRow({ form: { control } }: { form: TripForm }): ReactNode {
  const [businessId, date, tripType] = useWatch({ control, name: ['businessId', 'date', 'tripType'] });
  if (tripType !== 'business') return null;
  return (
    <ListRow
      symbol="parkingsign"
      title="Add parking or tolls"
      titleColor="accent"
      onPress={() => router.push({ pathname: '/item', params: { categoryId: 'parkingAndTolls', businessId, date } })}
    />
  );
}

const styles = StyleSheet.create({ valueLine: { marginTop: -SPACING.md, paddingHorizontal: SPACING.md } });
