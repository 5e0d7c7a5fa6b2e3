import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { parseSplitShare, type SplitMode } from '../../domain/items/splits';
import { formatCents, parseAmount } from '../../domain/money/amounts';
import { Button } from '../../ui/Button';
import { ListSection } from '../../ui/ListSection';
import { OptionField } from '../../ui/fields/OptionField';
import { TextField } from '../../ui/fields/TextField';
import { DECIMAL_KEYBOARD_TYPE } from '../../ui/fields/decimalKeyboard';
import { useBusinessScopeQuery } from '../businesses/queries';
import { CategoryField } from '../categories/CategoryField';
import { EventField } from './EventField';
import { useItemForm } from './proposedFields';

const MODE_OPTIONS = [
  { label: 'Percent', value: 'percent' },
  { label: 'Amount', value: 'amount' },
];

function describeParts(amountText: string, mode: SplitMode, shareText: string): string | undefined {
  const total = parseAmount(amountText);
  if (!total.isValid) return undefined;
  const share = parseSplitShare(mode, shareText, total.value);
  return share.isValid
    ? `${formatCents(total.value - share.value)} stays above, and ${formatCents(share.value)} goes here.`
    : undefined;
}

/** The second part of a split. */
export function SplitSection(): ReactNode {
  const { control, setValue } = useItemForm();
  const [kind, date, amountText, mode, shareText, businessId] = useWatch({
    control,
    name: ['kind', 'date', 'amountCents', 'splitMode', 'splitShare', 'splitBusinessId'],
  });
  const businesses = useBusinessScopeQuery().data?.visibleBusinesses ?? [];
  return (
    <ListSection
      title="Second part"
      detail={
        <Button
          variant="plain"
          label="Remove split"
          onPress={() => setValue('isSplit', false, { shouldDirty: true })}
        />
      }
      footer={describeParts(amountText, mode, shareText)}
    >
      <OptionField control={control} name="splitMode" label="Split by" options={MODE_OPTIONS} />
      <TextField
        control={control}
        name="splitShare"
        label={mode === 'percent' ? 'Percent' : 'Dollars'}
        keyboardType={DECIMAL_KEYBOARD_TYPE}
        selectTextOnFocus
      />
      <OptionField
        control={control}
        name="splitBusinessId"
        label="Goes to"
        placeholder="A deleted business"
        options={businesses.map(({ id, name }) => ({ label: name, value: id }))}
        onChange={(newBusinessId) => {
          if (newBusinessId !== businessId) setValue('splitEventId', null);
        }}
      />
      <CategoryField control={control} name="splitCategoryId" itemKind={kind} businessId={businessId} date={date} />
      <EventField name="splitEventId" businessId={businessId} />
    </ListSection>
  );
}
