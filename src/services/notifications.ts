import type { CalendarDate } from '../domain/dates/calendarDate';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export type LocalNotification = {
  id: string;
  title: string;
  body: string;
  /** The route that a tap opens. */
  href: string;
  /** A wall-clock time in whichever zone the phone is then in, or a delay from now. */
  trigger: { date: CalendarDate; hour: number } | { delaySeconds: number };
};

export type Notifications = {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt if the permission is undetermined. */
  requestPermission(): Promise<NotificationPermission>;
  listPendingIds(): Promise<string[]>;
  /** Replaces a pending notification with the same id. iOS keeps at most 64. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Lists the notifications that are in Notification Center. */
  listDeliveredIds(): Promise<string[]>;
  dismissNotification(id: string): Promise<void>;
  /** Calls `listener` once for each tap, including the one that launched the app. Returns a function that removes it. */
  addTapListener(listener: (href: string) => void): () => void;
};
