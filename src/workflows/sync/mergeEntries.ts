import { type EntryChange, loadVersionsById, storeEntries } from '../../database/entryRepository';
import { type AttachmentFile, insertPendingFiles, listAttachmentFiles } from '../../database/pendingFileRepository';
import { findRecord, writeRecord } from '../../database/recordStore';
import type { Database } from '../../database/schema';
import { resumeSecureDelete, suspendSecureDelete } from '../../database/searchRepository';
import { deleteMergedFilesOfShards } from '../../database/shardRepository';
import { listAttachmentIdsPurgedWithItems } from '../../database/tombstoneRepository';
import { truncateWriteAheadLog } from '../../database/writeAheadLog';
import { runWriteTransaction, type WriteServices, type WriteTransaction } from '../../database/writeTransaction';
import { RECORD_TYPES, type RecordType } from '../../domain/records/recordTypes';
import { mergeVersions } from '../../domain/sync/mergeVersions';
import {
  hasContent,
  isAttachment,
  isLive,
  isTombstone,
  type RecordEntry,
  type Version,
} from '../../domain/sync/recordVersions';
import { getShardIndex } from '../../domain/sync/shardFormat';

/** Bounds the memory of a transaction, and the time for which a screen's query waits behind it. */
export const MERGE_BATCH_SIZE = 400;

export type MergeResult = {
  /** The number of records that were added or changed. */
  changedCount: number;
  /** Whether the input held the content of a record that is purged. */
  hasPurgedContent: boolean;
};

type Merge = EntryChange & { incomingVersions: Version[]; isChanged: boolean };

async function mergeRecordType(
  transaction: WriteTransaction,
  recordType: RecordType,
  versionsOfType: Version[],
): Promise<Merge[]> {
  const incomingById = new Map<string, Version[]>();
  for (const version of versionsOfType)
    incomingById.set(version.id, [...(incomingById.get(version.id) ?? []), version]);
  if (incomingById.size === 0) return [];

  const storedById = await loadVersionsById(transaction.database, recordType, [...incomingById.keys()]);
  const merges = [...incomingById].map(([id, incomingVersions]): Merge => {
    const storedVersions = storedById.get(id) ?? [];
    const versions = mergeVersions([...incomingVersions, ...storedVersions]);
    const isChanged = versions.some((version) => !storedVersions.includes(version));
    return { recordType, id, versions, storedVersions, incomingVersions, isChanged };
  });
  const changes = merges.filter((merge) => merge.isChanged);
  await storeEntries(transaction, recordType, changes);
  return merges;
}

function listItemTombstones(versions: Version[]): Version[] {
  return versions
    .filter(isTombstone)
    .flatMap(({ itemTombstone }) => (itemTombstone ? { ...itemTombstone, itemTombstone: null } : []));
}

/**
 * An item that was edited on one phone outlasts its purge on another. Its receipt, which was purged only as a part of
 * the item, is then written again from the version at hand.
 */
async function restoreReceiptOfSurvivingItem(transaction: WriteTransaction, merge: Merge): Promise<Merge> {
  const itemIds = listItemTombstones(merge.versions).map(({ id }) => id);
  const [itemId] = itemIds;
  if (itemId === undefined || itemIds.length < merge.versions.length) return merge;

  const attachment = [...merge.storedVersions, ...merge.incomingVersions].filter(isAttachment).find(isLive);
  if (!attachment || (await findRecord(transaction.database, 'item', itemId)) === null) return merge;
  const restored = await writeRecord(transaction, 'attachment', { ...attachment, itemId });
  return { ...merge, versions: [restored], isChanged: true };
}

/** The shard files that were merged while an item was purged may hold the content of its receipts. */
async function requestReceiptsOfReturnedItems({ database }: WriteTransaction, merges: Merge[]): Promise<void> {
  const returnedItemIds = merges
    .filter(({ recordType, storedVersions }) => recordType === 'item' && storedVersions.length > 0)
    .filter(({ storedVersions, versions }) => storedVersions.every(isTombstone) && versions.some(hasContent))
    .map(({ id }) => id);
  const attachmentIds = await listAttachmentIdsPurgedWithItems(database, returnedItemIds);
  await deleteMergedFilesOfShards(database, attachmentIds.map(getShardIndex));
}

/** Lists the files of an attachment that the merge leaves purged. */
function listReleasedFiles({ versions, storedVersions, incomingVersions }: Merge): AttachmentFile[] {
  if (versions.some(hasContent)) return [];
  return [...storedVersions, ...incomingVersions].filter(isAttachment).flatMap(listAttachmentFiles);
}

async function mergeBatch(transaction: WriteTransaction, entries: RecordEntry[]): Promise<Merge[]> {
  const merges: Merge[] = [];
  for (const recordType of RECORD_TYPES) {
    const versions = entries.filter((entry) => entry.recordType === recordType).flatMap((entry) => entry.versions);
    if (recordType === 'item') versions.push(...listItemTombstones(entries.flatMap((entry) => entry.versions)));
    merges.push(...(await mergeRecordType(transaction, recordType, versions)));
  }
  await requestReceiptsOfReturnedItems(transaction, merges);

  const finalMerges: Merge[] = [];
  for (const merge of merges) {
    finalMerges.push(merge.versions.some(hasContent) ? merge : await restoreReceiptOfSurvivingItem(transaction, merge));
  }
  await insertPendingFiles(transaction.database, finalMerges.flatMap(listReleasedFiles));
  return finalMerges;
}

/**
 * Merges the entries of one shard, from the container or a backup. Merging the same entries again changes nothing.
 * Call it within `runFileTransaction`, which deletes the files of purged attachments.
 */
export async function mergeEntries(services: WriteServices, entries: RecordEntry[]): Promise<MergeResult> {
  const merges: Merge[] = [];
  for (let startIndex = 0; startIndex < entries.length; startIndex += MERGE_BATCH_SIZE) {
    const batch = entries.slice(startIndex, startIndex + MERGE_BATCH_SIZE);
    merges.push(...(await runWriteTransaction(services, (transaction) => mergeBatch(transaction, batch))));
  }
  if (merges.some(({ versions, storedVersions }) => versions.every(isTombstone) && storedVersions.some(hasContent))) {
    await truncateWriteAheadLog(services.database);
  }
  return {
    changedCount: merges.filter((merge) => merge.isChanged).length,
    hasPurgedContent: merges.some(
      (merge) => merge.versions.every(isTombstone) && merge.incomingVersions.some(hasContent),
    ),
  };
}

/**
 * Runs `operation`, which merges many shards. A receipt that arrives after its item replaces the item's search document,
 * which is slow under secure delete, so the search index is cleaned once at the end instead.
 */
export async function runBulkMerge(database: Database, operation: () => Promise<void>): Promise<void> {
  await suspendSecureDelete(database, 'item');
  await suspendSecureDelete(database, 'trip');
  try {
    await operation();
  } finally {
    await resumeSecureDelete(database);
  }
}
