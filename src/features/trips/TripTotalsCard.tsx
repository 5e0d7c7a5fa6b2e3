import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { formatDistance, formatMiles } from '../../domain/mileage/miles';
import { formatCents } from '../../domain/money/amounts';
import { buildMileageRatesHref } from '../../domain/reports/hrefs';
import type { TripTotals } from '../../domain/trips/tripTotals';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { MainFigure } from '../../ui/MainFigure';
import { Text } from '../../ui/Text';

/** The business miles of a year, their value, and the reason for any miles that the value leaves out. */
export function TripTotalsCard({ totals }: { totals: TripTotals }): ReactNode {
  const { distanceTenths, valueCents, actualCostDistanceTenths, unratedDistanceTenths, unratedYear } = totals;
  return (
    <>
      <Card>
        <Text variant="secondary">Business miles</Text>
        <MainFigure>{formatMiles(distanceTenths)}</MainFigure>
        {valueCents > 0 && <Text isNumeric>Worth {formatCents(valueCents)}</Text>}
        {unratedDistanceTenths > 0 && (
          <Text variant="secondary" isNumeric>
            {unratedDistanceTenths === distanceTenths
              ? 'Not valued yet'
              : `${formatDistance(unratedDistanceTenths)} not valued yet`}
          </Text>
        )}
        {actualCostDistanceTenths > 0 && (
          <Text variant="secondary" isNumeric>
            {formatDistance(actualCostDistanceTenths)} in a vehicle that deducts actual costs
          </Text>
        )}
      </Card>
      {unratedYear !== null && (
        <Banner
          message={`Add the ${unratedYear} IRS rate to value these miles.`}
          action={{ label: 'Add rate', onPress: () => router.push(buildMileageRatesHref(unratedYear)) }}
        />
      )}
    </>
  );
}
