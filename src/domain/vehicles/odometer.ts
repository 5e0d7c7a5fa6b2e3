import { type CalendarDate, createDate, getMonth, getYear } from '../dates/calendarDate';
import { parseUnboundedMiles } from '../mileage/miles';
import type { ParseResult } from '../text/parseResult';

const MAX_ODOMETER_MILES = 9_999_999;

/** Parses a typed reading to whole miles. Empty text is null. */
export function parseOdometer(text: string): ParseResult<number | null> {
  if (text.trim() === '') return { isValid: true, value: null };
  const distanceTenths = parseUnboundedMiles(text);
  if (distanceTenths === null || distanceTenths > MAX_ODOMETER_MILES * 10) {
    return { isValid: false, message: 'Enter the reading in miles, like 48,250.' };
  }
  return { isValid: true, value: Math.round(distanceTenths / 10) };
}

/** Returns the miles between two typed readings, or null unless both are valid and in order. */
export function computeDrivenMiles(startText: string, endText: string): number | null {
  const start = parseOdometer(startText);
  const end = parseOdometer(endText);
  if (!start.isValid || !end.isValid || start.value === null || end.value === null) return null;
  return end.value >= start.value ? end.value - start.value : null;
}

/** From December 29 through January 31, returns the year that is ending or has just ended. Otherwise returns null. */
export function getClosingYear(today: CalendarDate): number | null {
  const year = getYear(today);
  if (getMonth(today) === 1) return year - 1;
  return today >= createDate(year, 12, 29) ? year : null;
}
