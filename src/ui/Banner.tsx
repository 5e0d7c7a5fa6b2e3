import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SymbolName } from '../services/controls';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { CARD_CORNERS, SPACING } from './theme';
import { useColors } from './uiContext';

export type ButtonAction = { label: string; onPress(): void };

type BannerProps = {
  message: string;
  tone?: 'accent' | 'warning' | 'income';
  symbol?: SymbolName;
  action?: ButtonAction;
};

const TONE_SYMBOLS = {
  accent: 'info.circle',
  warning: 'exclamationmark.triangle',
  income: 'checkmark.circle',
} as const;

export function Banner({ message, tone = 'accent', symbol = TONE_SYMBOLS[tone], action }: BannerProps): ReactNode {
  return (
    <View style={[styles.banner, { backgroundColor: useColors().surfaceRaised }]}>
      <Icon name={symbol} color={tone} />
      <Text variant="secondary" color="textPrimary" style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="plain" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    ...CARD_CORNERS,
    alignItems: 'center',
    flexDirection: 'row',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
  },
  message: { flex: 1, paddingLeft: 12, paddingRight: SPACING.sm, paddingVertical: SPACING.md },
  action: { maxWidth: '40%' },
});
