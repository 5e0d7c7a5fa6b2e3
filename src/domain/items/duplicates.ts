import { countDaysBetween } from '../dates/calendarDate';
import { getItemBusinessIds, type Item } from './item';
import { getMerchantKey } from './merchantKey';

export type DuplicateFields = Pick<Item, 'kind' | 'merchant' | 'date' | 'amountCents' | 'allocations'>;

export const DUPLICATE_WINDOW_DAYS = 1;

/** Two items look like one when kind, amount, merchant and a business agree, and their dates are at most a day apart. */
export function arePossibleDuplicates(first: DuplicateFields, second: DuplicateFields): boolean {
  return (
    first.kind === second.kind &&
    first.amountCents === second.amountCents &&
    Math.abs(countDaysBetween(first.date, second.date)) <= DUPLICATE_WINDOW_DAYS &&
    getItemBusinessIds(first).some((businessId) => getItemBusinessIds(second).includes(businessId)) &&
    getMerchantKey(first.merchant) === getMerchantKey(second.merchant)
  );
}
