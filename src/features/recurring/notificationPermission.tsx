import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Banner } from '../../ui/Banner';
import { reconcileReminders } from '../../workflows/recurring/reconcileReminders';
import { useServices } from '../shell/servicesContext';
import { useAppStatus } from '../shell/useAppStatus';

const PERMISSION_KEY = 'notificationPermission';

/** Returns a function that asks for the permission. iOS shows its prompt only the first time. */
export function useRequestPermission(): () => void {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn() {
      await services.notifications.requestPermission();
      await queryClient.invalidateQueries({ queryKey: [PERMISSION_KEY] });
      await reconcileReminders(services);
    },
    meta: { errorTitle: 'Couldn’t turn on reminders' },
  }).mutate;
}

/** Says that reminders cannot appear, unless the permission is granted. */
export function PermissionBanner(): ReactNode {
  const { notifications, systemLinks } = useServices();
  const requestPermission = useRequestPermission();
  // The app status is in the key so that a return from Settings reads the permission again.
  const { data: permission } = useQuery({
    queryKey: [PERMISSION_KEY, useAppStatus()],
    queryFn: () => notifications.getPermission(),
    placeholderData: keepPreviousData,
  });
  if (permission === undefined || permission === 'granted') return null;
  return (
    <Banner
      tone="warning"
      symbol="bell.slash"
      message="Notifications are off, so you won’t get reminders. Due bills still show on Home."
      action={
        permission === 'denied'
          ? { label: 'Open Settings', onPress: () => void systemLinks.openSettings() }
          : { label: 'Turn on', onPress: requestPermission }
      }
    />
  );
}
