import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Card } from './Card';
import { Text } from './Text';
import { type ColorName, SPACING } from './theme';
import { useColors } from './uiContext';

/** A decorative bar filled to `fraction`, from 0 to 1. */
export function ProgressBar({ fraction, color = 'accent' }: { fraction: number; color?: ColorName }): ReactNode {
  const colors = useColors();
  const percent = 100 * Math.min(Math.max(fraction, 0), 1);
  return (
    <View style={[styles.bar, { backgroundColor: colors.surfaceRaised }]}>
      <View style={[styles.bar, { backgroundColor: colors[color], width: `${percent}%` }]} />
    </View>
  );
}

export type Progress = { label: string; fraction: number };

type ProgressCardProps = Progress & { onCancel?(): void };

export function ProgressCard({ label, fraction, onCancel }: ProgressCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(100 * fraction)}
        style={styles.progress}
      >
        <Text variant="secondary" color="textPrimary">
          {label}
        </Text>
        <ProgressBar fraction={fraction} />
      </View>
      {onCancel && <Button variant="plain" label="Cancel" onPress={onCancel} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: 3, height: 6 },
  card: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
  progress: { flex: 1, gap: SPACING.sm },
});
