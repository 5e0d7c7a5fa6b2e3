import { getItemBusinessIds } from '../items/item';
import type { RecordOf, RecordType } from './recordTypes';

/** Returns the businesses whose locks guard `record`. A record that all businesses share, such as a contact, has none. */
export function getRecordBusinessIds(record: RecordOf<RecordType>): string[] {
  if ('isLocked' in record) return [record.id];
  if ('allocations' in record) return getItemBusinessIds(record);
  return 'businessId' in record && record.businessId !== null ? [record.businessId] : [];
}
