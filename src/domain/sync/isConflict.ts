import { pickDescribedFields } from '../records/describeDifferences';
import type { RecordType } from '../records/recordTypes';
import { stringifyCanonically } from './canonicalJson';
import { hasContent, isAttachment, isLive, type RecordEntry } from './recordVersions';

/** The app writes these as a side effect, so the owner has no basis for choosing between their versions. */
const BOOKKEEPING_TYPES: RecordType[] = [
  'checklist_answer',
  'export_record',
  'import_mapping',
  'merchant_alias',
  'personal_merchant',
  'recurring_occurrence',
  'statement_link',
];

export function isBookkeepingType(recordType: RecordType): boolean {
  return BOOKKEEPING_TYPES.includes(recordType);
}

/** Whether the owner has to choose between the concurrent `versions`: one is live, and another visibly differs. */
export function isConflict({ recordType, versions }: RecordEntry): boolean {
  if (versions.length < 2 || isBookkeepingType(recordType) || !versions.some(isLive)) return false;
  if (!versions.every(isLive)) return true;
  // A receipt that is still in the Inbox contradicts no filing.
  const records = versions.filter(hasContent).filter((record) => !isAttachment(record) || record.itemId !== null);
  return new Set(records.map((record) => stringifyCanonically(pickDescribedFields(record)))).size > 1;
}
