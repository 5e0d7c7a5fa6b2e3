import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { useFigureFontSize } from '../MainFigure';
import { Text } from '../Text';
import { SPACING, TEXT_STYLES } from '../theme';
import { useColors } from '../uiContext';
import { FieldError, type FieldProps, useProposedValueProps } from './FieldRow';
import type { FormBinding } from './TextField';
import { DECIMAL_KEYBOARD_TYPE } from './decimalKeyboard';

type FigureFieldProps<Values extends FieldValues> = FormBinding<Values, string> &
  FieldProps & { prefix?: string; autoFocus?: boolean; onTouch?(): void };

/** The one large decimal input of an editor, such as an amount or a distance. */
export function FigureField<Values extends FieldValues>({
  control,
  name,
  label,
  isProposed,
  prefix = '',
  autoFocus,
  onTouch,
}: FigureFieldProps<Values>): ReactNode {
  const colors = useColors();
  const proposed = useProposedValueProps(isProposed);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const fontSize = useFigureFontSize(prefix + value);
  return (
    <View>
      <Text aria-hidden variant="caption" style={styles.inset}>
        {label}
      </Text>
      <View style={[styles.inset, styles.row]}>
        <Text aria-hidden variant="figure" color="textSecondary" allowFontScaling={false} style={{ fontSize }}>
          {prefix}
        </Text>
        <TextInput
          ref={ref}
          aria-label={label}
          accessibilityHint={proposed.accessibilityHint}
          value={value}
          onChangeText={(text) => {
            onChange(text);
            onTouch?.();
          }}
          onFocus={isProposed ? onTouch : undefined}
          // An empty figure is reported on Save, so that moving on to another field first shows no error.
          onBlur={value === '' ? undefined : onBlur}
          autoFocus={autoFocus}
          allowFontScaling={false}
          keyboardType={DECIMAL_KEYBOARD_TYPE}
          placeholder="0"
          placeholderTextColor={colors.outline}
          style={[styles.input, { color: colors.textPrimary, fontSize }, proposed.style]}
        />
      </View>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACING.md },
  row: { alignItems: 'center', flexDirection: 'row' },
  input: { ...TEXT_STYLES.figure, flex: 1, fontVariant: ['tabular-nums'], minHeight: 56, minWidth: 0 },
});
