import type { CalendarDate } from '../dates/calendarDate';
import { formatCents } from '../money/amounts';
import { multiplyByRatio, sumBy } from '../money/arithmetic';
import { findRate, type MileageRate } from './rates';

export type DatedDistance = { date: CalendarDate; distanceTenths: number };

export type MileageTotal = {
  distanceTenths: number;
  valueCents: number;
  /** The part of `distanceTenths` that no rate covers. Above zero, `valueCents` is incomplete. */
  unratedDistanceTenths: number;
  ratePeriods: { rate: MileageRate; distanceTenths: number; valueCents: number }[];
};

function computeValueCents(distanceTenths: number, rate: MileageRate): number {
  return multiplyByRatio(distanceTenths, rate.millsPerMile, 100);
}

/** Returns null when no rate covers the date of `trip`. */
export function computeTripValueCents(rateTable: MileageRate[], trip: DatedDistance): number | null {
  const rate = findRate(rateTable, trip.date);
  return rate && computeValueCents(trip.distanceTenths, rate);
}

export function formatTripValue(valueCents: number | null): string {
  return valueCents === null ? 'Rate needed' : formatCents(valueCents);
}

/** Sums the distance of each rate period first, so that the value is rounded once per period and not once per trip. */
export function computeMileageTotal(rateTable: MileageRate[], distances: DatedDistance[]): MileageTotal {
  const distanceByRate = new Map<MileageRate | null, number>();
  for (const { date, distanceTenths } of distances) {
    const rate = findRate(rateTable, date);
    distanceByRate.set(rate, (distanceByRate.get(rate) ?? 0) + distanceTenths);
  }
  const ratePeriods = rateTable.flatMap((rate) => {
    const distanceTenths = distanceByRate.get(rate);
    return distanceTenths ? [{ rate, distanceTenths, valueCents: computeValueCents(distanceTenths, rate) }] : [];
  });
  return {
    distanceTenths: sumBy(distances, (distance) => distance.distanceTenths),
    valueCents: sumBy(ratePeriods, (period) => period.valueCents),
    unratedDistanceTenths: distanceByRate.get(null) ?? 0,
    ratePeriods,
  };
}
