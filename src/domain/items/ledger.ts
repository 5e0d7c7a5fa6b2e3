import type { DateRange } from '../dates/calendarDate';
import type { Allocation, Item, ItemKind } from './item';

/** One allocation with the fields of its item that a list shows. A split item has two entries. */
export type LedgerEntry = Allocation &
  Pick<Item, 'kind' | 'merchant' | 'date' | 'createdAt'> & {
    itemId: string;
    allocationIndex: number;
    allocationCount: number;
    thumbnailPath: string | null;
  };

export type LedgerCursor = Pick<LedgerEntry, 'date' | 'createdAt' | 'itemId' | 'allocationIndex'>;

/** An absent or null field matches every entry. */
export type LedgerFilter = {
  businessId?: string | null;
  range?: DateRange | null;
  kind?: ItemKind | null;
  searchText?: string | null;
};

/** The plain sums of listed entries, whatever their tax treatment. `spentCents` is net of refunds. */
export type LedgerTotals = { entryCount: number; receivedCents: number; spentCents: number };

export function getEntryKey(entry: Pick<LedgerEntry, 'itemId' | 'allocationIndex'>): string {
  return `${entry.itemId}/${entry.allocationIndex}`;
}
