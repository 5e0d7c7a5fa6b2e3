import type { ReactNode } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { Text } from '../Text';
import { TEXT_STYLES } from '../theme';
import { useColors } from '../uiContext';
import { type FieldProps, FieldRow, useProposedValueProps } from './FieldRow';

/** Names the field of a react-hook-form form whose value has the type `Value`. */
export type FormBinding<Values extends FieldValues, Value> = {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPathByValue<Values, Value>;
};

type TextFieldProps<Values extends FieldValues> = FormBinding<Values, string> &
  FieldProps &
  TextInputProps & {
    /** A unit, such as "$", shown before a value that does not start with it. */
    prefix?: string;
    /** Wraps a long value instead of scrolling it out of view. The value still holds no line break. */
    isWrapping?: boolean;
  };

const WRAPPING_INPUT_PROPS = {
  multiline: true,
  scrollEnabled: false,
  submitBehavior: 'blurAndSubmit',
  enterKeyHint: 'done',
} as const;

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  isProposed,
  prefix,
  isWrapping,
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
      <View style={styles.row}>
        {prefix !== undefined && value !== '' && !value.startsWith(prefix) && <Text aria-hidden>{prefix}</Text>}
        <TextInput
          ref={ref}
          aria-label={label}
          accessibilityHint={proposed.accessibilityHint}
          value={value}
          onChangeText={(inputText) => {
            const text = isWrapping ? inputText.replace(/[\r\n]+/g, ' ') : inputText;
            onChange(text);
            onChangeText?.(text);
          }}
          onBlur={onBlur}
          placeholderTextColor={colors.textSecondary}
          style={[styles.input, { color: colors.textPrimary }, proposed.style]}
          {...(isWrapping && WRAPPING_INPUT_PROPS)}
          {...inputProps}
        />
      </View>
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row' },
  input: { ...TEXT_STYLES.body, flex: 1, minHeight: 52, minWidth: 0, paddingBottom: 15, paddingTop: 15 },
});
