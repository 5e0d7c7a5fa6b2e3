import { listLedgerEntries, sumLedgerEntries } from '../../database/ledgerRepository';
import type { LedgerCursor, LedgerEntry, LedgerFilter, LedgerTotals } from '../../domain/items/ledger';
import { type AccessServices, listVisibleBusinessIds } from '../businesses/businessAccess';

const PAGE_SIZE = 50;

export type LedgerPage = { entries: LedgerEntry[]; nextCursor: LedgerCursor | null };

export async function listItems(
  services: AccessServices,
  filter: LedgerFilter,
  cursor: LedgerCursor | null = null,
): Promise<LedgerPage> {
  const visibleBusinessIds = await listVisibleBusinessIds(services);
  const entries = await listLedgerEntries(services.database, visibleBusinessIds, filter, { cursor, size: PAGE_SIZE });
  return { entries, nextCursor: entries[PAGE_SIZE - 1] ?? null };
}

export async function sumItems(services: AccessServices, filter: LedgerFilter): Promise<LedgerTotals> {
  return sumLedgerEntries(services.database, await listVisibleBusinessIds(services), filter);
}
