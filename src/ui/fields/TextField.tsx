import type { ReactNode } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { TEXT_STYLES } from '../theme';
import { useColors } from '../uiContext';
import { type FieldProps, FieldRow, useProposedValueProps } from './FieldRow';

/** Names the field of a react-hook-form form whose value has the type `Value`. */
export type FormBinding<Values extends FieldValues, Value> = {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPathByValue<Values, Value>;
};

type TextFieldProps<Values extends FieldValues> = FormBinding<Values, string> & FieldProps & TextInputProps;

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  isProposed,
  onChangeText,
  ...inputProps
}: TextFieldProps<Values>): ReactNode {
  const colors = useColors();
  const proposed = useProposedValueProps(isProposed);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <FieldRow label={label} errorMessage={fieldState.error?.message}>
      <TextInput
        ref={ref}
        aria-label={label}
        accessibilityHint={proposed.accessibilityHint}
        value={value}
        onChangeText={(text) => {
          onChange(text);
          onChangeText?.(text);
        }}
        onBlur={onBlur}
        placeholderTextColor={colors.textSecondary}
        style={[styles.input, { color: colors.textPrimary }, proposed.style]}
        {...inputProps}
      />
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  input: { ...TEXT_STYLES.body, minHeight: 52, paddingBottom: 15, paddingTop: 15 },
});
