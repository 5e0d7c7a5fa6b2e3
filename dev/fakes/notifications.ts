import type { LocalNotification, NotificationPermission, Notifications } from '../../src/services/notifications';

export type FakeNotifications = Notifications & {
  pendingById: Map<string, LocalNotification>;
  setPermission(permission: NotificationPermission): void;
  /** Delivers and taps `notification`. Before the app has a listener, this is a cold start. */
  tapNotification(notification: LocalNotification): void;
};

/** A request for an undetermined permission is granted. */
export function createFakeNotifications(): FakeNotifications {
  const pendingById = new Map<string, LocalNotification>();
  const unhandledHrefs: string[] = [];
  let permission: NotificationPermission = 'undetermined';
  let tapListener: ((href: string) => void) | null = null;

  return {
    pendingById,
    setPermission: (value) => void (permission = value),
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') permission = 'granted';
      return permission;
    },
    listPendingIds: async () => [...pendingById.keys()],
    scheduleNotification: async (notification) => void pendingById.set(notification.id, notification),
    cancelNotification: async (id) => void pendingById.delete(id),
    addTapListener(listener) {
      tapListener = listener;
      for (const href of unhandledHrefs.splice(0)) listener(href);
      return () => void (tapListener = null);
    },
    tapNotification({ id, href }) {
      pendingById.delete(id);
      if (tapListener) tapListener(href);
      else unhandledHrefs.push(href);
    },
  };
}
