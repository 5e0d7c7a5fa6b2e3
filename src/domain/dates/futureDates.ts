import { UserFacingError } from '../errors/userFacingError';
import { type CalendarDate, countDaysBetween, formatDate } from './calendarDate';

/**
 * Throws when `date` is more than `maxDaysAhead` days after `today`. In January, a December date with the current year
 * would otherwise move a record out of the year that is being filed.
 */
export function assertDateNotInFuture(date: CalendarDate, today: CalendarDate, maxDaysAhead = 0): void {
  if (countDaysBetween(today, date) > maxDaysAhead) {
    throw new UserFacingError(`${formatDate(date)} is in the future. Check the date and its year.`);
  }
}
