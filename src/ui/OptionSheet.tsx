import type { ReactNode } from 'react';
import { ListRow } from './ListRow';
import { ListSection } from './ListSection';
import { Sheet } from './Sheet';

export type Option<Value> = { label: string; value: Value; subtitle?: string };

type OptionSheetProps<Value> = {
  title: string;
  options: readonly Option<Value>[];
  value?: Value;
  onChange(value: Value): void;
  onClose(): void;
  /** Shown beneath the options. */
  children?: ReactNode;
};

export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
  children,
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <ListSection>
        {options.map((option, index) => (
          <ListRow
            key={index}
            title={option.label}
            subtitle={option.subtitle}
            isChecked={option.value === value}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </ListSection>
      {children}
    </Sheet>
  );
}
