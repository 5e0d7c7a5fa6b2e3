import { parseAmount } from '../money/amounts';
import type { Item } from './item';
import { getAllocationValues, getLinkedAllocations, getLinkedAllocationValues, type ItemFormValues } from './itemForm';
import { apportionRefund } from './refunds';

/** Returns the form values that change when a refund is linked to `purchase`. */
export function getLinkValues(
  values: ItemFormValues,
  purchase: Pick<Item, 'id' | 'merchant' | 'allocations' | 'vehicleId'>,
): Partial<ItemFormValues> {
  return {
    ...getLinkedAllocationValues(purchase.allocations),
    linkedPurchaseId: purchase.id,
    merchant: values.merchant || purchase.merchant,
    vehicleId: purchase.vehicleId,
  };
}

/** Returns the form values that change when a refund is unlinked. Its own split takes the linked proportions. */
export function getUnlinkValues(values: ItemFormValues): Partial<ItemFormValues> {
  const linkedAllocations = getLinkedAllocations(values);
  const linkValues = { linkedPurchaseId: null, linkedAllocations: null };
  if (linkedAllocations === null) return linkValues;

  const amount = parseAmount(values.amountCents);
  const allocations = amount.isValid
    ? apportionRefund({ allocations: linkedAllocations }, 0, amount.value)
    : linkedAllocations;
  const unlinkValues = { ...linkValues, ...getAllocationValues(allocations) };
  const [firstPart, secondPart] = allocations;
  if (amount.isValid || !secondPart) return unlinkValues;

  // Until the amount is entered, only a percent can express the proportions.
  const secondPercent = (100 * secondPart.amountCents) / (firstPart.amountCents + secondPart.amountCents);
  return { ...unlinkValues, splitMode: 'percent', splitShare: String(Number(secondPercent.toFixed(2))) };
}
