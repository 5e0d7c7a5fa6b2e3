import { type CategoryCatalog, getCategory, getDefaultCategoryId } from '../../categories/categoryCatalog';
import { mapInBatches, type ProgressListener } from '../../collections/batchProgress';
import type { CalendarDate } from '../../dates/calendarDate';
import { ITEM_DEFAULTS, type ItemFields, type ItemKind } from '../../items/item';
import { MAX_LINE_LENGTH, MAX_NOTE_LENGTH } from '../../records/recordMetadata';
import type { MoneyRow } from '../reading/importRows';
import type { Layout } from '../reading/layouts';
import { createRowIdGenerator, maskAccountNumbers, maskLongNumbers } from '../rowIds';
import { isRefundRow } from '../statements/classifyRow';
import { cleanMerchantName } from '../statements/cleanMerchantName';
import { suggestCategory } from '../suggestCategory';

/** The rows of a file that share a category name and a direction, and so map to one of our categories. */
export type CategoryGroup = { key: string; name: string; proposedKind: ItemKind };

export type ExportedItem = {
  id: string;
  date: CalendarDate;
  merchant: string;
  /** Negative for money out. */
  amountCents: number;
  note: string;
  group: CategoryGroup;
};

export function buildExportedItems(
  rows: MoneyRow[],
  layout: Layout | null,
  onProgress?: ProgressListener,
): Promise<ExportedItem[]> {
  const generateRowId = createRowIdGenerator('item', layout?.name ?? 'spreadsheet');
  const groupsByKey = new Map<string, CategoryGroup>();

  function getGroup(row: MoneyRow): CategoryGroup {
    const inflowKind = layout?.isExpenseOnly || isRefundRow(row) ? 'refund' : 'income';
    const proposedKind = row.amountCents < 0 ? 'expense' : inflowKind;
    const key = `${proposedKind} ${row.category.toLowerCase()}`;
    const group = groupsByKey.get(key) ?? { key, name: row.category, proposedKind };
    groupsByKey.set(key, group);
    return group;
  }

  function buildItem(row: MoneyRow): ExportedItem {
    const { date, amountCents } = row;
    const description = maskLongNumbers(maskAccountNumbers(row.description));
    return {
      id: generateRowId(date, amountCents, description),
      date,
      merchant: layout?.hasBankDescriptions
        ? cleanMerchantName(row.description)
        : description.slice(0, MAX_LINE_LENGTH),
      amountCents,
      note: maskAccountNumbers(row.note).slice(0, MAX_NOTE_LENGTH),
      group: getGroup(row),
    };
  }
  return mapInBatches(rows, buildItem, onProgress);
}

/** Returns the proposed category id of each group of `items`, by the group's key. */
export function proposeCategoryIds(items: ExportedItem[], catalog: CategoryCatalog): Map<string, string> {
  const groups = [...new Set(items.map(({ group }) => group))];
  const groupKeys = new Set(groups.map(({ key }) => key));

  function proposeCategoryId({ name, proposedKind }: CategoryGroup): string {
    const expenseCategory = suggestCategory(catalog, 'expense', name);
    if (proposedKind !== 'income') return expenseCategory?.id ?? getDefaultCategoryId(proposedKind);

    // Money in under a deductible category that the file also spends under is a refund.
    const isRefund = groupKeys.has(`expense ${name.toLowerCase()}`) && expenseCategory?.lineId;
    return (
      (isRefund ? expenseCategory : suggestCategory(catalog, 'income', name))?.id ?? getDefaultCategoryId('income')
    );
  }
  return new Map(groups.map((group) => [group.key, proposeCategoryId(group)]));
}

/** Money in becomes income under an income category, and a refund under an expense category. */
export function buildImportedItem(
  { id, date, merchant, amountCents: signedCents, note, group }: ExportedItem,
  choices: { businessId: string; categoryIds: ReadonlyMap<string, string>; catalog: CategoryCatalog },
): ItemFields {
  const category = getCategory(choices.catalog, choices.categoryIds.get(group.key) ?? '');
  const inflowKind = category.kind === 'income' ? 'income' : 'refund';
  const amountCents = Math.abs(signedCents);
  return {
    ...ITEM_DEFAULTS,
    id,
    kind: signedCents < 0 ? 'expense' : inflowKind,
    date,
    merchant,
    amountCents,
    note,
    allocations: [{ businessId: choices.businessId, categoryId: category.id, eventId: null, amountCents }],
  };
}
