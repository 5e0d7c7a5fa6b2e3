import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Icon } from '../Icon';
import { useIsStackedLayout } from '../ListRow';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { SPACING } from '../theme';
import { type FieldProps, FieldRow, useProposedValueProps } from './FieldRow';

type PickerRowProps = FieldProps & {
  /** Null shows `placeholder`. */
  valueLabel: string | null;
  placeholder?: string;
  caption?: string;
  onPress(): void;
};

/** A row of a form that shows a chosen value and opens its picker. */
export function PickerRow({
  label,
  errorMessage,
  isProposed,
  valueLabel,
  placeholder = 'Choose',
  caption,
  onPress,
}: PickerRowProps): ReactNode {
  const proposed = useProposedValueProps(isProposed && valueLabel !== null);
  const isStacked = useIsStackedLayout();
  return (
    <FieldRow label={label} errorMessage={errorMessage}>
      <Touchable
        aria-label={[label, valueLabel ?? placeholder, caption].filter(Boolean).join(', ')}
        accessibilityHint={proposed.accessibilityHint}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={styles.control}
      >
        <View style={styles.value}>
          <Text
            color={valueLabel === null ? 'textSecondary' : 'textPrimary'}
            numberOfLines={isStacked ? undefined : 2}
            style={proposed.style}
          >
            {valueLabel ?? placeholder}
          </Text>
          {caption ? <Text variant="caption">{caption}</Text> : null}
        </View>
        <Icon name="chevron.up.chevron.down" size={14} color="outline" />
      </Touchable>
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  control: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm, minHeight: 52, paddingVertical: SPACING.sm },
  value: { flex: 1, gap: 2 },
});
