import { type ProgressListener, scaleProgress } from '../../collections/batchProgress';
import type { Item } from '../../items/item';
import { createMatcher } from './createMatcher';
import type { Match } from './matching';
import type { StatementRow } from './statement';

const TRANSFER_CATEGORY_IDS = ['transferOut', 'transferIn', 'ownerDraw', 'ownerContribution'];

/** Bounds the pairs of income and fee that are tried for one day. */
const MAX_FEE_COUNT_PER_DAY = 5;

/** Maps a copy of each income item, less a fee of the same day, to that item. The copy has the amount of its payout. */
function mapNetToGrossIncome(items: Item[]): Map<Item, Item> {
  const feesByDate = new Map<string, Item[]>();
  for (const fee of items.filter(
    ({ kind, allocations }) => kind === 'expense' && allocations[0].categoryId === 'fees',
  )) {
    feesByDate.set(fee.date, [...(feesByDate.get(fee.date) ?? []), fee].slice(0, MAX_FEE_COUNT_PER_DAY));
  }
  const grossItems = new Map<Item, Item>();
  for (const income of items.filter(({ kind }) => kind === 'income')) {
    for (const fee of feesByDate.get(income.date) ?? []) {
      grossItems.set({ ...income, amountCents: income.amountCents - fee.amountCents }, income);
    }
  }
  return grossItems;
}

/** Matches the rows of the statement of `paymentLabelId` to items, one to one. The matches are in the order of `allRows`. */
export async function findMatches(
  allRows: StatementRow[],
  allItems: Item[],
  paymentLabelId: string,
  onProgress?: ProgressListener,
): Promise<{ matches: Match[]; tips: Match[] }> {
  const { takeEqualAmounts, takeSimilarNames, takeTips } = createMatcher();
  const rows = new Set(allRows.filter(({ kind }) => kind !== 'transfer'));
  const items = new Set(
    allItems.filter((item) => item.paymentLabelId === null || item.paymentLabelId === paymentLabelId),
  );
  const otherLabelItems = new Set(allItems.filter((item) => !items.has(item)));

  // A debit card and its bank account have different labels, so another label does not rule an item out.
  const matches = [
    ...(await takeEqualAmounts(rows, items, scaleProgress(onProgress, 0, 0.6))),
    ...(await takeSimilarNames(rows, otherLabelItems, scaleProgress(onProgress, 0.6, 0.7))),
  ];
  const tips = [
    ...(await takeTips(rows, items, scaleProgress(onProgress, 0.7, 0.85))),
    ...(await takeTips(rows, otherLabelItems, scaleProgress(onProgress, 0.85, 0.9))),
  ];

  const grossItems = mapNetToGrossIncome([...items]);
  const payoutRows = new Set([...rows].filter(({ kind }) => kind === 'payout'));
  const payoutMatches = await takeEqualAmounts(
    payoutRows,
    new Set(grossItems.keys()),
    scaleProgress(onProgress, 0.9, 0.95),
  );
  for (const { row, item: netItem } of payoutMatches) {
    const item = grossItems.get(netItem);
    if (item && items.delete(item)) matches.push({ row, item });
  }

  // A card payment must not claim a sale of the same amount, so it pairs only with an item that is a transfer too.
  const transferMatches = await takeEqualAmounts(
    new Set(allRows.filter(({ kind }) => kind === 'transfer')),
    new Set([...items].filter(({ allocations }) => TRANSFER_CATEGORY_IDS.includes(allocations[0].categoryId))),
    scaleProgress(onProgress, 0.95, 1),
  );

  const matchesByRow = new Map([...matches, ...transferMatches].map((match) => [match.row, match]));
  return { matches: allRows.flatMap((row) => matchesByRow.get(row) ?? []), tips };
}
