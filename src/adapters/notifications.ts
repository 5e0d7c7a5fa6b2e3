import * as ExpoNotifications from 'expo-notifications';
import type { LocalNotification, Notifications } from '../services/notifications';

const { CALENDAR, TIME_INTERVAL } = ExpoNotifications.SchedulableTriggerInputTypes;

// A DATE trigger would become an interval from now, and so miss the hour after a change of time zone.
function convertTrigger(trigger: LocalNotification['trigger']): ExpoNotifications.NotificationTriggerInput {
  if ('delaySeconds' in trigger) return { type: TIME_INTERVAL, seconds: trigger.delaySeconds };
  const [year, month, day] = trigger.date.split('-').map(Number);
  return { type: CALENDAR, year, month, day, hour: trigger.hour, minute: 0 };
}

export const notifications: Notifications = {
  getPermission: async () => (await ExpoNotifications.getPermissionsAsync()).status,
  requestPermission: async () => (await ExpoNotifications.requestPermissionsAsync()).status,
  listPendingIds: async () =>
    (await ExpoNotifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),

  async scheduleNotification({ id, title, body, href, trigger }) {
    await ExpoNotifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { href } },
      trigger: convertTrigger(trigger),
    });
  },

  cancelNotification: (id) => ExpoNotifications.cancelScheduledNotificationAsync(id),
  listDeliveredIds: async () =>
    (await ExpoNotifications.getPresentedNotificationsAsync()).map(({ request }) => request.identifier),
  dismissNotification: (id) => ExpoNotifications.dismissNotificationAsync(id),

  addTapListener(listener) {
    let lastDeliveryKey: string | undefined;
    function handleResponse({ notification: { request, date } }: ExpoNotifications.NotificationResponse): void {
      ExpoNotifications.clearLastNotificationResponse();
      // The tap that launches the app can arrive both as the last response and as an event.
      const deliveryKey = `${request.identifier}/${date}`;
      if (deliveryKey !== lastDeliveryKey) listener(String(request.content.data?.href));
      lastDeliveryKey = deliveryKey;
    }
    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = ExpoNotifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },
};
