import { router, useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatMiles } from '../../domain/mileage/miles';
import { formatElapsedTime } from '../../domain/trips/durations';
import { getStopHref, type TripProgress } from '../../domain/trips/runningTrip';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import type { RunningTripView } from '../../workflows/trips/loadRunningTrip';
import { useUnlockMutation } from '../lock/queries';
import { QueryView } from '../shell/QueryView';
import { navigateBack } from '../shell/navigateBack';
import { useRunningTripQuery } from './queries';
import { useTripStatus } from './useTripStatus';

/** At this font size, "999.9" fills the width of the window. */
const MILES_FONT_SIZE_PER_WINDOW_WIDTH = 0.28;

export function RunningTripScreen(): ReactNode {
  const query = useRunningTripQuery();
  const runningTrip = query.data;
  // Stop on the Lock Screen opens Trip review above this screen, which then has nothing to return to.
  const isStopped = runningTrip === null && !query.isFetching;
  useFocusEffect(
    useCallback(() => {
      if (isStopped) navigateBack();
    }, [isStopped]),
  );

  return (
    <Screen
      title="Trip in progress"
      footer={
        runningTrip && (
          <Button
            variant="filled"
            symbol="stop.fill"
            label="Stop"
            accessibilityLabel="Stop trip"
            onPress={() => router.replace(getStopHref(runningTrip.id))}
            style={styles.stopButton}
          />
        )
      }
    >
      <QueryView query={query}>{(view) => view && <RunningTripContent view={view} />}</QueryView>
    </Screen>
  );
}

function RunningTripContent({ view }: { view: RunningTripView }): ReactNode {
  const { progress, notices } = useTripStatus(view);
  const { mutate: unlock } = useUnlockMutation();
  return (
    <>
      {notices.map((notice) => (
        <Banner key={notice.message} tone="warning" {...notice} />
      ))}
      {view.details && progress ? (
        <ProgressFigures progress={progress} businessName={view.details.businessName} />
      ) : (
        <EmptyState
          symbol="lock"
          title="This trip’s business is locked"
          message="You can stop the trip without unlocking."
        >
          <Button symbol="faceid" label="Unlock" onPress={() => unlock([{ id: view.businessId }])} />
        </EmptyState>
      )}
    </>
  );
}

function ProgressFigures({
  progress,
  businessName,
}: {
  progress: TripProgress;
  businessName: string | null;
}): ReactNode {
  const fontSize = Math.round(useWindowDimensions().width * MILES_FONT_SIZE_PER_WINDOW_WIDTH);
  const miles = formatMiles(progress.distanceTenths);
  const elapsedTime = formatElapsedTime(progress.elapsedSeconds);
  return (
    <>
      <View style={styles.figures}>
        <Text variant="secondary" isCentered>
          {businessName}
        </Text>
        <View accessible aria-label={`${miles} miles`}>
          <Text
            variant="figure"
            isNumeric
            isCentered
            adjustsFontSizeToFit
            allowFontScaling={false}
            numberOfLines={1}
            style={{ fontSize }}
          >
            {miles}
          </Text>
          <Text color="textSecondary" isCentered>
            miles
          </Text>
        </View>
        <Text
          variant="title"
          isNumeric
          isCentered
          aria-label={`Elapsed time ${elapsedTime}`}
          style={styles.elapsedTime}
        >
          {elapsedTime}
        </Text>
      </View>
      <Text variant="secondary" isCentered>
        {progress.signal === 'searching' ? 'Finding GPS…' : 'Miles count with the screen locked.'}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexGrow: 1, gap: SPACING.lg, justifyContent: 'center' },
  elapsedTime: { fontWeight: '400' },
  stopButton: { minHeight: 72 },
});
