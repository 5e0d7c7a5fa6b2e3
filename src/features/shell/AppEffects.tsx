import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useServices } from './servicesContext';

/** Subscribes, for the life of the app, to the events that belong to no screen. */
export function AppEffects(): ReactNode {
  const services = useServices();
  useEffect(() => services.notifications.addTapListener((href) => router.push(href)), [services]);
  return null;
}
