import { router, useSegments } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { SHEET_GROUP } from '../../ui/Screen';
import { useShowToast } from '../../ui/Toast';
import { watchReminders } from '../../workflows/recurring/reconcileReminders';
import { startSyncScheduler } from '../../workflows/sync/startSyncScheduler';
import { watchRunningTrip } from '../../workflows/trips/reconcileTracking';
import { useIncomingCaptures } from '../capture/useIncomingCaptures';
import { useServices } from './servicesContext';

/** Subscribes, for the life of the app, to the events that belong to no screen. */
export function AppEffects(): ReactNode {
  const services = useServices();
  useEffect(() => services.notifications.addTapListener((href) => router.push(href)), [services]);
  useEffect(() => watchReminders(services), [services]);
  useEffect(() => watchRunningTrip(services), [services]);
  useEffect(() => startSyncScheduler(services), [services]);
  useIncomingCaptures();
  // An Undo that followed the owner into the next editor would seem to belong to that editor.
  const showToast = useShowToast();
  const isSheetOpen = useSegments()[0] === SHEET_GROUP;
  useEffect(() => {
    if (isSheetOpen) showToast(null);
  }, [isSheetOpen, showToast]);
  return null;
}
