import { router } from 'expo-router';
import type { ProgressListener } from '../../../domain/collections/batchProgress';
import type { Match } from '../../../domain/imports/statements/matching';
import type { Statement, StatementRow } from '../../../domain/imports/statements/statement';
import { formatCents } from '../../../domain/money/amounts';
import type { DialogAction } from '../../../services/dialogs';
import {
  confirmMatches,
  confirmTip,
  removeMatch,
  setMerchantPersonal,
} from '../../../workflows/imports/statementActions';
import type { UndoableResult } from '../../../workflows/records/undoChanges';
import { useServices } from '../../shell/servicesContext';
import { useConfirmWithUndo } from '../../shell/useConfirmWithUndo';
import type { ImportTask } from '../useImportTask';

export type MatchStatus = 'tip' | 'proposed' | 'confirmed';
export type RowStatus = 'missing' | 'personal' | 'transfer';

export type StatementActions = {
  confirmAll(matches: Match[]): void;
  showMatchMenu(match: Match, status: MatchStatus): void;
  showRowMenu(row: StatementRow, status: RowStatus): void;
};

type MenuAction = DialogAction<() => void>;

export function openItem(id: string): void {
  router.push({ pathname: '/item', params: { id } });
}

export function useStatementActions(
  statement: Statement,
  task: ImportTask,
  { onReview, onDecline }: { onReview(rows: StatementRow[]): void; onDecline(rowId: string): void },
): StatementActions {
  const services = useServices();
  const confirmWithUndo = useConfirmWithUndo();

  function runAction(action: (onProgress: ProgressListener) => Promise<UndoableResult>): void {
    task.runTask(async (onProgress) => confirmWithUndo(await action(onProgress)));
  }

  // The title names no merchant, because a system action sheet stays on screen when a business locks again.
  async function showMenu(title: string, actions: MenuAction[]): Promise<void> {
    if (task.isRunning) return;
    const runChosenAction = await services.dialogs.showActionSheet({ title, actions, cancelLabel: 'Cancel' });
    runChosenAction?.();
  }

  function confirmAll(matches: Match[]): void {
    runAction((onProgress) => confirmMatches(services, statement, matches, onProgress));
  }

  function recordRow(row: StatementRow): void {
    if (row.kind === 'payout') return onReview([row]);
    const { id, kind, date, merchant, bankCategory, amountCents } = row;
    const { paymentLabelId, formatId } = statement;
    router.push({
      pathname: '/statement-row',
      params: { id, kind, date, merchant, bankCategory, amountCents, paymentLabelId, formatId },
    });
  }

  function showMatchMenu(match: Match, status: MatchStatus): void {
    const { row, item } = match;
    function declineMatch(): void {
      onDecline(row.id);
      if (status === 'confirmed') runAction(() => removeMatch(services, statement, row.id));
    }

    const actions: MenuAction[] = [];
    if (status === 'tip') {
      const label = `Add the ${formatCents(-row.amountCents - item.amountCents)} tip`;
      actions.push({ label, value: () => runAction(() => confirmTip(services, statement, match)) });
    }
    if (status === 'proposed') actions.push({ label: 'Confirm match', value: () => confirmAll([match]) });
    actions.push({ label: 'Open what you recorded', value: () => openItem(item.id) });
    if (item.id !== row.id) actions.push({ label: 'Not a match', value: declineMatch });
    void showMenu('This match', actions);
  }

  function showRowMenu(row: StatementRow, status: RowStatus): void {
    const actions: MenuAction[] = [
      { label: status === 'missing' ? 'Record it' : 'Record it anyway', value: () => recordRow(row) },
    ];
    if (status !== 'transfer') {
      const isPersonal = status === 'missing';
      actions.push({
        label: isPersonal ? 'Dismiss as personal' : 'Not personal',
        value: () => runAction(() => setMerchantPersonal(services, statement, { row, isPersonal })),
      });
    }
    void showMenu(row.amountCents < 0 ? 'This charge' : 'This credit', actions);
  }

  return { confirmAll, showMatchMenu, showRowMenu };
}
