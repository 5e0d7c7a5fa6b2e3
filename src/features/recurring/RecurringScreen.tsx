import { router } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { Button } from '../../ui/Button';
import { ChipRow } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { GroupedList } from '../../ui/GroupedList';
import { SectionHeader } from '../../ui/ListSection';
import { Screen } from '../../ui/Screen';
import type { BusinessScope } from '../../workflows/businesses/businessScope';
import type { DueBill, RecurringOverview, ScheduledBill } from '../../workflows/recurring/listDueBills';
import { BusinessChip } from '../businesses/BusinessSwitcher';
import { ScopedTab } from '../businesses/ScopedTab';
import { OmittedBusinessesBanner } from '../lock/OmittedBusinessesBanner';
import { QueryView } from '../shell/QueryView';
import { DueBillRow, ScheduledBillRow } from './BillRows';
import { PermissionBanner } from './notificationPermission';
import { useRecurringOverviewQuery } from './queries';

function getSectionTitle(bill: DueBill | ScheduledBill): string {
  return 'dueDate' in bill ? 'To record' : 'All bills';
}

function BillList({ overview, scope }: { overview: RecurringOverview; scope: BusinessScope }): ReactNode {
  const rows = useMemo(() => [...overview.dueBills, ...overview.scheduledBills], [overview]);
  const hasReminder = overview.scheduledBills.some((bill) => bill.reminderDaysBefore !== null && bill.nextDueDate);
  return (
    <GroupedList
      rows={rows}
      getRowKey={(bill) => ('dueDate' in bill ? bill.href : bill.templateId)}
      getSectionKey={getSectionTitle}
      renderSectionHeader={(bill) => <SectionHeader title={getSectionTitle(bill)} />}
      renderRow={(bill) => ('dueDate' in bill ? <DueBillRow bill={bill} /> : <ScheduledBillRow bill={bill} />)}
      header={
        <>
          <ChipRow>
            <BusinessChip scope={scope} />
          </ChipRow>
          <OmittedBusinessesBanner scope={scope} />
          {hasReminder && <PermissionBanner />}
        </>
      }
      emptyState={
        <EmptyState
          symbol="repeat"
          title="No recurring bills yet"
          message="Add rent, insurance or a subscription once. Each time it’s due, you check it and tap Save. Nothing is filed without you."
        />
      }
    />
  );
}

export function RecurringScreen(): ReactNode {
  const query = useRecurringOverviewQuery();
  return (
    <ScopedTab>
      {(scope) => (
        <Screen
          title="Recurring bills"
          isScrollable={false}
          footer={
            <Button
              variant="filled"
              symbol="plus"
              label="Add a bill"
              onPress={() => router.push('/recurring-template')}
            />
          }
        >
          <QueryView query={query}>{(overview) => <BillList overview={overview} scope={scope} />}</QueryView>
        </Screen>
      )}
    </ScopedTab>
  );
}
