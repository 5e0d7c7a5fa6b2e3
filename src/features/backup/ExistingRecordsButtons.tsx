import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { enableSync } from '../../workflows/sync/configureSync';
import { useServices } from '../shell/servicesContext';

/** The two ways in which a fresh install receives existing records. */
export function ExistingRecordsButtons(): ReactNode {
  const services = useServices();
  const { mutate: turnOnSync } = useMutation({
    mutationFn: () => enableSync(services),
    onSuccess: () => router.push('/sync'),
    meta: { errorTitle: 'Couldn’t turn on iCloud sync' },
  });
  return (
    <View style={styles.row}>
      <Button variant="plain" label="Turn on iCloud sync" onPress={turnOnSync} />
      <Button variant="plain" label="Restore a backup" onPress={() => router.push('/restore')} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' } });
