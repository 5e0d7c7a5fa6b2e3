import { writeRecord } from '../../database/recordStore';
import { listSettlements } from '../../database/recurringRepository';
import { runWriteTransaction, type WriteServices, type WriteTransaction } from '../../database/writeTransaction';
import { type CalendarDate, formatMonthDay } from '../../domain/dates/calendarDate';
import { UserFacingError } from '../../domain/errors/userFacingError';
import { getItemTitle } from '../../domain/items/item';
import { deriveId } from '../../domain/records/deriveId';
import { findSettlement } from '../../domain/recurring/dueDates';
import type { RecurringOccurrence, RecurringTemplateFields } from '../../domain/recurring/recurringTemplate';
import type { AccessServices } from '../businesses/businessAccess';
import { loadRecord } from '../records/loadRecord';
import type { UndoableResult } from '../records/undoChanges';

export type SettleRequest = Pick<RecurringOccurrence, 'templateId' | 'dueDate' | 'itemId'>;

/** Marks `dueDate` as recorded by `itemId` or, with null, as skipped. */
export function writeOccurrence(
  transaction: WriteTransaction,
  { id: templateId, startDate, frequency }: RecurringTemplateFields,
  dueDate: CalendarDate,
  itemId: string | null,
): Promise<RecurringOccurrence> {
  const id = deriveId('recurring_occurrence', templateId, dueDate);
  return writeRecord(transaction, 'recurring_occurrence', { id, templateId, dueDate, itemId, startDate, frequency });
}

/** Links an existing item to a due date or, with a null `itemId`, skips the date. It changes no item. */
export async function settleDueDate(
  services: WriteServices & AccessServices,
  { templateId, dueDate, itemId }: SettleRequest,
): Promise<UndoableResult> {
  const template = await loadRecord(services, 'recurring_template', templateId);
  const billName = `${getItemTitle(template)} for ${formatMonthDay(dueDate)}`;
  return runWriteTransaction(services, async (transaction) => {
    const settlement = findSettlement(template, await listSettlements(transaction.database, templateId), dueDate);
    if (settlement?.itemId && settlement.itemId !== itemId)
      throw new UserFacingError(`${billName} is already recorded.`);
    // A repeated tap writes nothing.
    if (settlement?.itemId !== itemId) await writeOccurrence(transaction, template, dueDate, itemId);
    return { message: itemId ? `${billName} is recorded` : `Skipped ${billName}`, changes: transaction.changes };
  });
}
