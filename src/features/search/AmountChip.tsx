import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { formatDecimalCents } from '../../domain/money/amounts';
import { type AmountRange, amountRangeFormSchema, formatAmountRange } from '../../domain/search/amountRangeForm';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { ListSection } from '../../ui/ListSection';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/fields/TextField';
import { DECIMAL_KEYBOARD_TYPE } from '../../ui/fields/decimalKeyboard';

type AmountChipProps = { range: AmountRange; onChange(range: AmountRange): void };

function formatBound(cents: number | null): string {
  return cents === null ? '' : formatDecimalCents(cents);
}

function AmountSheet({ range, onChange, onClose }: AmountChipProps & { onClose(): void }): ReactNode {
  const { control, handleSubmit } = useForm({
    defaultValues: {
      minAmountCents: formatBound(range.minAmountCents),
      maxAmountCents: formatBound(range.maxAmountCents),
    },
    resolver: zodResolver(amountRangeFormSchema),
  });
  function applyRange(newRange: AmountRange): void {
    onClose();
    onChange(newRange);
  }
  return (
    <Sheet title="Amount" onClose={onClose}>
      <ListSection>
        <TextField
          control={control}
          name="minAmountCents"
          label="At least"
          prefix="$"
          placeholder="$0.00"
          keyboardType={DECIMAL_KEYBOARD_TYPE}
          autoFocus
        />
        <TextField
          control={control}
          name="maxAmountCents"
          label="At most"
          prefix="$"
          placeholder="No limit"
          keyboardType={DECIMAL_KEYBOARD_TYPE}
        />
      </ListSection>
      <Button variant="filled" label="Apply" onPress={handleSubmit(applyRange)} />
      <Button
        variant="plain"
        label="Any amount"
        onPress={() => applyRange({ minAmountCents: null, maxAmountCents: null })}
      />
    </Sheet>
  );
}

export function AmountChip(props: AmountChipProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const rangeLabel = formatAmountRange(props.range);
  return (
    <>
      <Chip
        label={rangeLabel ?? 'Amount'}
        accessibilityLabel={`Amount, ${rangeLabel ?? 'Any amount'}`}
        isSelected={rangeLabel !== null}
        hasMenu
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <AmountSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
