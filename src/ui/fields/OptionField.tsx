import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { type Option, OptionSheet } from '../OptionSheet';
import type { FieldProps } from './FieldRow';
import { PickerRow } from './PickerRow';
import type { FormBinding } from './TextField';

type OptionFieldProps<Values extends FieldValues, Value> = FormBinding<Values, unknown> &
  FieldProps & {
    options: readonly Option<Value>[];
    placeholder?: string;
    /** Called after the form has the new value. */
    onChange?(value: Value): void;
  };

export function OptionField<Values extends FieldValues, Value>({
  control,
  name,
  label,
  isProposed,
  options,
  placeholder,
  onChange,
}: OptionFieldProps<Values, Value>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(value: Value): void {
    field.onChange(value);
    onChange?.(value);
  }
  return (
    <>
      <PickerRow
        label={label}
        valueLabel={options.find((option) => option.value === field.value)?.label ?? null}
        placeholder={placeholder}
        errorMessage={fieldState.error?.message}
        isProposed={isProposed}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet<Value>
          title={label}
          options={options}
          value={field.value}
          onChange={selectValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
