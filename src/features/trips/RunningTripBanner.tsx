import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { formatDistance } from '../../domain/mileage/miles';
import { joinCaption } from '../../domain/text/formatting';
import { formatElapsedTime } from '../../domain/trips/durations';
import { getStopHref } from '../../domain/trips/runningTrip';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import type { RunningTripView } from '../../workflows/trips/loadRunningTrip';
import { useRunningTripQuery } from './queries';
import { useTripStatus } from './useTripStatus';

/** Renders the running trip and its most urgent notice, or nothing when no trip is running. */
export function RunningTripBanner(): ReactNode {
  const { data: view } = useRunningTripQuery();
  return view ? <BannerContent view={view} /> : null;
}

function BannerContent({ view }: { view: RunningTripView }): ReactNode {
  const { progress, notices } = useTripStatus(view);
  return (
    <>
      <ListSection>
        <ListRow
          symbol="location"
          title="Trip in progress"
          subtitle={
            progress
              ? joinCaption(formatDistance(progress.distanceTenths), formatElapsedTime(progress.elapsedSeconds))
              : undefined
          }
          onPress={() => router.push('/running-trip')}
          trailing={
            <Button
              variant="plain"
              symbol="stop.fill"
              label="Stop"
              accessibilityLabel="Stop trip"
              onPress={() => router.push(getStopHref(view.id))}
            />
          }
        />
      </ListSection>
      {notices[0] && <Banner tone="warning" {...notices[0]} />}
    </>
  );
}
