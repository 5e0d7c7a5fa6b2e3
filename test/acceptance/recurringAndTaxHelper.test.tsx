import { act, screen } from '@testing-library/react-native';
import { SAMPLE_REPLY } from '../../dev/fakes/languageModel';
import { listLiveRecords } from '../../src/database/recordStore';
import { reconcileReminders } from '../../src/workflows/recurring/reconcileReminders';
import { createTestContext, insertBusiness, insertExpense } from '../records';
import { insertTemplate, recordDueDate } from '../recurringRecords';
import { chooseDate, fillField, navigateTo, pressButton, renderApp, waitUntilSettled } from '../renderApp';

let services, business;

beforeEach(async () => {
  ({ services, business } = await createTestContext({ now: '2026-10-15T12:00:00Z' }));
});

function listItems() {
  return listLiveRecords(services.database, 'item');
}

function deliverNotificationsAt(instant) {
  services.setNow(instant);
  return services.notifications.deliverDueNotifications(services.clock);
}

describe('acceptance check 7: a monthly bill with a reminder 2 days before', () => {
  /** Taps the reminder of November's rent while the app is not running. */
  async function tapRentReminder() {
    services.notifications.setPermission('granted');
    const template = await insertTemplate(services, { business, startDate: '2026-11-01', reminderDaysBefore: 2 });
    await reconcileReminders(services);
    services.notifications.tapNotification(deliverNotificationsAt('2026-10-30T09:00:00Z')[0]);
    return template;
  }

  test('the notification fires at 9:00, 2 days before the due date', async () => {
    await renderApp(services, '/recurring-template');
    await fillField('Amount', '850');
    await fillField('Merchant', 'Eastside Kitchens');
    await chooseDate('2026-11-01', 'First due');
    await pressButton('Reminder, None');
    await pressButton('2 days before');
    await pressButton('Save');

    expect(deliverNotificationsAt('2026-10-30T08:59:00Z')).toEqual([]);
    expect(deliverNotificationsAt('2026-10-30T09:00:00Z')).toMatchObject([{ title: 'Eastside Kitchens is due Nov 1' }]);
  });

  test('a tap opens the pre-filled editor from a cold start', async () => {
    await tapRentReminder();
    await renderApp(services);

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('850.00');
    expect(screen.getByLabelText('Merchant')).toHaveDisplayValue('Eastside Kitchens');
    expect(screen.getByLabelText('Date, Nov 1, 2026')).toBeVisible();
  });

  test('nothing is saved until Save', async () => {
    await tapRentReminder();
    await renderApp(services);
    expect(await listItems()).toEqual([]);

    await pressButton('Save');

    expect(await listItems()).toMatchObject([{ date: '2026-11-01', amountCents: 85_000 }]);
  });

  test('a tap opens the existing item once the date is recorded', async () => {
    const { itemId } = await recordDueDate(services, await tapRentReminder(), '2026-11-01');
    await insertExpense(services, { id: itemId, business, amountCents: 86_000 });
    await renderApp(services);

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('860.00');
  });

  test('a tap leads through the lock of a locked business', async () => {
    await insertBusiness(services, { id: business.id, isLocked: true });
    await tapRentReminder();
    await renderApp(services);
    expect(screen.queryByLabelText('Amount')).toBeNull();

    await pressButton('Match face');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('850.00');
  });
});

