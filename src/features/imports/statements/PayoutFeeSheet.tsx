import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { formatDate } from '../../../domain/dates/calendarDate';
import { payoutFeeFormSchema } from '../../../domain/imports/statements/payoutFeeForm';
import type { ReviewEntry } from '../../../domain/imports/statements/review';
import { formatCents, formatDecimalCents } from '../../../domain/money/amounts';
import { Button } from '../../../ui/Button';
import { ListSection } from '../../../ui/ListSection';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/fields/TextField';
import { DECIMAL_KEYBOARD_TYPE } from '../../../ui/fields/decimalKeyboard';

type PayoutFeeSheetProps = { entry: ReviewEntry; onChange(feeCents: number): void; onClose(): void };

export function PayoutFeeSheet({ entry, onChange, onClose }: PayoutFeeSheetProps): ReactNode {
  const { row, merchant } = entry;
  const form = useForm({
    defaultValues: { feeCents: entry.needsFee ? '' : formatDecimalCents(entry.feeCents) },
    resolver: zodResolver(payoutFeeFormSchema),
  });
  const submitForm = form.handleSubmit(({ feeCents }) => {
    onClose();
    onChange(feeCents);
  });
  return (
    <Sheet title="Payout fee" closeLabel="Cancel" onClose={onClose}>
      <Text variant="secondary">
        {merchant} paid you {formatCents(row.amountCents)} on {formatDate(row.date)}, after its fee. The IRS is told
        your sales before fees, so those are recorded as income, and the fee as an expense.
      </Text>
      <ListSection footer="The fee is in the details of this payout, in the processor’s app.">
        <TextField
          control={form.control}
          name="feeCents"
          label="Fee"
          placeholder="$0.00"
          keyboardType={DECIMAL_KEYBOARD_TYPE}
          autoFocus
        />
      </ListSection>
      <Button variant="filled" label="Use this fee" onPress={submitForm} />
    </Sheet>
  );
}
