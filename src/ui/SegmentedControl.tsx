import type { ReactNode } from 'react';
import { useControls } from './uiContext';

type SegmentedControlProps<Value> = {
  label: string;
  options: readonly { label: string; value: Value }[];
  value: Value;
  onChange(value: Value): void;
};

export function SegmentedControl<Value>({ label, options, value, onChange }: SegmentedControlProps<Value>): ReactNode {
  const controls = useControls();
  return (
    <controls.SegmentedControl
      accessibilityLabel={label}
      labels={options.map((option) => option.label)}
      selectedIndex={options.findIndex((option) => option.value === value)}
      onChange={(index) => {
        const option = options[index];
        if (option) onChange(option.value);
      }}
    />
  );
}
