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
  return (
    <View style={styles.statistics}>
      {statistics.map(({ label, value, color, onPress }) => {
        const Container = onPress ? Touchable : View;
        return (
          <Container key={label} accessible aria-label={`${label} ${value}`} onPress={onPress} style={styles.statistic}>
            <Text variant="caption">{label}</Text>
            <Text variant="heading" color={color} isNumeric>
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
  statistics: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.sm },
  statistic: { flexGrow: 1, gap: 2 },
});
