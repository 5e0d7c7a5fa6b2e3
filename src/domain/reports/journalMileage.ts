import { type DateRange, getYear } from '../dates/calendarDate';
import { isInRange } from '../dates/periods';
import { findRate } from '../mileage/rates';
import { computeMileageTotal, computeTripValueCents, type MileageTotal } from '../mileage/valuation';
import { sumBy } from '../money/arithmetic';
import type { Trip } from '../trips/trip';
import { usesStandardMethod } from '../vehicles/vehicleYear';
import type { Journal } from './journal';

export type ReportMileage = MileageTotal & {
  /** The part of `distanceTenths` in vehicles whose actual costs are deducted instead. */
  actualMethodDistanceTenths: number;
  /** The calendar years of `unratedDistanceTenths`. */
  unratedYears: number[];
};

export function computeJournalMileage(journal: Journal, range: DateRange): ReportMileage {
  const distances = journal.distances.filter(({ date }) => isInRange(date, range));
  const standardDistances = distances.filter((distance) => usesStandardMethod(journal.vehicleYears, distance));
  const standardTotal = computeMileageTotal(journal.rateTable, standardDistances);
  const distanceTenths = sumBy(distances, (distance) => distance.distanceTenths);
  const unratedDistances = standardDistances.filter(({ date }) => findRate(journal.rateTable, date) === null);
  return {
    ...standardTotal,
    distanceTenths,
    actualMethodDistanceTenths: distanceTenths - standardTotal.distanceTenths,
    unratedYears: [...new Set(unratedDistances.map(({ date }) => getYear(date)))],
  };
}

/** Each business has rounded its own value, so that the businesses add up to their total. */
export function sumMileage(parts: ReportMileage[]): ReportMileage {
  return {
    distanceTenths: sumBy(parts, (part) => part.distanceTenths),
    valueCents: sumBy(parts, (part) => part.valueCents),
    unratedDistanceTenths: sumBy(parts, (part) => part.unratedDistanceTenths),
    actualMethodDistanceTenths: sumBy(parts, (part) => part.actualMethodDistanceTenths),
    ratePeriods: parts.flatMap((part) => part.ratePeriods),
    unratedYears: [...new Set(parts.flatMap((part) => part.unratedYears))],
  };
}

export type ValuedTrip = {
  trip: Trip;
  millsPerMile: number | null;
  valueCents: number | null;
  /** Shown instead of a null `valueCents`. */
  missingValueReason: 'Rate needed' | 'Actual costs' | null;
};

/** `roundingCents` makes the values of `trips`, each rounded by itself, sum to `total.valueCents`. */
export type MileageLog = { trips: ValuedTrip[]; roundingCents: number; total: ReportMileage };

function computeTripValue(journal: Journal, trip: Trip): ValuedTrip {
  if (!usesStandardMethod(journal.vehicleYears, trip)) {
    return { trip, millsPerMile: null, valueCents: null, missingValueReason: 'Actual costs' };
  }
  const millsPerMile = findRate(journal.rateTable, trip.date)?.millsPerMile ?? null;
  const valueCents = computeTripValueCents(journal.rateTable, trip);
  return { trip, millsPerMile, valueCents, missingValueReason: valueCents === null ? 'Rate needed' : null };
}

/** Values those of the business's `savedTrips` that are business trips in `range`. */
export function buildMileageLog(journal: Journal, range: DateRange, savedTrips: Trip[]): MileageLog {
  const trips = savedTrips
    .filter(({ tripType, date }) => tripType === 'business' && isInRange(date, range))
    .map((trip) => computeTripValue(journal, trip));
  const total = computeJournalMileage(journal, range);
  return { trips, total, roundingCents: total.valueCents - sumBy(trips, ({ valueCents }) => valueCents ?? 0) };
}
