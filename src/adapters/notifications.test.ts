import * as ExpoNotifications from 'expo-notifications';
import { notifications } from './notifications';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { CALENDAR: 'calendar', TIME_INTERVAL: 'timeInterval' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  clearLastNotificationResponse: () => (mockLastResponse = null),
  getLastNotificationResponse: () => mockLastResponse,
  scheduleNotificationAsync: jest.fn(),
}));

const CONTENT = { id: 'reminder:1', title: 'Rent', body: '$850.00', href: '/recurring' };

let mockLastResponse;

beforeEach(() => void (mockLastResponse = null));

function createResponse(deliveredAt) {
  const request = { identifier: CONTENT.id, content: { data: { href: CONTENT.href } } };
  return { notification: { date: deliveredAt, request } };
}

function emitResponse(response) {
  mockLastResponse = response;
  ExpoNotifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);
}

test.each([
  [
    { date: '2026-10-30', hour: 9 },
    { type: 'calendar', year: 2026, month: 10, day: 30, hour: 9, minute: 0 },
  ],
  [{ delaySeconds: 60 }, { type: 'timeInterval', seconds: 60 }],
])('converts the trigger %j to %j', async (trigger, expectedTrigger) => {
  await notifications.scheduleNotification({ ...CONTENT, trigger });

  expect(ExpoNotifications.scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual(expectedTrigger);
});

test('reports the tap that launched the app once, although it also arrives as an event', () => {
  const listener = jest.fn();
  mockLastResponse = createResponse(1);

  notifications.addTapListener(listener);
  emitResponse(createResponse(1));

  expect(listener.mock.calls).toEqual([['/recurring']]);
});

test('reports the launch tap only to the first listener', () => {
  const [firstListener, secondListener] = [jest.fn(), jest.fn()];
  mockLastResponse = createResponse(1);

  notifications.addTapListener(firstListener);
  notifications.addTapListener(secondListener);

  expect(firstListener).toHaveBeenCalledTimes(1);
  expect(secondListener).not.toHaveBeenCalled();
});

test('reports a later delivery with the same id', () => {
  const listener = jest.fn();
  notifications.addTapListener(listener);

  emitResponse(createResponse(1));
  emitResponse(createResponse(2));

  expect(listener).toHaveBeenCalledTimes(2);
});
