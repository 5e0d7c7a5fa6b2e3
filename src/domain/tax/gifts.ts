import type { Business } from '../businesses/business';
import { groupBy } from '../collections/groupBy';
import { getFiscalYear } from '../dates/periods';
import { multiplyByRatio, sumBy } from '../money/arithmetic';
import { compareText } from '../text/compareText';
import type { CappedAllocation } from './allocations';
import { getTaxLimits } from './limits';

/** Spouses, and a partnership and its partners, are one giver. A C corporation is a taxpayer of its own. */
export function isGiftCapShared(business: Business, otherBusinessId: string, allBusinesses: Business[]): boolean {
  if (otherBusinessId === business.id) return true;
  const otherBusiness = allBusinesses.find(({ id }) => id === otherBusinessId);
  return business.entityType !== 'cCorporation' && otherBusiness?.entityType !== 'cCorporation';
}

/** Orders gifts by date, each directly followed by its refunds, so that a refunded gift frees the cap for a later one. */
function compareGifts(first: CappedAllocation, second: CappedAllocation): number {
  return (
    compareText(first.purchase.date, second.purchase.date) ||
    first.purchase.createdAt - second.purchase.createdAt ||
    compareText(first.purchase.id, second.purchase.id) ||
    first.allocationIndex - second.allocationIndex ||
    Number(first.kind === 'refund') - Number(second.kind === 'refund') ||
    first.earlierRefundsCents - second.earlierRefundsCents
  );
}

/** Returns part `index` of `count` equal parts that sum to `cents` exactly. */
function computeEqualPart(cents: number, index: number, count: number): number {
  return multiplyByRatio(cents, index + 1, count) - multiplyByRatio(cents, index, count);
}

/** Adds `gift` to its recipients' running totals, and returns how far that moved them within the cap. */
function applyGift(centsByRecipient: Map<string, number>, gift: CappedAllocation, capCents: number): number {
  const clampToCap = (cents: number): number => Math.max(-capCents, Math.min(cents, capCents));
  const { contactIds, id } = gift.purchase;
  const recipientIds = contactIds.length > 0 ? contactIds : [id];
  return sumBy([...recipientIds.entries()], ([index, recipientId]) => {
    const partCents = computeEqualPart(gift.amountCents, index, recipientIds.length);
    const previousCents = centsByRecipient.get(recipientId) ?? 0;
    const currentCents = previousCents + (gift.kind === 'refund' ? -partCents : partCents);
    centsByRecipient.set(recipientId, currentCents);
    return Math.abs(clampToCap(currentCents) - clampToCap(previousCents));
  });
}

/**
 * Returns the part of each gift, and of each refund of one, that lies within its recipients' yearly cap. A gift is
 * divided equally among its contacts. One without a contact counts as the only gift to one person.
 */
export function mapCentsWithinGiftCap(
  gifts: CappedAllocation[],
  fiscalStartMonth: number,
): Map<CappedAllocation, number> {
  const centsWithinCap = new Map<CappedAllocation, number>();
  const sortedGifts = [...gifts].sort(compareGifts);
  const giftsByYear = groupBy(sortedGifts, (gift) => getFiscalYear(gift.purchase.date, fiscalStartMonth));
  for (const [taxYear, yearGifts] of giftsByYear) {
    const { giftCapCents } = getTaxLimits(taxYear);
    const yearTotals = new Map<string, number>();
    let totals = yearTotals;
    for (const gift of yearGifts) {
      // Refunds in a later year apply to a copy of the totals, because they must not change a filed year.
      if (getFiscalYear(gift.date, fiscalStartMonth) <= taxYear) totals = yearTotals;
      else if (totals === yearTotals) totals = new Map(yearTotals);
      centsWithinCap.set(gift, applyGift(totals, gift, giftCapCents));
    }
  }
  return centsWithinCap;
}
