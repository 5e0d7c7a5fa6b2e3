import { multiplyByRatio, sumBy } from '../money/arithmetic';
import type { Allocations, Item } from './item';

type ItemAmount = Pick<Item, 'amountCents'>;

/** Negative when refunds made on two phones exceed their purchase. */
export function computeRefundableCents(purchase: ItemAmount, refunds: ItemAmount[]): number {
  return purchase.amountCents - sumBy(refunds, (refund) => refund.amountCents);
}

/**
 * Divides a refund of `amountCents` among the parts of `purchase`. The running total is apportioned, not each refund by
 * itself, so that refunds that add up to the purchase cancel each part exactly.
 */
export function apportionRefund(
  purchase: Pick<Item, 'allocations'>,
  earlierRefundsCents: number,
  amountCents: number,
): Allocations {
  const [firstPart, secondPart] = purchase.allocations;
  if (!secondPart) return [{ ...firstPart, amountCents }];

  const computeFirstShare = (cents: number): number =>
    multiplyByRatio(cents, firstPart.amountCents, firstPart.amountCents + secondPart.amountCents);
  const firstCents = computeFirstShare(earlierRefundsCents + amountCents) - computeFirstShare(earlierRefundsCents);
  return [
    { ...firstPart, amountCents: firstCents },
    { ...secondPart, amountCents: amountCents - firstCents },
  ];
}
