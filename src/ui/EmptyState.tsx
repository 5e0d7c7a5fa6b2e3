import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { SymbolName } from '../services/controls';
import { Icon } from './Icon';
import { Text } from './Text';
import { SPACING } from './theme';
import { useColors } from './uiContext';

type EmptyStateProps = { symbol: SymbolName; title: string; message: string; children?: ReactNode };

/** Says why there is nothing to show. `children` are the buttons that lead on. */
export function EmptyState({ symbol, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: useColors().surfaceRaised }]}>
        <Icon name={symbol} size={32} />
      </View>
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      <Text variant="secondary" isCentered style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

export function LoadingState(): ReactNode {
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label="Loading" color={useColors().textSecondary} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: SPACING.sm, justifyContent: 'center', padding: SPACING.lg },
  badge: {
    alignItems: 'center',
    alignSelf: 'center',
    borderRadius: 36,
    height: 72,
    justifyContent: 'center',
    marginBottom: SPACING.sm,
    width: 72,
  },
  message: { marginBottom: SPACING.sm },
});