describe('recurring bills', () => {
  test('Home shows a bill that falls due while the app is in the background', async () => {
    await insertTemplate(services, { business, startDate: '2026-10-16' });
    await renderApp(services);

    await act(() => services.appState.setStatus('background'));
    services.setNow('2026-10-16T12:00:00Z');
    await act(() => services.appState.setStatus('active'));
    await waitUntilSettled();

    expect(screen.getByRole('button', { name: 'Eastside Kitchens, Due today, $850.00' })).toBeVisible();
  });

  test('recording and skipping remove only their own dates from the list', async () => {
    await insertTemplate(services, { business, startDate: '2026-08-01' });
    await renderApp(services, '/recurring');

    await pressButton('Record Eastside Kitchens, Oct 1, 2026');
    await pressButton('Save');
    await pressButton('Skip Eastside Kitchens, Aug 1, 2026');

    expect(screen.getByText(/^Was due/)).toHaveTextContent('Was due Sep 1, 2026');
  });

  test('using an existing item records the date without a second item', async () => {
    await insertTemplate(services, { business, startDate: '2026-10-01' });
    await insertExpense(services, { business, merchant: 'Eastside Kitchens', amountCents: 85_000, date: '2026-10-05' });
    await renderApp(services, '/recurring');

    await pressButton('Record Eastside Kitchens, Oct 1, 2026');
    await pressButton('Use this record of Oct 5, 2026');

    expect(screen.getByText('Monthly · Next Nov 1, 2026')).toBeVisible();
    expect(screen.queryByText(/^Was due/)).toBeNull();
    expect(await listItems()).toHaveLength(1);
  });

  test('a template made from an item is next due a month after it', async () => {
    const item = await insertExpense(services, { business, date: '2026-10-03' });
    await renderApp(services, `/recurring-template?itemId=${item.id}`);

    await pressButton('Save');

    expect(screen.getByText('Saved to Recurring · Due Nov 3, 2026')).toBeVisible();
  });

  test('the next date is recorded early from the template', async () => {
    const template = await insertTemplate(services, { business });
    await renderApp(services, `/recurring-template?id=${template.id}`);

    await pressButton('Nov 1, 2026, Record');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Nov 1, 2026, Recorded' })).toBeVisible();
  });

  test('a template says that notifications are denied', async () => {
    services.notifications.setPermission('denied');
    const template = await insertTemplate(services, { business, reminderDaysBefore: 2 });
    await renderApp(services, `/recurring-template?id=${template.id}`);

    expect(screen.getByText(/^Notifications are off/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  });
});

describe('acceptance check 12: a device without on-device AI', () => {
  test('the tax helper says what it requires', async () => {
    services.languageModel.setAvailability('unavailable');
    await renderApp(services, '/tax-helper');

    expect(screen.getByText(/^It needs an iPhone that supports Apple Intelligence/)).toBeVisible();
    expect(screen.queryByLabelText('Your question')).toBeNull();
  });

  test('other screens work', async () => {
    services.languageModel.setAvailability('unsupportedOs');
    await renderApp(services, '/tax-helper');

    await navigateTo('/item');
    await fillField('Amount', '42');
    await pressButton('Save');
    await navigateTo('/');

    expect(screen.getByLabelText('Expenses $42.00')).toBeVisible();
  });
});

describe('tax helper', () => {
  function waitForWholeReply() {
    return act(() => jest.advanceTimersByTimeAsync(2_000));
  }

  test('shows the selected note and its source under the answer', async () => {
    await renderApp(services, '/tax-helper');

    await pressButton('Can I write off lunch with a client?');
    await waitForWholeReply();

    expect(screen.getByText(SAMPLE_REPLY)).toBeVisible();
    expect(screen.getByRole('link', { name: /^IRS Publication 463, chapter 2 · Tax year 2026/ })).toBeVisible();
  });

  test('Stop keeps the part of the reply that has arrived', async () => {
    await renderApp(services, '/tax-helper');
    await pressButton('Can I write off lunch with a client?');

    await pressButton('Stop');
    await waitForWholeReply();

    expect(screen.getByText(/^This is/)).not.toHaveTextContent(SAMPLE_REPLY);
  });

  test('a refusal gives a plain message and keeps the question', async () => {
    services.languageModel.failNextRequest('Detected content likely to be unsafe');
    await renderApp(services, '/tax-helper');

    await fillField('Your question', 'Are knives equipment?');
    await pressButton('Send');

    expect(screen.getByText('The helper wouldn’t answer that. Try asking it in other words.')).toBeVisible();
    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('Are knives equipment?');
  });
});
