import type { BusinessName } from '../businesses/business';
import { addToDate, type CalendarDate, countDaysBetween, formatMonthDay } from '../dates/calendarDate';
import { getItemTitle } from '../items/item';
import { formatCents } from '../money/amounts';
import { deriveId } from '../records/deriveId';
import { listOpenDueDates, type Settlement } from './dueDates';
import { buildDueDateHref, type RecurringTemplate } from './recurringTemplate';

export const REMINDER_ID_PREFIX = 'reminder:';
export const REMINDER_HOUR = 9;

// iOS keeps 64 pending notifications. The other four are left to other features.
const MAX_REMINDER_COUNT = 60;

/** A template that has a reminder. */
export type RemindedBill = {
  template: RecurringTemplate;
  daysBefore: number;
  /** A business of the template that has a lock, even if it is unlocked now: iOS shows the text later, outside the app. */
  lockedBusiness: BusinessName | undefined;
  settlements: Settlement[];
};

export type Reminder = {
  /** A hash of the other fields, so that equal ids mean equal notifications. */
  id: string;
  title: string;
  body: string;
  href: string;
  trigger: { date: CalendarDate; hour: number };
};

function describeBill(
  { template, lockedBusiness }: RemindedBill,
  dueDate: CalendarDate,
): Pick<Reminder, 'title' | 'body'> {
  if (lockedBusiness) return { title: `Reminder for ${lockedBusiness.name}`, body: 'Tap to unlock and see it.' };
  return {
    title: `${getItemTitle(template)} is due ${formatMonthDay(dueDate)}`,
    body: `${formatCents(template.amountCents)}. Tap to check and record it.`,
  };
}

function buildReminder(bill: RemindedBill, dueDate: CalendarDate): Reminder {
  const { title, body } = describeBill(bill, dueDate);
  const href = buildDueDateHref(bill.template.id, dueDate);
  const date = addToDate(dueDate, { days: -bill.daysBefore });
  const id = REMINDER_ID_PREFIX + deriveId('reminder', title, body, href, date, REMINDER_HOUR);
  return { id, title, body, href, trigger: { date, hour: REMINDER_HOUR } };
}

/** Lists the reminders that should be pending: the nearest of those that fire on or after `firstDate`. */
export function listUpcomingReminders(bills: RemindedBill[], firstDate: CalendarDate): Reminder[] {
  return bills
    .flatMap((bill) => {
      const startDate = addToDate(firstDate, { days: bill.daysBefore });
      const dueDates = listOpenDueDates(bill.template, bill.settlements, { startDate, maxCount: MAX_REMINDER_COUNT });
      return dueDates.map((dueDate) => ({ bill, dueDate, delayDays: countDaysBetween(startDate, dueDate) }));
    })
    .sort((first, second) => first.delayDays - second.delayDays)
    .slice(0, MAX_REMINDER_COUNT)
    .map(({ bill, dueDate }) => buildReminder(bill, dueDate));
}

/** Lists the reminders that fired by `today` for the due dates, from `startDate` on, that are still open. */
export function listFiredReminders(bills: RemindedBill[], startDate: CalendarDate, today: CalendarDate): Reminder[] {
  return bills.flatMap((bill) => {
    const endDate = addToDate(today, { days: bill.daysBefore });
    const dueDates = listOpenDueDates(bill.template, bill.settlements, { startDate, endDate });
    return dueDates.map((dueDate) => buildReminder(bill, dueDate));
  });
}
