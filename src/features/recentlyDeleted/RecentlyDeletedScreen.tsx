import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { RETENTION_DAYS } from '../../domain/recentlyDeleted/retention';
import { getSummaryKey } from '../../domain/records/recordSummary';
import { formatCount } from '../../domain/text/formatting';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { GroupedList } from '../../ui/GroupedList';
import { SectionHeader } from '../../ui/ListSection';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import type { DeletedEntry } from '../../workflows/recentlyDeleted/listRecentlyDeleted';
import { emptyRecentlyDeleted } from '../../workflows/recentlyDeleted/purgeDeletedRecords';
import { useBusinessScopeQuery } from '../businesses/queries';
import { OmittedBusinessesBanner } from '../lock/OmittedBusinessesBanner';
import { QueryView } from '../shell/QueryView';
import { useServices } from '../shell/servicesContext';
import { DeletedRow } from './DeletedRow';
import { useRecentlyDeletedQuery } from './queries';

function formatRemainingDays({ remainingDayCount }: DeletedEntry): string {
  return remainingDayCount === 0 ? 'About to be deleted' : `${formatCount(remainingDayCount, 'day')} left`;
}

export function RecentlyDeletedScreen(): ReactNode {
  const services = useServices();
  const query = useRecentlyDeletedQuery();
  const hasEntries = Boolean(query.data?.length);
  const lockedBusinesses = useBusinessScopeQuery().data?.lockedBusinesses ?? [];
  const emptyMutation = useMutation({
    mutationFn: ({ signal }: AbortController) => emptyRecentlyDeleted(services, signal),
    meta: { errorTitle: 'Couldn’t delete everything' },
  });

  async function confirmAndEmpty(): Promise<void> {
    const isConfirmed = await services.dialogs.showAlert({
      title: 'Delete everything here for good?',
      message: 'Receipts go too, and so do all the records of a deleted business. This can’t be undone.',
      actions: [{ label: 'Delete all', value: true, isDestructive: true }],
      cancelLabel: 'Cancel',
    });
    if (isConfirmed) emptyMutation.mutate(new AbortController());
  }

  return (
    <Screen
      title="Recently Deleted"
      isScrollable={false}
      headerRight={
        hasEntries && !emptyMutation.isPending && <Button variant="plain" label="Empty" onPress={confirmAndEmpty} />
      }
      footer={
        emptyMutation.isPending && (
          <Banner
            symbol="trash"
            message="Deleting…"
            action={{ label: 'Stop', onPress: () => emptyMutation.variables.abort() }}
          />
        )
      }
    >
      <QueryView query={query}>
        {(entries) => (
          <GroupedList<DeletedEntry>
            rows={entries}
            getRowKey={getSummaryKey}
            getSectionKey={formatRemainingDays}
            renderSectionHeader={(entry) => <SectionHeader title={formatRemainingDays(entry)} />}
            renderRow={(entry) => <DeletedRow entry={entry} />}
            header={
              <>
                {hasEntries && (
                  <Text variant="secondary">
                    Tap anything to restore it. After {RETENTION_DAYS} days it’s deleted for good, with its receipts.
                  </Text>
                )}
                <OmittedBusinessesBanner scope={{ lockedBusinesses, selectedBusiness: null }} />
              </>
            }
            emptyState={
              <EmptyState
                symbol="trash"
                title="Nothing deleted"
                message={`What you delete stays here for ${RETENTION_DAYS} days, with its receipts, so you can restore it.`}
              />
            }
            onEndReached={() => void query.fetchNextPage({ cancelRefetch: false })}
          />
        )}
      </QueryView>
    </Screen>
  );
}
