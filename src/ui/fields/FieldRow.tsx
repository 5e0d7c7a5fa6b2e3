import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, type StyleProp, StyleSheet, type TextStyle, View } from 'react-native';
import { useIsStackedLayout } from '../ListRow';
import { RowSeparator } from '../ListSection';
import { Text } from '../Text';
import { SPACING } from '../theme';
import { useColors } from '../uiContext';

export type FieldProps = {
  label: string;
  errorMessage?: string;
  /** Marks a value that the app proposed and the owner has not touched yet. */
  isProposed?: boolean;
};

export const PROPOSED_VALUE_HINT = 'Suggested. Check that it is right.';

/** Returns the props that give a proposed value its accent underline and VoiceOver hint. */
export function useProposedValueProps(isProposed?: boolean): {
  accessibilityHint?: string;
  style?: StyleProp<TextStyle>;
} {
  const { accent } = useColors();
  if (!isProposed) return {};
  return {
    accessibilityHint: PROPOSED_VALUE_HINT,
    style: { textDecorationColor: accent, textDecorationLine: 'underline' },
  };
}

export function FieldError({ message }: { message?: string }): ReactNode {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  if (!message) return null;
  return (
    <Text role="alert" variant="secondary" color="danger" style={styles.error}>
      {message}
    </Text>
  );
}

/** A row of a form: the label, the control in `children`, and the error beneath them. */
export function FieldRow({ label, errorMessage, children }: FieldProps & { children: ReactNode }): ReactNode {
  const isStacked = useIsStackedLayout();
  return (
    <View>
      <RowSeparator />
      <View style={[styles.row, !isStacked && styles.inlineRow]}>
        {/* The control repeats the label for VoiceOver. */}
        <Text aria-hidden color="textSecondary" style={isStacked ? styles.stackedLabel : styles.inlineLabel}>
          {label}
        </Text>
        <View style={!isStacked && styles.inlineControl}>{children}</View>
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.md },
  inlineRow: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
  inlineLabel: { maxWidth: '55%', minWidth: '32%', paddingVertical: SPACING.sm },
  stackedLabel: { paddingTop: SPACING.sm },
  inlineControl: { flex: 1 },
  error: { paddingBottom: SPACING.sm, paddingHorizontal: SPACING.md },
});
