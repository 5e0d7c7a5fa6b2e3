import { listRecordsByColumn } from '../../database/purgeRepository';
import { writeRecords } from '../../database/recordStore';
import type { Database } from '../../database/schema';
import { type RecordChange, runWriteTransaction, type WriteServices } from '../../database/writeTransaction';
import type { ProgressListener } from '../../domain/collections/batchProgress';
import { groupBy } from '../../domain/collections/groupBy';
import { splitIntoBatches } from '../../domain/collections/splitIntoBatches';
import { UserFacingError } from '../../domain/errors/userFacingError';
import type { RecordOf, RecordType } from '../../domain/records/recordTypes';
import type { AccessServices } from '../businesses/businessAccess';
import { assertChangesUnlocked } from './saveRecord';

const UNDO_BATCH_SIZE = 50;

/** What a reversible workflow returns: a confirmation for the owner, and the writes that Undo reverts. */
export type UndoableResult = { message: string; changes: RecordChange[] };

/** Returns a value that every edit by the owner changes. OCR can finish after a save, and is no such edit. */
function getEditFingerprint(record: RecordOf<RecordType>): string {
  if (!('filePath' in record)) return JSON.stringify(record.versionVector);
  return JSON.stringify([record.itemId, record.captureId, record.filePath, record.deletedAt]);
}

/** All the writes of one action to one record. */
type RecordEdit = { firstChange: RecordChange; lastVersion: RecordOf<RecordType> };

/** Each batch has one record type and distinct ids, as `writeRecords` requires. */
function splitIntoEditBatches(changes: RecordChange[]): { recordType: RecordType; edits: RecordEdit[] }[] {
  const editsByKey = new Map<string, RecordEdit>();
  for (const change of changes) {
    const key = `${change.recordType}/${change.current.id}`;
    editsByKey.set(key, { firstChange: editsByKey.get(key)?.firstChange ?? change, lastVersion: change.current });
  }
  const editsByType = groupBy([...editsByKey.values()].reverse(), (edit) => edit.firstChange.recordType);
  return [...editsByType].flatMap(([recordType, typeEdits]) =>
    splitIntoBatches(typeEdits, UNDO_BATCH_SIZE).map((edits) => ({ recordType, edits })),
  );
}

async function assertUnchangedSince(database: Database, recordType: RecordType, edits: RecordEdit[]): Promise<void> {
  const ids = edits.map(({ lastVersion }) => lastVersion.id);
  const storedRecords = await listRecordsByColumn(database, recordType, 'id', ids);
  const fingerprintsById = new Map(storedRecords.map((record) => [record.id, getEditFingerprint(record)]));
  if (edits.some(({ lastVersion }) => fingerprintsById.get(lastVersion.id) !== getEditFingerprint(lastVersion))) {
    throw new UserFacingError('This has been changed again since, so it can’t be undone.');
  }
}

/**
 * Reverts `changes` as new edits. A record that they created moves to Recently Deleted. If `onProgress` rejects, nothing
 * is reverted.
 */
export function undoChanges(
  services: WriteServices & AccessServices,
  changes: RecordChange[],
  onProgress?: ProgressListener,
): Promise<void> {
  return runWriteTransaction(services, async (transaction) => {
    const batches = splitIntoEditBatches(changes);
    for (const [index, { recordType, edits }] of batches.entries()) {
      await assertUnchangedSince(transaction.database, recordType, edits);
      const records = edits.map(
        ({ firstChange: { previous, current } }) => previous ?? { ...current, deletedAt: transaction.nowMs },
      );
      await writeRecords(transaction, recordType, records);
      await onProgress?.((index + 1) / batches.length);
    }
    await assertChangesUnlocked(transaction, services.unlockedBusinessIds);
  });
}
