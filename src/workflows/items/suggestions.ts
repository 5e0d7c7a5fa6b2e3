import { loadCategoryCatalog } from '../../database/categoryRepository';
import { listLatestMerchantItems, listMerchantsWithPrefix } from '../../database/itemRepository';
import { findLiveRecord, listLiveRecords } from '../../database/recordStore';
import type { Database } from '../../database/schema';
import { UNCATEGORIZED } from '../../domain/categories/bundledCategories';
import { getCategoryKind } from '../../domain/categories/categoryCatalog';
import type { ItemKind } from '../../domain/items/item';
import type { ItemFormValues } from '../../domain/items/itemForm';
import { getMerchantAliasId } from '../../domain/items/merchantAlias';
import { findKnownMerchant } from '../../domain/merchants/knownMerchants';
import type { ReceiptProposal } from '../../domain/receipts/receiptProposal';
import { type AccessServices, listVisibleBusinessIds } from '../businesses/businessAccess';
import { loadBusinessScope } from '../businesses/businessScope';

const HISTORY_ITEM_COUNT = 20;
const COMPLETION_COUNT = 3;

export type SuggestionRequest = {
  kind: ItemKind;
  merchant: string;
  /** The digits printed on the receipt. */
  cardLastFour: string | null;
  /** The business that the owner chose in the editor. */
  businessId: string | null;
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

/** Suggests how to file an item, from the owner's history, the receipt's card digits and the list of known chains. */
export async function suggestFiling(services: AccessServices, request: SuggestionRequest): Promise<Suggestions> {
  const history = await suggestFromHistory(services, request);
  return {
    businessId: history.businessId,
    categoryId: await suggestCategoryId(services.database, request, history),
    paymentLabelId: await suggestPaymentLabelId(services.database, request, history),
    vehicleId: history.vehicleId ?? undefined,
  };
}

export async function completeMerchant(services: AccessServices, prefix: string): Promise<string[]> {
  if (prefix === '') return [];
  return listMerchantsWithPrefix(services.database, await listVisibleBusinessIds(services), prefix, COMPLETION_COUNT);
}

/** Replaces the proposed merchant by the owner's earlier correction of it. The name as read becomes a runner-up. */
export async function applyMerchantAlias(
  services: AccessServices,
  proposal: ReceiptProposal,
): Promise<ReceiptProposal> {
  const { merchant, otherMerchants } = proposal;
  if (merchant === null) return proposal;
  for (const businessId of await listVisibleBusinessIds(services)) {
    const alias = await findLiveRecord(services.database, 'merchant_alias', getMerchantAliasId(businessId, merchant));
    if (alias) return { ...proposal, merchant: alias.merchant, otherMerchants: [merchant, ...otherMerchants] };
  }
  return proposal;
}
