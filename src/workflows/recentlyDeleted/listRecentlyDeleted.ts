import { listItemAttachments } from '../../database/attachmentRepository';
import { type DeletionCursor, listDeletedRecords } from '../../database/deletedRecordRepository';
import type { Database } from '../../database/schema';
import { sumBy } from '../../domain/money/arithmetic';
import { countRemainingDays } from '../../domain/recentlyDeleted/retention';
import {
  LISTED_RECORD_TYPES,
  type ListedRecordType,
  type RecordSummary,
  summarizeRecord,
} from '../../domain/records/recordSummary';
import type { RecordOf } from '../../domain/records/recordTypes';
import { compareText } from '../../domain/text/compareText';
import type { Services } from '../../services/services';
import { type AccessServices, listHiddenBusinesses, listVisibleBusinessIds } from '../businesses/businessAccess';

const PAGE_SIZE = 50;

type ListedRecord = RecordOf<ListedRecordType>;
type Deletion = DeletionCursor & { recordType: ListedRecordType; record: ListedRecord };

export type DeletedEntry = RecordSummary & { remainingDayCount: number; thumbnailPath: string | null };
export type DeletedPage = { entries: DeletedEntry[]; nextCursor: DeletionCursor | null };

/** Lists one page of the deleted records that may be displayed, latest deletion first. */
export async function listDeletions(
  services: AccessServices,
  cursor: DeletionCursor | null,
  size: number,
): Promise<{ deletions: Deletion[]; hiddenBusinessIds: string[]; nextCursor: DeletionCursor | null }> {
  const { database, unlockedBusinessIds } = services;
  const hiddenBusinessIds = (await listHiddenBusinesses(database, unlockedBusinessIds)).map(({ id }) => id);
  const visibility = { hiddenBusinessIds, visibleBusinessIds: await listVisibleBusinessIds(services) };
  const deletions: Deletion[] = [];
  for (const recordType of LISTED_RECORD_TYPES) {
    for (const record of await listDeletedRecords(database, recordType, visibility, { cursor, size })) {
      deletions.push({ recordType, record, id: record.id, deletedAt: record.deletedAt ?? 0 });
    }
  }
  deletions.sort((first, second) => second.deletedAt - first.deletedAt || compareText(second.id, first.id));
  const last = deletions[size - 1];
  const nextCursor = last ? { deletedAt: last.deletedAt, id: last.id } : null;
  return { deletions: deletions.slice(0, size), hiddenBusinessIds, nextCursor };
}

function omitHiddenAmount(record: ListedRecord, hiddenBusinessIds: string[]): ListedRecord {
  if (!('allocations' in record)) return record;
  const parts = record.allocations.filter((part) => !hiddenBusinessIds.includes(part.businessId));
  return { ...record, amountCents: sumBy(parts, (part) => part.amountCents) };
}

async function findThumbnailPath(database: Database, { recordType, record }: Deletion): Promise<string | null> {
  if ('thumbnailPath' in record) return record.thumbnailPath;
  const attachments = recordType === 'item' ? await listItemAttachments(database, record.id) : [];
  return attachments.find((attachment) => attachment.thumbnailPath !== null)?.thumbnailPath ?? null;
}

export async function listRecentlyDeleted(
  services: AccessServices & Pick<Services, 'clock'>,
  cursor: DeletionCursor | null = null,
): Promise<DeletedPage> {
  const { deletions, hiddenBusinessIds, nextCursor } = await listDeletions(services, cursor, PAGE_SIZE);
  const entries = await Promise.all(
    deletions.map(async (deletion) => ({
      ...summarizeRecord(deletion.recordType, omitHiddenAmount(deletion.record, hiddenBusinessIds)),
      remainingDayCount: countRemainingDays(deletion.deletedAt, services.clock.getNowMs()),
      thumbnailPath: await findThumbnailPath(services.database, deletion),
    })),
  );
  return { entries, nextCursor };
}
