import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../ui/uiContext';
import { initializeApp } from '../../workflows/launch/launchTasks';
import { QueryView } from './QueryView';
import { useServices } from './servicesContext';

/** Renders `children` once the database is open, and starts the launch tasks behind them. */
export function LaunchGate({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const {
    mutate: launchApp,
    isSuccess,
    error,
  } = useMutation({
    mutationFn: () => initializeApp(services),
    meta: { errorTitle: null },
  });
  useEffect(() => launchApp(), [launchApp]);

  return (
    <View style={[styles.root, { backgroundColor: useColors().background }]}>
      <QueryView query={{ data: isSuccess || undefined, error, refetch: launchApp }}>{() => children}</QueryView>
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
