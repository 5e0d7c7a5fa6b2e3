import { listLiveRecords, writeRecord } from '../../database/recordStore';
import { ASSIGNABLE_RECORD_TYPES, listUnassignedRecords } from '../../database/unassignedRepository';
import { runWriteTransaction, type WriteServices, type WriteTransaction } from '../../database/writeTransaction';
import type { Allocations, Item } from '../../domain/items/item';
import { mapAllocations } from '../../domain/items/mapAllocations';
import { type RecordSummary, summarizeRecord } from '../../domain/records/recordSummary';
import type { Services } from '../../services/services';
import type { AccessServices } from '../businesses/businessAccess';
import { writeItem } from '../items/writeItem';
import { getLiveRecord } from './loadRecord';
import { assertChangesUnlocked } from './saveRecord';
import type { UndoableResult } from './undoChanges';

type Destination = { businessId: string; eventIds: string[] };

/** Lists the records that another phone filed under a business that has since been purged, newest first and undated last. */
export async function listUnassignedSummaries({ database }: Pick<Services, 'database'>): Promise<RecordSummary[]> {
  const entries = await Promise.all(
    ASSIGNABLE_RECORD_TYPES.map(async (recordType) =>
      (await listUnassignedRecords(database, recordType)).map((record) => ({
        date: 'date' in record ? record.date : '',
        summary: summarizeRecord(recordType, record),
      })),
    ),
  );
  return entries
    .flat()
    .sort((first, second) => Number(first.date < second.date) - Number(first.date > second.date))
    .map(({ summary }) => summary);
}

function moveAllocations(allocations: Allocations, { businessId, eventIds }: Destination): Allocations {
  return mapAllocations(allocations, (part) => ({
    ...part,
    businessId,
    eventId: eventIds.find((eventId) => eventId === part.eventId) ?? null,
  }));
}

/** A linked refund follows its purchase, so choosing the refund moves an unassigned purchase too. */
async function reassignItems(
  transaction: WriteTransaction,
  isChosen: (item: Item) => boolean,
  destination: Destination,
): Promise<void> {
  const items = await listUnassignedRecords(transaction.database, 'item');
  const purchaseIds = new Set(items.filter(isChosen).map((item) => item.linkedPurchaseId));
  for (const item of items) {
    if (!isChosen(item) && !purchaseIds.has(item.id)) continue;
    await writeItem(transaction, { ...item, allocations: moveAllocations(item.allocations, destination) });
  }
}

/** Files the unassigned record `recordId` under `businessId`. A null `recordId` means every unassigned record. */
export function reassignRecords(
  services: WriteServices & AccessServices,
  recordId: string | null,
  businessId: string,
): Promise<UndoableResult> {
  const isChosen = ({ id }: { id: string }): boolean => recordId === null || id === recordId;
  return runWriteTransaction(services, async (transaction) => {
    const { database, changes } = transaction;
    const business = await getLiveRecord(database, 'business', businessId);
    for (const recordType of ['event', 'trip'] as const) {
      for (const record of (await listUnassignedRecords(database, recordType)).filter(isChosen)) {
        await writeRecord(transaction, recordType, { ...record, businessId });
      }
    }

    const events = (await listLiveRecords(database, 'event')).filter((event) => event.businessId === businessId);
    const destination = { businessId, eventIds: events.map((event) => event.id) };
    for (const template of (await listUnassignedRecords(database, 'recurring_template')).filter(isChosen)) {
      const allocations = moveAllocations(template.allocations, destination);
      await writeRecord(transaction, 'recurring_template', { ...template, allocations });
    }
    await reassignItems(transaction, isChosen, destination);
    await assertChangesUnlocked(transaction, services.unlockedBusinessIds);
    return { message: `Moved to ${business.name}`, changes };
  });
}
