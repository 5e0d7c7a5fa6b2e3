import { loadCategoryCatalog } from '../../database/categoryRepository';
import { findLiveRecord, writeRecord } from '../../database/recordStore';
import { runWriteTransaction, type WriteServices, type WriteTransaction } from '../../database/writeTransaction';
import { getCategory, getCategoryKind } from '../../domain/categories/categoryCatalog';
import type { BusinessEvent } from '../../domain/events/event';
import type { Allocation, Item } from '../../domain/items/item';
import type { EntryReference } from '../../domain/items/ledger';
import { mapAllocations } from '../../domain/items/mapAllocations';
import type { RecordFields } from '../../domain/records/recordMetadata';
import { formatCount } from '../../domain/text/formatting';
import type { AccessServices } from '../businesses/businessAccess';
import { getLiveRecord } from '../records/loadRecord';
import { assertChangesUnlocked } from '../records/saveRecord';
import type { UndoableResult } from '../records/undoChanges';
import { markItemDeleted } from './deleteItem';
import { writeItem } from './writeItem';

type EditServices = WriteServices & AccessServices;

type AllocationEdit = {
  /** Returns null for an allocation that the edit does not apply to. */
  editAllocation(allocation: Allocation, item: Item): Allocation | null;
  /** Completes "3 records …" in the confirmation. */
  outcome: string;
  /** Shown when `editAllocation` returned null. */
  skipReason?: string;
};

/** Runs `operation`, which returns the confirmation, as one action that Undo reverts. */
function runUndoable(
  services: EditServices,
  operation: (transaction: WriteTransaction) => Promise<string>,
): Promise<UndoableResult> {
  return runWriteTransaction(services, async (transaction) => {
    const message = await operation(transaction);
    await assertChangesUnlocked(transaction, services.unlockedBusinessIds);
    return { message, changes: transaction.changes };
  });
}

/** Edits only the selected part of a split. A linked refund changes with its purchase, never by itself. */
async function editAllocations(
  transaction: WriteTransaction,
  entries: EntryReference[],
  { editAllocation, outcome, skipReason }: AllocationEdit,
): Promise<string> {
  const { database } = transaction;
  const skipReasons = new Set<string | undefined>();
  let editedCount = 0;
  for (const { itemId, allocationIndex } of entries) {
    const item = await findLiveRecord(database, 'item', itemId);
    const allocation = item?.allocations[allocationIndex];
    if (!item || !allocation) continue;
    const edited = editAllocation(allocation, item);
    const purchase = item.linkedPurchaseId ? await findLiveRecord(database, 'item', item.linkedPurchaseId) : null;

    if (edited === null) {
      skipReasons.add(skipReason);
    } else if (purchase?.kind !== 'expense') {
      const allocations = mapAllocations(item.allocations, (part, index) =>
        index === allocationIndex ? edited : part,
      );
      await writeItem(transaction, { ...item, allocations });
      editedCount++;
    } else if (entries.some((entry) => entry.itemId === purchase.id && entry.allocationIndex === allocationIndex)) {
      editedCount++;
    } else {
      skipReasons.add('A refund stays with its purchase');
    }
  }
  const summary = editedCount > 0 ? `${formatCount(editedCount, 'record')} ${outcome}` : 'Nothing changed';
  return skipReasons.size > 0 ? `${[summary, ...skipReasons].join('. ')}.` : summary;
}

function createEventEdit(event: RecordFields<BusinessEvent>): AllocationEdit {
  return {
    editAllocation: (part) => (part.businessId === event.businessId ? { ...part, eventId: event.id } : null),
    outcome: `moved to ${event.name}`,
    skipReason: 'Records of another business stayed where they were',
  };
}

/** A null `eventId` removes the entries from their events. */
export function moveEntriesToEvent(
  services: EditServices,
  entries: EntryReference[],
  eventId: string | null,
): Promise<UndoableResult> {
  return runUndoable(services, async (transaction) => {
    const edit: AllocationEdit = eventId
      ? createEventEdit(await getLiveRecord(transaction.database, 'event', eventId))
      : { editAllocation: (part) => ({ ...part, eventId: null }), outcome: 'no longer in an event' };
    return editAllocations(transaction, entries, edit);
  });
}

export function moveEntriesToNewEvent(
  services: EditServices,
  entries: EntryReference[],
  fields: RecordFields<BusinessEvent>,
): Promise<UndoableResult> {
  return runUndoable(services, async (transaction) =>
    editAllocations(transaction, entries, createEventEdit(await writeRecord(transaction, 'event', fields))),
  );
}

/** An entry that changes its business leaves its event, which belongs to the old one. */
export function moveEntriesToBusiness(
  services: EditServices,
  entries: EntryReference[],
  businessId: string,
): Promise<UndoableResult> {
  return runUndoable(services, async (transaction) => {
    const business = await getLiveRecord(transaction.database, 'business', businessId);
    return editAllocations(transaction, entries, {
      editAllocation: (part) => (part.businessId === businessId ? part : { ...part, businessId, eventId: null }),
      outcome: `moved to ${business.name}`,
    });
  });
}

export function recategorizeEntries(
  services: EditServices,
  entries: EntryReference[],
  categoryId: string,
): Promise<UndoableResult> {
  return runUndoable(services, async (transaction) => {
    const category = getCategory(await loadCategoryCatalog(transaction.database), categoryId);
    return editAllocations(transaction, entries, {
      editAllocation: (part, item) => (getCategoryKind(item.kind) === category.kind ? { ...part, categoryId } : null),
      outcome: `filed under ${category.name}`,
      skipReason: category.kind === 'expense' ? 'Income kept its category' : 'Expenses kept their category',
    });
  });
}

/** Deletes whole items: both parts of a split, and a purchase with its refunds. */
export function deleteEntries(services: EditServices, entries: EntryReference[]): Promise<UndoableResult> {
  return runUndoable(services, async (transaction) => {
    for (const { itemId } of entries) await markItemDeleted(transaction, itemId);
    const deletedCount = transaction.changes.filter(({ current }) => current.deletedAt !== null).length;
    return `${formatCount(deletedCount, 'record')} moved to Recently Deleted`;
  });
}
