import type { ProgressListener } from '../../collections/batchProgress';
import type { DateRange } from '../../dates/calendarDate';
import type { Item } from '../../items/item';
import { sumBy } from '../../money/arithmetic';
import { widenDateRange } from '../dateRanges';
import { findMatches } from './findMatches';
import type { Match } from './matching';
import type { Statement, StatementRow } from './statement';

/** How long a charge usually takes to post. A CSV file gives the purchase date, and an OFX file the posting date. */
const POSTING_DELAY_DAYS = 3;

/** A live link whose item is live. */
export type LinkedItem = { linkId: string; paymentLabelId: string; formatId: string; item: Item };

export type Reconciliation = {
  /** Matches that are already stored. */
  confirmedMatches: Match[];
  proposedMatches: Match[];
  /** Charges above their receipt by a plausible tip. */
  proposedTips: Match[];
  /** On the statement, but not recorded. */
  missingRows: StatementRow[];
  /** The positive total of the missing expenses. */
  missingExpenseCents: number;
  /** Recorded on this card within the statement's dates, but not on the statement. */
  extraItems: Item[];
  personalRows: StatementRow[];
  transferRows: StatementRow[];
};

type RecordedState = {
  /** The visible items near the statement's dates. */
  nearbyItems: Item[];
  /** The links of the statement's rows and of `nearbyItems`. */
  linkedItems: LinkedItem[];
  personalMerchantIds: ReadonlySet<string>;
  /** The rows whose proposed match the owner declined. */
  declinedRowIds: ReadonlySet<string>;
};

function isInRange({ date }: Item, { startDate, endDate }: DateRange): boolean {
  return date >= startDate && date <= endDate;
}

/** Lists the items that a file of another format reconciled for this card. This file has their rows under other ids. */
function listItemsOfOtherFormats(statement: Statement, linkedItems: LinkedItem[], linkedMatches: Match[]): Item[] {
  const range = widenDateRange(statement.range, POSTING_DELAY_DAYS);
  const itemsById = new Map(linkedItems.map(({ item }) => [item.id, item]));
  for (const { item } of linkedMatches) itemsById.delete(item.id);
  for (const { item, formatId, paymentLabelId } of linkedItems) {
    if (formatId === statement.formatId || paymentLabelId !== statement.paymentLabelId) itemsById.delete(item.id);
  }
  return [...itemsById.values()].filter((item) => isInRange(item, range));
}

export async function reconcileStatement(
  statement: Statement,
  state: RecordedState,
  onProgress?: ProgressListener,
): Promise<Reconciliation> {
  const { nearbyItems, linkedItems, personalMerchantIds, declinedRowIds } = state;
  const itemsByLinkId = new Map(linkedItems.map(({ linkId, item }) => [linkId, item]));
  const linkedItemIds = new Set(linkedItems.map(({ item }) => item.id));
  const linkedMatches = statement.rows.flatMap((row) => {
    const item = itemsByLinkId.get(row.id);
    return item ? [{ row, item }] : [];
  });

  const openRows = statement.rows.filter(({ id }) => !itemsByLinkId.has(id) && !declinedRowIds.has(id));
  const unlinkedItems = nearbyItems.filter(({ id }) => !linkedItemIds.has(id));
  const candidates = [...unlinkedItems, ...listItemsOfOtherFormats(statement, linkedItems, linkedMatches)];
  const { matches: newMatches, tips } = await findMatches(openRows, candidates, statement.paymentLabelId, onProgress);
  const proposedTips = tips.filter(({ item }) => !linkedItemIds.has(item.id));
  const allMatches = [...linkedMatches, ...newMatches, ...proposedTips];
  const matchedRows = new Set(allMatches.map(({ row }) => row));
  const matchedItems = new Set(allMatches.map(({ item }) => item));

  const unmatchedRows = statement.rows.filter((row) => !matchedRows.has(row));
  const offeredRows = unmatchedRows.filter(({ kind }) => kind !== 'transfer');
  const missingRows = offeredRows.filter((row) => !personalMerchantIds.has(row.personalMerchantId));
  return {
    confirmedMatches: [...linkedMatches, ...newMatches.filter(({ item }) => linkedItemIds.has(item.id))],
    proposedMatches: newMatches.filter(({ item }) => !linkedItemIds.has(item.id)),
    proposedTips,
    missingRows,
    missingExpenseCents: sumBy(missingRows, ({ amountCents }) => Math.max(-amountCents, 0)),
    extraItems: unlinkedItems.filter(
      (item) =>
        item.paymentLabelId === statement.paymentLabelId && isInRange(item, statement.range) && !matchedItems.has(item),
    ),
    personalRows: offeredRows.filter((row) => personalMerchantIds.has(row.personalMerchantId)),
    transferRows: unmatchedRows.filter(({ kind }) => kind === 'transfer'),
  };
}
