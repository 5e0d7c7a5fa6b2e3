import { loadCategoryCatalog } from '../../database/categoryRepository';
import { listLatestMerchantItems } from '../../database/itemRepository';
import { listLiveRecords } from '../../database/recordStore';
import type { Database } from '../../database/schema';
import { listVehicles } from '../../database/vehicleRepository';
import { UNCATEGORIZED } from '../../domain/categories/bundledCategories';
import { getCategoryKind } from '../../domain/categories/categoryCatalog';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import type { ItemKind } from '../../domain/items/item';
import type { ItemFormValues } from '../../domain/items/itemForm';
import { findKnownMerchant } from '../../domain/merchants/knownMerchants';
import { type AccessServices } from '../businesses/businessAccess';
import { loadBusinessScope } from '../businesses/businessScope';
import { assignVehicles } from '../vehicles/assignVehicles';

const HISTORY_ITEM_COUNT = 20;

export type SuggestionRequest = {
  kind: ItemKind;
  merchant: string;
  /** The digits printed on the receipt. */
  cardLastFour: string | null;
  /** The business that the owner chose in the editor. */
  businessId: string | null;
  date?: CalendarDate | null;
};

/** An absent field has no suggestion. */
export type Suggestions = Partial<Pick<ItemFormValues, 'businessId' | 'categoryId' | 'paymentLabelId' | 'vehicleId'>>;

/** Returns how the owner last filed this merchant, preferring the chosen or selected business. */
async function suggestFromHistory(
  services: AccessServices,
  { kind, merchant, businessId }: SuggestionRequest,
): Promise<Suggestions> {
  if (merchant === '') return {};
  const { visibleBusinesses, selectedBusiness } = await loadBusinessScope(services);
  const visibleBusinessIds = visibleBusinesses.map(({ id }) => id);
  const filings = (await listLatestMerchantItems(services.database, visibleBusinessIds, merchant, HISTORY_ITEM_COUNT))
    .filter((item) => getCategoryKind(item.kind) === getCategoryKind(kind))
    .flatMap(({ allocations, paymentLabelId, vehicleId }) =>
      allocations.map((part) => ({
        businessId: part.businessId,
        categoryId: part.categoryId,
        paymentLabelId,
        vehicleId,
      })),
    )
    .filter((filing) => visibleBusinessIds.includes(filing.businessId));
  return filings.find((filing) => filing.businessId === (businessId ?? selectedBusiness?.id)) ?? filings[0] ?? {};
}

async function suggestCategoryId(
  database: Database,
  { kind, merchant }: SuggestionRequest,
  history: Suggestions,
): Promise<string | undefined> {
  const catalog = await loadCategoryCatalog(database);
  return [history.categoryId, findKnownMerchant(merchant)?.categoryId]
    .map((categoryId) => catalog.get(categoryId ?? ''))
    .find(
      (category) =>
        category?.kind === getCategoryKind(kind) && !category.isArchived && category.id !== UNCATEGORIZED.id,
    )?.id;
}

// Printed digits that match no label show that another card was used, so the history is no guide then.
async function suggestPaymentLabelId(
  database: Database,
  { cardLastFour }: SuggestionRequest,
  history: Suggestions,
): Promise<string | undefined> {
  const labels = await listLiveRecords(database, 'payment_label');
  return labels.find(({ id, lastFour }) => (cardLastFour ? lastFour === cardLastFour : id === history.paymentLabelId))
    ?.id;
}

/** An old receipt belongs to the vehicle that was driven on its date, even one that has been archived since. */
async function suggestVehicleId(
  services: AccessServices,
  request: SuggestionRequest,
  history: Suggestions,
): Promise<string | undefined> {
  const { database } = services;
  const vehicles = await listVehicles(database);
  if (vehicles.length === 1) return undefined;
  const businessId = request.businessId ?? history.businessId ?? (await loadBusinessScope(services)).defaultBusinessId;
  if (businessId === null) return undefined;

  const historyVehicle = vehicles.find(({ id, isArchived }) => id === history.vehicleId && !isArchived);
  if (!request.date) return historyVehicle?.id;
  const [cost] = await assignVehicles(database, businessId, [
    { date: request.date, vehicleId: historyVehicle?.id ?? null },
  ]);
  return cost?.vehicleId ?? undefined;
}

/** Suggests how to file an item, from the owner's history, the receipt's card digits and the list of known chains. */
export async function suggestFiling(services: AccessServices, request: SuggestionRequest): Promise<Suggestions> {
  const history = await suggestFromHistory(services, request);
  return {
    businessId: history.businessId,
    categoryId: await suggestCategoryId(services.database, request, history),
    paymentLabelId: await suggestPaymentLabelId(services.database, request, history),
    vehicleId: await suggestVehicleId(services, request, history),
  };
}
