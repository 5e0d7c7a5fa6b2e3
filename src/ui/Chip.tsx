import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { SymbolName } from '../services/controls';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { SPACING } from './theme';
import { useColors } from './uiContext';

type ChipProps = {
  label: string;
  onPress(): void;
  accessibilityLabel?: string;
  symbol?: SymbolName;
  isSelected?: boolean;
  /** Shows that the chip opens a list of choices. */
  hasMenu?: boolean;
};

export function Chip({ label, onPress, accessibilityLabel, symbol, isSelected, hasMenu }: ChipProps): ReactNode {
  const colors = useColors();
  const borderColor = isSelected ? colors.accent : colors.surfaceRaised;
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, hasMenu && styles.menuChip, { backgroundColor: colors.surfaceRaised, borderColor }]}>
        {symbol && <Icon name={symbol} size={16} />}
        <Text variant="secondary" color={isSelected ? 'accent' : 'textPrimary'} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {hasMenu && <Icon name="chevron.down" size={12} color={isSelected ? 'accent' : 'textSecondary'} />}
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways, out to the edges of a container with the standard padding. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

/** Chips that wrap, for actions that must all be in sight. */
export function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { columnGap: SPACING.sm, flexDirection: 'row', flexWrap: 'wrap' },
  target: { justifyContent: 'center' },
  chip: {
    alignItems: 'center',
    borderRadius: 999,
    borderWidth: 1.5,
    flexDirection: 'row',
    gap: 6,
    maxWidth: 280,
    minHeight: 36,
    paddingHorizontal: 12,
  },
  // A long choice must not push the chips beside it out of view.
  menuChip: { maxWidth: 190 },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.md },
  rowContent: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
});
