import { groupThousands } from '../text/formatting';
import type { ParseResult } from '../text/parseResult';

export const MAX_TRIP_DISTANCE_TENTHS = 15_000;

const METERS_PER_MILE = 1609.344;
const MILES_PATTERN = /^(-?)(\d*|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/;

/** Returns signed hundredths of a mile, truncated, or null when `text` is not a number. */
function parseHundredths(text: string): number | null {
  const match = MILES_PATTERN.exec(text.trim());
  if (!match || !/\d/.test(text)) return null;
  const [, minus, wholeMiles = '', fraction = ''] = match;
  const hundredths = Number(wholeMiles.replaceAll(',', '')) * 100 + Number(fraction.padEnd(2, '0').slice(0, 2));
  return minus ? -hundredths : hundredths;
}

/** Parses typed miles to tenths without the limits of a trip. Returns null for a negative number or other text. */
export function parseUnboundedMiles(text: string): number | null {
  const hundredths = parseHundredths(text);
  return hundredths === null || hundredths < 0 ? null : Math.round(hundredths / 10);
}

/** Parses the typed miles of one trip to tenths of a mile, rounding half up. */
export function parseMiles(text: string): ParseResult<number> {
  const hundredths = parseHundredths(text);
  if (hundredths === null) return { isValid: false, message: 'Enter the miles as a number, like 12.5.' };
  if (hundredths < 10 || hundredths > MAX_TRIP_DISTANCE_TENTHS * 10) {
    return { isValid: false, message: 'Enter between 0.1 and 1,500 miles.' };
  }
  return { isValid: true, value: Math.round(hundredths / 10) };
}

/** "1,234.5" */
export function formatMiles(distanceTenths: number): string {
  return `${groupThousands(Math.floor(distanceTenths / 10))}.${distanceTenths % 10}`;
}

/** "1,234.5 mi" */
export function formatDistance(distanceTenths: number): string {
  return `${formatMiles(distanceTenths)} mi`;
}

export function convertMetersToTenths(meters: number): number {
  return Math.round((meters / METERS_PER_MILE) * 10);
}
