import type { CalendarDate } from '../dates/calendarDate';
import type { Item, ItemKind } from '../items/item';

/**
 * The total of allocations that need no rule beyond their category's. `date` is the start of the summed period, which lies
 * within one calendar year because a deductible percentage can change on January 1.
 */
export type AllocationSum = {
  businessId: string;
  categoryId: string;
  kind: ItemKind;
  date: CalendarDate;
  amountCents: number;
};

export type Purchase = Pick<Item, 'id' | 'date' | 'createdAt' | 'allocations' | 'vehicleId' | 'contactIds'>;

/** One allocation, with what the rules for refunds, gifts, equipment and vehicles need. */
export type AllocationDetail = AllocationSum & {
  itemId: string;
  allocationIndex: number;
  merchant: string;
  /** A linked refund's purchase, or else the item itself. Null when the linked purchase is no longer a live expense. */
  purchase: Purchase | null;
  /** The sum of the refunds that precede this one on the same part of `purchase`. */
  earlierRefundsCents: number;
};

export type CappedAllocation = AllocationDetail & { purchase: Purchase };

function isOwnPurchase(allocation: AllocationDetail): allocation is CappedAllocation {
  return allocation.purchase?.id === allocation.itemId;
}

/**
 * Limits a linked refund to what is left of its purchase, and gives it the purchase's current category. Only sync can
 * make either differ. Returns null when nothing is left. Any other allocation is returned unchanged.
 */
export function capRefund(allocation: AllocationDetail): CappedAllocation | null {
  if (isOwnPurchase(allocation)) return allocation;
  const { purchase } = allocation;
  const purchasePart = purchase?.allocations[allocation.allocationIndex];
  if (!purchase || purchasePart?.businessId !== allocation.businessId) return null;
  const amountCents = Math.min(allocation.amountCents, purchasePart.amountCents - allocation.earlierRefundsCents);
  return amountCents > 0 ? { ...allocation, purchase, amountCents, categoryId: purchasePart.categoryId } : null;
}

export function computeExcessCents(allocation: AllocationDetail): number {
  return allocation.amountCents - (capRefund(allocation)?.amountCents ?? 0);
}
