import type { Item } from '../../items/item';
import { createMatcher, type Match } from './matching';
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
export function findMatches(
  allRows: StatementRow[],
  allItems: Item[],
  paymentLabelId: string,
): { matches: Match[]; tips: Match[] } {
  const { takeEqualAmounts, takeTips } = createMatcher();
  const rows = new Set(allRows.filter(({ kind }) => kind !== 'transfer'));
  const items = new Set(
    allItems.filter((item) => item.paymentLabelId === null || item.paymentLabelId === paymentLabelId),
  );
  const otherLabelItems = new Set(allItems.filter((item) => !items.has(item)));

  // A debit card and its bank account have different labels, so another label does not rule an item out.
  const matches = [
    ...takeEqualAmounts(rows, items),
    ...takeEqualAmounts(rows, otherLabelItems, { requiresSimilarName: true }),
  ];
  const tips = [...takeTips(rows, items), ...takeTips(rows, otherLabelItems)];

  const grossItems = mapNetToGrossIncome([...items]);
  const payoutRows = new Set([...rows].filter(({ kind }) => kind === 'payout'));
  for (const { row, item: netItem } of takeEqualAmounts(payoutRows, new Set(grossItems.keys()))) {
    const item = grossItems.get(netItem);
    if (item && items.delete(item)) matches.push({ row, item });
  }

  // A card payment must not claim a sale of the same amount, so it pairs only with an item that is a transfer too.
  const transferMatches = takeEqualAmounts(
    new Set(allRows.filter(({ kind }) => kind === 'transfer')),
    new Set([...items].filter(({ allocations }) => TRANSFER_CATEGORY_IDS.includes(allocations[0].categoryId))),
  );

  const matchesByRow = new Map([...matches, ...transferMatches].map((match) => [match.row, match]));
  return { matches: allRows.flatMap((row) => matchesByRow.get(row) ?? []), tips };
}
