import type { Item } from '../items/item';
import { sumBy } from '../money/arithmetic';

/** The amount of `item` to display for one business. The rest may belong to a locked one. */
export function sumBusinessParts({ allocations }: Pick<Item, 'allocations'>, businessId: string): number {
  return sumBy(allocations, (part) => (part.businessId === businessId ? part.amountCents : 0));
}
