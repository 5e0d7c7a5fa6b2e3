import { DateTime } from 'luxon';
import { type CalendarDate, createDate } from './calendarDate';

export type Clock = {
  getNowMs(): number;
  /** The current date in the clock's time zone. */
  getToday(): CalendarDate;
  /** The date of `epochMs` in the clock's time zone. */
  getLocalDate(epochMs: number): CalendarDate;
  /** The current hour, 0 to 23, in the clock's time zone. */
  getLocalHour(): number;
};

/** `zone` is an IANA name, or 'system' to follow the phone as it travels. */
export function createClock(getNowMs: () => number, zone: string): Clock {
  function getLocalDate(epochMs: number): CalendarDate {
    const { year, month, day } = DateTime.fromMillis(epochMs, { zone });
    return createDate(year, month, day);
  }
  return {
    getNowMs,
    getLocalDate,
    getToday: () => getLocalDate(getNowMs()),
    getLocalHour: () => DateTime.fromMillis(getNowMs(), { zone }).hour,
  };
}
