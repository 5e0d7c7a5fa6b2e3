import { type ReactNode, useState } from 'react';
import { Chip } from './Chip';
import { type Option, OptionSheet } from './OptionSheet';

type OptionChipProps<Value> = {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
};

/** A filter chip that opens its options in a sheet. With a null `value` it is inactive and shows `title`. */
export function OptionChip<Value>(props: OptionChipProps<Value>): ReactNode {
  const { title, options, value } = props;
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options.find((option) => option.value === value)?.label ?? title;
  return (
    <>
      <Chip
        label={value === null ? title : valueLabel}
        accessibilityLabel={`${title}, ${valueLabel}`}
        isSelected={value !== null}
        hasMenu
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
