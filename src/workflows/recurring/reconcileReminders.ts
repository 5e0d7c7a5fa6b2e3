import { listLockedBusinesses } from '../../database/businessRepository';
import { listLiveRecords } from '../../database/recordStore';
import { mapSettlements } from '../../database/recurringRepository';
import type { Database } from '../../database/schema';
import { runExclusively } from '../../domain/concurrency/runExclusively';
import { addToDate, type CalendarDate } from '../../domain/dates/calendarDate';
import { getItemBusinessIds } from '../../domain/items/item';
import {
  listFiredReminders,
  listUpcomingReminders,
  type RemindedBill,
  type Reminder,
  REMINDER_HOUR,
  REMINDER_ID_PREFIX,
} from '../../domain/recurring/reminders';
import type { Services } from '../../services/services';

type ReminderServices = Pick<Services, 'clock' | 'database' | 'notifications'>;

const SOURCE_TABLE_NAMES = ['business', 'item', 'recurring_occurrence', 'recurring_template'];

async function listRemindedBills(database: Database, startDate: CalendarDate): Promise<RemindedBill[]> {
  const liveBusinessIds = (await listLiveRecords(database, 'business')).map(({ id }) => id);
  const lockedBusinesses = await listLockedBusinesses(database);
  const templates = (await listLiveRecords(database, 'recurring_template')).filter(
    (template) =>
      template.reminderDaysBefore !== null && getItemBusinessIds(template).some((id) => liveBusinessIds.includes(id)),
  );
  const templateIds = templates.map(({ id }) => id);
  const settlementsByTemplateId = await mapSettlements(database, templateIds, startDate);
  return templates.map((template) => ({
    template,
    daysBefore: template.reminderDaysBefore ?? 0,
    lockedBusiness: lockedBusinesses.find(({ id }) => getItemBusinessIds(template).includes(id)),
    settlements: settlementsByTemplateId.get(template.id) ?? [],
  }));
}

function listStaleIds(notificationIds: string[], expectedReminders: Reminder[]): string[] {
  const expectedIds = new Set(expectedReminders.map(({ id }) => id));
  return notificationIds.filter((id) => id.startsWith(REMINDER_ID_PREFIX) && !expectedIds.has(id));
}

async function applyReminders({ clock, database, notifications }: ReminderServices): Promise<void> {
  const today = clock.getToday();
  const yearAgo = addToDate(today, { years: -1 });
  const bills = await listRemindedBills(database, yearAgo);
  const firstDate = clock.getLocalHour() < REMINDER_HOUR ? today : addToDate(today, { days: 1 });
  const reminders = listUpcomingReminders(bills, firstDate);

  const pendingIds = await notifications.listPendingIds();
  for (const id of listStaleIds(pendingIds, reminders)) await notifications.cancelNotification(id);

  const deliveredIds = await notifications.listDeliveredIds();
  const firedReminders = deliveredIds.length > 0 ? listFiredReminders(bills, yearAgo, today) : [];
  for (const id of listStaleIds(deliveredIds, firedReminders)) await notifications.dismissNotification(id);

  if ((await notifications.getPermission()) !== 'granted') return;
  for (const reminder of reminders) {
    if (!pendingIds.includes(reminder.id)) await notifications.scheduleNotification(reminder);
  }
}

/**
 * Makes the pending reminders equal to those that the records call for. It also removes a delivered reminder that is out
 * of date, such as one that names a bill of a business locked since.
 *
 * Calls are serialized, so one that read older records cannot finish last.
 */
export function reconcileReminders(services: ReminderServices): Promise<void> {
  return runExclusively(services.notifications, () => applyReminders(services));
}

/** Reconciles after each relevant commit. Returns a function that unsubscribes. */
export function watchReminders(services: ReminderServices & Pick<Services, 'databaseChanges'>): () => void {
  // The commits of a sync or an import that arrive during one run share the next.
  let isRunQueued = false;
  return services.databaseChanges.addListener((tableNames) => {
    if (isRunQueued || !tableNames.some((tableName) => SOURCE_TABLE_NAMES.includes(tableName))) return;
    isRunQueued = true;
    runExclusively(services.notifications, () => {
      isRunQueued = false;
      return applyReminders(services);
    }).catch(console.warn);
  });
}
