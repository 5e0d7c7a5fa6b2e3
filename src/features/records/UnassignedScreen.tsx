import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { getSummaryKey, type RecordSummary } from '../../domain/records/recordSummary';
import { formatCount } from '../../domain/text/formatting';
import type { DialogAction } from '../../services/dialogs';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { GroupedList } from '../../ui/GroupedList';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { deleteRecord } from '../../workflows/records/deleteRecord';
import { reassignRecords } from '../../workflows/records/unassignedRecords';
import type { UndoableResult } from '../../workflows/records/undoChanges';
import { useBusinessScopeQuery } from '../businesses/queries';
import { QueryView } from '../shell/QueryView';
import { useServices } from '../shell/servicesContext';
import { useConfirmWithUndo } from '../shell/useConfirmWithUndo';
import { RecordSummaryRow } from './RecordSummaryRow';
import { useUnassignedRecordsQuery } from './queries';

export function UnassignedScreen(): ReactNode {
  const services = useServices();
  const query = useUnassignedRecordsQuery();
  const recordCount = query.data?.length ?? 0;
  const { visibleBusinesses = [], lockedBusinesses = [] } = useBusinessScopeQuery().data ?? {};
  const { mutate: runEdit, isPending } = useMutation({
    mutationFn: (edit: () => Promise<UndoableResult>) => edit(),
    onSuccess: useConfirmWithUndo(),
    meta: { errorTitle: 'Nothing was changed' },
  });

  /** A null `summary` stands for every listed record. */
  async function showActions(summary: RecordSummary | null): Promise<void> {
    const actions: DialogAction<() => void>[] = [...visibleBusinesses, ...lockedBusinesses].map(({ id, name }) => ({
      label: `Move to ${name}`,
      value: () => runEdit(() => reassignRecords(services, summary?.id ?? null, id)),
    }));
    actions.push({ label: 'Add a business', value: () => router.push('/business') });
    if (summary) {
      const value = (): void => runEdit(() => deleteRecord(services, summary.recordType, summary.id));
      actions.push({ label: 'Delete', value, isDestructive: true });
    }
    const runAction = await services.dialogs.showActionSheet({
      title: summary?.title ?? formatCount(recordCount, 'record'),
      actions,
      cancelLabel: 'Cancel',
    });
    runAction?.();
  }

  return (
    <Screen
      title="Without a business"
      isScrollable={false}
      footer={
        recordCount > 0 && (
          <Button variant="filled" label="Move all" isBusy={isPending} onPress={() => showActions(null)} />
        )
      }
    >
      <QueryView query={query}>
        {(summaries) =>
          summaries.length === 0 ? (
            <EmptyState symbol="checkmark.circle" title="All set" message="Every record belongs to a business." />
          ) : (
            <GroupedList
              rows={summaries}
              getRowKey={getSummaryKey}
              renderRow={(summary) => <RecordSummaryRow summary={summary} onPress={() => showActions(summary)} />}
              header={
                <Text variant="secondary">
                  Their business was deleted for good, so these are in no report. Tap one to move or delete it.
                </Text>
              }
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
