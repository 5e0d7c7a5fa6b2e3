import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import type { Option } from '../OptionSheet';
import type { FieldProps } from './FieldRow';
import { OptionRow } from './OptionRow';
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
  onChange,
  ...rowProps
}: OptionFieldProps<Values, Value>): ReactNode {
  const { field, fieldState } = useController({ control, name });

  function selectValue(value: Value): void {
    field.onChange(value);
    onChange?.(value);
  }
  return (
    <OptionRow<Value>
      {...rowProps}
      value={field.value}
      errorMessage={fieldState.error?.message}
      onChange={selectValue}
    />
  );
}
