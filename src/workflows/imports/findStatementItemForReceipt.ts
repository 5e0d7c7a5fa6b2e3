import { listItemAttachments } from '../../database/attachmentRepository';
import { listStatementItemsInRange } from '../../database/importRepository';
import { countDaysBetween } from '../../domain/dates/calendarDate';
import { widenDateRange } from '../../domain/imports/dateRanges';
import {
  haveSimilarNames,
  isMealExpense,
  isWithinTipRange,
  MATCH_WINDOW_DAYS,
} from '../../domain/imports/statements/matching';
import { getItemBusinessIds, type Item, type ItemFields } from '../../domain/items/item';
import { type AccessServices, listVisibleBusinessIds } from '../businesses/businessAccess';

function fitsReceipt(item: Item, receipt: ItemFields): boolean {
  const isOtherCard = receipt.paymentLabelId !== null && receipt.paymentLabelId !== item.paymentLabelId;
  const isSimilar = haveSimilarNames(item.merchant, receipt.merchant);
  if (item.id === receipt.id || item.kind !== receipt.kind) return false;
  // The editor suggests a card from history, so another card rules the item out only if the name differs too.
  if (item.amountCents === receipt.amountCents) return isSimilar || !isOtherCard;
  const isMeal = isMealExpense(item) || isMealExpense(receipt);
  return isSimilar && isMeal && isWithinTipRange(receipt.amountCents, item.amountCents);
}

/**
 * Finds the visible item that was recorded from a statement, has no receipt, and fits the amount, tip and date of
 * `receipt`. An equal amount wins, then a similar name, then the closer date.
 */
export async function findStatementItemForReceipt(services: AccessServices, receipt: ItemFields): Promise<Item | null> {
  const { database } = services;
  const visibleBusinessIds = await listVisibleBusinessIds(services);
  const range = widenDateRange({ startDate: receipt.date, endDate: receipt.date }, MATCH_WINDOW_DAYS);
  const items = (await listStatementItemsInRange(database, visibleBusinessIds, range))
    .filter((item) => getItemBusinessIds(item).every((id) => visibleBusinessIds.includes(id)))
    .filter((item) => item.amountCents >= receipt.amountCents && fitsReceipt(item, receipt));

  const hasTip = (item: Item): boolean => item.amountCents !== receipt.amountCents;
  const hasOtherName = (item: Item): boolean => !haveSimilarNames(item.merchant, receipt.merchant);
  const countDaysApart = (item: Item): number => Math.abs(countDaysBetween(item.date, receipt.date));
  items.sort(
    (first, second) =>
      Number(hasTip(first)) - Number(hasTip(second)) ||
      Number(hasOtherName(first)) - Number(hasOtherName(second)) ||
      countDaysApart(first) - countDaysApart(second),
  );

  for (const item of items) {
    const attachments = await listItemAttachments(database, item.id);
    if (attachments.every(({ type }) => type === 'audio')) return item;
  }
  return null;
}
