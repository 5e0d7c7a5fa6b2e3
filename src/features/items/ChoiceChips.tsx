import { type ReactNode, use } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '../../ui/Chip';
import { SPACING } from '../../ui/theme';
import { ProposalContext, useItemForm } from './proposedFields';

type ChoiceChipsProps = {
  name: 'amountCents' | 'date' | 'merchant';
  values: string[];
  formatLabel?(value: string): string;
};

/** One-tap alternatives to the current value of a field. */
export function ChoiceChips({ name, values, formatLabel = String }: ChoiceChipsProps): ReactNode {
  const { control, setValue } = useItemForm();
  const { markTouched } = use(ProposalContext);
  const currentValue = useWatch({ control, name });
  const otherValues = [...new Set(values)].filter((value) => value !== currentValue);
  if (otherValues.length === 0) return null;

  function selectValue(value: string): void {
    markTouched(name);
    setValue(name, value, { shouldDirty: true, shouldValidate: true });
  }
  return (
    <View style={styles.inset}>
      <ChipRow>
        {otherValues.map((value) => (
          <Chip
            key={value}
            label={formatLabel(value)}
            accessibilityLabel={`Use ${formatLabel(value)}`}
            onPress={() => selectValue(value)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ inset: { paddingBottom: SPACING.xs, paddingHorizontal: SPACING.md } });
