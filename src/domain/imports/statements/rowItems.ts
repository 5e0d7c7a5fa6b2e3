import { ITEM_DEFAULTS, type Item, type ItemFields, type ItemKind } from '../../items/item';
import { multiplyByRatio } from '../../money/arithmetic';
import { deriveId } from '../../records/deriveId';
import type { StatementRow } from './statement';

/** Where the item of a missing row goes. */
export type RowFiling = { merchant: string; businessId: string; categoryId: string; vehicleId: string | null };

/** A missing row as the owner confirmed it. `feeCents` is what the processor kept of a payout. */
export type RowEntry = RowFiling & {
  row: Pick<StatementRow, 'id' | 'kind' | 'date' | 'amountCents'>;
  feeCents: number;
};

export function getRowItemKind({ kind, amountCents }: Pick<StatementRow, 'kind' | 'amountCents'>): ItemKind {
  if (amountCents < 0) return 'expense';
  return kind === 'refund' ? 'refund' : 'income';
}

/** Builds the item of a row. A payout with a fee becomes its gross income, followed by the fee as an expense. */
export function buildRowItems(entry: RowEntry, paymentLabelId: string): [ItemFields, ...ItemFields[]] {
  const { row, merchant, businessId, vehicleId, feeCents } = entry;
  function buildItem(id: string, kind: ItemKind, categoryId: string, amountCents: number): ItemFields {
    const allocations: Item['allocations'] = [{ businessId, categoryId, eventId: null, amountCents }];
    return {
      ...ITEM_DEFAULTS,
      id,
      kind,
      merchant,
      date: row.date,
      amountCents,
      allocations,
      paymentLabelId,
      vehicleId,
    };
  }
  const item = buildItem(row.id, getRowItemKind(row), entry.categoryId, Math.abs(row.amountCents) + feeCents);
  return feeCents === 0 ? [item] : [item, buildItem(deriveId('item', row.id, 'fee'), 'expense', 'fees', feeCents)];
}

/** Raises `item` to `chargeCents`. A split keeps its proportions. */
export function addTipToItem(item: Item, chargeCents: number): ItemFields {
  const [firstPart, secondPart] = item.allocations;
  const firstCents = multiplyByRatio(chargeCents, firstPart.amountCents, item.amountCents);
  const otherParts = secondPart ? [{ ...secondPart, amountCents: chargeCents - firstCents }] : [];
  return { ...item, amountCents: chargeCents, allocations: [{ ...firstPart, amountCents: firstCents }, ...otherParts] };
}
