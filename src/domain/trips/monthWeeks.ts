import { DateTime } from 'luxon';
import { type CalendarDate, createDate } from '../dates/calendarDate';

/** Returns the weeks of a month from Sunday to Saturday, with null for each day of another month. */
export function listMonthWeeks(year: number, month: number): (CalendarDate | null)[][] {
  const firstDay = DateTime.utc(year, month, 1);
  const dayCount = firstDay.endOf('month').day;
  const leadingCellCount = firstDay.weekday % 7;
  return Array.from({ length: Math.ceil((leadingCellCount + dayCount) / 7) }, (_week, weekIndex) =>
    Array.from({ length: 7 }, (_cell, weekdayIndex) => {
      const day = weekIndex * 7 + weekdayIndex - leadingCellCount + 1;
      return day >= 1 && day <= dayCount ? createDate(year, month, day) : null;
    }),
  );
}
