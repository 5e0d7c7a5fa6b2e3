import { setImmediate } from 'node:timers/promises';
import { createTestContext, insertBusiness } from '../../../test/records';
import { insertTemplate, recordDueDate } from '../../../test/recurringRecords';
import { runForegroundTasks } from '../launch/launchTasks';
import { deleteRecord } from '../records/deleteRecord';
import { reconcileReminders, watchReminders } from './reconcileReminders';

/** Creates one bill, due only on November 1, 2026, with its reminder on October 30. */
async function createReminderContext(clockOptions = {}) {
  const { services, business } = await createTestContext(clockOptions);
  services.notifications.setPermission('granted');
  const fields = { business, startDate: '2026-11-01', endDate: '2026-11-01', reminderDaysBefore: 2 };
  return { services, business, template: await insertTemplate(services, fields) };
}

async function reconcileAndListPending(services) {
  await reconcileReminders(services);
  return [...services.notifications.pendingById.values()];
}

describe('pending reminders', () => {
  test('a reminder names the bill at 9:00 on its day', async () => {
    const { services } = await createReminderContext();

    expect(await reconcileAndListPending(services)).toMatchObject([
      {
        title: 'Eastside Kitchens is due Nov 1',
        body: '$850.00. Tap to check and record it.',
        trigger: { date: '2026-10-30', hour: 9 },
      },
    ]);
  });

  test.each([
    ['2026-10-30T08:59:00-07:00', 1],
    ['2026-10-30T09:00:00-07:00', 0],
  ])('at %s, the count of reminders left for that day is %i', async (now, expectedCount) => {
    const { services } = await createReminderContext({ now, zone: 'America/Los_Angeles' });

    expect(await reconcileAndListPending(services)).toHaveLength(expectedCount);
  });

  test('only the nearest 60 are scheduled', async () => {
    const { services, business } = await createReminderContext();
    await insertTemplate(services, { business, startDate: '2026-11-10', reminderDaysBefore: 0 });
    await insertTemplate(services, { business, startDate: '2026-11-20', reminderDaysBefore: 14 });

    const dates = (await reconcileAndListPending(services)).map(({ trigger }) => trigger.date).sort();

    expect(dates).toHaveLength(60);
    expect(dates.slice(-2)).toEqual(['2029-03-10', '2029-04-06']);
  });

  test('an edit replaces the reminder', async () => {
    const { services, template } = await createReminderContext();
    await reconcileReminders(services);

    await insertTemplate(services, { ...template, reminderDaysBefore: 0 });

    expect(await reconcileAndListPending(services)).toMatchObject([{ trigger: { date: '2026-11-01' } }]);
  });

  test('an unchanged reminder is not scheduled again', async () => {
    const { services } = await createReminderContext();
    const scheduleNotification = jest.spyOn(services.notifications, 'scheduleNotification');

    await reconcileReminders(services);
    await reconcileReminders(services);

    expect(scheduleNotification).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['recording the date early', ({ services, template }) => recordDueDate(services, template, '2026-11-01')],
    ['deleting the template', ({ services, template }) => deleteRecord(services, 'recurring_template', template.id)],
    ['deleting the business', ({ services, business }) => deleteRecord(services, 'business', business.id)],
  ])('%s cancels the reminder', async (_name, applyChange) => {
    const context = await createReminderContext();
    await reconcileReminders(context.services);

    await applyChange(context);

    expect(await reconcileAndListPending(context.services)).toEqual([]);
  });

  test('a business with a lock shows only its name, even while it is unlocked', async () => {
    const { services, business } = await createReminderContext();
    await reconcileReminders(services);

    await insertBusiness(services, { id: business.id, isLocked: true });
    services.unlockedBusinessIds.add(business.id);

    expect(await reconcileAndListPending(services)).toMatchObject([
      { title: 'Reminder for Bakery', body: 'Tap to unlock and see it.' },
    ]);
  });

  test('the notification of another feature is left alone', async () => {
    const { services } = await createTestContext();
    await services.notifications.scheduleNotification({ id: 'longTrip', trigger: { delaySeconds: 60 } });

    expect(await reconcileAndListPending(services)).toMatchObject([{ id: 'longTrip' }]);
  });
});

describe('a delivered reminder', () => {
  async function deliverReminder() {
    const context = await createReminderContext();
    await reconcileReminders(context.services);
    context.services.setNow('2026-10-30T09:00:00Z');
    context.services.notifications.deliverDueNotifications(context.services.clock);
    return context;
  }

  test('stays while its date is open', async () => {
    const { services } = await deliverReminder();

    await reconcileReminders(services);

    expect(services.notifications.deliveredById.size).toBe(1);
  });

  test('is removed when its business gets a lock', async () => {
    const { services, business } = await deliverReminder();
    await insertBusiness(services, { id: business.id, isLocked: true });

    await reconcileReminders(services);

    expect(services.notifications.deliveredById.size).toBe(0);
  });
});

describe('the app', () => {
  test('schedules on a return from Settings with the permission granted', async () => {
    const { services } = await createReminderContext();
    services.notifications.setPermission('denied');
    await runForegroundTasks(services);
    expect(services.notifications.pendingById.size).toBe(0);

    services.notifications.setPermission('granted');
    await runForegroundTasks(services);

    expect(services.notifications.pendingById.size).toBe(1);
  });

  test('restores the reminder when an item that was recorded early is deleted', async () => {
    const { services, template } = await createReminderContext();
    const { itemId } = await recordDueDate(services, template, '2026-11-01');
    watchReminders(services);
    await setImmediate();

    await deleteRecord(services, 'item', itemId);
    await setImmediate();

    expect(services.notifications.pendingById.size).toBe(1);
  });
});
