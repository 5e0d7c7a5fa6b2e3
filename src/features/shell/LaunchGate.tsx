import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LoadingState } from '../../ui/EmptyState';
import { useColors } from '../../ui/uiContext';
import { initializeApp } from '../../workflows/launch/launchTasks';
import { CorruptionAlert } from '../recovery/CorruptionAlert';
import { RecoveryScreen } from '../recovery/RecoveryScreen';
import { useServices } from './servicesContext';

/** Renders `children` once the database is open, or the recovery screen if it is unusable. */
export function LaunchGate({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [databaseError, setDatabaseError] = useState<Error | null>(null);
  const { mutate: launchApp, isSuccess } = useMutation({
    mutationFn: () => initializeApp(services),
    onSettled: (_result, error) => setDatabaseError(error),
    meta: { errorTitle: null },
  });
  useEffect(() => launchApp(), [launchApp]);

  function showRecoveryScreen(error: Error): void {
    // PrivacyCover is among the children that unmount, so nothing would lock the businesses in the background.
    services.unlockedBusinessIds.clear();
    setDatabaseError(error);
  }

  function renderContent(): ReactNode {
    if (databaseError) return <RecoveryScreen error={databaseError} onRetry={() => launchApp()} />;
    if (!isSuccess) return <LoadingState />;
    return (
      <>
        {children}
        <CorruptionAlert onRecover={showRecoveryScreen} />
      </>
    );
  }

  return <View style={[styles.root, { backgroundColor: useColors().background }]}>{renderContent()}</View>;
}

const styles = StyleSheet.create({ root: { flex: 1 } });
