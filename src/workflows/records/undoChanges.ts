import { findRecord, markRecordDeleted, writeRecord } from '../../database/recordStore';
import type { Database } from '../../database/schema';
import { type RecordChange, runWriteTransaction, type WriteServices } from '../../database/writeTransaction';
import { UserFacingError } from '../../domain/errors/userFacingError';
import type { RecordOf, RecordType } from '../../domain/records/recordTypes';
import type { AccessServices } from '../businesses/businessAccess';
import { assertChangesUnlocked } from './saveRecord';

/** What a reversible workflow returns: a confirmation for the owner, and the writes that Undo reverts. */
export type UndoableResult = { message: string; changes: RecordChange[] };

/** Returns a value that every edit by the owner changes. OCR can finish after a save, and is no such edit. */
function getEditFingerprint(record: RecordOf<RecordType>): string {
  if (!('filePath' in record)) return JSON.stringify(record.versionVector);
  return JSON.stringify([record.itemId, record.captureId, record.filePath, record.deletedAt]);
}

async function assertUnchangedSince(database: Database, changes: RecordChange[]): Promise<void> {
  const lastChanges = new Map(changes.map((change) => [`${change.recordType}/${change.current.id}`, change]));
  for (const { recordType, current } of lastChanges.values()) {
    const stored = await findRecord(database, recordType, current.id);
    if (stored === null || getEditFingerprint(stored) !== getEditFingerprint(current)) {
      throw new UserFacingError('This has been changed again since, so it can’t be undone.');
    }
  }
}

/** Reverts `changes` as new edits. A record that they created moves to Recently Deleted. */
export function undoChanges(services: WriteServices & AccessServices, changes: RecordChange[]): Promise<void> {
  return runWriteTransaction(services, async (transaction) => {
    await assertUnchangedSince(transaction.database, changes);
    for (const { recordType, previous, current } of changes.toReversed()) {
      if (previous) await writeRecord(transaction, recordType, previous);
      else await markRecordDeleted(transaction, recordType, current);
    }
    await assertChangesUnlocked(transaction, services.unlockedBusinessIds);
  });
}
