import {
  countMatchingRecords,
  listMatchingRecords,
  type PlainSearchableType,
  type RecordSearch,
} from '../../database/searchRepository';
import type { Contact } from '../../domain/contacts/contact';
import type { BusinessEvent } from '../../domain/events/event';
import {
  hasItemOnlyFilter,
  type LedgerCursor,
  type LedgerFilter,
  type LedgerTotals,
  selectBusinessIds,
} from '../../domain/items/ledger';
import { splitSearchTerms } from '../../domain/search/searchTerms';
import type { Trip } from '../../domain/trips/trip';
import { type AccessServices, listVisibleBusinessIds } from '../businesses/businessAccess';
import { type LedgerPage, listItems, sumItems } from '../items/listItems';

export type CountsByType = Record<PlainSearchableType, number>;

/** These groups precede the items, which are paged without end, so each starts with a few rows. */
export const INITIAL_GROUP_SIZES: CountsByType = { event: 3, contact: 3, trip: 3 };

export type SearchPage = LedgerPage & { events: BusinessEvent[]; contacts: Contact[]; trips: Trip[] };

export type SearchTotals = { items: LedgerTotals; recordCounts: CountsByType };

/** Returns null when `filter` can match items only. */
async function buildRecordSearch(services: AccessServices, filter: LedgerFilter): Promise<RecordSearch | null> {
  const terms = splitSearchTerms(filter.searchText ?? '');
  if (terms.length === 0 || hasItemOnlyFilter(filter)) return null;
  const businessIds = selectBusinessIds(await listVisibleBusinessIds(services), filter);
  return { terms, businessIds, range: filter.range ?? null };
}

/** Returns one page of the items that match `filter`. The first page also holds the events, contacts and trips. */
export async function searchRecords(
  services: AccessServices,
  filter: LedgerFilter,
  cursor: LedgerCursor | null = null,
  groupSizes: CountsByType = INITIAL_GROUP_SIZES,
): Promise<SearchPage> {
  const { database } = services;
  const itemPage = await listItems(services, filter, cursor);
  const search = cursor === null ? await buildRecordSearch(services, filter) : null;
  if (search === null) return { ...itemPage, events: [], contacts: [], trips: [] };
  return {
    ...itemPage,
    events: await listMatchingRecords(database, 'event', search, groupSizes.event),
    contacts: await listMatchingRecords(database, 'contact', search, groupSizes.contact),
    trips: await listMatchingRecords(database, 'trip', search, groupSizes.trip),
  };
}

/** Counts and sums every match. Unlike `searchRecords`, its time grows with the number of matches. */
export async function sumSearchResults(services: AccessServices, filter: LedgerFilter): Promise<SearchTotals> {
  const { database } = services;
  const items = await sumItems(services, filter);
  const search = await buildRecordSearch(services, filter);
  if (search === null) return { items, recordCounts: { event: 0, contact: 0, trip: 0 } };
  return {
    items,
    recordCounts: {
      event: await countMatchingRecords(database, 'event', search),
      contact: await countMatchingRecords(database, 'contact', search),
      trip: await countMatchingRecords(database, 'trip', search),
    },
  };
}
