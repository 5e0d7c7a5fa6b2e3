import { getMonth, getYear } from '../dates/calendarDate';
import { findRate, formatRate, type MileageRate } from '../mileage/rates';
import { computeMileageTotal, computeTripValueCents, formatTripValue } from '../mileage/valuation';
import { sumBy } from '../money/arithmetic';
import { METHOD_NAMES, usesStandardMethod, type VehicleYearFields } from '../vehicles/vehicleYear';
import { type Trip, TRIP_TYPE_NAMES } from './trip';

/** Everything outside a trip that decides its value. */
export type ValuationRules = { rateTable: MileageRate[]; vehicleYears: VehicleYearFields[] };

/** The business trips of one vehicle within one month and one rate period. `date` is that of the earliest. */
export type DistanceGroup = Pick<Trip, 'businessId' | 'date' | 'vehicleId'> & { distancesTenths: number[] };

type Subtotal = { distanceTenths: number; valueCents: number };

export type TripTotals = Subtotal & {
  /** Keyed by month, 1 to 12. Each value is the sum of the values of that month's rows. */
  subtotalsByMonth: Record<number, Subtotal>;
  /** `valueCents`, which is rounded once per business and rate period as in reports, minus the sum of the rows. */
  roundingCents: number;
  actualCostDistanceTenths: number;
  unratedDistanceTenths: number;
  /** The first calendar year with a trip that no rate covers. */
  unratedYear: number | null;
};

/** Returns the dollar value of `trip` or the reason why it has none: `text` for a row, `explanation` for the editor. */
export function describeTripValue(
  rules: ValuationRules,
  trip: Pick<Trip, 'date' | 'distanceTenths' | 'tripType' | 'vehicleId'>,
): { text: string; explanation: string; isAmount: boolean } {
  if (trip.tripType !== 'business') {
    const typeName = TRIP_TYPE_NAMES[trip.tripType];
    return { text: typeName, explanation: `${typeName} miles aren’t deducted`, isAmount: false };
  }
  if (!usesStandardMethod(rules.vehicleYears, trip)) {
    return { text: METHOD_NAMES.actual, explanation: 'This vehicle deducts actual costs', isAmount: false };
  }
  const rate = findRate(rules.rateTable, trip.date);
  const text = formatTripValue(computeTripValueCents(rules.rateTable, trip));
  return rate
    ? { text, explanation: `Worth ${text} at ${formatRate(rate.millsPerMile)} a mile`, isAmount: true }
    : { text, explanation: `${text} for ${getYear(trip.date)}`, isAmount: false };
}

/** `groups` must lie within twelve consecutive months. */
export function computeTripTotals(rules: ValuationRules, groups: DistanceGroup[]): TripTotals {
  const valuedGroups = groups.map((group) => {
    const isStandardMethod = usesStandardMethod(rules.vehicleYears, group);
    const rowValuesCents = (isStandardMethod ? group.distancesTenths : []).map((distanceTenths) =>
      computeTripValueCents(rules.rateTable, { date: group.date, distanceTenths }),
    );
    return {
      businessId: group.businessId,
      date: group.date,
      isStandardMethod,
      isUnrated: rowValuesCents.includes(null),
      distanceTenths: sumBy(group.distancesTenths, (distanceTenths) => distanceTenths),
      valueCents: sumBy(rowValuesCents, (valueCents) => valueCents ?? 0),
    };
  });

  const subtotalsByMonth: Record<number, Subtotal> = {};
  for (const group of valuedGroups) {
    const subtotal = (subtotalsByMonth[getMonth(group.date)] ??= { distanceTenths: 0, valueCents: 0 });
    subtotal.distanceTenths += group.distanceTenths;
    subtotal.valueCents += group.valueCents;
  }

  const businessTotals = [...new Set(groups.map((group) => group.businessId))].map((businessId) =>
    computeMileageTotal(
      rules.rateTable,
      valuedGroups.filter((group) => group.isStandardMethod && group.businessId === businessId),
    ),
  );
  const valueCents = sumBy(businessTotals, (total) => total.valueCents);
  const distanceTenths = sumBy(valuedGroups, (group) => group.distanceTenths);
  const unratedYears = valuedGroups.filter((group) => group.isUnrated).map((group) => getYear(group.date));
  return {
    distanceTenths,
    valueCents,
    subtotalsByMonth,
    roundingCents: valueCents - sumBy(valuedGroups, (group) => group.valueCents),
    actualCostDistanceTenths: distanceTenths - sumBy(businessTotals, (total) => total.distanceTenths),
    unratedDistanceTenths: sumBy(businessTotals, (total) => total.unratedDistanceTenths),
    unratedYear: unratedYears.length > 0 ? Math.min(...unratedYears) : null,
  };
}
