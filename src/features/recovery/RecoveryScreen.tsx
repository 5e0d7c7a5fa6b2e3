import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { NewerSchemaError } from '../../domain/errors/databaseErrors';
import { isDiskFullError } from '../../domain/errors/userFacingError';
import { DATABASE_DIRECTORY } from '../../domain/files/databaseLocation';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ProgressCard } from '../../ui/ProgressBar';
import { replaceDatabaseWithBackup, setDatabaseAside } from '../../workflows/recovery/recoverDatabase';
import { useProgress } from '../backup/useProgress';
import { useServices } from '../shell/servicesContext';
import { useShareDatabaseMutation } from './useShareDatabaseMutation';

function describeFailure(error: Error): { title: string; message: string } {
  if (isDiskFullError(error)) {
    return {
      title: 'Your iPhone is out of storage',
      message: 'Your records are safe. Free up some space, but don’t delete this app. Then try again.',
    };
  }
  if (error instanceof NewerSchemaError) {
    return {
      title: 'Update the app to open your records',
      message: 'They were saved by a newer version, and are untouched. Don’t delete the app: that would erase them.',
    };
  }
  return {
    title: 'Your records couldn’t be opened',
    message:
      'Their file may be damaged. It and your receipts are still on this iPhone, and are kept if you restore a backup. Don’t delete the app.',
  };
}

/** Replaces the whole app while the database is unusable. `onRetry` launches the app again. */
export function RecoveryScreen({ error, onRetry }: { error: Error; onRetry(): void }): ReactNode {
  const services = useServices();
  const [fraction, setFraction] = useProgress();
  const shareMutation = useShareDatabaseMutation(DATABASE_DIRECTORY);
  const restoreMutation = useMutation({
    async mutationFn() {
      if (await replaceDatabaseWithBackup(services, setFraction)) onRetry();
    },
    onSettled: () => setFraction(0),
    meta: { errorTitle: 'The restore didn’t finish' },
  });
  const startEmptyMutation = useMutation({
    async mutationFn() {
      const isConfirmed = await services.dialogs.showAlert({
        title: 'Open the app without your records?',
        message:
          'The file is set aside, not erased. If you used iCloud sync, turn it on at the next screen to bring your records back.',
        actions: [{ label: 'Set the file aside', value: true, isDestructive: true }],
        cancelLabel: 'Cancel',
      });
      if (!isConfirmed) return;
      await setDatabaseAside(services);
      onRetry();
    },
    meta: { errorTitle: 'Couldn’t set the file aside' },
  });
  const canReplace = !isDiskFullError(error);

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState symbol="exclamationmark.triangle" {...describeFailure(error)}>
          {restoreMutation.isPending ? (
            <ProgressCard label="Restoring…" fraction={fraction} />
          ) : (
            <>
              <Button variant="filled" label="Try again" onPress={onRetry} />
              <Button label="Share the records file" isBusy={shareMutation.isPending} onPress={shareMutation.mutate} />
              {canReplace && <Button label="Restore a backup" onPress={restoreMutation.mutate} />}
              {canReplace && (
                <Button variant="plain" label="Use iCloud or start over" onPress={startEmptyMutation.mutate} />
              )}
            </>
          )}
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 }, content: { flexGrow: 1 } });
