import { listAllMerchants } from '../../database/importRepository';
import { listLatestMerchantItems, listMerchantsWithPrefix } from '../../database/itemRepository';
import { findLiveRecord, writeRecord } from '../../database/recordStore';
import type { Database } from '../../database/schema';
import type { WriteTransaction } from '../../database/writeTransaction';
import type { Item } from '../../domain/items/item';
import { getMerchantAliasId } from '../../domain/items/merchantAlias';
import { getMerchantKey } from '../../domain/items/merchantKey';
import { listNameVariants } from '../../domain/items/nameVariants';
import type { ReceiptProposal } from '../../domain/receipts/receiptProposal';
import { type AccessServices, listVisibleBusinessIds } from '../businesses/businessAccess';
import { loadBusinessScope } from '../businesses/businessScope';

const COMPLETION_COUNT = 3;

export async function completeMerchant(services: AccessServices, prefix: string): Promise<string[]> {
  if (prefix === '') return [];
  const businessIds = await listVisibleBusinessIds(services);
  const merchantsByVariant = await Promise.all(
    listNameVariants(prefix).map((variant) =>
      listMerchantsWithPrefix(services.database, businessIds, variant, COMPLETION_COUNT),
    ),
  );
  return [...new Set(merchantsByVariant.flat())].slice(0, COMPLETION_COUNT);
}

/** A form keeps a proposed name after a relock, and only the lock of its own business hides the form. */
async function listSourceBusinessIds(services: AccessServices): Promise<string[]> {
  const { visibleBusinesses, defaultBusinessId } = await loadBusinessScope(services);
  return visibleBusinesses.filter(({ id, isLocked }) => !isLocked || id === defaultBusinessId).map(({ id }) => id);
}

/** Returns the latest correction of `recognizedName` in any of `businessIds`. */
async function findCorrection(
  database: Database,
  businessIds: string[],
  recognizedName: string,
): Promise<string | null> {
  const aliases = await Promise.all(
    businessIds.map((businessId) =>
      findLiveRecord(database, 'merchant_alias', getMerchantAliasId(businessId, recognizedName)),
    ),
  );
  const [latestAlias] = aliases
    .filter((alias) => alias !== null)
    .sort((first, second) => second.updatedAt - first.updatedAt);
  return latestAlias?.merchant ?? null;
}

/** Returns the spelling under which `businessIds` have items of `merchant`, preferring the given one. */
async function findRecordedSpelling(
  database: Database,
  businessIds: string[],
  merchant: string,
): Promise<string | null> {
  const merchantKey = getMerchantKey(merchant);
  const spellings = (await listAllMerchants(database)).filter((spelling) => getMerchantKey(spelling) === merchantKey);
  for (const spelling of [merchant, ...spellings]) {
    const [item] = await listLatestMerchantItems(database, businessIds, spelling, 1);
    if (item) return item.merchant;
  }
  return null;
}

/** Replaces the proposed merchant by the owner's name for it. The recognized name becomes a runner-up. */
export async function applyOwnerSpelling(
  services: AccessServices,
  proposal: ReceiptProposal,
): Promise<ReceiptProposal> {
  const { database } = services;
  const { merchant: recognizedName, otherMerchants } = proposal;
  if (recognizedName === null) return proposal;
  const businessIds = await listSourceBusinessIds(services);
  const merchant =
    (await findCorrection(database, businessIds, recognizedName)) ??
    (await findRecordedSpelling(database, businessIds, recognizedName));
  return merchant ? { ...proposal, merchant, otherMerchants: [recognizedName, ...otherMerchants] } : proposal;
}

export async function rememberMerchantCorrection(
  transaction: WriteTransaction,
  { unlockedBusinessIds }: AccessServices,
  recognizedName: string,
  { kind, merchant, allocations: [{ businessId }] }: Item,
): Promise<void> {
  // An invoice is headed by the owner's own business, whoever the customer is.
  if (kind === 'income' || merchant === '') return;
  const { database } = transaction;
  const businessIds = await listSourceBusinessIds({ database, unlockedBusinessIds });
  const correction = await findCorrection(database, businessIds, recognizedName);
  if (merchant === (correction ?? recognizedName)) return;
  await writeRecord(transaction, 'merchant_alias', {
    id: getMerchantAliasId(businessId, recognizedName),
    businessId,
    merchant,
  });
}
