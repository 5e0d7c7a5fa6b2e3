import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { CARD_CORNERS, type ColorName, SPACING } from './theme';
import { useColors } from './uiContext';

export function Card({ style, ...props }: ViewProps): ReactNode {
  return <View style={[styles.card, { backgroundColor: useColors().surface }, style]} {...props} />;
}

export type Statistic = { label: string; value: string; color?: ColorName; onPress?(): void };

/** Labelled figures beneath a main figure. They wrap instead of truncating. */
export function StatisticRow({ statistics }: { statistics: Statistic[] }): ReactNode {
  const valueVariant = statistics.length > 2 ? 'secondary' : 'body';
  return (
    <View style={styles.statistics}>
      {statistics.map(({ label, value, color = 'textPrimary', onPress }) => {
        const Container = onPress ? Touchable : View;
        return (
          <Container key={label} accessible aria-label={`${label} ${value}`} onPress={onPress} style={styles.statistic}>
            <Text variant="caption">{label}</Text>
            <Text variant={valueVariant} color={color} isNumeric style={styles.value}>
              {value}
            </Text>
          </Container>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...CARD_CORNERS, gap: SPACING.xs, padding: SPACING.md },
  statistics: {
    columnGap: SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: SPACING.sm,
    rowGap: SPACING.xs,
  },
  statistic: { flexGrow: 1, gap: 2 },
  value: { fontWeight: '600' },
});
