import { type ReactNode, useState } from 'react';
import { Chip } from './Chip';
import { type Option, OptionSheet } from './OptionSheet';

type OptionChipProps<Value> = {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
};

/**
 * A chip that opens its options in a sheet. With a null option it is a filter: it shows `title` while `value` is null,
 * and is highlighted otherwise.
 */
export function OptionChip<Value>(props: OptionChipProps<Value>): ReactNode {
  const { title, options, value } = props;
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options.find((option) => option.value === value)?.label ?? title;
  const isFilter = options.some((option) => option.value === null);
  return (
    <>
      <Chip
        label={value === null ? title : valueLabel}
        accessibilityLabel={`${title}, ${valueLabel}`}
        isSelected={isFilter && value !== null}
        hasMenu
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
