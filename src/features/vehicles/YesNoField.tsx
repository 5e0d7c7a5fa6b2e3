import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipGroup } from '../../ui/Chip';
import { RowSeparator } from '../../ui/ListSection';
import { Text } from '../../ui/Text';
import type { FormBinding } from '../../ui/fields/TextField';
import { SPACING } from '../../ui/theme';

const ANSWERS = [
  { label: 'Yes', value: true },
  { label: 'No', value: false },
];

/** A question that can stay unanswered. Pressing the selected answer clears it. */
export function YesNoField<Values extends FieldValues>({
  control,
  name,
  label,
}: FormBinding<Values, boolean | null> & { label: string }): ReactNode {
  const { field } = useController({ control, name });
  return (
    <View>
      <RowSeparator />
      <View style={styles.content}>
        <Text>{label}</Text>
        <ChipGroup>
          {ANSWERS.map((answer) => {
            const isSelected = field.value === answer.value;
            return (
              <Chip
                key={answer.label}
                label={answer.label}
                accessibilityLabel={`${label} ${answer.label}`}
                symbol={isSelected ? 'checkmark' : undefined}
                isSelected={isSelected}
                onPress={() => field.onChange(isSelected ? null : answer.value)}
              />
            );
          })}
        </ChipGroup>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xs, paddingBottom: SPACING.sm, paddingHorizontal: SPACING.md, paddingTop: SPACING.md },
});
