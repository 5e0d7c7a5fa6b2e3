import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getCategory } from '../../../domain/categories/categoryCatalog';
import { formatDate } from '../../../domain/dates/calendarDate';
import type { ReviewEntry } from '../../../domain/imports/statements/review';
import { getRowItemKind } from '../../../domain/imports/statements/rowItems';
import { ITEM_KIND_NAMES } from '../../../domain/items/item';
import { formatCents } from '../../../domain/money/amounts';
import { joinCaption } from '../../../domain/text/formatting';
import { Chip, ChipGroup } from '../../../ui/Chip';
import { SPACING } from '../../../ui/theme';
import { useBusinessScopeQuery } from '../../businesses/queries';
import { useCategoryCatalog } from '../../categories/queries';
import { AmountRow } from '../AmountRow';

type ReviewRowProps = {
  entry: ReviewEntry;
  showsBusiness: boolean;
  onToggle(): void;
  onEdit(field: 'category' | 'fee'): void;
};

export function ReviewRow({ entry, showsBusiness, onToggle, onEdit }: ReviewRowProps): ReactNode {
  const { row, merchant, feeCents, needsFee, isSelected } = entry;
  const category = getCategory(useCategoryCatalog(), entry.categoryId);
  const business = useBusinessScopeQuery().data?.visibleBusinesses.find(({ id }) => id === entry.businessId);
  const feeLabel = needsFee ? 'Enter the fee' : `${formatCents(feeCents)} fee`;
  return (
    <>
      <AmountRow
        title={merchant}
        titleColor={isSelected ? 'textPrimary' : 'textSecondary'}
        subtitle={joinCaption(
          formatDate(row.date),
          ITEM_KIND_NAMES[getRowItemKind(row)],
          showsBusiness && business?.name,
        )}
        signedCents={row.amountCents + feeCents}
        isChecked={isSelected}
        onPress={onToggle}
      />
      <View style={styles.chips}>
        <ChipGroup>
          <Chip
            symbol={category.symbol}
            label={category.name}
            accessibilityLabel={`Category of ${merchant}, ${category.name}`}
            hasMenu
            onPress={() => onEdit('category')}
          />
          {row.kind === 'payout' && (
            <Chip
              symbol="percent"
              label={feeLabel}
              accessibilityLabel={`${feeLabel}, ${merchant}`}
              isSelected={needsFee}
              onPress={() => onEdit('fee')}
            />
          )}
        </ChipGroup>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { marginTop: -SPACING.xs, paddingBottom: SPACING.sm, paddingHorizontal: SPACING.md },
});
