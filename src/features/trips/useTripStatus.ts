import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { formatDuration } from '../../domain/trips/durations';
import { getTripProgress, type TripProgress } from '../../domain/trips/runningTrip';
import type { SymbolName } from '../../services/controls';
import type { ButtonAction } from '../../ui/Banner';
import type { RunningTripView } from '../../workflows/trips/loadRunningTrip';
import { postponeStopPrompt } from '../../workflows/trips/trackTrip';
import { useServices } from '../shell/servicesContext';

type TripNotice = { symbol: SymbolName; message: string; action?: ButtonAction };

/** `progress` is null while the business is locked. `notices` are sorted by urgency. */
type TripStatus = { progress: TripProgress | null; notices: TripNotice[] };

/** Returns the current time, and rerenders every second unless the app is in the background. */
function useNowMs(): number {
  const { appState, clock } = useServices();
  const [nowMs, setNowMs] = useState(clock.getNowMs);
  useEffect(() => {
    function updateTime(): void {
      if (appState.getStatus() !== 'background') setNowMs(clock.getNowMs());
    }
    const interval = setInterval(updateTime, 1000);
    const removeListener = appState.addListener(updateTime);
    return () => {
      clearInterval(interval);
      removeListener();
    };
  }, [appState, clock]);
  return nowMs;
}

export function useTripStatus({ details, locationPermission, stopPromptAt }: RunningTripView): TripStatus {
  const services = useServices();
  const nowMs = useNowMs();
  const { mutate: keepTracking } = useMutation({
    mutationFn: () => postponeStopPrompt(services),
    meta: { errorTitle: 'Couldn’t save your answer' },
  });
  const progress = details && getTripProgress(details.trip, nowMs);

  const notices: TripNotice[] = [];
  if (nowMs >= stopPromptAt) {
    notices.push({
      symbol: 'clock',
      message: progress ? 'Still driving? This trip began over 12 hours ago.' : 'Still driving?',
      action: { label: 'Keep going', onPress: () => keepTracking() },
    });
  }
  if (locationPermission !== 'precise') {
    notices.push({
      symbol: 'location.slash',
      message: `${locationPermission === 'denied' ? 'Location' : 'Precise Location'} is off, so miles aren’t being counted.`,
      action: { label: 'Settings', onPress: services.systemLinks.openSettings },
    });
  }
  if (progress && progress.gapSeconds > 0) {
    notices.push({
      symbol: 'exclamationmark.triangle',
      message: `No GPS for ${formatDuration(progress.gapSeconds)} of this trip. Check the miles when you stop.`,
    });
  }
  if (locationPermission === 'precise' && progress?.signal === 'weak') {
    notices.push({ symbol: 'location.slash', message: 'Weak GPS signal. Counting continues when it’s back.' });
  }
  return { progress, notices };
}
