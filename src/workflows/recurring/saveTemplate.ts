import { writeRecord } from '../../database/recordStore';
import { listSettlements } from '../../database/recurringRepository';
import { runWriteTransaction, type WriteServices } from '../../database/writeTransaction';
import { formatDate } from '../../domain/dates/calendarDate';
import type { Item } from '../../domain/items/item';
import { listOpenDueDates, listSourceSettlements } from '../../domain/recurring/dueDates';
import type { RecurringTemplateFields } from '../../domain/recurring/recurringTemplate';
import { joinCaption } from '../../domain/text/formatting';
import type { AccessServices } from '../businesses/businessAccess';
import { assertChangesUnlocked } from '../records/saveRecord';
import type { UndoableResult } from '../records/undoChanges';
import { writeOccurrence } from './settleDueDate';

/** Creates or edits a template, and changes no item. `sourceItem` is the item that a new template is made from. */
export function saveTemplate(
  services: WriteServices & AccessServices,
  fields: RecurringTemplateFields,
  sourceItem: Item | null = null,
): Promise<UndoableResult> {
  return runWriteTransaction(services, async (transaction) => {
    const template = await writeRecord(transaction, 'recurring_template', fields);
    for (const { dueDate, itemId } of listSourceSettlements(template, sourceItem)) {
      await writeOccurrence(transaction, template, dueDate, itemId);
    }
    await assertChangesUnlocked(transaction, services.unlockedBusinessIds);

    const settlements = await listSettlements(transaction.database, template.id);
    const [dueDate] = listOpenDueDates(template, settlements, { maxCount: 1 });
    const message = joinCaption('Saved to Recurring', dueDate && `Due ${formatDate(dueDate)}`);
    return { message, changes: transaction.changes };
  });
}
