import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressCard } from '../../ui/ProgressBar';
import type { CaptureMutation } from './useCaptureMutation';

/** Shows how much of a batch is stored. It takes a line of its own, also in a wrapping row. */
export function CaptureProgress({ mutation: { progress, cancelImport } }: { mutation: CaptureMutation }): ReactNode {
  if (progress === null) return null;
  const { completedCount, totalCount } = progress;
  return (
    <View style={styles.line}>
      <ProgressCard
        label={`Adding ${completedCount + 1} of ${totalCount}`}
        fraction={completedCount / totalCount}
        onCancel={cancelImport}
      />
    </View>
  );
}

const styles = StyleSheet.create({ line: { width: '100%' } });
