import type { Clock } from '../../src/domain/dates/clock';
import type { LocalNotification, NotificationPermission, Notifications } from '../../src/services/notifications';

export type FakeNotifications = Notifications & {
  pendingById: Map<string, LocalNotification>;
  deliveredById: Map<string, LocalNotification>;
  setPermission(permission: NotificationPermission): void;
  /** Delivers, and returns, the pending notifications whose wall-clock time `clock` has reached. */
  deliverDueNotifications(clock: Clock): LocalNotification[];
  /** Delivers and taps `notification`. Before the app has a listener, this is a cold start. */
  tapNotification(notification: LocalNotification): void;
};

function isTriggered({ trigger }: LocalNotification, clock: Clock): boolean {
  if (!('date' in trigger)) return false;
  return trigger.date === clock.getToday() ? trigger.hour <= clock.getLocalHour() : trigger.date < clock.getToday();
}

/** A request for an undetermined permission is granted. */
export function createFakeNotifications(): FakeNotifications {
  const pendingById = new Map<string, LocalNotification>();
  const deliveredById = new Map<string, LocalNotification>();
  const unhandledHrefs: string[] = [];
  let permission: NotificationPermission = 'undetermined';
  let tapListener: ((href: string) => void) | null = null;

  return {
    pendingById,
    deliveredById,
    setPermission: (value) => void (permission = value),
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') permission = 'granted';
      return permission;
    },
    listPendingIds: async () => [...pendingById.keys()],
    scheduleNotification: async (notification) => void pendingById.set(notification.id, notification),
    cancelNotification: async (id) => void pendingById.delete(id),
    listDeliveredIds: async () => [...deliveredById.keys()],
    dismissNotification: async (id) => void deliveredById.delete(id),
    deliverDueNotifications(clock) {
      const dueNotifications = [...pendingById.values()].filter((notification) => isTriggered(notification, clock));
      for (const notification of dueNotifications) {
        pendingById.delete(notification.id);
        deliveredById.set(notification.id, notification);
      }
      return dueNotifications;
    },
    addTapListener(listener) {
      tapListener = listener;
      for (const href of unhandledHrefs.splice(0)) listener(href);
      return () => void (tapListener = null);
    },
    tapNotification({ id, href }) {
      pendingById.delete(id);
      deliveredById.delete(id);
      if (tapListener) tapListener(href);
      else unhandledHrefs.push(href);
    },
  };
}
