import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { DialogAction } from '../../services/dialogs';
import type { Services } from '../../services/services';
import { type StartFailure, startTrip } from '../../workflows/trips/trackTrip';
import { useServices } from '../shell/servicesContext';

const FAILURE_ALERTS: Record<StartFailure, { title: string; message: string }> = {
  denied: {
    title: 'Location is off',
    message: 'To measure a trip, allow Location “While Using the App” in Settings. Or enter the miles yourself.',
  },
  approximate: {
    title: 'Precise Location is off',
    message:
      'An approximate location can’t measure miles. Turn on Precise Location in Settings, or enter the miles yourself.',
  },
  unavailable: {
    title: 'Couldn’t start GPS',
    message: 'Check that Location Services is on in Settings, under Privacy & Security. Or enter the miles yourself.',
  },
};

async function explainFailure({ dialogs, systemLinks }: Services, failure: StartFailure): Promise<void> {
  const actions: DialogAction<() => unknown>[] = [
    { label: 'Open Settings', value: systemLinks.openSettings },
    { label: 'Enter miles', value: () => router.push('/trip') },
  ];
  const runAction = await dialogs.showAlert({ ...FAILURE_ALERTS[failure], actions, cancelLabel: 'Cancel' });
  await runAction?.();
}

/** `startOrOpenTrip` starts a trip for the current business unless one is running, then opens the running trip. */
export function useStartTrip(): { startOrOpenTrip(): void; isStarting: boolean } {
  const services = useServices();
  const { mutate, isPending } = useMutation({
    mutationFn: () => startTrip(services),
    onSuccess(outcome) {
      if (outcome === 'running') {
        services.haptics.playSuccess();
        router.navigate('/running-trip');
      } else {
        explainFailure(services, outcome).catch(console.warn);
      }
    },
    meta: { errorTitle: 'Couldn’t start the trip' },
  });
  return { startOrOpenTrip: () => mutate(), isStarting: isPending };
}
