import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { AppStatus } from '../../services/appState';
import { runForegroundTasks, runLaunchTasks, startWatchers } from '../../workflows/launch/launchTasks';
import { useFinishImport } from '../capture/useFinishImport';
import { useServices } from './servicesContext';

/** Runs the lists of launchTasks.ts, and refetches every query when the app becomes active on another day. */
export function useLifecycleTasks(): void {
  const services = useServices();
  const queryClient = useQueryClient();
  const finishImport = useEffectEvent(useFinishImport());

  useEffect(() => {
    void runLaunchTasks(services);
    return startWatchers(services);
  }, [services]);

  useEffect(() => {
    const { appState, clock } = services;
    let lastActiveDate = clock.getToday();
    function handleStatus(status: AppStatus): void {
      if (status !== 'active') return;
      void runForegroundTasks(services, (result) => finishImport(result));
      if (clock.getToday() !== lastActiveDate) void queryClient.invalidateQueries();
      lastActiveDate = clock.getToday();
    }
    handleStatus(appState.getStatus());
    return appState.addListener(handleStatus);
  }, [queryClient, services]);
}
