import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { SymbolName } from '../services/controls';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { CARD_CORNERS, type ColorName, SPACING } from './theme';
import { useColors } from './uiContext';

const VARIANTS = {
  filled: { foreground: 'onAccent', background: 'accent' },
  tinted: { foreground: 'accent', background: 'surfaceRaised' },
  destructive: { foreground: 'danger', background: 'surface' },
  plain: { foreground: 'accent', background: null },
} satisfies Record<string, { foreground: ColorName; background: ColorName | null }>;

type ButtonProps = {
  label: string;
  onPress(): void;
  /** A screen has at most one `filled` button. */
  variant?: keyof typeof VARIANTS;
  symbol?: SymbolName;
  accessibilityLabel?: string;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'tinted',
  symbol,
  accessibilityLabel,
  isBusy,
  isDisabled,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={onPress}
      style={[styles.button, background && [styles.shaped, { backgroundColor: colors[background] }], style]}
    >
      {isBusy ? <ActivityIndicator color={colors[foreground]} /> : symbol && <Icon name={symbol} color={foreground} />}
      <Text variant={background ? 'heading' : 'body'} color={foreground} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

type IconButtonProps = { symbol: SymbolName; label: string; onPress(): void; color?: ColorName; isDisabled?: boolean };

export function IconButton({ symbol, label, onPress, color, isDisabled }: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.button}>
      <Icon name={symbol} color={isDisabled ? 'outline' : color} />
    </Touchable>
  );
}

/** Buttons that share one line, and wrap when their labels do not fit. */
export function ButtonRow({ buttons }: { buttons: ButtonProps[] }): ReactNode {
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <Button key={button.label} {...button} style={styles.rowButton} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  rowButton: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  button: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
  },
  shaped: { ...CARD_CORNERS, minHeight: 52, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  label: { flexShrink: 1 },
});
