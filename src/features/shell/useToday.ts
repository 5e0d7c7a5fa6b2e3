import { useSyncExternalStore } from 'react';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import { useServices } from './servicesContext';

/** Returns the current date, and renders again when the app returns to the foreground on another day. */
export function useToday(): CalendarDate {
  const { appState, clock } = useServices();
  return useSyncExternalStore(appState.addListener, clock.getToday);
}
