import { useSyncExternalStore } from 'react';
import type { AppStatus } from '../../services/appState';
import { useServices } from './servicesContext';

export function useAppStatus(): AppStatus {
  const { appState } = useServices();
  return useSyncExternalStore(appState.addListener, appState.getStatus);
}
