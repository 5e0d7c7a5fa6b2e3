import { UNCATEGORIZED } from '../categories/bundledCategories';
import type { Allocations, ItemFields } from './item';

function mergeAllocations(existing: ItemFields, duplicate: ItemFields): Allocations {
  const [firstPart, secondPart] = existing.allocations;
  if (secondPart) return existing.allocations;
  if (duplicate.allocations.length > 1 && duplicate.amountCents === existing.amountCents) return duplicate.allocations;
  const [{ businessId, categoryId, eventId }] = duplicate.allocations;
  return [
    {
      ...firstPart,
      categoryId: firstPart.categoryId === UNCATEGORIZED.id ? categoryId : firstPart.categoryId,
      eventId: firstPart.eventId ?? (businessId === firstPart.businessId ? eventId : null),
    },
  ];
}

/** Adds to `existing` the details that only `duplicate` has. It keeps its own amount, date and merchant. */
export function mergeDuplicate(existing: ItemFields, duplicate: ItemFields): ItemFields {
  return {
    ...existing,
    allocations: mergeAllocations(existing, duplicate),
    note: [...new Set([existing.note, duplicate.note])].filter(Boolean).join('\n'),
    attendees: existing.attendees || duplicate.attendees,
    businessPurpose: existing.businessPurpose || duplicate.businessPurpose,
    paymentLabelId: existing.paymentLabelId ?? duplicate.paymentLabelId,
    // The vehicle is chosen together with the category.
    vehicleId: existing.allocations.every(({ categoryId }) => categoryId === UNCATEGORIZED.id)
      ? duplicate.vehicleId
      : existing.vehicleId,
    contactIds: [...new Set([...existing.contactIds, ...duplicate.contactIds])],
  };
}
