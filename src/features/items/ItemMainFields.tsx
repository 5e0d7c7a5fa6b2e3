import { type ReactNode, use, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { getCategoryKind, getDefaultCategoryId, getPersonalCategoryId } from '../../domain/categories/categoryCatalog';
import { formatDate } from '../../domain/dates/calendarDate';
import { ITEM_KIND_NAMES, type ItemKind } from '../../domain/items/item';
import { getUnlinkValues } from '../../domain/items/refundLink';
import { formatDecimalCents } from '../../domain/money/amounts';
import { ListSection } from '../../ui/ListSection';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { FigureField } from '../../ui/fields/FigureField';
import { TextField } from '../../ui/fields/TextField';
import { DateField } from '../editors/DateField';
import { ChoiceChips } from './ChoiceChips';
import { FilingFields } from './FilingFields';
import { ProposalContext, useItemForm } from './proposedFields';
import { useMerchantCompletionsQuery } from './queries';

function listCandidates<Value>(best: Value | null | undefined, others: Value[] = []): Value[] {
  return best ? [best, ...others] : others;
}

function KindControl({ kinds }: { kinds: readonly ItemKind[] }): ReactNode {
  const { control, getValues, setValue, setValues } = useItemForm();
  const { markTouched } = use(ProposalContext);
  const kind = useWatch({ control, name: 'kind' });

  function changeKind(newKind: ItemKind): void {
    markTouched('kind');
    setValue('kind', newKind, { shouldDirty: true });
    if (newKind !== 'refund') setValues(getUnlinkValues(getValues()));
    if (getCategoryKind(newKind) === getCategoryKind(kind)) return;
    setValue('categoryId', getDefaultCategoryId(newKind));
    const isPersonal = getValues('splitCategoryId') === getPersonalCategoryId(kind);
    setValue('splitCategoryId', isPersonal ? getPersonalCategoryId(newKind) : getDefaultCategoryId(newKind));
  }
  return (
    <SegmentedControl
      label="Type"
      options={kinds.map((value) => ({ label: ITEM_KIND_NAMES[value], value }))}
      value={kind}
      onChange={changeKind}
    />
  );
}

function MerchantField(): ReactNode {
  const { control } = useItemForm();
  const { isProposed, markTouched, receipt } = use(ProposalContext);
  const [kind, merchant] = useWatch({ control, name: ['kind', 'merchant'] });
  const [typedText, setTypedText] = useState('');
  const completions = useMerchantCompletionsQuery(typedText === merchant ? typedText.trimStart() : '').data ?? [];
  return (
    <>
      <TextField
        control={control}
        name="merchant"
        label={kind === 'income' ? 'From' : 'Merchant'}
        placeholder="Name"
        isWrapping
        autoCapitalize="words"
        autoCorrect={false}
        isProposed={isProposed('merchant')}
        onFocus={() => markTouched('merchant')}
        onChangeText={(text) => {
          markTouched('merchant');
          setTypedText(text);
        }}
      />
      <ChoiceChips
        name="merchant"
        values={[...completions, ...listCandidates(receipt?.merchant, receipt?.otherMerchants)]}
      />
    </>
  );
}

type ItemMainFieldsProps = {
  kinds: readonly ItemKind[];
  dateLabel: string;
  shouldFocusAmount?: boolean;
  /** Puts the kind beneath the other fields, so that the amount, merchant and date are in view with a receipt. */
  isKindLast?: boolean;
  /** Rows between the date and the business. */
  children?: ReactNode;
};

/** The kind, amount, merchant, date and filing of an item or a recurring template. It needs a `FormProvider`. */
export function ItemMainFields({
  kinds,
  dateLabel,
  shouldFocusAmount,
  isKindLast,
  children,
}: ItemMainFieldsProps): ReactNode {
  const { control } = useItemForm();
  const { isProposed, markTouched, receipt } = use(ProposalContext);
  const amounts = listCandidates(receipt?.totalCents, receipt?.otherTotalsCents).map(formatDecimalCents);
  return (
    <>
      {!isKindLast && <KindControl kinds={kinds} />}
      <View>
        <FigureField
          control={control}
          name="amountCents"
          label="Amount"
          prefix="$"
          autoFocus={shouldFocusAmount}
          isProposed={isProposed('amountCents')}
          onTouch={() => markTouched('amountCents')}
        />
        <ChoiceChips name="amountCents" values={amounts} formatLabel={(amount) => `$${amount}`} />
      </View>
      <ListSection>
        <MerchantField />
        <DateField
          control={control}
          name="date"
          label={dateLabel}
          isProposed={isProposed('date')}
          onTouch={() => markTouched('date')}
        />
        <ChoiceChips name="date" values={listCandidates(receipt?.date, receipt?.otherDates)} formatLabel={formatDate} />
        {children}
        <FilingFields />
      </ListSection>
      {isKindLast && <KindControl kinds={kinds} />}
    </>
  );
}
