import { router, useSegments } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { SHEET_GROUP } from '../../ui/Screen';
import { useShowToast } from '../../ui/Toast';
import { useServices } from './servicesContext';
import { useLifecycleTasks } from './useLifecycleTasks';

/** Subscribes, for the life of the app, to the events that belong to no screen. */
export function AppEffects(): ReactNode {
  const services = useServices();
  useEffect(() => services.notifications.addTapListener((href) => router.push(href)), [services]);
  useLifecycleTasks();
  // An Undo that followed the owner into the next editor would seem to belong to that editor.
  const showToast = useShowToast();
  const isSheetOpen = useSegments()[0] === SHEET_GROUP;
  useEffect(() => {
    if (isSheetOpen) showToast(null);
  }, [isSheetOpen, showToast]);
  return null;
}
