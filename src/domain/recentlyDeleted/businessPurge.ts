import { type CategoryCatalog, getCategory, getDefaultCategoryId } from '../categories/categoryCatalog';
import type { Allocation, Item } from '../items/item';
import { mapAllocations } from '../items/mapAllocations';
import type { RecordOf } from '../records/recordTypes';
import { isVehicleCost } from '../tax/allowance';
import { DEFAULT_VEHICLE } from '../vehicles/vehicle';

/** Reports pool the costs under this id. No business has it, so they are neither listed nor unassigned. */
export const ANONYMOUS_BUSINESS_ID = 'anonymous';

export type BusinessPurge = {
  businessId: string;
  /** Includes `businessId` and `ANONYMOUS_BUSINESS_ID`. */
  purgedBusinessIds: string[];
  catalog: CategoryCatalog;
  /** The vehicles that another business has driven, and of whose costs it may deduct a share. */
  sharedVehicleIds: string[];
  isGiftCapShared: boolean;
};

type AllocatedRecord = Item | RecordOf<'recurring_template'>;

/** Whether the deduction of another business can depend on `part`. */
function isPooledPart(purge: BusinessPurge, record: AllocatedRecord, part: Allocation): boolean {
  if (!('date' in record) || record.deletedAt !== null) return false;
  const category = getCategory(purge.catalog, part.categoryId);
  if (category.taxTreatment === 'gift') return purge.isGiftCapShared;
  return isVehicleCost(category) && purge.sharedVehicleIds.includes(record.vehicleId ?? DEFAULT_VEHICLE.id);
}

/**
 * What becomes of a record with a part in the purged business. A `split` with another business survives with its
 * receipt. A `pooled` cost survives without its text or receipt. An `exclusive` record is purged.
 */
export function getOwnership(purge: BusinessPurge, record: AllocatedRecord): 'split' | 'pooled' | 'exclusive' {
  if (record.allocations.some((part) => !purge.purgedBusinessIds.includes(part.businessId))) return 'split';
  return record.allocations.some((part) => isPooledPart(purge, record, part)) ? 'pooled' : 'exclusive';
}

/** The part in the purged business keeps its amount and business id or, if it is pooled, its amount and category. */
export function clearPurgedPart(purge: BusinessPurge, record: AllocatedRecord): AllocatedRecord {
  const allocations = mapAllocations(record.allocations, (part) => {
    if (part.businessId !== purge.businessId) return part;
    if (isPooledPart(purge, record, part)) return { ...part, businessId: ANONYMOUS_BUSINESS_ID, eventId: null };
    return { ...part, categoryId: getDefaultCategoryId(record.kind), eventId: null };
  });
  return { ...record, allocations };
}

export function anonymizePooledCost(record: AllocatedRecord): AllocatedRecord {
  return {
    ...record,
    merchant: '',
    note: '',
    attendees: '',
    businessPurpose: '',
    paymentLabelId: null,
    allocations: mapAllocations(record.allocations, (part) => ({
      ...part,
      businessId: ANONYMOUS_BUSINESS_ID,
      eventId: null,
    })),
  };
}
