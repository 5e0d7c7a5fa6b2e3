import { z } from 'zod';
import { type CalendarDate, calendarDateSchema, getYear } from '../dates/calendarDate';
import { recordMetadataSchema } from '../records/recordMetadata';
import { compareText } from '../text/compareText';

/** A mill is a tenth of a cent. A rate applies from `effectiveFrom` until the next rate or December 31. */
export type MileageRate = { effectiveFrom: CalendarDate; millsPerMile: number };

/** A rate that the owner entered. It replaces a bundled rate with the same `effectiveFrom`. */
export const mileageRateRecordSchema = recordMetadataSchema.extend({
  effectiveFrom: calendarDateSchema,
  millsPerMile: z.int().positive(),
});

/** The IRS business standard mileage rates. */
export const BUNDLED_RATES: MileageRate[] = [
  { effectiveFrom: '2019-01-01', millsPerMile: 580 }, // Notice 2019-02
  { effectiveFrom: '2020-01-01', millsPerMile: 575 }, // Notice 2020-05
  { effectiveFrom: '2021-01-01', millsPerMile: 560 }, // Notice 2021-02
  { effectiveFrom: '2022-01-01', millsPerMile: 585 }, // Notice 2022-03
  { effectiveFrom: '2022-07-01', millsPerMile: 625 }, // Announcement 2022-13
  { effectiveFrom: '2023-01-01', millsPerMile: 655 }, // Notice 2023-03
  { effectiveFrom: '2024-01-01', millsPerMile: 670 }, // Notice 2024-08
  { effectiveFrom: '2025-01-01', millsPerMile: 700 }, // Notice 2025-5
  { effectiveFrom: '2026-01-01', millsPerMile: 725 }, // Notice 2026-10
  { effectiveFrom: '2026-07-01', millsPerMile: 760 }, // Announcement 2026-11
];

/** Returns the bundled rates with `ownerRates` applied, oldest first. */
export function buildRateTable(ownerRates: MileageRate[]): MileageRate[] {
  const millsByDate = new Map([...BUNDLED_RATES, ...ownerRates].map((rate) => [rate.effectiveFrom, rate.millsPerMile]));
  return [...millsByDate]
    .map(([effectiveFrom, millsPerMile]) => ({ effectiveFrom, millsPerMile }))
    .sort((first, second) => compareText(first.effectiveFrom, second.effectiveFrom));
}

export function findRate(rateTable: MileageRate[], date: CalendarDate): MileageRate | null {
  const rate = rateTable.findLast(({ effectiveFrom }) => effectiveFrom <= date);
  return rate && getYear(rate.effectiveFrom) === getYear(date) ? rate : null;
}

/** "72.5¢" */
export function formatRate(millsPerMile: number): string {
  return `${millsPerMile / 10}¢`;
}
