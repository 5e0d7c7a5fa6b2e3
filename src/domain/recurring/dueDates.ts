import { type CalendarDate, countDaysBetween, createDate, getMonth, getYear } from '../dates/calendarDate';
import type { Item } from '../items/item';
import type { Frequency, RecurringOccurrence, RecurringTemplate } from './recurringTemplate';

export type Schedule = Pick<RecurringTemplate, 'frequency' | 'startDate' | 'endDate'>;

/** An occurrence that still counts: it was skipped, or its item is live. */
export type Settlement = Pick<RecurringOccurrence, 'dueDate' | 'itemId' | 'startDate' | 'frequency'>;

/** Both dates are inclusive. A schedule can be endless, so `endDate` or `maxCount` is required. */
type DueDateLimits = { startDate?: CalendarDate } & (
  { endDate: CalendarDate; maxCount?: number } | { endDate?: CalendarDate; maxCount: number }
);

const MONTHS_PER_PERIOD: Record<Frequency, number> = { monthly: 1, quarterly: 3, yearly: 12 };
const MAX_START_SHIFT_DAYS = 15;
const MAX_DATE = '9999-12-31';

/** Counts months from January of year 0. */
function getMonthIndex(date: CalendarDate): number {
  return 12 * getYear(date) + getMonth(date) - 1;
}

// The day comes from `startDate`, never from the previous due date, so that March 31 follows February 28.
function getDueDateInMonth({ frequency, startDate, endDate }: Schedule, monthIndex: number): CalendarDate | null {
  const monthOffset = monthIndex - getMonthIndex(startDate);
  if (monthOffset < 0 || monthOffset % MONTHS_PER_PERIOD[frequency] !== 0) return null;
  const year = Math.floor(monthIndex / 12);
  const month = (monthIndex % 12) + 1;
  const lastDay = new Date(Date.UTC(year, month, 0)).getUTCDate();
  const dueDate = createDate(year, month, Math.min(Number(startDate.slice(8)), lastDay));
  return endDate === null || dueDate <= endDate ? dueDate : null;
}

/** Returns the due date in the calendar month of `date`. A month has at most one. */
export function findDueDateInSameMonth(schedule: Schedule, date: CalendarDate): CalendarDate | null {
  return getDueDateInMonth(schedule, getMonthIndex(date));
}

/** Returns 1 or −1 when a start date moved a few days over a month's end, as from January 31 to February 1. */
function getMonthShift(oldStartDate: CalendarDate, newStartDate: CalendarDate): number {
  if (oldStartDate === newStartDate) return 0;
  const monthShift = getMonthIndex(newStartDate) - getMonthIndex(oldStartDate);
  return Math.abs(countDaysBetween(oldStartDate, newStartDate)) <= MAX_START_SHIFT_DAYS ? monthShift : 0;
}

/**
 * A settlement covers months, not one date, so that it survives an edit of the day or the frequency. A recorded one covers
 * the whole period that it paid for, and a skipped one only its own month. One before the schedule's start covers nothing.
 */
function mapSettlementsByMonth(schedule: Schedule, settlements: Settlement[]): Map<number, Settlement> {
  const settlementsByMonth = new Map<number, Settlement>();
  const startMonthIndex = getMonthIndex(schedule.startDate);
  for (const settlement of settlements) {
    const firstMonthIndex = getMonthIndex(settlement.dueDate) + getMonthShift(settlement.startDate, schedule.startDate);
    if (firstMonthIndex < startMonthIndex) continue;
    const monthCount = settlement.itemId === null ? 1 : MONTHS_PER_PERIOD[settlement.frequency];
    for (let offset = 0; offset < monthCount; offset++) {
      settlementsByMonth.set(firstMonthIndex + offset, settlement);
    }
  }
  return settlementsByMonth;
}

export function findSettlement(
  schedule: Schedule,
  settlements: Settlement[],
  dueDate: CalendarDate,
): Settlement | null {
  return mapSettlementsByMonth(schedule, settlements).get(getMonthIndex(dueDate)) ?? null;
}

/** The item that a template is made from records the due date in its own month, if the schedule has one. */
export function listSourceSettlements(schedule: Schedule, sourceItem: Pick<Item, 'id' | 'date'> | null): Settlement[] {
  const dueDate = sourceItem && findDueDateInSameMonth(schedule, sourceItem.date);
  const { startDate, frequency } = schedule;
  return dueDate ? [{ dueDate, itemId: sourceItem.id, startDate, frequency }] : [];
}

/** Lists the due dates that are neither recorded nor skipped, oldest first. */
export function listOpenDueDates(
  schedule: Schedule,
  settlements: Settlement[],
  { startDate = schedule.startDate, endDate = MAX_DATE, maxCount = Infinity }: DueDateLimits,
): CalendarDate[] {
  const settlementsByMonth = mapSettlementsByMonth(schedule, settlements);
  const lastMonthIndex = Math.min(getMonthIndex(endDate), getMonthIndex(schedule.endDate ?? MAX_DATE));
  const dueDates: CalendarDate[] = [];
  for (let index = getMonthIndex(startDate); index <= lastMonthIndex && dueDates.length < maxCount; index++) {
    const dueDate = settlementsByMonth.has(index) ? null : getDueDateInMonth(schedule, index);
    if (dueDate !== null && dueDate >= startDate && dueDate <= endDate) dueDates.push(dueDate);
  }
  return dueDates;
}

/** Returns the first open due date on or after `today`, or null when the schedule has ended. */
export function findNextDueDate(
  schedule: Schedule,
  settlements: Settlement[],
  today: CalendarDate,
): CalendarDate | null {
  return listOpenDueDates(schedule, settlements, { startDate: today, maxCount: 1 })[0] ?? null;
}
