import type { DateRange } from '../dates/calendarDate';
import { intersectRanges } from '../dates/periods';
import { formatCents } from '../money/amounts';
import { joinCaption } from '../text/formatting';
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
  categoryId?: string | null;
  eventId?: string | null;
  paymentLabelId?: string | null;
  contactId?: string | null;
  /** Inclusive bounds of the entry's own amount, which for a split is that of its part. */
  minAmountCents?: number | null;
  maxAmountCents?: number | null;
  /** A voice memo is not a receipt. */
  hasReceipt?: boolean | null;
  /** Whether the item is linked to a row of an imported statement. */
  isReconciled?: boolean | null;
  searchText?: string | null;
};

/** Whether `filter` tests a field that only items have. */
export function hasItemOnlyFilter(filter: LedgerFilter): boolean {
  const sharedFields = ['businessId', 'range', 'searchText'];
  return Object.entries(filter).some(([field, value]) => !sharedFields.includes(field) && (value ?? null) !== null);
}

/** Returns the filter for the entries of `filter` that also lie in `range`. */
export function narrowFilterRange(filter: LedgerFilter, range: DateRange): LedgerFilter {
  return { ...filter, range: intersectRanges(filter.range ?? range, range) };
}

export function selectBusinessIds(visibleBusinessIds: string[], { businessId }: LedgerFilter): string[] {
  return visibleBusinessIds.filter((id) => !businessId || id === businessId);
}

/** The plain sums of listed entries, whatever their tax treatment. `spentCents` is net of refunds. */
export type LedgerTotals = { entryCount: number; receivedCents: number; spentCents: number };

export const EMPTY_LEDGER_TOTALS: LedgerTotals = { entryCount: 0, receivedCents: 0, spentCents: 0 };

/** "$900.00 in · $300.00 out" */
export function formatLedgerTotals({ receivedCents, spentCents }: LedgerTotals): string {
  return joinCaption(
    receivedCents !== 0 && `${formatCents(receivedCents)} in`,
    spentCents !== 0 && `${formatCents(spentCents)} out`,
  );
}

export type EntryReference = Pick<LedgerEntry, 'itemId' | 'allocationIndex'>;

export function getEntryKey(entry: EntryReference): string {
  return `${entry.itemId}/${entry.allocationIndex}`;
}
