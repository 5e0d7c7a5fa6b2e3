import { listConflictEntries } from '../../database/entryRepository';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import { describeDifferences, type NamesById } from '../../domain/records/describeDifferences';
import { getRecordBusinessIds } from '../../domain/records/recordBusinessIds';
import { getRecordCaption, getRecordDate, getRecordTitle } from '../../domain/sync/getRecordTitle';
import { type AnyRecord, hasContent, isLive, type RecordKey, type Version } from '../../domain/sync/recordVersions';
import { joinCaption } from '../../domain/text/formatting';
import { type AccessServices, listHiddenBusinesses } from '../businesses/businessAccess';
import { loadNames } from '../records/loadNames';
import { listReferencedItems } from './listReferencedItems';

/** `fields` holds this version's values where another live version differs. It is empty for a deleted version. */
export type ConflictOption = { version: Version; fields: { label: string; value: string }[] };

export type Conflict = RecordKey & {
  title: string;
  caption: string;
  /** The dates of the versions, or of a receipt's items. Empty for a record without a date. */
  dates: CalendarDate[];
  /** The first is the version that lists and totals use until the owner chooses. */
  options: ConflictOption[];
};

function buildOption(version: Version, liveRecords: AnyRecord[], names: NamesById): ConflictOption {
  if (!hasContent(version) || !isLive(version)) return { version, fields: [] };
  const differences = liveRecords.flatMap((other) => describeDifferences(version, other, names));
  const valuesByLabel = new Map(differences.map(({ label, firstValue }) => [label, firstValue]));
  return { version, fields: [...valuesByLabel].map(([label, value]) => ({ label, value })) };
}

/**
 * Lists the records that were changed on two phones and wait for the owner's choice. With `businessIds`, it keeps those
 * of the given businesses and those that all businesses share. A record is omitted if a locked business guards any of
 * its versions.
 */
export async function listConflicts(
  { database, unlockedBusinessIds }: AccessServices,
  businessIds?: string[],
): Promise<Conflict[]> {
  const entries = await listConflictEntries(database);
  if (entries.length === 0) return [];
  const hiddenBusinesses = await listHiddenBusinesses(database, unlockedBusinessIds);
  const names = new Map(await loadNames(database));

  const conflicts: Conflict[] = [];
  for (const { recordType, id, versions } of entries) {
    const records = versions.filter(hasContent);
    const [displayedRecord] = records;
    const items = await listReferencedItems(database, records);
    const guardIds = [...records, ...items].flatMap(getRecordBusinessIds);
    const isRequested =
      !businessIds || guardIds.length === 0 || guardIds.some((guardId) => businessIds.includes(guardId));
    if (!displayedRecord || !isRequested || hiddenBusinesses.some((business) => guardIds.includes(business.id)))
      continue;

    for (const item of items)
      names.set(item.id, joinCaption(getRecordTitle(item, names), getRecordCaption('item', item)));
    const parentName = 'itemId' in displayedRecord && names.get(displayedRecord.itemId ?? '');
    conflicts.push({
      recordType,
      id,
      title: getRecordTitle(displayedRecord, names),
      caption: parentName || getRecordCaption(recordType, displayedRecord),
      dates: (recordType === 'attachment' ? items : records).flatMap((record) => getRecordDate(record) ?? []),
      options: versions.map((version) => buildOption(version, records.filter(isLive), names)),
    });
  }
  return conflicts;
}
