import { type ReactNode, useState } from 'react';
import { type Option, OptionSheet } from '../OptionSheet';
import type { FieldProps } from './FieldRow';
import { PickerRow } from './PickerRow';

type OptionRowProps<Value> = FieldProps & {
  options: readonly Option<Value>[];
  /** A value that no option has shows `placeholder`. */
  value: Value | undefined;
  placeholder?: string;
  caption?: string;
  onChange(value: Value): void;
};

/** A row that opens its options in a sheet, for a value that no form holds. */
export function OptionRow<Value>({ options, value, onChange, ...rowProps }: OptionRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const optionLabel = options.find((option) => option.value === value)?.label;
  // A null option, such as "None", is drawn like a placeholder.
  const valueProps =
    value === null
      ? { valueLabel: null, placeholder: optionLabel ?? rowProps.placeholder }
      : { valueLabel: optionLabel ?? null };
  return (
    <>
      <PickerRow {...rowProps} {...valueProps} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet title={rowProps.label} {...{ options, value, onChange }} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
