import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../domain/dates/calendarDate';
import { formatCents } from '../../domain/money/amounts';
import { FREQUENCY_NAMES } from '../../domain/recurring/recurringTemplate';
import { joinCaption } from '../../domain/text/formatting';
import { Chip, ChipGroup } from '../../ui/Chip';
import { LinkRow } from '../../ui/LinkRow';
import { ListRow } from '../../ui/ListRow';
import { type ColorName, SPACING } from '../../ui/theme';
import { joinBusinessNames } from '../../workflows/businesses/businessAccess';
import type { BillSummary, DueBill, ScheduledBill } from '../../workflows/recurring/listDueBills';
import { useBusinessScopeQuery } from '../businesses/queries';
import { useToday } from '../shell/useToday';
import { describeDueDate } from './describeDueDate';
import { useSettleMutation } from './queries';

function getAmountProps({ kind, amountCents }: BillSummary): { value: string; valueColor?: ColorName } {
  const amount = formatCents(amountCents);
  return kind === 'income' ? { value: `+${amount}`, valueColor: 'income' } : { value: amount };
}

/** Returns null while one business is selected. */
function useBusinessNames({ businessIds }: BillSummary): string | null {
  const scope = useBusinessScopeQuery().data;
  if (scope?.selectedBusiness !== null) return null;
  return joinBusinessNames(scope.visibleBusinesses.filter(({ id }) => businessIds.includes(id)));
}

export function DueBillRow({ bill }: { bill: DueBill }): ReactNode {
  const { templateId, title, dueDate, href } = bill;
  const today = useToday();
  const businessNames = useBusinessNames(bill);
  const { mutate: settleDate } = useSettleMutation();
  const billName = `${title}, ${formatDate(dueDate)}`;
  return (
    <>
      <ListRow
        title={title}
        subtitle={joinCaption(describeDueDate(dueDate, today), businessNames)}
        {...getAmountProps(bill)}
        onPress={() => router.push(href)}
      />
      <View style={styles.actions}>
        <ChipGroup>
          <Chip
            label="Record"
            symbol="checkmark"
            accessibilityLabel={`Record ${billName}`}
            onPress={() => router.push(href)}
          />
          <Chip
            label="Skip"
            accessibilityLabel={`Skip ${billName}`}
            onPress={() => settleDate({ templateId, dueDate, itemId: null })}
          />
        </ChipGroup>
      </View>
    </>
  );
}

export function ScheduledBillRow({ bill }: { bill: ScheduledBill }): ReactNode {
  const { templateId, title, frequency, nextDueDate, reminderDaysBefore } = bill;
  const businessNames = useBusinessNames(bill);
  return (
    <LinkRow
      symbol={reminderDaysBefore === null ? 'repeat' : 'bell'}
      title={title}
      subtitle={joinCaption(
        FREQUENCY_NAMES[frequency],
        nextDueDate ? `Next ${formatDate(nextDueDate)}` : 'Ended',
        businessNames,
      )}
      {...getAmountProps(bill)}
      href={{ pathname: '/recurring-template', params: { id: templateId } }}
    />
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: -SPACING.xs, paddingBottom: SPACING.sm, paddingHorizontal: SPACING.md },
});
