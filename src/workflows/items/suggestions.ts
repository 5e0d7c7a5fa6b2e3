import { countRecentCardUses } from '../../database/cardUseRepository';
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
import { listNameVariants } from '../../domain/items/nameVariants';
import { findKnownMerchant } from '../../domain/merchants/knownMerchants';
import { compareText } from '../../domain/text/compareText';
import { type AccessServices, listVisibleBusinessIds } from '../businesses/businessAccess';
import { loadBusinessScope } from '../businesses/businessScope';
import { assignVehicles } from '../vehicles/assignVehicles';

const HISTORY_ITEM_COUNT = 20;
const CARD_HISTORY_ITEM_COUNT = 200;
const MIN_CARD_USE_COUNT = 3;

export type SuggestionRequest = {
  kind: ItemKind;
  merchant: string;
  /** The digits printed on the receipt. */
  cardLastFour: string | null;
  /** The business in the editor, unless that is itself a suggestion. */
  businessId: string | null;
  date?: CalendarDate | null;
  hasReceipt?: boolean;
};

/** An absent field has no suggestion. */
export type Suggestions = Partial<Pick<ItemFormValues, 'businessId' | 'categoryId' | 'paymentLabelId' | 'vehicleId'>>;

/** Lists how the owner has filed this merchant, newest first. */
async function listFilings(services: AccessServices, { kind, merchant }: SuggestionRequest): Promise<Suggestions[]> {
  if (merchant === '') return [];
  const visibleBusinessIds = await listVisibleBusinessIds(services);
  const itemsByVariant = await Promise.all(
    listNameVariants(merchant).map((name) =>
      listLatestMerchantItems(services.database, visibleBusinessIds, name, HISTORY_ITEM_COUNT),
    ),
  );
  return itemsByVariant
    .flat()
    .filter((item) => getCategoryKind(item.kind) === getCategoryKind(kind))
    .sort((first, second) => compareText(second.date, first.date))
    .flatMap(({ allocations, paymentLabelId, vehicleId }) =>
      allocations.map(({ businessId, categoryId }) => ({ businessId, categoryId, paymentLabelId, vehicleId })),
    )
    .filter((filing) => visibleBusinessIds.includes(filing.businessId));
}

/** Returns the business that regularly uses a card, provided that no other visible business uses it. */
async function findCardBusinessId(services: AccessServices, paymentLabelId: string): Promise<string | undefined> {
  const uses: { businessId: string; useCount: number }[] = [];
  for (const businessId of await listVisibleBusinessIds(services)) {
    const filter = { businessId, paymentLabelId, itemCount: CARD_HISTORY_ITEM_COUNT };
    const useCount = await countRecentCardUses(services.database, filter);
    if (useCount > 0) uses.push({ businessId, useCount });
  }
  return uses.length === 1 ? uses.find(({ useCount }) => useCount >= MIN_CARD_USE_COUNT)?.businessId : undefined;
}

async function suggestCategoryId(
  database: Database,
  { kind, merchant, hasReceipt }: SuggestionRequest,
  filings: Suggestions[],
): Promise<string | undefined> {
  const catalog = await loadCategoryCatalog(database);
  const categories = [...filings.map((filing) => filing.categoryId), findKnownMerchant(merchant)?.categoryId]
    .flatMap((categoryId) => catalog.get(categoryId ?? '') ?? [])
    .filter(
      (category) => category.kind === getCategoryKind(kind) && !category.isArchived && category.id !== UNCATEGORIZED.id,
    );
  // The merchant on a receipt is the seller, even one who was once refunded as a customer.
  return categories.find(({ taxTreatment }) => !hasReceipt || taxTreatment !== 'customerRefund')?.id;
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
  const { database } = services;
  const labels = await listLiveRecords(database, 'payment_label');
  const printedLabel = labels.find(({ lastFour }) => lastFour === request.cardLastFour);
  const cardBusinessId = printedLabel && (await findCardBusinessId(services, printedLabel.id));

  const preferredBusinessId =
    request.businessId ?? cardBusinessId ?? (await loadBusinessScope(services)).selectedBusiness?.id;
  const allFilings = await listFilings(services, request);
  const filings = [...allFilings.filter(({ businessId }) => businessId === preferredBusinessId), ...allFilings];
  const history = { ...filings[0], businessId: cardBusinessId ?? filings[0]?.businessId };
  // Printed digits that match no label show that another card was used, so the history is no guide then.
  const label = request.cardLastFour ? printedLabel : labels.find(({ id }) => id === history.paymentLabelId);
  return {
    businessId: history.businessId,
    categoryId: await suggestCategoryId(database, request, filings),
    paymentLabelId: label?.id,
    vehicleId: await suggestVehicleId(services, request, history),
  };
}
