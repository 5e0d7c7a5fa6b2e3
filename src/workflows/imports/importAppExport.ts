import { listPurgedIds, omitLiveRecords } from '../../database/importRepository';
import { listRecordsByColumn } from '../../database/purgeRepository';
import { runWriteTransaction, type WriteServices } from '../../database/writeTransaction';
import {
  forEachBatch,
  loadInBatches,
  type ProgressListener,
  scaleProgress,
} from '../../domain/collections/batchProgress';
import { describeImportPlan, type ImportPlan } from '../../domain/imports/appExports/importPlan';
import type { ExportedItem } from '../../domain/imports/appExports/itemImport';
import { getDateRange } from '../../domain/imports/dateRanges';
import { getSignedCents, haveSimilarNames } from '../../domain/imports/statements/matching';
import { getItemBusinessIds } from '../../domain/items/item';
import { getRecordBusinessIds } from '../../domain/records/recordBusinessIds';
import { type AccessServices, assertBusinessesUnlocked, listVisibleBusinessIds } from '../businesses/businessAccess';
import { assertChangesUnlocked } from '../records/saveRecord';
import type { UndoableResult } from '../records/undoChanges';
import { assignVehicles } from '../vehicles/assignVehicles';
import { createBatchWrites, runBatchWrites } from './batchWrites';
import { loadItemsInRange } from './loadItemsInRange';
import { getDefaultBusinessId } from './suggestRowFilings';

/** How the rows of another app's export relate to the stored records. */
export type ImportStatus = {
  /** The rows that are already recorded. */
  recordedIds: Set<string>;
  /** The rows that were imported and then deleted or undone. */
  deletedIds: Set<string>;
  /** True when none of the imported rows is left, as after Undo. */
  isUndone: boolean;
  defaultBusinessId: string;
};

/** Throws `BusinessLockedError` when some of `rows` were imported into a business that is locked now. */
export async function loadImportStatus(
  services: AccessServices,
  recordType: 'item' | 'trip',
  rows: { id: string }[],
  onProgress?: ProgressListener,
): Promise<ImportStatus> {
  const { database, unlockedBusinessIds } = services;
  const ids = rows.map(({ id }) => id);
  const records = await loadInBatches(
    ids,
    (batch) => listRecordsByColumn(database, recordType, 'id', batch),
    scaleProgress(onProgress, 0, 0.8),
  );
  await assertBusinessesUnlocked(database, unlockedBusinessIds, records.flatMap(getRecordBusinessIds));

  const recordedIds = new Set<string>();
  const deletedIds = new Set(
    await loadInBatches(ids, (batch) => listPurgedIds(database, recordType, batch), scaleProgress(onProgress, 0.8, 1)),
  );
  for (const { id, deletedAt } of records) (deletedAt === null ? recordedIds : deletedIds).add(id);
  return {
    recordedIds,
    deletedIds,
    isUndone: recordedIds.size === 0,
    defaultBusinessId: await getDefaultBusinessId(services),
  };
}

/** Also counts a row as recorded when an item from another source has its date, its amount and a similar name. */
export async function loadItemImportStatus(
  services: AccessServices,
  rows: ExportedItem[],
  onProgress?: ProgressListener,
): Promise<ImportStatus> {
  const status = await loadImportStatus(services, 'item', rows, scaleProgress(onProgress, 0, 0.3));
  const newRows = rows.filter(({ id }) => !status.recordedIds.has(id));
  if (newRows.length === 0) return status;

  const visibleBusinessIds = await listVisibleBusinessIds(services);
  const range = getDateRange(newRows);
  const items = await loadItemsInRange(
    services.database,
    visibleBusinessIds,
    range,
    scaleProgress(onProgress, 0.3, 0.7),
  );
  const merchantsByDateAndAmount = new Map<string, string[]>();
  for (const item of items) {
    const isVisible = getItemBusinessIds(item).every((id) => visibleBusinessIds.includes(id));
    if (status.recordedIds.has(item.id) || !isVisible) continue;
    const key = `${item.date} ${getSignedCents(item)}`;
    merchantsByDateAndAmount.set(key, [...(merchantsByDateAndAmount.get(key) ?? []), item.merchant]);
  }

  function markIfRecorded(row: ExportedItem): void {
    const merchants = merchantsByDateAndAmount.get(`${row.date} ${row.amountCents}`) ?? [];
    const exactIndex = merchants.indexOf(row.merchant);
    const index = exactIndex >= 0 ? exactIndex : merchants.findIndex((name) => haveSimilarNames(name, row.merchant));
    if (index < 0) return;
    merchants.splice(index, 1);
    status.recordedIds.add(row.id);
    status.deletedIds.delete(row.id);
  }
  await forEachBatch(newRows, (batch) => batch.forEach(markIfRecorded), scaleProgress(onProgress, 0.7, 1));
  return status;
}

/** Writes `plan` in one transaction. A record that has become live since the preview, as by sync, is left as it is. */
export function commitImportPlan(
  services: WriteServices & AccessServices,
  plan: ImportPlan,
  onProgress?: ProgressListener,
): Promise<UndoableResult> {
  return runWriteTransaction(services, async (transaction) => {
    const { database } = transaction;
    const vehicles = await omitLiveRecords(database, 'vehicle', plan.vehicles);
    const trips = await omitLiveRecords(database, 'trip', plan.trips);
    const items = await omitLiveRecords(database, 'item', plan.items);

    // An export names no vehicle for its fuel and repairs. All its items go to one business.
    const itemsWithVehicle = await assignVehicles(database, items[0]?.allocations[0].businessId ?? '', items);
    const writes = [
      ...createBatchWrites(transaction, 'vehicle', vehicles),
      ...createBatchWrites(transaction, 'trip', trips),
      ...createBatchWrites(transaction, 'item', itemsWithVehicle),
    ];
    await runBatchWrites(writes, onProgress);
    await assertChangesUnlocked(transaction, services.unlockedBusinessIds);
    return { message: `${describeImportPlan({ trips, items })} imported`, changes: transaction.changes };
  });
}
