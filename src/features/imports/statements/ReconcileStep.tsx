import { type ReactNode, useRef, useState } from 'react';
import type { Reconciliation } from '../../../domain/imports/statements/reconciliation';
import type { Statement, StatementRow } from '../../../domain/imports/statements/statement';
import { formatCount, groupThousands } from '../../../domain/text/formatting';
import { loadReconciliation } from '../../../workflows/imports/loadReconciliation';
import { QueryView } from '../../shell/QueryView';
import { navigateBack } from '../../shell/navigateBack';
import { useServices } from '../../shell/servicesContext';
import { type StepAction, StepScreen } from '../StepScreen';
import { useImportQuery } from '../queries';
import { useImportTask } from '../useImportTask';
import { type ListName, ReconciliationList } from './ReconciliationList';
import { ReviewStep } from './ReviewStep';
import { useStatementActions } from './useStatementActions';

export function ReconcileStep({ statement, onBack }: { statement: Statement; onBack(): void }): ReactNode {
  const services = useServices();
  const task = useImportTask('Saving', 'Couldn’t save');
  const [listName, setListName] = useState<ListName>('missing');
  const [reviewedRows, setReviewedRows] = useState<StatementRow[] | null>(null);
  const declinedRowIds = useRef<string[]>([]);
  const { query, progress } = useImportQuery('Finding matches', (onProgress) =>
    loadReconciliation(services, statement, declinedRowIds.current, onProgress),
  );
  const actions = useStatementActions(statement, task, {
    onReview: setReviewedRows,
    onDecline(rowId) {
      declinedRowIds.current.push(rowId);
      void query.refetch();
    },
  });

  function listStepActions({ proposedMatches, missingRows }: Reconciliation): StepAction[] {
    const stepActions: StepAction[] = [];
    if (missingRows.length > 0) {
      const label = `Review ${groupThousands(missingRows.length)} to record`;
      stepActions.push({ label, onPress: () => setReviewedRows(missingRows) });
    }
    if (proposedMatches.length > 0) {
      const label = `Confirm ${formatCount(proposedMatches.length, 'match', 'matches')}`;
      stepActions.push({ label, onPress: () => actions.confirmAll(proposedMatches) });
    }
    return stepActions.length > 0 ? stepActions : [{ label: 'Done', onPress: navigateBack }];
  }

  if (reviewedRows)
    return <ReviewStep statement={statement} rows={reviewedRows} onClose={() => setReviewedRows(null)} />;
  return (
    <StepScreen
      title="Reconcile"
      onBack={onBack}
      task={task}
      loadingProgress={progress}
      actions={query.isSuccess ? listStepActions(query.data) : []}
    >
      <QueryView query={query}>
        {(reconciliation) => (
          <ReconciliationList
            range={statement.range}
            reconciliation={reconciliation}
            listName={listName}
            onListChange={setListName}
            actions={actions}
          />
        )}
      </QueryView>
    </StepScreen>
  );
}
