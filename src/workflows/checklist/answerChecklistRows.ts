import { findLiveRecord, markRecordDeleted, writeRecord } from '../../database/recordStore';
import { runWriteTransaction, type WriteServices } from '../../database/writeTransaction';
import { type ChecklistRow, getAnswerId } from '../../domain/checklist/checklist';
import type { AccessServices } from '../businesses/businessAccess';
import { assertChangesUnlocked } from '../records/saveRecord';
import type { UndoableResult } from '../records/undoChanges';

/** Stores `reason` for each business of each row. A null `reason` opens the rows again. */
export function answerChecklistRows(
  services: WriteServices & AccessServices,
  year: number,
  rows: ChecklistRow[],
  reason: string | null,
): Promise<UndoableResult> {
  const answers = rows.flatMap(({ businessIds, key, type, subjectId }) =>
    [...new Set(businessIds)].map((businessId) => ({
      id: getAnswerId(businessId, year, key),
      businessId,
      year,
      rowType: type,
      subjectId,
    })),
  );
  return runWriteTransaction(services, async (transaction) => {
    for (const answer of answers) {
      if (reason === null) {
        const stored = await findLiveRecord(transaction.database, 'checklist_answer', answer.id);
        if (stored) await markRecordDeleted(transaction, 'checklist_answer', stored);
      } else {
        await writeRecord(transaction, 'checklist_answer', { ...answer, reason });
      }
    }
    await assertChangesUnlocked(transaction, services.unlockedBusinessIds);
    return {
      message: reason === null ? 'Reason removed' : 'Reason saved for your accountant',
      changes: transaction.changes,
    };
  });
}
