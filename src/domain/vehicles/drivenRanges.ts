import type { CalendarDate, DateRange } from '../dates/calendarDate';

/** The dates of a business's first and last trip in one vehicle. */
export type DrivenRange = DateRange & { vehicleId: string };

/**
 * Returns `vehicleId` or, for a `date` before its first trip, the vehicle that was driven then. `drivenRanges` must be
 * sorted by `startDate`.
 */
export function getVehicleIdOnDate(drivenRanges: DrivenRange[], vehicleId: string, date: CalendarDate): string {
  const hasEarlierTrip = drivenRanges.some((range) => range.vehicleId === vehicleId && range.startDate <= date);
  if (hasEarlierTrip) return vehicleId;
  return drivenRanges.find(({ endDate }) => date <= endDate)?.vehicleId ?? vehicleId;
}
