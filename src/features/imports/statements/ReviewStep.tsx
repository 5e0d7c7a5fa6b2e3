import { type ReactNode, useMemo, useState } from 'react';
import { getCategoryKind } from '../../../domain/categories/categoryCatalog';
import {
  applyReviewChoices,
  getMerchantGroupKey,
  INITIAL_REVIEW_CHOICES,
  type ReviewEntry,
} from '../../../domain/imports/statements/review';
import { getRowItemKind } from '../../../domain/imports/statements/rowItems';
import type { Statement, StatementRow } from '../../../domain/imports/statements/statement';
import { groupThousands } from '../../../domain/text/formatting';
import { Button } from '../../../ui/Button';
import { GroupedList } from '../../../ui/GroupedList';
import { ListSection, SectionHeader } from '../../../ui/ListSection';
import { assertPaymentLabelUnlocked } from '../../../workflows/imports/loadReconciliation';
import { recordRows } from '../../../workflows/imports/statementActions';
import { suggestRowFilings } from '../../../workflows/imports/suggestRowFilings';
import { CategorySheet } from '../../categories/CategorySheet';
import { BusinessGate } from '../../lock/BusinessGate';
import { QueryView } from '../../shell/QueryView';
import { useServices } from '../../shell/servicesContext';
import { useConfirmWithUndo } from '../../shell/useConfirmWithUndo';
import { BusinessRow } from '../BusinessRow';
import { StepScreen } from '../StepScreen';
import { useImportQuery } from '../queries';
import { useImportTask } from '../useImportTask';
import { PayoutFeeSheet } from './PayoutFeeSheet';
import { ReviewRow } from './ReviewRow';

type ReviewStepProps = { statement: Statement; rows: StatementRow[]; onClose(): void };

/** The one review after which several missing rows are recorded. */
export function ReviewStep({ statement, rows, onClose }: ReviewStepProps): ReactNode {
  const services = useServices();
  const confirmWithUndo = useConfirmWithUndo();
  const task = useImportTask('Recording', 'Couldn’t record these');
  const [choices, setChoices] = useState(INITIAL_REVIEW_CHOICES);
  const [openSheet, setOpenSheet] = useState<{ field: 'category' | 'fee'; entry: ReviewEntry } | null>(null);
  const { query, progress } = useImportQuery('Suggesting categories', async (onProgress) => {
    await assertPaymentLabelUnlocked(services, statement.paymentLabelId);
    return suggestRowFilings(services, rows, onProgress);
  });

  const entries = useMemo(
    () => (query.data ?? []).map((filing) => applyReviewChoices(filing, choices)),
    [query.data, choices],
  );
  const selectedEntries = entries.filter(({ isSelected }) => isSelected);
  const businessIds = [...new Set(entries.map(({ businessId }) => businessId))];
  const hasSelection = selectedEntries.length > 0;

  function toggleEntry(entry: ReviewEntry): void {
    if (entry.needsFee) setOpenSheet({ field: 'fee', entry });
    else setChoices({ ...choices, selections: { ...choices.selections, [entry.row.id]: !entry.isSelected } });
  }

  function setFee({ row }: ReviewEntry, feeCents: number): void {
    const feesCents = { ...choices.feesCents, [row.id]: feeCents };
    setChoices({ ...choices, feesCents, selections: { ...choices.selections, [row.id]: true } });
  }

  function setCategory({ row }: ReviewEntry, categoryId: string): void {
    setChoices({ ...choices, categoryIds: { ...choices.categoryIds, [getMerchantGroupKey(row)]: categoryId } });
  }

  function recordSelection(): void {
    task.runTask(async (onProgress) => {
      confirmWithUndo(await recordRows(services, statement, selectedEntries, onProgress));
      onClose();
    });
  }

  const header = (
    <>
      <ListSection>
        <BusinessRow
          businessId={businessIds.length === 1 ? businessIds[0] : undefined}
          placeholder="As you filed them before"
          onChange={(businessId) => setChoices({ ...choices, businessId })}
        />
      </ListSection>
      <SectionHeader
        title="To record"
        detail={
          <Button
            variant="plain"
            label={hasSelection ? 'Select none' : 'Select all'}
            onPress={() => setChoices({ ...choices, selections: {}, isSelectedByDefault: !hasSelection })}
          />
        }
      />
    </>
  );
  const recordAction = {
    label: `Record ${groupThousands(selectedEntries.length)}`,
    onPress: recordSelection,
    isDisabled: !hasSelection,
  };
  return (
    <StepScreen
      title="Review"
      onBack={onClose}
      hasChanges={Object.keys({ ...choices.feesCents, ...choices.categoryIds }).length > 0}
      task={task}
      loadingProgress={progress}
      actions={query.isSuccess ? [recordAction] : []}
    >
      <QueryView query={query}>
        {() => (
          <BusinessGate businessIds={businessIds}>
            <GroupedList
              rows={entries}
              getRowKey={({ row }) => row.id}
              header={header}
              renderRow={(entry) => (
                <ReviewRow
                  entry={entry}
                  showsBusiness={businessIds.length > 1}
                  onToggle={() => toggleEntry(entry)}
                  onEdit={(field) => setOpenSheet({ field, entry })}
                />
              )}
            />
            {openSheet?.field === 'category' && (
              <CategorySheet
                kind={getCategoryKind(getRowItemKind(openSheet.entry.row))}
                taxYear={null}
                categoryId={openSheet.entry.categoryId}
                onChange={(categoryId) => setCategory(openSheet.entry, categoryId)}
                onClose={() => setOpenSheet(null)}
              />
            )}
            {openSheet?.field === 'fee' && (
              <PayoutFeeSheet
                entry={openSheet.entry}
                onChange={(feeCents) => setFee(openSheet.entry, feeCents)}
                onClose={() => setOpenSheet(null)}
              />
            )}
          </BusinessGate>
        )}
      </QueryView>
    </StepScreen>
  );
}
