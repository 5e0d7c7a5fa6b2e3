import { loadCategoryCatalog } from '../../database/categoryRepository';
import { getCategoryKind } from '../../domain/categories/categoryCatalog';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import { ITEM_DEFAULTS, type ItemKind } from '../../domain/items/item';
import { createItemFormValues, getItemFormValues, type ItemFormValues } from '../../domain/items/itemForm';
import type { Services } from '../../services/services';
import { type AccessServices, BusinessLockedError } from '../businesses/businessAccess';
import { loadBusinessScope } from '../businesses/businessScope';
import { findHiddenCaptures } from '../inbox/hiddenCaptures';
import { loadRecord } from '../records/loadRecord';
import { findDefaultVehicleId } from '../vehicles/loadVehicles';

/** What the screen that opens the editor already knows about the new item. */
export type NewItemRequest = {
  kind?: ItemKind;
  captureId?: string;
  /** Starts a refund of this purchase. */
  purchaseId?: string;
  businessId?: string;
  categoryId?: string;
  eventId?: string;
  date?: CalendarDate;
};

async function assertCaptureVisible(services: AccessServices, captureId: string): Promise<void> {
  const { captureIds, lockedBusinesses } = await findHiddenCaptures(services);
  if (captureIds.includes(captureId)) throw new BusinessLockedError(lockedBusinesses);
}

export async function loadNewItemValues(
  services: AccessServices & Pick<Services, 'clock'>,
  request: NewItemRequest,
): Promise<ItemFormValues> {
  const { kind = 'expense', captureId, purchaseId, eventId } = request;
  if (captureId) await assertCaptureVisible(services, captureId);
  // A scanned receipt is often months old, so its date stays empty unless OCR reads one.
  const date = request.date ?? (captureId ? null : services.clock.getToday());

  if (purchaseId) {
    const purchase = await loadRecord(services, 'item', purchaseId);
    const refund = {
      ...purchase,
      ...ITEM_DEFAULTS,
      linkedPurchaseId: purchaseId,
      paymentLabelId: purchase.paymentLabelId,
      vehicleId: purchase.vehicleId,
    };
    return { ...getItemFormValues(refund), kind: 'refund', amountCents: '', date };
  }

  const event = eventId ? await loadRecord(services, 'event', eventId) : null;
  const businessId =
    event?.businessId ?? request.businessId ?? (await loadBusinessScope(services)).defaultBusinessId ?? '';
  const category = (await loadCategoryCatalog(services.database)).get(request.categoryId ?? '');
  return {
    ...createItemFormValues({ kind, date, businessId }),
    ...(category?.kind === getCategoryKind(kind) && { categoryId: category.id }),
    eventId: event?.id ?? null,
    vehicleId: await findDefaultVehicleId(services.database, businessId),
    captureIds: captureId ? [captureId] : [],
  };
}
