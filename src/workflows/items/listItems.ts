import { listLedgerEntries, sumLedgerEntries } from '../../database/ledgerRepository';
import { UserFacingError } from '../../domain/errors/userFacingError';
import type { LedgerCursor, LedgerEntry, LedgerFilter, LedgerTotals } from '../../domain/items/ledger';
import { formatCount } from '../../domain/text/formatting';
import { type AccessServices, listVisibleBusinessIds } from '../businesses/businessAccess';

const PAGE_SIZE = 50;
const MAX_SELECTION_SIZE = 1_000;

export type LedgerPage = { entries: LedgerEntry[]; nextCursor: LedgerCursor | null };

export async function listItems(
  services: AccessServices,
  filter: LedgerFilter,
  cursor: LedgerCursor | null = null,
): Promise<LedgerPage> {
  const visibleBusinessIds = await listVisibleBusinessIds(services);
  const entries = await listLedgerEntries(services.database, visibleBusinessIds, filter, { cursor, size: PAGE_SIZE });
  return { entries, nextCursor: entries.length < PAGE_SIZE ? null : (entries.at(-1) ?? null) };
}

export async function sumItems(services: AccessServices, filter: LedgerFilter): Promise<LedgerTotals> {
  return sumLedgerEntries(services.database, await listVisibleBusinessIds(services), filter);
}

/** Lists every entry that matches `filter`, for Select all. */
export async function listSelectableEntries(services: AccessServices, filter: LedgerFilter): Promise<LedgerEntry[]> {
  const page = { cursor: null, size: MAX_SELECTION_SIZE + 1 };
  const entries = await listLedgerEntries(services.database, await listVisibleBusinessIds(services), filter, page);
  if (entries.length > MAX_SELECTION_SIZE) {
    throw new UserFacingError(
      `You can select up to ${formatCount(MAX_SELECTION_SIZE, 'record')} at once. Narrow the list with a filter first.`,
    );
  }
  return entries;
}
